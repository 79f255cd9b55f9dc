import { idSchema, instantSchema, PAGE_SIZE, type Page } from '@semt/domain';
import { z } from 'zod';

import { ApiError } from './api-error';

/** The `limit` of a page query. The extra row shows whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The sort key of a list that is ordered by an instant and then by id. */
export const instantCursorSchema = z.tuple([instantSchema.endsWith('Z'), idSchema]);
export type InstantCursor = z.infer<typeof instantCursorSchema>;

// First-page sort keys, which let one statement serve every page of an ascending or a descending list.
const NIL_ID = '00000000-0000-0000-0000-000000000000';
export const EARLIEST_INSTANT_CURSOR: InstantCursor = ['-infinity', NIL_ID];
export const LATEST_INSTANT_CURSOR: InstantCursor = ['infinity', NIL_ID];

/** Returns the sort key of the previous page's last row, or undefined for the first page. */
export function decodeCursor<SortKey>(schema: z.ZodType<SortKey>, cursor: string | undefined): SortKey | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_value', `cursor=${JSON.stringify(cursor)}: must be a nextCursor of this list`);
  }
}

export function createPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}
