import { normalizeSearchText } from '@semt/domain';

import { EMOJI_BY_PHRASE } from '../vocabulary/emoji';

export interface Token {
  /** A folded word, `,` for a pause or `.` for the end of a sentence. */
  text: string;
  /** As typed. */
  source: string;
}

const PHRASE_BY_EMOJI = new Map(
  Object.entries(EMOJI_BY_PHRASE).flatMap(([phrase, emoji]) => Array.from(emoji, (symbol) => [symbol, phrase])),
);

const REWRITES: [RegExp, string][] = [
  [/[-=]?>/g, ' then '],
  [/\bw\/o\b/gi, ' without '],
  [/\bw\//gi, ' with '],
  [/[&+]/g, ' and '],
  [/(?<!\d)\//g, ' or '],
  [/ [-–—] |[—():](?!\d)/g, ','],
  [/(?<=\d)[.,](?=\d)/g, ' '],
  [/\b(do|does|is|are|would|should|have) not\b/gi, '$1nt'],
  [/\bcan ?not\b/gi, 'cant'],
  // The Turkish echo word: "bar mar" is "bars and such".
  [/(?<!\p{L})([^\P{L}aeiou](\p{L}{2,12})) m\2(?!\p{L})/giu, '$1'],
];

const TOKEN_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’‘`´]*|,|[.;!?…\n]/gu;
const STRETCHED_LETTER = /(\p{L})\1{2,}/gu;

function foldToken(source: string): string {
  if (source === ',') {
    return source;
  }
  return normalizeSearchText(source).replace(STRETCHED_LETTER, '$1') || '.';
}

/** Splits a request into words and punctuation. Emoji and symbols become the words that they stand for. */
export function tokenizeText(text: string): Token[] {
  const spelledText = Array.from(text, (symbol) =>
    PHRASE_BY_EMOJI.has(symbol) ? ` ${PHRASE_BY_EMOJI.get(symbol)} ` : symbol,
  ).join('');
  const rewrittenText = REWRITES.reduce((result, [pattern, words]) => result.replace(pattern, words), spelledText);
  return Array.from(rewrittenText.matchAll(TOKEN_PATTERN), ([source]) => ({ text: foldToken(source), source }));
}
