import { AppError } from '@/lib/appError';
import { createServices } from '@/services/createServices';
import { SAMPLE_RATE } from '@/types/adapters/speech';
import { CANNED_LINK_TRANSCRIPT } from '@test/backend/cannedResponses';
import { createTestDevice, createTestServices, type TestDevice } from '@test/createTestServices';
import {
  createGate,
  createSentences,
  holdTranscriber,
  importFile,
  importLink,
  importReadyFile,
  launchApp,
  listTexts,
  serveLinks,
  waitForItem,
  waitForStatus,
  type RunningApp,
} from '@test/libraryFixtures';
import type { Item } from '@/types/item';

/**
 * Runs the pipeline in a process that dies just before its write number `killIndex`, where a write is a record, an SQL
 * statement or a request. Returns false when the item satisfied `isDone` first.
 */
async function runUntilKilled(device: TestDevice, itemId: string, killIndex: number, isDone: (item: Item) => boolean) {
  const { keyValueStore, server } = device.adapters;
  const connection = await device.adapters.openSqlConnection();
  const kill = createGate();
  let writeCount = 0;
  let isInTransaction = false;

  function guard<Arguments extends unknown[], Result>(write: (...parameters: Arguments) => Promise<Result>) {
    return async (...parameters: Arguments) => {
      if (writeCount++ >= killIndex) await kill.pass();
      return write(...parameters);
    };
  }

  const services = await createServices({
    ...device.adapters,
    keyValueStore: { ...keyValueStore, setItem: guard(keyValueStore.setItem) },
    server: { ...server, transport: guard(device.backend.transport) },
    openSqlConnection: async () => ({
      ...connection,
      runAsync: guard(connection.runAsync),
      execAsync: guard((source: string) => {
        isInTransaction = source === 'BEGIN';
        return connection.execAsync(source);
      }),
    }),
  });
  const stop = services.startLibraryServices();
  const wasKilled = await Promise.race([
    kill.reached.then(() => true),
    waitForItem(services, itemId, isDone).then(() => false),
  ]);
  stop();
  // SQLite rolls an open transaction back when the database is next opened.
  if (isInTransaction) await connection.execAsync('ROLLBACK');
  return wasKilled;
}

/** Repeats a scenario with a kill at each of its writes, and checks the result after the relaunch. */
async function killAtEachWrite(
  queueItem: (app: RunningApp) => Promise<string>,
  isDone: (item: Item) => boolean,
  checkResult: (app: RunningApp, itemId: string) => Promise<void>,
) {
  let wasKilled = true;
  for (let killIndex = 0; wasKilled; killIndex++) {
    const device = createTestDevice();
    const idleApp = { ...(await createTestServices(device)), stop: () => undefined };
    await idleApp.services.segments.listItemIds();
    const itemId = await queueItem(idleApp);
    wasKilled = await runUntilKilled(device, itemId, killIndex, isDone);
    const app = await launchApp(device);
    await waitForItem(app.services, itemId, isDone);
    await checkResult(app, itemId);
    app.stop();
  }
}

const isReady = (item: Item) => item.status === 'ready';

describe('a kill at any write', () => {
  it('leaves a file with every segment once and one charge', () =>
    killAtEachWrite(
      (app) => importFile(app, 60),
      isReady,
      async ({ services, backend }, itemId) => {
        expect(await listTexts(services, itemId)).toEqual(createSentences(6));
        expect(backend.state.charges).toMatchObject([{ minutes: 1, state: 'final' }]);
      },
    ));

  it('leaves a link with its subtitles, its audio and one charge', () =>
    killAtEachWrite(
      (app) => {
        serveLinks(app);
        return importLink(app);
      },
      (item) => isReady(item) && item.mediaPath !== null,
      async ({ services, backend }, itemId) => {
        expect(await services.segments.list(itemId)).toMatchObject(CANNED_LINK_TRANSCRIPT.segments);
        expect(backend.state.charges).toMatchObject([{ minutes: 12, state: 'final' }]);
      },
    ));

  it('leaves a second transcription complete and charged once', () =>
    killAtEachWrite(
      async (app) => {
        const stop = app.services.pipeline.start();
        const itemId = await importReadyFile(app, 60);
        stop();
        app.adapters.transcriberOptions.getSegments = async () => [{ startMs: 0, endMs: 5000, text: 'New text.' }];
        await app.services.pipeline.transcribeAgain(itemId);
        return itemId;
      },
      isReady,
      async ({ services, backend }, itemId) => {
        expect(await listTexts(services, itemId)).toEqual(['New text.']);
        expect(backend.state.usage.minutesUsed).toBe(2);
      },
    ));

  it('leaves a failed transcription refunded', () =>
    killAtEachWrite(
      (app) => {
        app.adapters.transcriberOptions.recognizeWindow = () =>
          Promise.reject(new AppError('transcription_failed', 'The engine failed.'));
        return importFile(app, 60);
      },
      (item) => item.status === 'failed' && item.chargeState === 'none',
      async ({ backend }) => expect(backend.state.usage.minutesUsed).toBe(0),
    ));
});

describe('a kill at 70%', () => {
  async function relaunchAt70Percent() {
    const app = await launchApp();
    const gate = holdTranscriber(app, 210_000);
    const itemId = await importFile(app, 300);
    const queuedItemId = await importFile(app, 60);
    await gate.reached;
    app.stop();
    gate.open();
    const transcribe = jest.spyOn(app.adapters.transcriber, 'transcribe');
    const { services } = await launchApp(app);
    await waitForStatus(services, queuedItemId, 'ready');
    return { itemId, firstCall: transcribe.mock.calls[0] };
  }

  it('resumes that item first, at 70%', async () => {
    const { itemId, firstCall } = await relaunchAt70Percent();
    expect(firstCall?.[0]).toContain(itemId);
    expect(firstCall?.[2].startSample).toBe(210 * SAMPLE_RATE);
  });

  it('keeps the language that was detected', async () => {
    expect((await relaunchAt70Percent()).firstCall?.[1]).toBe('en');
  });
});
