import type { Page } from '@playwright/test';

import {
  createEmailAddress,
  getButton,
  invalidateToken,
  openPaywallFromSettings,
  openSignInFromSettings,
  openSignInLink,
  purchasePro,
  readSignInLink,
  requestSignInLink,
} from './support/account';
import { addReadyItem } from './support/accountMedia';
import { API_URL } from './support/environment';
import { expect, test, type Translate } from './support/fixtures';
import { SHORT_SAMPLE } from './support/importMedia';
import { launchApp, launchAsGuest, openTab, setPreviewOptions, setUsage } from './support/preview';

async function signInWithGoogle(page: Page, t: Translate) {
  await getButton(page, t('account:signIn.google')).click();
  await expect(page.getByRole('heading', { name: t('library:title') })).toBeVisible();
}

test('an email link signs in to the account of the normalized address', async ({ page, t }) => {
  const email = createEmailAddress();
  await launchApp(page);
  await requestSignInLink(page, t, ` ${email.toUpperCase()} `);

  await openSignInLink(page, await readSignInLink(page, email));

  await openTab(page, t, 'settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('a mail scanner that opens the link does not consume it', async ({ page, t }) => {
  const email = createEmailAddress();
  await launchApp(page);
  await requestSignInLink(page, t, email);
  const link = await readSignInLink(page, email);
  await expect(await page.request.get(link.href)).toBeOK();

  await openSignInLink(page, link);

  await expect(page.getByRole('heading', { name: t('library:title') })).toBeVisible();
});

test('a link that is used twice is refused with a way to get a new one', async ({ page, t }) => {
  const email = createEmailAddress();
  await launchApp(page);
  await requestSignInLink(page, t, email);
  const link = await readSignInLink(page, email);
  await openSignInLink(page, link);
  await expect(page.getByRole('heading', { name: t('library:title') })).toBeVisible();

  await openSignInLink(page, link);
  await getButton(page, t('account:verify.confirm')).click();
  await getButton(page, t('account:email.sendNew')).click();

  await expect.poll(async () => (await readSignInLink(page, email)).href).not.toBe(link.href);
});

test('Back from an expired link that launched the app opens Sign-in', async ({ page, t }) => {
  await page.goto('/auth/verify?token=expired');
  await getButton(page, t('account:verify.confirm')).click();
  await expect(getButton(page, t('account:email.sendNew'))).toBeVisible();

  await getButton(page, t('back')).click();

  await expect(getButton(page, t('account:signIn.guest'))).toBeVisible();
});

test('a link that this phone did not request signs in after a confirmation', async ({ page, t }) => {
  const email = createEmailAddress();
  await page.request.post(`${API_URL}/auth/email`, { data: { email, uiLang: 'en' } });
  await openSignInLink(page, await readSignInLink(page, email));

  await getButton(page, t('account:verify.confirm')).click();

  await expect(page.getByRole('heading', { name: t('library:title') })).toBeVisible();
});

test('Apple signs in on iOS', async ({ page, t }) => {
  const identityEmail = createEmailAddress();
  await launchApp(page, { platform: 'ios', identityEmail });

  await getButton(page, t('account:signIn.apple')).click();

  await openTab(page, t, 'settings');
  await expect(page.getByText(identityEmail)).toBeVisible();
});

test('a guest who signs in keeps the library', async ({ page, t }) => {
  await launchAsGuest(page, t, { identityEmail: createEmailAddress() });
  await addReadyItem(page, t);
  await openSignInFromSettings(page, t);

  await signInWithGoogle(page, t);

  await expect(page.getByText(SHORT_SAMPLE)).toBeVisible();
});

test('a guest who signs in keeps Pro', async ({ page, t }) => {
  await launchAsGuest(page, t, { identityEmail: createEmailAddress() });
  await openPaywallFromSettings(page, t);
  await purchasePro(page, t);
  await openSignInFromSettings(page, t);

  await signInWithGoogle(page, t);

  await openTab(page, t, 'settings');
  await expect(getButton(page, t('settings:plan.manage'))).toBeVisible();
});

test('signing in and out gives no second allowance', async ({ page, t }) => {
  await launchAsGuest(page, t, { identityEmail: createEmailAddress() });
  await setUsage(page, { minutesUsed: 34 });
  await openSignInFromSettings(page, t);
  await signInWithGoogle(page, t);
  await openTab(page, t, 'settings');
  await getButton(page, t('settings:account.signOut')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings:account.signOut') })
    .click();

  await getButton(page, t('account:signIn.guest')).click();

  await openTab(page, t, 'settings');
  await expect(page.getByText('34/60')).toBeVisible();
});

test('a guest whose token is rejected continues without a sign-in screen', async ({ page, t }) => {
  await launchAsGuest(page, t);

  await invalidateToken(page);

  await addReadyItem(page, t);
});

test('an account whose token is rejected signs in again and has its library', async ({ page, t }) => {
  await launchApp(page, { identityEmail: createEmailAddress() });
  await signInWithGoogle(page, t);
  await addReadyItem(page, t);
  await invalidateToken(page);
  await openSignInFromSettings(page, t);

  await signInWithGoogle(page, t);

  await expect(page.getByText(SHORT_SAMPLE)).toBeVisible();
});

test('a link that is opened offline works after a retry', async ({ page, t }) => {
  const email = createEmailAddress();
  await launchApp(page);
  await requestSignInLink(page, t, email);
  await setPreviewOptions(page, { isOnline: false });
  await openSignInLink(page, await readSignInLink(page, email));
  await expect(getButton(page, t('retry'))).toBeVisible();

  await setPreviewOptions(page, { isOnline: true });
  await getButton(page, t('retry')).click();

  await expect(page.getByRole('heading', { name: t('library:title') })).toBeVisible();
});
