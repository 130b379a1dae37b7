import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import type { RestorePlan } from '../../services/backup/planRestore';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { InfoRow } from '../common/InfoRow';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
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
  const title = t('backup.summary.title');
  const countNames = [
    ...DDAY_COUNT_NAMES,
    ...PHOTO_COUNT_NAMES.filter((name) => summary[name] > 0),
  ];
  const hints = [
    summary.missingPhotoCount > 0 && t('backup.summary.missingPhotoHint'),
    settings && t('backup.summary.settingsHint'),
  ].filter(Boolean);
  useAnnouncement(title);

  return (
    <ScrollContent>
      <Section footer={hints.length > 0 ? hints.join('\n') : undefined}>
        <SectionBlock>
          <AppText accessibilityRole="header" variant="heading" isBold>
            {title}
          </AppText>
        </SectionBlock>
        {countNames.map((name) => (
          <InfoRow
            key={name}
            label={t(`backup.summary.${name}`)}
            value={summary[name].toLocaleString(language)}
          />
        ))}
      </Section>
      <ActionButton label={t('backup.restore.title')} onPress={() => onResult(true)} />
      <ActionButton variant="plain" label={t('actions.cancel')} onPress={() => onResult(false)} />
    </ScrollContent>
  );
}
