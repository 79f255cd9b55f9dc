import { randomInt } from 'node:crypto';

import { SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@semt/domain';

export function createShortCode(): string {
  return Array.from(
    { length: SHORT_CODE_LENGTH },
    () => SHORT_CODE_ALPHABET[randomInt(SHORT_CODE_ALPHABET.length)],
  ).join('');
}
