export type SqlValue = string | number | null;

/** One synchronous SQLite connection. Parameters are positional. */
export interface SqlDatabase {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): void;
  runStatement(sql: string, parameters: SqlValue[]): void;
  /** Prepares `sql` once and runs it for each element of `parameterRows`. */
  runBatch(sql: string, parameterRows: SqlValue[][]): void;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Rolls back and rethrows when `operation` throws. Transactions do not nest. */
  runTransaction(operation: () => void): void;
}
