import { AppError } from '@/lib/appError';
import {
  createSentences,
  failTranscriberOnce,
  holdTranscriber,
  importReadyFile,
  launchApp,
  listTexts,
  waitForStatus,
} from '@test/libraryFixtures';

const OLD_TEXTS = createSentences(12);

async function launchWithReadyItem() {
  const app = await launchApp();
  const itemId = await importReadyFile(app);
  app.adapters.transcriberOptions.getSegments = async () => [
    { startMs: 0, endMs: 5000, text: 'New start.' },
    { startMs: 100_000, endMs: 105_000, text: 'New end.' },
  ];
  return { ...app, itemId };
}

it('replaces the transcript on the device and on the server', async () => {
  const { services, backend, itemId } = await launchWithReadyItem();
  await services.pipeline.transcribeAgain(itemId);
  await waitForStatus(services, itemId, 'ready');
  expect(await listTexts(services, itemId)).toEqual(['New start.', 'New end.']);
  expect(backend.state.transcripts.get(itemId)).toMatchObject({ transcriptVersion: 2, segments: { length: 2 } });
});

it('charges a new attempt', async () => {
  const { services, backend, itemId } = await launchWithReadyItem();
  await services.pipeline.transcribeAgain(itemId);
  await waitForStatus(services, itemId, 'ready');
  expect(backend.state.usage.minutesUsed).toBe(4);
});

it('shows the old transcript until the new one is complete', async () => {
  const app = await launchWithReadyItem();
  const gate = holdTranscriber(app, 60_000);
  await app.services.pipeline.transcribeAgain(app.itemId);
  await gate.reached;
  expect(await listTexts(app.services, app.itemId)).toEqual(OLD_TEXTS);
});

it('keeps the old transcript and refunds the new attempt when it fails', async () => {
  const app = await launchWithReadyItem();
  failTranscriberOnce(app, 60_000, new AppError('transcription_failed', 'The engine failed.'));
  await app.services.pipeline.transcribeAgain(app.itemId);
  await waitForStatus(app.services, app.itemId, 'failed');
  expect(await listTexts(app.services, app.itemId)).toEqual(OLD_TEXTS);
  expect(app.backend.state.usage.minutesUsed).toBe(2);
});

it('keeps the old transcript when it finds no speech', async () => {
  const { services, adapters, itemId } = await launchWithReadyItem();
  adapters.transcriberOptions.getSegments = async () => [];
  await services.pipeline.transcribeAgain(itemId);
  await waitForStatus(services, itemId, 'failed');
  expect(await listTexts(services, itemId)).toEqual(OLD_TEXTS);
});

it('returns to ready and refunds the new attempt when it is cancelled', async () => {
  const app = await launchWithReadyItem();
  const gate = holdTranscriber(app, 60_000);
  await app.services.pipeline.transcribeAgain(app.itemId);
  await gate.reached;
  await app.services.pipeline.cancel(app.itemId);
  expect(app.services.items.get(app.itemId)).toMatchObject({ status: 'ready', transcriptVersion: 1 });
  expect(app.backend.state.usage.minutesUsed).toBe(2);
});

it('is refused without the media', async () => {
  const { services, itemId } = await launchWithReadyItem();
  await services.library.removeMedia(itemId);
  await expect(services.pipeline.transcribeAgain(itemId)).rejects.toMatchObject({ code: 'media_missing' });
});

it('is refused over the limit', async () => {
  const { services, backend, itemId } = await launchWithReadyItem();
  backend.state.usage.minutesUsed = 59;
  await services.usage.refresh();
  await expect(services.pipeline.transcribeAgain(itemId)).rejects.toMatchObject({ code: 'minutes_exhausted' });
});
