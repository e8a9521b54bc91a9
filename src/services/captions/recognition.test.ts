import { flushPromises, holdCalls, startCaptionTest } from '@test/captionFixtures';

import { createSerialQueue } from '@/lib/serialQueue';
import { SAMPLE_RATE } from '@/types/adapters/speech';

import { createTranscriber } from '../speech/transcription/transcriber';

import { MAX_LINE_COUNT } from './captionRun';

test('the first caption appears after 3 s of audio', async () => {
  const { playSpeech, listOriginals } = await startCaptionTest();

  await playSpeech('uno dos', 2);
  expect(listOriginals()).toEqual([]);
  await playSpeech('tres', 1);

  expect(listOriginals()).toEqual(['uno dos tres']);
});

test('the audio since the last pause is recognized again as context', async () => {
  const { playSpeech, listOriginals } = await startCaptionTest();

  await playSpeech('uno dos tres cuatro cinco', 6);

  expect(listOriginals()).toEqual(['uno dos tres cuatro cinco']);
});

test('a pause inside a chunk starts a new line without repeating or losing a word', async () => {
  const { playSpeech, playSilence, listOriginals } = await startCaptionTest();

  await playSpeech('uno dos tres', 4);
  await playSilence(1);
  await playSpeech('cuatro cinco seis', 4);

  expect(listOriginals()).toEqual(['uno dos tres', 'cuatro cinco seis']);
});

test('speech without a pause starts a new line after 9 s', async () => {
  const { playSpeech, listOriginals } = await startCaptionTest();

  await playSpeech('uno dos tres cuatro', 12);

  expect(listOriginals()).toEqual(['uno dos tres', 'cuatro']);
});

test('silence is not sent to the recognizer', async () => {
  const { adapters, playSilence } = await startCaptionTest();
  const recognize = jest.spyOn(adapters.recognizer, 'recognize');

  await playSilence(12);

  expect(recognize).not.toHaveBeenCalled();
});

test('a sound tag gives no caption', async () => {
  const { playSentence, listOriginals } = await startCaptionTest();

  await playSentence('[Música]');

  expect(listOriginals()).toEqual([]);
});

test('the language is kept after 5 s of speech and detected again after silence', async () => {
  const { adapters, playSpeech, playSilence } = await startCaptionTest();
  const recognize = jest.spyOn(adapters.recognizer, 'recognize');

  await playSpeech('uno dos tres', 9);
  await playSilence(3);
  await playSpeech('cuatro', 3);

  expect(recognize.mock.calls.map(([, lang]) => lang)).toEqual([null, null, 'es', null]);
});

test('a slow recognizer skips to the newest 6 s', async () => {
  const { adapters, playSentence, listOriginals } = await startCaptionTest();
  const heldCalls = holdCalls(adapters.recognizer, 'recognize');

  for (const word of ['uno', 'dos', 'tres', 'cuatro', 'cinco']) await playSentence(word);
  await heldCalls[0]();
  await heldCalls[1]();

  expect(listOriginals()).toEqual(['uno', 'cuatro cinco']);
  expect(heldCalls).toHaveLength(2);
});

test('an import and the captions both finish on one recognizer', async () => {
  const { services, adapters, playSentence, listOriginals } = await startCaptionTest();
  const { recognizer, voiceDetector } = adapters;
  const heldCalls = holdCalls(recognizer, 'recognize');
  const [runSerially, recognize] = [createSerialQueue(), recognizer.recognize];
  recognizer.recognize = (...args) => runSerially(() => recognize(...args));
  const decoder = { decode: ({ onSamples }) => onSamples(new Int16Array(70 * SAMPLE_RATE).fill(1000)) };
  const resumeSamples = [];

  const transcription = createTranscriber({ decoder, recognizer, voiceDetector }).transcribe('file', 'es', {
    startSample: 0,
    durationSec: 70,
    getModel: services.models.getActiveModel,
    onWindow: async ({ resumeSample }) => void resumeSamples.push(resumeSample),
    signal: new AbortController().signal,
  });
  for (const word of ['uno', 'dos', 'tres', 'cuatro']) {
    await playSentence(word);
    await heldCalls.shift()?.();
  }
  while (heldCalls.length > 0) await heldCalls.shift()?.();
  await transcription;

  expect(listOriginals().join(' ')).toBe('uno dos tres cuatro');
  expect(resumeSamples.at(-1)).toBe(70 * SAMPLE_RATE);
});

test('the run continues after one recognition failure', async () => {
  const { adapters, playSentence, listOriginals } = await startCaptionTest();
  jest.spyOn(adapters.recognizer, 'recognize').mockRejectedValueOnce(new Error('The model was deleted.'));

  await playSentence('uno');
  await playSentence('dos');

  expect(listOriginals()).toEqual(['dos']);
});

test('three recognition failures in a row end the run', async () => {
  const { adapters, playSpeech, getState } = await startCaptionTest();
  jest.spyOn(adapters.recognizer, 'recognize').mockRejectedValue(new Error('Out of memory.'));

  await playSpeech('uno', 9);

  expect(getState()).toMatchObject({ status: 'idle', endReason: 'failed' });
});

test('a recognition that finishes after Stop shows nothing', async () => {
  const { services, adapters, playSentence, listOriginals } = await startCaptionTest();
  const heldCalls = holdCalls(adapters.recognizer, 'recognize');
  await playSentence('uno');

  services.captions.stop();
  await heldCalls[0]();
  await flushPromises();

  expect(listOriginals()).toEqual([]);
});

test('only the newest lines are kept', async () => {
  const { playSentence, listOriginals } = await startCaptionTest();

  for (let index = 0; index <= MAX_LINE_COUNT; index++) await playSentence(`frase${index}`);

  expect(listOriginals()).toHaveLength(MAX_LINE_COUNT);
  expect(listOriginals()[0]).toBe('frase1');
});
