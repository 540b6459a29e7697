export type SqlValue = string | number | null;

/** The SQLite driver that an entry point provides. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;
}
