import { useMemo } from 'react';

import type { LocalDate } from '../types/date';
import type { DDay } from '../types/dday';
import { addDays, addMonths } from '../utils/localDate';
import { listOccurrences } from '../utils/recurrence';
import { useDDays } from './useAppStore';

/** Returns the D-days on each date of the month that starts on `monthStart`. */
export function useMonthOccurrences(monthStart: LocalDate): Map<LocalDate, DDay[]> {
  const ddays = useDDays();
  return useMemo(() => {
    const monthEnd = addDays(addMonths(monthStart, 1), -1);
    const ddaysByDate = new Map<LocalDate, DDay[]>();
    for (const dday of ddays) {
      for (const date of listOccurrences(dday, monthStart, monthEnd)) {
        const dateDDays = ddaysByDate.get(date) ?? [];
        dateDDays.push(dday);
        ddaysByDate.set(date, dateDDays);
      }
    }
    return ddaysByDate;
  }, [ddays, monthStart]);
}
