import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  editCurrentSegment,
  failGeneration,
  getExactButton,
  holdGeneration,
  launchWithReadyItem,
  openItemTab,
  selectSummaryLanguage,
} from '../support/item';
import { setPlan, setPreviewOptions } from '../support/preview';

test.beforeEach(({ page, t }) => launchWithReadyItem(page, t));

test('ready, then scrolled to the chapters', async ({ page, t }) => {
  await setPlan(page, 'pro');
  await expect(page.getByTestId('summary-overview')).toBeVisible();
  await captureScreen(page, 'summary-ready');
  await getExactButton(page, t('item:summary.copy')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-chapters');
});

test('language picker with saved languages', async ({ page, t }) => {
  await selectSummaryLanguage(page, t, 'Français');
  await expect(page.getByTestId('summary-overview')).toContainText('Français', { ignoreCase: true });
  await page.getByRole('button', { name: t('item:summary.language') }).click();
  await captureScreen(page, 'summary-languages');
});

test('loading', async ({ page, t }) => {
  await holdGeneration(page, 'summary');
  await selectSummaryLanguage(page, t, 'Français');
  await captureScreen(page, 'summary-loading');
});

test('outdated, then regenerating', async ({ page, t }) => {
  await editCurrentSegment(page, t, 'Good morning, class.');
  await openItemTab(page, t, 'summary');
  await captureScreen(page, 'summary-outdated');
  await holdGeneration(page, 'summary');
  await getExactButton(page, t('item:summary.regenerate')).click();
  await captureScreen(page, 'summary-regenerating');
});

test('translation unavailable', async ({ page, t }) => {
  await failGeneration(page, 'summary', 503, 'translation_unavailable');
  await selectSummaryLanguage(page, t, 'Français');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'summary-translation-unavailable');
});

test('charge lost on the server', async ({ page, t }) => {
  await failGeneration(page, 'summary', 402, 'charge_required');
  await getExactButton(page, t('item:summary.regenerate')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'summary-charge-lost');
});

test('timeout', async ({ page, t }) => {
  await failGeneration(page, 'summary', 504, 'timeout');
  await getExactButton(page, t('item:summary.regenerate')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'summary-timeout');
});

test('offline', async ({ page, t }) => {
  await setPreviewOptions(page, { isOnline: false });
  await selectSummaryLanguage(page, t, 'Français');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'summary-offline');
});
