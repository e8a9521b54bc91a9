import { deleteAllData, getButton, openDeletionSheet } from './support/account';
import { addReadyItem } from './support/accountMedia';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { readStoredItems } from './support/importMedia';
import { getAuthorizationHeaders, launchAsGuest, openTab, setPreviewOptions } from './support/preview';

test('Delete all my data signs out and empties the Library', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await addReadyItem(page, t);
  const headers = await getAuthorizationHeaders(page);

  await deleteAllData(page, t);

  await expect(page.getByText(t('account:deletion.deleted.title'))).toBeVisible();
  // A new guest's Library would also be empty if the old records and account remained.
  expect(await readStoredItems(page)).toEqual([]);
  expect((await page.request.get(`${API_URL}/me`, { headers })).status()).toBe(401);
  await getButton(page, t('account:signIn.guest')).click();
  await expect(page.getByText(t('library:empty.title'))).toBeVisible();
});

test('a deletion made offline says so first and reaches the server after a relaunch', async ({ page, t }) => {
  await launchAsGuest(page, t);
  const headers = await getAuthorizationHeaders(page);
  await setPreviewOptions(page, { isOnline: false });
  await openDeletionSheet(page, t);
  await expect(page.getByText(t('settings:deletion.offlineMessage'))).toBeVisible();
  await getButton(page, t('settings:deletion.confirm')).click();
  await expect(page.getByText(t('account:deletion.pending.title'))).toBeVisible();
  await page.reload();

  await setPreviewOptions(page, { isOnline: true });

  await expect.poll(async () => (await page.request.get(`${API_URL}/me`, { headers })).status()).toBe(401);
});

test('the interface language applies at once and after a relaunch', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openTab(page, t, 'settings');

  await getButton(page, t('settings:general.appLanguage')).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test("the summary language is used for a new item's first summary", async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openTab(page, t, 'settings');
  await getButton(page, t('settings:general.summaryLanguage')).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await openTab(page, t, 'library');
  const summaryRequest = page.waitForRequest(/\/summary$/);

  await addReadyItem(page, t);

  expect((await summaryRequest).postDataJSON().lang).toBe('de');
});
