import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  chooseLink,
  LONG_SAMPLE,
  readStoredItems,
  returnToLibrary,
  SHORT_SAMPLE,
  submitImport,
  waitForItemStatus,
} from './support/importMedia';
import { getAuthorizationHeaders, launchAsGuest, setPreviewOptions, setUsage } from './support/preview';

const SAMPLE_CUE_COUNT = readFileSync('dev/samples/coral-reefs.vtt', 'utf8').split('-->').length - 1;

async function readFromServer(page: Page, path: string) {
  return (await page.request.get(API_URL + path, { headers: await getAuthorizationHeaders(page) })).json();
}

/** Lets the server handle the next matching request, and withholds the response. `handled` resolves at that point. */
async function withholdResponse(page: Page, url: RegExp) {
  let markHandled = () => {};
  const handled = new Promise<void>((resolve) => (markHandled = resolve));
  await page.route(url, (route) => route.fetch().then(markHandled), { times: 1 });
  return { handled };
}

async function expectCompleteAndChargedOnce(page: Page, itemId: string) {
  await waitForItemStatus(page, itemId, 'ready');
  await expect(page.getByTestId('summary-overview')).toBeVisible();
  expect((await readFromServer(page, `/items/${itemId}/transcript`)).segments).toHaveLength(SAMPLE_CUE_COUNT);
  expect(await readFromServer(page, '/usage')).toMatchObject({ minutesUsed: 12 });
}

test.beforeEach(({ page, t }) => launchAsGuest(page, t, { transcriberDelayMs: 0 }));

for (const { step, chooseSource, url } of [
  { step: 'a file is charged', chooseSource: chooseFile, url: /\/usage\/charge$/ },
  { step: 'a transcript is uploaded', chooseSource: chooseFile, url: /\/transcript$/ },
  { step: 'a summary is written', chooseSource: chooseFile, url: /\/summary$/ },
  { step: 'a link is fetched', chooseSource: chooseLink, url: /\/items\/link$/ },
  { step: 'subtitles are read', chooseSource: chooseLink, url: /\/transcript$/ },
]) {
  test(`a reload while ${step} loses nothing and charges once`, async ({ page, t }) => {
    const { handled } = await withholdResponse(page, url);
    await chooseSource(page, t);
    const itemId = await submitImport(page, t);
    await handled;

    await page.reload();

    await expectCompleteAndChargedOnce(page, itemId);
  });
}

test('a reload at 69% of a transcription resumes there and charges once', async ({ page, t }) => {
  await setPreviewOptions(page, { transcriberHoldAtSec: 480 });
  await chooseFile(page, t);
  const itemId = await submitImport(page, t);
  const progress = page.getByText(/^Transcribing (69|70)%/).last();
  await expect(progress).toBeVisible();
  await setPreviewOptions(page, { transcriberHoldAtSec: 0 });

  await page.reload();

  await expect(progress).toBeVisible();
  await setPreviewOptions(page, { transcriberHoldAtSec: undefined });
  await expectCompleteAndChargedOnce(page, itemId);
});

test("a reload during the download of a link's audio continues it", async ({ page, t }) => {
  const { handled } = await withholdResponse(page, /\/audio$/);
  await chooseLink(page, t);
  await submitImport(page, t);
  await handled;

  await page.reload();

  await expect.poll(() => readStoredItems(page)).toMatchObject([{ status: 'ready', mediaPath: expect.any(String) }]);
});

test('Retry of an item whose late charge was refused says when the phone is offline', async ({ page, t }) => {
  await setPreviewOptions(page, { isOnline: false });
  await chooseFile(page, t, { sampleName: SHORT_SAMPLE });
  await waitForItemStatus(page, await submitImport(page, t), 'failed');
  await returnToLibrary(page, t);
  await setUsage(page, { minutesUsed: 60 });
  await setPreviewOptions(page, { isOnline: true });
  const retryButton = page.getByRole('button', { name: t('library:actions.retryItem', { title: SHORT_SAMPLE }) });
  await retryButton.click();
  await expect.poll(() => readStoredItems(page)).toMatchObject([{ failure: { code: 'minutes_exhausted' } }]);
  await setPreviewOptions(page, { isOnline: false });

  await retryButton.click();

  await expect(page.getByText(t('errors:codes.offline.title'), { exact: true })).toBeVisible();
});

test('a failed transcription is refunded, and Retry in the Library completes it', async ({ page, t }) => {
  await setPreviewOptions(page, { transcriberFailAtSec: 300 });
  await chooseFile(page, t);
  const itemId = await submitImport(page, t);
  await waitForItemStatus(page, itemId, 'failed');
  await returnToLibrary(page, t);
  await expect(page.getByText(t('library:minutesLeft', { minutes: 60 }))).toBeVisible();
  await setPreviewOptions(page, { transcriberFailAtSec: undefined });

  await page.getByRole('button', { name: t('library:actions.retryItem', { title: LONG_SAMPLE }) }).click();

  await page.getByText(LONG_SAMPLE).click();
  await expectCompleteAndChargedOnce(page, itemId);
});
