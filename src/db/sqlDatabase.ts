import { AppError } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { SqlConnection, SqlValue } from '@/types/adapters/storage';

import { SQL_MIGRATIONS } from './sqlMigrations';

/** An upper limit: 200 hours of speech are about 15 MB of text. */
const PAGE_CACHE_KIB = 32 * 1024;
const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Serializes access to the one connection, so that no statement runs inside another caller's transaction. */
export interface SqlDatabase {
  selectRows<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  runTransaction(task: (connection: SqlConnection) => Promise<void>): Promise<void>;
}

/** Opening and migrating continue in the background. Calls wait for them, so the first screen does not. */
export function openSqlDatabase(openConnection: () => Promise<SqlConnection>): SqlDatabase {
  const enqueue = createSerialQueue();
  const migratedConnection = openConnection().then(applyMigrations);
  return {
    selectRows: (source, parameters) => enqueue(async () => (await migratedConnection).getAllAsync(source, parameters)),
    runTransaction: (task) => enqueue(async () => runInTransaction(await migratedConnection, task)),
  };
}

async function runInTransaction(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN');
  try {
    await task(connection);
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK's own error would hide `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    const isDiskFull = error instanceof Error && error.message.includes(SQLITE_FULL_MESSAGE);
    throw isDiskFull ? new AppError('not_enough_storage', error.message, { cause: error }) : error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<SqlConnection> {
  // secure_delete overwrites deleted transcript text instead of leaving it in free pages.
  await connection.execAsync('PRAGMA secure_delete = ON');
  // Library search scans every transcript on each keystroke. The default cache of 2 MB would reread them from disk.
  await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  for (const [index, migration] of SQL_MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, () => connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`));
  }
  return connection;
}
