import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm';

import type { SqlDatabase } from '../src/types/database';
import type { FileStore } from '../test/fakes/fileStore';
import { createSqlJsDatabase } from '../test/fakes/sqlDatabase';

const DATABASE_PATH = 'tillsince.db';

export async function openSqlJsConnection(databaseBytes: Uint8Array | null): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new sqlJs.Database(databaseBytes);
}

/** Loads sql.js from `fileStore`, and stores it again after each run of synchronous writes. */
export async function loadBrowserDatabase(fileStore: FileStore): Promise<SqlDatabase> {
  const connection = await openSqlJsConnection(
    fileStore.hasFile(DATABASE_PATH) ? fileStore.readFile(DATABASE_PATH) : null,
  );
  let isExportQueued = false;

  function exportDatabase(): void {
    isExportQueued = false;
    fileStore.writeFile(DATABASE_PATH, connection.export());
    // export() reopens the connection, which resets its pragmas.
    connection.exec('PRAGMA foreign_keys = ON');
  }

  return createSqlJsDatabase(connection, () => {
    if (!isExportQueued) queueMicrotask(exportDatabase);
    isExportQueued = true;
  });
}
