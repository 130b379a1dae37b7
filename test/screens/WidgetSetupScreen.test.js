import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { WidgetSetupApp } from '../../App';
import { getAppServices } from '../../src/services/appServices';
import { findWidgetConfig } from '../../src/services/database/widgetRepository';
import { createWidget } from '../../src/services/widgets/widgetConfigs';
import { deleteDDay } from '../../src/store/ddayThunks';
import { runThunk } from '../support/headlessApp';
import { advanceTimers } from '../support/renderApp';
import { getButton } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { pressButton, selectOption } from '../support/userActions';
import { setSliderValue } from '../support/widgetEditor';
import {
  addAndroidWidget,
  createWidgetDevice,
  listWidgetIds,
  readHomeWidget,
  TRIP_WIDGET,
} from '../support/widgets';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Renders the configuration root for widget 2, and returns its result callback. */
async function renderSetup(device) {
  const onResult = jest.fn();
  render(<WidgetSetupApp device={device} widgetId="2" onResult={onResult} />);
  await advanceTimers();
  return onResult;
}

async function setUpNewWidget(options) {
  const device = await createWidgetDevice({ widgets: [], ...options });
  await addAndroidWidget(device, '2');
  return { device, onResult: await renderSetup(device) };
}

async function pressBackButton() {
  const [, listener] = addBackListener.mock.lastCall;
  expect(listener()).toBe(true);
  await advanceTimers();
}

test('Save draws the chosen D-day before it reports ok', async () => {
  const { device, onResult } = await setUpNewWidget();
  onResult.mockImplementation(() => readHomeWidget(device, '2').texts);

  await selectOption('D-day', 'Trip');
  await pressButton('Save');

  expect(onResult.mock.calls).toEqual([['ok']]);
  expect(onResult).toHaveReturnedWith(['Trip', 'D-10']);
});

test('a failed write shows "Couldn\'t save" and reports no result', async () => {
  const { device, onResult } = await setUpNewWidget();
  failDatabaseWrite(device);

  await pressButton('Save');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(onResult).not.toHaveBeenCalled();
});

test('with no D-day, Done keeps the widget with a prompt that opens its editor', async () => {
  const { device, onResult } = await setUpNewWidget({ ddays: [] });

  await pressButton('Done');

  expect(onResult.mock.calls).toEqual([['ok']]);
  expect(readHomeWidget(device, '2').linkUri).toBe('tillsince://widget/2');
});

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['the back button', pressBackButton],
])('%s', (_description, cancelSetup) => {
  test('reports cancel without a confirmation dialog, and leaves no row or image', async () => {
    const { device, onResult } = await setUpNewWidget();

    await cancelSetup();

    expect(onResult.mock.calls).toEqual([['cancel']]);
    expect(device.dialogs.confirmDestructiveAction).not.toHaveBeenCalled();
    expect(listWidgetIds(device)).toEqual([]);
    expect(device.widgetImageStorage.listFileNames()).toEqual([]);
  });

  test('after a change to an existing widget reports cancel only on Discard', async () => {
    const device = await createWidgetDevice({ widgets: [TRIP_WIDGET] });
    const onResult = await renderSetup(device);
    setSliderValue('Text size', 12);
    device.dialogs.confirmDestructiveAction.mockResolvedValueOnce(false);

    await cancelSetup();
    expect(onResult).not.toHaveBeenCalled();

    await cancelSetup();
    expect(onResult.mock.calls).toEqual([['cancel']]);
    expect(findWidgetConfig(device.database, '2')).toEqual(TRIP_WIDGET);
  });
});

describe('after a pin request for Trip with text size 30', () => {
  async function createPinningDevice() {
    const device = await createWidgetDevice({ widgets: [] });
    await createWidget(getAppServices(device), { ...TRIP_WIDGET, textSize: 30 });
    return device;
  }

  test('the form starts from the pending draft', async () => {
    await renderSetup(await createPinningDevice());

    expect(getButton('D-day, Trip')).toBeVisible();
    expect(screen.getByRole('adjustable', { name: 'Text size' })).toHaveAccessibilityValue({
      text: '30',
    });
  });

  test('the form starts with the first D-day when Trip was deleted', async () => {
    const device = await createPinningDevice();
    await runThunk(device, deleteDDay('trip'));

    await renderSetup(device);

    expect(getButton('D-day, Exam')).toBeVisible();
  });
});
