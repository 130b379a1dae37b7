import { MINUTE_MS } from '../../constants/time';
import { formatCount, formatDistance, formatMilestoneName } from '../../i18n/formatCount';
import { formatDate } from '../../i18n/formatDate';
import type { Translator } from '../../i18n/translator';
import type { LocalNotification } from '../../types/reminder';
import type { Settings } from '../../types/settings';
import { createDetailLink, ROOT_LINK } from '../../utils/appLinks';
import { getZonedInstant } from '../../utils/localDate';
import { planReminders, type Reminder, type ReminderPlanInput } from '../../utils/reminderPlan';

type UnzonedNotification = Omit<LocalNotification, 'epochMs'>;

function formatBody(
  { dday, date, targetDate, milestone }: Reminder,
  settings: Settings,
  { language, t }: Translator,
): string {
  const parts = milestone
    ? [formatMilestoneName(milestone, t), formatDistance(targetDate, date, t)]
    : [
        formatCount(dday, settings, date, t).label,
        formatDate(targetDate, 'mediumWithWeekday', language),
      ];
  return parts.join(' · ');
}

/** Asks the user to open the app, one minute after the last reminder that could be scheduled. */
function createOverflowNotification(
  lastNotification: UnzonedNotification,
  { t }: Translator,
): UnzonedNotification {
  const wallClockMs = Date.parse(`${lastNotification.date}T${lastNotification.time}Z`);
  const dateTime = new Date(wallClockMs + MINUTE_MS).toISOString();
  return {
    identifier: `${lastNotification.identifier}/overflow`,
    date: dateTime.slice(0, 10),
    time: dateTime.slice(11, 16),
    title: t('reminders.overflowTitle'),
    body: t('reminders.overflowBody'),
    linkUri: ROOT_LINK,
  };
}

/** Returns every notification that should be pending, in order. */
export function createNotifications(
  input: ReminderPlanInput,
  translator: Translator,
): LocalNotification[] {
  const { reminders, hasMore } = planReminders(input);
  const notifications: UnzonedNotification[] = reminders.map((reminder) => ({
    identifier: reminder.identifier,
    date: reminder.date,
    time: input.settings.reminderTime,
    title: reminder.dday.title,
    body: formatBody(reminder, input.settings, translator),
    linkUri: createDetailLink(reminder.dday.id),
  }));
  if (hasMore) {
    notifications.push(
      createOverflowNotification(notifications[notifications.length - 1], translator),
    );
  }
  return notifications.map((notification) => ({
    ...notification,
    epochMs: getZonedInstant(notification.date, notification.time, input.timeZone),
  }));
}
