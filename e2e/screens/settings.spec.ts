import type { Page } from '@playwright/test';

import { createEmailAddress, getButton, invalidateToken, openDeletionSheet } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test, type Translate } from '../support/fixtures';
import { launchApp, launchAsGuest, openTab, setPlan, setPreviewOptions, setUsage } from '../support/preview';

async function openAccountSettings(page: Page, t: Translate) {
  await launchApp(page, { identityEmail: createEmailAddress() });
  await getButton(page, t('account:signIn.google')).click();
  await openTab(page, t, 'settings');
}

async function scrollToEnd(page: Page, t: Translate) {
  await page.getByText(t('settings:version', { appVersion: '1.0.0' })).scrollIntoViewIfNeeded();
}

test('free', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await setUsage(page, { minutesUsed: 34 });
  await openTab(page, t, 'settings');
  await expect(page.getByText('34/60')).toBeVisible();
  await captureScreen(page, 'settings-free');
});

test('guest', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openTab(page, t, 'settings');
  await scrollToEnd(page, t);
  await captureScreen(page, 'settings-guest');
});

test('Pro', async ({ page, t }) => {
  await openAccountSettings(page, t);
  await setPlan(page, 'pro');
  await expect(getButton(page, t('settings:plan.manage'))).toBeVisible();
  await captureScreen(page, 'settings-pro');
});

test('signed in', async ({ page, t }) => {
  await openAccountSettings(page, t);
  await scrollToEnd(page, t);
  await captureScreen(page, 'settings-account');
});

test('sign-out confirmation', async ({ page, t }) => {
  await openAccountSettings(page, t);
  await getButton(page, t('settings:account.signOut')).click();
  await captureScreen(page, 'settings-sign-out');
});

test('expired sign-in', async ({ page, t }) => {
  await openAccountSettings(page, t);
  await invalidateToken(page);
  await expect(page.getByText(t('settings:account.expiredTitle'))).toBeVisible();
  await captureScreen(page, 'settings-expired');
});

test('interface language', async ({ page, t }) => {
  await openAccountSettings(page, t);
  await getButton(page, t('settings:general.appLanguage')).click();
  await captureScreen(page, 'settings-app-language');
});

test('nothing to restore', async ({ page, t }) => {
  await openAccountSettings(page, t);
  await getButton(page, t('paywall:restore')).click();
  await expect(page.getByText(t('paywall:notices.nothingToRestore.title'))).toBeVisible();
  await captureScreen(page, 'settings-nothing-to-restore');
});

test('delete confirmation', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openDeletionSheet(page, t);
  await captureScreen(page, 'settings-delete');
});

test('delete confirmation, offline with Pro', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await setPlan(page, 'pro');
  await openDeletionSheet(page, t);
  await expect(page.getByText(t('settings:deletion.proTitle'))).toBeVisible();
  await setPreviewOptions(page, { isOnline: false });
  await captureScreen(page, 'settings-delete-offline');
});

test('deleting', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openDeletionSheet(page, t);
  await page.route(`${API_URL}/me`, () => undefined);
  await getButton(page, t('settings:deletion.confirm')).click();
  await captureScreen(page, 'settings-deleting');
});
