import { expect, test } from './support/fixtures';
import {
  answerQuestions,
  chooseFourCorrectOptions,
  getExactButton,
  launchWithReadyItem,
  openItemTab,
  readSeekTargetMs,
  startQuiz,
} from './support/item';
import { setPreviewOptions } from './support/preview';

test.beforeEach(({ page, t }) => launchWithReadyItem(page, t));

test('a 5-question quiz ends in a score whose review links seek the player', async ({ page, t }) => {
  const questions = await startQuiz(page, t);
  await answerQuestions(page, t, chooseFourCorrectOptions(questions));
  await expect(page.getByText('4/5')).toBeVisible();

  const reviewItems = page.getByRole('list', { name: 'Review' }).getByRole('listitem');
  await expect(reviewItems).toHaveCount(5);
  for (const [index, { options, correctIndex, sourceStartMs }] of questions.entries()) {
    await expect(reviewItems.nth(index)).toContainText(`Answer: ${options[correctIndex]}`);
    expect(await readSeekTargetMs(page, reviewItems.nth(index).getByRole('button'))).toBeCloseTo(sourceStartMs, -1);
  }
});

test('a quiz resumes offline after a relaunch', async ({ page, t }) => {
  const optionIndexes = chooseFourCorrectOptions(await startQuiz(page, t));
  await answerQuestions(page, t, optionIndexes.slice(0, 2));
  await expect(page.getByText('Question 3 of 5')).toBeVisible();
  await setPreviewOptions(page, { isOnline: false });
  await page.reload();

  await openItemTab(page, t, 'quiz');
  await page.getByRole('button', { name: 'Continue at 3 of 5' }).click();
  await answerQuestions(page, t, optionIndexes.slice(2), 3);
  await getExactButton(page, 'New quiz').click();
  await expect(page.getByRole('button', { name: '4 of 5 correct' })).toBeVisible();
});

test('the quiz shows no ad', async ({ page, t }) => {
  const banner = page.getByTestId('ad-banner').filter({ visible: true });
  await expect(banner).toHaveCount(1);
  await openItemTab(page, t, 'quiz');
  await expect(banner).toHaveCount(0);
});
