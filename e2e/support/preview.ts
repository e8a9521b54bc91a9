import { expect, type Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/previewEnvironment';
import { API_URL } from './environment';
import type { Translate } from './fixtures';

/** Opens a fresh install. `options` apply from the first launch, which `platform` needs. */
export async function launchApp(page: Page, options: Partial<PreviewOptions> = {}): Promise<void> {
  await page.addInitScript((json) => {
    if (!localStorage.getItem('preview-options')) localStorage.setItem('preview-options', json);
  }, JSON.stringify(options));
  await page.goto('/');
}

export async function launchAsGuest(page: Page, t: Translate, options: Partial<PreviewOptions> = {}): Promise<void> {
  await launchApp(page, options);
  await page.getByRole('button', { name: t('account:signIn.guest') }).click();
  await expect(page.getByRole('tab', { name: t('tabs.library') })).toBeVisible();
}

/** The options survive a reload. */
export async function setPreviewOptions(page: Page, options: Partial<PreviewOptions>): Promise<void> {
  await page.waitForFunction(() => window.previewOptions !== undefined);
  await page.evaluate((changes) => window.previewOptions.setState(changes), options);
}

export async function openTab(page: Page, t: Translate, tab: 'library' | 'captions' | 'settings'): Promise<void> {
  await page.getByRole('tab', { name: t(`tabs.${tab}`) }).click();
}

export async function getAuthorizationHeaders(page: Page): Promise<Record<string, string>> {
  return { Authorization: `Bearer ${await page.evaluate(() => localStorage.getItem('secure:session-token'))}` };
}

async function setServerState(page: Page, path: string, data: object): Promise<void> {
  await expect(
    await page.request.post(API_URL + path, { data, headers: await getAuthorizationHeaders(page) }),
  ).toBeOK();
  await page.reload();
}

/** Sets the signed-in user's usage on the server and relaunches the app. */
export function setUsage(page: Page, usage: { minutesUsed?: number; captionTrialSecondsUsed?: number }): Promise<void> {
  return setServerState(page, '/dev/usage', usage);
}

/** Sets the signed-in user's plan on the server and relaunches the app. */
export function setPlan(page: Page, plan: 'free' | 'pro'): Promise<void> {
  return setServerState(page, '/dev/plan', { plan });
}

/** Chooses a sample by name, or a file by path, in the stand-in for the system's document picker. */
export async function pickFile(page: Page, file: { sampleName: string } | { path: string }): Promise<void> {
  const picker = page.getByRole('dialog', { name: 'Files' });
  if ('path' in file) await picker.getByLabel('From this computer').setInputFiles(file.path);
  else await picker.getByRole('button', { name: file.sampleName }).click();
}
