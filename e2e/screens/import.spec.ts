import { writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { generateMedia, getVideoInput } from '@test/media/generateMedia';

import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  chooseLink,
  choosePhoto,
  openImportSheet,
  openPhotoPicker,
  SAMPLE_LINK,
} from '../support/importMedia';
import { launchAsGuest, setPlan, setPreviewOptions, setUsage } from '../support/preview';

function writeTestFile(name: string, content: string | Uint8Array) {
  const path = test.info().outputPath(name);
  writeFileSync(path, content);
  return { path };
}

async function captureWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test.beforeEach(({ page, t }) => launchAsGuest(page, t));

test('empty', async ({ page, t }) => {
  await openImportSheet(page, t);
  await captureScreen(page, 'import-empty');
});

test('invalid link', async ({ page, t }) => {
  await chooseLink(page, t, 'coral reefs');
  await captureWhenVisible(page, t('import:link.invalid'), 'import-invalid-link');
});

test('resolving', async ({ page, t }) => {
  await page.route('**/links/preview', () => undefined);
  await chooseLink(page, t);
  await captureWhenVisible(page, t('import:resolving'), 'import-resolving');
});

test('preview with charge, then the language picker', async ({ page, t }) => {
  await setUsage(page, { minutesUsed: 34 });
  await chooseLink(page, t);
  await captureWhenVisible(page, t('import:charge.uses', { count: 12 }), 'import-preview');
  await page.getByRole('button', { name: t('import:language.title') }).click();
  await captureScreen(page, 'import-language');
});

test('preview with Pro', async ({ page, t }) => {
  await setPlan(page, 'pro');
  await chooseFile(page, t);
  await captureWhenVisible(page, t('import:charge.unlimited'), 'import-preview-pro');
});

test('over the limit', async ({ page, t }) => {
  await setUsage(page, { minutesUsed: 55 });
  await chooseLink(page, t);
  await captureWhenVisible(page, t('import:upgrade'), 'import-over-limit');
});

test('unsupported format', async ({ page, t }) => {
  await chooseFile(page, t, writeTestFile('notes.mp4', 'Plain text.'));
  await captureWhenVisible(page, t('errors:codes.unsupported_format.title'), 'import-unsupported');
});

test('no audio', async ({ page, t }) => {
  await chooseFile(page, t, writeTestFile('silent.mp4', generateMedia('mp4', getVideoInput(2))));
  await captureWhenVisible(page, t('errors:codes.no_audio.title'), 'import-no-audio');
});

test('over 4 hours', async ({ page, t }) => {
  const content = generateMedia('wav', '-f lavfi -i anullsrc=r=100:cl=mono -t 14401');
  await chooseFile(page, t, writeTestFile('conference.wav', content));
  await captureWhenVisible(page, t('errors:codes.media_too_long.title'), 'import-too-long');
});

test('link unavailable', async ({ page, t }) => {
  await chooseLink(page, t, `${SAMPLE_LINK}missing.html`);
  await captureWhenVisible(page, t('import:link.importFile'), 'import-link-unavailable');
});

test('offline', async ({ page, t }) => {
  await setPreviewOptions(page, { isOnline: false });
  await chooseLink(page, t);
  await captureWhenVisible(page, t('import:link.offline'), 'import-offline');
});

test('not enough storage', async ({ page, t }) => {
  await setPreviewOptions(page, { freeBytes: 1000 });
  await chooseFile(page, t);
  await page.getByRole('button', { name: t('import:submit'), exact: true }).click();
  await captureWhenVisible(page, t('errors:codes.not_enough_storage.title'), 'import-no-storage');
});

test('copying', async ({ page, t }) => {
  await setPreviewOptions(page, { isCopyHeld: true });
  await chooseFile(page, t);
  await page.getByRole('button', { name: t('import:submit'), exact: true }).click();
  await captureWhenVisible(page, t('import:copying'), 'import-copying');
});

test('photo grid', async ({ page, t }) => {
  const videos = Array.from({ length: 18 }, (_, index) => ({
    id: `video-${index}`,
    name: `IMG_${4100 + index}.MOV`,
    durationMs: ((index * 397) % 1500) * 1000 + 24_000,
    thumbnailUri: `${API_URL}/samples/${index % 4 === 1 ? 'supply-and-demand' : 'coral-reefs'}.jpg`,
  }));
  await page.evaluate((photoVideos) => (window.previewPhotoVideos = photoVideos), videos);
  await openPhotoPicker(page, t);
  await captureWhenVisible(page, '0:24', 'photos-grid');
});

test('photos with limited access', async ({ page, t }) => {
  await setPreviewOptions(page, { photoAccessAfterRequest: 'limited' });
  await openPhotoPicker(page, t);
  await captureWhenVisible(page, t('import:photos.limited'), 'photos-limited');
});

test('photos denied', async ({ page, t }) => {
  await setPreviewOptions(page, { photoAccessAfterRequest: 'denied' });
  await openPhotoPicker(page, t);
  await captureWhenVisible(page, t('import:photos.deniedTitle'), 'photos-denied');
});

test('no videos in photos', async ({ page, t }) => {
  await setPreviewOptions(page, { isPhotoLibraryEmpty: true });
  await openPhotoPicker(page, t);
  await captureWhenVisible(page, t('import:photos.emptyTitle'), 'photos-empty');
});

test('downloading from the cloud, then its failure', async ({ page, t }) => {
  await setPreviewOptions(page, { arePhotosInCloud: true, isCloudDownloadHeld: true });
  await choosePhoto(page, t);
  const progressBar = page.getByRole('progressbar', { name: t('import:photos.downloadingTitle') });
  await expect(progressBar).toHaveAttribute('aria-valuenow', '40');
  await captureWhenVisible(page, t('import:photos.downloadingTitle'), 'photos-downloading');
  await setPreviewOptions(page, { isOnline: false, isCloudDownloadHeld: false });
  await captureWhenVisible(page, t('errors:codes.cloud_download_failed.title'), 'photos-download-failed');
});
