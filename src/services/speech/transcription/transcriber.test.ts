import {
  amplitudeVoiceDetector,
  buildRecording,
  createMemoryDecoder,
  findWholeWords,
  synthesizeSpeech,
} from '@test/media/syntheticSpeech';
import * as fc from 'fast-check';

import { toMilliseconds, toSampleCount } from './pcm';
import { createTranscriber } from './transcriber';

const WORDS = ['coral', 'ocean', 'temperature', 'algae', 'recover', 'sunlight', 'bleaching', 'survey'];
const vocabulary = new Map(WORDS.map((word) => [word, synthesizeSpeech(word)]));
const FAST = { quality: 'fast', uri: null };
const BALANCED = { quality: 'balanced', uri: 'file:///balanced.bin' };

/** The word order has no short period, so that it is not mistaken for a decoder loop. */
const selectWord = (index) => WORDS[Math.floor(Math.abs(Math.sin(index + 1)) * 10_000) % WORDS.length];

const createSpeech = (wordCount, getPauseSec = (index) => (index % 6 === 5 ? 0.5 : 0.08)) =>
  Array.from({ length: wordCount }, (_, index) => [selectWord(index), getPauseSec(index)]).flat();

const getExpectedSegments = ({ words }) =>
  words.map(({ text, startSample }) => ({ text, startMs: expect.closeTo(toMilliseconds(startSample), -1) }));

function setUp(script, dependencies = {}) {
  const recording = buildRecording(vocabulary, script);
  const recognize = jest.fn(async (samples, lang) => ({
    segments: findWholeWords(vocabulary, samples),
    lang: lang ?? 'sv',
  }));
  const transcriber = createTranscriber({
    decoder: createMemoryDecoder(recording.samples),
    voiceDetector: amplitudeVoiceDetector,
    recognizer: { recognize },
    ...dependencies,
  });
  const windows = [];
  const controller = new AbortController();
  const transcribe = ({ lang = null, afterWindow = () => undefined, ...options } = {}) =>
    transcriber.transcribe('file:///media.m4a', lang, {
      startSample: 0,
      durationSec: recording.samples.length / toSampleCount(1),
      getModel: () => FAST,
      signal: controller.signal,
      async onWindow(window) {
        windows.push(window);
        afterWindow(window);
      },
      ...options,
    });
  const getSegments = () => windows.flatMap(({ segments }) => segments);
  return { recording, recognize, windows, controller, transcribe, getSegments };
}

describe('windows', () => {
  it('recognizes each word once, whole and at its time, for any pauses', async () => {
    const pauseSec = fc.constantFrom(0.15, 0.15, 0.15, 0.15, 0.3, 0.9, 2, 14, 31);
    await fc.assert(
      fc.asyncProperty(fc.array(pauseSec, { minLength: 30, maxLength: 70 }), async (pauses) => {
        const { recording, transcribe, getSegments } = setUp(createSpeech(pauses.length, (index) => pauses[index]));
        await transcribe();
        expect(getSegments()).toMatchObject(getExpectedSegments(recording));
      }),
      { numRuns: 8 },
    );
  });

  it('cuts between words when the detector finds no pause', async () => {
    const { recording, transcribe, getSegments } = setUp(createSpeech(120, () => 0.12));
    await transcribe();
    expect(getSegments()).toMatchObject(getExpectedSegments(recording));
  });

  it('fills every window but the last with 24 to 30 s', async () => {
    const { recognize, transcribe } = setUp([...createSpeech(20), 15, ...createSpeech(150)]);

    await transcribe();

    const lengthsSec = recognize.mock.calls.slice(0, -1).map(([samples]) => samples.length / toSampleCount(1));
    expect(Math.min(...lengthsSec)).toBeGreaterThan(24);
    expect(Math.max(...lengthsSec)).toBeLessThanOrEqual(30);
  });

  it('reports progress through silence without recognizing it', async () => {
    const { recognize, windows, transcribe } = setUp([70]);

    await transcribe();

    expect(recognize).not.toHaveBeenCalled();
    expect(windows.map(({ resumeSample }) => resumeSample)).toEqual([29, 58, 70].map(toSampleCount));
  });

  it('has no drift after 4 h', async () => {
    const period = buildRecording(vocabulary, [599.37, 'coral', 0.5]);
    const decoder = createMemoryDecoder(period.samples, period.samples.length * 24);
    const voiceDetector = {
      async detectSpeech(samples) {
        const isSilent = Buffer.from(samples.buffer).equals(Buffer.alloc(samples.byteLength));
        return isSilent ? [] : amplitudeVoiceDetector.detectSpeech(samples);
      },
    };
    const { transcribe, getSegments } = setUp([], { decoder, voiceDetector });

    await transcribe();

    const expectedMs = toMilliseconds(period.samples.length * 23 + period.words[0].startSample);
    expect(getSegments().at(-1).startMs).toBeCloseTo(expectedMs, -0.5);
  });

  it('decodes ahead by a bounded amount while the recognizer works', async () => {
    const { samples } = buildRecording(vocabulary, createSpeech(60));
    let decodedSamples = 0;
    const decode = (request) =>
      createMemoryDecoder(samples, toSampleCount(3600)).decode({
        ...request,
        onSamples: (chunk) => ((decodedSamples += chunk.length), request.onSamples(chunk)),
      });
    const { recognize, controller, transcribe } = setUp([], { decoder: { decode } });
    recognize.mockImplementation(async () => {
      await new Promise(setImmediate);
      controller.abort();
    });

    await transcribe().catch(() => undefined);

    expect(decodedSamples).toBeGreaterThan(toSampleCount(60));
    expect(decodedSamples).toBeLessThan(toSampleCount(150));
  });
});

