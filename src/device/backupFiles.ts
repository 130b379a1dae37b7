import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { BEST_SPEED, listContents, unzip, zip, type ZipEntry } from 'react-native-zip-archive';

import type { ArchiveEntry, BackupFiles } from '../types/backup';
import { createDirectory, createPrivateDirectory, deleteIfPresent } from './directories';

const TEMPORARY_DIRECTORY = 'backup';
/** The codes with which Android and iOS reject a cancelled directory picker. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** `Paths.join` does not encode "[", "]", "^" or "|", and Android rejects a URI that has one. */
function getUri(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${Paths.join(Paths.cache, TEMPORARY_DIRECTORY)}/${encodedPath}`;
}

function getFile(path: string): File {
  return new File(getUri(path));
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  createDirectory(file.parentDirectory);
  return file;
}

/** react-native-zip-archive does not percent-decode a URI. */
function getZipPath(path: string): string {
  return decodeURIComponent(getUri(path));
}

function convertEntry({ path, size, isEncrypted }: ZipEntry): ArchiveEntry {
  // Some Windows tools write backslashes. Android extracts them as separators, and iOS literally.
  const normalizedPath = path.replaceAll('\\', '/');
  return {
    path: normalizedPath,
    extractedPath: Platform.OS === 'ios' ? path : normalizedPath,
    byteCount: size,
    isEncrypted,
  };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
      return null;
    throw error;
  }
}

export const backupFiles: BackupFiles = {
  getFreeByteCount: () => Paths.availableDiskSpace,
  deleteDirectory: (directoryPath) => deleteIfPresent(new Directory(getUri(directoryPath))),
  writeText: (filePath, text) => getWritableFile(filePath).write(text),

  readBytes: (filePath, maxByteCount) => {
    // In the default mode, Android creates a missing file.
    const handle = getFile(filePath).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxByteCount);
    } finally {
      handle.close();
    }
  },

  copyFromPhotos: (photoUri, filePath) =>
    new File(Paths.document, photoUri).copy(getWritableFile(filePath)),

  moveToPhotos: async (filePath, photoUri) => {
    const destination = new File(Paths.document, photoUri);
    createPrivateDirectory(destination.parentDirectory);
    await getFile(filePath).move(destination, { overwrite: true });
  },

  createArchive: async (directoryPath, archivePath) => {
    await zip(getZipPath(directoryPath), getZipPath(archivePath), BEST_SPEED);
  },

  listArchiveEntries: async (archivePath) =>
    (await listContents(getZipPath(archivePath)))
      .filter((entry) => !entry.isDirectory)
      .map(convertEntry),

  extractEntry: async (archivePath, entryPath, directoryPath) => {
    await unzip(getZipPath(archivePath), getZipPath(directoryPath), { entries: [entryPath] });
  },

  pickArchive: async (archivePath) => {
    const { assets } = await getDocumentAsync({
      // A renamed backup has another MIME type.
      type: '*/*',
      // The iOS picker already returns a copy, which a second copy would leave behind.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    const asset = assets?.[0];
    if (!asset) return false;
    await new File(asset.uri).move(getWritableFile(archivePath));
    return true;
  },

  shareArchive: (archivePath) =>
    shareAsync(getFile(archivePath).uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    }),

  saveArchive: async (archivePath) => {
    const directory = await pickDirectory();
    if (!directory) return false;
    await getFile(archivePath).copy(directory);
    return true;
  },
};
