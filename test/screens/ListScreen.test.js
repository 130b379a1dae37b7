import { fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { buildDDay, buildDDays, buildNumberedDDays, buildPhoto } from '../support/builders';
import { scrollList } from '../support/listScrolling';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { dropRow, getButton, runAccessibilityAction } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { enterText, getRowTitles, pressButton, selectOption } from '../support/userActions';

function readStoredOrder({ database }) {
  return database.queryRows('SELECT id, sortOrder, updatedAt FROM DDay ORDER BY sortOrder');
}

function queryDragHandles() {
  return screen.queryAllByRole('button', { name: /^Reorder/ });
}

/** Runs `action` between the start and the end of a touch on the list, with its pan gesture. */
async function touchList(action) {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  for (const runStep of [gesture.handlers.onTouchesDown, action, gesture.handlers.onTouchesUp]) {
    runStep(gesture);
    await advanceTimers(100);
  }
}

describe('a row on 2027-01-07', () => {
  test('is read with its count in days, its date and its first non-blank note line', async () => {
    await renderApp({ ddays: [buildDDay({ note: '\nRoom 4\nBring ID' })] });

    expect(getButton('Exam, 5 days left, Jan 12, 2027, Room 4')).toHaveTextContent(/D-5/);
  });

  test.each([
    [{ date: '1900-01-01' }, ['D+46392', 'Jan 1, 1900']],
    [{ date: '1900-01-01', labelStyle: 'days' }, ['46,392 days']],
    [{ date: '2027-01-08', labelStyle: 'days' }, ['1 day left']],
    [{ date: '2026-12-31', repeatRule: 'weekly' }, ['D-Day', 'Jan 7, 2027']],
    [{ date: '2026-01-06', repeatRule: 'monthly' }, ['D-30', 'Feb 6, 2027']],
    [{ date: '2024-02-29', repeatRule: 'yearly' }, ['D-52', 'Feb 28, 2027']],
    [{ date: '2026-03-01', repeatRule: 'yearly', labelStyle: 'dayN' }, ['Day 312', 'Mar 1, 2027']],
    [
      { date: '2026-02-17', repeatRule: 'yearly', calendarSystem: 'korean' },
      ['D-31', 'Feb 7, 2027', 'Lunar Month 1, Day 1'],
    ],
    [
      { date: '2025-11-07', countUnit: 'yearsMonthsDays', repeatRule: 'yearly' },
      ['1 year 2 months'],
    ],
    [{ date: '2026-12-16', countUnit: 'weeksDays', countFromOne: true }, ['3 weeks 1 day']],
    [{ date: '2027-01-21', countUnit: 'weeksDays' }, ['2 weeks left']],
  ])('with %j shows %j', async (ddayFields, expectedTexts) => {
    await renderApp({ ddays: [buildDDay(ddayFields)] });

    for (const text of expectedTexts)
      expect(within(getButton(/^Exam,/)).getByText(text)).toBeVisible();
  });

  test('loads its photo from the new path after the document directory moves', async () => {
    const device = await renderApp({ ddays: [buildDDay(buildPhoto())] });

    device.fileStore.moveRootDirectory();
    await restartApp(device);

    expect(screen.getByTestId('framed-image').props.source).toEqual([
      { uri: expect.stringMatching(/\/moved\/photos\/stored\.jpg$/) },
    ]);
  });
});

describe('with the rows A, B and C', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ ddays: buildDDays(['A', 'B', 'C']) });
  });

  test('a new D-day goes to the top', async () => {
    await pressButton('Add D-day');
    enterText('Name', 'D');
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['D', 'A', 'B', 'C']);
  });

  test('touching a drag handle plays a haptic', () => {
    fireEvent(getButton('Reorder B'), 'pressIn');

    expect(device.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test.each([0, 150])(
    'rows stay tappable after a swipe by %i and a tap on a drag handle',
    async (translationY) => {
      await touchList((gesture) => fireGestureHandler(gesture, [{ translationY }]));
      await touchList(() => fireEvent(getButton('Reorder B'), 'pressIn'));

      await pressButton(/^A,/);

      expect(screen.getByRole('header', { name: 'A' })).toBeVisible();
    },
  );

  test('a drop rewrites sortOrder from 0, and does not change updatedAt', async () => {
    await dropRow(0, 2);

    const updatedAt = '2025-01-01T00:00:00.000Z';
    expect(getRowTitles()).toEqual(['B', 'C', 'A']);
    expect(readStoredOrder(device)).toEqual([
      { id: 'B', sortOrder: 0, updatedAt },
      { id: 'C', sortOrder: 1, updatedAt },
      { id: 'A', sortOrder: 2, updatedAt },
    ]);
  });

  test('a drop whose write fails keeps the order and shows a toast', async () => {
    failDatabaseWrite(device);

    await dropRow(0, 2);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save");
    expect(getRowTitles()).toEqual(['A', 'B', 'C']);
  });

  test.each([
    ['Move up', 'B', ['B', 'A', 'C']],
    ['Move down', 'B', ['A', 'C', 'B']],
    ['Move up', 'A', ['A', 'B', 'C']],
    ['Move down', 'C', ['A', 'B', 'C']],
  ])('the screen-reader action %s on %s gives %j', async (actionLabel, title, expectedTitles) => {
    await runAccessibilityAction(getButton(`Reorder ${title}`), actionLabel);

    expect(getRowTitles()).toEqual(expectedTitles);
  });

  test('there is no search field, because the rows fit the screen', () => {
    expect(screen.queryByRole('searchbox')).toBeNull();
  });
});

describe('Upcoming first', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({
      ddays: [
        ...buildDDays(['Old'], { date: '2020-01-01' }),
        ...buildDDays(['Trip'], { date: '2027-06-01' }),
        ...buildDDays(['Recent'], { date: '2027-01-06' }),
        ...buildDDays(['Birthday'], { date: '1990-02-01', repeatRule: 'yearly' }),
      ],
    });
    await selectOption('Sort', 'Upcoming first');
  });

  test('sorts by next occurrence without drag handles, also after a restart', async () => {
    await restartApp(device);

    expect(getRowTitles()).toEqual(['Birthday', 'Trip', 'Recent', 'Old']);
    expect(queryDragHandles()).toHaveLength(0);
  });

  test('leaves My order unchanged', async () => {
    await restartApp(device);
    await selectOption('Sort', 'My order');

    expect(getRowTitles()).toEqual(['Old', 'Trip', 'Recent', 'Birthday']);
    expect(queryDragHandles()).toHaveLength(4);
  });
});

