import { nativeModules, setPlatform } from './support/nativeModules';

import { PermissionsAndroid } from 'react-native';

import { calendarSource } from '../../src/device/calendarSource';
import { buildEvent } from '../support/builders';

const { CalendarNext } = nativeModules;

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test.each([true, false])('hasPermission is %s when READ_CALENDAR is', async (isGranted) => {
    const checkSpy = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

    expect(await calendarSource.hasPermission()).toBe(isGranted);
    expect(checkSpy).toHaveBeenLastCalledWith('android.permission.READ_CALENDAR');
  });

  test.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('requestPermission converts %s to %s', async (status, expectedResult) => {
    const requestSpy = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);

    expect(await calendarSource.requestPermission()).toBe(expectedResult);
    expect(requestSpy).toHaveBeenLastCalledWith('android.permission.READ_CALENDAR');
  });
});

describe.each([
  ['hasPermission', 'getCalendarPermissions'],
  ['requestPermission', 'requestCalendarPermissions'],
])('%s on iOS', (methodName, nativeName) => {
  test.each([true, false])('resolves to %s when full access is', async (granted) => {
    CalendarNext[nativeName].mockResolvedValue({ granted });

    expect(await calendarSource[methodName]()).toBe(granted);
    expect(CalendarNext[nativeName]).toHaveBeenCalledWith();
  });
});

describe('listCalendars', () => {
  test.each([
    [
      { title: 'Work', source: { name: 'iCloud' } },
      [{ id: '1', title: 'Work', accountName: 'iCloud' }],
    ],
    [
      { title: 'Work', source: null, isVisible: true },
      [{ id: '1', title: 'Work', accountName: null }],
    ],
    [
      { title: null, source: { name: 'Local' } },
      [{ id: '1', title: 'Local', accountName: 'Local' }],
    ],
    [{ title: 'Work', isVisible: false }, []],
  ])('converts the event calendar %j to %j', async (fields, expectedCalendars) => {
    CalendarNext.getCalendars.mockResolvedValue([{ id: '1', ...fields }]);

    expect(await calendarSource.listCalendars()).toEqual(expectedCalendars);
    expect(CalendarNext.getCalendars).toHaveBeenCalledWith('event');
  });
});

describe('listEvents', () => {
  function listEventsWithFields(fields) {
    // A native event's fields are on its prototype, so a spread would copy none of them.
    CalendarNext.listEvents.mockResolvedValue([Object.create(buildEvent(fields))]);
    return calendarSource.listEvents('personal', 0, 86_400_000);
  }

  test('queries one calendar between two ISO instants, and returns plain objects', async () => {
    expect(await listEventsWithFields()).toStrictEqual([buildEvent()]);
    expect(CalendarNext.listEvents).toHaveBeenCalledWith(
      ['personal'],
      '1970-01-01T00:00:00.000Z',
      '1970-01-02T00:00:00.000Z',
    );
  });

  test('converts an undefined title and notes to null', async () => {
    expect(await listEventsWithFields({ title: undefined, notes: undefined })).toMatchObject([
      { title: null, notes: null },
    ]);
  });

  test.each(['arab', 'arabext', 'deva', 'beng', 'tibt', 'mymr'])(
    'converts a startDate in %s digits to ASCII',
    async (numberingSystem) => {
      const expectedStartDate = '2027-09-18T13:46:50.000Z';
      const formatter = new Intl.NumberFormat('en', { numberingSystem });
      const startDate = expectedStartDate.replace(/\d/g, (digit) => formatter.format(digit));

      expect(await listEventsWithFields({ startDate })).toMatchObject([
        { startDate: expectedStartDate },
      ]);
    },
  );

  test('rejects when the query fails', async () => {
    CalendarNext.listEvents.mockRejectedValue(new Error('Permission denied'));

    await expect(calendarSource.listEvents('1', 0, 1)).rejects.toThrow('Permission denied');
  });
});
