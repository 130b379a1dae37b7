import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import type { CalendarSource } from '../types/calendarImport';

// On Android, expo-calendar's own permission calls also require WRITE_CALENDAR.
const READ_PERMISSION = 'android.permission.READ_CALENDAR';

/** The code points of the digit zero in Arabic, Persian, Devanagari, Bengali, Tibetan and Burmese. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040];

/** On Android, expo-calendar writes an ISO instant with the digits of the phone's locale. */
function convertToAsciiDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const offsets = ZERO_CODE_POINTS.map((codePoint) => character.charCodeAt(0) - codePoint);
    return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
  });
}

export const calendarSource: CalendarSource = {
  hasPermission: async () =>
    Platform.OS === 'android'
      ? PermissionsAndroid.check(READ_PERMISSION)
      : (await getCalendarPermissions()).granted,

  requestPermission: async () =>
    Platform.OS === 'android'
      ? (await PermissionsAndroid.request(READ_PERMISSION)) === 'granted'
      : (await requestCalendarPermissions()).granted,

  listCalendars: async () => {
    // Without the entity type, iOS also requires the reminders permission.
    const calendars = await getCalendars(EntityTypes.EVENT);
    // Android returns no events for a hidden calendar, and a title can be null there.
    return calendars
      .filter(({ isVisible }) => isVisible !== false)
      .map(({ id, title, source }) => ({
        id,
        title: title ?? source?.name ?? '',
        accountName: source?.name ?? null,
      }));
  },

  listEvents: async (calendarId, startEpochMs, endEpochMs) => {
    const events = await listEvents([calendarId], new Date(startEpochMs), new Date(endEpochMs));
    return events.map(({ id, title, startDate, allDay, notes }) => ({
      id,
      calendarId,
      title: title ?? null,
      startDate: convertToAsciiDigits(String(startDate)),
      allDay,
      notes: notes ?? null,
    }));
  },
};
