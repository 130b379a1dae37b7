import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { WIDGET_SIZES } from '../../src/constants/widget';
import { buildWidgetConfig } from '../support/builders';
import { advanceTimers, ANIMATION_FRAME_MS } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';
import {
  dragWidgetText,
  openWidgetEditor,
  openWidgets,
  setSliderValue,
} from '../support/widgetEditor';
import {
  buildAndroidTree,
  createWidgetDevice,
  EXAM,
  PLATFORMS,
  readHomeWidget,
} from '../support/widgets';

const getStyle = (element) => StyleSheet.flatten(element.props.style);

/** Returns the text-on-photo preview in the shape of `readHomeWidget`. Its scale is 1 in tests. */
function readPreview() {
  const preview = within(screen.getByRole('image', { name: 'Exam, 5 days left' }));
  const texts = preview.getAllByText(/./);
  const { width, height, transform } = getAnimatedStyle(preview.getByTestId('widget-text-panel'));
  const [{ translateX }, { translateY }] = transform;
  return {
    texts: texts.map(({ props }) => props.children),
    fontSizes: texts.map((text) => getStyle(text).fontSize),
    textColor: getStyle(texts[0]).color,
    backgroundColor: getStyle(preview.getByTestId('widget-background')).backgroundColor,
    backgroundRect: { x: translateX, y: translateY, width, height },
  };
}

describe.each(PLATFORMS)('widget style on %s', (platform) => {
  test.each(['Small', 'Medium', 'Large'])(
    'text dragged to the bottom left at opacity 40 matches the %s preview',
    async (sizeLabel) => {
      const sizeName = sizeLabel.toLowerCase();
      const size = WIDGET_SIZES[sizeName];
      const device = await openWidgetEditor({ platform });
      await pressControl('radio', 'Text on photo');
      await dragWidgetText(300, -300);
      await dragWidgetText(-300, 300);
      setSliderValue('Background opacity', 40);
      await pressControl('radio', sizeLabel);
      await advanceTimers(ANIMATION_FRAME_MS);
      const preview = readPreview();
      device.widgetHost.instanceSizes?.set('1', size);

      await pressButton('Save');

      const { x, y, height } = preview.backgroundRect;
      expect([x, size.height - y - height]).toEqual([8, expect.closeTo(8)]);
      expect(preview).toMatchObject({
        textColor: '#2C2C2C',
        backgroundColor: 'rgba(255, 255, 255, 0.4)',
      });
      expect(readHomeWidget(device, '1', { sizeName })).toMatchObject({
        ...preview,
        textColor: 'rgba(44, 44, 44, 1)',
        photoRect: { x: 0, y: 0, ...size },
      });
    },
  );
});

describe.each([
  ['photoTop', 8, 142],
  ['textOnPhoto', 14, 130],
])('clipped widget: small, %s, text size 32, a 60-character name', (layout, x, width) => {
  const title = 'W'.repeat(60);
  const options = {
    ddays: [{ ...EXAM, title, date: '1900-01-01', labelStyle: 'days' }],
    widgets: [buildWidgetConfig({ layout, textSize: 32 })],
  };

  test('Android truncates the name and shrinks the whole count into its rectangle', async () => {
    const { children } = buildAndroidTree(await createWidgetDevice(options));
    const [titleProps, countProps] = children.slice(2).map(({ props }) => props);

    expect(titleProps).toMatchObject({ text: title, maxLines: 1, truncate: 'END' });
    expect(countProps).toMatchObject({
      text: '46,392 days',
      maxLines: 1,
      adjustsFontSizeToFit: true,
      margin: { left: x },
      width,
    });
    expect(countProps.truncate).toBeUndefined();
    expect(countProps.margin.top + countProps.height).toBeLessThan(158);
  });

  test('iOS receives the whole count and a rectangle inside the widget', async () => {
    const device = await createWidgetDevice({ ...options, platform: 'ios' });
    const { countRect } = device.widgetHost.snapshot.widgets[0].small.layout;

    expect(readHomeWidget(device).texts).toEqual([title, '46,392 days']);
    expect(countRect).toMatchObject({ x, width });
    expect(countRect.y + countRect.height).toBeLessThan(158);
  });

  test('the preview scales a count of twice the available width by 0.5', async () => {
    await openWidgets(options);
    await pressButton(title);
    const preview = screen.getByRole('image', { name: `${title}, 46,392 days` });

    fireEvent(within(preview).getByText('46,392 days'), 'layout', {
      nativeEvent: { layout: { width: 2 * width, height: 40 } },
    });

    const scales = preview
      .findAll((element) => element.type === 'View')
      .flatMap((view) => getStyle(view)?.transform?.[0].scale ?? []);
    expect(scales).toEqual([0.5]);
  });
});
