import type { Page } from '@playwright/test';

import type { Item, ItemStatus } from '@/types/item';

import { API_URL } from './environment';
import { expect, type Translate } from './fixtures';
import { pickFile } from './preview';

export const SAMPLE_LINK = `${API_URL}/samples/`;
/** The long sample lasts 11:30 and is charged as 12 minutes. The short one lasts 1:40. */
export const LONG_SAMPLE = 'Why coral reefs bleach';
export const SHORT_SAMPLE = 'Supply and demand';

type FileChoice = Parameters<typeof pickFile>[1];

/** Starts on the Library. */
export async function openImportSheet(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('library:add'), exact: true }).click();
  await expect(page.getByRole('textbox', { name: t('import:link.label') })).toBeVisible();
}

export async function chooseLink(page: Page, t: Translate, text = SAMPLE_LINK): Promise<void> {
  await openImportSheet(page, t);
  await page.getByRole('textbox', { name: t('import:link.label') }).fill(text);
}

export async function chooseFile(
  page: Page,
  t: Translate,
  file: FileChoice = { sampleName: LONG_SAMPLE },
): Promise<void> {
  await openImportSheet(page, t);
  // The empty Library behind the sheet has a button of the same name.
  await page
    .getByRole('button', { name: t('import:browseFiles') })
    .last()
    .click();
  await pickFile(page, file);
}

export async function openPhotoPicker(page: Page, t: Translate): Promise<void> {
  await openImportSheet(page, t);
  await page
    .getByRole('button', { name: t('import:fromPhotos') })
    .last()
    .click();
}

export async function choosePhoto(page: Page, t: Translate, name = LONG_SAMPLE): Promise<void> {
  await openPhotoPicker(page, t);
  await page.getByRole('button', { name: new RegExp(`^${name}\\.\\w+, `) }).click();
}

/** Presses Summarize and returns the ID of the item, whose screen is then open. */
export async function submitImport(page: Page, t: Translate): Promise<string> {
  await page.getByRole('button', { name: t('import:submit'), exact: true }).click();
  await page.waitForURL(/\/item\//);
  return new URL(page.url()).pathname.replace('/item/', '');
}

export function readStoredItems(page: Page): Promise<Item[]> {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('record:item:'))
      .map(([, json]) => JSON.parse(json).value),
  );
}

export async function waitForItemStatus(page: Page, itemId: string, status: ItemStatus): Promise<void> {
  const readItem = async (): Promise<Item | undefined> => (await readStoredItems(page)).find(({ id }) => id === itemId);
  await expect.poll(readItem, { intervals: [100], timeout: 60_000 }).toMatchObject({ status });
}

async function submitAndWaitUntilReady(page: Page, t: Translate): Promise<string> {
  const itemId = await submitImport(page, t);
  await waitForItemStatus(page, itemId, 'ready');
  return itemId;
}

/** Each import function starts on the Library, ends on the screen of the ready item, and returns the item's ID. */
export async function importSampleLink(page: Page, t: Translate, url = SAMPLE_LINK): Promise<string> {
  await chooseLink(page, t, url);
  return submitAndWaitUntilReady(page, t);
}

export async function importSampleFile(page: Page, t: Translate, sampleName = LONG_SAMPLE): Promise<string> {
  await chooseFile(page, t, { sampleName });
  return submitAndWaitUntilReady(page, t);
}

export async function importSamplePhoto(page: Page, t: Translate, sampleName = LONG_SAMPLE): Promise<string> {
  await choosePhoto(page, t, sampleName);
  return submitAndWaitUntilReady(page, t);
}

/** Leaves an item's screen. */
export async function returnToLibrary(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await expect(page.getByRole('heading', { name: t('library:title') })).toBeVisible();
}
