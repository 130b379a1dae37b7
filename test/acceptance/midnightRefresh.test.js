import { screen } from '@testing-library/react-native';

import { MAINTENANCE_DELAY_MS } from '../../src/hooks/useMaintenance';
import { handleWidgetTask } from '../../src/widgets/widgetTaskHandler';
import { synchronizeDevice } from '../support/headlessApp';
import { advanceTimers, renderApp } from '../support/renderApp';
import { restartProcess } from '../support/testDevice';
import {
  createWidgetDevice,
  EXAM,
  PLATFORMS,
  readHomeWidget,
  WIDGET_SEED,
} from '../support/widgets';

const BEFORE_MIDNIGHT = { instant: '2027-01-11T23:59:00+09:00', timeZone: 'Asia/Seoul' };
const MIDNIGHT = '2027-01-12T00:00:00+09:00';
const BEFORE_TRAVEL = {
  ddays: [{ ...EXAM, date: '2027-01-08' }],
  instant: '2027-01-07T16:30:00Z',
  timeZone: 'America/Los_Angeles',
};

/** Android starts a new process for the task, with no App mounted. */
function runUpdateTask(device) {
  return handleWidgetTask(restartProcess(device), 'WIDGET_UPDATE', '1');
}

const TRANSITIONS = [
  ['midnight', BEFORE_MIDNIGHT, (clock) => clock.setInstant(MIDNIGHT)],
  ['travel from Los Angeles to Seoul', BEFORE_TRAVEL, (clock) => clock.setTimeZone('Asia/Seoul')],
];

describe.each(TRANSITIONS)('%s turns D-1 into D-Day', (_description, options, changeClock) => {
  test('on Android through the task handler, with the app closed', async () => {
    const device = await createWidgetDevice(options);
    expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-1']);

    changeClock(device.clock);
    await runUpdateTask(device);

    expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-Day']);
  });

  test('on iOS from the earlier snapshot, with the app closed', async () => {
    const device = await createWidgetDevice({ ...options, platform: 'ios' });
    expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-1']);

    changeClock(device.clock);

    expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-Day']);
  });

  test('in the list and the Android widget while the app is open', async () => {
    const device = await renderApp({ ...WIDGET_SEED, ...options });
    expect(screen.getByText('D-1')).toBeVisible();

    changeClock(device.clock);
    await advanceTimers(60_000);
    await advanceTimers(MAINTENANCE_DELAY_MS);

    expect(screen.getByText('D-Day')).toBeVisible();
    expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-Day']);
  });
});

test.each([
  ['2027-01-11T23:59:00+09:00', 'Asia/Seoul', '2027-01-12T00:00:00+09:00'],
  ['2027-01-12T00:00:00+09:00', 'Asia/Seoul', '2027-01-13T00:00:00+09:00'],
  ['2027-03-14T00:05:00-05:00', 'America/New_York', '2027-03-15T00:00:00-04:00'],
])(
  'the task after a restart at %s in %s sets the alarm to %s',
  async (instant, timeZone, expected) => {
    const device = await createWidgetDevice({ timeZone });
    device.widgetHost.refreshEpochMs = null;
    device.clock.setInstant(instant);

    await runUpdateTask(device);

    expect(device.widgetHost.refreshEpochMs).toBe(Date.parse(expected));
  },
);

test.each(PLATFORMS)('a refresh after midnight on %s encodes no image', async (platform) => {
  const device = await createWidgetDevice({ ...BEFORE_MIDNIGHT, platform });
  const { imageUri } = readHomeWidget(device);
  const writeImage = jest.spyOn(device.widgetImageStorage, 'writeImage');
  device.clock.setInstant(MIDNIGHT);

  await (platform === 'ios' ? synchronizeDevice(restartProcess(device)) : runUpdateTask(device));

  expect(writeImage).not.toHaveBeenCalled();
  expect(readHomeWidget(device)).toMatchObject({ texts: ['Exam', 'D-Day'], imageUri });
});
