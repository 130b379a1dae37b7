import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useTranslator } from '../../hooks/useTranslator';
import type { RestorePlan } from '../../services/backup/planRestore';
import { AppText } from '../common/AppText';
import { InfoRow } from '../common/InfoRow';
import { ModalCard } from '../common/ModalCard';
import { SectionBlock } from '../common/SectionBlock';

interface RestoreConfirmationProps {
  plan: RestorePlan;
  onResult(isConfirmed: boolean): void;
}

const DDAY_COUNT_NAMES = ['addedCount', 'updatedCount', 'unchangedCount'] as const;
const PHOTO_COUNT_NAMES = ['recoveredPhotoCount', 'missingPhotoCount'] as const;

export function RestoreConfirmation({
  plan: { summary, settings },
  onResult,
}: RestoreConfirmationProps): ReactElement {
  const { language, t } = useTranslator();
  const countNames = [
    ...DDAY_COUNT_NAMES,
    ...PHOTO_COUNT_NAMES.filter((name) => summary[name] > 0),
  ];
  const hints = [
    summary.missingPhotoCount > 0 && t('backup.summary.missingPhotoHint'),
    settings && t('backup.summary.settingsHint'),
  ].filter(Boolean);

  return (
    <ModalCard
      title={t('backup.summary.title')}
      confirmLabel={t('backup.restore.title')}
      onConfirm={() => onResult(true)}
      onClose={() => onResult(false)}
    >
      <ScrollView>
        {countNames.map((name) => (
          <InfoRow
            key={name}
            label={t(`backup.summary.${name}`)}
            value={summary[name].toLocaleString(language)}
          />
        ))}
        {hints.length > 0 && (
          <SectionBlock>
            <AppText variant="label" color="textSecondary">
              {hints.join('\n')}
            </AppText>
          </SectionBlock>
        )}
      </ScrollView>
    </ModalCard>
  );
}
