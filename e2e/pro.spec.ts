import type { Page } from '@playwright/test';

import { deleteAllData, getButton, openPaywallFromSettings, purchasePro } from './support/account';
import { generateRecording, pickTenMinuteVideo } from './support/accountMedia';
import { API_URL } from './support/environment';
import { expect, test, type Translate } from './support/fixtures';
import { chooseFile, returnToLibrary, SHORT_SAMPLE, submitImport } from './support/importMedia';
import { getAuthorizationHeaders, launchAsGuest, openTab, setPreviewOptions, setUsage } from './support/preview';

async function reachPaywallWithImport(page: Page, t: Translate) {
  await launchAsGuest(page, t);
  await setUsage(page, { minutesUsed: 55 });
  await pickTenMinuteVideo(page, t);
}

test('at 55/60, a 10-minute video from photos opens the Paywall and is not charged', async ({ page, t }) => {
  await reachPaywallWithImport(page, t);

  await expect(page.getByText('This video needs 10 minutes. You have 5 left today.')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText(t('library:empty.title'))).toBeVisible();
  await openTab(page, t, 'settings');
  await expect(page.getByText('55/60')).toBeVisible();
});

test('a charge that the server refuses opens the Paywall, and a purchase continues the item', async ({ page, t }) => {
  await launchAsGuest(page, t, { transcriberDelayMs: 0 });
  await chooseFile(page, t, { sampleName: SHORT_SAMPLE });
  await expect(page.getByText('of 60 left today')).toBeVisible();
  // Another phone uses the minutes after this one has read the count.
  const headers = await getAuthorizationHeaders(page);
  await page.request.post(`${API_URL}/dev/usage`, { data: { minutesUsed: 59 }, headers });

  await getButton(page, t('import:submit')).click();

  await expect(page.getByText('This video needs 2 minutes. You have 1 left today.')).toBeVisible();
  await purchasePro(page, t);
  await expect(page.getByTestId('summary-overview')).toBeVisible();
});

test('a purchase continues the blocked import', async ({ page, t }) => {
  await reachPaywallWithImport(page, t);

  await purchasePro(page, t);

  await expect(page.getByRole('heading', { name: 'Seminar' })).toBeVisible();
});

test('Pro imports a 90-minute file with no limit and no ads', async ({ page, t }) => {
  test.slow();
  // Each window is one transaction, which is slow in the browser's SQLite.
  await launchAsGuest(page, t, { transcriberDelayMs: 0, transcriberWindowSec: 1800 });
  await getButton(page, t('paywall:ad.remove')).click();
  await purchasePro(page, t);

  await chooseFile(page, t, { path: generateRecording('Lecture', 90) });
  await submitImport(page, t);

  await expect(page.getByRole('heading', { name: 'Lecture' })).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
  await returnToLibrary(page, t);
  await expect(page.getByText(t('library:statuses.ready'))).toBeVisible({ timeout: 180_000 });
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
  await openTab(page, t, 'settings');
  await expect(page.getByText('90 minutes today, no limit')).toBeVisible();
});

test('the selected plan is the one that is bought', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openPaywallFromSettings(page, t);
  await page.getByRole('radio', { name: t('paywall:plans.monthly.name') }).click();
  const receiptRequest = page.waitForRequest(`${API_URL}/billing/receipt`);

  await purchasePro(page, t);

  expect((await receiptRequest).postDataJSON().receipt).toMatch(/^dev-receipt:monthly:/);
});

test('restore gives Pro to a new account on the same store account', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openPaywallFromSettings(page, t);
  await purchasePro(page, t);
  await deleteAllData(page, t);
  await getButton(page, t('account:signIn.guest')).click();
  await openTab(page, t, 'settings');
  await expect(getButton(page, t('settings:plan.upgrade'))).toBeVisible();

  await getButton(page, t('paywall:restore')).click();

  await expect(getButton(page, t('settings:plan.manage'))).toBeVisible();
});

test('a kill between payment and verification gives Pro at the next launch', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openPaywallFromSettings(page, t);
  await page.route(`${API_URL}/billing/receipt`, (route) => route.abort(), { times: 1 });
  await getButton(page, t('paywall:subscribe')).click();
  await expect(page.getByText(t('paywall:notices.unverified.title'))).toBeVisible();

  await page.goto('/settings');

  await expect(getButton(page, t('settings:plan.manage'))).toBeVisible();
});

test('a pending payment gives Pro when the store approves it', async ({ page, t }) => {
  await launchAsGuest(page, t, { purchaseOutcome: 'pending' });
  await openPaywallFromSettings(page, t);
  await getButton(page, t('paywall:subscribe')).click();
  await expect(page.getByText(t('paywall:notices.pending.title'))).toBeVisible();

  await setPreviewOptions(page, { purchaseOutcome: 'purchased' });

  await expect(page.getByRole('heading', { name: t('paywall:success.title') })).toBeVisible();
});

for (const legalPage of ['terms', 'privacy'] as const) {
  test(`the Paywall opens the server's ${legalPage} page`, async ({ page, context, t }) => {
    await launchAsGuest(page, t);
    await getButton(page, t('paywall:ad.remove')).click();
    const pageOpening = context.waitForEvent('page');

    await getButton(page, t(`account:legal.${legalPage}`)).click();

    await expect((await pageOpening).getByRole('heading', { level: 1 })).toContainText(legalPage, { ignoreCase: true });
  });
}
