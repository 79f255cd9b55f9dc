import { expect, it } from 'vitest';

import { dislikedTagSchema, parseDislikedTag } from './disliked-tags';

it.each([
  ['tag:lively', { kind: 'tag', value: 'lively' }],
  ['category:bar', { kind: 'category', value: 'bar' }],
  ['cuisine:seafood', { kind: 'cuisine', value: 'seafood' }],
  ['area:19 Mayıs', { kind: 'area', value: '19 Mayıs' }],
])('parses %s', (dislikedTag, expectedDislike) => {
  expect(parseDislikedTag(dislikedTag)).toEqual(expectedDislike);
});

it.each(['lively', 'tag:', 'tag:bar', 'amenity:wifi', 'area:', 'area: ', 'area:Mo\0da'])(
  'rejects %j',
  (dislikedTag) => {
    expect(dislikedTagSchema.safeParse(dislikedTag).success).toBe(false);
  },
);
