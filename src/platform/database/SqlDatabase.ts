export type SqlValue = string | number | null;

export type SqlReader = {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
};

export type SqlExecutor = SqlReader & {
  /** Runs one statement and returns the number of rows that it changed. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
};

/** A driver's connection, which does not isolate concurrent callers. */
export type SqlConnection = SqlExecutor & {
  close(): Promise<void>;
};

export type SqlDatabase = SqlConnection & {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use only
   * `transaction`: a call on the database itself waits for the transaction and would deadlock.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
};

export type DatabaseFactory = {
  /** Opens the learner's database, creating it if it does not exist. */
  openUserDatabase(): Promise<SqlDatabase>;
  /** Opens the FileStore file at `path`. Rejects if it does not exist. */
  openReadOnlyDatabase(path: string): Promise<SqlDatabase>;
};
