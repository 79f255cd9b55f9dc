const UNKNOWN_ID = '6f1c0a52-3d0e-4b7a-9c55-0e8f4f1b2a10';

const TEXTS = [
  '',
  'area:twenty characters\0',
  'area:twenty characters\ud800',
  'area:\u0301\u200b',
  `'"\\%_{},:*!&|()<->\r\n$1`,
  'constructor',
  // Each of these characters has 18 characters after Unicode normalisation.
  'ﷺ'.repeat(200),
  Array.from({ length: 200 }, (_, index) => String.fromCodePoint(0xac01 + index * 53)).join(''),
  'a'.repeat(3000),
];
const NUMBERS = [0, -1, 0.5, 90, -180, 1_000_000, 2 ** 31, 2 ** 53 - 1, Number.MIN_VALUE, Number.MAX_VALUE];
const DATES = ['2027-02-30', '2100-02-29', '0000-01-01', '2000-01-01', '2999-12-31', '+275760-09-13'];
const TIMES = ['00:00', '23:59', '24:00', '12:60'];
const INSTANTS = [
  ...DATES.map((date) => `${date}T23:59:59.999Z`),
  '2027-01-08T23:59:60Z',
  '2027-01-09T15:00:00+23:00',
  '2027-01-07T17:00:00-23:00',
  `2027-01-08T16:00:00.${'0'.repeat(200)}Z`,
  'infinity',
];
const IDS = [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '\0'];

/** Altered sort keys, in the shape of each list's cursor. */
export const INVALID_CURSORS = [
  ...[...INSTANTS, ...DATES, ...NUMBERS].map((value) => [value, UNKNOWN_ID]),
  ...NUMBERS.flatMap((value) => [[value], [value, value, UNKNOWN_ID], [value, value, value, UNKNOWN_ID]]),
  ...IDS.map((id) => [id]),
  [0, 0, Number.MAX_VALUE, UNKNOWN_ID],
  [],
  null,
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** A truncated escape, invalid UTF-8, and an encoded lone surrogate. */
export const INVALID_PERCENT_ENCODINGS = ['%', '%E0%A4%A', '%FF', '%ED%A0%80'];

export const WRONG_TYPES = [undefined, null, true, 1, 'text', [], [null], {}, { toString: 1 }];

export const INVALID_HEADERS = {
  Authorization: ['', 'Bearer', 'Bearer ÿ', `Bearer ${'a'.repeat(3000)}`],
  'Accept-Language': ['', '*;q=0', 'tr;q=NaN,;,ÿ', 'constructor'],
  'Content-Type': [
    '',
    'text/csv',
    'application/json; charset=utf-7',
    'application/json; charset="',
    'application/x-www-form-urlencoded; charset=koi8-r',
    'multipart/form-data',
    'multipart/form-data; boundary=other',
  ],
  'Content-Encoding': ['gzip', 'br', 'deflate', 'constructor'],
  'Idempotency-Key': ['', 'ÿ'.repeat(200), 'a'.repeat(3000)],
  'X-Forwarded-For': ['', ',', 'ÿ', '::ffff:999.0.0.1', 'a'.repeat(3000)],
};

const VALUES_BY_FORMAT = [
  [/^[0-9a-f-]{36}$/, IDS],
  [/^\d{4}-\d\d-\d\dT/, INSTANTS],
  [/^\d{4}-\d\d-\d\d$/, DATES],
  [/^\d\d:\d\d$/, TIMES],
];

/** Returns invalid and extreme values of the same type and format as `validValue`. */
export function listEdgeValues(validValue) {
  if (typeof validValue === 'number') {
    return NUMBERS;
  }
  if (Array.isArray(validValue)) {
    return [[], [...validValue, ...validValue], Array(1000).fill(validValue[0])];
  }
  if (validValue instanceof Object) {
    return [{}];
  }
  return VALUES_BY_FORMAT.find(([format]) => format.test(validValue))?.[1] ?? TEXTS;
}
