import { RESTORE_DIRECTORY } from '../../constants/backup';
import type { DDay } from '../../types/dday';
import type { AppServices } from '../appServices';
import { listDDays, upsertDDays } from '../database/ddayRepository';
import { writeSettings } from '../database/settingsRepository';
import { runOptionalTask } from '../optionalTask';
import { discardPhoto } from '../photos';
import type { ProgressListener } from './createBackup';
import { openBackup, PICKED_ARCHIVE_PATH } from './openBackup';
import { planRestore, type RestorePlan } from './planRestore';
import { prepareTemporaryDirectory } from './temporaryDirectories';

export interface RestoreCallbacks {
  confirmPlan(plan: RestorePlan): Promise<boolean>;
  onProgress: ProgressListener;
}

export interface RestoreResult {
  plan: RestorePlan;
  /** The whole table after the commit. */
  ddays: DDay[];
}

/** Photos move first and all rows commit last, so a kill at any step leaves only orphaned files. */
async function applyPlan(
  services: AppServices,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<RestoreResult> {
  const { backupFiles, createdPhotoUris, database } = services;
  const photoMoves = [...plan.photosToMove];
  let ddays: DDay[] = [];
  try {
    for (const [index, [photoUri, filePath]] of photoMoves.entries()) {
      createdPhotoUris.add(photoUri);
      await backupFiles.moveToPhotos(filePath, photoUri);
      onProgress((index + 1) / photoMoves.length);
    }
    database.runTransaction(() => {
      upsertDDays(database, plan.ddaysToWrite, 'bottom');
      if (plan.settings) writeSettings(database, plan.settings);
      // A failed read after the commit would report an applied restore as failed.
      ddays = listDDays(database);
    });
  } catch (error) {
    for (const [photoUri] of photoMoves) discardPhoto(services, photoUri);
    throw error;
  }
  for (const photoUri of plan.replacedPhotoUris) discardPhoto(services, photoUri);
  return { plan, ddays };
}

/**
 * Lets the user pick a backup, validates it, asks for confirmation and merges it. Resolves to null
 * on cancel. A rejection leaves the phone's data unchanged.
 */
export async function restoreBackup(
  services: AppServices,
  { confirmPlan, onProgress }: RestoreCallbacks,
): Promise<RestoreResult | null> {
  const { backupFiles } = services;
  prepareTemporaryDirectory(services, RESTORE_DIRECTORY);
  try {
    if (!(await backupFiles.pickArchive(PICKED_ARCHIVE_PATH))) return null;
    const backup = await openBackup(backupFiles);
    if (!(await confirmPlan(planRestore(services, backup)))) return null;
    // The first plan may be stale: a deep link can open a D-day while the confirmation is pending.
    return await applyPlan(services, planRestore(services, backup), onProgress);
  } finally {
    await runOptionalTask(services, 'deleteDirectory', () =>
      backupFiles.deleteDirectory(RESTORE_DIRECTORY),
    );
  }
}
