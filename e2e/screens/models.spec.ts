import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseFile, SHORT_SAMPLE } from '../support/importMedia';
import { downloadAndUseModel, getModelButton, getModelRow } from '../support/models';
import { launchAsGuest, openTab, setPreviewOptions } from '../support/preview';

const MODEL_LIST_URL = /\/models$/;
const PAUSED_DOWNLOAD_BYTES = 5_000_000;

async function captureFailure(page: Page, name: string) {
  await page.getByRole('alert').last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test.beforeEach(async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openTab(page, t, 'settings');
});

test('one model in use and one downloading', async ({ page, t }) => {
  await downloadAndUseModel(page, t, 'balanced');
  await setPreviewOptions(page, { isDownloadHeld: true });
  await getModelButton(page, t, 'download', 'accurate').click();
  await expect(getModelRow(page, t, 'accurate').getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');
  await captureScreen(page, 'models-downloading');
});

test('one model installed and one paused', async ({ page, t }) => {
  await getModelButton(page, t, 'download', 'balanced').click();
  await expect(getModelButton(page, t, 'use', 'balanced')).toBeVisible();
  await page.evaluate(async (bytes) => {
    const documents = await caches.open('documents');
    await documents.put('/models/accurate/0.download.partial', new Response(new Uint8Array(bytes)));
  }, PAUSED_DOWNLOAD_BYTES);
  await page.reload();
  await getModelButton(page, t, 'resume', 'accurate').scrollIntoViewIfNeeded();
  await captureScreen(page, 'models-paused');
});

test('checking a download', async ({ page, t }) => {
  await page.evaluate(() => (crypto.subtle.digest = () => new Promise(() => undefined)));
  await getModelButton(page, t, 'download', 'balanced').click();
  await expect(getModelRow(page, t, 'balanced')).toContainText(t('models:status.verifying'));
  await captureScreen(page, 'models-verifying');
});

test('a better level is offered for the spoken language', async ({ page, t }) => {
  await openTab(page, t, 'library');
  await chooseFile(page, t, { sampleName: SHORT_SAMPLE });
  await page.getByRole('button', { name: t('import:language.title') }).click();
  await page.getByRole('radio', { name: /हिन्दी/ }).click();
  await getModelButton(page, t, 'download', 'accurate').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'models-hint');
});

test('delete confirmation', async ({ page, t }) => {
  await downloadAndUseModel(page, t, 'balanced');
  await getModelButton(page, t, 'delete', 'balanced').click();
  await expect(page.getByRole('button', { name: t('delete'), exact: true })).toBeVisible();
  await captureScreen(page, 'models-delete');
});

test('not enough storage', async ({ page, t }) => {
  await setPreviewOptions(page, { freeBytes: 1000 });
  await getModelButton(page, t, 'download', 'accurate').click();
  await expect(getModelRow(page, t, 'accurate')).toContainText(t('errors:codes.not_enough_storage.title'));
  await captureFailure(page, 'models-storage');
});

test('offline', async ({ page, t }) => {
  await setPreviewOptions(page, { isOnline: false });
  await getModelButton(page, t, 'download', 'balanced').click();
  await expect(getModelRow(page, t, 'balanced')).toContainText(t('errors:codes.offline.title'));
  await captureFailure(page, 'models-offline');
});

test('damaged download', async ({ page, t }) => {
  await page.route(MODEL_LIST_URL, (route) =>
    route.fulfill({ json: { models: [{ quality: 'balanced', bytes: 82_000_000, sha256: '0' }] } }),
  );
  await getModelButton(page, t, 'download', 'balanced').click();
  await expect(getModelRow(page, t, 'balanced')).toContainText(t('errors:codes.download_corrupt.title'));
  await captureFailure(page, 'models-damaged');
});

test('model not on the server', async ({ page, t }) => {
  await page.route(MODEL_LIST_URL, (route) => route.fulfill({ json: { models: [] } }));
  await getModelButton(page, t, 'download', 'balanced').click();
  await expect(getModelRow(page, t, 'balanced')).toContainText(t('models:failure.unavailableTitle'));
  await captureFailure(page, 'models-unavailable');
});
