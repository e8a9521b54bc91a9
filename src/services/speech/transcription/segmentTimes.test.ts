import { toSampleCount } from './pcm';
import { mapToRecording } from './segmentTimes';

const createUtterance = (startSec, durationSec) => ({
  startSample: toSampleCount(startSec),
  samples: new Int16Array(toSampleCount(durationSec)),
});

/** In the window these are 0 to 5 s, 5 to 10 s and 10 to 15 s. 15 s of music was skipped before the third. */
const UTTERANCES = [createUtterance(100, 5), createUtterance(106, 5), createUtterance(126, 5)];

it.each([
  ['spans a short pause', [1000, 8000], [101_000, 109_000]],
  ['ends before skipped music', [6000, 14_000], [107_000, 111_000]],
  ['starts after skipped music when its start is slightly early', [9700, 14_000], [126_000, 130_000]],
  ['stays inside the audio when its times are past the end', [20_000, 30_000], [130_900, 131_000]],
  ['gets a duration when it has none', [2000, 2000], [102_000, 102_100]],
])('a segment %s', (_name, [startMs, endMs], expectedTimes) => {
  const segment = mapToRecording({ startMs, endMs, text: 'Text' }, UTTERANCES);
  expect([segment.startMs, segment.endMs]).toEqual(expectedTimes);
});
