import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, type Translate } from './support/fixtures';
import {
  importSampleLink,
  LONG_SAMPLE,
  readStoredItems,
  returnToLibrary,
  SAMPLE_LINK,
  SHORT_SAMPLE,
  waitForItemStatus,
} from './support/importMedia';
import {
  createSegments,
  createSubtitledSite,
  editCurrentSegment,
  failGeneration,
  getExactButton,
  launchWithReadyItem,
  openChat,
  openItemTab,
  openSegmentSheet,
  readMediaState,
  searchTranscript,
  selectMenuAction,
  selectSummaryLanguage,
} from './support/item';
import { test } from './support/linkServer';
import { launchAsGuest, setPreviewOptions } from './support/preview';
import { seedItems } from './support/seedLibrary';

async function exportItem(page: Page, formatName: string) {
  await getExactButton(page, 'Share').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: formatName }).click(),
  ]);
  return { fileName: download.suggestedFilename(), content: readFileSync(await download.path(), 'utf8') };
}

async function renameItem(page: Page, t: Translate, title: string) {
  await selectMenuAction(page, t, 'Rename');
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await getExactButton(page, 'Save').click();
}

test.describe('player', () => {
  test('keeps playing across the quiz, the chat and back', async ({ page, t }) => {
    await launchWithReadyItem(page, t);
    await getExactButton(page, 'Play').click();
    await expect(getExactButton(page, 'Pause')).toBeVisible();
    await openItemTab(page, t, 'quiz');
    await openChat(page, t);
    await getExactButton(page, 'Back').click();
    await openItemTab(page, t, 'transcript');
    expect(await readMediaState(page)).toMatchObject({ isPlaying: true });
  });

  test('pauses when another screen covers the item', async ({ page, t }) => {
    await launchWithReadyItem(page, t, SHORT_SAMPLE);
    await getExactButton(page, 'Play').click();
    await expect(getExactButton(page, 'Pause')).toBeVisible();
    await getExactButton(page, 'Remove ads').click();
    await expect.poll(() => readMediaState(page)).toMatchObject({ isPlaying: false });
  });

  test('steps through the speeds from 0.75 to 2', async ({ page, t }) => {
    await launchWithReadyItem(page, t);
    for (const rate of [1.25, 1.5, 1.75, 2, 0.75, 1]) {
      await page.getByRole('button', { name: 'Speed' }).click();
      await expect.poll(() => readMediaState(page)).toMatchObject({ rate });
    }
  });

  test('seeks by scrubbing and remembers the position', async ({ page, t }) => {
    const itemId = await launchWithReadyItem(page, t);
    await page.getByRole('slider', { name: 'Playback position' }).click();
    await expect(page.getByTestId('player-position')).toHaveText(/^5:\d\d$/);
    await returnToLibrary(page, t);
    await expect.poll(async () => (await readStoredItems(page))[0]?.playbackPositionMs).toBeGreaterThan(300_000);
    await page.goto(`/item/${itemId}`);
    await expect.poll(async () => (await readMediaState(page)).positionMs).toBeGreaterThan(300_000);
  });
});

test.describe('transcript', () => {
  test('returns to the playing segment after scrolling away', async ({ page, t }) => {
    await page.goto(`/item/${await launchWithReadyItem(page, t)}?startMs=252000`);
    const activeSegment = page.locator('[aria-current=true]');
    await expect(activeSegment).toBeInViewport();
    await activeSegment.hover({ position: { x: 20, y: 20 } });
    await page.mouse.wheel(0, 1200);
    await page.getByRole('button', { name: 'Back to 4:' }).click();
    await expect(activeSegment).toBeInViewport();
  });

  test('offers the way back after a scroll in the frame that shows the playing segment', async ({ page, t }) => {
    await page.goto(`/item/${await launchWithReadyItem(page, t)}?startMs=252000`);
    await page.waitForFunction(() => {
      let scrollView = document.querySelector('[aria-current=true]');
      while (scrollView?.scrollTop === 0) scrollView = scrollView.parentElement;
      scrollView?.scrollBy(0, 1200);
      return scrollView !== null;
    });
    await expect(page.getByRole('button', { name: 'Back to 4:' })).toBeVisible();
  });

  test('opens at the moment and the query of a link', async ({ page, t }) => {
    await page.goto(`/item/${await launchWithReadyItem(page, t)}?startMs=291000&query=algae`);
    await expect(page.locator('[aria-current=true]').getByTestId('search-match')).toBeInViewport();
  });

  test('wraps from the first match to the last', async ({ page, t }) => {
    await launchWithReadyItem(page, t);
    await searchTranscript(page, t, 'algae');
    await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
    await getExactButton(page, 'Previous match').click();
    await expect(page.getByText(/^(\d\d) of \1$/)).toBeVisible();
  });

  test('highlights a phrase across two segments', async ({ page, t }) => {
    await launchWithReadyItem(page, t);
    await searchTranscript(page, t, 'welcome back. Today we');
    await expect(page.getByTestId('search-match')).toHaveText(['welcome back.', 'Today we']);
  });

  test('an edit reaches search and export', async ({ page, t }) => {
    await launchWithReadyItem(page, t);
    await editCurrentSegment(page, t, 'Welcome to the café.');
    await searchTranscript(page, t, 'cafe');
    await expect(page.getByTestId('search-match')).toHaveText('café');
    expect((await exportItem(page, 'SRT')).content).toMatch(/^1\n\S+ --> \S+\nWelcome to the café\.\n/);
  });

  test('an edit can be restored to the original', async ({ page, t }) => {
    await launchWithReadyItem(page, t);
    await editCurrentSegment(page, t, 'Hello.');
    await openSegmentSheet(page, t);
    await getExactButton(page, 'Restore original').click();
    await getExactButton(page, 'Save').click();
    await expect(page.locator('[aria-current=true]')).toHaveText('0:00Good morning, everyone, and welcome back.');
  });
});

