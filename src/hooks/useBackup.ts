import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { getCurrentTranslator } from '../services/appServices';
import { BackupError } from '../services/backup/backupError';
import type { RestorePlan } from '../services/backup/planRestore';
import { exportBackup, importBackup, type BackupDestination } from '../store/backupThunks';
import { useAppDispatch } from './useAppStore';
import { useTranslator } from './useTranslator';

export type BackupOperation = 'export' | 'restore';

type BackupStep =
  | { name: 'idle' }
  | { name: 'running'; operation: BackupOperation; percent: number }
  | { name: 'confirming'; plan: RestorePlan; resolveConfirmation(isConfirmed: boolean): void }
  | { name: 'failed'; operation: BackupOperation; message: string };

interface BackupControls {
  step: BackupStep;
  startExport(destination: BackupDestination): void;
  startRestore(): void;
  dismissError(): void;
}

export function useBackup(onRemindersRestored: () => void): BackupControls {
  const dispatch = useAppDispatch();
  const services = useServices();
  const showToast = useShowToast();
  const { t } = useTranslator();
  const [step, setStep] = useState<BackupStep>({ name: 'idle' });

  function showProgress(operation: BackupOperation, completedFraction: number): void {
    const percent = Math.round(completedFraction * 100);
    setStep((previous) =>
      previous.name === 'running' && previous.percent === percent
        ? previous
        : { name: 'running', operation, percent },
    );
  }

  function describeError(operation: BackupOperation, error: unknown): string {
    if (error instanceof BackupError) {
      return t(`backup.problems.${error.problem.code}`, { replace: error.problem });
    }
    services.logError(`Backup operation "${operation}" failed`, error);
    return t('backup.problems.unexpected');
  }

  async function runOperation(
    operation: BackupOperation,
    task: () => Promise<void>,
  ): Promise<void> {
    showProgress(operation, 0);
    try {
      await task();
      setStep({ name: 'idle' });
    } catch (error) {
      setStep({ name: 'failed', operation, message: describeError(operation, error) });
    }
  }

  async function runExport(destination: BackupDestination): Promise<void> {
    const isExported = await dispatch(
      exportBackup(destination, (fraction) => showProgress('export', fraction)),
    );
    if (isExported && destination === 'directory') showToast(t('backup.saved'));
  }

  async function confirmPlan(plan: RestorePlan): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>((resolveConfirmation) =>
      setStep({ name: 'confirming', plan, resolveConfirmation }),
    );
    showProgress('restore', 0);
    return isConfirmed;
  }

  async function runRestore(): Promise<void> {
    const plan = await dispatch(
      importBackup({ confirmPlan, onProgress: (fraction) => showProgress('restore', fraction) }),
    );
    if (!plan) return;
    // `t` has the language from before the restore.
    const translate = plan.settings ? getCurrentTranslator(services, plan.settings).t : t;
    showToast(translate('backup.restored'));
    if (plan.hasReminders) onRemindersRestored();
  }

  return {
    step,
    startExport: (destination) => void runOperation('export', () => runExport(destination)),
    startRestore: () => void runOperation('restore', runRestore),
    dismissError: () => setStep({ name: 'idle' }),
  };
}
