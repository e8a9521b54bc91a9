import { getButton, purchasePro } from './support/account';
import {
  advanceClock,
  chooseSpanish,
  getBubble,
  launchCaptionsTab,
  returnToDogear,
  startCaptions,
} from './support/captions';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getAuthorizationHeaders, openTab, setPreviewOptions, setUsage } from './support/preview';

const FIRST_SENTENCE = 'Hello, everyone, and welcome to a short lesson on supply and demand.';

test('the bubble floats over another app and stops after 5 cumulative minutes', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await startCaptions(page, t);
  await advanceClock(page, 9);
  await expect(page.getByRole('region', { name: 'Another app' }).getByText(FIRST_SENTENCE)).toBeVisible();
  await page.clock.fastForward(111_000);
  await getButton(page, 'Close captions').click();
  await returnToDogear(page);
  await expect(page.getByText('3:00 of 5:00 left')).toBeVisible();

  await getButton(page, 'Start captions').click();
  await expect(getBubble(page)).toBeVisible();
  await page.clock.fastForward(179_000);
  await expect(page.getByText('0:01 of 5:00 left')).toBeAttached();
  await expect(getBubble(page)).not.toContainText('used up');
  await advanceClock(page, 1);
  await expect(getBubble(page)).toContainText('Your free captions are used up');

  await page.clock.resume();
  await getBubble(page).getByText('Tap to continue').click();
  await expect(page.getByRole('heading', { name: 'Dogear Pro' })).toBeVisible();
  const headers = await getAuthorizationHeaders(page);
  await expect
    .poll(async () => (await page.request.get(`${API_URL}/usage`, { headers })).json())
    .toMatchObject({ captionTrialSecondsUsed: 300 });
});

test('the bubble shows the original and its translation', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await chooseSpanish(page, t);
  await startCaptions(page, t);

  await advanceClock(page, 9);

  await expect(getBubble(page).getByRole('paragraph')).toHaveText([FIRST_SENTENCE, /^\[.+\] Hello.+demand\.$/]);
});

test('the bubble can be dragged and stays on screen', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await startCaptions(page, t);

  await getBubble(page).hover();
  await page.mouse.down();
  await page.mouse.move(200, 2000);
  await page.mouse.up();

  const box = await getBubble(page).boundingBox();
  expect(box && box.y + box.height).toBe(page.viewportSize()?.height);
});

test('the explainer leads through the permissions to a run', async ({ page, t }) => {
  await launchCaptionsTab(page, t, { microphonePermission: 'undetermined', overlayPermission: 'undetermined' });

  await getButton(page, 'Start captions').click();
  await expect(page.getByText('Display over other apps')).toBeVisible();
  await getButton(page, 'Continue').click();

  await expect(getBubble(page)).toBeVisible();
});

test('a denial disappears once the permission is granted in settings', async ({ page, t }) => {
  await launchCaptionsTab(page, t, { overlayPermission: 'denied' });
  await getButton(page, 'Start captions').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText("The captions can't float yet");

  await setPreviewOptions(page, { overlayPermission: 'granted' });
  await getButton(page, 'Open settings').click();

  await expect(page.getByRole('alert')).toBeHidden();
});

test('iOS captions the microphone, and the captions can be copied', async ({ page, t }) => {
  await launchCaptionsTab(page, t, { platform: 'ios' });
  await expect(page.getByText('Floating captions need Android')).toBeVisible();
  await startCaptions(page, t);
  await advanceClock(page, 9);
  await expect(page.getByRole('log')).toHaveText(FIRST_SENTENCE);

  await getButton(page, 'Stop captions').click();
  await page.clock.resume();
  await getButton(page, 'Copy captions').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(FIRST_SENTENCE);
});

test('the tab keeps the newest line in view', async ({ page, t }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchCaptionsTab(page, t, { platform: 'ios' });
  await startCaptions(page, t);
  await page.clock.resume();

  await advanceClock(page, 48);

  await expect(page.getByRole('log')).toContainText('the supply curve slopes upward');
  await expect(page.getByRole('log').getByText(/\w/).last()).toBeInViewport();
});

test('Pro runs past the end of the trial', async ({ page, t }) => {
  await launchCaptionsTab(page, t, { platform: 'ios' });
  await setUsage(page, { captionTrialSecondsUsed: 300 });
  await openTab(page, t, 'captions');
  await getButton(page, 'Continue with Pro').click();
  await purchasePro(page, t);
  await expect(page.getByText('Unlimited', { exact: true })).toBeVisible();

  await startCaptions(page, t);
  await page.clock.fastForward(400_000);

  await expect(page.getByText('Live · 6:40')).toBeVisible();
});