test.describe('a video of one sentence', () => {
  test.beforeEach(async ({ page, t, serveFiles }) => {
    await launchAsGuest(page, t);
    const segments = createSegments(['Warm water makes the corals on the reef expel their allergy.']);
    await importSampleLink(page, t, serveFiles(createSubtitledSite('One sentence', 'en', segments)));
  });

  test('is too short for a quiz', async ({ page, t }) => {
    await openItemTab(page, t, 'quiz');
    await getExactButton(page, 'Start quiz').click();
    await expect(page.getByRole('alert')).toContainText('This video is too short');
  });

  test('uses an edit in the next summary', async ({ page, t }) => {
    await editCurrentSegment(page, t, 'Warm water makes the corals on the reef expel their algae.');
    await openItemTab(page, t, 'summary');
    await getExactButton(page, 'Regenerate').click();
    await expect(page.getByText('expel their algae').first()).toBeVisible();
  });
});

test.describe('menu and export', () => {
  test('a new title appears in the Library', async ({ page, t }) => {
    await launchWithReadyItem(page, t, SHORT_SAMPLE);
    await renameItem(page, t, ' Economics, week 3 ');
    await returnToLibrary(page, t);
    await expect(page.getByText('Economics, week 3')).toBeVisible();
  });

  test('exported notes link to the moments of the item', async ({ page, t }) => {
    const itemId = await launchWithReadyItem(page, t, SHORT_SAMPLE);
    await renameItem(page, t, '../a: "b" <i>');
    const { fileName, content } = await exportItem(page, 'Markdown');
    expect(fileName).toBe('a b i.md');
    expect(content).toMatch(
      new RegExp(`## Key points\n\n- \\[\\d:\\d\\d\\]\\(dogear://item/${itemId}\\?startMs=\\d+\\) `),
    );
  });

  test('exported notes keep the stored summary after a translation failed', async ({ page, t }) => {
    await launchWithReadyItem(page, t, SHORT_SAMPLE);
    await failGeneration(page, 'summary', 503, 'translation_unavailable');
    await selectSummaryLanguage(page, t, 'Deutsch');
    await expect(page.getByRole('alert')).toBeVisible();
    expect((await exportItem(page, 'Markdown')).content).toContain('## Key points');
  });

  test('transcribing again without the media says so instead of offering Pro', async ({ page, t }) => {
    const id = crypto.randomUUID();
    await launchAsGuest(page, t);
    await seedItems(page, [{ id, durationSec: 5400 }]);
    await page.goto(`/item/${id}`);
    await selectMenuAction(page, t, 'Transcribe again');
    await expect(page.getByText('needs the recording on this phone')).toBeVisible();
  });

  test('a link opens on its site at the current time', async ({ page, t, context }) => {
    await launchAsGuest(page, t);
    await page.goto(`/item/${await importSampleLink(page, t)}?startMs=252000`);
    await expect(page.getByRole('heading', { name: LONG_SAMPLE })).toBeVisible();
    const [sourcePage] = await Promise.all([
      context.waitForEvent('page'),
      selectMenuAction(page, t, t('item:menu.openSource')),
    ]);
    await expect(sourcePage).toHaveURL(`${SAMPLE_LINK}#t=252`);
  });

  test('transcribing again shows its charge and replaces edits only after a question', async ({ page, t }) => {
    await launchWithReadyItem(page, t, SHORT_SAMPLE);
    await editCurrentSegment(page, t, 'A corrected line.');
    await selectMenuAction(page, t, 'Transcribe again');
    await expect(page.getByRole('dialog')).toContainText('Uses 2 minutes. You have 58 left today.');
    await getExactButton(page, 'Replace my corrections').click();
    await expect(page.getByText('A corrected line.')).toBeHidden();
  });

  test('cancelling a new transcription keeps the edits', async ({ page, t }) => {
    const itemId = await launchWithReadyItem(page, t, SHORT_SAMPLE);
    await editCurrentSegment(page, t, 'A corrected line.');
    await setPreviewOptions(page, { transcriberHoldAtSec: 0 });
    await selectMenuAction(page, t, 'Transcribe again');
    await getExactButton(page, 'Replace my corrections').click();
    await selectMenuAction(page, t, 'Cancel processing');
    await waitForItemStatus(page, itemId, 'ready');
    await expect(page.getByText('A corrected line.')).toBeVisible();
  });

  test('deleting returns to the Library, which offers Undo', async ({ page, t }) => {
    await launchWithReadyItem(page, t, SHORT_SAMPLE);
    await selectMenuAction(page, t, 'Delete');
    await expect(getExactButton(page, 'Undo')).toBeVisible();
  });
});
