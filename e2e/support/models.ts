import { expect, type Locator, type Page } from '@playwright/test';

import type { Quality } from '@/types/model';

import type { Translate } from './fixtures';

export function getModelRow(page: Page, t: Translate, quality: Quality): Locator {
  return page.getByRole('group', { name: t(`models:quality.${quality}`) });
}

export function getModelButton(
  page: Page,
  t: Translate,
  action: 'download' | 'resume' | 'use' | 'delete' | 'cancel',
  quality: Quality,
): Locator {
  const name = t(`models:label.${action}`, { name: t(`models:quality.${quality}`) });
  return page.getByRole('button', { name, exact: true });
}

export async function downloadAndUseModel(page: Page, t: Translate, quality: Quality): Promise<void> {
  await getModelButton(page, t, 'download', quality).click();
  await getModelButton(page, t, 'use', quality).click();
  await expect(getModelRow(page, t, quality)).toContainText(t('models:inUse'));
}
