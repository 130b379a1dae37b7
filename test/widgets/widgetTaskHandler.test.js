import { handleWidgetTask } from '../../src/widgets/widgetTaskHandler';
import { failNextCall } from '../support/headlessApp';
import { restartProcess } from '../support/testDevice';
import {
  addAndroidWidget,
  createWidgetDevice,
  EXAM_WIDGET,
  listWidgetIds,
  readHomeWidget,
  removeAndroidWidget,
  resizeAndroidWidget,
  TRIP_WIDGET,
} from '../support/widgets';

const WIDE_SIZE = { width: 276, height: 102 };

const createTwoWidgetDevice = () => createWidgetDevice({ widgets: [EXAM_WIDGET, TRIP_WIDGET] });

test('WIDGET_UPDATE, which Android sends once for each widget, draws only its own widget', async () => {
  const device = await createTwoWidgetDevice();
  device.widgetHost.drawings.clear();

  await handleWidgetTask(device, 'WIDGET_UPDATE', '2');

  expect([...device.widgetHost.drawings.keys()]).toEqual(['2']);
  expect(device.widgetImageStorage.listFileNames()).toHaveLength(1);
});

test('WIDGET_UPDATE after a change of system language draws in that language', async () => {
  const device = await createWidgetDevice({
    instant: '2027-01-12T12:00:00Z',
    settings: { defaultLabelStyle: 'days' },
  });
  device.localeSource.getLanguageTags.mockReturnValue(['ko-KR']);

  await handleWidgetTask(device, 'WIDGET_UPDATE', '1');

  expect(readHomeWidget(device).texts).toEqual(['Exam', '오늘']);
});

test('WIDGET_RESIZED draws at the new size and replaces the image', async () => {
  const device = await createWidgetDevice();
  const previousImageUri = readHomeWidget(device).imageUri;

  await resizeAndroidWidget(device, '1', WIDE_SIZE);

  expect(readHomeWidget(device).backgroundRect).toEqual({ x: 0, y: 0, width: 276, height: 102 });
  expect(readHomeWidget(device).imageUri).not.toBe(previousImageUri);
  expect(device.widgetImageStorage.listFileNames()).toHaveLength(1);
});

test('WIDGET_DELETED of the last widget leaves no row, image or alarm', async () => {
  const device = await createWidgetDevice();

  await removeAndroidWidget(device, '1');

  expect(listWidgetIds(device)).toEqual([]);
  expect(device.widgetImageStorage.listFileNames()).toEqual([]);
  expect(device.widgetHost.refreshEpochMs).toBeNull();
});

test('WIDGET_DELETED keeps the alarm and the image that another widget shares', async () => {
  const device = await createWidgetDevice({
    widgets: [EXAM_WIDGET, { ...EXAM_WIDGET, widgetId: '2' }],
  });

  await removeAndroidWidget(device, '1');

  expect(listWidgetIds(device)).toEqual(['2']);
  expect(device.widgetImageStorage.listFileNames()).toHaveLength(1);
  expect(device.widgetHost.refreshEpochMs).toBe(Date.parse('2027-01-08T00:00:00Z'));
});

test('the next task deletes the row and image of a widget whose WIDGET_DELETED was lost', async () => {
  const device = await createTwoWidgetDevice();
  device.widgetHost.instanceSizes.delete('1');

  await handleWidgetTask(device, 'WIDGET_UPDATE', '2');

  expect(listWidgetIds(device)).toEqual(['2']);
  expect(device.widgetImageStorage.listFileNames()).toEqual([]);
});

test.each([
  ['WIDGET_ADDED', (device) => addAndroidWidget(device, '3')],
  ['WIDGET_RESIZED', (device) => resizeAndroidWidget(device, '1', WIDE_SIZE)],
  ['WIDGET_DELETED', (device) => removeAndroidWidget(device, '1')],
])(
  '%s that replaces a delayed midnight alarm also updates the other widgets',
  async (_action, runTask) => {
    const device = await createTwoWidgetDevice();
    device.clock.setInstant('2027-01-08T00:03:00Z');

    await runTask(device);

    expect(device.widgetHost.refreshEpochMs).toBe(Date.parse('2027-01-09T00:00:00Z'));
    expect(readHomeWidget(device, '2').texts).toEqual(['Trip', 'D-9']);
  },
);

test.each(['scheduleRefresh', 'drawWidget'])(
  'one failed %s call does not stop the next widget from being drawn',
  async (methodName) => {
    const device = await createTwoWidgetDevice();
    failNextCall(device, device.widgetHost, methodName);

    await resizeAndroidWidget(device, '2', WIDE_SIZE);

    expect(readHomeWidget(device, '2').backgroundRect.width).toBe(276);
  },
);

test('a database that does not open is logged and keeps the drawing, and the next task retries', async () => {
  const device = restartProcess(await createWidgetDevice());
  device.clock.setInstant('2027-01-08T00:00:00Z');
  failNextCall(device, device, 'openDatabase');

  await handleWidgetTask(device, 'WIDGET_UPDATE', '1');
  expect(device.logError).toHaveBeenCalledWith('WIDGET_UPDATE failed', expect.any(Error));
  expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-5']);

  await handleWidgetTask(device, 'WIDGET_UPDATE', '1');
  expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-4']);
});
