import type { LocalDate } from '../types/date';
import type { LabelStyle } from '../types/dday';
import { countDaysBetween } from './localDate';

export type LabelKey =
  'dMinus' | 'dDay' | 'dPlus' | 'dayNumber' | 'daysLeft' | 'today' | 'daysElapsed';

export interface DayCountInput {
  date: LocalDate;
  today: LocalDate;
  labelStyle: LabelStyle;
  countFromOne: boolean;
}

export interface DayCount {
  labelKey: LabelKey;
  dayCount: number;
}

export function computeDayCount({
  date,
  today,
  labelStyle,
  countFromOne,
}: DayCountInput): DayCount {
  const remainingDayCount = countDaysBetween(today, date);
  if (remainingDayCount > 0) {
    return { labelKey: labelStyle === 'days' ? 'daysLeft' : 'dMinus', dayCount: remainingDayCount };
  }

  const elapsedDayCount = (countFromOne ? 1 : 0) - remainingDayCount;
  if (labelStyle === 'dayN') {
    return { labelKey: 'dayNumber', dayCount: elapsedDayCount };
  }
  if (remainingDayCount === 0) {
    return { labelKey: labelStyle === 'days' ? 'today' : 'dDay', dayCount: 0 };
  }
  return { labelKey: labelStyle === 'days' ? 'daysElapsed' : 'dPlus', dayCount: elapsedDayCount };
}
