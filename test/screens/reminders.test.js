import { screen } from '@testing-library/react-native';

import { findDDay } from '../../src/services/database/ddayRepository';
import { failNextCall } from '../support/headlessApp';
import { createReminderDevice, listSchedule } from '../support/reminders';
import { advanceTimers, mountApp, restartApp, returnToForeground } from '../support/renderApp';
import { getButton, openEditor, openEmptyEditor } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { enterText, pressButton, pressControl, selectOnWheel } from '../support/userActions';

const OFF_MESSAGE = /^Reminders are off/;
const NEXT_REMINDER_LABEL = 'Next reminder, Jan 12, 2027, 09:00';

/** Opens More options for a D-day on 2027-01-12 without reminders. The permission is requestable. */
async function openReminderOptions(ddayFields) {
  const device = await openEditor(ddayFields);
  await pressButton('More options');
  return device;
}

async function openRemindedDetail(options) {
  const device = await mountApp(await createReminderDevice(options));
  await pressButton(/^Exam,/);
  return device;
}

describe('Editor', () => {
  test('a new D-day has every reminder off, and saving it asks for no permission', async () => {
    const device = await openEmptyEditor();

    await pressButton('More options');
    expect(
      screen
        .getAllByRole('checkbox', { checked: false })
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(['On the day', '1 day before', '3 days before', '7 days before', '30 days before']);
    expect(screen.getByRole('switch', { name: 'Also for milestones' })).not.toBeChecked();
    expect(screen.getByText('No reminder will come')).toBeVisible();

    enterText('Name', 'Exam');
    await pressButton('Save');
    expect(device.notificationScheduler.permission).toBe('requestable');
  });

  test('two choices ask for permission once, show the earlier reminder, and are scheduled on Save', async () => {
    const device = await openReminderOptions();
    const requestPermission = jest.spyOn(device.notificationScheduler, 'requestPermission');

    await pressControl('checkbox', '3 days before');
    await pressControl('checkbox', 'On the day');
    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Next reminder, Jan 9, 2027, 09:00')).toBeVisible();
    expect(listSchedule(device)).toEqual([]);

    await pressButton('Save');
    expect(listSchedule(device)).toEqual(['2027-01-09T09:00 Exam', '2027-01-12T09:00 Exam']);
    expect(screen.getByLabelText('Next reminder, Jan 9, 2027, 09:00')).toBeVisible();
  });

  test('7 days before a date that is 5 days away says that no reminder will come', async () => {
    await openReminderOptions();

    await pressControl('checkbox', '7 days before');

    expect(screen.getByRole('checkbox', { name: '7 days before' })).toBeChecked();
    expect(screen.getByText('No reminder will come')).toBeVisible();
  });

  test('the milestone switch alone also selects On the day, and schedules Day 100', async () => {
    const device = await openReminderOptions({ date: '2026-12-01' });

    await pressControl('switch', 'Also for milestones');
    expect(screen.getByRole('checkbox', { name: 'On the day' })).toBeChecked();

    await pressButton('Save');
    expect(listSchedule(device)[0]).toBe('2027-03-11T09:00 Exam');
  });

  test('turning the milestone switch on asks for a permission that is still missing', async () => {
    const device = await openEditor({ reminderOffsets: [1] });

    await pressControl('switch', 'Also for milestones');

    expect(device.notificationScheduler.permission).toBe('granted');
    expect(screen.getByRole('checkbox', { name: 'On the day' })).not.toBeChecked();
  });

  test('turning a reminder off asks for no permission', async () => {
    const device = await openEditor({ reminderOffsets: [0, 1] });

    await pressControl('checkbox', 'On the day');

    expect(device.notificationScheduler.permission).toBe('requestable');
  });

  test.each([
    ['denied', (device) => (device.notificationScheduler.promptResult = 'blocked')],
    ['failed', (device) => failNextCall(device, device.notificationScheduler, 'requestPermission')],
  ])(
    'after a %s permission request the D-day saves, and both screens say that reminders are off',
    async (_description, prepareDevice) => {
      const device = await openReminderOptions();
      prepareDevice(device);

      await pressControl('checkbox', 'On the day');
      expect(screen.getByText(OFF_MESSAGE)).toBeVisible();

      await pressButton('Save');
      expect(findDDay(device.database, 'exam').reminderOffsets).toEqual([0]);
      expect(getButton('Edit')).toBeVisible();
      expect(screen.getByText(OFF_MESSAGE)).toBeVisible();
    },
  );
});

describe('Detail', () => {
  test('with permission requestable, Allow notifications asks and schedules', async () => {
    const device = await openRemindedDetail({ permission: 'requestable' });

    await pressButton('Allow notifications');

    expect(screen.getByLabelText(NEXT_REMINDER_LABEL)).toBeVisible();
    expect(listSchedule(device)).toEqual(['2027-01-12T09:00 Exam']);
  });

  test('with permission blocked, Allow notifications opens the system settings and schedules on return', async () => {
    const device = await openRemindedDetail({ permission: 'blocked' });

    await pressButton('Allow notifications');
    expect(device.systemUi.openAppSettings).toHaveBeenCalledTimes(1);

    device.notificationScheduler.permission = 'granted';
    await returnToForeground(device);
    expect(screen.getByLabelText(NEXT_REMINDER_LABEL)).toBeVisible();
    expect(listSchedule(device)).toEqual(['2027-01-12T09:00 Exam']);
  });

  test('a permission revoked in the system settings shows that reminders are off', async () => {
    const device = await openRemindedDetail();

    device.notificationScheduler.permission = 'blocked';
    await returnToForeground(device);

    expect(screen.getByText(OFF_MESSAGE)).toBeVisible();
  });

  test.each([
    ['on return to the foreground', returnToForeground],
    ['while it stays open', () => advanceTimers(60_000)],
  ])(
    'after the last reminder has fired, Detail says %s that none will come',
    async (_description, resumeApp) => {
      const device = await openRemindedDetail({ instant: '2027-01-12T08:59:00Z' });
      expect(screen.getByLabelText(NEXT_REMINDER_LABEL)).toBeVisible();

      device.clock.setInstant('2027-01-12T09:00:00Z');
      await resumeApp(device);

      expect(screen.getByText('No reminder will come')).toBeVisible();
    },
  );
});

describe('Settings', () => {
  async function openSettings(options) {
    const device = await mountApp(await createReminderDevice(options));
    await pressButton('Settings');
    return device;
  }

  async function pickReminderTime(hourLabel, minuteLabel) {
    await pressButton(/^Reminder time,/);
    selectOnWheel('Hour', hourLabel);
    selectOnWheel('Minute', minuteLabel);
    await pressButton('Done');
  }

  test('a change from 09:00 to 10:02 moves the reminder and is kept over a restart', async () => {
    const device = await openSettings();
    expect(getButton('Reminder time, 09:00')).toBeVisible();

    await pickReminderTime('10', '02');
    expect(listSchedule(device)).toEqual(['2027-01-12T10:02 Exam']);

    await restartApp(device);
    await pressButton('Settings');
    expect(getButton('Reminder time, 10:02')).toBeVisible();
  });

  test('on a 12-hour phone, 1 PM schedules the reminder at 13:00', async () => {
    const device = await openSettings();
    device.localeSource.uses24HourClock.mockReturnValue(false);
    await returnToForeground(device);

    await pickReminderTime('1 PM', '00');

    expect(getButton('Reminder time, 1:00 PM')).toBeVisible();
    expect(listSchedule(device)).toEqual(['2027-01-12T13:00 Exam']);
  });

  test('a failed write shows "Couldn\'t save" and keeps 09:00', async () => {
    const device = await openSettings();
    failDatabaseWrite(device);

    await pickReminderTime('10', '02');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(listSchedule(device)).toEqual(['2027-01-12T09:00 Exam']);
  });

  test('a later time does not make Detail announce a reminder that has fired', async () => {
    const device = await openSettings();
    device.clock.setInstant('2027-01-12T09:30:00Z');
    device.notificationScheduler.pendingNotifications.clear();

    await pickReminderTime('10', '02');
    await pressButton('Back');
    await pressButton(/^Exam,/);

    expect(screen.getByText('No reminder will come')).toBeVisible();
  });
});