describe('search in a list that is longer than the screen', () => {
  beforeEach(() =>
    renderApp({
      ddays: [
        ...buildNumberedDDays(20),
        ...buildDDays(['Café opening']),
        ...buildDDays(['Date'], { note: 'At noon\nin the CAFE' }),
      ],
    }),
  );

  test('matches names and notes regardless of case and accents, without drag handles', () => {
    enterText('Search D-days', 'cafe');

    expect(getRowTitles()).toEqual(['Café opening', 'Date']);
    expect(queryDragHandles()).toHaveLength(0);
  });

  test('shows No matches until the query is cleared', async () => {
    enterText('Search D-days', 'zebra');
    expect(screen.getByRole('header', { name: 'No matches' })).toBeVisible();

    await pressButton('Clear search');
    expect(getButton('Reorder Item-0')).toBeVisible();
  });

  test('does not hide a D-day that is added during it', async () => {
    enterText('Search D-days', 'cafe');

    await pressButton('Add D-day');
    enterText('Name', 'Exam');
    await pressButton('Save');

    expect(getRowTitles()[0]).toBe('Exam');
  });
});

describe('rendering', () => {
  test('mounts 8 of 1,000 rows at start-up, and fewer than 70 after a scroll', async () => {
    await renderApp({ ddays: buildNumberedDDays(1000) });
    expect(getRowTitles()).toHaveLength(8);

    await scrollList('dday-row', 100);

    expect(getRowTitles()).toContain('Item-100');
    expect(getRowTitles().length).toBeLessThan(70);
  });

  test('renders no other row when one D-day is edited', async () => {
    const ddays = ['A', 'B', 'C'].flatMap((title) =>
      buildDDays([title], buildPhoto({ photoUri: `photos/${title}.jpg` })),
    );
    const { photoStorage } = await renderApp({ ddays });
    // Each render of a row checks that its photo file exists.
    const hasPhotoSpy = jest.spyOn(photoStorage, 'hasPhoto');

    await pressButton(/^B,/);
    await pressButton('Edit');
    enterText('Name', 'Edited');
    await pressButton('Save');
    await pressButton('Back');

    expect(getRowTitles()).toEqual(['A', 'Edited', 'C']);
    expect(new Set(hasPhotoSpy.mock.calls.flat())).toEqual(new Set(['photos/B.jpg']));
  });
});
