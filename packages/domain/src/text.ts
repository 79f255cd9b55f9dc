/** Counts as PostgreSQL's `char_length` does: an emoji outside the basic plane is one, not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Folds case, accents, dotless i and apostrophes, and separates the remaining words with single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Folds a name and removes its spaces, so that "Sultan Ahmet" and "sultanahmet" compare equal. */
export function createNameKey(name: string): string {
  return normalizeSearchText(name).replace(/ /g, '');
}
