import type { Page } from '@playwright/test';

import type { Item } from '@/types/item';
import { createTestItem } from '@test/createTestItem';

/** Stores item records for the signed-in user and relaunches the app. The items have no media and no transcript. */
export async function seedItems(page: Page, itemChanges: Partial<Item>[]): Promise<void> {
  const items = itemChanges.map((changes) => createTestItem({ id: crypto.randomUUID(), mediaPath: null, ...changes }));
  await page.evaluate((newItems) => {
    const session = JSON.parse(localStorage.getItem('record:session:current') ?? '');
    for (const item of newItems) {
      const record = { version: session.version, value: { ...item, userId: session.value.user.id } };
      localStorage.setItem(`record:item:${item.id}`, JSON.stringify(record));
    }
  }, items);
  await page.reload();
}
