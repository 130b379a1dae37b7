import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

/** `name` is the whole accessible name, or a regular expression. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the row whose name starts with `rowLabel`, and picks the option that starts with `optionLabel`. */
export async function selectOption(rowLabel, optionLabel) {
  await pressButton(new RegExp(`^${rowLabel},`));
  await pressControl('radio', new RegExp(`^${optionLabel}(,|$)`));
}

export function selectOnWheel(wheelLabel, optionLabel) {
  const wheel = screen.getByRole('adjustable', { name: wheelLabel });
  fireEvent.press(within(wheel).getByText(optionLabel, { includeHiddenElements: true }));
}

/** Sets the Editor's date, for example `pickDate('2025', 'Jun', '15')`. */
export async function pickDate(yearLabel, monthLabel, dayLabel) {
  await pressButton(/^Date,/);
  selectOnWheel('Year', yearLabel);
  selectOnWheel('Month', monthLabel);
  selectOnWheel('Day', dayLabel);
  await pressButton('Done');
}

/** Returns the titles of the visible D-day rows, from top to bottom. */
export function getRowTitles() {
  return screen
    .queryAllByTestId('dday-row')
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
