import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n, selectUiLanguage } from '@/i18n';
import type { en } from '@/i18n/locales/en';

import { API_URL } from './environment';

const SAFE_AREA_INSETS = { withNotch: { top: 47, bottom: 34 }, withHomeButton: { top: 20, bottom: 0 } };

/** Takes `namespace:key`, or a key of `common`. */
export type Translate = TFunction<['common', ...(keyof typeof en)[]]>;

export const test = baseTest.extend<{ t: Translate }>({
  t: async ({ locale }, use) => {
    await use(createI18n(selectUiLanguage(null, [locale?.slice(0, 2) ?? 'en'])).t as Translate);
  },
  page: async ({ page, viewport }, use) => {
    const insets = viewport && viewport.height > 800 ? SAFE_AREA_INSETS.withNotch : SAFE_AREA_INSETS.withHomeButton;
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), API_URL);
    // Metro's sockets would reload the page when a file changes during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await use(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
