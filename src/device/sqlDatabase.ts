import { Directory, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from '../types/database';
import { createPrivateDirectory } from './directories';

const DATABASE_NAME = 'tillsince.db';
/** expo-sqlite's default directory, under the document directory on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';

/**
 * On a full disk SQLite rolls back by itself. `withTransactionSync` would then run a second
 * ROLLBACK, whose error replaces the original one.
 */
function runTransaction(connection: SQLiteDatabase, operation: () => void): void {
  connection.execSync('BEGIN');
  try {
    operation();
    connection.execSync('COMMIT');
  } catch (error) {
    if (connection.isInTransactionSync()) connection.execSync('ROLLBACK');
    throw error;
  }
}

/** The connection is never closed, because the widget task may use it after the UI has ended. */
export function openDatabase(): SqlDatabase {
  createPrivateDirectory(new Directory(Paths.document, DATABASE_DIRECTORY));
  const connection = openDatabaseSync(DATABASE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => connection.execSync(sql),
    runStatement: (sql, parameters) => {
      connection.runSync(sql, parameters);
    },
    runBatch: (sql, parameterRows) => {
      const statement = connection.prepareSync(sql);
      try {
        for (const parameters of parameterRows) statement.executeSync(parameters);
      } finally {
        statement.finalizeSync();
      }
    },
    queryRows: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    runTransaction: (operation) => runTransaction(connection, operation),
  };
}
