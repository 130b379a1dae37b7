import { findDDay } from '../../../src/services/database/ddayRepository';
import { listScheduledReminders } from '../../../src/services/database/reminderRepository';
import { deleteDDay, saveDDay } from '../../../src/store/ddayThunks';
import { updateSettings } from '../../../src/store/settingsThunks';
import { buildDDays } from '../../support/builders';
import { failNextCall, runThunk, synchronizeDevice } from '../../support/headlessApp';
import {
  createReminderDevice,
  listPendingNotifications,
  listSchedule,
  REMINDED_EXAM,
} from '../../support/reminders';
import { allowLoggedErrors, failDatabaseWrite, restartProcess } from '../../support/testDevice';

const EXAM_IDENTIFIER = '2027-01-12/exam';
const WEEKLY_EXAM = { ...REMINDED_EXAM, repeatRule: 'weekly' };

const editExam = (fields) => saveDDay('exam', { ...REMINDED_EXAM, ...fields });
const setEveningTime = () => updateSettings({ reminderTime: '18:00' });

async function createScheduledDevice(options) {
  const device = await createReminderDevice(options);
  await synchronizeDevice(device);
  return device;
}

/** Sets the clock to `instant`, by which the system has shown the notification. */
function deliverNotification(device, instant, identifier = EXAM_IDENTIFIER) {
  device.clock.setInstant(instant);
  expect(device.notificationScheduler.pendingNotifications.delete(identifier)).toBe(true);
}

function changeTimeZone(device, timeZone) {
  device.clock.setTimeZone(timeZone);
  return synchronizeDevice(device);
}

function spyOnChanges({ notificationScheduler }) {
  return ['scheduleNotification', 'cancelNotification'].map((methodName) =>
    jest.spyOn(notificationScheduler, methodName),
  );
}

describe('changes', () => {
  test.each([
    ['a new name', editExam({ title: 'Final' }), ['2027-01-12T09:00 Final']],
    ['a new date', editExam({ date: '2027-01-20' }), ['2027-01-20T09:00 Exam']],
    ['a date whose reminder time has passed', editExam({ date: '2027-01-07' }), []],
    ['turning reminders off', editExam({ reminderOffsets: [] }), []],
    ['deleting the D-day', deleteDDay('exam'), []],
    ['a new time of day', setEveningTime(), ['2027-01-12T18:00 Exam']],
  ])('the schedule follows %s', async (_description, thunk, expectedSchedule) => {
    const device = await createScheduledDevice();

    await runThunk(device, thunk);

    expect(listSchedule(device)).toEqual(expectedSchedule);
    expect(listScheduledReminders(device.database)).toHaveLength(expectedSchedule.length);
  });

  test('counting from one by default moves the Day 100 reminder one day earlier', async () => {
    const device = await createScheduledDevice({
      instant: '2026-04-01T12:00:00Z',
      ddays: [{ ...REMINDED_EXAM, date: '2026-03-01', remindOnMilestones: true }],
    });
    expect(listSchedule(device)[0]).toBe('2026-06-09T09:00 Exam');

    await runThunk(device, updateSettings({ defaultCountFromOne: true }));

    expect(listSchedule(device)[0]).toBe('2026-06-08T09:00 Exam');
  });

  test('a change of language translates the notification and the channel name', async () => {
    const device = await createScheduledDevice({ settings: { defaultLabelStyle: 'days' } });
    expect(device.notificationScheduler.channelName).toBe('Reminders');

    await runThunk(device, updateSettings({ language: 'es' }));

    expect(listPendingNotifications(device)[0].body).toBe('Hoy · mar, 12 ene 2027');
    expect(device.notificationScheduler.channelName).toBe('Recordatorios');
  });

  test('a full schedule gains the next reminder after one is delivered, and stays at 61', async () => {
    const device = await createScheduledDevice({ ddays: [WEEKLY_EXAM] });
    deliverNotification(device, '2027-01-12T10:00:00Z');

    await synchronizeDevice(device);

    expect(listSchedule(device).slice(59)).toEqual([
      '2028-03-07T09:00 Exam',
      '2028-03-07T09:01 More reminders are waiting',
    ]);
  });
});

describe('an unchanged schedule', () => {
  test('makes no schedule or cancel call after the first run of a process', async () => {
    const device = await createScheduledDevice({ ddays: [WEEKLY_EXAM] });
    const [schedule, cancel] = spyOnChanges(device);

    device.clock.setInstant('2027-01-08T12:00:00Z');
    await synchronizeDevice(device);
    await runThunk(device, saveDDay('exam', { ...WEEKLY_EXAM, note: 'Room 4' }));

    expect(schedule).not.toHaveBeenCalled();
    expect(cancel).not.toHaveBeenCalled();
  });

  test('is scheduled once with the same identifier in a new process, also by concurrent runs', async () => {
    const device = restartProcess(await createScheduledDevice());
    const [schedule, cancel] = spyOnChanges(device);

    await Promise.all([synchronizeDevice(device), synchronizeDevice(device)]);

    expect(schedule.mock.calls).toMatchObject([[{ identifier: EXAM_IDENTIFIER }]]);
    expect(cancel).not.toHaveBeenCalled();
  });

  test('regains a notification that the system lost before its time', async () => {
    const device = await createScheduledDevice({ instant: '2027-01-12T08:00:00Z' });
    device.notificationScheduler.pendingNotifications.clear();

    await synchronizeDevice(device);

    expect(listSchedule(device)).toEqual(['2027-01-12T09:00 Exam']);
  });
});

