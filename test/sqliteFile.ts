import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../dev/standIns/sqlJsDriver';
import {openSqlDatabase} from '../lib/Storage/sqlDatabase';

/** A real SQLite database that can be opened repeatedly, like a file. */
export const createSqliteFile = async (bytes?: Uint8Array) => {
  const {Database} = await initSqlJs();
  const sqlite = new Database(bytes);
  const driver = createSqlJsDriver(sqlite);
  return {sqlite, driver, openDatabase: () => openSqlDatabase(driver)};
};
