import type { ReactElement } from 'react';

import { useNextReminderDate } from '../../hooks/useNextReminderDate';
import type { NotificationAccess } from '../../hooks/useNotificationPermission';
import { useReminderTimeText } from '../../hooks/useReminderTimeText';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import type { ReminderSubject } from '../../utils/reminderPlan';
import { InfoRow } from '../common/InfoRow';
import { PermissionNotice } from './PermissionNotice';

interface ReminderStatusProps {
  dday: ReminderSubject;
  access: NotificationAccess;
}

/** Says when the next reminder of `dday` fires, or why none will. */
export function ReminderStatus({ dday, access }: ReminderStatusProps): ReactElement {
  const { language, t } = useTranslator();
  const time = useReminderTimeText();
  const nextDate = useNextReminderDate(dday);

  if (dday.reminderOffsets.length > 0 && access.isDenied)
    return <PermissionNotice access={access} />;
  if (nextDate === null)
    return <InfoRow iconName="notifications-off-outline" label={t('reminders.none')} />;
  return (
    <InfoRow
      iconName="notifications-outline"
      label={t('reminders.next')}
      value={t('reminders.nextValue', { date: formatDate(nextDate, 'medium', language), time })}
    />
  );
}
