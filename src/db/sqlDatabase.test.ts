import { createFakeStorageAdapters } from '@test/fakes/storage';

import { openSqlDatabase } from './sqlDatabase';

async function openNotesDatabase() {
  const database = openSqlDatabase(createFakeStorageAdapters().openSqlConnection);
  await database.runTransaction((connection) => connection.execAsync('CREATE TABLE notes (content BLOB)'));
  return database;
}

test('a failed transaction stores nothing', async () => {
  const database = await openNotesDatabase();

  const transaction = database.runTransaction((connection) =>
    connection.execAsync("INSERT INTO notes VALUES ('first'); INSERT INTO missing_table VALUES (1)"),
  );

  await expect(transaction).rejects.toThrow('no such table');
  expect(await database.selectRows('SELECT * FROM notes', [])).toEqual([]);
});

test('a full disk is reported as the cause, although SQLite has already rolled back', async () => {
  const database = await openNotesDatabase();
  await database.selectRows('PRAGMA max_page_count = 1', []);

  const transaction = database.runTransaction((connection) =>
    connection.execAsync('INSERT INTO notes VALUES (zeroblob(100000))'),
  );

  await expect(transaction).rejects.toMatchObject({ code: 'not_enough_storage' });
});
