import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import { ko } from './ko';

const LANGUAGE_STORAGE_KEY = 'siteround-console-language';

export const LANGUAGE_NAMES = { en: 'English', ko: '한국어' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Starts in the language last selected, or else in the browser's. */
export function createI18n(): I18n {
  const languageTag =
    localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? navigator.language;
  const i18n = createInstance();
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  void i18n.init({
    lng: languageTag.split('-')[0] === 'ko' ? 'ko' : 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React escapes interpolated values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function selectLanguage(i18n: I18n, language: string): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}
