import type { Page } from '@playwright/test';

import { formatVtt } from '@/services/notes/export/subtitles';
import { generateMedia, getToneInput, getVideoInput } from '@test/media/generateMedia';

import { expect, type Translate } from './support/fixtures';
import {
  chooseFile,
  chooseLink,
  importSampleFile,
  importSampleLink,
  importSamplePhoto,
  LONG_SAMPLE,
  openImportSheet,
  openPhotoPicker,
  readStoredItems,
  returnToLibrary,
  SAMPLE_LINK,
  SHORT_SAMPLE,
  submitImport,
  waitForItemStatus,
} from './support/importMedia';
import { createVideoPage, test } from './support/linkServer';
import { launchAsGuest, openTab, setPreviewOptions, setUsage } from './support/preview';
import { seedItems } from './support/seedLibrary';

/** Each contains "dough", so the assertion holds whichever of them the summary quotes. */
const BREAD_SENTENCES = [
  'Sourdough bread rises because wild yeast turns the sugar in flour into carbon dioxide.',
  'A sourdough starter needs fresh flour and water every day to keep its yeast alive.',
  'Kneading the dough builds the gluten network that traps the gas inside the bread.',
  'Steam in the oven keeps the crust soft so that the sourdough loaf can expand.',
];

function getKeyPoints(page: Page, t: Translate) {
  return page.getByRole('list', { name: t('item:summary.keyPoints') });
}

async function expectUsage(page: Page, t: Translate, text: string) {
  await returnToLibrary(page, t);
  await openTab(page, t, 'settings');
  await expect(page.getByText(text, { exact: true })).toBeVisible();
}

test.beforeEach(({ page, t }) => launchAsGuest(page, t, { transcriberDelayMs: 0 }));

test('a 12-minute file reaches ready with a transcript and a summary, and the meter shows 12/60', async ({
  page,
  t,
}) => {
  await importSampleFile(page, t);

  await expect(getKeyPoints(page, t)).toContainText(/coral|reef/i);
  await page.getByRole('tab', { name: t('item:tabs.transcript') }).click();
  await expect(page.getByText('Good morning, everyone, and welcome back.')).toBeVisible();
  await expectUsage(page, t, '12/60');
});

test('a video from the photo library reaches ready', async ({ page, t }) => {
  await importSamplePhoto(page, t, SHORT_SAMPLE);

  expect(await readStoredItems(page)).toMatchObject([{ sourceType: 'photo', title: SHORT_SAMPLE }]);
  await expectUsage(page, t, '2/60');
});

test('the sample link reaches ready from its subtitles, and its audio follows', async ({ page, t }) => {
  await importSampleLink(page, t, `Watch this! ${SAMPLE_LINK} via App`);

  await expect(getKeyPoints(page, t)).toContainText(/coral|reef/i);
  await expect
    .poll(() => readStoredItems(page))
    .toMatchObject([{ title: LONG_SAMPLE, transcriptSource: 'subtitles', mediaPath: expect.any(String) }]);
  await expectUsage(page, t, '12/60');
});

test('another page with a video is summarized from its own subtitles', async ({ page, t, serveFiles }) => {
  const cues = BREAD_SENTENCES.map((text, index) => ({ startMs: index * 8000, endMs: (index + 1) * 8000, text }));
  const url = serveFiles({
    'index.html': createVideoPage('Baking sourdough', 'bread.mp4', 'bread.vtt'),
    'bread.mp4': generateMedia('mp4', `${getVideoInput(32)} ${getToneInput(32)}`),
    'bread.vtt': formatVtt(cues),
  });

  await importSampleLink(page, t, url);

  await expect(page.getByRole('heading', { name: 'Baking sourdough' })).toBeVisible();
  await expect(page.getByTestId('summary-overview')).toContainText(/dough/i);
});

test('a direct link to an MP3 is downloaded and transcribed on the device', async ({ page, t, serveFiles }) => {
  const url = serveFiles({ 'episode.mp3': generateMedia('mp3', getToneInput(40)) });

  await importSampleLink(page, t, `${url}episode.mp3`);

  expect(await readStoredItems(page)).toMatchObject([{ transcriptSource: 'device', modelUsed: 'fast' }]);
});

test('a page with no media names the cause and offers a file import', async ({ page, t, serveFiles }) => {
  await chooseLink(page, t, serveFiles({ 'index.html': '<!doctype html><title>Text only</title>' }));

  await expect(page.getByRole('alert')).toContainText(t('errors:links.no_media.title'));
  await expect(page.getByRole('button', { name: t('import:link.importFile') })).toBeVisible();
});

