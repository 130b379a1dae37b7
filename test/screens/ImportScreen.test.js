import { screen } from '@testing-library/react-native';

import { listDDays } from '../../src/services/database/ddayRepository';
import { buildDDay, buildEvent } from '../support/builders';
import { scrollList } from '../support/listScrolling';
import { renderApp, returnToForeground } from '../support/renderApp';
import { getButton, pressButtonTwice } from '../support/screenActions';
import { allowLoggedErrors, failDatabaseWrite } from '../support/testDevice';
import { enterText, getRowTitles, pressButton, pressControl } from '../support/userActions';

const DEVICE_OPTIONS = {
  ddays: [buildDDay()],
  calendars: [
    { id: 'personal', title: 'Personal', accountName: null },
    { id: 'work', title: 'Work', accountName: 'kim@example.com' },
  ],
  events: [
    buildEvent({ id: 'cafe', title: 'Café', startDate: '2026-12-01T10:00Z' }),
    buildEvent({
      id: 'launch',
      title: 'Launch',
      calendarId: 'work',
      startDate: '2027-03-01T10:00Z',
    }),
    buildEvent({ id: 'concert', notes: '<p>Row 4</p>' }),
  ],
};

function getEventTitles() {
  return screen
    .queryAllByLabelText(/, 202\d$/)
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

async function openImport(deviceOptions) {
  const device = await renderApp({ ...DEVICE_OPTIONS, ...deviceOptions });
  await pressButton('Import from calendar');
  return device;
}

describe('loading', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp(DEVICE_OPTIONS);
  });

  test('asks for permission only when Import opens', async () => {
    await pressButton('Calendar');
    expect(device.calendarSource.permission).toBe('undetermined');

    await pressButton('Import from calendar');
    expect(device.calendarSource.permission).toBe('granted');
  });

  test('shows progress while the read is pending', async () => {
    jest.spyOn(device.calendarSource, 'listEvents').mockReturnValue(new Promise(() => {}));

    await pressButton('Import from calendar');

    expect(screen.getByText('Reading your calendars…')).toBeVisible();
  });

  test('checks a denied permission again on each return, without a second request', async () => {
    const requestSpy = jest.spyOn(device.calendarSource, 'requestPermission');
    device.calendarSource.permission = 'denied';
    await pressButton('Import from calendar');

    await returnToForeground(device);
    expect(screen.getByText('Calendar access is off')).toBeVisible();

    device.calendarSource.permission = 'granted';
    await returnToForeground(device);
    expect(getEventTitles()).toHaveLength(3);
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test.each(['requestPermission', 'listCalendars', 'listEvents'])(
    'shows an error when %s rejects, and the events after Retry',
    async (methodName) => {
      allowLoggedErrors(device);
      jest
        .spyOn(device.calendarSource, methodName)
        .mockRejectedValueOnce(new Error('provider unavailable'));

      await pressButton('Import from calendar');
      expect(screen.getByText("Couldn't read your calendars")).toBeVisible();

      await pressButton('Retry');
      expect(getEventTitles()).toHaveLength(3);
    },
  );
});

test.each([
  [{ calendars: [] }, 'No calendars on this device'],
  [{ events: [] }, 'No events'],
])('a phone with %j shows %j', async (deviceOptions, expectedTitle) => {
  await openImport(deviceOptions);

  expect(screen.getByRole('header', { name: expectedTitle })).toBeVisible();
});

describe('with three events in two calendars', () => {
  let device;

  async function selectEvents(...titles) {
    for (const title of titles) await pressControl('checkbox', new RegExp(`^${title},`));
  }

  beforeEach(async () => {
    device = await openImport();
  });

  test('lists the calendars, then upcoming events, then recent ones', () => {
    const expectedTexts = ['Personal', 'Work', 'Upcoming', 'Concert', 'Launch', 'Recent', 'Café'];

    const texts = screen.getAllByText(new RegExp(`^(${expectedTexts.join('|')})$`));

    expect(texts.map((text) => text.props.children)).toEqual(expectedTexts);
  });

  test('disables Add when the only selected event is unchecked', async () => {
    await selectEvents('Concert', 'Concert');

    expect(getButton('Add')).toBeDisabled();
  });

  test('neither lists nor adds the events of an unchecked calendar', async () => {
    await selectEvents('Concert', 'Launch');

    await pressControl('checkbox', 'Work, kim@example.com');
    expect(getEventTitles()).toEqual(['Concert', 'Café']);

    await pressButton('Add 1');
    expect(getRowTitles()).toEqual(['Concert', 'Exam']);
  });

  test('searches regardless of case and accents, and keeps the selection', async () => {
    await selectEvents('Launch');

    enterText('Search events', 'CAFE');
    expect(getEventTitles()).toEqual(['Café']);

    await selectEvents('Café');
    await pressButton('Add 2');
    expect(getRowTitles()).toEqual(['Launch', 'Café', 'Exam']);
  });

  test('shows No matches for a query that no title contains', () => {
    enterText('Search events', 'zebra');

    expect(screen.getByRole('header', { name: 'No matches' })).toBeVisible();
  });

  test('stores one D-day with the date, note and id of its event on a double tap', async () => {
    await selectEvents('Concert');

    await pressButtonTwice('Add 1');

    expect(screen.getByRole('alert')).toHaveTextContent('1 D-day added');
    expect(listDDays(device.database)).toMatchObject([
      { date: '2027-02-01', note: 'Row 4', sourceEventId: 'concert', repeatRule: 'none' },
      { id: 'exam' },
    ]);
  });

  test('adds nothing and keeps the selection when the second insert fails', async () => {
    await selectEvents('Concert', 'Launch');
    failDatabaseWrite(device, 1);

    await pressButton('Add 2');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save");
    expect(listDDays(device.database)).toMatchObject([{ id: 'exam' }]);
    expect(screen.getByRole('checkbox', { name: /^Launch,/ })).toBeChecked();
  });
});

test('mounts 10 of 1,000 events at first, and fewer than 70 after a scroll', async () => {
  const events = Array.from({ length: 1000 }, (_, index) =>
    buildEvent({ id: String(index), title: `Item-${index}` }),
  );
  await openImport({ events });
  expect(getEventTitles()).toHaveLength(10);

  await scrollList('candidate-row', 100);

  expect(getEventTitles()).toContain('Item-100');
  expect(getEventTitles().length).toBeLessThan(70);
});
