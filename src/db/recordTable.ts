import { z } from 'zod';

import type { KeyValueStore } from '@/types/adapters/storage';

/** Increase it together with a migration in `parseRecord` when a stored record changes shape. */
const RECORD_FORMAT_VERSION = 1;

/** Records of one kind, one key a record. An ID can have `:`-separated parts, so that a prefix selects a group. */
export interface RecordTable<Value> {
  get(id: string): Promise<Value | null>;
  list(idPrefix?: string): Promise<Value[]>;
  /** Includes the records that `list` skips because they do not match the schema. */
  listIds(): Promise<string[]>;
  put(id: string, value: Value): Promise<void>;
  delete(id: string): Promise<void>;
  deleteByPrefix(idPrefix: string): Promise<void>;
}

export interface RecordStore {
  openTable<Value>(name: string, schema: z.ZodType<Value>): RecordTable<Value>;
}

export function createRecordStore(
  keyValueStore: KeyValueStore,
  logError: (message: string, error: unknown) => void,
): RecordStore {
  function openTable<Value>(name: string, schema: z.ZodType<Value>): RecordTable<Value> {
    const envelopeSchema = z.object({ version: z.literal(RECORD_FORMAT_VERSION), value: schema });
    const getKey = (id: string): string => `${name}:${id}`;

    /** An unreadable record stays in storage and is skipped, so that it cannot hide the others. */
    function parseRecord(key: string, json: string | null): Value | null {
      if (json === null) return null;
      try {
        return envelopeSchema.parse(JSON.parse(json)).value;
      } catch (error) {
        logError(`Record ${key} does not match its schema.`, error);
        return null;
      }
    }

    async function listKeys(idPrefix: string): Promise<string[]> {
      const keyPrefix = getKey(idPrefix);
      return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    }

    return {
      get: async (id) => parseRecord(getKey(id), await keyValueStore.getItem(getKey(id))),
      async list(idPrefix = '') {
        const entries = await keyValueStore.multiGet(await listKeys(idPrefix));
        return entries.map(([key, json]) => parseRecord(key, json)).filter((value) => value !== null);
      },
      listIds: async () => (await listKeys('')).map((key) => key.slice(getKey('').length)),
      put: (id, value) => keyValueStore.setItem(getKey(id), JSON.stringify({ version: RECORD_FORMAT_VERSION, value })),
      delete: (id) => keyValueStore.multiRemove([getKey(id)]),
      async deleteByPrefix(idPrefix) {
        const keys = await listKeys(idPrefix);
        if (keys.length > 0) await keyValueStore.multiRemove(keys);
      },
    };
  }
  return { openTable };
}
