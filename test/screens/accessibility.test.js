import { listAccessibilityViolations } from '../support/accessibilityAudit';
import {
  buildDDay,
  buildEvent,
  buildNumberedDDays,
  buildPhoto,
  buildWidgetConfig,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const DEVICE_OPTIONS = {
  ddays: [
    buildDDay({
      ...buildPhoto(),
      date: '2026-01-28',
      note: 'Room 4',
      repeatRule: 'yearly',
      calendarSystem: 'chinese',
      reminderOffsets: [0],
      sourceEventId: 'imported',
    }),
    ...buildNumberedDDays(12),
  ],
  widgets: [buildWidgetConfig({ layout: 'textOnPhoto' })],
  events: [buildEvent(), buildEvent({ id: 'imported' })],
};

describe.each(['light', 'dark'])('in the %s theme', (theme) => {
  test.each([
    ['the List', []],
    ['the sort options', [/^Sort,/]],
    ['the Calendar', ['Calendar', /January 17,/]],
    ['Detail', [/^Exam,/]],
    ['the Editor', [/^Exam,/, 'Edit']],
    ['the date picker', ['Add D-day', /^Date,/]],
    ['the Photo Framer', [/^Exam,/, 'Edit', 'Adjust']],
    ['Import', ['Import from calendar']],
    ['Settings', ['Settings']],
    ['About', ['Settings', 'About']],
    ['the licenses', ['Settings', 'About', 'Open-source licenses']],
    ['the time picker', ['Settings', /^Reminder time,/]],
    ['Backup', ['Settings', 'Backup and restore']],
    ['Widgets', ['Settings', 'Widgets']],
    ['the Widget Editor', ['Settings', 'Widgets', 'Exam']],
    ['the D-day chooser', ['Settings', 'Widgets', 'Exam', /^D-day,/]],
  ])(
    '%s has labelled 44-point controls with roles, and a text contrast of 4.5',
    async (_screenName, buttonNames) => {
      await renderApp({ ...DEVICE_OPTIONS, settings: { theme } });

      for (const buttonName of buttonNames) await pressButton(buttonName);

      expect(listAccessibilityViolations()).toEqual([]);
    },
  );
});
