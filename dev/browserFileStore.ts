import { del, entries, set } from 'idb-keyval';

import type { FileStore } from '../test/fakes/fileStore';

export function createMemoryFileStore(initialFiles: [string, Uint8Array][]): FileStore {
  const files = new Map(initialFiles);
  const objectUrls = new WeakMap<Uint8Array, string>();

  function readFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file at path ${path}`);
    return bytes;
  }

  return {
    readFile,
    writeFile: (path, bytes) => files.set(path, bytes),
    deleteFile: (path) => files.delete(path),
    hasFile: (path) => files.has(path),
    listPaths: (directoryPath) =>
      [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
    resolveUri: (path) => {
      const bytes = readFile(path);
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}

/** Keeps every file in memory, because FileStore is synchronous, and writes through to IndexedDB. */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const memoryStore = createMemoryFileStore(await entries<string, Uint8Array>());
  return {
    ...memoryStore,
    writeFile: (path, bytes) => {
      memoryStore.writeFile(path, bytes);
      void set(path, bytes);
    },
    deleteFile: (path) => {
      memoryStore.deleteFile(path);
      void del(path);
    },
  };
}
