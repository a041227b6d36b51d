import initSqlJs from 'sql.js';
import type {CalendarDate} from '../../lib/Domain/dates';
import type {Database} from '../../lib/Interfaces/Repositories';
import {openSqlDatabase} from '../../lib/Storage/sqlDatabase';
import type {PreviewOptions} from '../previewOptions';
import {createScenario} from '../sampleData/scenarios';
import {decodeBase64, encodeBase64} from './base64';
import {createSqlJsDriver} from './sqlJsDriver';

const STORAGE_KEY = 'database';

/** A scenario lives in memory only, so it never overwrites the stored database. */
export const openBrowserDatabase = async (
  {scenario, language, failWrites}: PreviewOptions,
  today: CalendarDate,
): Promise<Database> => {
  const sqlJs = await initSqlJs({locateFile: () => '/sql.wasm'});
  const storedText = scenario ? null : localStorage.getItem(STORAGE_KEY);
  const sqlite = new sqlJs.Database(
    storedText === null ? null : decodeBase64(storedText),
  );
  const driver = createSqlJsDriver(sqlite);
  let isReadOnly = false;

  const database = await openSqlDatabase({
    ...driver,
    async executeBatch(statements) {
      if (isReadOnly) {
        throw new Error('The preview was opened with failWrites=true');
      }
      await driver.executeBatch(statements);
      if (!scenario) {
        const bytes = sqlite.export();
        // `export` reopens the connection, which turns foreign keys off.
        sqlite.run('PRAGMA foreign_keys = ON');
        localStorage.setItem(STORAGE_KEY, encodeBase64(bytes));
      }
    },
  });
  if (scenario) {
    await database.replaceAll(createScenario(scenario, today, language));
  }
  isReadOnly = failWrites;
  return database;
};
