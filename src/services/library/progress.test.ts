import { createProgressTracker } from './progress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function measureProgress(startFraction: number, fraction: number, elapsedMs: number) {
  const tracker = createProgressTracker();
  const reportProgress = tracker.startStep('item-1', startFraction);
  jest.advanceTimersByTime(elapsedMs);
  reportProgress(fraction);
  return tracker.store.getState().progressByItemId['item-1'];
}

it('estimates the time left from the speed so far', () => {
  expect(measureProgress(0, 0.25, 10_000)).toEqual({ fraction: 0.25, remainingSec: 30 });
});

it('does not count the work before a resume as speed', () => {
  expect(measureProgress(0.5, 0.75, 10_000)?.remainingSec).toBe(10);
});

it('gives no estimate before any progress', () => {
  expect(measureProgress(0.5, 0.5, 10_000)?.remainingSec).toBeNull();
});
