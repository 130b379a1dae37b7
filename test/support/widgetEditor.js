import Slider from '@react-native-community/slider';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTimers, ANIMATION_FRAME_MS, renderApp } from './renderApp';
import { pressButton } from './userActions';
import { WIDGET_SEED } from './widgets';

/** Renders the App with `WIDGET_SEED`, opens Settings → Widgets, and returns the device. */
export async function openWidgets(options) {
  const device = await renderApp({ ...WIDGET_SEED, ...options });
  await pressButton('Settings');
  await pressButton('Widgets');
  return device;
}

/** Opens the editor of the widget that shows Exam, and returns the device. */
export async function openWidgetEditor(options) {
  const device = await openWidgets(options);
  await pressButton('Exam');
  return device;
}

/** Delivers the link of a tapped widget or notification to the running app. */
export async function openLink(device, linkUri) {
  act(() => device.appEvents.emitLink(linkUri));
  await advanceTimers();
}

export function setSliderValue(label, value) {
  const field = screen.getByRole('adjustable', { name: label });
  fireEvent(within(field).UNSAFE_getByType(Slider), 'valueChange', value);
}

export async function dragWidgetText(translationX, translationY) {
  fireGestureHandler(getByGestureTestId('widget-text-pan'), [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { translationX, translationY },
    { state: State.END, translationX, translationY },
  ]);
  await advanceTimers(ANIMATION_FRAME_MS);
}
