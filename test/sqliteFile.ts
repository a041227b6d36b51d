import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../dev/standIns/sqlJsDriver';
import type {SqlDriver} from '../lib/Interfaces/SqlDriver';
import {openSqlDatabase} from '../lib/Storage/sqlDatabase';

// SQLite rejects this with "no such table: Injected write failure".
const FAILING_STATEMENT = {sql: 'DELETE FROM "Injected write failure"'};

/** A real SQLite database that can be opened repeatedly, like a file. */
export const createSqliteFile = async (bytes?: Uint8Array) => {
  const {Database} = await initSqlJs();
  const sqlite = new Database(bytes);
  const sqlJsDriver = createSqlJsDriver(sqlite);
  let selectFailureIndex: ((statementCount: number) => number) | null = null;

  const driver: SqlDriver = {
    ...sqlJsDriver,
    executeBatch(statements) {
      const batch = [...statements];
      if (selectFailureIndex) {
        batch.splice(selectFailureIndex(batch.length), 0, FAILING_STATEMENT);
        selectFailureIndex = null;
      }
      return sqlJsDriver.executeBatch(batch);
    },
  };

  return {
    sqlite,
    driver,
    openDatabase: () => openSqlDatabase(driver),
    /** Fails the next transaction at a statement index, by default after its last statement. */
    failNextWrite(selectIndex = (statementCount: number) => statementCount) {
      selectFailureIndex = selectIndex;
    },
  };
};
