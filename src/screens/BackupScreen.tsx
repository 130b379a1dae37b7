import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupProgress } from '../components/backup/BackupProgress';
import { RestoreConfirmation } from '../components/backup/RestoreConfirmation';
import { AppText } from '../components/common/AppText';
import { InfoRow } from '../components/common/InfoRow';
import { LinkRow } from '../components/common/LinkRow';
import { ModalCard } from '../components/common/ModalCard';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { SectionBlock } from '../components/common/SectionBlock';
import { PermissionNotice } from '../components/reminder/PermissionNotice';
import { useServices } from '../contexts/ServicesContext';
import { useSystemState } from '../contexts/SystemStateContext';
import { useShowToast } from '../contexts/ToastContext';
import { useDDays, useSettings } from '../hooks/useAppStore';
import { useBackup } from '../hooks/useBackup';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useTranslator } from '../hooks/useTranslator';
import { formatDate } from '../i18n/formatDate';
import type { ScreenProps } from '../types/navigation';
import { getLocalDate } from '../utils/localDate';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { platform } = useServices();
  const { language, t } = useTranslator();
  const { timeZone } = useSystemState();
  const { lastBackupAt } = useSettings();
  const showToast = useShowToast();
  const hasReminders = useDDays().some((dday) => dday.reminderOffsets.length > 0);
  const notificationAccess = useNotificationPermission();
  const { step, startExport, startRestore, dismissError } = useBackup(
    notificationAccess.requestPermission,
  );
  const isRunning = step.name === 'running';
  const lastBackupText =
    lastBackupAt === null
      ? t('backup.never')
      : formatDate(getLocalDate(Date.parse(lastBackupAt), timeZone), 'medium', language);

  // An edit on another screen could delete a photo that the operation is about to read.
  usePreventRemove(isRunning, () => showToast(t('backup.wait')));

  return (
    <Screen title={t('backup.title')} onBack={navigation.goBack}>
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
            isDisabled={isRunning}
            onPress={() => startExport('shareSheet')}
          />
          {platform === 'android' && (
            <LinkRow
              iconName="folder-outline"
              label={t('backup.saveToDirectory')}
              isDisabled={isRunning}
              onPress={() => startExport('directory')}
            />
          )}
        </Section>
        <Section title={t('backup.restore.title')} footer={t('backup.restoreHint')}>
          <LinkRow
            iconName="document-outline"
            label={t('backup.pickFile')}
            isDisabled={isRunning}
            onPress={startRestore}
          />
          {hasReminders && notificationAccess.isDenied && (
            <PermissionNotice access={notificationAccess} />
          )}
        </Section>
      </ScrollContent>
      {step.name === 'running' && (
        <BackupProgress operation={step.operation} percent={step.percent} />
      )}
      {step.name === 'confirming' && (
        <RestoreConfirmation plan={step.plan} onResult={step.resolveConfirmation} />
      )}
      {step.name === 'failed' && (
        <ModalCard title={t(`backup.${step.operation}.failed`)} onClose={dismissError}>
          <ScrollContent>
            <AppText accessibilityRole="alert">{step.message}</AppText>
            <AppText variant="label" color="textSecondary">
              {t('backup.unchanged')}
            </AppText>
          </ScrollContent>
        </ModalCard>
      )}
    </Screen>
  );
}
