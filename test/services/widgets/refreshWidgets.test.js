import { NO_PHOTO } from '../../../src/constants/photo';
import { findDDay } from '../../../src/services/database/ddayRepository';
import { deleteDDay, moveDDay, saveDDay } from '../../../src/store/ddayThunks';
import { updateSettings } from '../../../src/store/settingsThunks';
import { buildNumberedDDays, buildWidgetConfig } from '../../support/builders';
import { failNextCall, runThunk, synchronizeDevice } from '../../support/headlessApp';
import { restartProcess } from '../../support/testDevice';
import {
  createWidgetDevice,
  EXAM,
  EXAM_WIDGET,
  PLATFORMS,
  readHomeWidget,
  TRIP,
  TRIP_WIDGET,
} from '../../support/widgets';

const LIGHT_COLORS = {
  textColor: 'rgba(44, 44, 44, 1)',
  backgroundColor: 'rgba(255, 255, 255, 1)',
};
const DARK_COLORS = { textColor: 'rgba(245, 245, 245, 1)', backgroundColor: 'rgba(30, 30, 30, 1)' };

describe.each(PLATFORMS)('on %s', (platform) => {
  const createDevice = (options) => createWidgetDevice({ platform, ...options });
  const createStyledDevice = (style) => createDevice({ widgets: [buildWidgetConfig(style)] });

  test('shows the photo at the top, the name and the count, and links to Detail', async () => {
    const device = await createDevice();
    const { listFileNames, resolveUri } = device.widgetImageStorage;

    const widget = readHomeWidget(device);

    expect(widget).toMatchObject({
      texts: ['Exam', 'D-5'],
      photoRect: { x: 0, y: 0, width: 158, height: expect.closeTo(89.92) },
      linkUri: 'tillsince://dday/exam',
    });
    expect(listFileNames().map(resolveUri)).toContain(widget.imageUri);
  });

  test('follows an edit, and leaves the widget of another D-day unchanged', async () => {
    const device = await createDevice({ widgets: [EXAM_WIDGET, TRIP_WIDGET] });

    await runThunk(device, saveDDay('exam', { ...EXAM, title: 'Final', date: '2027-01-06' }));

    expect(readHomeWidget(device, '1').texts).toEqual(['Final', 'D+1']);
    expect(readHomeWidget(device, '2').texts).toEqual(['Trip', 'D-10']);
  });

  test('a deleted D-day shows the prompt in legible colors, linked to the widget editor', async () => {
    const device = await createStyledDevice({ textColor: '#FFFFFF', bgOpacity: 0 });

    await runThunk(device, deleteDDay('exam'));

    expect(readHomeWidget(device)).toMatchObject({
      ...LIGHT_COLORS,
      texts: ['Tap to choose a D-day'],
      imageUri: null,
      linkUri: 'tillsince://widget/1',
    });
  });

  test.each(['photoTop', 'textOnPhoto'])(
    'a missing photo in %s shows text only',
    async (layout) => {
      const device = await createStyledDevice({ layout });
      device.fileStore.deleteFile(EXAM.photoUri);

      await synchronizeDevice(device);

      expect(readHomeWidget(device)).toMatchObject({
        texts: ['Exam', 'D-5'],
        photoRect: null,
        backgroundRect: { x: 0, y: 0, width: 158, height: 158 },
      });
      expect(device.widgetImageStorage.listFileNames()).toEqual([]);
    },
  );

  test.each([
    ['system', LIGHT_COLORS, DARK_COLORS],
    ['light', LIGHT_COLORS, LIGHT_COLORS],
    ['dark', DARK_COLORS, DARK_COLORS],
  ])('theme %s sets the colors of both system schemes', async (theme, light, dark) => {
    const device = await createDevice({ settings: { theme: theme === 'dark' ? 'light' : 'dark' } });

    await runThunk(device, updateSettings({ theme }));

    expect(readHomeWidget(device, '1', { colorScheme: 'light' })).toMatchObject(light);
    expect(readHomeWidget(device, '1', { colorScheme: 'dark' })).toMatchObject(dark);
  });

  test('a dark bgColor with no textColor gets light text in the light theme', async () => {
    const device = await createStyledDevice({ bgColor: '#27406B' });

    expect(readHomeWidget(device).textColor).toBe(DARK_COLORS.textColor);
  });

  test.each([
    [{ defaultLabelStyle: 'dayN' }, 'Day 1'],
    [{ defaultCountFromOne: true }, '2 days'],
    [{ language: 'es' }, '1 día'],
  ])('the settings change %j turns "1 day" into "%s"', async (changes, expectedLabel) => {
    const device = await createDevice({
      instant: '2027-01-13T12:00:00Z',
      settings: { defaultLabelStyle: 'days' },
    });

    await runThunk(device, updateSettings(changes));

    expect(readHomeWidget(device).texts).toEqual(['Exam', expectedLabel]);
  });

  test('a new framing replaces the image with one cropped inside the frame', async () => {
    const device = await createStyledDevice({ layout: 'textOnPhoto' });
    const [previousFileName] = device.widgetImageStorage.listFileNames();
    const writeImage = jest.spyOn(device.widgetImageStorage, 'writeImage');

    await runThunk(device, saveDDay('exam', { ...EXAM, frameScale: 2, frameOffsetX: 0.25 }));

    expect(writeImage.mock.calls[0][0]).toMatchObject({
      photoUri: 'photos/stored.jpg',
      cropRect: { x: 900, y: 300, width: 600, height: 600 },
      outputSize: { width: 474, height: 474 },
    });
    expect(device.widgetImageStorage.listFileNames()).not.toContain(previousFileName);
  });

  test('a failed image write shows the current count as text, and the next start adds the photo', async () => {
    const device = await createDevice();
    failNextCall(device, device.widgetImageStorage, 'writeImage');

    await runThunk(device, saveDDay('exam', { ...EXAM, date: '2027-01-08', frameScale: 2 }));
    expect(readHomeWidget(device)).toMatchObject({ texts: ['Exam', 'D-1'], photoRect: null });

    await synchronizeDevice(restartProcess(device));
    expect(readHomeWidget(device).imageUri).toMatch(/\.jpg$/);
  });

  test.each([
    ['editing a D-day that no widget shows', saveDDay('trip', { ...TRIP, title: 'Holiday' })],
    ['deleting a D-day that no widget shows', deleteDDay('trip')],
    ['reordering', moveDDay('exam', 1)],
    ['changing the reminder time', updateSettings({ reminderTime: '10:00' })],
  ])('%s draws nothing', async (_description, thunk) => {
    const device = await createDevice();
    const draw = jest.spyOn(device.widgetHost, platform === 'ios' ? 'writeSnapshot' : 'drawWidget');

    await runThunk(device, thunk);

    expect(draw).not.toHaveBeenCalled();
  });

  test('a refresh reads as many rows with 200 D-days as with 1', async () => {
    async function countRowsRead(ddays) {
      const device = await createDevice({ ddays });
      await synchronizeDevice(device);
      const queryRows = jest.spyOn(device.database, 'queryRows');
      await synchronizeDevice(device);
      return queryRows.mock.results.flatMap(({ value }) => value).length;
    }

    expect(await countRowsRead([EXAM, ...buildNumberedDDays(199)])).toBe(
      await countRowsRead([EXAM]),
    );
  });

  test.each([
    ['removing the photo', saveDDay('exam', { ...EXAM, ...NO_PHOTO })],
    ['deleting the D-day', deleteDDay('exam')],
  ])('%s leaves no cropped copy', async (_description, thunk) => {
    const device = await createDevice();

    await runThunk(device, thunk);

    expect(device.widgetImageStorage.listFileNames()).toEqual([]);
  });
});

