import type { ModerationCause } from '@semt/domain';

import { containsProfanity } from './profanity';

const LINK_PATTERNS = [
  /https?:\/\/|\bwww\./i,
  /\S@[\p{L}\d-]+\.\p{L}{2}/u,
  /[\p{L}\d]\.(com|org|info|biz|xyz|io|ly|tr|ru|app)(?![\p{L}\d])/iu,
  // These endings are also words, which can follow a full stop that lacks its space: "Harika.Net tavsiye".
  /[\p{L}\d]\.(net|shop|site|online|link)(?![\p{L}\d])/u,
  /[\p{L}\d]\.(net|me|co|gl|be|gg|ee)\//iu,
];

// A number is matched by its prefix and grouping, so that lists of prices, dates and times do not match.
const PHONE_NUMBER_PATTERNS = [
  // International: +90 532 123 45 67
  /(?<!\d)\+\d([ ().-]{0,2}\d){9,14}(?!\d)/,
  // With the trunk or country prefix: 0 (216) 123 45 67
  /(?<!\d[.,:]?)(0|90|0090)[ (.-]{0,2}[2-58]\d\d([ ).-]{0,3}\d){7}(?!\d| ?(tl|lira|₺))/i,
  // A mobile or Istanbul number without a prefix: 532 123 45 67
  /(?<!\d)(50[1-7]|5[3-6]\d|212|216|850)[ ).-]{0,2}\d{3}([ .-]?\d\d){2}(?!\d| ?(tl|lira|₺))/i,
  // A call centre: 444 1 234
  /(?<!\d)444( ?\d){4}(?!\d)/,
];

/** Returns why `text` needs an operator's decision; empty for clean text. */
export function findModerationCauses(text: string): ModerationCause[] {
  // Full-width letters and invisible characters would otherwise hide a match.
  const plainText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const causes: ModerationCause[] = [];
  if (LINK_PATTERNS.some((pattern) => pattern.test(plainText))) {
    causes.push('link');
  }
  if (PHONE_NUMBER_PATTERNS.some((pattern) => pattern.test(plainText))) {
    causes.push('phone_number');
  }
  if (containsProfanity(plainText)) {
    causes.push('profanity');
  }
  return causes;
}

/** Returns the name that other users may see. No operator reads display names, so one that is not clean is withheld. */
export function getPublicName(displayName: string): string | null {
  return displayName !== '' && findModerationCauses(displayName).length === 0 ? displayName : null;
}
