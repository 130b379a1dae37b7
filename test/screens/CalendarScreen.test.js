import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDDay, buildDDays } from '../support/builders';
import { advanceTimers, renderApp, returnToForeground } from '../support/renderApp';
import { getButton, jumpToMonth } from '../support/screenActions';
import { enterText, getRowTitles, pressButton, selectOption } from '../support/userActions';

async function openCalendar(ddays = []) {
  const device = await renderApp({ ddays });
  await pressButton('Calendar');
  return device;
}

function getMonthTitle() {
  return screen.getByHintText('Choose month and year').props.accessibilityLabel;
}

function getSelectedDayLabel() {
  return screen.getByRole('button', { selected: true }).props.accessibilityLabel;
}

function swipeGrid(translationX, finalState = State.END) {
  const events = [State.BEGAN, State.ACTIVE, finalState].map((state) => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), events));
  return advanceTimers();
}

/** Returns the index of `element` among the seven columns of its row. */
function getColumnIndex(element) {
  const { children } = element.parent;
  return children.length === 7 ? children.indexOf(element) : getColumnIndex(element.parent);
}

describe('paging', () => {
  test.each([
    ['Next month', 'February 2027', () => pressButton('Next month')],
    ['Previous month', 'December 2026', () => pressButton('Previous month')],
    ['a left swipe', 'February 2027', () => swipeGrid(-100)],
    ['a right swipe', 'December 2026', () => swipeGrid(100)],
    ['a swipe that returns to its start', 'January 2027', () => swipeGrid(-5)],
    ['a swipe that the system cancels', 'January 2027', () => swipeGrid(-100, State.CANCELLED)],
  ])('%s in January 2027 shows %s', async (_action, expectedTitle, runAction) => {
    await openCalendar();

    await runAction();

    expect(getMonthTitle()).toBe(expectedTitle);
  });

  test.each([
    ['1900', 'Jan', 'Previous month', 100, 'Monday, January 1, 1900'],
    ['2100', 'Dec', 'Next month', -100, 'Wednesday, December 1, 2100'],
  ])('stops at %s %s', async (year, month, buttonName, translationX, expectedDayLabel) => {
    await openCalendar();

    await jumpToMonth(year, month);
    await swipeGrid(translationX);

    expect(getButton(buttonName)).toBeDisabled();
    expect(getSelectedDayLabel()).toBe(expectedDayLabel);
  });

  test('Today returns from another month and selects today', async () => {
    await openCalendar();
    await pressButton('Next month');

    await pressButton('Today');

    expect(getSelectedDayLabel()).toBe('Thursday, January 7, 2027, Today');
  });

  test('the selection follows today into a new month', async () => {
    const device = await openCalendar();

    device.clock.setInstant('2027-02-01T00:00:00Z');
    await returnToForeground(device);

    expect(getSelectedDayLabel()).toBe('Monday, February 1, 2027, Today');
  });
});

test.each([
  [0, 5],
  [1, 4],
  [6, 6],
])(
  'with firstWeekday %i, the Friday heading and Friday 1 January are at column index %i',
  async (firstWeekday, expectedIndex) => {
    const device = await openCalendar();

    device.localeSource.getFirstWeekday.mockReturnValue(firstWeekday);
    await returnToForeground(device);

    expect(getColumnIndex(screen.getByText('Fri', { includeHiddenElements: true }))).toBe(
      expectedIndex,
    );
    expect(getColumnIndex(getButton('Friday, January 1, 2027'))).toBe(expectedIndex);
  },
);

test.each([
  [{ date: '2027-01-31' }, [31]],
  [{ date: '2026-01-12' }, []],
  [{ date: '2027-01-12', repeatRule: 'weekly' }, [12, 19, 26]],
  [{ date: '2026-11-01', repeatRule: 'monthly' }, [1]],
  [{ date: '2026-01-28', repeatRule: 'yearly', calendarSystem: 'chinese' }, [17]],
])('a D-day with %j marks the days %j of January 2027', async (ddayFields, expectedDays) => {
  await openCalendar([buildDDay(ddayFields)]);

  const dots = screen.queryAllByTestId('day-dot');
  expect(dots).toHaveLength(expectedDays.length);
  expectedDays.forEach((day, index) =>
    expect(getButton(new RegExp(`January ${day}, 2027, 1 D-day$`))).toContainElement(dots[index]),
  );
});

describe('a day with two D-days', () => {
  beforeEach(async () => {
    await openCalendar([...buildDDays(['A', 'B']), buildDDay({ date: '2027-01-13' })]);
    await pressButton('Tuesday, January 12, 2027, 2 D-days');
  });

  test('lists only those two, and the List lists all', async () => {
    expect(getRowTitles()).toEqual(['A', 'B']);

    await pressButton('List');
    expect(getRowTitles()).toEqual(['A', 'B', 'Exam']);
  });

  test('opens Detail from a row, whose Delete returns to the List', async () => {
    await pressButton(/^B,/);
    await pressButton('Delete');

    expect(getRowTitles()).toEqual(['A', 'Exam']);
  });

  test('passes its date to the Editor from the add button', async () => {
    await pressButton('Add D-day');

    expect(getButton(/^Date, Tue, Jan 12, 2027/)).toBeVisible();
  });
});

describe('an empty day', () => {
  beforeEach(() => openCalendar());

  test('creates a D-day on its date after a long press, and lists it', async () => {
    fireEvent(getButton('Wednesday, January 20, 2027'), 'longPress');
    enterText('Name', 'Trip');
    await pressButton('Save');

    expect(getSelectedDayLabel()).toBe('Wednesday, January 20, 2027, 1 D-day');
    expect(getRowTitles()).toEqual(['Trip']);
  });

  test('offers Add with its date when it is selected', async () => {
    await pressButton('Wednesday, January 20, 2027');
    expect(screen.getByText('No D-days on this day')).toBeVisible();

    await pressButton('Add');
    expect(getButton(/^Date, Wed, Jan 20, 2027/)).toBeVisible();
  });
});

test('a theme change repaints the mounted grid', async () => {
  await openCalendar();
  expect(screen.getByText('20')).toHaveStyle({ color: '#2C2C2C' });

  await pressButton('Settings');
  await selectOption('Theme', 'Dark');
  await pressButton('Back');

  expect(screen.getByText('20')).toHaveStyle({ color: '#F5F5F5' });
});

test('a change to Spanish translates the month and the weekdays', async () => {
  const device = await openCalendar();

  device.localeSource.getLanguageTags.mockReturnValue(['es-MX']);
  await returnToForeground(device);

  expect(screen.getByText('enero de 2027')).toBeVisible();
  expect(screen.getByText('vie', { includeHiddenElements: true })).toBeOnTheScreen();
});
