import { listCelebrations } from './celebrations';

const SUMMARY = {
  availablePoints: 400,
  pendingPoints: 200,
  lifetimePoints: 600,
  level: 'silver',
  badges: [{ key: 'first_review' }],
};

it.each([
  ['earned points', { availablePoints: 420, lifetimePoints: 620 }, [{ kind: 'points', amount: 20 }]],
  [
    'a higher level',
    { lifetimePoints: 1500, level: 'gold' },
    [
      { kind: 'points', amount: 900 },
      { kind: 'level', level: 'gold' },
    ],
  ],
  ['a new badge', { badges: [{ key: 'first_review' }, { key: 'cafes_5' }] }, [{ kind: 'badge', badgeKey: 'cafes_5' }]],
  ['a released hold', { availablePoints: 600, pendingPoints: 0 }, []],
  ['a reversal that lowers the level', { lifetimePoints: 480, level: 'bronze' }, []],
])('lists the celebrations of %s', (_description, changes, expectedCelebrations) => {
  expect(listCelebrations(SUMMARY, { ...SUMMARY, ...changes })).toEqual(expectedCelebrations);
});
