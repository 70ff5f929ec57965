// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import { ko } from './ko';

export type Language = 'en' | 'ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getSupportedLanguage(languageTag: string): Language {
  return languageTag.split('-')[0] === 'ko' ? 'ko' : 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
