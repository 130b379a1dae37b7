import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildDDay } from './builders';
import { advanceTimers, renderApp } from './renderApp';
import { pressButton, selectOnWheel } from './userActions';

/** Opens the Detail of a stored D-day titled Exam, and returns the device. */
export async function openDetail(ddayFields, deviceOptions) {
  const device = await renderApp({ ddays: [buildDDay(ddayFields)], ...deviceOptions });
  await pressButton(/^Exam,/);
  return device;
}

/** Opens the Editor of a stored D-day titled Exam, and returns the device. */
export async function openEditor(ddayFields, deviceOptions) {
  const device = await openDetail(ddayFields, deviceOptions);
  await pressButton('Edit');
  return device;
}

/** Opens the Editor of a fresh install, and returns the device. */
export async function openEmptyEditor() {
  const device = await renderApp();
  await pressButton('Add');
  return device;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Delivers both presses before React renders the result of the first. */
export async function pressButtonTwice(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTimers();
}

/** `actionLabel` is the label of a custom screen-reader action, or the name of a standard one. */
export async function runAccessibilityAction(element, actionLabel) {
  const action = element.props.accessibilityActions.find(
    ({ name, label = name }) => label === actionLabel,
  );
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTimers();
}

/** Emits the result of a drag: the gesture itself needs native layout. */
export async function dropRow(fromIndex, toIndex) {
  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', {
    from: fromIndex,
    to: toIndex,
  });
  await advanceTimers();
}

/** Sets the Calendar's month with its wheels, for example `jumpToMonth('2030', 'Jan')`. */
export async function jumpToMonth(yearLabel, monthLabel) {
  fireEvent.press(screen.getByHintText('Choose month and year'));
  selectOnWheel('Year', yearLabel);
  selectOnWheel('Month', monthLabel);
  await pressButton('Done');
}
