import type { DateParts } from '../types/date';
import type { Language } from '../types/settings';

interface LanguageInfo {
  nativeName: string;
  /** The order of the date picker's columns. */
  dateOrder: readonly (keyof DateParts)[];
}

const YEAR_FIRST = ['year', 'month', 'day'] as const;
const DAY_FIRST = ['day', 'month', 'year'] as const;

export const LANGUAGE_INFO: Record<Language, LanguageInfo> = {
  en: { nativeName: 'English', dateOrder: ['month', 'day', 'year'] },
  ko: { nativeName: '한국어', dateOrder: YEAR_FIRST },
  ja: { nativeName: '日本語', dateOrder: YEAR_FIRST },
  'zh-Hans': { nativeName: '简体中文', dateOrder: YEAR_FIRST },
  'zh-Hant': { nativeName: '繁體中文', dateOrder: YEAR_FIRST },
  es: { nativeName: 'Español', dateOrder: DAY_FIRST },
  pt: { nativeName: 'Português', dateOrder: DAY_FIRST },
  vi: { nativeName: 'Tiếng Việt', dateOrder: DAY_FIRST },
  id: { nativeName: 'Bahasa Indonesia', dateOrder: DAY_FIRST },
};
