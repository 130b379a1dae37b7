import { getCalendars } from 'expo-localization';

import type { Clock } from '../types/device';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  // Hermes caches its own time zone, which is therefore only the fallback.
  getTimeZone: () =>
    getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
