import { DEFAULT_WIDGET_STYLE } from '../../../src/constants/widget';
import { getAppServices } from '../../../src/services/appServices';
import { createWidget, saveWidget } from '../../../src/services/widgets/widgetConfigs';
import { deleteDDay } from '../../../src/store/ddayThunks';
import { failNextCall, runThunk } from '../../support/headlessApp';
import { failDatabaseWrite, restartProcess } from '../../support/testDevice';
import {
  addAndroidWidget,
  createWidgetDevice,
  EXAM_WIDGET,
  listWidgetIds,
  readHomeWidget,
} from '../../support/widgets';

const TRIP_DRAFT = { ...DEFAULT_WIDGET_STYLE, ddayId: 'trip', bgColor: '#27406B' };
const TRIP_TEXTS = ['Trip', 'D-10'];
const PROMPT_TEXTS = ['Tap to choose a D-day'];

/** Requests the pin at 12:00. */
async function createPinningDevice() {
  const device = await createWidgetDevice();
  await createWidget(getAppServices(device), TRIP_DRAFT);
  return device;
}

describe('pinning on Android', () => {
  test('a pin request that the user does not confirm adds no row', async () => {
    expect(listWidgetIds(await createPinningDevice())).toEqual(['1']);
  });

  test('the added widget adopts the draft, also in a new process', async () => {
    const device = await createPinningDevice();

    await addAndroidWidget(restartProcess(device), '7');

    expect(readHomeWidget(device, '7')).toMatchObject({
      texts: TRIP_TEXTS,
      backgroundColor: 'rgba(39, 64, 107, 1)',
    });
  });

  test('a second added widget does not adopt the same draft', async () => {
    const device = await createPinningDevice();

    await addAndroidWidget(device, '7');
    await addAndroidWidget(device, '8');

    expect(readHomeWidget(device, '8').texts).toEqual(PROMPT_TEXTS);
  });

  test('a draft that the configuration screen saved is not adopted by the next widget', async () => {
    const device = await createPinningDevice();

    await saveWidget(getAppServices(device), '7', TRIP_DRAFT);
    await addAndroidWidget(device, '8');

    expect(readHomeWidget(device, '8').texts).toEqual(PROMPT_TEXTS);
  });

  test('editing an existing widget keeps the pending draft', async () => {
    const device = await createPinningDevice();

    await saveWidget(getAppServices(device), '1', { ...EXAM_WIDGET, textSize: 12 });
    await addAndroidWidget(device, '7');

    expect(readHomeWidget(device, '7').texts).toEqual(TRIP_TEXTS);
  });

  test.each([
    ['12:09:59', TRIP_TEXTS],
    ['12:10:00', PROMPT_TEXTS],
  ])('a widget added at %s, after a request at 12:00, shows %j', async (time, expectedTexts) => {
    const device = await createPinningDevice();
    device.clock.setInstant(`2027-01-07T${time}Z`);

    await addAndroidWidget(device, '7');

    expect(readHomeWidget(device, '7').texts).toEqual(expectedTexts);
  });

  test.each([
    ["the draft's D-day was deleted", (device) => runThunk(device, deleteDDay('trip'))],
    ['the row cannot be written', (device) => failDatabaseWrite(device)],
  ])('the added widget shows the prompt when %s', async (_description, prepareDevice) => {
    const device = await createPinningDevice();
    await prepareDevice(device);

    await addAndroidWidget(device, '7');

    expect(readHomeWidget(device, '7')).toMatchObject({
      texts: PROMPT_TEXTS,
      linkUri: 'tillsince://widget/7',
    });
  });

  test('a failed pin request resolves to false, and a widget added from the launcher adopts the draft', async () => {
    const device = await createWidgetDevice();
    failNextCall(device, device.widgetHost, 'requestPin');

    await expect(createWidget(getAppServices(device), TRIP_DRAFT)).resolves.toBe(false);

    await addAndroidWidget(device, '7');
    expect(readHomeWidget(device, '7').texts).toEqual(TRIP_TEXTS);
  });
});