test('Import a file on a failed link opens the file picker', async ({ page, t }) => {
  const failure = { code: 'link_unavailable', reason: 'private' } as const;
  await seedItems(page, [
    { title: 'Private talk', sourceType: 'link', status: 'failed', failure, transcriptVersion: 0 },
  ]);
  await page.getByText('Private talk').click();

  await page.getByRole('button', { name: t('item:failure.importFile') }).click();

  await expect(page.getByRole('dialog', { name: 'Files' })).toBeVisible();
});

test('offline, a pasted link creates no item, and an existing item still opens', async ({ page, t }) => {
  await importSampleFile(page, t, SHORT_SAMPLE);
  await returnToLibrary(page, t);
  await page.context().setOffline(true);

  await chooseLink(page, t);

  await expect(page.getByRole('alert')).toContainText(t('errors:codes.offline.title'));
  await expect(page.getByRole('button', { name: t('import:submit'), exact: true })).toBeDisabled();
  expect(await readStoredItems(page)).toHaveLength(1);
  await page.getByRole('button', { name: t('close') }).click();
  await page.getByText(SHORT_SAMPLE).click();
  await expect(getKeyPoints(page, t)).toBeVisible();
});

test('Paste previews the link on the clipboard with its charge', async ({ page, t }) => {
  await page.evaluate((text) => navigator.clipboard.writeText(text), SAMPLE_LINK);
  await openImportSheet(page, t);

  await page.getByRole('button', { name: t('import:link.paste'), exact: true }).click();

  await expect(page.getByText(t('import:charge.uses', { count: 12 }))).toBeVisible();
  expect(await readStoredItems(page)).toEqual([]);
});

test('a clipboard that cannot be read is reported inside the sheet', async ({ page, t }) => {
  await page.evaluate(() => void (navigator.clipboard.readText = () => Promise.reject(new Error('Access is denied.'))));
  await openImportSheet(page, t);

  await page.getByRole('button', { name: t('import:link.paste'), exact: true }).click();

  await expect(page.getByRole('alert')).toContainText(t('errors:codes.unexpected.message'));
});

test('a link shared from another app opens its preview', async ({ page, t }) => {
  await openTab(page, t, 'settings');

  await page.evaluate((text) => window.previewShare({ kind: 'text', text }), `Look: ${SAMPLE_LINK}`);

  await expect(page.getByText(LONG_SAMPLE)).toBeVisible();
});

test('a share replaces an open photo picker instead of stacking a second sheet on it', async ({ page, t }) => {
  await openPhotoPicker(page, t);
  await expect(page.getByRole('heading', { name: t('import:photos.title') })).toBeVisible();

  await page.evaluate(() => window.previewShare({ kind: 'text', text: 'No link' }));

  await expect(page.getByText(t('import:link.invalid')).last()).toBeVisible();
  await page.getByRole('button', { name: t('close') }).click();
  await expect(page).toHaveURL('/');
});

test('a share opens the sheet from the screen of an item', async ({ page, t }) => {
  await importSampleFile(page, t, SHORT_SAMPLE);

  await page.evaluate(() => window.previewShare({ kind: 'text', text: 'No link' }));

  await expect(page.getByText(t('import:link.invalid'))).toBeVisible();
});

test('a file shared from another app is imported', async ({ page, t }) => {
  const file = { uri: `${SAMPLE_LINK}supply-and-demand.mp4`, name: 'Week 3.MP4' };

  await page.evaluate((sharedFile) => window.previewShare({ kind: 'file', file: sharedFile }), file);

  await waitForItemStatus(page, await submitImport(page, t), 'ready');
  await expect(page.getByRole('heading', { name: 'Week 3', exact: true })).toBeVisible();
});

test('a copy that fails after the sheet was left with Back is still reported', async ({ page, t }) => {
  await setPreviewOptions(page, { isCopyHeld: true });
  await chooseFile(page, t, { sampleName: SHORT_SAMPLE });
  await page.getByRole('button', { name: t('import:submit'), exact: true }).click();
  await expect(page.getByText(t('import:copying'))).toBeVisible();
  await page.goBack();
  await expect(page.getByText(t('import:copying'))).toBeHidden();

  await setPreviewOptions(page, { freeBytes: 0, isCopyHeld: false });

  await expect(page.getByText(t('errors:codes.not_enough_storage.title'))).toBeVisible();
});

test('the chosen spoken language is stored with the item', async ({ page, t }) => {
  await setPreviewOptions(page, { transcriberHoldAtSec: 0 });
  await chooseFile(page, t);
  await page.getByRole('button', { name: t('import:language.title') }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await submitImport(page, t);

  expect(await readStoredItems(page)).toMatchObject([{ requestedLang: 'de' }]);
});

test('over the limit, an upgrade on the Paywall continues the import', async ({ page, t }) => {
  await setUsage(page, { minutesUsed: 55 });
  await chooseFile(page, t);

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(getKeyPoints(page, t)).toBeVisible();
});
