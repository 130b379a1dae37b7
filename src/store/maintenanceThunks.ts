import { deleteStaleDirectories } from '../services/backup/temporaryDirectories';
import { runOptionalTask } from '../services/optionalTask';
import { deleteOrphanedPhotos } from '../services/photos';
import { reconcileReminders } from '../services/reminders/reconcileReminders';
import { refreshWidgets } from '../services/widgets/refreshWidgets';
import type { AppThunk } from './state';

/** Brings the widgets and the pending reminders up to date. Never rejects. */
export function synchronizeWithSystem(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    await Promise.all([refreshWidgets(services), reconcileReminders(services, getState)]);
  };
}

/** Deletes the orphaned photos and temporary backup files of earlier processes. Never throws. */
export function deleteStaleFiles(): AppThunk {
  return (_dispatch, getState, services) => {
    void runOptionalTask(services, 'deleteOrphanedPhotos', () =>
      deleteOrphanedPhotos(services, getState().ddays),
    );
    deleteStaleDirectories(services);
  };
}
