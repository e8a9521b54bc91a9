import { AppError } from '@/lib/appError';
import { SAMPLE_RATE } from '@/types/adapters/speech';
import { BackendError } from '@test/backend/state';
import { createTestDevice } from '@test/createTestServices';
import {
  createFilePreview,
  createSentences,
  failTranscriberOnce,
  holdTranscriber,
  importFile,
  importReadyFile,
  launchApp,
  listTexts,
  waitForStatus,
  waitUntil,
} from '@test/libraryFixtures';

const ENGINE_ERROR = new AppError('transcription_failed', 'The engine failed.');

describe('a file', () => {
  it('goes from queued through transcribing and summarizing to ready', async () => {
    const app = await launchApp();
    const statuses = new Set();
    app.services.items.store.subscribe(({ itemsById }) => statuses.add(Object.values(itemsById)[0]?.status));
    await importReadyFile(app);
    expect([...statuses]).toEqual(['queued', 'transcribing', 'summarizing', 'ready']);
  });

  it('records the model and the detected language', async () => {
    const app = await launchApp();
    const item = app.services.items.get(await importReadyFile(app));
    expect(item).toMatchObject({ modelUsed: 'fast', transcriptSource: 'device', sourceLang: 'en' });
  });

  it('is transcribed in the language that the user chose', async () => {
    const app = await launchApp();
    const itemId = await app.services.importer.createItem(createFilePreview(app), 'sv');
    expect(await waitForStatus(app.services, itemId, 'ready')).toMatchObject({ sourceLang: 'sv' });
  });

  it.each([
    [60, 1],
    [61, 2],
  ])('of %i s is charged as %i minutes', async (durationSec, minutes) => {
    const app = await launchApp();
    await importReadyFile(app, durationSec);
    expect(app.backend.state.usage.minutesUsed).toBe(minutes);
  });

  it('shows its segments and progress while it is transcribed', async () => {
    const app = await launchApp();
    const gate = holdTranscriber(app, 90_000);
    const itemId = await importFile(app, 120);
    await gate.reached;
    expect(await listTexts(app.services, itemId)).toEqual(createSentences(9));
    expect(app.services.pipeline.store.getState().progressByItemId[itemId]?.fraction).toBe(0.75);
  });

  it('keeps the screen awake only while it is transcribed', async () => {
    const app = await launchApp();
    const gate = holdTranscriber(app, 0);
    const itemId = await importFile(app);
    await gate.reached;
    expect(app.adapters.system.isScreenAwake).toBe(true);
    gate.open();
    await waitForStatus(app.services, itemId, 'ready');
    expect(app.adapters.system.isScreenAwake).toBe(false);
  });

  it('fails with media_missing and no charge when its file is gone', async () => {
    const app = await launchApp();
    const gate = holdTranscriber(app, 0);
    await importFile(app, 60);
    const itemId = await importFile(app);
    await app.adapters.files.deletePath(`items/${itemId}`);
    gate.open();
    expect((await waitForStatus(app.services, itemId, 'failed')).failure).toEqual({ code: 'media_missing' });
    expect(app.backend.state.usage.minutesUsed).toBe(1);
  });
});

describe('the queue', () => {
  it('leaves a second file queued and uncharged until the first is transcribed', async () => {
    const app = await launchApp();
    const gate = holdTranscriber(app, 30_000);
    await importFile(app, 120);
    const secondId = await importFile(app, 180);
    await gate.reached;
    expect(app.services.items.get(secondId)?.status).toBe('queued');
    expect(app.backend.state.usage.minutesUsed).toBe(2);
    gate.open();
    await waitForStatus(app.services, secondId, 'ready');
  });

  it('cancels a queued file without waiting for the running one', async () => {
    const app = await launchApp();
    holdTranscriber(app, 0);
    await importFile(app);
    const secondId = await importFile(app);
    await app.services.pipeline.cancel(secondId);
    expect(app.services.items.get(secondId)).toMatchObject({ status: 'failed', failure: { code: 'cancelled' } });
  });

  it('pauses on sign-out and resumes when the same user signs in again', async () => {
    const app = await launchApp();
    const gate = holdTranscriber(app, 60_000);
    const itemId = await importFile(app);
    await gate.reached;
    await app.services.session.clear();
    await waitUntil(app.services.pipeline.store, (state) => !(itemId in state.progressByItemId));
    gate.open();
    await app.services.session.save(await app.services.api.signInAsGuest({ deviceId: 'device', timeZone: 'UTC' }));
    await waitForStatus(app.services, itemId, 'ready');
    expect(await listTexts(app.services, itemId)).toEqual(createSentences(12));
  });
});

