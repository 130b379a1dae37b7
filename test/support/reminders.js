import { buildDDay } from './builders';
import { createTestDevice } from './testDevice';

/** Its reminder is on 2027-01-12, five days after the test device's default date. */
export const REMINDED_EXAM = buildDDay({ reminderOffsets: [0] });

/** Takes the options of `createTestDevice`, and the initial notification `permission`. */
export async function createReminderDevice({ permission = 'granted', ...options } = {}) {
  const device = await createTestDevice({ ddays: [REMINDED_EXAM], ...options });
  device.notificationScheduler.permission = permission;
  return device;
}

export function listPendingNotifications({ notificationScheduler }) {
  return [...notificationScheduler.pendingNotifications.values()].sort(
    (left, right) => left.epochMs - right.epochMs,
  );
}

/** Returns the UTC time and title of each pending notification, such as "2027-01-12T09:00 Exam". */
export function listSchedule(device) {
  return listPendingNotifications(device).map(
    ({ epochMs, title }) => `${new Date(epochMs).toISOString().slice(0, 16)} ${title}`,
  );
}

export function buildPlanInput({ instant = '2027-01-07T12:00:00Z', settings, ...fields }) {
  return {
    settings: {
      reminderTime: '09:00',
      defaultLabelStyle: 'dday',
      defaultCountFromOne: false,
      ...settings,
    },
    epochMs: Date.parse(instant),
    timeZone: 'UTC',
    deliveredIdentifiers: new Set(),
    ...fields,
  };
}
