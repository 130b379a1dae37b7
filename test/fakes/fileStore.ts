/** The storage under the fakes: a temporary directory in tests, IndexedDB in the browser preview. */
export interface FileStore {
  /** Throws when the file does not exist. */
  readFile(path: string): Uint8Array;
  writeFile(path: string, bytes: Uint8Array): void;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): void;
  hasFile(path: string): boolean;
  /** Returns the full paths of the files in `directoryPath` and its subdirectories. */
  listPaths(directoryPath: string): string[];
  resolveUri(path: string): string;
}
