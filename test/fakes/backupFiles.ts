import { strToU8, zipSync } from 'fflate';

import type { BackupFiles } from '../../src/types/backup';
import type { FileStore } from './fileStore';
import { extractZipEntries, listZipEntries } from './zipReader';

/** Stands in for the system's file picker, share sheet and directory picker. */
export interface FileExchange {
  /** Resolves to null on cancel. */
  pickFile(): Promise<Uint8Array | null>;
  exportFile(fileName: string, bytes: Uint8Array): void;
}

export const TEMPORARY_DIRECTORY = 'temporary';

function resolvePath(path: string): string {
  return `${TEMPORARY_DIRECTORY}/${path}`;
}

function normalizeEntryName(entryName: string): string {
  return entryName.replaceAll('\\', '/');
}

export function createFakeBackupFiles(fileStore: FileStore, exchange: FileExchange): BackupFiles {
  const readFile = (path: string): Uint8Array => fileStore.readFile(resolvePath(path));
  const writeFile = (path: string, bytes: Uint8Array): void =>
    fileStore.writeFile(resolvePath(path), bytes);
  const exportArchive = (path: string): void =>
    exchange.exportFile(path.slice(path.lastIndexOf('/') + 1), readFile(path));

  return {
    getFreeByteCount: () => Number.MAX_SAFE_INTEGER,
    deleteDirectory: (directoryPath) =>
      fileStore.listPaths(resolvePath(directoryPath)).forEach((path) => fileStore.deleteFile(path)),
    writeText: (filePath, text) => writeFile(filePath, strToU8(text)),
    readBytes: (filePath, maxByteCount) => readFile(filePath).subarray(0, maxByteCount),
    copyFromPhotos: async (photoUri, filePath) => writeFile(filePath, fileStore.readFile(photoUri)),
    moveToPhotos: async (filePath, photoUri) => {
      fileStore.writeFile(photoUri, readFile(filePath));
      fileStore.deleteFile(resolvePath(filePath));
    },
    createArchive: async (directoryPath, archivePath) => {
      const directory = resolvePath(directoryPath);
      const entries = fileStore
        .listPaths(directory)
        .map((path) => [path.slice(directory.length + 1), fileStore.readFile(path)]);
      writeFile(archivePath, zipSync(Object.fromEntries(entries), { level: 1 }));
    },
    listArchiveEntries: async (archivePath) =>
      listZipEntries(readFile(archivePath))
        .map(({ name, originalSize, isEncrypted }) => {
          const path = normalizeEntryName(name);
          return { path, extractedPath: path, byteCount: originalSize, isEncrypted };
        })
        .filter(({ path }) => !path.endsWith('/')),
    extractEntry: async (archivePath, entryPath, directoryPath) => {
      const isSelected = (path: string): boolean =>
        !path.endsWith('/') && `${path}/`.startsWith(`${entryPath}/`);
      const files = extractZipEntries(readFile(archivePath), (name) =>
        isSelected(normalizeEntryName(name)),
      );
      for (const [name, bytes] of Object.entries(files))
        writeFile(`${directoryPath}/${normalizeEntryName(name)}`, bytes);
    },
    pickArchive: async (archivePath) => {
      const bytes = await exchange.pickFile();
      if (bytes) writeFile(archivePath, bytes);
      return bytes !== null;
    },
    shareArchive: async (archivePath) => exportArchive(archivePath),
    saveArchive: async (archivePath) => {
      exportArchive(archivePath);
      return true;
    },
  };
}
