import type { PlaceListQuery } from '@semt/domain';

import type { Database } from '../../database/query';
import { decodeCursor } from '../../http/paging';
import type { PlaceListRow } from '../places/place-page';
import { buildDirectTiers, buildTypoTiers } from './match-tiers';
import { findCorrections, findPrefixCorrections } from './search-index.queries';
import { splitSearchWords } from './search-lexemes';
import { listMatches, searchCursorSchema } from './search.queries';
import { findVocabularyByWord } from './vocabulary-words';

/** More than a stage has tiers, so a cursor's match rank also identifies its stage. */
const RANKS_PER_STAGE = 100;
/** With one letter changed, a shorter prefix would match much of the city. */
const MIN_CORRECTABLE_PREFIX_LENGTH = 5;
/** Each corrected word adds dozens of index lookups. */
const MAX_CORRECTED_WORD_COUNT = 10;

/** Estimates whether `words` match much of the city: a few letters, or a category with at most an area's name. */
function isBroadQuery(words: string[]): boolean {
  const namesCategory = words.some((word) => findVocabularyByWord(word).length > 0);
  return words.join('').length <= 3 || (words.length <= 2 && namesCategory);
}

/** Yields the tiers of each stage, from the text as typed to the most typo-tolerant. */
async function* generateStages(database: Database, words: string[]): AsyncGenerator<string[]> {
  const lastWord = words.at(-1);
  if (!lastWord) {
    return;
  }
  const corrections = await findCorrections(database, words.slice(0, MAX_CORRECTED_WORD_COUNT));
  yield buildDirectTiers(words, corrections);
  yield buildTypoTiers(words, corrections, []);

  const isCorrectablePrefix = lastWord.length >= MIN_CORRECTABLE_PREFIX_LENGTH;
  const prefixCorrections = isCorrectablePrefix ? await findPrefixCorrections(database, lastWord) : [];
  if (prefixCorrections.length > 0) {
    yield buildTypoTiers(words, corrections, prefixCorrections);
  }
}

/** Returns the matches of the first stage that has any, so that a later stage never adds weak matches to them. */
export async function searchPlaces(database: Database, query: PlaceListQuery, now: Date): Promise<PlaceListRow[]> {
  const cursor = decodeCursor(searchCursorSchema, query.cursor);
  const words = splitSearchWords(query.q ?? '');
  const isBroad = isBroadQuery(words);
  let firstRank = 0;
  for await (const tiers of generateStages(database, words)) {
    const rows = await listMatches(database, { query, cursor, tiers, firstRank, isBroad }, now);
    firstRank += RANKS_PER_STAGE;
    const isCursorInStage = cursor !== undefined && cursor[0] < firstRank;
    if (rows.length > 0 || isCursorInStage) {
      return rows;
    }
  }
  return [];
}
