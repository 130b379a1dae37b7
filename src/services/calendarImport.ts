import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import type { CalendarEvent, DeviceCalendar, ImportCandidate } from '../types/calendarImport';
import type { LocalDate } from '../types/date';
import type { DDayDraft } from '../types/dday';
import type { DeviceServices } from '../types/device';
import { createEmptyDraft } from '../utils/ddayDraft';
import { getEventLocalDate } from '../utils/eventDate';
import { convertHtmlToText } from '../utils/htmlText';
import { addMonths, getToday, getZonedInstant, isSupportedDate } from '../utils/localDate';
import { sortUpcomingFirst } from '../utils/ordering';
import {
  normalizeForSearch,
  normalizeMultilineText,
  normalizeSingleLineText,
  truncateGraphemes,
} from '../utils/text';

export interface CalendarContents {
  calendars: DeviceCalendar[];
  /** Upcoming events ascending, then past events descending. */
  candidates: ImportCandidate[];
}

function createCandidate(
  event: CalendarEvent,
  date: LocalDate,
  untitledText: string,
): ImportCandidate {
  const fullTitle = normalizeSingleLineText(event.title ?? '') || untitledText;
  return {
    eventId: event.id,
    calendarId: event.calendarId,
    title: truncateGraphemes(fullTitle, MAX_TITLE_LENGTH).trimEnd(),
    date,
    notes: event.notes ?? '',
    searchText: normalizeForSearch(fullTitle),
  };
}

/** Reads every calendar's events from one year before today to one year after it. */
export async function readCalendarContents(
  device: DeviceServices,
  untitledText: string,
): Promise<CalendarContents> {
  const { calendarSource, clock, platform } = device;
  const timeZone = clock.getTimeZone();
  const today = getToday(clock);
  const startEpochMs = getZonedInstant(addMonths(today, -12), '00:00', timeZone);
  const endEpochMs = getZonedInstant(addMonths(today, 12), '23:59', timeZone);

  const calendars = await calendarSource.listCalendars();
  const eventLists = await Promise.all(
    calendars.map(({ id }) => calendarSource.listEvents(id, startEpochMs, endEpochMs)),
  );
  const occurrences = eventLists
    .flat()
    .map((event) => ({ event, date: getEventLocalDate(event, platform, timeZone) }))
    .filter(({ date }) => isSupportedDate(date));

  // In this order, the first occurrence of a recurring event is its next one, else its latest.
  const candidatesById = new Map<string, ImportCandidate>();
  for (const { event, date } of sortUpcomingFirst(
    occurrences,
    (occurrence) => occurrence.date,
    today,
  )) {
    if (!candidatesById.has(event.id)) {
      candidatesById.set(event.id, createCandidate(event, date, untitledText));
    }
  }
  return { calendars, candidates: [...candidatesById.values()] };
}

export function convertCandidateToDraft({ title, date, notes }: ImportCandidate): DDayDraft {
  const note = normalizeMultilineText(convertHtmlToText(notes)).trim();
  return { ...createEmptyDraft(date), title, note: truncateGraphemes(note, MAX_NOTE_LENGTH) };
}
