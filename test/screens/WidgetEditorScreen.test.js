import { fireEvent, screen } from '@testing-library/react-native';

import { findWidgetConfig } from '../../src/services/database/widgetRepository';
import { buildNumberedDDays, buildWidgetConfig } from '../support/builders';
import { failNextCall } from '../support/headlessApp';
import { renderApp } from '../support/renderApp';
import { getButton, pressButtonTwice, runAccessibilityAction } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { enterText, pressButton, pressControl, selectOption } from '../support/userActions';
import {
  dragWidgetText,
  openLink,
  openWidgetEditor,
  openWidgets,
  setSliderValue,
} from '../support/widgetEditor';
import {
  addAndroidWidget,
  EXAM,
  EXAM_WIDGET,
  listWidgetIds,
  PLATFORMS,
  readHomeWidget,
  TRIP,
} from '../support/widgets';

const STEPS_TITLE = 'Put it on your home screen';

const getPreview = (name = 'Exam, 5 days left') => screen.getByRole('image', { name });

async function saveAndReadConfig(device) {
  await pressButton('Save');
  return findWidgetConfig(device.database, '1');
}

async function openFromDetail(platform) {
  const device = await renderApp({ platform, ddays: [EXAM, TRIP] });
  await pressButton(/^Trip,/);
  await pressButton('Add widget');
  return device;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('Save applies every control to the edited widget, and to no other', async () => {
    const widgets = [EXAM_WIDGET, { ...EXAM_WIDGET, widgetId: '2' }];
    const device = await openWidgetEditor({ platform, widgets });
    const otherWidget = readHomeWidget(device, '2');

    await selectOption('D-day', 'Trip');
    setSliderValue('Text size', 10);
    await pressControl('radio', 'Text color, Yellow');
    setSliderValue('Background opacity', 60);
    await pressControl('radio', 'Background color, Navy');
    await pressButton('Save');

    expect(readHomeWidget(device, '1')).toMatchObject({
      texts: ['Trip', 'D-10'],
      fontSizes: [10, 10],
      textColor: 'rgba(242, 193, 78, 1)',
      backgroundColor: 'rgba(39, 64, 107, 0.6)',
    });
    expect(readHomeWidget(device, '2')).toEqual(otherWidget);
    expect(getButton('Trip')).toBeVisible();
  });

  test('a failure of the widget host does not fail Save', async () => {
    const device = await openWidgetEditor({ platform });
    failNextCall(device, device.widgetHost, platform === 'ios' ? 'writeSnapshot' : 'listInstances');
    setSliderValue('Text size', 12);

    expect((await saveAndReadConfig(device)).textSize).toBe(12);
    expect(screen.getByRole('header', { name: 'Widgets' })).toBeVisible();
    expect(screen.queryByText("Couldn't save")).toBeNull();
  });
});

describe('preview', () => {
  test('is opaque on iOS, which shows no wallpaper through a widget', async () => {
    await openWidgetEditor({ platform: 'ios' });

    expect(getPreview()).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });

  test('shows the backdrop through the widget on Android', async () => {
    await openWidgetEditor();

    expect(getPreview()).toHaveStyle({ backgroundColor: undefined });
  });

  test('of a D-day without a photo is text only, and the layout is not offered', async () => {
    await openWidgetEditor();
    expect(screen.getByTestId('framed-image')).toBeVisible();

    await selectOption('D-day', 'Trip');

    expect(getPreview('Trip, 10 days left')).toHaveTextContent('TripD-10');
    expect(screen.queryByTestId('framed-image')).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Text on photo' })).toBeNull();
    expect(screen.getByText(/has no photo/)).toBeVisible();
  });
});

describe('text position', () => {
  const widgets = [buildWidgetConfig({ layout: 'textOnPhoto', textSize: 20 })];

  test.each([
    ['Top left', 0, 0],
    ['Right', 1, 0.5],
    ['Bottom left', 0, 1],
  ])('the preset %s saves (%d, %d)', async (name, textPosX, textPosY) => {
    const device = await openWidgetEditor({ widgets });

    await pressControl('radio', name);

    expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(await saveAndReadConfig(device)).toMatchObject({ textPosX, textPosY });
  });

  test('a drag of 13 points from Top left, at half scale, saves half of 52 free points', async () => {
    const device = await openWidgetEditor({ widgets });
    fireEvent(getPreview(), 'layout', { nativeEvent: { layout: { width: 103, height: 400 } } });
    expect(getPreview()).toHaveStyle({ width: 79 });
    await pressControl('radio', 'Top left');

    await dragWidgetText(13, 0);

    expect(await saveAndReadConfig(device)).toMatchObject({ textPosX: 0.5, textPosY: 0 });
  });
});

test.each([
  ['Text size', 'Increase', { textSize: 31 }, { textSize: 32 }],
  ['Text size', 'Decrease', { textSize: 11 }, { textSize: 10 }],
  ['Background opacity', 'Increase', { bgOpacity: 85 }, { bgOpacity: 100 }],
  ['Background opacity', 'Decrease', { bgOpacity: 15 }, { bgOpacity: 0 }],
])('%s: two %s actions from %j stop at %j', async (name, actionName, style, expectedStyle) => {
  const device = await openWidgetEditor({ widgets: [buildWidgetConfig(style)] });

  await runAccessibilityAction(screen.getByRole('adjustable', { name }), actionName);
  await runAccessibilityAction(screen.getByRole('adjustable', { name }), actionName);

  expect(await saveAndReadConfig(device)).toMatchObject(expectedStyle);
});

