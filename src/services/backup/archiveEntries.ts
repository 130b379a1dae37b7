import {
  MANIFEST_FILE_NAME,
  MAX_BACKUP_PHOTO_MEGABYTES,
  MAX_MANIFEST_MEGABYTES,
  MEGABYTE,
} from '../../constants/backup';
import { PHOTO_DIRECTORY } from '../../constants/photo';
import type { ArchiveEntry } from '../../types/backup';
import { BackupError } from './backupError';

/** The manifest's content is written three times: extracted, in the journal and in the database. */
const MANIFEST_COPY_COUNT = 3;

export interface BackupEntries {
  manifestEntry: ArchiveEntry;
  photoDirectoryPath: string;
  /** Keyed by `photoUri`. */
  photoEntries: Map<string, ArchiveEntry>;
}

function isOutsideArchive({ path }: ArchiveEntry): boolean {
  return /^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..');
}

function findManifestEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const manifestEntries = entries.filter(({ path }) => {
    const segments = path.split('/');
    return segments.at(-1) === MANIFEST_FILE_NAME && !segments.includes('__MACOSX');
  });
  if (manifestEntries.length === 0) throw new BackupError({ code: 'notBackup' });
  if (manifestEntries.length > 1) throw new BackupError({ code: 'severalBackups' });
  return manifestEntries[0];
}

/** Finds the manifest and the photos, which may be inside an enclosing directory. */
export function selectBackupEntries(entries: readonly ArchiveEntry[]): BackupEntries {
  const unsafeEntry = entries.find(isOutsideArchive);
  if (unsafeEntry) throw new BackupError({ code: 'unsafePath', path: unsafeEntry.path });
  const manifestEntry = findManifestEntry(entries);
  if (entries.some((entry) => entry.isEncrypted)) throw new BackupError({ code: 'encrypted' });

  const rootPath = manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length);
  const photoDirectoryPath = `${rootPath}${PHOTO_DIRECTORY}`;
  const photoEntries = new Map(
    entries
      .filter(({ path, byteCount }) => path.startsWith(`${photoDirectoryPath}/`) && byteCount > 0)
      .map((entry) => [entry.path.slice(rootPath.length), entry]),
  );
  return { manifestEntry, photoDirectoryPath, photoEntries };
}

export function checkEntrySizes(
  { manifestEntry, photoEntries }: BackupEntries,
  freeByteCount: number,
): void {
  if (manifestEntry.byteCount > MAX_MANIFEST_MEGABYTES * MEGABYTE) {
    throw new BackupError({ code: 'manifestTooLarge', megabytes: MAX_MANIFEST_MEGABYTES });
  }
  let requiredByteCount = manifestEntry.byteCount * MANIFEST_COPY_COUNT;
  for (const { byteCount } of photoEntries.values()) {
    if (byteCount > MAX_BACKUP_PHOTO_MEGABYTES * MEGABYTE) {
      throw new BackupError({ code: 'photoTooLarge', megabytes: MAX_BACKUP_PHOTO_MEGABYTES });
    }
    requiredByteCount += byteCount;
  }
  if (requiredByteCount > freeByteCount) {
    throw new BackupError({
      code: 'lowSpace',
      megabytes: Math.ceil((requiredByteCount - freeByteCount) / MEGABYTE),
    });
  }
}
