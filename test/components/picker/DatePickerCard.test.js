import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { getButton, openEditor, runAccessibilityAction } from '../../support/screenActions';
import { returnToForeground } from '../../support/renderApp';
import { pressButton, selectOnWheel } from '../../support/userActions';

async function openDatePicker(date, calendarSystem = 'gregorian') {
  const device = await openEditor({ date, calendarSystem });
  await pressButton(/^Date,/);
  return device;
}

function getWheel(name) {
  return screen.getByRole('adjustable', { name });
}

function getWheelScrollView(name) {
  return within(getWheel(name)).UNSAFE_getByType(ScrollView);
}

/** Returns the selected values from left to right. */
function getWheelValues() {
  return screen.getAllByRole('adjustable').map((wheel) => wheel.props['aria-valuetext']);
}

test.each([
  ['en-US', [/Mar/, /12/, /2027/]],
  ['ko-KR', [/2027/, /3/, /12/]],
  ['es-ES', [/12/, /mar/, /2027/]],
])('in %s the wheels for 2027-03-12 read %p', async (languageTag, expectedPatterns) => {
  const device = await openDatePicker('2027-03-12');

  device.localeSource.getLanguageTags.mockReturnValue([languageTag]);
  await returnToForeground(device);

  expect(getWheelValues()).toEqual(
    expectedPatterns.map((pattern) => expect.stringMatching(pattern)),
  );
});

test.each([
  [109, 'Sun, Jan 3, 2027'],
  [111, 'Mon, Jan 4, 2027'],
  [-80, 'Fri, Jan 1, 2027'],
  [9000, 'Sun, Jan 31, 2027'],
])('scrolling the Day wheel to offset %i selects %s with a haptic', async (y, expectedDate) => {
  const { haptics } = await openDatePicker('2027-01-12');

  fireEvent.scroll(getWheelScrollView('Day'), { nativeEvent: { contentOffset: { y } } });

  expect(screen.getByText(expectedDate)).toBeVisible();
  expect(haptics.playSelection).toHaveBeenCalledTimes(1);
});

test.each([
  ['Increase', 2027, '2028', 5632],
  ['Decrease', 2027, '2026', 5544],
  ['Decrease', 1900, '1900', 0],
  ['Increase', 2100, '2100', 8800],
])(
  'the screen-reader action %s on %i selects %s and scrolls to offset %i',
  async (actionName, year, text, y) => {
    await openDatePicker(`${year}-06-15`);
    ScrollView.prototype.scrollTo.mockClear();

    await runAccessibilityAction(getWheel('Year'), actionName);

    expect(getWheel('Year')).toHaveAccessibilityValue({ text });
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y, animated: false }]]);
  },
);

test('the 31st becomes the 28th in February, and the 31st again in March', async () => {
  await openDatePicker('2027-01-31');

  selectOnWheel('Month', 'Feb');
  expect(getWheelValues()).toEqual(['Feb', '28', '2027']);

  selectOnWheel('Month', 'Mar');
  expect(getWheelValues()).toEqual(['Mar', '31', '2027']);
});

test('the hardware back button closes the picker and keeps the date', async () => {
  await openDatePicker('2027-01-12');

  selectOnWheel('Month', 'Feb');
  fireEvent(getWheel('Month'), 'requestClose');

  expect(screen.queryByRole('adjustable')).toBeNull();
  expect(getButton(/^Date, Tue, Jan 12, 2027/)).toBeVisible();
});

describe('with the Chinese calendar', () => {
  test('selecting a leap month shows both dates, and Done sets them', async () => {
    await openDatePicker('2025-06-29', 'chinese');

    selectOnWheel('Month', 'Leap Month 6');
    expect(screen.getByText('Tue, Jul 29, 2025')).toBeVisible();
    expect(screen.getByText('Lunar Leap Month 6, Day 5')).toBeVisible();

    await pressButton('Done');
    expect(getButton(/^Date, Tue, Jul 29, 2025, Lunar Leap Month 6, Day 5,/)).toBeVisible();
  });

  test('a leap month becomes the regular month in a year without it', async () => {
    await openDatePicker('2025-07-29', 'chinese');

    selectOnWheel('Year', '2027');

    expect(getWheelValues()).toEqual(['Month 6', 'Day 5', '2027']);
  });
});

test('a year with a leap month mounts the Month wheel at the new index of the same month', async () => {
  await openDatePicker('2026-09-25', 'korean');

  selectOnWheel('Year', '2025');

  expect(getWheelValues()).toEqual(['Month 8', 'Day 15', '2025']);
  expect(getWheelScrollView('Month').props.contentOffset.y).toBe(8 * 44);
});
