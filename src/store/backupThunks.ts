import { createBackup, type ProgressListener } from '../services/backup/createBackup';
import type { RestorePlan } from '../services/backup/planRestore';
import { restoreBackup, type RestoreCallbacks } from '../services/backup/restoreBackup';
import { runOptionalTask } from '../services/optionalTask';
import { getTimestamp } from '../utils/localDate';
import { updateSettings } from './settingsThunks';
import { changesCommitted, readState, type AppThunk } from './state';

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

export function importBackup(callbacks: RestoreCallbacks): AppThunk<Promise<RestorePlan | null>> {
  return async (dispatch, _getState, services) => {
    const plan = await restoreBackup(services, callbacks);
    if (plan)
      dispatch(changesCommitted({ changes: readState(services.database), affectsWidgets: true }));
    return plan;
  };
}
