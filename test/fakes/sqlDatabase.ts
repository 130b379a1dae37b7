import type { Database, Statement } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/types/database';

/** Adapts sql.js, which is real SQLite in memory. `beforeWrite` runs before each row write, and may throw. */
export function createSqlJsDatabase(connection: Database, beforeWrite?: () => void): SqlDatabase {
  function runPrepared<Result>(sql: string, operation: (statement: Statement) => Result): Result {
    const statement = connection.prepare(sql);
    try {
      return operation(statement);
    } finally {
      statement.free();
    }
  }

  function runBatch(sql: string, parameterRows: SqlValue[][]): void {
    runPrepared(sql, (statement) => {
      for (const parameters of parameterRows) {
        beforeWrite?.();
        statement.run(parameters);
      }
    });
  }

  return {
    executeScript: (sql) => {
      connection.exec(sql);
    },
    runStatement: (sql, parameters) => runBatch(sql, [parameters]),
    runBatch,
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runPrepared(sql, (statement) => {
        const rows: Row[] = [];
        statement.bind(parameters);
        const columnNames = statement.getColumnNames();
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => (row[columnNames[index]] = value));
          rows.push(row as Row);
        }
        return rows;
      }),
    runTransaction: (operation) => {
      connection.exec('BEGIN');
      try {
        operation();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
