import { createFakeSpeechAdapters, createFakeTranscriber } from '@test/fakes/speech';

import { AppError } from '@/lib/appError';
import type { SpeechAdapters } from '@/types/adapters/speech';
import type { FileStore } from '@/types/adapters/storage';
import type { TimedText } from '@/types/item';

import type { PreviewEnvironment } from '../previewEnvironment';

const DEFAULT_WINDOW_SEC = 30;
const DEFAULT_WINDOW_DELAY_MS = 150;
const PLACEHOLDER_INTERVAL_MS = 10_000;
const SAMPLE_NAMES = ['coral-reefs', 'supply-and-demand'];
const CUE_PATTERN = /^(\S+) --> (\S+)\n(.+)$/gm;

/**
 * Reads these preview options:
 * - `transcriberWindowSec`: the audio in one window, 30 s by default. Read at launch.
 * - `transcriberDelayMs`: the time that one window takes.
 * - `transcriberHoldAtSec`: blocks at that media position until the option changes.
 * - `transcriberFailAtSec`: throws `transcription_failed` at that media position.
 * - `transcriberFindsNoSpeech`: returns no segment.
 */
export function createPreviewSpeechAdapters({ apiUrl, options }: PreviewEnvironment, files: FileStore): SpeechAdapters {
  async function findSampleName(uri: string): Promise<string | undefined> {
    const reader = await files.openReader(uri);
    reader.close();
    const sampleSizes = await Promise.all(SAMPLE_NAMES.map((name) => fetchSize(`${apiUrl}/samples/${name}.mp4`)));
    return SAMPLE_NAMES[sampleSizes.indexOf(reader.bytes)];
  }

  async function getSegments(uri: string, durationSec: number): Promise<TimedText[]> {
    if (options.getState().transcriberFindsNoSpeech) return [];
    const sampleName = await findSampleName(uri);
    if (!sampleName) return createPlaceholderSegments(durationSec);
    const response = await fetch(`${apiUrl}/samples/${sampleName}.vtt`);
    return parseCues(await response.text());
  }

  function hasReached(optionName: string, positionMs: number): boolean {
    const positionSec = options.getState()[optionName];
    return typeof positionSec === 'number' && positionMs >= positionSec * 1000;
  }

  function waitForOptionChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = options.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function recognizeWindow(windowStartMs: number): Promise<void> {
    const delayMs = Number(options.getState().transcriberDelayMs ?? DEFAULT_WINDOW_DELAY_MS);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    while (hasReached('transcriberHoldAtSec', windowStartMs)) await waitForOptionChange();
    if (hasReached('transcriberFailAtSec', windowStartMs)) {
      throw new AppError('transcription_failed', `transcriberFailAtSec was reached at ${windowStartMs} ms.`);
    }
  }

  const { recognizer, voiceDetector } = createFakeSpeechAdapters();
  const windowMs = Number(options.getState().transcriberWindowSec ?? DEFAULT_WINDOW_SEC) * 1000;
  return { recognizer, voiceDetector, transcriber: createFakeTranscriber({ getSegments, recognizeWindow, windowMs }) };
}

/** Returns null when the sample server cannot be reached. */
async function fetchSize(url: string): Promise<number | null> {
  return fetch(url)
    .then(async (response) => (await response.blob()).size)
    .catch(() => null);
}

export function parseCues(vtt: string): TimedText[] {
  const parseTime = (time: string): number =>
    Math.round(time.split(':').reduce((seconds, field) => seconds * 60 + Number(field), 0) * 1000);
  return [...vtt.matchAll(CUE_PATTERN)].map(([, start = '', end = '', text = '']) => ({
    startMs: parseTime(start),
    endMs: parseTime(end),
    text,
  }));
}

function createPlaceholderSegments(durationSec: number): TimedText[] {
  const sentences = [
    'This is a sample transcript, because the browser preview has no speech recognition.',
    'On a phone, Dogear transcribes the real words of this recording with Whisper.',
    'Import one of the sample lectures to see its true words in the preview.',
  ];
  const durationMs = durationSec * 1000;
  return Array.from({ length: Math.ceil(durationMs / PLACEHOLDER_INTERVAL_MS) }, (_, index) => ({
    startMs: index * PLACEHOLDER_INTERVAL_MS,
    endMs: Math.min((index + 1) * PLACEHOLDER_INTERVAL_MS, durationMs),
    text: sentences[index % sentences.length] ?? '',
  }));
}
