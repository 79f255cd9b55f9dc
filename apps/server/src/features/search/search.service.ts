import type { PlaceListQuery } from '@semt/domain';

import type { Database } from '../../database/query';
import { decodeCursor } from '../../http/paging';
import type { PlaceListRow } from '../places/place-list.queries';
import { buildDirectTiers, buildTypoTiers } from './match-tiers';
import { findCorrections } from './search-index.queries';
import { splitSearchWords } from './search-lexemes';
import { listMatches, searchCursorSchema } from './search.queries';

const FIRST_TYPO_RANK = 100;

/** Tries looser spellings only when the text as typed finds nothing, so that they never dilute good results. */
export async function searchPlaces(database: Database, query: PlaceListQuery, now: Date): Promise<PlaceListRow[]> {
  const cursor = decodeCursor(searchCursorSchema, query.cursor);
  const words = splitSearchWords(query.q ?? '');
  if (words.length === 0) {
    return [];
  }
  const corrections = await findCorrections(database, words);

  if (!cursor || cursor[0] < FIRST_TYPO_RANK) {
    const rows = await listMatches(
      database,
      { query, cursor, tiers: buildDirectTiers(words, corrections), firstRank: 0 },
      now,
    );
    if (rows.length > 0 || cursor) {
      return rows;
    }
  }
  return listMatches(
    database,
    { query, cursor, tiers: buildTypoTiers(words, corrections), firstRank: FIRST_TYPO_RANK },
    now,
  );
}
