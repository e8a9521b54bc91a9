import { startCaptionTest } from '@test/captionFixtures';
import { array, assert, asyncProperty, constantFrom, integer, property, record } from 'fast-check';

import { concatenateSamples } from '../speech/transcription/pcm';

import { CHUNK_SAMPLES, createChunker } from './chunker';

test('blocks of any length give the same chunks', () => {
  assert(
    property(array(integer({ min: 0, max: 2 * CHUNK_SAMPLES }), { maxLength: 8 }), (blockLengths) => {
      const blocks = blockLengths.map((length, index) => new Int16Array(length).fill(index + 1));
      const chunks = [];

      blocks.forEach(createChunker((chunk) => chunks.push(chunk)));

      const samples = concatenateSamples(blocks);
      const expected = samples.slice(0, samples.length - (samples.length % CHUNK_SAMPLES));
      expect(Buffer.from(concatenateSamples(chunks).buffer).equals(Buffer.from(expected.buffer))).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('every word appears once and in order, wherever the pauses fall', async () => {
  const utterance = record({ tenthsOfSec: integer({ min: 2, max: 55 }), pauseSec: constantFrom(0.55, 0.8, 2, 4.5) });
  await assert(
    asyncProperty(array(utterance, { minLength: 1, maxLength: 6 }), async (utterances) => {
      const { playSpeech, playSilence, listOriginals } = await startCaptionTest();
      const texts = utterances.map((_, index) => `a${index} b${index} c${index}`);

      for (const [index, { tenthsOfSec, pauseSec }] of utterances.entries()) {
        await playSpeech(texts[index], tenthsOfSec / 10);
        await playSilence(pauseSec);
      }
      await playSilence(6);

      expect(listOriginals().join(' ')).toBe(texts.join(' '));
    }),
    { numRuns: 25 },
  );
});
