import { nativeModules } from './support/nativeModules';

import { DEFAULT_WIDGET_STYLE, WIDGET_SIZES } from '../../src/constants/widget';
import { androidWidgetHost } from '../../src/device/androidWidgetHost';
import { computeWidgetLayout } from '../../src/utils/widgetLayout';

const { AndroidWidget, TillsinceSystem } = nativeModules;

const COLORS = { textColor: '#000000', backgroundColor: '#FFFFFF', backgroundOpacity: 1 };
const DRAWING = {
  content: {
    layout: computeWidgetLayout(WIDGET_SIZES.small, DEFAULT_WIDGET_STYLE, false),
    colors: { light: COLORS, dark: COLORS },
    photo: null,
    title: 'Exam',
    count: { label: 'D-5', spokenLabel: '5 days left' },
  },
  imageUri: null,
  linkUri: 'tillsince://dday/exam',
};

beforeEach(() => {
  AndroidWidget.getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === 'DDayWidget' ? [{ widgetName, widgetId: 7, width: 150, height: 180 }] : [],
  );
});

test('listInstances returns the numeric widgetId as a string, with the size', async () => {
  expect(await androidWidgetHost.listInstances()).toEqual([
    { widgetId: '7', size: { width: 150, height: 180 } },
  ]);
});

test('drawWidget sends a light and a dark tree to the numeric widgetId', async () => {
  await androidWidgetHost.drawWidget('7', DRAWING);

  const expectedTree = { props: { clickActionData: { uri: 'tillsince://dday/exam' } } };
  expect(AndroidWidget.drawWidgetById.mock.calls).toMatchObject([
    [{ light: expectedTree, dark: expectedTree }, 'DDayWidget', 7],
  ]);
});

test('drawWidget draws nothing when the widget has been removed', async () => {
  await androidWidgetHost.drawWidget('8', DRAWING);

  expect(AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
});

test('scheduleRefresh passes epochMs to the local module', () => {
  androidWidgetHost.scheduleRefresh(1_800_000_000_000);

  expect(TillsinceSystem.scheduleWidgetRefresh).toHaveBeenCalledWith(1_800_000_000_000);
});

test("cancelRefresh cancels the local module's alarms", () => {
  androidWidgetHost.cancelRefresh();

  expect(TillsinceSystem.cancelWidgetRefresh).toHaveBeenCalledWith();
});

test.each([true, false])(
  'requestPin resolves to %s when the launcher does',
  async (isSupported) => {
    AndroidWidget.requestPinWidget.mockResolvedValue(isSupported);

    expect(await androidWidgetHost.requestPin()).toBe(isSupported);
    expect(AndroidWidget.requestPinWidget).toHaveBeenCalledWith('DDayWidget');
  },
);
