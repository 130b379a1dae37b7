import { useState, type ReactElement } from 'react';

import { CALENDAR_SYSTEMS, COUNT_UNITS, REPEAT_RULES } from '../../constants/options';
import { useSystemState } from '../../contexts/SystemStateContext';
import { useSettings } from '../../hooks/useAppStore';
import type { DDayForm } from '../../hooks/useDDayForm';
import { useTranslator } from '../../hooks/useTranslator';
import { formatCount } from '../../i18n/formatCount';
import { DEFAULT_OPTIONS } from '../../utils/ddayDraft';
import { hasDifferentFields } from '../../utils/objects';
import { Card } from '../common/Card';
import { DisclosureRow } from '../common/DisclosureRow';
import { Section } from '../common/Section';
import { SelectRow } from '../common/SelectRow';
import { ReminderSection } from '../reminder/ReminderSection';
import { CountingSection } from '../settings/CountingSection';

function DateOptions({ form: { draft, changeDraft } }: { form: DDayForm }): ReactElement {
  const { t } = useTranslator();
  const { today } = useSystemState();
  const settings = useSettings();
  return (
    <Section>
      <SelectRow
        label={t('editor.repeat')}
        iconName="repeat"
        options={REPEAT_RULES}
        value={draft.repeatRule}
        formatOption={(repeatRule) => t(`editor.repeatRules.${repeatRule}`)}
        onChange={(repeatRule) => changeDraft({ repeatRule })}
      />
      <SelectRow
        label={t('editor.calendarSystem')}
        iconName="moon-outline"
        options={CALENDAR_SYSTEMS}
        value={draft.calendarSystem}
        formatOption={(calendarSystem) => t(`editor.calendarSystems.${calendarSystem}`)}
        onChange={(calendarSystem) => changeDraft({ calendarSystem })}
      />
      <SelectRow
        label={t('editor.countUnit')}
        iconName="hourglass-outline"
        options={COUNT_UNITS}
        value={draft.countUnit}
        formatOption={(countUnit) => t(`editor.countUnits.${countUnit}`)}
        describeOption={(countUnit) =>
          formatCount({ ...draft, countUnit }, settings, today, t).label
        }
        onChange={(countUnit) => changeDraft({ countUnit })}
      />
    </Section>
  );
}

/** Starts expanded when the D-day uses any of these options. */
export function MoreOptions({ form }: { form: DDayForm }): ReactElement {
  const { t } = useTranslator();
  const { labelStyle, countFromOne, countUnit } = form.draft;
  const [isExpanded, setIsExpanded] = useState(() =>
    hasDifferentFields(form.draft, DEFAULT_OPTIONS),
  );
  return (
    <>
      <Card>
        <DisclosureRow
          iconName="options-outline"
          label={t('editor.moreOptions')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      </Card>
      {isExpanded && (
        <>
          <DateOptions form={form} />
          <CountingSection
            title={t('counting.title')}
            footer={countUnit === 'days' ? undefined : t('counting.replacedBySpan')}
            choices={{ labelStyle, countFromOne }}
            hasDefaultOption
            onChange={form.changeDraft}
          />
          <ReminderSection form={form} />
        </>
      )}
    </>
  );
}
