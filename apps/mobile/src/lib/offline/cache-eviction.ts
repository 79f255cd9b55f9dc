import { z } from 'zod';

const MAX_PLACE_COUNT = 200;
const MAX_TOTAL_BYTES = 4_000_000;

/** Lists the stored rows, most recently written first. `placeId` marks a row as part of that place's page. */
export const cacheIndexSchema = z.array(
  z.object({ key: z.string(), byteCount: z.number(), placeId: z.string().optional() }),
);
export type CacheIndex = z.infer<typeof cacheIndexSchema>;

/** Returns the rows that fit the limits. The account's own records take precedence over place pages. */
export function selectRetainedRows(index: CacheIndex): CacheIndex {
  const placeIds = new Set(index.flatMap(({ placeId }) => placeId ?? []));
  const recentPlaceIds = new Set([...placeIds].slice(0, MAX_PLACE_COUNT));
  const accountRows = index.filter(({ placeId }) => placeId === undefined);
  const placeRows = index.filter(({ placeId }) => placeId !== undefined && recentPlaceIds.has(placeId));

  let totalBytes = 0;
  return [...accountRows, ...placeRows].filter(({ byteCount }) => {
    totalBytes += byteCount;
    return totalBytes <= MAX_TOTAL_BYTES;
  });
}
