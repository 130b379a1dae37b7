import type { CalendarEvent } from '../types/calendarImport';
import type { LocalDate } from '../types/date';
import type { DevicePlatform } from '../types/device';
import { getLocalDate } from './localDate';

export function getEventLocalDate(
  { startDate, allDay }: Pick<CalendarEvent, 'startDate' | 'allDay'>,
  platform: DevicePlatform,
  timeZone: string,
): LocalDate {
  // An all-day event starts at UTC midnight on Android and at local midnight on iOS.
  const eventTimeZone = allDay && platform === 'android' ? 'UTC' : timeZone;
  return getLocalDate(Date.parse(startDate), eventTimeZone);
}
