import { AppError } from '@/lib/appError';
import type { ApiSchemas } from '@/types/api';
import { isProcessing } from '@/types/item';
import { CANNED_LINK_TRANSCRIPT } from '@test/backend/cannedResponses';
import {
  createGate,
  failTranscriberOnce,
  holdTranscriber,
  importFile,
  importLink,
  launchApp,
  listTexts,
  serveLinks,
  waitForItem,
  waitForStatus,
  type RunningApp,
} from '@test/libraryFixtures';

async function launchWithLinks(changes?: Partial<ApiSchemas['Item']>) {
  const app = await launchApp();
  serveLinks(app, changes);
  return app;
}

function waitForMedia({ services }: RunningApp, itemId: string) {
  return waitForItem(services, itemId, (item) => item.mediaPath !== null && item.status === 'ready');
}

describe('a link with subtitles', () => {
  it('takes them as its transcript, for the usual charge', async () => {
    const app = await launchWithLinks();
    const item = await waitForStatus(app.services, await importLink(app), 'ready');
    expect(item).toMatchObject({ transcriptSource: 'subtitles', modelUsed: null, sourceLang: 'en' });
    expect(await app.services.segments.list(item.id)).toMatchObject(CANNED_LINK_TRANSCRIPT.segments);
    expect(app.backend.state.usage.minutesUsed).toBe(12);
  });

  it('does not upload them back', async () => {
    const app = await launchWithLinks();
    await waitForStatus(app.services, await importLink(app), 'ready');
    expect(app.backend.listRequests('PUT /items/{id}/transcript')).toEqual([]);
  });

  it('is ready before its audio and its thumbnail are downloaded', async () => {
    const app = await launchWithLinks({ hasThumbnail: true });
    jest.spyOn(app.adapters.files, 'downloadFile').mockReturnValue(new Promise(() => undefined));
    expect(await waitForStatus(app.services, await importLink(app), 'ready')).toMatchObject({ mediaPath: null });
  });

  it('does not wait behind a running transcription', async () => {
    const app = await launchWithLinks();
    holdTranscriber(app, 0);
    const fileId = await importFile(app);
    await waitForStatus(app.services, await importLink(app), 'ready');
    expect(app.services.items.get(fileId)?.status).toBe('transcribing');
  });

  it('downloads its audio and its thumbnail for playback', async () => {
    const app = await launchWithLinks({ hasThumbnail: true });
    const { id } = await waitForMedia(app, await importLink(app));
    const paths = (await app.adapters.files.listFiles('items')).map(({ path }) => path);
    expect(paths.sort()).toEqual([`items/${id}/media.m4a`, `items/${id}/thumbnail.jpg`]);
  });

  it('stays ready when the server cannot fetch its audio', async () => {
    const app = await launchWithLinks({ audioStatus: 'failed' });
    const itemId = await importLink(app);
    const item = await waitForItem(app.services, itemId, (item) => item.status === 'ready' && !item.isMediaPending);
    expect(item).toMatchObject({ mediaPath: null, failure: null });
  });

  it('continues an interrupted audio download on reconnect', async () => {
    const app = await launchWithLinks();
    const gate = createGate();
    jest.spyOn(app.adapters.files, 'downloadFile').mockImplementationOnce(async () => {
      await gate.pass();
      throw new AppError('offline', 'The connection was lost.');
    });
    const { id } = await waitForStatus(app.services, await importLink(app), 'ready');
    await gate.reached;
    app.adapters.network.setState({ isOnline: false });
    gate.open();
    await expect(app.services.pipeline.downloadMedia(id)).rejects.toMatchObject({ code: 'offline' });
    app.adapters.network.setState({ isOnline: true });
    await waitForMedia(app, id);
  });

  it('keeps downloading its audio when the guest signs in', async () => {
    const app = await launchWithLinks();
    const gate = createGate();
    const downloadFile = jest.spyOn(app.adapters.files, 'downloadFile').mockImplementationOnce(gate.pass);
    await waitForStatus(app.services, await importLink(app), 'ready');
    await gate.reached;
    const { token, user } = app.backend.state;
    const accountUser = { ...user, id: 'account-1', isGuest: false };
    await app.services.session.save({ token, user: accountUser, expiresAt: '2100-01-01T00:00:00Z' });
    expect(downloadFile.mock.calls[0]?.[0].signal?.aborted).toBe(false);
  });

  it('is charged once when the retry of a lost response is cancelled and retried', async () => {
    const app = await launchWithLinks();
    app.backend.failOnce('GET /items/{id}/transcript', 'timeout');
    const { id } = await waitForStatus(app.services, await importLink(app), 'failed');
    await app.services.api.getTranscript(id);
    await app.services.pipeline.retry(id);
    await app.services.pipeline.cancel(id);
    await app.services.pipeline.retry(id);
    await waitForStatus(app.services, id, 'ready');
    expect(app.backend.state.usage.minutesUsed).toBe(12);
  });

  it('is charged again by Retry after a cancellation that was refunded', async () => {
    const app = await launchWithLinks();
    app.backend.failOnce('GET /items/{id}/transcript', 'unreachable');
    const { id } = await waitForStatus(app.services, await importLink(app), 'failed');
    await app.services.pipeline.cancel(id);
    await app.services.pipeline.retry(id);
    await waitForStatus(app.services, id, 'ready');
    expect(app.backend.state.charges.map(({ state }) => state)).toEqual(['refunded', 'final']);
  });

  it('is charged once when reading them fails and is retried', async () => {
    const app = await launchWithLinks();
    app.backend.failOnce('GET /items/{id}/transcript', 'timeout');
    const { id } = await waitForStatus(app.services, await importLink(app), 'failed');
    await app.services.pipeline.retry(id);
    await waitForStatus(app.services, id, 'ready');
    expect(app.backend.state.charges).toMatchObject([{ minutes: 12, state: 'final' }]);
  });

  it('downloads removed audio again at no charge', async () => {
    const app = await launchWithLinks();
    const { id } = await waitForMedia(app, await importLink(app));
    await app.services.library.removeMedia(id);
    await app.services.pipeline.downloadMedia(id);
    expect(await app.adapters.files.hasFile(`items/${id}/media.m4a`)).toBe(true);
    expect(app.backend.state.usage.minutesUsed).toBe(12);
  });
});

