import { MAX_TITLE_LENGTH } from '@/types/item';
import { createTestServices } from '@test/createTestServices';
import { createFilePreview, importFile, LINK_URL } from '@test/libraryFixtures';
import { generateMedia, getToneInput } from '@test/media/generateMedia';

const AUDIO = generateMedia('wav', getToneInput(1));

async function previewFile(name: string, content = AUDIO) {
  const { services, adapters } = await createTestServices();
  const uri = 'content://media/external/42';
  adapters.files.contents.set(uri, content);
  return services.importer.previewFile({ uri, name }, 'file');
}

describe('previewFile', () => {
  it.each([
    ['TALK.MP4', 'TALK'],
    ['week 3 #2 100% 🎓.m4a', 'week 3 #2 100% 🎓'],
    ['Lecture 1.2', 'Lecture 1.2'],
    ['no extension', 'no extension'],
    ['two\nlines.wav', 'two lines'],
    ['.mp3', '.mp3'],
  ])('titles %j as %j', async (name, title) => {
    expect(await previewFile(name)).toMatchObject({ title });
  });

  it('shortens a long title without splitting a character', async () => {
    expect((await previewFile(`${'🎓'.repeat(400)}.wav`)).title).toBe('🎓'.repeat(MAX_TITLE_LENGTH));
  });

  it('refuses a text file that is named like a video', async () => {
    const content = new TextEncoder().encode('Plain text.');
    await expect(previewFile('notes.mp4', content)).rejects.toMatchObject({ code: 'unsupported_format' });
  });
});

describe('createItem', () => {
  it('stores a media path that survives a change of the container path', async () => {
    const app = await createTestServices();
    const itemId = await importFile(app);
    expect(app.services.items.get(itemId)?.mediaPath).toBe(`items/${itemId}/media.mp4`);
  });

  it('creates nothing over the limit', async () => {
    const app = await createTestServices();
    app.backend.state.usage.minutesUsed = 55;
    await app.services.usage.refresh();
    await expect(importFile(app, 600)).rejects.toMatchObject({ code: 'minutes_exhausted' });
    expect(await app.services.items.listStoredIds()).toEqual([]);
  });

  it('creates no link item offline', async () => {
    const { services, adapters } = await createTestServices();
    const preview = await services.importer.previewLink(LINK_URL);
    adapters.network.setState({ isOnline: false });
    await expect(services.importer.createItem(preview, null)).rejects.toMatchObject({ code: 'offline' });
    expect(await services.items.listStoredIds()).toEqual([]);
  });

  it('leaves no item and no file when the disk fills', async () => {
    const app = await createTestServices();
    app.adapters.files.freeBytes = 10;
    await expect(importFile(app)).rejects.toMatchObject({ code: 'not_enough_storage' });
    expect(await app.adapters.files.listFiles('items')).toEqual([]);
    expect(await app.services.items.listStoredIds()).toEqual([]);
  });

  it('imports a file whose temporary thumbnail is gone', async () => {
    const app = await createTestServices();
    const preview = { ...createFilePreview(app), thumbnailUri: 'file:///cache/purged.jpg' };
    const itemId = await app.services.importer.createItem(preview, null);
    expect(app.services.items.get(itemId)).toMatchObject({ status: 'queued', thumbnailPath: null });
  });
});
