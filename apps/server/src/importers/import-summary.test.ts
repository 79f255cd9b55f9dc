import { expect, it } from 'vitest';

import { formatSummary, Skipped } from './import-summary';

it('prints the counts, then the causes of skipped rows by frequency', () => {
  const skipped = [new Skipped('closed'), new Skipped('no name'), new Skipped('no name')];

  expect(formatSummary({ subject: 'Places', counts: { added: 5, merged: 1 }, skipped }).split('\n')).toEqual([
    'Places: 5 added, 1 merged, 3 skipped',
    '       2 skipped: no name',
    '       1 skipped: closed',
  ]);
});
