import { readFile, stat } from 'node:fs/promises';

import { CsvError, parseCsv, type CsvColumn, type CsvRow } from '../csv/parse-csv';
import { SetupError } from '../setup-error';

const MAX_FILE_MEGABYTES = 500;

/** An import refused its input. `subject` is the file or data set at fault. */
export class ImportError extends SetupError {
  constructor(subject: string, cause: string) {
    super(`${subject}: ${cause.replace(/\s+/g, ' ')}. Nothing was changed.`);
  }
}

export async function readImportFile(filePath: string): Promise<Buffer> {
  function rejectUnreadableFile({ code }: NodeJS.ErrnoException): never {
    throw new ImportError(filePath, code === 'ENOENT' ? 'The file does not exist' : `Cannot read the file (${code})`);
  }

  const { size } = await stat(filePath).catch(rejectUnreadableFile);
  const megabytes = Math.ceil(size / 1_000_000);
  if (megabytes > MAX_FILE_MEGABYTES) {
    throw new ImportError(filePath, `The file has ${megabytes} MB, over the limit of ${MAX_FILE_MEGABYTES} MB`);
  }
  return readFile(filePath).catch(rejectUnreadableFile);
}

function assertCsvComplete(filePath: string, content: Buffer, rows: CsvRow<string>[]): void {
  const lastRow = rows.at(-1);
  if (!lastRow) {
    throw new ImportError(filePath, 'The file has no rows below its header');
  }
  const isShort = lastRow.cellCount < (rows.at(-2)?.cellCount ?? 0);
  if (isShort && !content.subarray(-1).includes('\n')) {
    throw new ImportError(filePath, `The file is truncated in row ${lastRow.rowNumber}; download it again`);
  }
}

export async function readCsvFile<Key extends string>(
  filePath: string,
  columns: Record<Key, CsvColumn>,
): Promise<CsvRow<Key>[]> {
  const content = await readImportFile(filePath);
  try {
    const rows = parseCsv(content, columns);
    assertCsvComplete(filePath, content, rows);
    return rows;
  } catch (error) {
    throw error instanceof CsvError ? new ImportError(filePath, error.message) : error;
  }
}
