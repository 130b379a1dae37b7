import { del, entries, set } from 'idb-keyval';

import type { FileStore } from '../test/fakes/fileStore';

/** Keeps every file in memory, because FileStore is synchronous, and writes through to IndexedDB. */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const files = new Map(await entries<string, Uint8Array>());
  const objectUrls = new WeakMap<Uint8Array, string>();

  function readFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file at path ${path}`);
    return bytes;
  }

  return {
    readFile,
    writeFile: (path, bytes) => {
      files.set(path, bytes);
      void set(path, bytes);
    },
    deleteFile: (path) => {
      files.delete(path);
      void del(path);
    },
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