describe('a failed transcription', () => {
  it('is refunded', async () => {
    const app = await launchApp();
    failTranscriberOnce(app, 60_000, ENGINE_ERROR);
    const item = await waitForStatus(app.services, await importFile(app), 'failed');
    expect(item.failure).toEqual({ code: 'transcription_failed' });
    expect(app.backend.state.usage.minutesUsed).toBe(0);
  });

  it('resumes at its checkpoint on Retry, under a new attempt', async () => {
    const app = await launchApp();
    failTranscriberOnce(app, 60_000, ENGINE_ERROR);
    const { id } = await waitForStatus(app.services, await importFile(app), 'failed');
    const transcribe = jest.spyOn(app.adapters.transcriber, 'transcribe');
    await app.services.pipeline.retry(id);
    await waitForStatus(app.services, id, 'ready');
    expect(transcribe.mock.calls[0]?.[2].startSample).toBe(60 * SAMPLE_RATE);
    expect(app.backend.state.charges.map(({ state }) => state)).toEqual(['refunded', 'final']);
  });

  it('reports no_speech for silence, and is refunded', async () => {
    const app = await launchApp();
    app.adapters.transcriberOptions.getSegments = async () => [];
    const item = await waitForStatus(app.services, await importFile(app), 'failed');
    expect(item.failure).toEqual({ code: 'no_speech' });
    expect(app.backend.state.usage.minutesUsed).toBe(0);
  });

  it('is refunded when the user cancels it', async () => {
    const app = await launchApp();
    const gate = holdTranscriber(app, 60_000);
    const itemId = await importFile(app);
    await gate.reached;
    await app.services.pipeline.cancel(itemId);
    expect(app.backend.state.usage.minutesUsed).toBe(0);
  });
});

it('an attempt that the server has already refunded is replaced by the next one', async () => {
  const app = await launchApp();
  app.backend.failOnce('POST /usage/charge', new BackendError(409, 'charge_refunded'));
  await importReadyFile(app);
  expect(app.backend.state.charges).toMatchObject([{ attempt: 2, state: 'final' }]);
});

