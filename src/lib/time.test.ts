import { formatTimestamp, getChargeMinutes } from './time';

test.each([
  [0, '0:00'],
  [252_999, '4:12'],
  [3_600_000, '1:00:00'],
])('%i ms is written %s', (positionMs, expectedText) => {
  expect(formatTimestamp(positionMs)).toBe(expectedText);
});

test.each([
  [60, 1],
  [60.2, 2],
  [690, 12],
])('%d s is charged as %i minutes', (durationSec, expectedMinutes) => {
  expect(getChargeMinutes(durationSec)).toBe(expectedMinutes);
});
