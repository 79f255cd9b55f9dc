import { expect, it } from 'vitest';

import { selectVariedPlaces } from './variety';

function createCandidates(category, names) {
  return names.map((name) => ({ name, category }));
}

function selectNames(candidates, count) {
  return selectVariedPlaces(candidates, count).map(({ name }) => name);
}

it('takes one branch of a chain while other places remain', () => {
  const cafes = createCandidates('cafe', ['Fincan', 'FİNCAN Coffee', 'Cafe Fincan Moda', 'Cafe Cezve', 'Dem']);

  expect(selectNames(cafes, 3)).toEqual(['Fincan', 'Cafe Cezve', 'Dem']);
});

it('takes at most three branches when nothing else remains', () => {
  expect(selectNames(createCandidates('cafe', Array(5).fill('Fincan')), 10)).toHaveLength(3);
});

it('does not treat sights with the same first word as a chain', () => {
  const museums = createCandidates('museum', ['İstanbul Modern', 'İstanbul Oyuncak Müzesi', 'Pera Müzesi']);

  expect(selectNames(museums, 2)).toEqual(['İstanbul Modern', 'İstanbul Oyuncak Müzesi']);
});

it('gives a category at most half of the selection while others remain', () => {
  const candidates = [...createCandidates('cafe', ['A', 'B', 'C', 'D']), ...createCandidates('park', ['E', 'F'])];

  expect(selectNames(candidates, 4)).toEqual(['A', 'B', 'E', 'F']);
});
