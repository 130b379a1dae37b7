import { render } from '@testing-library/react-native';

import { App } from '../../App';
import { MAINTENANCE_DELAY_MS } from '../../src/hooks/useMaintenance';
import { createReminderDevice, listPendingNotifications, listSchedule } from '../support/reminders';
import { advanceTimers, mountApp, returnToForeground } from '../support/renderApp';
import { getRowTitles } from '../support/userActions';
import { EXAM_WIDGET, readHomeWidget } from '../support/widgets';

const createDevice = () => createReminderDevice({ widgets: [EXAM_WIDGET] });

test('the List renders before the first call to the scheduler or the widget host', async () => {
  const device = await createDevice();
  const getPermission = jest.spyOn(device.notificationScheduler, 'getPermission');
  const listInstances = jest.spyOn(device.widgetHost, 'listInstances');

  render(<App device={device} />);
  await advanceTimers();
  await advanceTimers(MAINTENANCE_DELAY_MS - 1);
  expect(getRowTitles()).toEqual(['Exam']);
  expect(getPermission).not.toHaveBeenCalled();
  expect(listInstances).not.toHaveBeenCalled();

  await advanceTimers(1);
  expect(listSchedule(device)).toEqual(['2027-01-12T09:00 Exam']);
  expect(readHomeWidget(device).texts).toEqual(['Exam', 'D-5']);
});

test('a return to the foreground restores a lost reminder and a lost drawing', async () => {
  const device = await mountApp(await createDevice());
  device.notificationScheduler.pendingNotifications.clear();
  device.widgetHost.drawings.clear();

  await returnToForeground(device);

  expect(listSchedule(device)).toHaveLength(1);
  expect(device.widgetHost.drawings.size).toBe(1);
});

test.each([
  [
    'time zone',
    ({ clock }) => clock.setTimeZone('Asia/Seoul'),
    { epochMs: Date.parse('2027-01-12T09:00:00+09:00') },
  ],
  [
    'system language',
    ({ localeSource }) => localeSource.getLanguageTags.mockReturnValue(['es-MX']),
    { body: expect.stringContaining('12 ene 2027') },
  ],
])(
  'a change of %s in the foreground updates the reminder',
  async (_description, changeSystem, expected) => {
    const device = await mountApp(await createDevice());

    changeSystem(device);
    await advanceTimers(60_000);
    await advanceTimers(MAINTENANCE_DELAY_MS);

    expect(listPendingNotifications(device)).toMatchObject([expected]);
  },
);
