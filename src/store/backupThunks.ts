import { createBackup, type ProgressListener } from '../services/backup/createBackup';
import type { RestorePlan } from '../services/backup/planRestore';
import { restoreBackup, type RestoreCallbacks } from '../services/backup/restoreBackup';
import { runOptionalTask } from '../services/optionalTask';
import { getTimestamp } from '../utils/localDate';
import { updateSettings } from './settingsThunks';
import { changesCommitted, type AppThunk } from './state';

export type BackupDestination = 'shareSheet' | 'directory';

/** Resolves to false when the user cancels the directory picker. */
export function exportBackup(
  destination: BackupDestination,
  onProgress: ProgressListener,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    const archivePath = await createBackup(services, onProgress);
    if (destination === 'shareSheet') {
      await services.backupFiles.shareArchive(archivePath);
    } else if (!(await services.backupFiles.saveArchive(archivePath))) {
      return false;
    }
    await runOptionalTask(services, 'updateSettings', () =>
      dispatch(updateSettings({ lastBackupAt: getTimestamp(services.clock) })),
    );
    return true;
  };
}

/** Resolves to the applied plan, or to null on cancel. */
export function importBackup(callbacks: RestoreCallbacks): AppThunk<Promise<RestorePlan | null>> {
  return async (dispatch, getState, services) => {
    const result = await restoreBackup(services, callbacks);
    if (!result) return null;
    const { plan, ddays } = result;
    const settings = plan.settings ?? getState().settings;
    dispatch(changesCommitted({ changes: { ddays, settings }, affectsWidgets: true }));
    return plan;
  };
}
