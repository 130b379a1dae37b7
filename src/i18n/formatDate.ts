import type { CalendarSystem, LocalDate, LocalTime, LunarDate } from '../types/date';
import type { Language } from '../types/settings';
import { normalizeMidnightHour } from '../utils/localDate';
import { convertToLunarDate } from '../utils/lunarDate';
import { memoizeByKey } from '../utils/memoize';
import type { Translator } from './translator';

const FORMAT_OPTIONS = {
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  mediumWithWeekday: { year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' },
  full: { year: 'numeric', month: 'long', day: 'numeric', weekday: 'long' },
  yearAndMonth: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
  weekday: { weekday: 'short' },
  // `hour12: true` writes noon as 0:00 PM in a language whose default clock has 24 hours.
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  hour12: { hour: 'numeric', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter costs far more than using one. A LocalDate parses as UTC midnight.
const getFormatters = memoizeByKey((language: Language) =>
  memoizeByKey(
    (format: DateFormat) =>
      new Intl.DateTimeFormat(language, { ...FORMAT_OPTIONS[format], timeZone: 'UTC' }),
  ),
);

export function formatDate(date: LocalDate, format: DateFormat, language: Language): string {
  return getFormatters(language)(format).format(Date.parse(date));
}

export function formatTime(
  time: LocalTime,
  format: 'time12' | 'time24' | 'hour12',
  language: Language,
): string {
  const epochMs = Date.parse(`2000-01-01T${time}Z`);
  return normalizeMidnightHour(getFormatters(language)(format).format(epochMs));
}

// Only the Chinese locales define `monthNames` and `dayNames`; the others use numbers.
export function formatLunarMonth(
  { month, isLeapMonth }: Pick<LunarDate, 'month' | 'isLeapMonth'>,
  { t }: Translator,
): string {
  const monthName = t(`lunar.monthNames.${month}`, { defaultValue: t('lunar.month', { month }) });
  return isLeapMonth ? t('lunar.leapMonth', { month: monthName }) : monthName;
}

export function formatLunarDay(day: number, { t }: Translator): string {
  return t(`lunar.dayNames.${day}`, { defaultValue: t('lunar.day', { day }) });
}

/** Returns the lunar month and day of `date`, or null when `calendarSystem` is Gregorian. */
export function formatLunarDate(
  date: LocalDate,
  calendarSystem: CalendarSystem,
  translator: Translator,
): string | null {
  if (calendarSystem === 'gregorian') return null;
  const lunarDate = convertToLunarDate(date, calendarSystem);
  return translator.t('lunar.date', {
    month: formatLunarMonth(lunarDate, translator),
    day: formatLunarDay(lunarDate.day, translator),
  });
}
