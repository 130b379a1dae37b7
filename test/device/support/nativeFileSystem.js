// The native half of expo-file-system, on a temporary directory.
import fs from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8 } from 'fflate';

import appIdentity from '../../../src/constants/appIdentity.json';
import { createTemporaryFileStore } from '../../support/temporaryFileStore';

let fileStore;

/** The file functions of this module take a path under `documents`, `cache` or `appGroup`. */
export const getFileUri = (filePath) => fileStore.resolveUri(filePath);
export const listPaths = (directoryPath) => fileStore.listPaths(directoryPath);
export const readText = (filePath) => strFromU8(fileStore.readFile(filePath));

/** Returns the file's URI. */
export function writeFile(filePath, content = 'content') {
  fileStore.writeFile(filePath, typeof content === 'string' ? strToU8(content) : content);
  return getFileUri(filePath);
}

export function convertUriToPath(uri) {
  // Android passes each URI to java.net.URI, which rejects these characters.
  if (/[[\]^|\\ ]/.test(uri)) throw new Error(`Illegal character in uri ${uri}`);
  return decodeURIComponent(uri.replace('file://', ''));
}

class FileSystemEntry {
  constructor(uri) {
    this.uri = uri.startsWith('/') ? `file://${uri}` : uri;
  }

  get path() {
    return convertUriToPath(this.uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends FileSystemEntry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: `${this.uri}/${encodeURIComponent(entry.name)}`,
    }));
  }
}

class FileSystemFile extends FileSystemEntry {
  write(text) {
    fs.writeFileSync(this.path, text);
  }

  /** As on Android, the default mode creates a missing file. */
  open(mode = 'rw') {
    const bytes = new Uint8Array(fs.readFileSync(this.path, { flag: mode === 'r' ? 'r' : 'a+' }));
    return { readBytes: (byteCount) => bytes.slice(0, byteCount), close: () => {} };
  }

  async copy(destination, { overwrite = false } = {}) {
    const childName = destination instanceof FileSystemDirectory ? path.basename(this.path) : '';
    const mode = overwrite ? 0 : fs.constants.COPYFILE_EXCL;
    // The copy is deferred, so that a missing await fails a test.
    await Promise.resolve();
    fs.copyFileSync(this.path, path.join(destination.path, childName), mode);
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export function createFileSystemModule() {
  fileStore = createTemporaryFileStore();
  return {
    FileSystemDirectory,
    FileSystemFile,
    documentDirectory: getFileUri('documents/'),
    cacheDirectory: getFileUri('cache/'),
    // iOS reports these as paths, not as URIs.
    appleSharedContainers: { [appIdentity.iosAppGroup]: convertUriToPath(getFileUri('appGroup')) },
    availableDiskSpace: 5_000_000,
    pickDirectoryAsync: jest.fn(),
  };
}
