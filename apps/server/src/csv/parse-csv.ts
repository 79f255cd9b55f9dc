import { isUtf8 } from 'node:buffer';

import { createNameKey } from '@semt/domain';
import Papa from 'papaparse';

/** The file cannot be read as a table. `message` names the cause and the correction. */
export class CsvError extends Error {
  constructor(
    readonly reason: 'encoding' | 'missingColumns' | 'duplicateColumn' | 'quotes' | 'cellCount',
    message: string,
    readonly rowNumber?: number,
  ) {
    super(message);
  }
}

export interface CsvColumn {
  /** Accepted headers besides the column's key. Case, accents, spaces and punctuation are ignored. */
  aliases?: string[];
  /** A header that contains one of these also matches. */
  keywords?: string[];
  isOptional?: boolean;
}

export interface CsvRow<Key extends string> {
  /** Starts at 1 and counts title and empty rows, as a spreadsheet does. */
  rowNumber: number;
  /** Trimmed text; empty for an absent cell or column. */
  values: Record<Key, string>;
  cellCount: number;
}

type Columns = Record<string, CsvColumn>;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_CHARACTER_COUNT = 65_536;

function findColumnIndexes(cells: string[], key: string, { aliases = [], keywords = [] }: CsvColumn): number[] {
  const headers = [key, ...aliases].map(createNameKey);
  const isMatch = (header: string): boolean =>
    headers.includes(header) || keywords.some((keyword) => header.includes(createNameKey(keyword)));
  return cells.flatMap((cell, index) => (isMatch(createNameKey(cell)) ? [index] : []));
}

/** The header is the first row that has every required column; it also decides the delimiter. */
function findHeader(text: string, columns: Columns): { delimiter: string; rowIndex: number; cells: string[] } {
  const requiredColumns = Object.entries(columns).filter(([, column]) => !column.isOptional);
  const leadingText = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(leadingText, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const cells = rows.find((row) =>
      requiredColumns.every(([key, column]) => findColumnIndexes(row, key, column).length > 0),
    );
    if (cells) {
      return { delimiter, rowIndex: rows.indexOf(cells), cells };
    }
  }
  const requiredKeys = requiredColumns.map(([key]) => key).join(', ');
  throw new CsvError('missingColumns', `Expected a header row with the columns ${requiredKeys}, found none`);
}

function getColumnIndex(headerCells: string[], key: string, column: CsvColumn): number {
  const [index = -1, duplicateIndex] = findColumnIndexes(headerCells, key, column);
  if (duplicateIndex !== undefined) {
    throw new CsvError(
      'duplicateColumn',
      `Columns ${index + 1} and ${duplicateIndex + 1} both mean ${key}; remove one`,
    );
  }
  return index;
}

function splitRows(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new CsvError('quotes', `Row ${rowNumber} has malformed quotes: ${errors[0].message}`, rowNumber);
  }
  return data.map((cells) => cells.map((cell) => cell.trim()));
}

/** Reads a UTF-8 table as spreadsheets save it: any common delimiter, title rows, empty rows and other columns. */
export function parseCsv<Key extends string>(content: Uint8Array, columns: Record<Key, CsvColumn>): CsvRow<Key>[] {
  if (!isUtf8(content) || content.includes(0)) {
    throw new CsvError('encoding', 'The file is not UTF-8 text; save it as "CSV UTF-8"');
  }
  const text = new TextDecoder().decode(content).normalize().replace(/\r\n?/g, '\n');
  const header = findHeader(text, columns);
  const indexedColumns = Object.entries<CsvColumn>(columns).map(([key, column]) => ({
    key,
    index: getColumnIndex(header.cells, key, column),
  }));

  function createRow(cells: string[], rowNumber: number): CsvRow<Key> {
    if (cells.slice(header.cells.length).some(Boolean)) {
      const message =
        `Row ${rowNumber} has ${cells.length} cells, expected ${header.cells.length}; ` +
        `quote each value that contains ${JSON.stringify(header.delimiter)}`;
      throw new CsvError('cellCount', message, rowNumber);
    }
    const values = Object.fromEntries(indexedColumns.map(({ key, index }) => [key, cells[index] ?? '']));
    return { rowNumber, values: values as Record<Key, string>, cellCount: cells.length };
  }

  return splitRows(text, header.delimiter).flatMap((cells, rowIndex) =>
    rowIndex > header.rowIndex && cells.some(Boolean) ? [createRow(cells, rowIndex + 1)] : [],
  );
}
