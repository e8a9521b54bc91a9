import { createFakeFileStore } from '@test/fakes/fileStore';
import { generateMedia, getToneInput } from '@test/media/generateMedia';
import { decodeWithFfmpeg } from '@test/media/syntheticSpeech';

import { concatenateSamples } from './pcm';
import { createWavDecoder } from './wavDecoder';

const URI = 'file:///documents/items/1/media.wav';

async function decodeContent(content, startSample = 0) {
  const files = createFakeFileStore();
  files.contents.set(URI, content);
  const platformDecoder = { decode: jest.fn(async () => undefined) };
  const chunks = [];
  const onSamples = async (chunk) => void chunks.push(chunk);
  const { signal } = new AbortController();
  await createWavDecoder(files, platformDecoder).decode({ uri: URI, startSample, onSamples, signal });
  return { samples: concatenateSamples(chunks), platformDecoder };
}

function computeCorrelation(left, right) {
  const multiply = (a, b) => a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);
  return multiply(left, right) / Math.sqrt(multiply(left, left) * multiply(right, right));
}

it.each([
  ['24-bit stereo at 48 kHz', `${getToneInput(2, 48_000)} -ac 2 -c:a pcm_s24le`],
  ['float at 44.1 kHz', `${getToneInput(2, 44_100)} -c:a pcm_f32le`],
  ['32-bit at 8 kHz', `${getToneInput(2, 8000)} -c:a pcm_s32le`],
  ['24-bit 5.1 with sound in the centre', `${getToneInput(2, 48_000)} -af pan=5.1|FC=c0 -c:a pcm_s24le`],
])('decodes %s as ffmpeg does', async (_name, input) => {
  const content = generateMedia('wav', input);

  const { samples } = await decodeContent(content);

  expect(samples).toHaveLength(32_000);
  expect(computeCorrelation(samples, decodeWithFfmpeg(content))).toBeGreaterThan(0.98);
});

it('starts at the exact sample', async () => {
  const content = generateMedia('wav', `${getToneInput(1, 48_000)} -c:a pcm_s24le`);
  const [whole, rest] = await Promise.all([decodeContent(content), decodeContent(content, 12_345)]);
  expect(rest.samples).toEqual(whole.samples.slice(12_345));
});

it('passes 16-bit audio to the platform decoder', async () => {
  const { platformDecoder } = await decodeContent(generateMedia('wav', getToneInput(1)));
  expect(platformDecoder.decode).toHaveBeenCalledTimes(1);
});
