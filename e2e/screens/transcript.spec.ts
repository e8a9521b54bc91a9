import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getExactButton, launchWithReadyItem, openSegmentSheet, searchTranscript } from '../support/item';

test.beforeEach(async ({ page, t }) => {
  const itemId = await launchWithReadyItem(page, t);
  await page.goto(`/item/${itemId}?startMs=252000`);
});

test('following playback, then scrolled away', async ({ page, t }) => {
  const activeSegment = page.locator('[aria-current=true]');
  await expect(activeSegment).toBeInViewport();
  await captureScreen(page, 'transcript-following');
  await activeSegment.hover({ position: { x: 20, y: 20 } });
  await page.mouse.wheel(0, 1200);
  await expect(page.getByRole('button', { name: t('item:transcript.follow', { time: '' }) })).toBeVisible();
  await captureScreen(page, 'transcript-scrolled-away');
});

test('matches with a count', async ({ page, t }) => {
  await searchTranscript(page, t, 'algae');
  await captureScreen(page, 'transcript-matches');
});

test('no match', async ({ page, t }) => {
  await searchTranscript(page, t, 'volcano');
  await captureScreen(page, 'transcript-no-match');
});

test('editing, then the question before discarding', async ({ page, t }) => {
  const field = await openSegmentSheet(page, t);
  await field.fill(`${await field.inputValue()} (see slide 4)`);
  await captureScreen(page, 'transcript-editing');
  await getExactButton(page, t('close')).click();
  await captureScreen(page, 'transcript-discard');
});
