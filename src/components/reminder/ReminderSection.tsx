import type { ReactElement } from 'react';

import { REMINDER_OFFSETS } from '../../constants/options';
import type { DDayForm } from '../../hooks/useDDayForm';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTranslator } from '../../hooks/useTranslator';
import type { ReminderOffset } from '../../types/dday';
import { Chip } from '../common/Chip';
import { Section } from '../common/Section';
import { SectionBlock } from '../common/SectionBlock';
import { SwitchRow } from '../common/SwitchRow';
import { WrapRow } from '../common/WrapRow';
import { ReminderStatus } from './ReminderStatus';

export function ReminderSection({ form }: { form: DDayForm }): ReactElement {
  const { ddayId, draft, changeDraft } = form;
  const { t } = useTranslator();
  const access = useNotificationPermission();

  function toggleOffset(toggledOffset: ReminderOffset): void {
    const reminderOffsets = REMINDER_OFFSETS.filter((offset) =>
      offset === toggledOffset
        ? !draft.reminderOffsets.includes(offset)
        : draft.reminderOffsets.includes(offset),
    );
    changeDraft({ reminderOffsets });
    if (reminderOffsets.includes(toggledOffset)) access.requestPermission();
  }

  function changeMilestoneSwitch(remindOnMilestones: boolean): void {
    changeDraft({ remindOnMilestones });
    if (!remindOnMilestones) return;
    // Without an offset the switch would have no effect.
    if (draft.reminderOffsets.length === 0) changeDraft({ reminderOffsets: [0] });
    access.requestPermission();
  }

  return (
    <Section title={t('reminders.title')}>
      <SectionBlock>
        <WrapRow>
          {REMINDER_OFFSETS.map((offset) => (
            <Chip
              key={offset}
              role="checkbox"
              label={
                offset === 0
                  ? t('reminders.onTheDay')
                  : t('reminders.daysBefore', { count: offset })
              }
              isChecked={draft.reminderOffsets.includes(offset)}
              onPress={() => toggleOffset(offset)}
            />
          ))}
        </WrapRow>
      </SectionBlock>
      <SwitchRow
        label={t('reminders.onMilestones')}
        description={t('reminders.onMilestonesHint')}
        isOn={draft.remindOnMilestones}
        onChange={changeMilestoneSwitch}
      />
      <ReminderStatus dday={{ ...draft, id: ddayId }} access={access} />
    </Section>
  );
}
