import { createCellError } from './menu-cell-error';

const CURRENCY = /^(₺|tl|try)|(₺|tl\.?|try|lira)$/i;

/** Each captures the lira, with any thousands separators, and then the kuruş. */
const PRICE_FORMATS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/, // 95 or 95,50 or 95.50
  /^([1-9]\d{0,2}(?:\.\d{3}){1,2})(?:,(\d{1,2}))?$/, // 1.250 or 1.250,00
  /^([1-9]\d{0,2}(?:,\d{3}){1,2})\.(\d{1,2})$/, // 1,250.00
  /^([1-9]\d{0,2}(?:\s\d{3}){1,2})(?:[.,](\d{1,2}))?$/, // 1 250,00
];

function removeCurrency(value: string): string {
  return value.replace(CURRENCY, '').trim();
}

export function hasDecimalPoint(value: string): boolean {
  return /\.\d{1,2}$/.test(removeCurrency(value));
}

/** `1,250` is 1.25 in Turkish and 1250 in English. `1.250` is 1250, unless the file also has prices such as `95.50`. */
export function parsePrice(value: string, row: number, fileHasDecimalPoints: boolean): number {
  const cell = { row, column: 'price', value };
  const amount = removeCurrency(value);
  const ambiguousFormat = fileHasDecimalPoints ? /^\d{1,3}[.,]\d{3}$/ : /^\d{1,3},\d{3}$/;
  if (ambiguousFormat.test(amount)) {
    throw createCellError('menu_price_ambiguous', cell, 'is ambiguous; write it as 1250, 1.250,00 or 1,25');
  }

  const [, lira, kurus = '0'] = PRICE_FORMATS.map((format) => format.exec(amount)).find(Boolean) ?? [];
  if (lira === undefined) {
    throw createCellError('menu_price_invalid', cell, 'is not a price; write one amount in lira, such as 95,50');
  }
  return Number(`${lira.replace(/\D/g, '')}.${kurus}`);
}
