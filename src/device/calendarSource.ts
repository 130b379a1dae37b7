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
    return calendars.map(({ id, title, source }) => ({
      id,
      title,
      accountName: source?.name ?? null,
    }));
  },

  listEvents: async (calendarId, startEpochMs, endEpochMs) => {
    const events = await listEvents([calendarId], new Date(startEpochMs), new Date(endEpochMs));
    return events.map(({ id, title, startDate, allDay, notes }) => ({
      id,
      calendarId,
      title: title ?? null,
      startDate: new Date(startDate).toISOString(),
      allDay,
      notes: notes ?? null,
    }));
  },
};
