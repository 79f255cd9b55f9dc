import type { AssistantAnswer, AssistantBody, Locale } from '@semt/domain';

import type { Database } from '../../database/query';
import type { Dependencies } from '../../dependencies';
import { findAreasByKeys } from '../geography/areas.queries';
import { getTasteProfile } from '../personalisation/taste-profile.queries';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';
import { addDislikedTag } from '../users/users.service';
import { createCard, describeDislikes, describeLocation, describeMatch } from './answer-text';
import { ASSISTANT_WORDING } from './assistant-wording';
import { locateUser } from './locations';
import { findLandmark } from './locations.queries';
import { parseRequest, type Gazetteer, type ParsedRequest } from './parser/parse-request';
import { parseSchedule } from './parser/schedule';
import { recommendPlaces } from './recommendations';
import type { Search } from './recommendations.queries';
import { createRequestProfile } from './request-profile';

function createGazetteer(database: Database): Gazetteer {
  return {
    findAreas: (lookupKeys) => findAreasByKeys(database, lookupKeys),
    findLandmark: (lookupKeys) => findLandmark(database, lookupKeys),
  };
}

function createAnswer(request: ParsedRequest, message: string): AssistantAnswer {
  return { ...request, schedule: null, message, cards: [], addedDislikedTags: [], exampleRequests: [] };
}

async function answerWithCards(
  database: Database,
  request: ParsedRequest,
  search: Search,
  locale: Locale,
): Promise<AssistantAnswer> {
  const { places, widenedScope } = await recommendPlaces(database, search);
  const cards = places.map((place) => createCard(place, search, locale));
  const isRouteOffer = request.intent === 'plan_route' && cards.length > 0;
  const sentences = [
    cards.length > 0 && describeLocation(search, widenedScope, locale),
    isRouteOffer ? ASSISTANT_WORDING[locale].routeOffer : describeMatch(cards, request.criteria, locale),
  ];
  return { ...createAnswer(request, sentences.filter(Boolean).join(' ')), cards };
}

export async function answerRequest(
  dependencies: Dependencies,
  userId: string,
  body: AssistantBody,
  locale: Locale,
): Promise<AssistantAnswer> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  await consumeRateLimit(pool, 'assistantRequests', userId, now);
  const [storedProfile, request] = await Promise.all([
    getTasteProfile(pool, userId),
    parseRequest(body.text, createGazetteer(pool), body.previousCriteria),
  ]);
  const { intent, criteria } = request;

  if (intent === 'out_of_scope') {
    const { outOfScope, exampleRequests } = ASSISTANT_WORDING[locale];
    return { ...createAnswer(request, outOfScope), exampleRequests };
  }
  if (intent === 'add_dislike') {
    const addedDislikedTags = criteria.excluded.filter((tag) => !storedProfile.dislikedTags.includes(tag));
    for (const tag of addedDislikedTags) {
      await addDislikedTag(dependencies, userId, tag);
    }
    return { ...createAnswer(request, describeDislikes(criteria.excluded, locale)), addedDislikedTags };
  }
  const profile = createRequestProfile(storedProfile, criteria, body);
  const answer = await answerWithCards(
    pool,
    request,
    { criteria, profile, userLocation: locateUser(body), now },
    locale,
  );
  return intent === 'plan_route' ? { ...answer, schedule: parseSchedule(body.text, now) } : answer;
}
