import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, test, type Translate } from './support/fixtures';
import { importSampleFile, readStoredItems, returnToLibrary, SHORT_SAMPLE } from './support/importMedia';
import { getAuthorizationHeaders, launchAsGuest, openTab, setPlan, setPreviewOptions } from './support/preview';
import { seedItems } from './support/seedLibrary';

async function swipeRow(page: Page, title: string) {
  const { x, y } = (await page.getByText(title).boundingBox())!;
  await page.mouse.move(x + 150, y + 10);
  await page.mouse.down();
  await page.mouse.move(20, y + 10, { steps: 10 });
  await page.mouse.up();
}

async function deleteFromMenu(page: Page, t: Translate, title: string) {
  await page.getByRole('button', { name: t('library:actions.open', { title }) }).click();
  await page.getByRole('button', { name: t('library:actions.deleteDescription') }).click();
}

test.beforeEach(({ page, t }) => launchAsGuest(page, t, { transcriberDelayMs: 0 }));

test('a fresh install shows the empty-state message and the + button', async ({ page }) => {
  await expect(page.getByText('Paste a link, pick a file or choose a video')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a video' })).toBeVisible();
});

test('searching a transcript highlights the word, and tapping its segment seeks the player', async ({ page, t }) => {
  await importSampleFile(page, t);
  await page.getByRole('tab', { name: t('item:tabs.transcript') }).click();

  await page.getByRole('searchbox', { name: t('item:transcript.search') }).fill('zooxanthellae');

  const segment = page.getByRole('button', { name: /^2:40.*Zooxanthellae supply/ });
  await expect(segment.getByTestId('search-match')).toHaveText('Zooxanthellae');
  await segment.click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeCloseTo(160.95, 1);
});

test('library search finds a title whatever its accents', async ({ page }) => {
  await seedItems(page, [{ title: 'Café culture' }, { title: 'Design review' }]);

  await page.getByRole('searchbox').fill('cafe');

  await expect(page.getByTestId('search-match')).toHaveText('Café');
  await expect(page.getByText('Design review')).toBeHidden();
});

test('library search finds a phrase across two segments offline, and opens that moment', async ({ page, t }) => {
  await importSampleFile(page, t);
  await returnToLibrary(page, t);
  await setPreviewOptions(page, { isOnline: false });

  await page.getByRole('searchbox').fill('whole ocean. coral reefs cover');
  await page.getByTestId('search-match').click();

  await expect(page.getByRole('tab', { name: t('item:tabs.transcript'), selected: true })).toBeVisible();
  await expect(page.getByTestId('player-position')).toContainText('0:09');
});

test('Undo restores an item that was swiped away', async ({ page, t }) => {
  await seedItems(page, [{ title: 'Design review' }]);
  await swipeRow(page, 'Design review');
  await expect(page.getByText(t('library:empty.title'))).toBeVisible();

  await page.getByRole('button', { name: t('library:deletion.undo') }).click();

  await expect(page.getByText('Design review', { exact: true })).toBeVisible();
});

test('the Undo message does not cover the + button of a Pro user', async ({ page, t }) => {
  await setPlan(page, 'pro');
  await seedItems(page, [{ title: 'Design review' }]);
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);

  await deleteFromMenu(page, t, 'Design review');

  const undoBox = (await page.getByRole('button', { name: t('library:deletion.undo') }).boundingBox())!;
  const addBox = (await page.getByRole('button', { name: t('library:add'), exact: true }).boundingBox())!;
  expect(addBox.y + addBox.height).toBeLessThan(undoBox.y);
});

test('Undo brings the last row of a list back into view', async ({ page, t }) => {
  await seedItems(page, [
    { title: 'Design review', createdAt: 2000 },
    { title: 'Team call', createdAt: 1000 },
  ]);
  await swipeRow(page, 'Team call');

  await page.getByRole('button', { name: t('library:deletion.undo') }).click();

  await expect(page.getByText('Team call', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('swiping one row leaves the next one in place', async ({ page }) => {
  await seedItems(page, [
    { title: 'Design review', createdAt: 2000 },
    { title: 'Team call', createdAt: 1000 },
  ]);

  await swipeRow(page, 'Design review');

  await expect(page.getByText('Design review', { exact: true })).toBeHidden();
  await expect(page.getByText('Team call')).toBeInViewport({ ratio: 1 });
});

test('a deletion made offline is shown as pending and reaches the server on reconnect', async ({ page, t }) => {
  const itemId = await importSampleFile(page, t, SHORT_SAMPLE);
  await returnToLibrary(page, t);
  await setPreviewOptions(page, { isOnline: false });
  await deleteFromMenu(page, t, SHORT_SAMPLE);
  const pendingNotice = page.getByText(t('library:deletion.pending', { count: 1 }));
  await expect(pendingNotice).toBeVisible();

  await setPreviewOptions(page, { isOnline: true });

  await expect(pendingNotice).toBeHidden();
  const response = await page.request.get(`${API_URL}/items/${itemId}`, {
    headers: await getAuthorizationHeaders(page),
  });
  expect(response.status()).toBe(404);
  expect(await readStoredItems(page)).toEqual([]);
});

test('removing a recording in Storage keeps its summary', async ({ page, t }) => {
  const itemId = await importSampleFile(page, t, SHORT_SAMPLE);
  await returnToLibrary(page, t);
  await openTab(page, t, 'settings');
  await page.getByRole('button', { name: t('library:storage.title') }).click();

  await page.getByRole('button', { name: t('library:storage.removeItem', { title: SHORT_SAMPLE }) }).click();
  await page.getByRole('button', { name: /^Free up/ }).click();

  await expect(page.getByText(t('library:storage.emptyTitle'))).toBeVisible();
  await page.goto(`/item/${itemId}`);
  await expect(page.getByTestId('summary-overview')).toBeVisible();
  await expect(page.getByText(t('item:player.missing'))).toBeVisible();
});
