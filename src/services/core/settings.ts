import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { RecordStore } from '@/db/recordTable';
import { isLanguageCode, LANGUAGE_CODES, UI_LANGUAGE_CODES } from '@/types/language';
import type { ReadonlyStore } from '@/types/store';

const SETTINGS_ID = 'device';

const settingsSchema = z.object({
  /** The language of a new item's first summary. */
  defaultLang: z.enum(LANGUAGE_CODES),
  /** Null follows the phone's language. */
  uiLang: z.enum(UI_LANGUAGE_CODES).nullable(),
  captionLang: z.enum(LANGUAGE_CODES),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
  reset(): Promise<void>;
}

export async function loadSettings(records: RecordStore, preferredLanguages: string[]): Promise<SettingsService> {
  const table = records.openTable('settings', settingsSchema);
  const phoneLang = preferredLanguages.find(isLanguageCode) ?? 'en';
  const defaults: Settings = { defaultLang: phoneLang, uiLang: null, captionLang: phoneLang };
  const storedSettings = await table.get(SETTINGS_ID);
  const store = createStore<Settings>(() => storedSettings ?? defaults);

  return {
    store,
    async update(changes) {
      store.setState(changes);
      await table.put(SETTINGS_ID, store.getState());
    },
    async reset() {
      await table.delete(SETTINGS_ID);
      store.setState(defaults);
    },
  };
}
