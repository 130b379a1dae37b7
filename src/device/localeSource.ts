import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSource } from '../types/device';

export const localeSource: LocaleSource = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  // expo-localization numbers Sunday as 1.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
