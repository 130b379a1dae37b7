import { useEffect, useReducer } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useSystemState } from '../contexts/SystemStateContext';
import { findNextReminderDate } from '../services/reminders/nextReminder';
import type { LocalDate } from '../types/date';
import { getZonedInstant } from '../utils/localDate';
import type { ReminderSubject } from '../utils/reminderPlan';
import { useSettings } from './useAppStore';
import { useOnForeground } from './useOnForeground';

/** Returns the date of the next reminder of `dday`, and renders again once that reminder has fired. */
export function useNextReminderDate(dday: ReminderSubject): LocalDate | null {
  const services = useServices();
  const settings = useSettings();
  const { today, timeZone } = useSystemState();
  const [updateCount, forceUpdate] = useReducer((count: number) => count + 1, 0);
  const nextDate = findNextReminderDate(services, dday, settings);

  useOnForeground(forceUpdate);
  useEffect(() => {
    if (nextDate !== today) return;
    const reminderEpochMs = getZonedInstant(today, settings.reminderTime, timeZone);
    const timer = setTimeout(forceUpdate, reminderEpochMs - services.clock.getEpochMs());
    return () => clearTimeout(timer);
    // `updateCount` restarts a timer that was suspended in the background or that ended early.
  }, [nextDate, services, settings.reminderTime, timeZone, today, updateCount]);

  return nextDate;
}