it('an item whose state could not be stored resumes when the app returns to the foreground', async () => {
  const app = await launchApp();
  const gate = holdTranscriber(app, 60_000);
  const itemId = await importFile(app);
  await gate.reached;
  const setItem = jest.spyOn(app.adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full.'));
  await new Promise<void>((resolve) => {
    app.adapters.logError = (message) => void (message.includes('was not stored') && resolve());
    gate.open();
  });
  setItem.mockRestore();
  app.adapters.appState.setState({ isActive: true });
  expect(await waitForStatus(app.services, itemId, 'ready')).toMatchObject({ transcriptVersion: 1 });
});

describe('a charge that times out', () => {
  it('does not start the transcription', async () => {
    const app = await launchApp();
    app.backend.failOnce('POST /usage/charge', 'timeout');
    const item = await waitForStatus(app.services, await importFile(app), 'failed');
    expect(item.failure).toEqual({ code: 'timeout' });
    expect(await listTexts(app.services, item.id)).toEqual([]);
  });

  it('is applied once by Retry when the server did receive it', async () => {
    const app = await launchApp();
    app.backend.failOnce('POST /usage/charge', 'timeout');
    const { id } = await waitForStatus(app.services, await importFile(app), 'failed');
    await app.services.api.chargeMinutes({ itemId: id, minutes: 2, attempt: 1 });
    await app.services.pipeline.retry(id);
    await waitForStatus(app.services, id, 'ready');
    expect(app.backend.state.usage.minutesUsed).toBe(2);
  });
});

describe('offline', () => {
  async function transcribeOffline() {
    const app = await launchApp();
    app.adapters.network.setState({ isOnline: false });
    const item = await waitForStatus(app.services, await importFile(app), 'failed');
    app.adapters.network.setState({ isOnline: true });
    return { ...app, item, transcribe: jest.spyOn(app.adapters.transcriber, 'transcribe') };
  }

  it('transcribes a file and fails only its summary', async () => {
    const { services, item } = await transcribeOffline();
    expect(item.failure).toEqual({ code: 'offline' });
    expect(await listTexts(services, item.id)).toEqual(createSentences(12));
  });

  it('sends the charge and summarizes on Retry, with no second transcription', async () => {
    const { services, backend, item, transcribe } = await transcribeOffline();
    await services.pipeline.retry(item.id);
    await waitForStatus(services, item.id, 'ready');
    expect(backend.state.usage.minutesUsed).toBe(2);
    expect(transcribe).not.toHaveBeenCalled();
  });

  it('refuses Retry with minutes_exhausted after a late charge got 402, until there are minutes', async () => {
    const { services, backend, item, transcribe } = await transcribeOffline();
    backend.state.usage.minutesUsed = 60;
    await services.pipeline.retry(item.id);
    await waitForStatus(services, item.id, 'failed');
    await expect(services.pipeline.retry(item.id)).rejects.toMatchObject({ code: 'minutes_exhausted' });
    backend.state.usage.minutesUsed = 0;
    await services.pipeline.retry(item.id);
    await waitForStatus(services, item.id, 'ready');
    expect(transcribe).not.toHaveBeenCalled();
  });
});

describe('the first summary', () => {
  async function listSummaryLangs(serverFailure?: BackendError) {
    const app = await launchApp();
    await app.services.settings.update({ defaultLang: 'de' });
    if (serverFailure) app.backend.failOnce('POST /items/{id}/summary', serverFailure);
    return (await app.services.summaries.list(await importReadyFile(app))).map(({ lang }) => lang);
  }

  it('is in the default language', async () => {
    expect(await listSummaryLangs()).toEqual(['de']);
  });

  it('is in the spoken language while translation is unavailable', async () => {
    expect(await listSummaryLangs(new BackendError(503, 'translation_unavailable'))).toEqual(['en']);
  });
});

describe('in the background', () => {
  async function leaveForeground(platform: 'ios' | 'android') {
    const device = createTestDevice();
    device.adapters.platform = platform;
    const app = await launchApp(device);
    const transcribe = jest.spyOn(app.adapters.transcriber, 'transcribe');
    const gate = holdTranscriber(app, 60_000);
    const itemId = await importFile(app);
    await gate.reached;
    app.adapters.appState.setState({ isActive: false });
    gate.open();
    return { ...app, itemId, transcribe };
  }

  it('iOS aborts recognition at once', async () => {
    const { transcribe } = await leaveForeground('ios');
    expect(transcribe.mock.calls[0]?.[2].signal.aborted).toBe(true);
  });

  it('iOS continues from the checkpoint in the foreground', async () => {
    const { services, adapters, itemId } = await leaveForeground('ios');
    adapters.appState.setState({ isActive: true });
    await waitForStatus(services, itemId, 'ready');
    expect(await listTexts(services, itemId)).toEqual(createSentences(12));
  });

  it('Android keeps transcribing', async () => {
    const { services, itemId, transcribe } = await leaveForeground('android');
    await waitForStatus(services, itemId, 'ready');
    expect(transcribe).toHaveBeenCalledTimes(1);
  });
});
