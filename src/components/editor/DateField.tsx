import { useState, type ReactElement } from 'react';

import { useCountText } from '../../hooks/useCountText';
import type { DDayForm } from '../../hooks/useDDayForm';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate, formatLunarDate } from '../../i18n/formatDate';
import { LinkRow } from '../common/LinkRow';
import { formatRowLabel } from '../common/RowContent';
import { Section } from '../common/Section';
import { DatePickerCard } from '../picker/DatePickerCard';

export function DateField({ form: { draft, changeDraft } }: { form: DDayForm }): ReactElement {
  const translator = useTranslator();
  const { language, t } = translator;
  const count = useCountText(draft);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const texts = {
    label: formatDate(draft.date, 'mediumWithWeekday', language),
    description: formatLunarDate(draft.date, draft.calendarSystem, translator) ?? undefined,
  };

  return (
    <>
      <Section title={t('editor.date')}>
        <LinkRow
          {...texts}
          iconName="calendar-outline"
          value={count.label}
          accessibilityLabel={`${t('editor.date')}, ${formatRowLabel({ ...texts, value: count.spokenLabel })}`}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      {isPickerOpen && (
        <DatePickerCard
          title={t('editor.date')}
          initialDate={draft.date}
          calendarSystem={draft.calendarSystem}
          precision="day"
          onConfirm={(date) => changeDraft({ date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
