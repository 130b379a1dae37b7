import type { ParseKeys, TFunction } from 'i18next';

import type { LocalDate } from '../types/date';
import type { CountFields, CountUnit } from '../types/dday';
import type { CountDefaults } from '../types/settings';
import type { CountText } from '../types/widget';
import { applyCountDefaults } from '../utils/countOptions';
import { computeDateSpan } from '../utils/dateSpan';
import { computeDayCount, type DayCountInput } from '../utils/dayCount';
import { memoizeByKey } from '../utils/memoize';
import type { Milestone } from '../utils/milestones';
import { getNextOccurrence } from '../utils/recurrence';

const SPAN_UNITS = ['years', 'months', 'weeks', 'days'] as const;

// Each iOS widget needs three years of labels on every return to the foreground.
const getMessageCache = memoizeByKey((t: TFunction) =>
  memoizeByKey((key: ParseKeys) => memoizeByKey((count: number): string => t(key, { count }))),
);

function translateCount(key: ParseKeys, count: number, t: TFunction): string {
  return getMessageCache(t)(key)(count);
}

function formatDayCount(input: DayCountInput, t: TFunction): string {
  const { labelKey, dayCount } = computeDayCount(input);
  return translateCount(`count.${labelKey}`, dayCount, t);
}

/** "5 days left", "Today" or "5 days". */
export function formatDistance(date: LocalDate, today: LocalDate, t: TFunction): string {
  return formatDayCount({ date, today, labelStyle: 'days', countFromOne: false }, t);
}

/** "1 year 2 months", "3 weeks 1 day left" or "Today". Units with the value 0 are left out. */
export function formatSpan(
  date: LocalDate,
  today: LocalDate,
  countUnit: Exclude<CountUnit, 'days'>,
  t: TFunction,
): string {
  if (date === today) return t('count.today');
  const isFuture = date > today;
  const span = isFuture
    ? computeDateSpan(today, date, countUnit)
    : computeDateSpan(date, today, countUnit);
  const spanText = SPAN_UNITS.filter((unit) => span[unit] > 0)
    .map((unit) => translateCount(`span.${unit}`, span[unit], t))
    .join(t('span.separator'));
  return isFuture ? t('span.remaining', { span: spanText }) : spanText;
}

/** Returns the count of a D-day on `today`. Screens, widgets and reminders all use this function. */
export function formatCount(
  fields: CountFields,
  defaults: CountDefaults,
  today: LocalDate,
  t: TFunction,
): CountText {
  if (fields.countUnit !== 'days') {
    const label = formatSpan(fields.date, today, fields.countUnit, t);
    return { label, spokenLabel: label };
  }

  const { labelStyle, countFromOne } = applyCountDefaults(fields, defaults);
  const date = labelStyle === 'dayN' ? fields.date : getNextOccurrence(fields, today);
  // A screen reader would say "D minus 5", so D-style labels are spoken in days style.
  const spokenStyle = labelStyle === 'dayN' && date <= today ? 'dayN' : 'days';
  return {
    label: formatDayCount({ date, today, labelStyle, countFromOne }, t),
    spokenLabel: formatDayCount({ date, today, labelStyle: spokenStyle, countFromOne }, t),
  };
}

export function formatMilestoneName({ kind, value }: Milestone, t: TFunction): string {
  return t(`milestones.${kind}`, { count: value });
}
