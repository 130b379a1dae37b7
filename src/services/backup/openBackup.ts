import { RESTORE_DIRECTORY } from '../../constants/backup';
import type { BackupFiles } from '../../types/backup';
import { checkEntrySizes, selectBackupEntries } from './archiveEntries';
import { BackupError } from './backupError';
import { parseManifest, type Manifest } from './manifest';

export const PICKED_ARCHIVE_PATH = `${RESTORE_DIRECTORY}/backup.zip`;
const CONTENT_DIRECTORY = `${RESTORE_DIRECTORY}/content`;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export interface OpenedBackup extends Manifest {
  /** The path of each extracted photo, keyed by `photoUri`. */
  photoPaths: Map<string, string>;
}

function throwDamagedError(cause: unknown): never {
  throw new BackupError({ code: 'damaged' }, cause);
}

/** Validates and extracts the archive at PICKED_ARCHIVE_PATH. Writes to RESTORE_DIRECTORY only. */
export async function openBackup(backupFiles: BackupFiles): Promise<OpenedBackup> {
  // The ZIP library's error codes do not separate another file type from a damaged archive.
  const signature = backupFiles.readBytes(PICKED_ARCHIVE_PATH, ZIP_SIGNATURE.length);
  if (signature.some((byte, index) => byte !== ZIP_SIGNATURE[index]))
    throw new BackupError({ code: 'notBackup' });

  const entries = selectBackupEntries(
    await backupFiles.listArchiveEntries(PICKED_ARCHIVE_PATH).catch(throwDamagedError),
  );
  checkEntrySizes(entries, backupFiles.getFreeByteCount());

  const extractEntry = (entryPath: string): Promise<void> =>
    backupFiles
      .extractEntry(PICKED_ARCHIVE_PATH, entryPath, CONTENT_DIRECTORY)
      .catch(throwDamagedError);

  const { manifestEntry, photoDirectoryPath, photoEntries } = entries;
  await extractEntry(manifestEntry.path);
  const manifest = parseManifest(
    backupFiles.readBytes(
      `${CONTENT_DIRECTORY}/${manifestEntry.extractedPath}`,
      manifestEntry.byteCount,
    ),
  );
  if (photoEntries.size > 0) await extractEntry(photoDirectoryPath);

  const photoPaths = new Map(
    [...photoEntries].map(([photoUri, entry]) => [
      photoUri,
      `${CONTENT_DIRECTORY}/${entry.extractedPath}`,
    ]),
  );
  return { ...manifest, photoPaths };
}
