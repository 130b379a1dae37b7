// The native half of expo-sqlite, on in-memory SQLite.
import initSqlJs from 'sql.js';

class NativeStatement {
  runSync(_database, parametersByIndex) {
    this.statement.bind(Object.values(parametersByIndex));
    return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
  }

  getAllSync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  getColumnNamesSync() {
    return this.statement.getColumnNames();
  }

  finalizeSync(database) {
    this.statement.free();
    database.openStatementCount -= 1;
  }
}

function createNativeDatabase(connection) {
  return {
    openStatementCount: 0,
    initSync() {},
    execSync: (sql) => connection.exec(sql),
    prepareSync(nativeStatement, sql) {
      nativeStatement.statement = connection.prepare(sql);
      this.openStatementCount += 1;
    },
    // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction.
    isInTransactionSync() {
      try {
        connection.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
  };
}

export async function createSqliteModule() {
  const { Database } = await initSqlJs();
  return {
    defaultDatabaseDirectory: '/documents/SQLite',
    ensureDatabasePathExistsSync: jest.fn(),
    NativeDatabase: jest.fn(() => createNativeDatabase(new Database())),
    NativeStatement,
  };
}
