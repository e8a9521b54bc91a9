import type { components } from './api.gen';

export type LanguageCode = components['schemas']['Language'];

/** The languages of summaries, quizzes and captions, each under its native name. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  ja: '日本語',
  ko: '한국어',
  zh: '中文',
  sv: 'Svenska',
  da: 'Dansk',
  no: 'Norsk',
  fi: 'Suomi',
  el: 'Ελληνικά',
};

export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES) as LanguageCode[];

export const UI_LANGUAGE_CODES = ['en', 'de', 'es'] as const;
export type UiLanguageCode = (typeof UI_LANGUAGE_CODES)[number];

export function isLanguageCode(code: string): code is LanguageCode {
  return code in LANGUAGE_NAMES;
}

/** Returns the native name, or the upper-case code for speech outside the 26 languages. */
export function getLanguageName(code: string): string {
  return isLanguageCode(code) ? LANGUAGE_NAMES[code] : code.toUpperCase();
}
