import type { NoteReader, NoteRepository } from '@/db/noteRepository';
import type { Item } from '@/types/item';
import type { Summary } from '@/types/notes';

import type { CoreServices } from '../core';
import type { TranscriptSync } from './transcriptSync';

export interface SummaryService extends NoteReader<Summary> {
  /** Replaces the stored summary in `lang`, and only on success. */
  create(itemId: string, lang: string, options?: { regenerate?: boolean; signal?: AbortSignal }): Promise<Summary>;
}

export function createSummaryService(
  { api }: CoreServices,
  repository: NoteRepository<Summary>,
  transcriptSync: TranscriptSync,
): SummaryService {
  return {
    store: repository.store,
    list: repository.list,
    async create(itemId, lang, { regenerate, signal } = {}) {
      const { result, transcriptVersion } = await transcriptSync.runGeneration(itemId, () =>
        api.createSummary(itemId, { lang, regenerate }, signal),
      );
      // The language is the ID, so that an item has one summary a language.
      const summary = { ...result, id: lang, lang, itemId, transcriptVersion, createdAt: Date.now() };
      await repository.put(summary);
      return summary;
    },
  };
}

export function isSummaryOutdated(summary: Summary, item: Item): boolean {
  return summary.transcriptVersion < item.transcriptVersion;
}

/** Returns the language to show first: `defaultLang`, unless only other languages are stored. */
export function selectInitialLang(summaries: Summary[], defaultLang: string): string {
  return summaries.some(({ lang }) => lang === defaultLang) ? defaultLang : (summaries.at(-1)?.lang ?? defaultLang);
}
