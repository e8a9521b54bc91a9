import * as fc from 'fast-check';

import { createFakeStorageAdapters } from '@test/fakes/storage';

import { findLibraryMatches } from './searchIndex';
import { createSegmentRepository } from './segmentRepository';
import { openSqlDatabase } from './sqlDatabase';

/** Segment number `index` starts at `index` seconds. */
function toSegments(texts: string[]) {
  return texts.map((text, index) => ({ startMs: index * 1000, endMs: index * 1000 + 900, text }));
}

async function storeTranscript(texts: string[]) {
  const database = openSqlDatabase(createFakeStorageAdapters().openSqlConnection);
  const segments = createSegmentRepository(database);
  await segments.replaceAll('item-1', toSegments(texts));
  return { segments, search: async (query: string) => (await findLibraryMatches(database, query)).get('item-1') };
}

it.each([
  ['cafe', 'We met at the Café.'],
  ['C++', 'It is written in C++.'],
  ['(', 'An aside (a short one).'],
  ['%', 'Prices rose 5%.'],
  ['礁', '珊瑚礁很美'],
  ["'; --", "Type '; -- here."],
  ['  two   WORDS ', 'Just two words.'],
])('finds %j', async (query, text) => {
  const { search } = await storeTranscript(['🎓 Straße first.', text, 'Last.']);
  expect(await search(query)).toEqual({ startMs: 1000, excerpt: text });
});

it.each(['%', '_', ' '])('does not treat %j as a wildcard', async (query) => {
  const { search } = await storeTranscript(['Plain text.']);
  expect(await search(query)).toBeUndefined();
});

it('finds a phrase across two segments, at the start of the first', async () => {
  const { search } = await storeTranscript(['Hello.', 'Corals expel their', 'algae when hot.', 'Bye.']);
  expect(await search('their algae')).toEqual({ startMs: 1000, excerpt: 'Corals expel their algae when hot.' });
});

it('finds a Chinese phrase across two segments', async () => {
  const { search } = await storeTranscript(['我们看到珊瑚', '礁正在白化']);
  expect(await search('珊瑚礁')).toEqual({ startMs: 0, excerpt: '我们看到珊瑚礁正在白化' });
});

it('uses an edit, also for the times of later segments', async () => {
  const { segments, search } = await storeTranscript(['Choral reefs are very large.', 'Next.', 'Last.']);
  const [first] = await segments.list('item-1');
  await segments.updateText('item-1', first!.id, 'Coral.');
  expect(await search('choral')).toBeUndefined();
  expect(await search('last')).toMatchObject({ startMs: 2000 });
});

it('finds a draft only once it is complete', async () => {
  const { segments, search } = await storeTranscript(['Old text.']);
  await segments.appendWindow('item-1', { segments: toSegments(['New text.']), resumeSample: 1, lang: 'en' }, true);
  expect(await search('text')).toMatchObject({ excerpt: 'Old text.' });
  await segments.completeTranscription('item-1', true);
  expect(await search('text')).toMatchObject({ excerpt: 'New text.' });
});

it('finds the right segment after any text', async () => {
  const { segments, search } = await storeTranscript([]);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.string({ unit: 'grapheme' })), async (texts) => {
      await segments.replaceAll('item-1', toSegments([...texts, 'zooxanthellae', 'Last.']));
      expect(await search('zooxanthellae')).toEqual({ startMs: texts.length * 1000, excerpt: 'zooxanthellae' });
    }),
  );
});
