import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import { formatVtt } from '@/services/notes/export/subtitles';
import type { ItemTab } from '@/stores/itemViewStore';
import type { ApiSchemas } from '@/types/api';
import type { TimedText } from '@/types/item';

import { expect, test, type Translate } from './fixtures';
import { importSampleFile } from './importMedia';
import { createVideoPage } from './linkServer';
import { launchAsGuest } from './preview';

type GenerationRoute = 'summary' | 'quiz' | 'chat';

export async function launchWithReadyItem(page: Page, t: Translate, sampleName?: string): Promise<string> {
  // One window holds a whole sample, which saves a transaction and a render for every 30 s.
  await launchAsGuest(page, t, { transcriberDelayMs: 0, transcriberWindowSec: 1800 });
  return importSampleFile(page, t, sampleName);
}

/** Returns the last match, which is the one in a sheet when a sheet is open. */
export function getExactButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function openItemTab(page: Page, t: Translate, tab: ItemTab): Promise<void> {
  await page.getByRole('tab', { name: t(`item:tabs.${tab}`), exact: true }).click();
}

export async function selectMenuAction(page: Page, t: Translate, name: string): Promise<void> {
  await getExactButton(page, t('item:menu.open')).click();
  await getExactButton(page, name).click();
}

export async function selectSummaryLanguage(page: Page, t: Translate, nativeName: string): Promise<void> {
  await page.getByRole('button', { name: t('item:summary.language') }).click();
  await page.getByRole('radio', { name: nativeName }).click();
}

export async function searchTranscript(page: Page, t: Translate, query: string): Promise<void> {
  await openItemTab(page, t, 'transcript');
  await page.getByRole('searchbox', { name: t('item:transcript.search') }).fill(query);
}

export async function openSegmentSheet(page: Page, t: Translate): Promise<Locator> {
  await openItemTab(page, t, 'transcript');
  await getExactButton(page, t('item:transcript.editCurrent')).click();
  return page.getByRole('dialog').getByRole('textbox');
}

export async function editCurrentSegment(page: Page, t: Translate, text: string): Promise<void> {
  await (await openSegmentSheet(page, t)).fill(text);
  await getExactButton(page, t('save')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts a quiz of the selected size and returns the questions that the server sent. */
export async function startQuiz(page: Page, t: Translate): Promise<ApiSchemas['Question'][]> {
  await openItemTab(page, t, 'quiz');
  const response = page.waitForResponse((candidate) => candidate.url().endsWith('/quiz') && candidate.status() === 200);
  await getExactButton(page, t('quiz:setup.start')).click();
  return (await (await response).json()).questions;
}

/** Answers a quiz of five questions from `firstPosition` on. */
export async function answerQuestions(
  page: Page,
  t: Translate,
  optionIndexes: number[],
  firstPosition = 1,
): Promise<void> {
  for (const [offset, optionIndex] of optionIndexes.entries()) {
    const position = firstPosition + offset;
    await expect(page.getByText(t('quiz:question.position', { position, total: 5 }))).toBeVisible();
    await page.getByRole('radio').nth(optionIndex).click();
    await getExactButton(page, t(position === 5 ? 'quiz:question.finish' : 'quiz:question.next')).click();
  }
}

/** Returns the correct option of every question but the second. */
export function chooseFourCorrectOptions(questions: ApiSchemas['Question'][]): number[] {
  return questions.map(({ correctIndex }, index) => (index === 1 ? (correctIndex + 1) % 4 : correctIndex));
}

export async function openChat(page: Page, t: Translate): Promise<void> {
  await getExactButton(page, t('chat:open')).click();
  await expect(page.getByRole('heading', { name: t('chat:title') })).toBeVisible();
}

export async function askQuestion(page: Page, t: Translate, question: string): Promise<void> {
  await page.getByRole('textbox', { name: t('chat:input') }).fill(question);
  await getExactButton(page, t('chat:send')).click();
}

export function readMediaState(page: Page): Promise<{ positionMs: number; isPlaying: boolean; rate: number }> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    positionMs: Math.round(video.currentTime * 1000),
    isPlaying: !video.paused,
    rate: video.playbackRate,
  }));
}

/** Presses `control` and returns the position that the media then seeks to. */
export async function readSeekTargetMs(page: Page, control: Locator): Promise<number> {
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  await video.evaluate((element: HTMLVideoElement) => {
    delete element.dataset.seekTargetMs;
    const recordTarget = (): void => void (element.dataset.seekTargetMs = `${Math.round(element.currentTime * 1000)}`);
    element.addEventListener('seeking', recordTarget, { once: true });
  });
  await control.click();
  await expect(video).toHaveAttribute('data-seek-target-ms');
  return Number(await video.getAttribute('data-seek-target-ms'));
}

export async function failGeneration(
  page: Page,
  route: GenerationRoute,
  status: number,
  code: ApiSchemas['ErrorCode'],
): Promise<void> {
  await page.route(`**/items/*/${route}`, (request) => request.fulfill({ status, json: { code, message: code } }), {
    times: 1,
  });
}

export async function holdGeneration(page: Page, route: GenerationRoute): Promise<void> {
  await page.route(`**/items/*/${route}`, () => undefined);
}

/** Returns the files of a page with a silent recording whose subtitles are `segments`. */
export function createSubtitledSite(
  title: string,
  lang: string,
  segments: TimedText[],
): Record<string, string | Uint8Array> {
  const path = test.info().outputPath(`talk-${segments.length}.mp3`);
  const durationSec = (segments.at(-1)?.endMs ?? 0) / 1000 - 0.5;
  const source = ['-f', 'lavfi', '-i', 'anullsrc=sample_rate=8000:channel_layout=mono'];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...source, '-t', `${durationSec}`, '-b:a', '8k', path]);
  return {
    'index.html': createVideoPage(title, 'talk.mp3', 'talk.vtt', lang),
    'talk.mp3': readFileSync(path),
    'talk.vtt': formatVtt(segments),
  };
}

export function createSegments(texts: string[]): TimedText[] {
  return texts.map((text, index) => ({ startMs: index * 6000, endMs: (index + 1) * 6000, text }));
}
