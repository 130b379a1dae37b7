import { useState, type ReactElement } from 'react';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useSettings } from '../../hooks/useAppStore';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDistance, formatMilestoneName } from '../../i18n/formatCount';
import { formatDate } from '../../i18n/formatDate';
import type { DDay } from '../../types/dday';
import { applyCountDefaults } from '../../utils/countOptions';
import { listMilestones } from '../../utils/milestones';
import { ActionButton } from '../common/ActionButton';
import { InfoRow } from '../common/InfoRow';
import { Section } from '../common/Section';

const INITIAL_ROW_COUNT = 3;
const ADDITIONAL_ROW_COUNT = 10;

export function MilestoneSection({ dday }: { dday: DDay }): ReactElement | null {
  const { today } = useSystemState();
  const { language, t } = useTranslator();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const milestones = listMilestones(applyCountDefaults(dday, useSettings()), today, rowCount + 1);
  if (milestones.length === 0) return null;

  return (
    <Section title={t('milestones.title')}>
      {milestones.slice(0, rowCount).map((milestone) => (
        <InfoRow
          key={`${milestone.kind}-${milestone.value}`}
          label={formatMilestoneName(milestone, t)}
          spokenLabel={
            milestone.kind === 'countdown'
              ? t('reminders.daysBefore', { count: milestone.value })
              : undefined
          }
          description={formatDate(milestone.date, 'mediumWithWeekday', language)}
          value={formatDistance(milestone.date, today, t)}
        />
      ))}
      {milestones.length > rowCount && (
        <ActionButton
          variant="plain"
          label={t('milestones.showMore')}
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
