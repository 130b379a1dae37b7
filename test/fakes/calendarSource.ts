import type { CalendarEvent, CalendarSource, DeviceCalendar } from '../../src/types/calendarImport';

export interface FakeCalendarSource extends CalendarSource {
  /** A request turns `undetermined` into `granted`, and leaves `denied` as it is. */
  permission: 'undetermined' | 'granted' | 'denied';
}

export function createFakeCalendarSource(
  calendars: DeviceCalendar[],
  events: CalendarEvent[],
): FakeCalendarSource {
  function assertGranted(): void {
    if (source.permission !== 'granted')
      throw new Error(`permission must be granted, received ${source.permission}`);
  }

  const source: FakeCalendarSource = {
    permission: 'undetermined',
    hasPermission: async () => source.permission === 'granted',
    requestPermission: async () => {
      if (source.permission === 'undetermined') source.permission = 'granted';
      return source.permission === 'granted';
    },
    listCalendars: async () => {
      assertGranted();
      return calendars;
    },
    listEvents: async (calendarId, startEpochMs, endEpochMs) => {
      assertGranted();
      return events.filter((event) => {
        const epochMs = Date.parse(event.startDate);
        return event.calendarId === calendarId && epochMs >= startEpochMs && epochMs <= endEpochMs;
      });
    },
  };
  return source;
}
