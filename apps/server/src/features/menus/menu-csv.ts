import { MENU_LIMITS, menuItemInputSchema, type ErrorCode, type MenuItemInput } from '@semt/domain';

import { CsvError, parseCsv, type CsvRow } from '../../csv/parse-csv';
import { ApiError } from '../../http/api-error';
import { parseAllergens } from './menu-allergens';
import { createCellError } from './menu-cell-error';
import { hasDecimalPoint, parsePrice } from './menu-prices';

const COLUMNS = {
  category: { aliases: ['kategori', 'kategori adı'] },
  name: { aliases: ['ad', 'adı', 'isim', 'ürün', 'ürün adı', 'item', 'item name', 'product', 'product name'] },
  price: { aliases: ['fiyat', 'fiyatı', 'fiyat tl', 'fiyat try', 'birim fiyat', 'price tl', 'price try'] },
  allergens: { keywords: ['alerj', 'allerj', 'allerg'], isOptional: true },
  description: { keywords: ['açıklama', 'description'], isOptional: true },
};

type Column = keyof typeof COLUMNS;

const ERROR_CODE_BY_REASON: Record<CsvError['reason'], ErrorCode> = {
  encoding: 'menu_file_not_utf8',
  missingColumns: 'menu_header_missing',
  duplicateColumn: 'menu_column_duplicated',
  quotes: 'menu_quotes_malformed',
  cellCount: 'menu_row_has_extra_cells',
};

function readRows(content: Buffer): CsvRow<Column>[] {
  try {
    return parseCsv(content, COLUMNS);
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const { reason, message, rowNumber } = error;
    throw new ApiError(ERROR_CODE_BY_REASON[reason], message, rowNumber ? { row: rowNumber } : undefined);
  }
}

function parseItem({ rowNumber, values }: CsvRow<Column>, fileHasDecimalPoints: boolean): MenuItemInput {
  const result = menuItemInputSchema.safeParse({
    ...values,
    priceTRY: parsePrice(values.price, rowNumber, fileHasDecimalPoints),
    allergens: parseAllergens(values.allergens, rowNumber),
  });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const column = (issue?.path[0] === 'priceTRY' ? 'price' : issue?.path[0]) as Column;
  const cell = { row: rowNumber, column, value: values[column] };
  throw createCellError(cell.value ? 'menu_cell_too_large' : 'menu_cell_empty', cell, `is invalid: ${issue?.message}`);
}

/** Answers 422 for the first problem, with its `row`, `column` and `value` in the error's details. */
export function parseMenuCsv(content: Buffer): MenuItemInput[] {
  const rows = readRows(content);
  // An empty template must not erase the menu.
  if (rows.length === 0) {
    throw new ApiError('menu_file_empty', 'The file has no row below its header; add one row per item');
  }
  const limit = MENU_LIMITS.itemCount;
  if (rows.length > limit) {
    throw new ApiError('menu_too_many_items', `itemCount=${rows.length} exceeds the limit of ${limit}`, { limit });
  }
  const fileHasDecimalPoints = rows.some(({ values }) => hasDecimalPoint(values.price));
  return rows.map((row) => parseItem(row, fileHasDecimalPoints));
}
