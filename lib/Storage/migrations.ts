import {INITIAL_RECORDS} from '../Domain/defaults';
import {NewerSchemaError} from '../Interfaces/Repositories';
import type {SqlDriver, SqlStatement} from '../Interfaces/SqlDriver';
import {SCHEMA_VERSION_1} from './schemaVersion1';
import {buildTemplateStatements} from './sqlTemplateRepo';
import {buildWorkingHoursStatements} from './sqlWorkingHoursRepo';

export type Migration = SqlStatement[];

/** Entry `n` upgrades schema version `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: Migration[] = [SCHEMA_VERSION_1.map(sql => ({sql}))];

const buildSeedStatements = (): SqlStatement[] => [
  ...INITIAL_RECORDS.templates.flatMap(buildTemplateStatements),
  ...buildWorkingHoursStatements(INITIAL_RECORDS.workingHours),
];

/** Applies the pending migrations in one transaction, and seeds a new database. */
export const migrateDatabase = async (
  driver: SqlDriver,
  migrations: Migration[],
): Promise<void> => {
  const [{user_version: version}] = await driver.query<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new NewerSchemaError(version, migrations.length);
  }
  if (version < migrations.length) {
    await driver.executeBatch([
      ...migrations.slice(version).flat(),
      ...(version === 0 ? buildSeedStatements() : []),
      // A PRAGMA takes no bound parameters.
      {sql: `PRAGMA user_version = ${migrations.length}`},
    ]);
  }
};
