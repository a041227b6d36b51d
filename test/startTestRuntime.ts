import {createDefaultSettings} from '../lib/Domain/defaults';
import {loadRecords} from '../lib/Services/loadStoredData';
import {startRuntime} from '../lib/Services/runtime';
import {createI18n} from '../locales/i18n';
import {createSqliteFile} from './sqliteFile';
import {createTestDependencies, type TestOptions} from './testDependencies';

/** Runs the reminder rebuild that the last change started. */
export const flushReminders = () => jest.advanceTimersByTimeAsync(1);

/** Returns the test dependencies with real SQLite in place of the fake database. */
export const createSqliteDependencies = async (options?: TestOptions) => {
  const {database: fakeDatabase, ...dependencies} =
    await createTestDependencies(options);
  const sqliteFile = await createSqliteFile();
  const database = await sqliteFile.openDatabase();
  await database.replaceAll(fakeDatabase.getRecords());
  database.close();
  return {
    ...dependencies,
    sqliteFile,
    openDatabase: sqliteFile.openDatabase,
    /** Reads the records and settings from storage, bypassing the store. */
    loadCommittedData: async () => ({
      ...(await loadRecords(database)),
      settings:
        (await dependencies.settingsRepo.load()) ??
        createDefaultSettings(dependencies.system.getLanguage()),
    }),
  };
};

/** Launches the app without its user interface. A second call is a restart. */
export const launchRuntime = async (
  dependencies: Awaited<ReturnType<typeof createSqliteDependencies>>,
) => {
  jest.useFakeTimers();
  const i18n = createI18n('en');
  const runtime = await startRuntime(dependencies, i18n);
  await flushReminders();
  return {
    ...dependencies,
    ...runtime,
    i18n,
    getPublishedData() {
      const {works, notes, templates, workingHours, settings} =
        runtime.store.getState();
      return {works, notes, templates, workingHours, settings};
    },
  };
};

export const startTestRuntime = async (options?: TestOptions) =>
  launchRuntime(await createSqliteDependencies(options));

export type TestRuntime = Awaited<ReturnType<typeof startTestRuntime>>;

/** Exports all data and returns the text that the share sheet received. */
export const exportToText = async ({services, share, files}: TestRuntime) => {
  await services.exportData();
  return files.contentsByPath.get(share.sharedFiles.at(-1).path);
};
