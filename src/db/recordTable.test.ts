import { z } from 'zod';

import { createFakeStorageAdapters } from '@test/fakes/storage';

import { createRecordStore } from './recordTable';

function openNotes() {
  const { keyValueStore } = createFakeStorageAdapters();
  const table = createRecordStore(keyValueStore, jest.fn()).openTable('note', z.object({ text: z.string() }));
  return { keyValueStore, table };
}

test('a prefix selects one group of records', async () => {
  const { table } = openNotes();
  await table.put('a:1', { text: 'first' });
  await table.put('b:1', { text: 'second' });

  expect(await table.list('a:')).toEqual([{ text: 'first' }]);
});

test.each(['{"version":1,"val', '{"version":1,"value":{"text":5}}'])(
  'the unreadable record %s does not hide the others',
  async (json) => {
    const { keyValueStore, table } = openNotes();
    await keyValueStore.setItem('note:damaged', json);
    await table.put('intact', { text: 'intact' });

    expect(await table.list()).toEqual([{ text: 'intact' }]);
  },
);
