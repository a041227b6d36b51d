import type {SqlStatement, SqlValue} from '../Interfaces/SqlDriver';

// Table and column names come from the source code. Values are always bound.
type SqlRow = Record<string, SqlValue>;

export const buildInsert = (table: string, row: SqlRow): SqlStatement => {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    params: Object.values(row),
  };
};

/** `INSERT OR REPLACE` would delete the child rows through their foreign keys. */
export const buildUpsert = (
  table: string,
  row: SqlRow & {id: string},
): SqlStatement => {
  const {sql, params} = buildInsert(table, row);
  const assignments = Object.keys(row)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return {
    sql: `${sql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    params,
  };
};

/** Deletes the rows that match every column of `key`. */
export const buildDelete = (table: string, key: SqlRow): SqlStatement => {
  const conditions = Object.keys(key).map(column => `${column} = ?`);
  return {
    sql: `DELETE FROM ${table} WHERE ${conditions.join(' AND ')}`,
    params: Object.values(key),
  };
};
