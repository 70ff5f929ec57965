export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** SQLite 3.9 or later, with foreign keys enforced. */
export interface Database {
  /** Runs one SELECT. Android binds every query parameter as text. */
  queryRows<Row>(sql: string, params?: string[]): Promise<Row[]>;
  /** Runs the statements in one transaction: all of them apply, or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
