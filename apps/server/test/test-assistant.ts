import { createNameKey } from '@semt/domain';

import { parseRequest } from '../src/features/assistant/parser/parse-request';
import { METERS_PER_LATITUDE_DEGREE } from '../src/features/geography/bounding-box';
import { buildPlaceRecord } from './test-records';

const AREA_NAMES = ['Rasimpaşa', 'Huzur', 'Merkez', 'Emek', 'Yeni Levent'];
const PLACE_NAMES = ['Galata Kulesi', 'Blue Mosque', 'Çiya Sofrası', 'Dolmabahçe Sarayı'];

function matchNames(names: string[], lookupKeys: string[]) {
  return lookupKeys.flatMap((lookupKey) =>
    names.filter((name) => createNameKey(name) === lookupKey).map((name) => ({ id: lookupKey, lookupKey, name })),
  );
}

const fakeGazetteer = {
  findAreas: async (lookupKeys: string[]) => matchNames(AREA_NAMES, lookupKeys),
  findLandmark: async (lookupKeys: string[]) => matchNames(PLACE_NAMES, lookupKeys)[0],
};

/** Parses the last of `texts`, with the earlier ones as the conversation so far. */
export async function parseConversation(...texts: string[]) {
  const previous = texts.length > 1 ? await parseConversation(...texts.slice(0, -1)) : undefined;
  return parseRequest(texts.at(-1), fakeGazetteer, previous?.criteria);
}

/** Returns the criteria as one line: requested values, then `-` before each exclusion and `@` before a landmark. */
export async function summarizeCriteria(...texts: string[]) {
  const { criteria } = await parseConversation(...texts);
  return [
    ...criteria.categories,
    ...criteria.cuisines,
    ...criteria.tags,
    ...criteria.amenities,
    criteria.area,
    criteria.isNearby && 'nearby',
    criteria.isOpenNow && 'openNow',
    ...criteria.excluded.map((tag) => tag.replace(/^\w+:/, '-')),
    criteria.landmark && `@${criteria.landmark.name}`,
  ]
    .filter(Boolean)
    .join(' ');
}

export async function askAssistant(user, text: string, body = {}) {
  const response = await user
    .post('/assistant')
    .send({ text, ...body })
    .expect(200);
  return { ...response.body, names: response.body.cards.map(({ place }) => place.name) };
}

/** Returns the position `meters` north of a default test place. */
export function getPositionAt(meters: number) {
  const { lat, lng } = buildPlaceRecord();
  return { lat: lat + meters / METERS_PER_LATITUDE_DEGREE, lng };
}
