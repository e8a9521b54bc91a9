import { initWhisper, initWhisperVad } from 'whisper.rn/index';

import { createSileroVoiceDetector, createWhisperRecognizer } from './whisper';

jest.mock('whisper.rn/index', () => ({ initWhisper: jest.fn(), initWhisperVad: jest.fn() }));

const FAST = { quality: 'fast', uri: null };
const BALANCED = { quality: 'balanced', uri: 'file:///My%20App/models/balanced/model.bin' };
const SAMPLES = new Int16Array(16_000);
const RESULT = { language: 'sv', segments: [{ t0: 12, t1: 95, text: ' Hej' }] };

function setUp() {
  const context = {
    transcribeData: jest.fn(() => ({ promise: Promise.resolve(RESULT), stop: jest.fn() })),
    release: jest.fn(async () => undefined),
  };
  initWhisper.mockReset().mockResolvedValue(context);
  return { context, recognizer: createWhisperRecognizer() };
}

beforeEach(() => jest.useFakeTimers());

it('converts centiseconds to milliseconds', async () => {
  const recognition = await setUp().recognizer.recognize(SAMPLES, null, FAST);
  expect(recognition).toEqual({ lang: 'sv', segments: [{ startMs: 120, endMs: 950, text: ' Hej' }] });
});

it('passes only the bytes of a subarray, and asks for language detection', async () => {
  const { context, recognizer } = setUp();

  await recognizer.recognize(SAMPLES.subarray(100, 200), null, FAST);

  const [data, options] = context.transcribeData.mock.calls[0];
  expect([data.byteLength, options.language]).toEqual([200, 'auto']);
});

it('loads each model once and releases it before the next', async () => {
  const { context, recognizer } = setUp();

  await Promise.all([FAST, FAST, BALANCED].map((model) => recognizer.recognize(SAMPLES, 'en', model)));

  expect(initWhisper.mock.calls.flat()).toMatchObject([
    { filePath: 'whisper-fast.bin', isBundleAsset: true },
    { filePath: 'file:///My App/models/balanced/model.bin', isBundleAsset: false },
  ]);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('releases the model after a minute without work', async () => {
  const { context, recognizer } = setUp();
  await recognizer.recognize(SAMPLES, 'en', FAST);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(context.release).toHaveBeenCalledTimes(1);
});

it('stops the native job when the signal is aborted', async () => {
  const { context, recognizer } = setUp();
  const controller = new AbortController();
  const job = {};
  job.promise = new Promise((resolve) => (job.stop = () => resolve(RESULT)));
  context.transcribeData.mockReturnValue(job);

  const recognition = recognizer.recognize(SAMPLES, 'en', FAST, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();

  await expect(recognition).rejects.toMatchObject({ code: 'cancelled' });
});

it('clamps detected speech to the samples', async () => {
  initWhisperVad.mockResolvedValue({ detectSpeechData: async () => [{ t0: 50, t1: 102 }] });
  expect(await createSileroVoiceDetector().detectSpeech(SAMPLES)).toEqual([{ startSample: 8000, endSample: 16_000 }]);
});
