import { expect, it } from 'vitest';

import { parseMenuCsv } from './menu-csv';

function parseRows(...rows) {
  return parseMenuCsv(Buffer.from(['Kategori;Ürün;Fiyat;Alerjenler', ...rows].join('\n')));
}

function createErrorMatcher(code, details = undefined) {
  return expect.objectContaining({ code, details });
}

it.each([
  ['English headers and commas', 'category,name,price,allergens\nTatlı,Sütlaç,95.50,"milk, egg"'],
  ['a longer allergen header', 'Kategori;Ürün adı;Fiyat (TL);İçerdiği alerjenler\nTatlı;Sütlaç;95,50;süt, yumurta'],
  ['capitals and semicolons', 'KATEGORİ;ÜRÜN;FİYAT;ALERJENLER\r\nTatlı;Sütlaç;95,50;SÜT, YUMURTA\r\n'],
  ['tabs and another column order', 'Ad\tAlerjenler\tFiyat (₺)\tKategori\nSütlaç\tSüt ve yumurta\t₺95,5\tTatlı'],
  [
    'a title and empty rows',
    '\ufeffKış menüsü;;;\n\nKategori;Ad;Fiyat;Alerjenler\n;;;\nTatlı;Sütlaç;95,50 TL;Süt/Yumurta',
  ],
])('reads a file with %s', (_description, text) => {
  expect(parseMenuCsv(Buffer.from(text))).toEqual([
    { category: 'Tatlı', name: 'Sütlaç', description: null, priceTRY: 95.5, allergens: ['milk', 'egg'] },
  ]);
});

it.each([
  ['0', 0],
  ['95,50', 95.5],
  ['19.99', 19.99],
  ['₺95', 95],
  ['95₺', 95],
  ['1.250,00', 1250],
  ['1.250 TL', 1250],
  ['1.250', 1250],
  ['TRY 1,250.75', 1250.75],
  ['1\u00a0250,75', 1250.75],
])('reads the price %s as %d', (price, expectedPrice) => {
  expect(parseRows(`Tatlı;Sütlaç;${price};`)[0].priceTRY).toBe(expectedPrice);
});

it.each([
  ['1,250', 'menu_price_ambiguous'],
  ['', 'menu_price_invalid'],
  ['-5', 'menu_price_invalid'],
  ['95 / 120', 'menu_price_invalid'],
  ['$95', 'menu_price_invalid'],
  ['12.05.2027', 'menu_price_invalid'],
  ['10000000', 'menu_cell_too_large'],
])("refuses the price '%s' with %s", (price, expectedCode) => {
  expect(() => parseRows('', `Tatlı;Sütlaç;${price};`)).toThrow(
    createErrorMatcher(expectedCode, { row: 3, column: 'price', value: price }),
  );
});

it('refuses 1.250 in a file whose other prices have a decimal point', () => {
  expect(() => parseRows('Tatlı;Sütlaç;95.50;', 'Tatlı;Pasta;1.250;')).toThrow(
    createErrorMatcher('menu_price_ambiguous', { row: 3, column: 'price', value: '1.250' }),
  );
});

it.each([
  ['', null],
  ['-', null],
  ['YOK', []],
  ['YER FISTIĞI | Tree nuts', ['peanut', 'tree_nuts']],
  ['Süt ve süt ürünleri,', ['milk']],
])("reads the allergens '%s' as %j", (allergens, expectedAllergens) => {
  expect(parseRows(`Tatlı;Sütlaç;95;${allergens}`)[0].allergens).toEqual(expectedAllergens);
});

it.each([
  ['Tatlı;Sütlaç;95;süt, fıstık', 'menu_allergen_unknown', { row: 2, column: 'allergens', value: 'fıstık' }],
  ['Tatlı;;95;', 'menu_cell_empty', { row: 2, column: 'name', value: '' }],
  ['Tatlı;Sütlaç;95;süt;yumurta', 'menu_row_has_extra_cells', { row: 2 }],
  ['Tatlı;"Sütlaç;95;', 'menu_quotes_malformed', { row: 2 }],
  ['', 'menu_file_empty', undefined],
])("refuses the row '%s' with %s", (row, expectedCode, expectedDetails) => {
  expect(() => parseRows(row)).toThrow(createErrorMatcher(expectedCode, expectedDetails));
});

it.each([
  ['menu_file_not_utf8', Buffer.from('Kategori;Ürün;Fiyat\nTatli;Sütlaç;95', 'latin1')],
  ['menu_header_missing', Buffer.from('Tatlı;Sütlaç;95')],
  ['menu_column_duplicated', Buffer.from('Kategori;Ad;Ürün;Fiyat\nTatlı;A;B;95')],
])('refuses a file with %s', (expectedCode, content) => {
  expect(() => parseMenuCsv(content)).toThrow(createErrorMatcher(expectedCode));
});