describe.each([
  ['android', 'listInstances'],
  ['android', 'drawWidget'],
  ['ios', 'writeSnapshot'],
])('on %s, when %s fails', (platform, methodName) => {
  test('the D-day is saved, and the next start repairs the widget', async () => {
    const device = await createWidgetDevice({ platform });
    failNextCall(device, device.widgetHost, methodName);

    await runThunk(device, saveDDay('exam', { ...EXAM, title: 'Final' }));
    expect(findDDay(device.database, 'exam').title).toBe('Final');
    expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-5']);
    expect(device.logError).toHaveBeenCalledTimes(1);

    await synchronizeDevice(restartProcess(device));
    expect(readHomeWidget(device).texts).toEqual(['Final', 'D-5']);
  });

  test('the cropped copies of a deleted photo are deleted, and those of another photo are kept', async () => {
    const device = await createWidgetDevice({
      platform,
      ddays: [EXAM, { ...EXAM, id: 'trip', photoUri: 'photos/trip.jpg' }],
      widgets: [EXAM_WIDGET, TRIP_WIDGET],
    });
    failNextCall(device, device.widgetHost, methodName);

    await runThunk(device, deleteDDay('exam'));

    expect(device.widgetImageStorage.listFileNames()).toEqual(
      Array(platform === 'ios' ? 3 : 1).fill(expect.stringContaining('trip')),
    );
  });
});
