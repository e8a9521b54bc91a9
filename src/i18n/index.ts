import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { UI_LANGUAGE_CODES, type UiLanguageCode } from '@/types/language';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(lang: UiLanguageCode): I18n {
  const i18n = createInstance();
  // With inline resources and `initAsync: false`, `init` completes before it returns.
  void i18n.init({
    lng: lang,
    resources: { en, de, es },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Returns `chosenLang`, or else the first of the phone's languages that the interface is translated into. */
export function selectUiLanguage(chosenLang: UiLanguageCode | null, preferredLanguages: string[]): UiLanguageCode {
  const isSupported = (code: string): code is UiLanguageCode => UI_LANGUAGE_CODES.some((uiLang) => uiLang === code);
  return chosenLang ?? preferredLanguages.find(isSupported) ?? 'en';
}
