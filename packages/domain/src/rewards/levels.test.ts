import { expect, it } from 'vitest';

import { calculateLevelProgress, getLevel } from './levels';

it.each([
  [0, 'bronze'],
  [499, 'bronze'],
  [500, 'silver'],
  [1499, 'silver'],
  [1500, 'gold'],
  [3999, 'gold'],
  [4000, 'platinum'],
  [9999, 'platinum'],
  [10_000, 'diamond'],
])('maps %i lifetime points to %s', (lifetimePoints, expectedLevel) => {
  expect(getLevel(lifetimePoints)).toBe(expectedLevel);
});

it("measures progress from the current level's threshold", () => {
  expect(calculateLevelProgress(750)).toEqual({ nextLevel: 'gold', remainingPoints: 750, fraction: 0.25 });
});

it('has no progress beyond the highest level', () => {
  expect(calculateLevelProgress(10_000)).toBeNull();
});
