import { useMemo } from 'react';

import { useSystemState } from '../contexts/SystemStateContext';
import type { DDay } from '../types/dday';
import { sortUpcomingFirst } from '../utils/ordering';
import { getNextOccurrence } from '../utils/recurrence';
import { useDDays, useSettings } from './useAppStore';

export function useSortedDDays(): DDay[] {
  const ddays = useDDays();
  const { sortMode } = useSettings();
  const { today } = useSystemState();
  return useMemo(
    () =>
      sortMode === 'manual'
        ? ddays
        : sortUpcomingFirst(ddays, (dday) => getNextOccurrence(dday, today), today),
    [ddays, sortMode, today],
  );
}
