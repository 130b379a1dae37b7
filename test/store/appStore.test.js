import { deleteDDay, importDDays, moveDDay, saveDDay } from '../../src/store/ddayThunks';
import { updateSettings } from '../../src/store/settingsThunks';
import { readState } from '../../src/store/state';
import { createProcess, readStoredData, waitForQueuedTasks } from '../support/appProcess';
import { buildDDay, buildDDays, buildPhoto, buildWidgetConfig } from '../support/builders';
import { failDatabaseWrite } from '../support/testDevice';

const DEVICE_OPTIONS = {
  ddays: [buildDDay(buildPhoto()), ...buildDDays(['trip'])],
  widgets: [buildWidgetConfig()],
};
const candidate = { eventId: 'event-1', title: 'Concert', date: '2027-02-01', notes: '' };

describe.each([
  { name: 'creating a D-day', thunk: saveDDay('new', buildDDay()), drawCount: 0 },
  { name: "editing the widget's D-day", thunk: saveDDay('exam', buildDDay()), drawCount: 1 },
  { name: 'editing another D-day', thunk: saveDDay('trip', buildDDay()), drawCount: 0 },
  { name: "deleting the widget's D-day", thunk: deleteDDay('exam'), drawCount: 1 },
  { name: 'deleting another D-day', thunk: deleteDDay('trip'), drawCount: 0 },
  { name: 'reordering', thunk: moveDDay('exam', 1), drawCount: 0 },
  {
    name: 'importing two events',
    thunk: importDDays([candidate, { ...candidate, eventId: 'event-2' }]),
    drawCount: 0,
    writeCount: 2,
  },
  { name: 'setting theme', thunk: updateSettings({ theme: 'dark' }), drawCount: 1 },
  { name: 'setting language', thunk: updateSettings({ language: 'ko' }), drawCount: 1 },
  { name: 'setting a style', thunk: updateSettings({ defaultLabelStyle: 'days' }), drawCount: 1 },
  { name: 'counting from 1', thunk: updateSettings({ defaultCountFromOne: true }), drawCount: 1 },
  { name: 'setting sortMode', thunk: updateSettings({ sortMode: 'upcoming' }), drawCount: 0 },
])('$name', ({ thunk, drawCount, writeCount = 1 }) => {
  test('changes the store once, when the database already has the new state', async () => {
    const { device, dispatch, subscribe, getState } = await createProcess(DEVICE_OPTIONS);
    const initialState = getState();
    const storedStates = [];
    subscribe(() => storedStates.push(readState(device.database)));

    dispatch(thunk);

    expect(getState()).not.toEqual(initialState);
    expect(storedStates).toEqual([getState()]);
  });

  test('throws when its last write fails, and keeps the store, the rows and the photo', async () => {
    const { device, dispatch, getState } = await createProcess(DEVICE_OPTIONS);
    const expectedState = getState();
    const expectedData = readStoredData(device);
    failDatabaseWrite(device, writeCount - 1);

    expect(() => dispatch(thunk)).toThrow('database or disk is full');

    expect(getState()).toBe(expectedState);
    expect(readStoredData(device)).toEqual(expectedData);
  });

  test(`makes ${drawCount} drawWidget calls`, async () => {
    const app = await createProcess(DEVICE_OPTIONS);
    const drawWidget = jest.spyOn(app.device.widgetHost, 'drawWidget');

    app.dispatch(thunk);
    await waitForQueuedTasks(app);

    expect(drawWidget).toHaveBeenCalledTimes(drawCount);
  });
});
