import { formatTimestamp } from '@/lib/time';

import { expect, test } from './support/fixtures';
import {
  askQuestion,
  failGeneration,
  getExactButton,
  launchWithReadyItem,
  openChat,
  readSeekTargetMs,
} from './support/item';

const QUESTION = 'Can a bleached reef recover?';

test.beforeEach(async ({ page, t }) => {
  await launchWithReadyItem(page, t);
  await openChat(page, t);
});

test('a topic that is absent from the video is not covered', async ({ page, t }) => {
  await askQuestion(page, t, 'What does a diving permit cost?');
  await expect(page.getByRole('log')).toContainText('Not covered in this video');
});

test('a citation seeks the player', async ({ page, t }) => {
  await askQuestion(page, t, QUESTION);
  const citation = page.getByRole('log').getByRole('button', { name: 'Play from' }).first();
  const positionMs = await readSeekTargetMs(page, citation);
  await expect(citation).toHaveAccessibleName(`Play from ${formatTimestamp(positionMs)}`);
});

test('general questions and a follow-up are answered', async ({ page, t }) => {
  const questions = ['What is this about?', 'Summarize it', 'What is bleaching?', 'What causes it?'];
  for (const [index, question] of questions.entries()) {
    await askQuestion(page, t, question);
    await expect(page.getByRole('button', { name: 'Copy answer' })).toHaveCount(index + 1);
  }
});

test('a suggestion from a chapter is answered', async ({ page }) => {
  // The first suggestion is about the whole recording.
  await page.getByRole('group', { name: 'Suggested questions' }).getByRole('button').nth(1).click();
  await expect(getExactButton(page, 'Copy answer')).toBeVisible();
});

test('a failed message can be retried after a relaunch', async ({ page, t }) => {
  await failGeneration(page, 'chat', 504, 'timeout');
  await askQuestion(page, t, QUESTION);
  await expect(page.getByRole('alert')).toContainText('That took too long');
  await page.reload();
  await getExactButton(page, 'Retry').click();
  await expect(getExactButton(page, 'Copy answer')).toBeVisible();
  await expect(page.getByText(QUESTION)).toHaveCount(1);
});

test('an answer that is taller than the list is shown from its start', async ({ page, t }) => {
  const json = { text: 'Reefs recover slowly. '.repeat(100), isCovered: true, citationsMs: [0], engine: 'llm' };
  await page.route('**/items/*/chat', (route) => route.fulfill({ json }));
  for (const [index, question] of ['How long does it take?', QUESTION].entries()) {
    await askQuestion(page, t, question);
    await expect(page.getByRole('button', { name: 'Copy answer' })).toHaveCount(index + 1);
  }
  await expect(page.getByText(QUESTION)).toBeInViewport();
});

test('an unsent question survives a visit to the tabs', async ({ page, t }) => {
  const input = page.getByRole('textbox', { name: 'Ask about this video' });
  await input.fill(QUESTION);
  await getExactButton(page, 'Back').click();
  await openChat(page, t);
  await expect(input).toHaveValue(QUESTION);
});

test('a refusal that Retry alone cannot fix says what to do', async ({ page, t }) => {
  await failGeneration(page, 'chat', 429, 'rate_limited');
  await askQuestion(page, t, QUESTION);
  await expect(page.getByRole('alert')).toContainText('Wait a few minutes');
});
