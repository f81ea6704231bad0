export type SqlValue = string | number | null;

/** The little of SQLite that logic needs, so the same SQL runs on expo-sqlite and, in Node, on better-sqlite3. */
export interface SqlReader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Sql extends SqlReader {
  run(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs several statements, without parameters. */
  exec(sql: string): Promise<void>;
}