describe('a link without subtitles', () => {
  it('is downloaded and transcribed on the device', async () => {
    const app = await launchWithLinks({ hasSubtitles: false });
    const item = await waitForStatus(app.services, await importLink(app), 'ready');
    expect(item).toMatchObject({ transcriptSource: 'device', modelUsed: 'fast' });
    expect(await listTexts(app.services, item.id)).toHaveLength(69);
  });

  it('is downloaded again by Retry when its file is gone', async () => {
    const app = await launchWithLinks({ hasSubtitles: false });
    failTranscriberOnce(app, 0, new AppError('transcription_failed', 'The engine failed.'));
    const { id } = await waitForStatus(app.services, await importLink(app), 'failed');
    await app.adapters.files.deletePath('items');
    await app.services.pipeline.retry(id);
    expect(await waitForItem(app.services, id, (item) => !isProcessing(item))).toMatchObject({ status: 'ready' });
  });

  it('fails with no charge when its audio does not fit', async () => {
    const app = await launchWithLinks({ hasSubtitles: false });
    app.adapters.files.freeBytes = 0;
    const item = await waitForStatus(app.services, await importLink(app), 'failed');
    expect(item.failure).toEqual({ code: 'not_enough_storage' });
    expect(app.backend.state.charges).toEqual([]);
  });
});

describe('the status of a link', () => {
  /** Resolves when the app has asked the server for the link and is waiting for it. */
  async function importUnresolvedLink() {
    jest.useFakeTimers();
    const app = await launchWithLinks({ status: 'fetching' });
    const itemId = await importLink(app);
    await jest.advanceTimersByTimeAsync(0);
    const serverItem = app.backend.state.items.get(itemId)!;
    const sendEvent = (event: ApiSchemas['Item']) =>
      app.adapters.system.openSockets.forEach((socket) => socket.onMessage(JSON.stringify(event)));
    return { ...app, itemId, serverItem, sendEvent };
  }

  afterEach(() => jest.useRealTimers());

  it('arrives over the WebSocket with no poll', async () => {
    const { services, backend, itemId, serverItem, sendEvent } = await importUnresolvedLink();
    sendEvent({ ...serverItem, status: 'transcribing' });
    await waitForStatus(services, itemId, 'ready');
    expect(backend.listRequests('GET /items/{id}')).toEqual([]);
  });

  it('ignores the event of another item', async () => {
    const { services, itemId, serverItem, sendEvent } = await importUnresolvedLink();
    sendEvent({ ...serverItem, id: 'other-item', status: 'failed' });
    await jest.advanceTimersByTimeAsync(0);
    expect(services.items.get(itemId)?.status).toBe('fetching');
  });

  it('is polled while the WebSocket delivers nothing, also across a failed poll', async () => {
    const { services, backend, itemId, serverItem } = await importUnresolvedLink();
    backend.failOnce('GET /items/{id}', 'unreachable');
    serverItem.status = 'transcribing';
    await jest.advanceTimersByTimeAsync(1000);
    expect(services.items.get(itemId)?.status).toBe('ready');
  });

  it('becomes offline when the network stays away', async () => {
    const { services, adapters, itemId } = await importUnresolvedLink();
    adapters.network.setState({ isOnline: false });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(services.items.get(itemId)?.failure).toEqual({ code: 'offline' });
  });

  it('names the cause of a failure, and nothing is charged', async () => {
    const { services, backend, itemId, serverItem, sendEvent } = await importUnresolvedLink();
    sendEvent({ ...serverItem, status: 'failed', errorCode: 'link_unavailable', errorReason: 'private' });
    const item = await waitForStatus(services, itemId, 'failed');
    expect(item.failure).toEqual({ code: 'link_unavailable', reason: 'private' });
    expect(backend.state.charges).toEqual([]);
  });

  it('closes the WebSocket when the item is cancelled', async () => {
    const { services, adapters, itemId } = await importUnresolvedLink();
    await services.pipeline.cancel(itemId);
    expect(adapters.system.openSockets.size).toBe(0);
  });
});
