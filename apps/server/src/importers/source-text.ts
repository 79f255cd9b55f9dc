const ACRONYMS = new Set(
  'AVM AKM İBB İDO İETT İGDAŞ İHL İMES İMKB İMÇ İSKİ İSTOÇ İTO İTÜ MEB OSB TED TEM TOKİ YTÜ'.split(' '),
);
const CONJUNCTIONS = new Set(['ve', 'ile', 'and', 'of']);
const WORD = /\p{L}+(?:['’]\p{L}+)?\.?/gu;

/** Removes invisible characters and those that PostgreSQL cannot store, and collapses white space. */
export function cleanText(text: string): string {
  return text
    .normalize()
    .replace(/(?![\s\p{Join_Control}])[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function capitalizeWord(word: string, offset: number): string {
  if (ACRONYMS.has(word) || /^[^AEIİOÖUÜ.\p{Ll}]+$/u.test(word)) {
    return word;
  }
  // By vowel harmony a final I after a front vowel is an İ that lost its dot.
  const lowerCaseWord = word.toLocaleLowerCase('tr').replace(/(?<=[eiöü][^aeıioöuü]*)ı$/, 'i');
  if (offset > 0 && CONJUNCTIONS.has(lowerCaseWord)) {
    return lowerCaseWord;
  }
  return lowerCaseWord.replace(/^./u, (initial) => initial.toLocaleUpperCase('tr'));
}

/** Uses Turkish casing. Acronyms stay in upper case. */
export function convertToTitleCase(text: string): string {
  return text.replace(WORD, capitalizeWord);
}
