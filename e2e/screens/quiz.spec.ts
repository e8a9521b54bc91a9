import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  answerQuestions,
  chooseFourCorrectOptions,
  failGeneration,
  getExactButton,
  holdGeneration,
  launchWithReadyItem,
  openItemTab,
  startQuiz,
} from '../support/item';
import { setPreviewOptions } from '../support/preview';

test.beforeEach(async ({ page, t }) => {
  await launchWithReadyItem(page, t);
  await openItemTab(page, t, 'quiz');
});

test('count choice, then generating', async ({ page, t }) => {
  await captureScreen(page, 'quiz-count');
  await holdGeneration(page, 'quiz');
  await getExactButton(page, t('quiz:setup.start')).click();
  await captureScreen(page, 'quiz-generating');
});

test('question', async ({ page, t }) => {
  await startQuiz(page, t);
  await answerQuestions(page, t, [0]);
  await expect(page.getByText(t('quiz:question.position', { position: 2, total: 5 }))).toBeVisible();
  await page.getByRole('radio').nth(2).click();
  await captureScreen(page, 'quiz-question');
});

test('score with review, then earlier scores', async ({ page, t }) => {
  await answerQuestions(page, t, chooseFourCorrectOptions(await startQuiz(page, t)));
  await captureScreen(page, 'quiz-score');
  await getExactButton(page, t('quiz:result.retake')).click();
  await answerQuestions(page, t, [0, 0]);
  await getExactButton(page, t('quiz:question.leave')).click();
  await captureScreen(page, 'quiz-in-progress');
  await page.getByRole('button', { name: t('quiz:history.score', { score: 4, total: 5 }) }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'quiz-history');
});

for (const [name, status, code] of [
  ['too-short', 422, 'transcript_too_short'],
  ['error', 502, 'generation_failed'],
] as const) {
  test(name, async ({ page, t }) => {
    await failGeneration(page, 'quiz', status, code);
    await page.getByRole('radio', { name: '15' }).click();
    await getExactButton(page, t('quiz:setup.start')).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `quiz-${name}`);
  });
}

test('offline', async ({ page }) => {
  await setPreviewOptions(page, { isOnline: false });
  await captureScreen(page, 'quiz-offline');
});
