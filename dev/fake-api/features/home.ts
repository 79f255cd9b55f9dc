import {
  positionQuerySchema,
  resolvePosition,
  VOCABULARY_LABELS,
  type Home,
  type Place,
  type RecommendedPlace,
} from '@semt/domain';
import { parseInput } from '@semt/server/http/validation';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { isSignedIn } from '../requests';
import { listActiveCampaigns } from './campaigns';
import { sortPlaces } from './places';

const CAROUSEL_SIZE = 10;

export function createHomeRouter(data: FakeData): Router {
  return Router().get('/home', (request, response) => {
    const { places, user } = data;
    const position = resolvePosition(parseInput(positionQuerySchema, request.query, 'query'));
    const labels = VOCABULARY_LABELS[request.acceptsLanguages('tr') ? 'tr' : 'en'];
    const addReason = (place: Place): RecommendedPlace => ({
      ...place,
      reason: place.tags.map((tag) => labels.tag[tag]).join(', '),
    });
    const matchingPlaces = places.filter(({ tags }) => tags.some((tag) => user.tasteTags.includes(tag)));

    response.json({
      popularPlaces: places.slice(0, CAROUSEL_SIZE),
      recommendedPlaces: isSignedIn(request) ? matchingPlaces.slice(0, CAROUSEL_SIZE).map(addReason) : [],
      nearbyPlaces: position ? sortPlaces(places, position).slice(0, CAROUSEL_SIZE).map(addReason) : [],
      nearbyCampaigns: listActiveCampaigns(data).slice(0, CAROUSEL_SIZE),
    } satisfies Home);
  });
}
