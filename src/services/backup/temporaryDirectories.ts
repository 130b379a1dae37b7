import { EXPORT_DIRECTORY, RESTORE_DIRECTORY } from '../../constants/backup';
import { memoizeByKey } from '../../utils/memoize';
import type { AppServices } from '../appServices';
import { runOptionalTask } from '../optionalTask';

const getUsedDirectoryPaths = memoizeByKey<AppServices, Set<string>>(() => new Set());

/** Empties `directoryPath`, which `deleteStaleDirectories` then skips until the next start. */
export function prepareTemporaryDirectory(services: AppServices, directoryPath: string): void {
  getUsedDirectoryPaths(services).add(directoryPath);
  services.backupFiles.deleteDirectory(directoryPath);
}

/**
 * Deletes the temporary directories of earlier processes. It can run during a backup or a restore,
 * because Android mounts the app again when it recreates the activity. Never throws.
 */
export function deleteStaleDirectories(services: AppServices): void {
  for (const directoryPath of [EXPORT_DIRECTORY, RESTORE_DIRECTORY]) {
    if (getUsedDirectoryPaths(services).has(directoryPath)) continue;
    void runOptionalTask(services, 'deleteDirectory', () =>
      services.backupFiles.deleteDirectory(directoryPath),
    );
  }
}
