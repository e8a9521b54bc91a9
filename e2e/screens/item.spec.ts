import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test, type Translate } from '../support/fixtures';
import {
  chooseFile,
  chooseLink,
  importSampleLink,
  SHORT_SAMPLE,
  submitImport,
  waitForItemStatus,
} from '../support/importMedia';
import {
  editCurrentSegment,
  getExactButton,
  holdGeneration,
  launchWithReadyItem,
  openItemTab,
  selectMenuAction,
} from '../support/item';
import { launchAsGuest, setPreviewOptions } from '../support/preview';
import { seedItems } from '../support/seedLibrary';

const ITEM_ID = '00000000-0000-4000-8000-0000000000aa';

async function importFile(page: Page, t: Translate, options: object, sampleName?: string) {
  await launchAsGuest(page, t, { transcriberDelayMs: 0, ...options });
  await chooseFile(page, t, sampleName ? { sampleName } : undefined);
  return submitImport(page, t);
}

test('transcribing with live text, and the other tabs meanwhile', async ({ page, t }) => {
  await importFile(page, t, { transcriberDelayMs: 700, transcriberHoldAtSec: 60 }, SHORT_SAMPLE);
  await expect(page.getByText(t('item:progress.underMinuteLeft'))).toBeVisible();
  await captureScreen(page, 'item-transcribing');
  await openItemTab(page, t, 'summary');
  await captureScreen(page, 'summary-waiting');
  await openItemTab(page, t, 'quiz');
  await captureScreen(page, 'quiz-waiting');
});

test('queued', async ({ page, t }) => {
  await page.route('**/usage/charge', () => undefined);
  await importFile(page, t, {});
  await expect(page.getByText(t('item:progress.queued.detail'))).toBeVisible();
  await captureScreen(page, 'item-queued');
});

test('fetching', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await page.route('**/items/link', () => undefined);
  await seedItems(page, [
    {
      id: ITEM_ID,
      status: 'fetching',
      sourceType: 'link',
      sourceUrl: 'https://example.org/talk',
      transcriptVersion: 0,
    },
  ]);
  await page.goto(`/item/${ITEM_ID}`);
  await expect(page.getByText(t('item:progress.fetching.detail'))).toBeVisible();
  await captureScreen(page, 'item-fetching');
});

test('summarizing', async ({ page, t }) => {
  await holdGeneration(page, 'summary');
  await importFile(page, t, {}, SHORT_SAMPLE);
  await expect(page.getByText(t('item:summary.writing'))).toBeVisible();
  await captureScreen(page, 'item-summarizing');
});

test('failed while offline', async ({ page, t }) => {
  await importFile(page, t, { transcriberHoldAtSec: 60 }, SHORT_SAMPLE);
  await expect(page.getByRole('searchbox', { name: t('item:transcript.search') })).toBeVisible();
  await setPreviewOptions(page, { isOnline: false, transcriberHoldAtSec: undefined });
  await expect(page.getByText(t('item:failure.connectForSummary'))).toBeVisible();
  await captureScreen(page, 'item-failed-offline');
  await getExactButton(page, t('item:failure.collapse')).click();
  await captureScreen(page, 'item-failed-collapsed');
});

test('transcription failed', async ({ page, t }) => {
  await waitForItemStatus(page, await importFile(page, t, { transcriberFailAtSec: 60 }), 'failed');
  await captureScreen(page, 'item-failed-transcription');
});

test('no speech found', async ({ page, t }) => {
  await waitForItemStatus(page, await importFile(page, t, { transcriberFindsNoSpeech: true }), 'failed');
  await captureScreen(page, 'transcript-no-speech');
});

for (const failure of [
  { code: 'link_unavailable', reason: 'private' },
  { code: 'minutes_exhausted' },
  { code: 'timeout' },
  { code: 'cancelled' },
] as const) {
  test(`link failed with ${failure.code}`, async ({ page, t }) => {
    await launchAsGuest(page, t);
    await seedItems(page, [
      {
        id: ITEM_ID,
        status: 'failed',
        failure,
        sourceType: 'link',
        sourceUrl: 'https://example.org/talk',
        transcriptVersion: 0,
      },
    ]);
    await page.goto(`/item/${ITEM_ID}`);
    await expect(page.getByText(t('item:transcript.empty.title'))).toBeVisible();
    await captureScreen(page, `item-failed-${failure.code.replace('_', '-')}`);
  });
}

test('audio of a link: pending, then playable', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await page.route('**/items/*/audio', () => undefined);
  await chooseLink(page, t);
  await waitForItemStatus(page, await submitImport(page, t), 'ready');
  await captureScreen(page, 'item-audio-pending');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(getExactButton(page, t('item:player.play'))).toBeVisible();
  await captureScreen(page, 'item-audio');
});

test('media missing', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await page.route('**/items/*/audio', (route) => route.fulfill({ status: 503 }));
  await importSampleLink(page, t);
  await expect(page.getByText(t('item:player.missing'))).toBeVisible();
  await captureScreen(page, 'item-media-missing');
});

test('deleted item', async ({ page, t }) => {
  await launchAsGuest(page, t);
  await page.goto(`/item/${ITEM_ID}`);
  await expect(page.getByText(t('item:deleted.title'))).toBeVisible();
  await captureScreen(page, 'item-deleted');
});

test('menu, rename and export', async ({ page, t }) => {
  await launchWithReadyItem(page, t);
  await getExactButton(page, t('item:menu.open')).click();
  await expect(getExactButton(page, t('item:menu.rename'))).toBeVisible();
  await captureScreen(page, 'item-menu');
  await getExactButton(page, t('item:menu.rename')).click();
  await captureScreen(page, 'item-rename');
  await getExactButton(page, t('save')).click();
  await getExactButton(page, t('item:export.title')).click();
  await captureScreen(page, 'item-export');
});

test('transcribe again over an edit, and its failure', async ({ page, t }) => {
  const itemId = await launchWithReadyItem(page, t);
  await editCurrentSegment(page, t, 'Good morning, class.');
  await setPreviewOptions(page, { transcriberFailAtSec: 0 });
  await selectMenuAction(page, t, t('item:menu.transcribeAgain'));
  await captureScreen(page, 'item-transcribe-again');
  await getExactButton(page, t('item:transcribeAgain.replaceEdits')).click();
  await waitForItemStatus(page, itemId, 'failed');
  await captureScreen(page, 'item-failed-transcribe-again');
});
