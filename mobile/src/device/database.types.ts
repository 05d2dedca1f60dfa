// The app's SQLite database. Old Android phones have SQLite 3.9, so write nothing newer.

export type SqlValue = string | number | null;
export type SqlStatement = readonly [sql: string, params?: readonly SqlValue[]];

export interface Database {
  /** Android binds these parameters as text, and null as '', so CAST one that is compared with an expression. */
  select<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs all of the statements or none. Each string holds one statement, with at most 999 parameters. */
  batch(statements: readonly SqlStatement[]): Promise<void>;
}
