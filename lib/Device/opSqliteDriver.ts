import {open} from '@op-engineering/op-sqlite';
import type {SqlDriver, SqlStatement} from '../Interfaces/SqlDriver';

const DATABASE_NAME = 'shimepen.sqlite';

export const openOpSqliteDriver = (): SqlDriver => {
  const connection = open({name: DATABASE_NAME});

  return {
    async query<Row>(sql: string): Promise<Row[]> {
      const {rows} = await connection.execute(sql);
      return rows as Row[];
    },

    async executeBatch(statements: SqlStatement[]): Promise<void> {
      // op-sqlite throws on an empty batch and on `undefined` params.
      if (statements.length > 0) {
        await connection.executeBatch(
          statements.map(({sql, params = []}) => [sql, params]),
        );
      }
    },

    close(): void {
      connection.close();
    },
  };
};
