import type {Records} from '../Domain/entities';
import type {Database} from '../Interfaces/Repositories';
import type {SqlDriver, SqlStatement} from '../Interfaces/SqlDriver';
import {migrateDatabase, MIGRATIONS} from './migrations';
import {buildNoteStatement, createSqlNoteRepo} from './sqlNoteRepo';
import {
  buildTemplateStatements,
  createSqlTemplateRepo,
} from './sqlTemplateRepo';
import {
  buildWorkingHoursStatements,
  createSqlWorkingHoursRepo,
} from './sqlWorkingHoursRepo';
import {buildWorkStatements, createSqlWorkRepo} from './sqlWorkRepo';

const buildReplaceStatements = (records: Records): SqlStatement[] => [
  {sql: 'DELETE FROM works'},
  {sql: 'DELETE FROM templates'},
  ...records.templates.flatMap(buildTemplateStatements),
  ...records.works.flatMap(work =>
    buildWorkStatements({work, previousWork: null}),
  ),
  ...records.notes.map(buildNoteStatement),
  ...buildWorkingHoursStatements(records.workingHours),
];

/** Takes ownership of `driver`, and closes it if the database cannot be used. */
export const openSqlDatabase = async (driver: SqlDriver): Promise<Database> => {
  try {
    // SQLite ignores this PRAGMA inside a transaction.
    await driver.query('PRAGMA foreign_keys = ON');
    // Deleted text would otherwise stay readable in the file's free pages.
    await driver.query('PRAGMA secure_delete = ON');
    await migrateDatabase(driver, MIGRATIONS);
  } catch (error) {
    driver.close();
    throw error;
  }
  return {
    workRepo: createSqlWorkRepo(driver),
    templateRepo: createSqlTemplateRepo(driver),
    noteRepo: createSqlNoteRepo(driver),
    workingHoursRepo: createSqlWorkingHoursRepo(driver),
    replaceAll: records => driver.executeBatch(buildReplaceStatements(records)),
    close: () => driver.close(),
  };
};
