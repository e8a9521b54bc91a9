import type { Page } from '@playwright/test';

import { getButton, openPaywallFromSettings } from '../support/account';
import { pickTenMinuteVideo } from '../support/accountMedia';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test, type Translate } from '../support/fixtures';
import { launchAsGuest, setPreviewOptions, setUsage } from '../support/preview';

async function openPaywall(page: Page, t: Translate, options = {}) {
  await launchAsGuest(page, t, options);
  await openPaywallFromSettings(page, t);
}

test('from Settings', async ({ page, t }) => {
  await openPaywall(page, t);
  await captureScreen(page, 'paywall-from-settings');
});

test('from the minute limit', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await setUsage(page, { minutesUsed: 55 });
  await pickTenMinuteVideo(page, t);
  await expect(getButton(page, t('paywall:subscribe'))).toBeVisible();
  await captureScreen(page, 'paywall-from-minutes');
});

test('from an ad', async ({ page, t }) => {
  await launchAsGuest(page, t, { hasFakeAd: true });
  await captureScreen(page, 'ad-banner');
  await getButton(page, t('paywall:ad.remove')).click();
  await captureScreen(page, 'paywall-from-ads');
});

test('loading plans', async ({ page, t }) => {
  await openPaywall(page, t, { isStoreHeld: true });
  await captureScreen(page, 'paywall-loading');
});

test('plans unavailable', async ({ page, t }) => {
  await openPaywall(page, t, { isStoreUnavailable: true });
  await expect(page.getByText(t('paywall:plans.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');
});

test('purchasing', async ({ page, t }) => {
  await openPaywall(page, t);
  await expect(getButton(page, t('paywall:subscribe'))).toBeEnabled();
  await setPreviewOptions(page, { isStoreHeld: true });
  await getButton(page, t('paywall:subscribe')).click();
  await captureScreen(page, 'paywall-purchasing');
});

for (const [purchaseOutcome, titleKey] of [
  ['pending', 'paywall:notices.pending.title'],
  ['cancelled', 'paywall:notices.cancelled.title'],
  ['failed', 'paywall:notices.purchaseFailed.title'],
  ['purchased', 'paywall:success.title'],
] as const) {
  test(purchaseOutcome, async ({ page, t }) => {
    await openPaywall(page, t, { purchaseOutcome });
    await getButton(page, t('paywall:subscribe')).click();
    await expect(page.getByText(t(titleKey), { exact: true })).toBeInViewport();
    await captureScreen(page, `paywall-${purchaseOutcome}`);
  });
}

test('paid and not verified', async ({ page, t }) => {
  await openPaywall(page, t);
  await page.route(`${API_URL}/billing/receipt`, (route) => route.abort());
  await getButton(page, t('paywall:subscribe')).click();
  await expect(page.getByText(t('paywall:notices.unverified.title'))).toBeInViewport();
  await captureScreen(page, 'paywall-unverified');
});

test('nothing to restore', async ({ page, t }) => {
  await openPaywall(page, t);
  await getButton(page, t('paywall:restore')).click();
  await expect(page.getByText(t('paywall:notices.nothingToRestore.title'))).toBeInViewport();
  await captureScreen(page, 'paywall-nothing-to-restore');
});
