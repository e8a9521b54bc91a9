import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/previewEnvironment';
import { getButton } from './account';
import type { Translate } from './fixtures';
import { launchAsGuest, openTab } from './preview';

const GRANTED_PERMISSIONS = { microphonePermission: 'granted', overlayPermission: 'granted' };

export function getBubble(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Caption bubble' });
}

/** Installs the clock that `advanceClock` moves. */
export async function launchCaptionsTab(
  page: Page,
  t: Translate,
  options: Partial<PreviewOptions> = {},
): Promise<void> {
  await page.clock.install();
  await launchAsGuest(page, t, { ...GRANTED_PERMISSIONS, ...options });
  await openTab(page, t, 'captions');
}

export async function chooseSpanish(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('captions:targetLanguage')).click();
  await page.getByRole('radio', { name: 'Español' }).click();
}

/** Starts with the clock paused, so that only `advanceClock` delivers audio. */
export async function startCaptions(page: Page, t: Translate): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await getButton(page, t('captions:start')).click();
  await expect(getButton(page, t('captions:stop'))).toBeAttached();
}

/** Moves one chunk at a time, as a phone that keeps up would see it. */
export async function advanceClock(page: Page, seconds: number): Promise<void> {
  for (let remaining = seconds; remaining > 0; remaining -= 3) {
    await page.clock.fastForward(Math.min(remaining, 3) * 1000);
  }
}

export async function returnToDogear(page: Page): Promise<void> {
  await getButton(page, 'Back to Dogear').click();
}
