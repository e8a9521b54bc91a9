import { expect, test } from './support/fixtures';
import {
  editCurrentSegment,
  failGeneration,
  getExactButton,
  launchWithReadyItem,
  openItemTab,
  readMediaState,
  readSeekTargetMs,
  selectSummaryLanguage,
} from './support/item';
import { setPreviewOptions } from './support/preview';
import { formatTimestamp } from '@/lib/time';

test.beforeEach(({ page, t }) => launchWithReadyItem(page, t));

test('picking German stores a German summary and keeps the English one', async ({ page, t }) => {
  const overview = page.getByTestId('summary-overview');
  const englishText = await overview.innerText();
  await selectSummaryLanguage(page, t, 'Deutsch');
  await expect(overview).toContainText('[Deutsch]');

  await setPreviewOptions(page, { isOnline: false });
  await page.reload();
  await expect(overview).toHaveText(englishText);
  await selectSummaryLanguage(page, t, 'Deutsch');
  await expect(overview).toContainText('[Deutsch]');
});

test('a key point plays the video from its moment', async ({ page }) => {
  const chip = page.getByRole('list', { name: 'Key points' }).getByRole('button').nth(1);
  const positionMs = await readSeekTargetMs(page, chip);
  await expect(chip).toHaveAccessibleName(`Play from ${formatTimestamp(positionMs)}`);
  await expect.poll(() => readMediaState(page)).toMatchObject({ isPlaying: true });
});

test('regenerating selects other key points', async ({ page }) => {
  const keyPoints = page.getByRole('list', { name: 'Key points' });
  const firstText = await keyPoints.textContent();
  await getExactButton(page, 'Regenerate').click();
  await expect(keyPoints).not.toHaveText(firstText ?? '');
});

test('a failed regeneration keeps the stored summary', async ({ page }) => {
  const overview = page.getByTestId('summary-overview');
  const storedText = await overview.innerText();
  await failGeneration(page, 'summary', 502, 'generation_failed');
  await getExactButton(page, 'Regenerate').click();
  await expect(page.getByRole('alert')).toContainText('Your saved summary is unchanged.');
  await expect(overview).toHaveText(storedText);
});

test('an edit marks the summary as outdated until it is regenerated', async ({ page, t }) => {
  await editCurrentSegment(page, t, 'Good morning, class.');
  await openItemTab(page, t, 'summary');
  await expect(page.getByText('The transcript has changed')).toBeVisible();
  const response = page.waitForResponse(/\/summary$/);
  await getExactButton(page, 'Regenerate').click();
  await response;
  await expect(getExactButton(page, 'Regenerate')).toBeEnabled();
  await expect(page.getByText('The transcript has changed')).toBeHidden();
});

test('the summary is copied with its key points', async ({ page }) => {
  await getExactButton(page, 'Copy summary').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/\nKey points\n\[\d+:\d\d\] \S/);
});

test('a charge that the server has lost is repeated only on request', async ({ page }) => {
  await failGeneration(page, 'summary', 402, 'charge_required');
  await getExactButton(page, 'Regenerate').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await failGeneration(page, 'summary', 402, 'charge_required');
  await Promise.all([page.waitForRequest('**/usage/charge'), getExactButton(page, 'Use 12 minutes and retry').click()]);
  await expect(page.getByRole('alert')).toBeHidden();
});
