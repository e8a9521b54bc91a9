import type { Page } from '@playwright/test';

import { getButton } from '../support/account';
import {
  advanceClock,
  chooseSpanish,
  getBubble,
  launchCaptionsTab,
  returnToDogear,
  startCaptions,
} from '../support/captions';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test, type Translate } from '../support/fixtures';
import { openTab, setPlan, setPreviewOptions, setUsage } from '../support/preview';

async function runCaptions(page: Page, t: Translate, seconds: number) {
  await chooseSpanish(page, t);
  await startCaptions(page, t);
  await advanceClock(page, seconds);
  await page.clock.resume();
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('idle', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await captureWithText(page, t('captions:subtitle.apps'), 'captions-idle');
  await page.getByRole('tab', { name: t('captions:sources.microphone') }).click();
  await captureWithText(page, t('captions:subtitle.microphone'), 'captions-idle-microphone');
});

test('Pro', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await setPlan(page, 'pro');
  await openTab(page, t, 'captions');
  await captureWithText(page, t('captions:trial.unlimited'), 'captions-pro');
});

for (const permission of ['microphone', 'overlay'] as const) {
  test(`explainer and denial of the ${permission} permission`, async ({ page, t }) => {
    await launchCaptionsTab(page, t, { overlayPermission: 'undetermined', [`${permission}Permission`]: 'denied' });
    await getButton(page, t('captions:start')).click();
    await captureWithText(page, t('captions:explainer.title'), `captions-explainer-${permission}`);
    await getButton(page, t('captions:explainer.continue')).click();
    await captureWithText(page, t(`captions:notices.${permission}_denied.title`), `captions-denied-${permission}`);
  });
}

test('consent declined', async ({ page, t }) => {
  await launchCaptionsTab(page, t, { isCaptureDeclined: true });
  await getButton(page, t('captions:start')).click();
  await captureWithText(page, t('captions:notices.capture_declined.title'), 'captions-declined');
});

test('running, then ended by the system', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await runCaptions(page, t, 21);
  await expect(getBubble(page)).toContainText('[');
  await captureScreen(page, 'captions-bubble');
  await returnToDogear(page);
  await captureScreen(page, 'captions-running');
  await setPreviewOptions(page, { isCaptureRevoked: true });
  await captureWithText(page, t('captions:notices.interrupted.title'), 'captions-interrupted');
});

test('no sound', async ({ page, t }) => {
  await launchCaptionsTab(page, t, { isCaptureSilent: true });
  await runCaptions(page, t, 9);
  await captureWithText(page, t('captions:bubble.notices.no_sound'), 'captions-bubble-no-sound');
  await returnToDogear(page);
  await captureWithText(page, t('captions:notices.no_sound.title'), 'captions-no-sound');
});

test('offline', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await setPreviewOptions(page, { isOnline: false });
  await runCaptions(page, t, 15);
  await returnToDogear(page);
  await captureWithText(page, t('captions:notices.offline.title'), 'captions-offline');
});

test('translation unavailable', async ({ page, t }) => {
  await page.route(`${API_URL}/translate`, (route) =>
    route.fulfill({ status: 503, json: { code: 'translation_unavailable', message: 'The LLM is down.' } }),
  );
  await launchCaptionsTab(page, t, { platform: 'ios' });
  await runCaptions(page, t, 15);
  await captureWithText(page, t('captions:notices.translation_unavailable.title'), 'captions-translation-unavailable');
});

test('trial over', async ({ page, t }) => {
  await launchCaptionsTab(page, t);
  await setUsage(page, { captionTrialSecondsUsed: 285 });
  await openTab(page, t, 'captions');
  await runCaptions(page, t, 15);
  await captureWithText(page, t('captions:bubble.notices.trial_over'), 'captions-bubble-trial-over');
  await returnToDogear(page);
  await expect(getButton(page, t('paywall:subscribe'))).toBeVisible();
  await captureScreen(page, 'paywall-from-captions');
  await page.getByRole('button', { name: t('close'), exact: true }).click();
  await captureWithText(page, t('captions:notices.trial_over.title'), 'captions-trial-over');
});

test('iOS', async ({ page, t }) => {
  await launchCaptionsTab(page, t, { platform: 'ios', isCaptureSilent: true });
  await captureWithText(page, t('captions:notices.needs_android.title'), 'captions-ios');
  await runCaptions(page, t, 0);
  await captureWithText(page, t('captions:feed.hint.microphone'), 'captions-ios-listening');
  await advanceClock(page, 9);
  await captureWithText(page, t('captions:notices.no_microphone_sound.title'), 'captions-ios-no-sound');
  await setPreviewOptions(page, { isInBackground: true });
  await captureWithText(page, t('captions:notices.backgrounded.title'), 'captions-ios-backgrounded');
});
