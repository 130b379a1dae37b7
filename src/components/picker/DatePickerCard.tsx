import { useMemo, useState, type ReactElement } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import {
  formatDate,
  formatLunarDate,
  formatLunarDay,
  formatLunarMonth,
} from '../../i18n/formatDate';
import { LANGUAGE_INFO } from '../../i18n/languages';
import type { CalendarSystem, LocalDate, LunarDate } from '../../types/date';
import { createRange } from '../../utils/number';
import { convertToPickerDate, listPickerYears, resolvePickerDate } from '../../utils/pickerDate';
import { AppText } from '../common/AppText';
import { Wheel } from './Wheel';
import { WheelModal } from './WheelModal';

interface DatePickerCardProps {
  title: string;
  initialDate: LocalDate;
  calendarSystem: CalendarSystem;
  /** `month` hides the day wheel. */
  precision: 'day' | 'month';
  onConfirm(date: LocalDate): void;
  onClose(): void;
}

export function DatePickerCard({
  title,
  initialDate,
  calendarSystem,
  precision,
  onConfirm,
  onClose,
}: DatePickerCardProps): ReactElement {
  const translator = useTranslator();
  const { language, t } = translator;
  // The requested day is kept, so that passing February does not turn the 31st into the 28th.
  const [requestedDate, setRequestedDate] = useState(() =>
    convertToPickerDate(initialDate, calendarSystem),
  );
  const { months, month, day, date } = resolvePickerDate(requestedDate, calendarSystem);
  const years = useMemo(() => listPickerYears(calendarSystem), [calendarSystem]);
  const yearLabels = useMemo(
    () => years.map((year) => t('picker.yearValue', { year })),
    [t, years],
  );
  const isLunar = calendarSystem !== 'gregorian';

  function changeDate(changes: Partial<LunarDate>): void {
    setRequestedDate((previousDate) => ({ ...previousDate, ...changes }));
  }

  const wheelProps = {
    year: {
      optionLabels: yearLabels,
      selectedIndex: years.indexOf(requestedDate.year),
      onSelect: (index: number) => changeDate({ year: years[index] }),
    },
    month: {
      optionLabels: months.map((option) =>
        isLunar
          ? formatLunarMonth(option, translator)
          : formatDate(option.startDate, 'month', language),
      ),
      selectedIndex: months.indexOf(month),
      onSelect: (index: number) =>
        changeDate({ month: months[index].month, isLeapMonth: months[index].isLeapMonth }),
      flex: isLunar ? 1.8 : 1,
    },
    day: {
      optionLabels: createRange(1, month.dayCount).map((option) =>
        isLunar ? formatLunarDay(option, translator) : t('picker.dayValue', { day: option }),
      ),
      selectedIndex: day - 1,
      onSelect: (index: number) => changeDate({ day: index + 1 }),
    },
  };
  const columns = LANGUAGE_INFO[language].dateOrder.filter(
    (column) => precision === 'day' || column !== 'day',
  );

  const summary = precision === 'day' && (
    <>
      <AppText isBold color="accent">
        {formatDate(date, 'mediumWithWeekday', language)}
      </AppText>
      {isLunar && (
        <AppText variant="label" color="textSecondary">
          {formatLunarDate(date, calendarSystem, translator)}
        </AppText>
      )}
    </>
  );

  return (
    <WheelModal title={title} summary={summary} onConfirm={() => onConfirm(date)} onClose={onClose}>
      {columns.map((column) => (
        <Wheel
          // New options remount the wheel, so that a late scroll event cannot select among them.
          key={`${column}:${wheelProps[column].optionLabels.join()}`}
          label={t(`picker.${column}`)}
          {...wheelProps[column]}
        />
      ))}
    </WheelModal>
  );
}
