import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  askQuestion,
  failGeneration,
  getExactButton,
  holdGeneration,
  launchWithReadyItem,
  openChat,
} from '../support/item';
import { setPreviewOptions } from '../support/preview';

const QUESTION = 'Can a bleached reef recover?';

test.beforeEach(async ({ page, t }) => {
  await launchWithReadyItem(page, t);
  await openChat(page, t);
});

test('empty with suggestions, then waiting', async ({ page, t }) => {
  await captureScreen(page, 'chat-empty');
  await holdGeneration(page, 'chat');
  await askQuestion(page, t, QUESTION);
  await captureScreen(page, 'chat-waiting');
});

test('a cited answer and one that is not covered', async ({ page, t }) => {
  await askQuestion(page, t, QUESTION);
  await expect(getExactButton(page, t('chat:copy'))).toBeVisible();
  await askQuestion(page, t, 'What does a diving permit cost?');
  await expect(page.getByText(t('chat:notCovered'))).toBeVisible();
  await captureScreen(page, 'chat-answers');
});

test('failed message', async ({ page, t }) => {
  await failGeneration(page, 'chat', 504, 'timeout');
  await askQuestion(page, t, QUESTION);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'chat-failed');
});

test('offline', async ({ page, t }) => {
  await setPreviewOptions(page, { isOnline: false });
  await askQuestion(page, t, QUESTION);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'chat-offline');
});
