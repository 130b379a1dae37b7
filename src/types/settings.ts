import type { LocalTime } from './date';
import type { LabelStyle } from './dday';

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = 'system' | ColorScheme;
export type Language = 'en' | 'ko' | 'ja' | 'zh-Hans' | 'zh-Hant' | 'es' | 'pt' | 'vi' | 'id';
export type LanguagePreference = 'system' | Language;
export type SortMode = 'manual' | 'upcoming';

export interface CountDefaults {
  defaultLabelStyle: LabelStyle;
  defaultCountFromOne: boolean;
}

export interface Settings extends CountDefaults {
  theme: ThemePreference;
  language: LanguagePreference;
  sortMode: SortMode;
  reminderTime: LocalTime;
  /** The ISO instant at which this phone last created a backup file. */
  lastBackupAt: string | null;
}
