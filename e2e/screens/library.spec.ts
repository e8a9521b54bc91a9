import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test, type Translate } from '../support/fixtures';
import {
  chooseFile,
  importSampleFile,
  importSamplePhoto,
  LONG_SAMPLE,
  returnToLibrary,
  SHORT_SAMPLE,
  submitImport,
} from '../support/importMedia';
import { launchAsGuest, openTab, setPreviewOptions } from '../support/preview';
import { seedItems } from '../support/seedLibrary';

const DAY_MS = 24 * 60 * 60 * 1000;

async function importBothSamples(page: Page, t: Translate) {
  await importSamplePhoto(page, t, SHORT_SAMPLE);
  await returnToLibrary(page, t);
  await importSampleFile(page, t);
  await returnToLibrary(page, t);
}

function seedOlderItems(page: Page) {
  const now = Date.now();
  return seedItems(page, [
    { title: 'Interview: the night shift', durationSec: 2891, createdAt: now - DAY_MS },
    {
      title: 'Design review',
      sourceType: 'photo',
      durationSec: 507,
      createdAt: now - 3 * DAY_MS,
      status: 'failed',
      failure: { code: 'offline' },
    },
    {
      title: 'A short history of the printing press and the people who feared it',
      sourceType: 'link',
      durationSec: 5420,
      createdAt: now - 40 * DAY_MS,
    },
    {
      title: 'Team call',
      durationSec: 1260,
      createdAt: now - 41 * DAY_MS,
      status: 'failed',
      failure: { code: 'cancelled' },
    },
  ]);
}

async function openStorage(page: Page, t: Translate) {
  await openTab(page, t, 'settings');
  await page.getByRole('button', { name: t('library:storage.title') }).click();
}

test.beforeEach(({ page, t }) => launchAsGuest(page, t, { transcriberDelayMs: 0 }));

test('empty', async ({ page }) => {
  await captureScreen(page, 'library-empty');
});

test('list', async ({ page, t }) => {
  await seedOlderItems(page);
  await importSampleFile(page, t);
  await returnToLibrary(page, t);
  await captureScreen(page, 'library-list');
});

test('every processing status', async ({ page, t }) => {
  await page.route(/\/items\/link$|\/summary$/, () => undefined);
  await seedItems(page, [
    { title: 'Interview: the night shift', status: 'summarizing', uploadedTranscriptVersion: 1, createdAt: Date.now() },
    {
      title: 'How vaccines are tested',
      sourceType: 'link',
      sourceUrl: 'https://example.org/talk',
      status: 'queued',
      transcriptVersion: 0,
      createdAt: Date.now(),
    },
  ]);
  await setPreviewOptions(page, { transcriberHoldAtSec: 420 });
  for (const sampleName of [LONG_SAMPLE, SHORT_SAMPLE]) {
    await chooseFile(page, t, { sampleName });
    await submitImport(page, t);
    await returnToLibrary(page, t);
  }
  await expect(page.getByText(t('library:statuses.queued'))).toBeVisible();
  await captureScreen(page, 'library-processing');
});

test('search results', async ({ page, t }) => {
  await importBothSamples(page, t);
  await page.getByRole('searchbox').fill('supply');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await captureScreen(page, 'library-search-results');
});

test('no search results', async ({ page, t }) => {
  await seedOlderItems(page);
  await page.getByRole('searchbox').fill('volcano');
  await expect(page.getByText(t('library:search.noResultsTitle'))).toBeVisible();
  await captureScreen(page, 'library-search-empty');
});

test('swipe to delete, then undo', async ({ page, t }) => {
  await seedOlderItems(page);
  await page.getByText('Interview: the night shift').hover();
  const { y } = (await page.getByText('Interview: the night shift').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(40, y + 10, { steps: 10 });
  await captureScreen(page, 'library-swipe');
  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('library:deletion.undo') })).toBeVisible();
  await captureScreen(page, 'library-undo');
});

test('options of a failed item', async ({ page, t }) => {
  await seedOlderItems(page);
  await page.getByRole('button', { name: t('library:actions.open', { title: 'Design review' }) }).click();
  await captureScreen(page, 'library-options');
});

test('offline with a pending deletion', async ({ page, t }) => {
  await setPreviewOptions(page, { isOnline: false });
  await seedItems(page, [
    { title: 'Team call', isDeleted: true },
    { title: 'Design review', createdAt: Date.now() },
  ]);
  await expect(page.getByText(t('library:deletion.pending', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'library-offline');
});

test('storage without recordings', async ({ page, t }) => {
  await openStorage(page, t);
  await expect(page.getByText(t('library:storage.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'storage-empty');
});

test('storage with recordings, then the confirmation', async ({ page, t }) => {
  await importBothSamples(page, t);
  await openStorage(page, t);
  const removeButton = page.getByRole('button', { name: t('library:storage.removeItem', { title: LONG_SAMPLE }) });
  await expect(removeButton).toBeVisible();
  await captureScreen(page, 'storage-list');
  await removeButton.click();
  await captureScreen(page, 'storage-confirm');
});
