import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupFailure } from '../components/backup/BackupFailure';
import { BackupMenu } from '../components/backup/BackupMenu';
import { BackupProgress } from '../components/backup/BackupProgress';
import { RestoreConfirmation } from '../components/backup/RestoreConfirmation';
import { Screen } from '../components/common/Screen';
import { useShowToast } from '../contexts/ToastContext';
import { useBackup } from '../hooks/useBackup';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../types/navigation';

/** No step is a modal, because iOS cannot present one while the file picker is still closing. */
export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslator();
  const showToast = useShowToast();
  const notificationAccess = useNotificationPermission();
  const { step, startExport, startRestore, dismissError } = useBackup(
    notificationAccess.requestPermission,
  );
  const isRunning = step.name === 'running';

  // An edit on another screen could delete a photo that the operation is about to read.
  usePreventRemove(isRunning || step.name === 'confirming', () =>
    step.name === 'confirming' ? step.resolveConfirmation(false) : showToast(t('backup.wait')),
  );

  return (
    <Screen title={t('backup.title')} onBack={navigation.goBack}>
      {(step.name === 'idle' || isRunning) && (
        <BackupMenu
          isDisabled={isRunning}
          notificationAccess={notificationAccess}
          onExport={startExport}
          onRestore={startRestore}
        />
      )}
      {isRunning && <BackupProgress operation={step.operation} percent={step.percent} />}
      {step.name === 'confirming' && (
        <RestoreConfirmation plan={step.plan} onResult={step.resolveConfirmation} />
      )}
      {step.name === 'failed' && (
        <BackupFailure operation={step.operation} message={step.message} onClose={dismissError} />
      )}
    </Screen>
  );
}
