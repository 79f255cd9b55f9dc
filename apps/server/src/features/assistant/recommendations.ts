import { createNameKey, type PlaceSummary } from '@semt/domain';

import type { Database } from '../../database/query';
import { selectVariedPlaces } from '../personalisation/variety';
import { createPlaceSummary } from '../places/place-columns';
import { locateArea, locateLandmark } from './locations';
import type { Location } from './locations.queries';
import { listCandidates, type Candidate, type Search, type SearchScope } from './recommendations.queries';

const CARD_COUNT = 5;
const MAX_CARDS_PER_CATEGORY = 3;
const SEARCH_RADII_METERS = [1000, 3000, 10_000];

interface Recommendation {
  places: PlaceSummary[];
  /** Where the places were found, when the requested location had none. */
  widenedScope?: SearchScope;
}

function listScopesAround(center: Location | undefined): SearchScope[] {
  const circles = center
    ? SEARCH_RADII_METERS.map((radiusMeters) => ({ type: 'circle' as const, center, radiusMeters }))
    : [];
  return [...circles, { type: 'city', center }];
}

/** Returns the requested location, and then ever wider ones. */
async function listScopes(database: Database, { criteria, userLocation, now }: Search): Promise<SearchScope[]> {
  const landmarkLocation = await locateLandmark(database, criteria, now);
  if (landmarkLocation || criteria.area === null) {
    return listScopesAround(landmarkLocation ?? (criteria.isNearby ? userLocation : undefined));
  }
  const { areaKey, hub } = await locateArea(database, criteria.area, userLocation);
  return [{ type: 'area', areaKey }, ...listScopesAround(hub)];
}

/** Moves each further branch of a chain behind every other place. */
function demoteRepeatedNames(candidates: Candidate[]): Candidate[] {
  const nameKeys = candidates.map(({ summary }) => createNameKey(summary.name));
  const firstBranches = candidates.filter((_candidate, index) => nameKeys.indexOf(nameKeys[index] ?? '') === index);
  const furtherBranches = candidates.filter((candidate) => !firstBranches.includes(candidate));
  return [...firstBranches, ...furtherBranches.map((candidate) => ({ ...candidate, matchScore: -Infinity }))];
}

/** Variety chooses only among equal matches, so that it never displaces a better one. */
function selectCards(candidates: Candidate[]): Candidate['summary'][] {
  const cards: Candidate['summary'][] = [];
  for (const matchScore of new Set(candidates.map((candidate) => candidate.matchScore))) {
    const equalMatches = candidates
      .filter((candidate) => candidate.matchScore === matchScore)
      .map(({ summary }) => summary);
    cards.push(...selectVariedPlaces(equalMatches, CARD_COUNT - cards.length, MAX_CARDS_PER_CATEGORY));
  }
  return cards;
}

function selectPage(candidates: Candidate[], pageIndex: number): Candidate['summary'][] {
  const cards = selectCards(candidates);
  if (pageIndex === 0 || cards.length === 0) {
    return cards;
  }
  return selectPage(
    candidates.filter(({ summary }) => !cards.includes(summary)),
    pageIndex - 1,
  );
}

export async function recommendPlaces(database: Database, search: Search): Promise<Recommendation> {
  for (const [scopeIndex, scope] of (await listScopes(database, search)).entries()) {
    const candidates = await listCandidates(database, search, scope);
    if (candidates.length > 0) {
      const cards = selectPage(demoteRepeatedNames(candidates), search.criteria.pageIndex ?? 0);
      return {
        places: cards.map((summary) => createPlaceSummary(summary, search.now)),
        widenedScope: scopeIndex > 0 ? scope : undefined,
      };
    }
  }
  return { places: [] };
}
