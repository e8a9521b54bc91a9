import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { KeyValueStore, SecureStore, SqlConnection, SqlValue, StorageAdapters } from '@/types/adapters/storage';

import { createFakeFileStore, type FakeFileStore } from './fileStore';

export interface FakeStorageAdapters extends StorageAdapters {
  files: FakeFileStore;
}

/** The contents outlive one `createServices` call, so that a test can simulate a relaunch. */
export function createFakeStorageAdapters(): FakeStorageAdapters {
  let connection: Promise<SqlConnection> | undefined;
  return {
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeSecureStore(),
    files: createFakeFileStore(),
    openSqlConnection: () => (connection ??= openInMemorySqlConnection()),
  };
}

function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createFakeSecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getValue: async (key) => values.get(key) ?? null,
    setValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
  };
}

async function openInMemorySqlConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      const statement = database.prepare(source, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
