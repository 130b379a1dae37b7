import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BackupOperation } from '../../hooks/useBackup';
import { useTranslator } from '../../hooks/useTranslator';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScrollContent } from '../common/ScrollContent';
import { SectionBlock } from '../common/SectionBlock';

interface BackupFailureProps {
  operation: BackupOperation;
  message: string;
  onClose(): void;
}

export function BackupFailure({ operation, message, onClose }: BackupFailureProps): ReactElement {
  const { t } = useTranslator();
  useAnnouncement(message);
  return (
    <ScrollContent>
      <Card>
        <SectionBlock>
          <Icon name="alert-circle-outline" size={32} color="error" />
          <AppText accessibilityRole="header" variant="heading" isBold>
            {t(`backup.${operation}.failed`)}
          </AppText>
          <AppText accessibilityRole="alert">{message}</AppText>
          <AppText variant="label" color="textSecondary">
            {t('backup.unchanged')}
          </AppText>
        </SectionBlock>
      </Card>
      <ActionButton label={t('actions.close')} onPress={onClose} />
    </ScrollContent>
  );
}
