import { execFileSync } from 'node:child_process';

import { test, type Page } from '@playwright/test';

import { API_URL } from './environment';
import type { Translate } from './fixtures';
import { choosePhoto, importSampleFile, returnToLibrary, SHORT_SAMPLE } from './importMedia';

/** Starts on the Library and returns to it once the item is ready. */
export async function addReadyItem(page: Page, t: Translate): Promise<void> {
  await importSampleFile(page, t, SHORT_SAMPLE);
  await returnToLibrary(page, t);
}

/** Returns the path of a low-bitrate M4A file that holds a tone. */
export function generateRecording(name: string, minutes: number): string {
  const minutePath = test.info().outputPath('minute.aac');
  const path = test.info().outputPath(`${name}.m4a`);
  const runFfmpeg = (...options: string[]): Buffer => execFileSync('ffmpeg', ['-v', 'error', '-y', ...options]);
  runFfmpeg('-f', 'lavfi', '-i', 'sine=sample_rate=8000:duration=60', '-b:a', '8k', minutePath);
  runFfmpeg(
    '-i',
    `concat:${Array(minutes).fill(minutePath).join('|')}`,
    '-t',
    `${minutes * 60 - 1}`,
    '-c',
    'copy',
    path,
  );
  return path;
}

/** Starts on the Library and picks a 10-minute video from the photo library. */
export async function pickTenMinuteVideo(page: Page, t: Translate): Promise<void> {
  const path = test.info().outputPath('seminar.mp4');
  execFileSync('ffmpeg', ['-v', 'error', '-i', 'dev/samples/coral-reefs.mp4', '-t', '599', '-c', 'copy', path]);
  const video = {
    id: `${API_URL}/samples/seminar.mp4`,
    name: 'Seminar.mp4',
    durationMs: 599_000,
    thumbnailUri: `${API_URL}/samples/coral-reefs.jpg`,
  };
  await page.route(video.id, (route) => route.fulfill({ path }));
  await page.evaluate((photoVideo) => (window.previewPhotoVideos = [photoVideo]), video);
  await choosePhoto(page, t, 'Seminar');
}
