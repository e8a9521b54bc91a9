import {
  createEmailAddress,
  deleteAllData,
  getButton,
  openSignInFromSettings,
  requestSignInLink,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { launchApp, launchAsGuest, setPreviewOptions } from '../support/preview';

test('default', async ({ page, t }) => {
  await launchApp(page, { platform: 'ios' });
  await expect(getButton(page, t('account:signIn.apple'))).toBeVisible();
  await captureScreen(page, 'sign-in-default');
});

test('offline', async ({ page, t }) => {
  await launchApp(page, { isOnline: false });
  await expect(page.getByText(t('account:signIn.offline'))).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('from a guest', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await openSignInFromSettings(page, t);
  await captureScreen(page, 'sign-in-from-guest');
});

test('email entry', async ({ page, t }) => {
  await launchApp(page);
  await getButton(page, t('account:signIn.email')).click();
  await captureScreen(page, 'sign-in-email');
});

test('invalid email', async ({ page, t }) => {
  await launchApp(page);
  await getButton(page, t('account:signIn.email')).click();
  await page.getByLabel(t('account:email.label')).fill('reader@example');
  await getButton(page, t('account:email.send')).click();
  await expect(page.getByText(t('errors:codes.invalid_email.message'))).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-email');
});

test('link sent', async ({ page, t }) => {
  await launchApp(page);
  await requestSignInLink(page, t, createEmailAddress());
  await captureScreen(page, 'sign-in-link-sent');
});

test('link expired', async ({ page, t }) => {
  await launchApp(page);
  await requestSignInLink(page, t, createEmailAddress());
  await page.goto('/auth/verify?token=expired');
  await expect(getButton(page, t('account:email.sendNew'))).toBeVisible();
  await captureScreen(page, 'sign-in-link-expired');
});

test('link not requested on this phone', async ({ page, t }) => {
  await page.goto('/auth/verify?token=unknown');
  await expect(getButton(page, t('account:verify.confirm'))).toBeVisible();
  await captureScreen(page, 'sign-in-link-confirmation');
});

test('verifying', async ({ page, t }) => {
  await page.route(`${API_URL}/auth/verify`, () => undefined);
  await page.goto('/auth/verify?token=held');
  await getButton(page, t('account:verify.confirm')).click();
  await expect(page.getByText(t('account:verify.message'))).toBeVisible();
  await captureScreen(page, 'sign-in-verifying');
});

test('after a deletion', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await deleteAllData(page, t);
  await captureScreen(page, 'sign-in-deleted');
});

test('with a pending deletion', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await setPreviewOptions(page, { isOnline: false });
  await deleteAllData(page, t);
  await captureScreen(page, 'sign-in-deletion-pending');
});
