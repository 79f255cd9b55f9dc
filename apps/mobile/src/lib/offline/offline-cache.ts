import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { enqueueStorageTask, removeStoredKeys } from '@/lib/storage/storage-queue';
import { parseStoredJson } from '@/lib/storage/stored-json';

import { cacheIndexSchema, selectRetainedRows } from './cache-eviction';

const ROOT_PREFIX = 'offline-cache/';
const FORMAT_VERSION = 1;
// Android cannot read back a row of about 2 MB.
const MAX_ROW_BYTES = 1_900_000;

interface CacheEntry {
  data: unknown;
  /** Epoch milliseconds on the phone's clock. */
  dataUpdatedAt: number;
}

/** One account's responses in AsyncStorage: a row for each, and an index that keeps them within the limits. */
export class OfflineCache {
  private readonly prefix: string;
  private readonly indexKey: string;

  constructor(accountId: string) {
    this.prefix = `${ROOT_PREFIX}v${FORMAT_VERSION}/${accountId}/`;
    this.indexKey = `${this.prefix}index`;
  }

  readEntry(name: string, dataSchema: z.ZodType): Promise<CacheEntry | undefined> {
    const entrySchema = z.object({ data: dataSchema, dataUpdatedAt: z.number() });
    return enqueueStorageTask(async () => parseStoredJson(entrySchema, await AsyncStorage.getItem(this.prefix + name)));
  }

  writeEntry(name: string, entry: CacheEntry, placeId?: string): Promise<void> {
    return enqueueStorageTask(async () => {
      const key = this.prefix + name;
      const text = JSON.stringify(entry);
      const byteCount = new TextEncoder().encode(key + text).length;
      if (byteCount > MAX_ROW_BYTES) {
        return;
      }

      const index = parseStoredJson(cacheIndexSchema, await AsyncStorage.getItem(this.indexKey)) ?? [];
      const rows = selectRetainedRows([{ key, byteCount, placeId }, ...index.filter((row) => row.key !== key)]);
      const retainedKeys = new Set([this.indexKey, ...rows.map((row) => row.key)]);
      await AsyncStorage.multiSet([
        [key, text],
        [this.indexKey, JSON.stringify(rows)],
      ]);
      await removeStoredKeys((storedKey) => storedKey.startsWith(this.prefix) && !retainedKeys.has(storedKey));
    });
  }

  /** Removes the rows of every other account and format version. */
  removeOtherCaches(): Promise<void> {
    return enqueueStorageTask(() =>
      removeStoredKeys((key) => key.startsWith(ROOT_PREFIX) && !key.startsWith(this.prefix)),
    );
  }
}
