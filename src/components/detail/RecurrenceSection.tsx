import type { ReactElement } from 'react';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSpan } from '../../i18n/formatCount';
import { formatDate, formatLunarDate } from '../../i18n/formatDate';
import type { Recurrence } from '../../types/dday';
import { getNextOccurrence, getOccurrenceNumber } from '../../utils/recurrence';
import { InfoRow } from '../common/InfoRow';
import { Section } from '../common/Section';

const OCCURRENCE_KEYS = {
  weekly: 'span.weeks',
  monthly: 'span.months',
  yearly: 'milestones.anniversary',
} as const;

/** The calendar and repeat details of a D-day. Renders nothing for a solar date that does not repeat. */
export function RecurrenceSection({ recurrence }: { recurrence: Recurrence }): ReactElement | null {
  const { today } = useSystemState();
  const translator = useTranslator();
  const { language, t } = translator;
  const { date, repeatRule, calendarSystem } = recurrence;
  const isRepeating = repeatRule !== 'none';
  const hasRepeated = isRepeating && date < today;
  if (!isRepeating && calendarSystem === 'gregorian') return null;

  return (
    <Section>
      {calendarSystem !== 'gregorian' && (
        <InfoRow
          label={t('editor.calendarSystem')}
          value={t(`editor.calendarSystems.${calendarSystem}`)}
        />
      )}
      {isRepeating && (
        <InfoRow label={t('editor.repeat')} value={t(`editor.repeatRules.${repeatRule}`)} />
      )}
      {hasRepeated && (
        <InfoRow
          label={t('detail.occurrence', {
            date: formatDate(getNextOccurrence(recurrence, today), 'medium', language),
          })}
          value={t(OCCURRENCE_KEYS[repeatRule], { count: getOccurrenceNumber(recurrence, today) })}
        />
      )}
      {hasRepeated && (
        <InfoRow
          label={t('detail.firstDate')}
          description={formatLunarDate(date, calendarSystem, translator) ?? undefined}
          value={formatDate(date, 'medium', language)}
        />
      )}
      {hasRepeated && (
        <InfoRow
          label={t('detail.sinceFirstDate')}
          value={formatSpan(date, today, 'yearsMonthsDays', t)}
        />
      )}
    </Section>
  );
}
