import { memo, type ReactElement } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import type { ImportCandidate } from '../../types/calendarImport';
import { Card } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { InfoRow } from '../common/InfoRow';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isImported: boolean;
  isSelected: boolean;
  onToggle(eventId: string): void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  isImported,
  isSelected,
  onToggle,
}: CandidateRowProps): ReactElement {
  const { language, t } = useTranslator();
  const texts = {
    label: candidate.title,
    description: formatDate(candidate.date, 'mediumWithWeekday', language),
  };
  return (
    <Card testID="candidate-row">
      {isImported ? (
        <InfoRow {...texts} value={t('import.alreadyAdded')} />
      ) : (
        <ChoiceRow
          {...texts}
          role="checkbox"
          isChecked={isSelected}
          onPress={() => onToggle(candidate.eventId)}
        />
      )}
    </Card>
  );
});
