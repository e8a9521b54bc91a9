import { AudioStreamError, streamAudioData } from '@siteed/audio-studio';

import { decodeAudio } from './audioDecoder';

jest.mock('@siteed/audio-studio', () => ({ streamAudioData: jest.fn(), AudioStreamError: class extends Error {} }));

const decode = (options) =>
  decodeAudio({ uri: 'file:///media.m4a', startSample: 0, signal: new AbortController().signal, ...options });

it('streams 16-bit mono samples from the resume offset', async () => {
  streamAudioData.mockImplementation((_options, { onChunk }) =>
    onChunk({ samples: Float32Array.of(-1, 0, 1), channels: 1 }),
  );
  const onSamples = jest.fn();

  await decode({ startSample: 24_000, onSamples });

  expect(streamAudioData.mock.lastCall[0]).toMatchObject({ startTimeMs: 1500, targetSampleRate: 16_000, channels: 1 });
  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(-32_767, 0, 32_767));
});

it('mixes down the stereo that iOS delivers in place of the requested mono', async () => {
  const samples = Float32Array.of(1, 1, 1, 0, -1, 1);
  streamAudioData.mockImplementation((_options, { onChunk }) => onChunk({ samples, channels: 2 }));
  const onSamples = jest.fn();

  await decode({ onSamples });

  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(32_767, 16_383, 0));
});

it.each(['mp3', 'aac'])('resumes %s at the exact sample without a seek', async (extension) => {
  streamAudioData.mockImplementation(async ({ startTimeMs }, { onChunk }) => {
    if (startTimeMs !== undefined) return;
    await onChunk({ samples: Float32Array.of(0, 0), channels: 1 });
    await onChunk({ samples: Float32Array.of(0, 1), channels: 1 });
    await onChunk({ samples: Float32Array.of(-1, 0), channels: 1 });
  });
  const samples = [];

  await decode({ uri: `file:///media.${extension}`, startSample: 3, onSamples: (chunk) => samples.push(...chunk) });

  expect(samples).toEqual([32_767, -32_767, 0]);
});

it.each([
  ['ERR_AUDIO_STREAM_FILE_NOT_FOUND', 'media_missing'],
  ['ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT', 'unsupported_format'],
  ['ERR_AUDIO_STREAM_DECODE_FAILED', 'transcription_failed'],
])('reports %s as %s', async (nativeCode, code) => {
  streamAudioData.mockRejectedValue(Object.assign(new AudioStreamError(), { code: nativeCode }));
  await expect(decode()).rejects.toMatchObject({ code });
});
