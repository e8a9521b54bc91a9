import type { ApiClient } from '@/api/apiClient';
import { AppError } from '@/lib/appError';
import type { LanguageCode } from '@/types/language';

import type { RecognizedLine } from './lineRecognizer';

/** While a request is in flight, only this many of the newest lines wait for the next one. */
const MAX_WAITING_LINES = 3;
const REQUEST_TIMEOUT_CHUNKS = 4;
/** The API's limit for one text. */
const MAX_TEXT_LENGTH = 1000;

interface LineTranslatorOptions {
  api: Pick<ApiClient, 'translateChunks'>;
  getTargetLang(): LanguageCode;
  /** `translation` is null when the line was dropped or its request failed. */
  onResult(line: RecognizedLine, translation: string | null): void;
  onError(error: unknown): void;
  signal: AbortSignal;
}

interface LineTranslator {
  /** Replaces a waiting line with the same ID. */
  submitLine(line: RecognizedLine): void;
  /** Called for each chunk of audio, which is the clock of the request timeout. */
  advanceClock(): void;
}

/** Keeps one request in flight, so that translations arrive in order and a slow server gets no backlog. */
export function createLineTranslator(options: LineTranslatorOptions): LineTranslator {
  const { api, getTargetLang, onResult, onError, signal } = options;
  let waitingLines: RecognizedLine[] = [];
  let request: { lines: RecognizedLine[]; controller: AbortController; ageChunks: number } | null = null;
  signal.addEventListener('abort', () => request?.controller.abort());

  function sendWaitingLines(): void {
    if (request || waitingLines.length === 0 || signal.aborted) return;
    const lines = waitingLines.splice(0);
    const controller = new AbortController();
    request = { lines, controller, ageChunks: 0 };
    const body = { chunks: lines.map(({ text }) => text.slice(0, MAX_TEXT_LENGTH)), targetLang: getTargetLang() };
    api.translateChunks(body, controller.signal).then(
      ({ chunks }) => !controller.signal.aborted && finishRequest(chunks),
      (error: unknown) => !controller.signal.aborted && failRequest(error),
    );
  }

  function finishRequest(translations: string[]): void {
    request?.lines.forEach((line, index) => onResult(line, translations[index] ?? null));
    request = null;
    sendWaitingLines();
  }

  function failRequest(error: unknown): void {
    onError(error);
    finishRequest([]);
  }

  return {
    submitLine(line) {
      waitingLines = [...waitingLines.filter(({ id }) => id !== line.id), line];
      for (const staleLine of waitingLines.splice(0, waitingLines.length - MAX_WAITING_LINES))
        onResult(staleLine, null);
      sendWaitingLines();
    },
    advanceClock() {
      if (!request || ++request.ageChunks < REQUEST_TIMEOUT_CHUNKS) return;
      request.controller.abort();
      failRequest(new AppError('timeout', `No translation arrived within ${REQUEST_TIMEOUT_CHUNKS} chunks of audio.`));
    },
  };
}