describe('colors', () => {
  test('a custom color from the code f80 and Blue 16 is saved as #FF8810', async () => {
    const device = await openWidgetEditor();

    await pressControl('radio', 'Text color, Custom color');
    enterText('Color code', 'f80');
    setSliderValue('Blue', 16);
    await pressButton('Done');

    expect(screen.getByRole('radio', { name: 'Text color, Custom color' })).toBeChecked();
    expect((await saveAndReadConfig(device)).textColor).toBe('#FF8810');
  });

  test('an invalid color code shows an error and disables Done', async () => {
    await openWidgetEditor();

    await pressControl('radio', 'Background color, Custom color');
    enterText('Color code', '#12');

    expect(screen.getByText('Enter a code like #5A6B52.')).toBeVisible();
    expect(getButton('Done')).toBeDisabled();
  });

  test('Follow the theme saves null', async () => {
    const device = await openWidgetEditor({ widgets: [buildWidgetConfig({ bgColor: '#123456' })] });

    await pressControl('radio', 'Background color, Follow the theme');

    expect((await saveAndReadConfig(device)).bgColor).toBeNull();
  });
});

test('the chooser of 8 D-days can be searched', async () => {
  await openWidgetEditor({ ddays: [EXAM, ...buildNumberedDDays(7)] });

  await pressButton('D-day, Exam');
  enterText('Search D-days', 'item-6');

  expect(screen.getAllByRole('radio', { name: /^(Exam|Item-\d),/ })).toHaveLength(1);
});

test('a failed write shows "Couldn\'t save" and keeps the changes for a second Save', async () => {
  const device = await openWidgetEditor();
  setSliderValue('Text size', 12);
  failDatabaseWrite(device);

  expect((await saveAndReadConfig(device)).textSize).toBe(24);
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();

  expect((await saveAndReadConfig(device)).textSize).toBe(12);
});

test.each([
  [false, 'Widget'],
  [true, 'Widgets'],
])(
  'Cancel with changes and discard confirmation %s shows %s and saves nothing',
  async (isConfirmed, name) => {
    const device = await openWidgetEditor();
    device.dialogs.confirmDestructiveAction.mockResolvedValue(isConfirmed);
    setSliderValue('Text size', 12);

    await pressButton('Cancel');

    expect(screen.getByRole('header', { name })).toBeVisible();
    expect(findWidgetConfig(device.database, '1')).toEqual(EXAM_WIDGET);
  },
);

test('with no D-day, the editor offers to add one and then shows it', async () => {
  await openWidgets({ ddays: [], widgets: [] });
  await pressButton('Add widget');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await pressButton('Add D-day');
  enterText('Name', 'Trip');
  await pressButton('Save');

  expect(getPreview('Trip, Today')).toBeVisible();
  expect(getButton('Save')).toBeEnabled();
});

describe("Detail's Add widget", () => {
  test('on Android requests a pin for that D-day and returns to Detail', async () => {
    const device = await openFromDetail('android');
    const requestPin = jest.spyOn(device.widgetHost, 'requestPin');

    await pressButton('Save');
    await addAndroidWidget(device, '7');

    expect(requestPin).toHaveBeenCalledTimes(1);
    expect(getButton('Edit')).toBeVisible();
    expect(readHomeWidget(device, '7').texts).toEqual(['Trip', 'D-10']);
  });

  test('on a launcher that cannot pin shows the Android steps', async () => {
    const device = await openFromDetail('android');
    device.widgetHost.supportsPinning = false;

    await pressButton('Save');

    expect(screen.getByText('Tap Widgets and find Tillsince.')).toBeVisible();
  });

  test('on iOS saves the widget, shows the iOS steps, and returns to Detail on Close', async () => {
    const device = await openFromDetail('ios');

    await pressButton('Save');
    expect(device.widgetHost.snapshot.widgets).toMatchObject([{ displayName: 'Trip' }]);
    expect(screen.getByText(/tap Edit Widget/)).toBeVisible();

    await pressButton('Close');
    expect(getButton('Edit')).toBeVisible();
  });

  test('on iOS saves one widget for a double tap on Save', async () => {
    const device = await openFromDetail('ios');

    await pressButtonTwice('Save');

    expect(listWidgetIds(device)).toHaveLength(1);
  });

  test('a tap on the new widget while the steps are open shows Detail, not the steps', async () => {
    const device = await openFromDetail('ios');
    await pressButton('Save');
    expect(screen.getByText(STEPS_TITLE)).toBeVisible();

    await openLink(device, 'tillsince://dday/trip');

    // A native modal covers every screen, also when its own screen is hidden.
    expect(screen.queryByText(STEPS_TITLE, { includeHiddenElements: true })).toBeNull();
    expect(getButton('Edit')).toBeVisible();
  });
});

test('the preview of an Android widget has the size that the launcher gave it', async () => {
  const device = await openWidgets();
  device.widgetHost.instanceSizes.set(EXAM_WIDGET.widgetId, { width: 300, height: 110 });

  await pressButton('Exam');

  expect(getPreview()).toHaveStyle({ width: 300, height: 110 });
  expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
});
