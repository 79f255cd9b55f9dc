// Each entry is a pattern for one whole word. Turkish letters are not folded: sık, şık, got and pic are clean words.
const TURKISH_PATTERNS = [
  'amk',
  'amq',
  'aq',
  'amc[ıi][kğg]\\p{L}*',
  'am[ıi]na ?ko[ydr]\\p{L}*',
  'orospu\\p{L}*',
  '(has+)?siktir\\p{L}*',
  'sik(erim|eyim|eceğim|icem|ik|tiğim\\p{L}*|tigimin)',
  'yarr?a(k|ğı\\p{L}*)',
  'piç(i|in|ler\\p{L}*|lik)?',
  'göt(ler|lek|veren|oş)?',
  'pezeven[kg]\\p{L}*',
  'yav[şs]ak(lar)?',
  '[şs]erefsiz\\p{L}*',
  'ibne\\p{L}*',
  'kahpe\\p{L}*',
  'kaltak\\p{L}*',
  'gavat\\p{L}*',
  'puşt\\p{L}*',
  'bok(tan)?',
];

const ENGLISH_PATTERNS = [
  '(mother)?fuck\\p{L}*',
  '(bull)?shit(s|ty|hole|head)?',
  'bitch(es|y)?',
  '(ass|arse)holes?',
  'bastards?',
  'cunts?',
  'dickheads?',
  'wankers?',
  'whores?',
  'sluts?',
  'faggots?',
  'niggers?',
];

// These are also how sık, şık, sıktı and sıkış are typed without a Turkish keyboard.
const AMBIGUOUS_PATTERNS = ['(?<!sik )sik(?! sik)', 'sikti[mnk]?', 'sikiş'];
const TURKISH_KEYBOARD_LETTER = /[ıİşŞğĞ]/;

function createWholeWordPattern(patterns: string[]): RegExp {
  return new RegExp(`(?<!\\p{L})(${patterns.join('|')})(?!\\p{L})`, 'u');
}

const PROFANE_WORD = createWholeWordPattern([...TURKISH_PATTERNS, ...ENGLISH_PATTERNS]);
const AMBIGUOUS_WORD = createWholeWordPattern(AMBIGUOUS_PATTERNS);

export function containsProfanity(text: string): boolean {
  // Capital I is ı in Turkish and i in English.
  const turkishText = text.toLocaleLowerCase('tr');
  const englishText = text.replaceAll('İ', 'i').toLowerCase();
  return (
    PROFANE_WORD.test(turkishText) ||
    PROFANE_WORD.test(englishText) ||
    (TURKISH_KEYBOARD_LETTER.test(text) && AMBIGUOUS_WORD.test(turkishText))
  );
}
