import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSystemState } from '../../contexts/SystemStateContext';
import { useDDays, useSettings } from '../../hooks/useAppStore';
import type { NotificationAccess } from '../../hooks/useNotificationPermission';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import type { BackupDestination } from '../../store/backupThunks';
import { getLocalDate } from '../../utils/localDate';
import { AppText } from '../common/AppText';
import { InfoRow } from '../common/InfoRow';
import { LinkRow } from '../common/LinkRow';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SectionBlock } from '../common/SectionBlock';
import { PermissionNotice } from '../reminder/PermissionNotice';

interface BackupMenuProps {
  isDisabled: boolean;
  notificationAccess: NotificationAccess;
  onExport(destination: BackupDestination): void;
  onRestore(): void;
}

export function BackupMenu({
  isDisabled,
  notificationAccess,
  onExport,
  onRestore,
}: BackupMenuProps): ReactElement {
  const { platform } = useServices();
  const { language, t } = useTranslator();
  const { timeZone } = useSystemState();
  const { lastBackupAt } = useSettings();
  const hasReminders = useDDays().some((dday) => dday.reminderOffsets.length > 0);
  const lastBackupText =
    lastBackupAt === null
      ? t('backup.never')
      : formatDate(getLocalDate(Date.parse(lastBackupAt), timeZone), 'medium', language);

  return (
    <ScrollContent>
      <Section>
        <SectionBlock>
          <AppText variant="label">{t('backup.explanation')}</AppText>
        </SectionBlock>
        <InfoRow label={t('backup.lastCreated')} value={lastBackupText} />
      </Section>
      <Section title={t('backup.export.title')} footer={t('backup.fileWarning')}>
        <LinkRow
          iconName="share-outline"
          label={t('backup.share')}
          isDisabled={isDisabled}
          onPress={() => onExport('shareSheet')}
        />
        {platform === 'android' && (
          <LinkRow
            iconName="folder-outline"
            label={t('backup.saveToDirectory')}
            isDisabled={isDisabled}
            onPress={() => onExport('directory')}
          />
        )}
      </Section>
      <Section title={t('backup.restore.title')} footer={t('backup.restoreHint')}>
        <LinkRow
          iconName="document-outline"
          label={t('backup.pickFile')}
          isDisabled={isDisabled}
          onPress={onRestore}
        />
        {hasReminders && notificationAccess.isDenied && (
          <PermissionNotice access={notificationAccess} />
        )}
      </Section>
    </ScrollContent>
  );
}
