// Each phrase is a regular expression over folded text that keeps its digits and punctuation.

/** May follow any phrase: "cumaya", "yarınki", "sabahtan", "Saturday's". */
export const SCHEDULE_SUFFIX = '[ys]?[aeiu]|[dt][ae]n|k[iu]|leyin|s';

const CLOCK_TIME = String.raw`\d{1,2}([:.]\d\d)?( ?[ap]m)?`;
const LATER_DAY_PART = '(noon|afternoon|evening|ogleden sonra|oglen?|aksam)';

/** Phrases with a day or a time that is not the route's start. */
export const IGNORED_SCHEDULE_PHRASES = {
  meal: `(${CLOCK_TIME}[dt][ae] )?(oglen?|aksam) yemeg\\w*|(lunch|dinner) at (noon|${CLOCK_TIME})`,
  afterBreakfast: `(?<=(breakfast|kahvalti).{1,100})${LATER_DAY_PART}`,
  laterStop: String.raw`(?<=\b(then|and|ve|(?<![dt][ae]n )sonra|ardindan) (an |(\w+ ){0,2}in the )?)${LATER_DAY_PART}`,
  market: '(sali|carsamba|persembe|cuma|cumartesi|pazartesi) pazari\\w*',
  greeting: 'good (morning|afternoon|evening)',
  turkishEnd: `(aksam )?(saat )?(${CLOCK_TIME})?[a-z]+ (kadar|bit(sin|en|ecek))`,
  englishEnd: `(until|till|by|before|(end|finish)\\w* (at|in)) (the )?(${CLOCK_TIME}|noon|afternoon|evening)`,
  negated: '\\w+( gunu)? (degil|yerine|olmaz)|not (on |this |in the )?\\w+',
  quantity: String.raw`\d{1,4}([.,]\d\d?)? ?(km|tl|lira|kisi|durak|yildiz|saatlik|hour|people|stop|star\b)\w*`,
};

export const RELATIVE_DAYS = [
  { dayOffset: 0, phrase: 'today|tonight|this (morning|afternoon|evening)|bu ?gun|bu (sabah|oglen?|aksam|gece)' },
  { dayOffset: 1, phrase: 'tomm?orr?ow|yarin' },
  { dayOffset: 2, phrase: 'day after tomorrow|yarindan sonra|obur ?gun' },
];

/** 0 is Sunday. "Pazar" alone is the market, so the day needs a neighbouring time word. */
export const NAMED_DAYS = [
  { weekdays: [1], phrase: 'monday|pazartesi' },
  { weekdays: [2], phrase: 'tuesday|sali' },
  { weekdays: [3], phrase: 'wednesday|carsamba' },
  { weekdays: [4], phrase: 'thursday|persembe' },
  { weekdays: [5], phrase: 'friday|cuma' },
  { weekdays: [6], phrase: 'saturday|cumartesi' },
  { weekdays: [0], phrase: 'sunday|(bu|haftaya|gelecek|onumuzdeki) pazar' },
  { weekdays: [0], phrase: String.raw`pazar (gunu\w*|sabah|oglen?|aksam|saat|icin|\d{1,2}[:.]\d\w+)` },
  { weekdays: [6, 0], phrase: 'weekend|hafta ?sonu(na|nda)?' },
];

export const NEXT_WEEK_PHRASE = 'next week|haftaya|(gelecek|onumuzdeki) hafta(?! sonu)';

export const DAY_PARTS = [
  { startHour: 9, phrase: 'morning|sabah|ogleden once' },
  { startHour: 12, phrase: 'noon|midday|ogle(?!den (once|sonra))(n|yin)?' },
  { startHour: 14, phrase: 'afternoon|ogleden ?sonra' },
  { startHour: 16, phrase: 'late afternoon|aksam ?(ustu|uzeri)' },
  { startHour: 18, phrase: 'evening|tonight|aksam|bu gece' },
];

/** In order of precedence: "2pm", "14.30", "saat 2", "2'de". */
export const CLOCK_TIME_PATTERNS = [
  /(?<![\d.:])(?<hour>1[0-2]|0?[1-9])(?:[:.](?<minute>[0-5]\d))? ?(?<meridiem>[ap])\.?m\b/,
  /(?<![\d.:])(?<hour>2[0-3]|[01]?\d)[:.](?<minute>[0-5]\d)(?![.:]?\d)/,
  /(?<!\d )\b(?:saat|at) (?<hour>2[0-3]|[01]?\d)(?![.:]?\d)/,
  /(?<![\d.:])(?<hour>2[0-3]|[01]?\d)(?:[dt][ae]|[dt][ae]n (?:sonra|itibaren)| gibi| oclock)\b/,
];
