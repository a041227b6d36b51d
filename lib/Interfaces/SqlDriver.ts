export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** One SQLite connection. It opens with foreign keys off, as SQLite does. */
export interface SqlDriver {
  /** Runs one statement outside a transaction and returns its rows by column name. */
  query<Row>(sql: string): Promise<Row[]>;
  /** Runs one or more statements in one transaction; a failure rolls it back. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): void;
}
