import { useSystemState } from '../contexts/SystemStateContext';
import { formatTime } from '../i18n/formatDate';
import { useSettings } from './useAppStore';
import { useTranslator } from './useTranslator';

export function useReminderTimeText(): string {
  const { uses24HourClock } = useSystemState();
  return formatTime(
    useSettings().reminderTime,
    uses24HourClock ? 'time24' : 'time12',
    useTranslator().language,
  );
}
