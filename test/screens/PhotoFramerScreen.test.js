import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { App } from '../../App';
import { buildDDay, buildPhoto } from '../support/builders';
import {
  dragPhoto,
  getFramingArea,
  getPhotoPlacement,
  layOutFramer,
  pinchPhoto,
} from '../support/photoActions';
import { advanceTimers } from '../support/renderApp';
import { runAccessibilityAction } from '../support/screenActions';
import { createTestDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

const onRender = jest.fn();

async function openFramer(photoFields) {
  const device = await createTestDevice({ ddays: [buildDDay(buildPhoto(photoFields))] });
  render(
    <Profiler id="app" onRender={onRender}>
      <App device={device} />
    </Profiler>,
  );
  await advanceTimers();
  for (const buttonName of [/^Exam,/, 'Edit', 'Adjust']) await pressButton(buttonName);
  await layOutFramer();
  return device;
}

test('a pinch and a drag transform the photo without a React render', async () => {
  await openFramer();
  onRender.mockClear();

  await pinchPhoto(2);
  await dragPhoto(100, -75);

  const [photoView] = getFramingArea().findAll((node) => node.props.jestAnimatedStyle);
  expect(getAnimatedStyle(photoView).transform).toEqual([
    { scale: 2 },
    { translateX: 50 },
    { translateY: -37.5 },
  ]);
  expect(onRender).not.toHaveBeenCalled();
});

test.each([
  [3, { x: -200, y: -150 }, { left: 0, top: 0, width: 300 }],
  [9, { x: 0, y: 0 }, { left: -200, top: -200, width: 500 }],
  [0.5, { x: 100, y: 100 }, { left: 0, top: 0, width: 100 }],
])(
  'a pinch by %d about %j gives the placement %j',
  async (scale, focalOffset, expectedPlacement) => {
    await openFramer();

    await pinchPhoto(scale, focalOffset);
    await pressButton('Done');

    expect(getPhotoPlacement()).toEqual(expectedPlacement);
  },
);

test.each([
  [1000, 1500, { left: 0, top: -100, width: 100 }],
  [2000, 300, { left: -400, top: 0, width: 500 }],
  [1, 1, { left: 0, top: -33, width: 100 }],
])(
  'a long drag stops at the edge of a %i×%i photo',
  async (photoWidth, photoHeight, expectedPlacement) => {
    await openFramer({ photoWidth, photoHeight });

    await dragPhoto(-5000, -5000);
    await pressButton('Done');

    expect(getPhotoPlacement()).toEqual(expectedPlacement);
  },
);

describe('with a centered photo at scale 2', () => {
  beforeEach(() => openFramer({ frameScale: 2 }));

  test('Cancel keeps the previous framing', async () => {
    await pinchPhoto(2);
    await pressButton('Cancel');

    expect(getPhotoPlacement()).toEqual({ left: -50, top: -50, width: 200 });
  });

  test.each([
    ['Reset', { left: 0, top: 0, width: 100 }],
    ['Zoom in', { left: -75, top: -75, width: 250 }],
    ['Zoom out', { left: -30, top: -30, width: 160 }],
  ])('%s gives the placement %j', async (buttonName, expectedPlacement) => {
    await pressButton(buttonName);
    await pressButton('Done');

    expect(getPhotoPlacement()).toEqual(expectedPlacement);
  });

  test.each([
    ['Move photo left', -60, -50],
    ['Move photo right', -40, -50],
    ['Move photo up', -50, -63],
    ['Move photo down', -50, -37],
  ])('the screen-reader action %s gives left %i and top %i', async (actionLabel, left, top) => {
    await runAccessibilityAction(getFramingArea(), actionLabel);
    await pressButton('Done');

    expect(getPhotoPlacement()).toEqual({ left, top, width: 200 });
  });
});

test('Done without a gesture leaves the Editor with no unsaved change', async () => {
  const device = await openFramer({ frameScale: 3, frameOffsetX: 0.1 });

  await pressButton('Done');
  await pressButton('Cancel');

  expect(device.dialogs.confirmDestructiveAction).not.toHaveBeenCalled();
});
