import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from './environment';
import type { Translate } from './fixtures';
import { openTab } from './preview';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name }).last();
}

export function createEmailAddress(): string {
  return `reader-${randomUUID().slice(0, 8)}@example.org`;
}

/** Starts on the Sign-in screen. */
export async function requestSignInLink(page: Page, t: Translate, email: string): Promise<void> {
  await getButton(page, t('account:signIn.email')).click();
  await page.getByLabel(t('account:email.label')).fill(email);
  await getButton(page, t('account:email.send')).click();
  await expect(page.getByRole('heading', { name: t('account:linkSent.title') })).toBeVisible();
}

/** Returns the link of the newest email in the dev inbox. */
export async function readSignInLink(page: Page, email: string): Promise<URL> {
  const listMessages = async (): Promise<{ link: string }[]> =>
    (await page.request.get(`${API_URL}/dev/inbox`, { params: { to: email } })).json();
  await expect.poll(listMessages).not.toEqual([]);
  return new URL((await listMessages())[0]?.link ?? '');
}

/** Opens the route that the link's landing page opens on a phone. */
export async function openSignInLink(page: Page, link: URL): Promise<void> {
  await page.goto(`/auth/verify${link.search}`);
}

export async function openSignInFromSettings(page: Page, t: Translate): Promise<void> {
  await openTab(page, t, 'settings');
  await getButton(page, t('settings:account.signIn')).click();
}

export async function openPaywallFromSettings(page: Page, t: Translate): Promise<void> {
  await openTab(page, t, 'settings');
  await getButton(page, t('settings:plan.upgrade')).click();
}

/** Starts on the Paywall and closes it. */
export async function purchasePro(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('paywall:subscribe')).click();
  await page.getByRole('button', { name: t('paywall:success.continue'), exact: true }).click();
}

export async function openDeletionSheet(page: Page, t: Translate): Promise<void> {
  await openTab(page, t, 'settings');
  await getButton(page, t('settings:deletion.open')).click();
}

export async function deleteAllData(page: Page, t: Translate): Promise<void> {
  await openDeletionSheet(page, t);
  await getButton(page, t('settings:deletion.confirm')).click();
  await expect(getButton(page, t('account:signIn.guest'))).toBeVisible();
}

/** Replaces the stored token with one that the server rejects, and relaunches the app. */
export async function invalidateToken(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('secure:session-token', 'invalid-token'));
  await page.reload();
}
