import { MAX_DATE } from '../constants/limits';
import type { CalendarSystem, LocalDate } from '../types/date';
import type { Recurrence } from '../types/dday';
import { addDays, countDaysBetween } from './localDate';
import { createOccurrenceSeries } from './occurrenceSeries';
import { getOccurrenceNumber } from './recurrence';

const COUNTDOWN_DAY_COUNT = 100;
const DAY_NUMBER_INTERVAL = 100;

export type Milestone = {
  kind: 'countdown' | 'dayNumber' | 'anniversary';
  /** Days before the first date, the day's number, or years after the first date, by `kind`. */
  value: number;
  date: LocalDate;
};

export interface MilestoneInput {
  date: LocalDate;
  calendarSystem: CalendarSystem;
  countFromOne: boolean;
}

/** Returns consecutive milestones from `firstIndex`: at most `maxCount`, and none after MAX_DATE. */
function collectMilestones(
  firstIndex: number,
  maxCount: number,
  createMilestone: (index: number) => Milestone,
): Milestone[] {
  const milestones: Milestone[] = [];
  while (milestones.length < maxCount) {
    const milestone = createMilestone(firstIndex + milestones.length);
    if (milestone.date > MAX_DATE) break;
    milestones.push(milestone);
  }
  return milestones;
}

function listCountdowns({ date }: MilestoneInput, today: LocalDate): Milestone[] {
  const countdownDate = addDays(date, -COUNTDOWN_DAY_COUNT);
  if (countdownDate < today) return [];
  return [{ kind: 'countdown', value: COUNTDOWN_DAY_COUNT, date: countdownDate }];
}

function listDayNumbers(
  { date, countFromOne }: MilestoneInput,
  today: LocalDate,
  maxCount: number,
): Milestone[] {
  const dayZeroDate = countFromOne ? addDays(date, -1) : date;
  const nextIndex = Math.ceil(countDaysBetween(dayZeroDate, today) / DAY_NUMBER_INTERVAL);
  return collectMilestones(Math.max(nextIndex, 1), maxCount, (index) => {
    const value = index * DAY_NUMBER_INTERVAL;
    return { kind: 'dayNumber', value, date: addDays(dayZeroDate, value) };
  });
}

function listAnniversaries(
  { date, calendarSystem }: MilestoneInput,
  today: LocalDate,
  maxCount: number,
): Milestone[] {
  const recurrence: Recurrence = { date, calendarSystem, repeatRule: 'yearly' };
  const series = createOccurrenceSeries(recurrence);
  const nextIndex = getOccurrenceNumber(recurrence, today);
  return collectMilestones(Math.max(nextIndex, 1), maxCount, (index) => ({
    kind: 'anniversary',
    value: index,
    date: series.getOccurrence(index),
  }));
}

/**
 * Returns the next `maxCount` milestones from `today` to MAX_DATE, ascending by date. A day number
 * and an anniversary can share a date; both are listed, in that order.
 */
export function listMilestones(
  input: MilestoneInput,
  today: LocalDate,
  maxCount: number,
): Milestone[] {
  return [
    ...listCountdowns(input, today),
    ...listDayNumbers(input, today, maxCount),
    ...listAnniversaries(input, today, maxCount),
  ]
    .sort((first, second) => countDaysBetween(second.date, first.date))
    .slice(0, maxCount);
}
