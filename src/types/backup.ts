export interface ArchiveEntry {
  /** Separated by forward slashes. */
  path: string;
  /** The path under the destination directory at which extraction writes the file. */
  extractedPath: string;
  /** Uncompressed. */
  byteCount: number;
  isEncrypted: boolean;
}

/** File operations for backups. Each path is relative to a private temporary directory. */
export interface BackupFiles {
  getFreeByteCount(): number;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directoryPath: string): void;
  writeText(filePath: string, text: string): void;
  readBytes(filePath: string, maxByteCount: number): Uint8Array;
  copyFromPhotos(photoUri: string, filePath: string): Promise<void>;
  /** Replaces a photo that has the same `photoUri`. */
  moveToPhotos(filePath: string, photoUri: string): Promise<void>;
  createArchive(directoryPath: string, archivePath: string): Promise<void>;
  /** Lists files, not directories, without extracting them. */
  listArchiveEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Extracts the file or the whole directory at `entryPath`, and verifies its checksums. */
  extractEntry(archivePath: string, entryPath: string, directoryPath: string): Promise<void>;
  /** Copies the file that the user picks to `archivePath`. Resolves to false on cancel. */
  pickArchive(archivePath: string): Promise<boolean>;
  /** Opens the system share sheet. Also resolves on cancel. */
  shareArchive(archivePath: string): Promise<void>;
  /** Copies the archive to a directory that the user picks. Resolves to false on cancel. */
  saveArchive(archivePath: string): Promise<boolean>;
}
