import type { CalendarSystem } from '../types/date';
import type { CountUnit, LabelStyle, ReminderOffset, RepeatRule } from '../types/dday';
import type { Language, LanguagePreference, SortMode, ThemePreference } from '../types/settings';

export const LABEL_STYLES: readonly LabelStyle[] = ['dday', 'dayN', 'days'];
export const REPEAT_RULES: readonly RepeatRule[] = ['none', 'weekly', 'monthly', 'yearly'];
export const COUNT_UNITS: readonly CountUnit[] = ['days', 'weeksDays', 'yearsMonthsDays'];
export const CALENDAR_SYSTEMS: readonly CalendarSystem[] = [
  'gregorian',
  'chinese',
  'korean',
  'vietnamese',
];
export const REMINDER_OFFSETS: readonly ReminderOffset[] = [0, 1, 3, 7, 30];
export const THEME_PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'dark'];
export const SORT_MODES: readonly SortMode[] = ['manual', 'upcoming'];
export const LANGUAGES: readonly Language[] = [
  'en',
  'ko',
  'ja',
  'zh-Hans',
  'zh-Hant',
  'es',
  'pt',
  'vi',
  'id',
];
export const LANGUAGE_PREFERENCES: readonly LanguagePreference[] = ['system', ...LANGUAGES];
