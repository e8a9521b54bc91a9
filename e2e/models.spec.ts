import { expect, test } from './support/fixtures';
import { chooseFile, readStoredItems, SHORT_SAMPLE, submitImport, waitForItemStatus } from './support/importMedia';
import { downloadAndUseModel, getModelButton, getModelRow } from './support/models';
import { launchAsGuest, openTab, setPreviewOptions } from './support/preview';

test.beforeEach(async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openTab(page, t, 'settings');
});

test('deleting the active model activates Fast, and a new file is transcribed', async ({ page, t }) => {
  await downloadAndUseModel(page, t, 'balanced');

  await getModelButton(page, t, 'delete', 'balanced').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getModelRow(page, t, 'fast')).toContainText('In use');
  await expect(getModelButton(page, t, 'download', 'balanced')).toBeVisible();
  await openTab(page, t, 'library');
  await chooseFile(page, t, { sampleName: SHORT_SAMPLE });
  await waitForItemStatus(page, await submitImport(page, t), 'ready');
  expect(await readStoredItems(page)).toMatchObject([{ modelUsed: 'fast', transcriptSource: 'device' }]);
});

test('the chosen model stays in use after a relaunch', async ({ page, t }) => {
  await downloadAndUseModel(page, t, 'balanced');

  await page.reload();

  await expect(getModelRow(page, t, 'balanced')).toContainText('In use');
});

test('a cancelled download installs nothing', async ({ page, t }) => {
  await setPreviewOptions(page, { isDownloadHeld: true });
  await getModelButton(page, t, 'download', 'accurate').click();
  await expect(getModelRow(page, t, 'accurate').getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');

  await getModelButton(page, t, 'cancel', 'accurate').click();

  await expect(getModelButton(page, t, 'download', 'accurate')).toBeVisible();
});
