import type { LocalDate } from './date';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string | null;
}

export interface CalendarEvent {
  /** Shared by all occurrences of a recurring event. */
  id: string;
  calendarId: string;
  title: string | null;
  /** An ISO instant. */
  startDate: string;
  allDay: boolean;
  /** Plain text or HTML. */
  notes: string | null;
}

export interface CalendarSource {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  listEvents(
    calendarId: string,
    startEpochMs: number,
    endEpochMs: number,
  ): Promise<CalendarEvent[]>;
}

export interface ImportCandidate {
  eventId: string;
  calendarId: string;
  title: string;
  date: LocalDate;
  /** Plain text or HTML, of any length. */
  notes: string;
  /** `title`, normalized by `normalizeForSearch`. */
  searchText: string;
}
