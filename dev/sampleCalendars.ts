import type { CalendarSource } from '../src/types/calendarImport';
import { addDays, getLocalDate } from '../src/utils/localDate';
import { createFakeCalendarSource } from '../test/fakes/calendarSource';

const CALENDARS = [
  { id: 'personal', title: 'Personal', accountName: 'Sample account' },
  { id: 'work', title: 'Work', accountName: 'Sample account' },
];

const EVENTS = [
  {
    id: 'concert',
    calendarId: 'personal',
    title: 'Concert at Café Azul',
    dayOffsets: [12],
    notes: '<p>Doors open at 7</p><p>Row F &amp; G</p>',
  },
  {
    id: 'book-club',
    calendarId: 'personal',
    title: 'Book club',
    dayOffsets: [-25, 3, 31],
    notes: null,
  },
  {
    id: 'marathon',
    calendarId: 'personal',
    title: 'Half marathon',
    dayOffsets: [96],
    notes: 'Bib pickup the day before',
  },
  { id: 'move', calendarId: 'personal', title: 'Moving day', dayOffsets: [-140], notes: null },
  { id: 'launch', calendarId: 'work', title: 'Product launch', dayOffsets: [45], notes: null },
  {
    id: 'first-day',
    calendarId: 'work',
    title: 'First day at the studio',
    dayOffsets: [-300],
    notes: null,
  },
];

export function createSampleCalendarSource(epochMs: number): CalendarSource {
  const today = getLocalDate(epochMs, 'UTC');
  const occurrences = EVENTS.flatMap(({ dayOffsets, ...event }) =>
    dayOffsets.map((dayOffset) => ({
      ...event,
      allDay: true,
      startDate: `${addDays(today, dayOffset)}T00:00:00.000Z`,
    })),
  );
  return createFakeCalendarSource(CALENDARS, occurrences);
}
