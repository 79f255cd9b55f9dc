import { executeStatement, queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import type { Corrections } from './match-tiers';
import {
  listIndexedWords,
  listPlaceLexemes,
  listPlaceNames,
  listWordPairs,
  type SearchablePlace,
} from './search-lexemes';
import { isCorrectable, isOneTypoApart, listSpellingVariants, listTypoEdits } from './spelling';

/** Indexes places that are already saved, and removes the archived ones from the index. */
export async function saveSearchDocuments(database: Database, places: SearchablePlace[]): Promise<void> {
  const documents = places.map((place) => ({ id: place.id, lexemes: listPlaceLexemes(place) }));
  await executeStatement(
    database,
    `delete from search_documents
     where place_id = any($1)`,
    [places.map(({ id }) => id)],
  );
  await executeStatement(
    database,
    `insert into search_documents (
       place_id, projected_position, prominence_score, lexemes, category, district_key, amenities, open_minutes,
       is_occupancy_enabled
     )
     select id, projected_position, prominence_score, array_to_tsvector(lexemes), category, district_key, amenities,
            open_minutes, is_occupancy_enabled
     from json_to_recordset($1) as document (id uuid, lexemes text[])
     join places using (id)
     where not is_archived`,
    [JSON.stringify(documents)],
  );
}

/** A word that no place uses any longer stays in the dictionary, where it matches nothing. */
export async function saveSpellings(database: Database, places: SearchablePlace[]): Promise<void> {
  const names = [...new Set(places.flatMap((place) => [...listPlaceNames(place), ...place.areaNames]))];
  const spellings = [
    ...[...new Set(names.flatMap(listIndexedWords))].map((word) => ({ word, variants: listSpellingVariants(word) })),
    // Pairs outnumber words, so each is stored only under itself.
    ...[...new Set(names.flatMap(listWordPairs))].filter(isCorrectable).map((word) => ({ word, variants: [word] })),
  ];
  await executeStatement(
    database,
    `insert into search_spellings (variant, word)
     select unnest(variants) collate "C" as variant, word collate "C"
     from json_to_recordset($1) as spelling (word text, variants text[])
     order by variant, word
     on conflict do nothing`,
    [JSON.stringify(spellings)],
  );
}

export async function findCorrections(database: Database, words: string[]): Promise<Corrections> {
  const parameters = new SqlParameters();
  const rows = await queryRows<{ word: string }>(
    database,
    `select word
     from search_spellings
     where variant = any(${parameters.add(words.flatMap(listSpellingVariants), 'text[]')})`,
    parameters.values,
  );
  const candidates = [...new Set(rows.map(({ word }) => word))];
  return words.map((word) => candidates.filter((candidate) => isOneTypoApart(word, candidate)));
}

/** Returns the beginnings of stored words and word pairs that are one typo away from `prefix`. */
export async function findPrefixCorrections(database: Database, prefix: string): Promise<string[]> {
  const parameters = new SqlParameters();
  const rows = await queryRows<{ edit: string }>(
    database,
    `select edit
     from unnest(${parameters.add(listTypoEdits(prefix), 'text[]')}) as edit
     where starts_with((select word from search_spellings where variant = word and word >= edit order by word limit 1), edit)`,
    parameters.values,
  );
  return rows.map(({ edit }) => edit);
}
