import type {Database} from 'sql.js';
import type {SqlDriver} from '../../lib/Interfaces/SqlDriver';

/** The caller owns `database`: like a file, it outlives the connection. */
export const createSqlJsDriver = (database: Database): SqlDriver => ({
  async query<Row>(sql: string): Promise<Row[]> {
    const statement = database.prepare(sql);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  },

  async executeBatch(statements) {
    database.run('BEGIN');
    try {
      statements.forEach(({sql, params}) => database.run(sql, params));
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  },

  // The next connection starts with foreign keys off.
  close: () => database.run('PRAGMA foreign_keys = OFF'),
});
