import { getCalendars, getLocales } from 'expo-localization';

import type { Clock, LocaleSource } from '../types/device';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  // Hermes caches its own time zone, which is therefore only the fallback.
  getTimeZone: () =>
    getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const localeSource: LocaleSource = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  // expo-localization numbers Sunday as 1.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