describe('language', () => {
  const getRequestedLangs = (recognize) => recognize.mock.calls.map(([, lang]) => lang);

  it('is detected from the first speech after 30 s without any, and then fixed', async () => {
    const { recognize, windows, transcribe } = setUp([30, ...createSpeech(100)]);

    await transcribe();

    expect(getRequestedLangs(recognize).slice(0, 3)).toEqual([null, 'sv', 'sv']);
    expect([windows[0].lang, windows.at(-1).lang]).toEqual([null, 'sv']);
  });

  it('is not fixed by a window that holds only music', async () => {
    const { recognize, transcribe } = setUp(createSpeech(100));
    recognize.mockResolvedValueOnce({ segments: [{ startMs: 0, endMs: 28_000, text: '[Music]' }], lang: 'en' });

    await transcribe();

    expect(getRequestedLangs(recognize).slice(0, 3)).toEqual([null, null, 'sv']);
  });

  it('is not fixed by a single word', async () => {
    const { recognize, transcribe } = setUp(['coral', 150, ...createSpeech(10)]);
    await transcribe();
    expect(getRequestedLangs(recognize)).toEqual([null, null]);
  });

  it('is reported for a recording of a single word', async () => {
    const { windows, transcribe } = setUp(['coral']);
    await transcribe();
    expect(windows.at(-1).lang).toBe('sv');
  });

  it('is not detected when the user chose it', async () => {
    const { recognize, transcribe } = setUp(createSpeech(10));
    await transcribe({ lang: 'de' });
    expect(getRequestedLangs(recognize)).toEqual(['de']);
  });
});

describe('interruptions', () => {
  it('resumes at 70% with no duplicate or missing word', async () => {
    const { recording, windows, controller, transcribe, getSegments } = setUp(createSpeech(200));
    const afterWindow = ({ resumeSample }) => resumeSample > recording.samples.length * 0.7 && controller.abort();
    await expect(transcribe({ afterWindow })).rejects.toMatchObject({ code: 'cancelled' });

    await transcribe({ startSample: windows.at(-1).resumeSample, signal: new AbortController().signal });

    expect(getSegments()).toMatchObject(getExpectedSegments(recording));
  });

  it('commits nothing when it is aborted while the decoder is stalled', async () => {
    const { windows, controller, transcribe } = setUp([], { decoder: { decode: () => new Promise(() => undefined) } });

    const run = transcribe();
    controller.abort();

    await expect(run).rejects.toMatchObject({ code: 'cancelled' });
    expect(windows).toEqual([]);
  });

  it('repeats a window on Fast when its model is deleted while loading', async () => {
    const { recording, recognize, transcribe, getSegments } = setUp(createSpeech(10));
    let model = BALANCED;
    recognize.mockImplementationOnce(async () => {
      model = FAST;
      throw new Error('Failed to load the model');
    });

    await transcribe({ getModel: () => model });

    expect(recognize.mock.calls.map(([, , source]) => source)).toEqual([BALANCED, FAST]);
    expect(getSegments()).toMatchObject(getExpectedSegments(recording));
  });

  it('fails instead of ending early when the decoder fails', async () => {
    const decode = async ({ onSamples }) => {
      await onSamples(new Int16Array(toSampleCount(5)));
      throw new Error('Decode failed');
    };
    await expect(setUp([], { decoder: { decode } }).transcribe()).rejects.toMatchObject({
      code: 'transcription_failed',
    });
  });
});
