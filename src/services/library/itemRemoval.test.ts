import type { Services } from '@/services/createServices';
import { createTestServices } from '@test/createTestServices';
import {
  createGate,
  createSentences,
  holdTranscriber,
  importFile,
  importReadyFile,
  launchApp,
  listTexts,
  waitForStatus,
} from '@test/libraryFixtures';

const NO_DATA = { itemIds: [], transcriptIds: [], summaries: [], files: [] };

async function readLocalData({ items, segments, summaries, adapters }: Services, itemId: string) {
  return {
    itemIds: await items.listStoredIds(),
    transcriptIds: await segments.listItemIds(),
    summaries: await summaries.list(itemId),
    files: await adapters.files.listFiles('items'),
  };
}

async function launchWithReadyItem() {
  const app = await launchApp();
  return { ...app, itemId: await importReadyFile(app) };
}

describe('deleteItem', () => {
  it('deletes the item on the device and on the server', async () => {
    const { services, backend, itemId } = await launchWithReadyItem();
    await services.library.deleteItem(itemId);
    expect(await readLocalData(services, itemId)).toEqual(NO_DATA);
    expect(backend.state.items.size).toBe(0);
  });

  it('does not refund a complete transcript', async () => {
    const { services, backend, itemId } = await launchWithReadyItem();
    await services.library.deleteItem(itemId);
    expect(backend.listRequests('POST /usage/refund')).toEqual([]);
  });

  it('stops and refunds a running transcription', async () => {
    const app = await launchApp();
    const gate = holdTranscriber(app, 60_000);
    const itemId = await importFile(app);
    await gate.reached;
    await app.services.library.deleteItem(itemId);
    expect(await readLocalData(app.services, itemId)).toEqual(NO_DATA);
    expect(app.backend.state.usage.minutesUsed).toBe(0);
  });

  it('keeps the server deletion pending while offline', async () => {
    const { services, adapters, itemId } = await launchWithReadyItem();
    adapters.network.setState({ isOnline: false });
    await services.library.deleteItem(itemId);
    expect(services.pendingDeletions.store.getState().deletions).toEqual([{ kind: 'item', id: itemId }]);
  });
});

describe('hideItem', () => {
  async function hideDuringTranscription() {
    const app = await launchApp();
    const transcribe = jest.spyOn(app.adapters.transcriber, 'transcribe');
    const gate = holdTranscriber(app, 60_000);
    const itemId = await importFile(app);
    await gate.reached;
    await app.services.library.hideItem(itemId);
    gate.open();
    return { ...app, itemId, transcribe };
  }

  it('aborts a transcription, so that its charge is still refundable when Undo expires', async () => {
    const { transcribe } = await hideDuringTranscription();
    expect(transcribe.mock.calls[0]?.[2].signal.aborted).toBe(true);
  });

  it('is undone by restoreItem, which resumes the transcription under the same charge', async () => {
    const { services, backend, itemId } = await hideDuringTranscription();
    await services.library.restoreItem(itemId);
    await waitForStatus(services, itemId, 'ready');
    expect(await listTexts(services, itemId)).toEqual(createSentences(12));
    expect(backend.state.charges).toMatchObject([{ state: 'final' }]);
  });
});

describe('removeOrphans', () => {
  it('deletes an item that was hidden', async () => {
    const { services, itemId } = await launchWithReadyItem();
    await services.library.hideItem(itemId);
    await services.library.removeOrphans();
    expect(await readLocalData(services, itemId)).toEqual(NO_DATA);
  });

  it('keeps an item that was hidden and restored', async () => {
    const { services, itemId } = await launchWithReadyItem();
    const expectedData = await readLocalData(services, itemId);
    await services.library.hideItem(itemId);
    await services.library.restoreItem(itemId);
    await services.library.removeOrphans();
    expect(await readLocalData(services, itemId)).toEqual(expectedData);
  });

  it('deletes the files, segments and notes that have no item', async () => {
    const { services, itemId } = await launchWithReadyItem();
    await services.items.delete(itemId);
    await services.library.removeOrphans();
    expect(await readLocalData(services, itemId)).toEqual(NO_DATA);
  });

  it('deletes the file of an import that was killed before its item was stored', async () => {
    const { services, adapters } = await createTestServices();
    adapters.files.contents.set(adapters.files.getUri('items/item-1/media.mp4'), new Uint8Array(1));
    await services.library.removeOrphans();
    expect(await adapters.files.listFiles('items')).toEqual([]);
  });

  it('keeps the data of a record that cannot be read', async () => {
    const app = await launchWithReadyItem();
    await app.adapters.keyValueStore.setItem(`item:${app.itemId}`, '{');
    const { services } = await createTestServices(app);
    await services.library.removeOrphans();
    expect(await readLocalData(services, app.itemId)).toMatchObject({ transcriptIds: [app.itemId], files: [{}] });
  });

  it('keeps the file of an import whose item is not stored yet', async () => {
    const app = await createTestServices();
    const { insert } = app.services.items;
    const gate = createGate();
    app.services.items.insert = (item) => gate.pass().then(() => insert(item));
    const importing = importFile(app);
    await gate.reached;
    const removing = app.services.library.removeOrphans();
    gate.open();
    await Promise.all([importing, removing]);
    expect(await app.adapters.files.listFiles('items')).toHaveLength(1);
  });
});

describe('removeMedia', () => {
  it('deletes the file and keeps the transcript and the notes', async () => {
    const { services, itemId } = await launchWithReadyItem();
    await services.library.removeMedia(itemId);
    expect(await readLocalData(services, itemId)).toMatchObject({
      transcriptIds: [itemId],
      summaries: [{}],
      files: [],
    });
  });

  it('keeps a file that has no transcript yet', async () => {
    const app = await createTestServices();
    await app.services.library.removeMedia(await importFile(app));
    expect(await app.adapters.files.listFiles('items')).toHaveLength(1);
  });
});

it('deleteAllItems wipes ready and running items', async () => {
  const app = await launchWithReadyItem();
  const gate = holdTranscriber(app, 60_000);
  await importFile(app);
  await gate.reached;
  await app.services.library.deleteAllItems();
  expect(await readLocalData(app.services, app.itemId)).toEqual(NO_DATA);
});
