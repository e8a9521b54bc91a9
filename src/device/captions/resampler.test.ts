import { assert, constantFrom, integer, property } from 'fast-check';

import { createResampler } from './resampler';

const createTone = (frequency: number, sampleRate: number) =>
  Float32Array.from({ length: sampleRate }, (_, index) => Math.sin((2 * Math.PI * frequency * index) / sampleRate));
const getPeak = (samples: Int16Array) => Math.max(...samples) / 32_767;
const countCycles = (samples: Int16Array) =>
  samples.filter((value, index) => value < 0 && samples[index - 1] >= 0).length;

test.each([8000, 16_000, 22_050, 44_100, 48_000])('a second at %i Hz keeps its length, pitch and level', (rate) => {
  const samples = createResampler(rate, 1)(createTone(440, rate));

  expect(samples).toHaveLength(16_000);
  expect(countCycles(samples)).toBe(440);
  expect(getPeak(samples)).toBeCloseTo(1, 1);
});

test('a tone that would alias into the speech band is attenuated', () => {
  expect(getPeak(createResampler(48_000, 1)(createTone(15_000, 48_000)))).toBeLessThan(0.1);
});

test('stereo is read from its first channel', () => {
  expect([...createResampler(16_000, 2)(Float32Array.of(1, 0, -1, 0))]).toEqual([32_767, -32_767]);
});

test('values past full scale are clipped', () => {
  expect([...createResampler(16_000, 1)(Float32Array.of(1.5, -1.5))]).toEqual([32_767, -32_767]);
});

test('the result does not depend on where the blocks are cut', () => {
  assert(
    property(constantFrom(8000, 44_100, 48_000), integer({ min: 0, max: 500 }), (rate, cutIndex) => {
      const input = createTone(440, rate).subarray(0, 500);
      const resampleBlock = createResampler(rate, 1);

      const samples = [...resampleBlock(input.subarray(0, cutIndex)), ...resampleBlock(input.subarray(cutIndex))];

      expect(samples).toEqual([...createResampler(rate, 1)(input)]);
    }),
    { numRuns: 30 },
  );
});
