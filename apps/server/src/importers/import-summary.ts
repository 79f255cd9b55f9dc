import { isDeepStrictEqual } from 'node:util';

import { groupBy } from './collections';

/** Takes the place of a record when a source row is left out. */
export class Skipped {
  constructor(readonly cause: string) {}
}

export interface Conversion<Item> {
  records: Item[];
  /** Source rows that became part of another row's record. */
  mergedCount: number;
  skipped: Skipped[];
}

interface ChangeCounts {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
}

export interface ImportSummary {
  subject: string;
  /** Record counts by outcome, in the order in which they are printed. */
  counts: Record<string, number>;
  skipped: Skipped[];
}

export function separateSkipped<Item>(results: (Item | Skipped)[]): Omit<Conversion<Item>, 'mergedCount'> {
  return {
    records: results.filter((result): result is Item => !(result instanceof Skipped)),
    skipped: results.filter((result) => result instanceof Skipped),
  };
}

export function countChanges<Item>(before: Item[], after: Item[], getKey: (item: Item) => string): ChangeCounts {
  const previousItems = new Map(before.map((item) => [getKey(item), item]));
  const keptItems = after.filter((item) => previousItems.has(getKey(item)));
  const unchanged = keptItems.filter((item) => isDeepStrictEqual(item, previousItems.get(getKey(item)))).length;
  return {
    added: after.length - keptItems.length,
    updated: keptItems.length - unchanged,
    unchanged,
    removed: before.length - keptItems.length,
  };
}

export function formatSummary({ subject, counts, skipped }: ImportSummary): string {
  const totals = Object.entries({ ...counts, skipped: skipped.length }).map(([label, count]) => `${count} ${label}`);
  const causeLines = [...groupBy(skipped, ({ cause }) => cause).values()]
    .sort((first, second) => second.length - first.length)
    .map((group) => `${String(group.length).padStart(8)} skipped: ${group[0].cause}`);
  return [`${subject}: ${totals.join(', ')}`, ...causeLines].join('\n');
}
