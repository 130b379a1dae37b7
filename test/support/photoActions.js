import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTimers, ANIMATION_FRAME_MS } from './renderApp';
import { createPickedPhoto } from './testDevice';
import { pressButton } from './userActions';

/** Leaves a frame of 400 × 300 points inside the margins. */
const CANVAS_SIZE = { width: 432, height: 600 };

/** Presses `buttonName`, and has the system picker return a photo. */
export async function pickPhoto(device, buttonName, photoOptions) {
  device.photoPicker.pickPhoto.mockResolvedValueOnce(createPickedPhoto(device, photoOptions));
  await pressButton(buttonName);
}

export function getFramingArea() {
  return screen.getByRole('image', { name: 'Frame photo' });
}

/** The Framer has no gestures before its first layout. */
export async function layOutFramer() {
  fireEvent(getFramingArea(), 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  await advanceTimers(ANIMATION_FRAME_MS);
}

async function runGesture(testId, startEvent, endEvent) {
  fireGestureHandler(getByGestureTestId(testId), [
    { ...startEvent, state: State.BEGAN },
    { ...startEvent, state: State.ACTIVE },
    endEvent,
    { ...endEvent, state: State.END },
  ]);
  await advanceTimers(ANIMATION_FRAME_MS);
}

/** `focalOffset` is in points from the center of the frame. */
export function pinchPhoto(scale, focalOffset = { x: 0, y: 0 }) {
  const focalPoint = {
    focalX: CANVAS_SIZE.width / 2 + focalOffset.x,
    focalY: CANVAS_SIZE.height / 2 + focalOffset.y,
  };
  return runGesture('framer-pinch', { ...focalPoint, scale: 1 }, { ...focalPoint, scale });
}

export function dragPhoto(translationX, translationY) {
  return runGesture(
    'framer-pan',
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  );
}

/** Returns the position and width of the visible photo, as whole percentages of its frame. */
export function getPhotoPlacement() {
  const { style } = screen.getByTestId('framed-image').props;
  // Adding 0 converts -0, which toEqual distinguishes from 0.
  const parsePercentage = (name) => Math.round(parseFloat(style[name])) + 0;
  return {
    left: parsePercentage('left'),
    top: parsePercentage('top'),
    width: parsePercentage('width'),
  };
}
