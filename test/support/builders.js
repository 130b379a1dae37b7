import { DEFAULT_FRAMING } from '../../src/constants/photo';
import { DEFAULT_WIDGET_STYLE } from '../../src/constants/widget';
import { createEmptyDraft } from '../../src/utils/ddayDraft';

const TIMESTAMP = '2025-01-01T00:00:00.000Z';

export function buildDDay(fields) {
  return {
    ...createEmptyDraft('2027-01-12'),
    id: 'exam',
    title: 'Exam',
    sourceEventId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** Returns one D-day for each title, with the title as its id. */
export function buildDDays(titles, fields) {
  return titles.map((title) => buildDDay({ id: title, title, ...fields }));
}

/** Returns D-days titled Item-0, Item-1 and so on. */
export function buildNumberedDDays(ddayCount, fields) {
  return buildDDays(
    Array.from({ length: ddayCount }, (_, index) => `Item-${index}`),
    fields,
  );
}

export function buildPhoto(fields) {
  return {
    photoUri: 'photos/stored.jpg',
    photoWidth: 1600,
    photoHeight: 1200,
    ...DEFAULT_FRAMING,
    ...fields,
  };
}

export function buildWidgetConfig(fields) {
  return {
    ...DEFAULT_WIDGET_STYLE,
    widgetId: '1',
    ddayId: 'exam',
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildEvent(fields) {
  return {
    id: 'event-1',
    calendarId: 'personal',
    title: 'Concert',
    startDate: '2027-02-01T19:00:00.000Z',
    allDay: false,
    notes: null,
    ...fields,
  };
}
