import { getButton } from './support/account';
import { expect, test } from './support/fixtures';
import { SHORT_SAMPLE } from './support/importMedia';
import { launchWithReadyItem, selectMenuAction } from './support/item';
import { launchApp, launchAsGuest } from './support/preview';

test.use({ viewport: { width: 1280, height: 720 } });

test("an item's menu opens inside the phone frame", async ({ page, t }) => {
  await launchWithReadyItem(page, t, SHORT_SAMPLE);

  await selectMenuAction(page, t, t('item:menu.rename'));

  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue(SHORT_SAMPLE);
});

test('the panel sets the minutes used', async ({ page, t }) => {
  await launchAsGuest(page, t);

  await getButton(page, '55').click();

  await expect(page.getByText('5 min left', { exact: true })).toBeVisible();
});

test('a second tab says that the preview is in use, and starts when the first closes', async ({ page, context, t }) => {
  await launchApp(page);
  await expect(getButton(page, t('account:signIn.guest'))).toBeVisible();
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByText('The preview is open in another tab.')).toBeVisible();
  await page.close();
  await expect(getButton(secondPage, t('account:signIn.guest'))).toBeVisible();
});
