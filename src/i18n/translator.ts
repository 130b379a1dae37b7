// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../types/settings';
import { memoizeByKey } from '../utils/memoize';
import en from './locales/en.json';
import es from './locales/es.json';
import id from './locales/id.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import pt from './locales/pt.json';
import vi from './locales/vi.json';
import zhHans from './locales/zh-Hans.json';
import zhHant from './locales/zh-Hant.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface Translator {
  language: Language;
  t: TFunction;
}

const TRANSLATIONS: Record<Language, object> = {
  en,
  ko,
  ja,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  es,
  pt,
  vi,
  id,
};

/** Each language has one immutable instance, so screens, widgets and reminders share no mutable state. */
export const getI18n = memoizeByKey((language: Language) => {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The built-in formatter creates and retains one Intl.NumberFormat for each distinct count.
  const numberFormat = new Intl.NumberFormat(language);
  i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return i18n;
});

export const getTranslator = memoizeByKey((language: Language): Translator => ({
  language,
  t: getI18n(language).getFixedT(language),
}));