describe('a delivered reminder', () => {
  test('is not scheduled again for a later time of day, also in a new process', async () => {
    const device = await createScheduledDevice();
    deliverNotification(device, '2027-01-12T10:00:00Z');
    await synchronizeDevice(device);

    await runThunk(restartProcess(device), setEveningTime());

    expect(listSchedule(device)).toEqual([]);
  });

  test('is not scheduled again after travel from Seoul to Los Angeles', async () => {
    const device = await createScheduledDevice({ timeZone: 'Asia/Seoul' });
    deliverNotification(device, '2027-01-12T01:00:00Z');

    await changeTimeZone(device, 'America/Los_Angeles');

    expect(listSchedule(device)).toEqual([]);
  });

  test('that iOS moved from 09:00 in Los Angeles to 09:00 in Seoul is not scheduled again on return', async () => {
    const device = await createScheduledDevice({
      platform: 'ios',
      timeZone: 'America/Los_Angeles',
    });
    deliverNotification(device, '2027-01-12T01:00:00Z');

    await changeTimeZone(device, 'Asia/Seoul');
    await changeTimeZone(device, 'America/Los_Angeles');

    expect(listSchedule(device)).toEqual([]);
  });

  test('has no record after three days', async () => {
    const device = await createScheduledDevice();
    deliverNotification(device, '2027-01-15T09:00:00Z');

    await synchronizeDevice(device);

    expect(listScheduledReminders(device.database)).toEqual([]);
  });
});

describe('a 09:00 reminder that Android has not delivered', () => {
  test.each([
    ['kept at 09:05', '2027-01-12T09:05:00Z', ['2027-01-12T09:00 Exam']],
    ['cancelled on the next day', '2027-01-13T00:00:00Z', []],
  ])('is %s, and is not scheduled for a past time', async (_description, instant, expected) => {
    const device = restartProcess(await createScheduledDevice());
    const [schedule] = spyOnChanges(device);
    device.clock.setInstant(instant);

    await synchronizeDevice(device);
    await synchronizeDevice(device);

    expect(listSchedule(device)).toEqual(expected);
    expect(schedule).not.toHaveBeenCalled();
  });

  test.each([
    ['cancelled when its D-day is deleted', deleteDDay('exam'), []],
    ['cancelled when it is turned off', editExam({ reminderOffsets: [] }), []],
    ['moved to a later time of day', setEveningTime(), ['2027-01-12T18:00 Exam']],
  ])('by 09:05 is %s', async (_description, thunk, expectedSchedule) => {
    const device = await createScheduledDevice();
    device.clock.setInstant('2027-01-12T09:05:00Z');

    await runThunk(device, thunk);

    expect(listSchedule(device)).toEqual(expectedSchedule);
  });
});

describe('without permission', () => {
  test.each(['requestable', 'blocked'])(
    'permission %s schedules nothing and is not requested',
    async (permission) => {
      const device = await createScheduledDevice({ permission });

      expect(listSchedule(device)).toEqual([]);
      expect(device.notificationScheduler).toMatchObject({ permission, channelName: null });
    },
  );

  test('the reminders of a deleted D-day are still cancelled', async () => {
    const device = await createScheduledDevice();
    device.notificationScheduler.permission = 'blocked';

    await runThunk(device, deleteDDay('exam'));

    expect(listSchedule(device)).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    'getPermission',
    'listPendingIdentifiers',
    'configureChannel',
    'cancelNotification',
    'scheduleNotification',
  ])(
    'a failed %s call does not fail the save, and the next run repairs the schedule',
    async (methodName) => {
      const device = await createScheduledDevice();
      failNextCall(device, device.notificationScheduler, methodName);

      await runThunk(device, editExam({ date: '2027-01-20' }));
      expect(findDDay(device.database, 'exam').date).toBe('2027-01-20');
      expect(device.logError).toHaveBeenCalledTimes(1);

      await synchronizeDevice(device);
      expect(listSchedule(device)).toEqual(['2027-01-20T09:00 Exam']);
    },
  );

  test.each([
    ['configureChannel', ['2027-01-19T09:00 Exam', '2027-01-20T09:00 Exam']],
    ['scheduleNotification', ['2027-01-20T09:00 Exam']],
    [
      'cancelNotification',
      ['2027-01-12T09:00 Exam', '2027-01-19T09:00 Exam', '2027-01-20T09:00 Exam'],
    ],
  ])('one failed %s call does not stop the other calls', async (methodName, expectedSchedule) => {
    const device = await createScheduledDevice();
    failNextCall(device, device.notificationScheduler, methodName);

    await runThunk(device, editExam({ date: '2027-01-20', reminderOffsets: [0, 1] }));

    expect(listSchedule(device)).toEqual(expectedSchedule);
  });

  test('a reminder that was scheduled before a failed call does not fire twice', async () => {
    const device = await createReminderDevice({
      ddays: buildDDays(['A', 'B'], { reminderOffsets: [0] }),
    });
    const { scheduleNotification } = device.notificationScheduler;
    const [schedule] = spyOnChanges(device);
    schedule
      .mockImplementationOnce(scheduleNotification)
      .mockRejectedValueOnce(new Error('scheduleNotification failed'));
    allowLoggedErrors(device);
    await synchronizeDevice(device);
    deliverNotification(device, '2027-01-12T10:00:00Z', '2027-01-12/A');

    await runThunk(device, setEveningTime());

    expect(listSchedule(device)).toEqual(['2027-01-12T18:00 B']);
  });

  test('an edit is reverted in the schedule although its record was not written', async () => {
    const device = await createScheduledDevice();
    failDatabaseWrite(device, 1);
    await runThunk(device, editExam({ title: 'Final' }));
    expect(listSchedule(device)).toEqual(['2027-01-12T09:00 Final']);

    await runThunk(device, editExam({ title: 'Exam' }));

    expect(listSchedule(device)).toEqual(['2027-01-12T09:00 Exam']);
  });
});
