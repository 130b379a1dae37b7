import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm';

import type { SqlDatabase } from '../src/types/database';
import type { FileStore } from '../test/fakes/fileStore';
import { createSqlJsDatabase } from '../test/fakes/sqlDatabase';

const DATABASE_PATH = 'tillsince.db';

/** Loads sql.js from `fileStore`, and stores it again after each run of synchronous writes. */
export async function loadBrowserDatabase(fileStore: FileStore): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new Database(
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
