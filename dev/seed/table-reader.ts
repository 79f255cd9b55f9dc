import { readFileSync } from 'node:fs';

import { parseCsv } from '@semt/server/csv/parse-csv';
import { z } from 'zod';

export const optionalCellSchema = z.string().transform((cell) => cell || null);

/** A cell of space-separated values. */
export function createListCellSchema<const Value extends string>(values: readonly Value[]): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((cell) => cell.split(' ').filter(Boolean))
    .pipe(z.array(z.enum(values)));
}

export function readTable<Schema extends z.ZodObject>(fileName: string, rowSchema: Schema): z.output<Schema>[] {
  const content = readFileSync(new URL(`data/${fileName}`, import.meta.url));
  const columns = Object.fromEntries(Object.keys(rowSchema.shape).map((key) => [key, {}]));
  return parseCsv(content, columns).map(({ values }) => rowSchema.parse(values));
}

export function getRowByName<Row extends { name: string }>(rows: Row[], name: string): Row {
  const row = rows.find((candidate) => candidate.name === name);
  if (!row) {
    throw new Error(`No sample row has name=${name}`);
  }
  return row;
}
