import { expect, it } from 'vitest';

import { parseCsv } from './parse-csv';

const COLUMNS = { name: { aliases: ['ürün adı'] }, price: { aliases: ['fiyat'] }, note: { isOptional: true } };

function parseText(text, encoding = 'utf8') {
  return parseCsv(Buffer.from(text, encoding), COLUMNS);
}

it.each([
  ['commas', 'name,price\nÇay,"12,5"\n'],
  ['semicolons', 'name;price\nÇay;12,5'],
  ['tabs', 'name\tprice\nÇay\t12,5\n'],
  ['a byte-order mark and mixed line endings', '\uFEFFname;price\r\nÇay;12,5\n'],
  ['title rows', 'Menü, Ocak, 2027\n\nname;price\nÇay;12,5\n'],
  ['empty rows', 'name;price\n\n;\nÇay;12,5\n ; \n'],
  ['upper-case aliases in another order', 'FİYAT;ÜRÜN ADI\n12,5;Çay\n'],
  ['padded cells, an unknown column and trailing delimiters', 'id; Name ;price;\n7; Çay ;12,5;;\n'],
  ['decomposed accents', 'name;price\nC\u0327ay;12,5\n'],
])('reads a file with %s', (_description, text) => {
  expect(parseText(text).map(({ values }) => values)).toEqual([{ name: 'Çay', price: '12,5', note: '' }]);
});

it('numbers rows as a spreadsheet does', () => {
  const rows = parseText('Menu\nname,price\n"Tea\nfor two",1\n\nCoffee,2\n');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

it('counts the cells of each row', () => {
  const rows = parseText('name,price,note\nTea,1\nCoff');

  expect(rows.map(({ cellCount }) => cellCount)).toEqual([2, 1]);
});

it.each([
  ['', 'Expected a header row with the columns name, price, found none'],
  ['name,cost\nTea,1', 'Expected a header row with the columns name, price, found none'],
  ['name,price,fiyat\nTea,1,2', 'Columns 2 and 3 both mean price; remove one'],
  ['name,price\nTea,12,5', 'Row 2 has 3 cells, expected 2; quote each value that contains ","'],
  ['name,price\nTea,1\n"Coffee,2', 'Row 3 has malformed quotes: Quoted field unterminated'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

it.each(['latin1', 'utf16le'])('refuses %s text', (encoding) => {
  expect(() => parseText('name,price\nÇay,1', encoding)).toThrow('The file is not UTF-8 text; save it as "CSV UTF-8"');
});
