import { RESTORE_DIRECTORY } from '../../constants/backup';
import type { AppServices } from '../appServices';
import { upsertDDays } from '../database/ddayRepository';
import { writeSettings } from '../database/settingsRepository';
import { runOptionalTask } from '../optionalTask';
import { discardPhoto } from '../photos';
import type { ProgressListener } from './createBackup';
import { openBackup, PICKED_ARCHIVE_PATH } from './openBackup';
import { planRestore, type RestorePlan } from './planRestore';

export interface RestoreCallbacks {
  confirmPlan(plan: RestorePlan): Promise<boolean>;
  onProgress: ProgressListener;
}

/** Photos move first and all rows commit last, so a kill at any step leaves only orphaned files. */
async function applyPlan(
  services: AppServices,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<void> {
  const { backupFiles, createdPhotoUris, database } = services;
  const photoMoves = [...plan.photosToMove];
  try {
    for (const [index, [photoUri, filePath]] of photoMoves.entries()) {
      createdPhotoUris.add(photoUri);
      await backupFiles.moveToPhotos(filePath, photoUri);
      onProgress((index + 1) / photoMoves.length);
    }
    database.runTransaction(() => {
      upsertDDays(database, plan.ddaysToWrite, 'bottom');
      if (plan.settings) writeSettings(database, plan.settings);
    });
  } catch (error) {
    for (const [photoUri] of photoMoves) discardPhoto(services, photoUri);
    throw error;
  }
}

/**
 * Lets the user pick a backup, validates it, asks for confirmation and merges it. Resolves to the
 * applied plan, or to null on cancel. A rejection leaves the phone's data unchanged.
 */
export async function restoreBackup(
  services: AppServices,
  { confirmPlan, onProgress }: RestoreCallbacks,
): Promise<RestorePlan | null> {
  const { backupFiles } = services;
  backupFiles.deleteDirectory(RESTORE_DIRECTORY);
  try {
    if (!(await backupFiles.pickArchive(PICKED_ARCHIVE_PATH))) return null;
    const plan = planRestore(services, await openBackup(backupFiles));
    if (!(await confirmPlan(plan))) return null;
    await applyPlan(services, plan, onProgress);
    return plan;
  } finally {
    await runOptionalTask(services, 'deleteDirectory', () =>
      backupFiles.deleteDirectory(RESTORE_DIRECTORY),
    );
  }
}
