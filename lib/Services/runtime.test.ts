import {buildWork} from '../../test/builders';
import {createSqliteFile} from '../../test/sqliteFile';
import {
  createSqliteDependencies,
  launchRuntime,
  startTestRuntime,
} from '../../test/startTestRuntime';

const PAGE_BYTE_COUNT = 4096;
const work = buildWork({id: 'work'});

describe('a database that cannot be used', () => {
  const exportAfterSql = (sql: string) => sqlite => sqlite.run(sql).export();
  const EXPORTABLE_DEFECTS = [
    [
      'a corrupt page',
      sqlite => sqlite.export().fill(7, PAGE_BYTE_COUNT, 2 * PAGE_BYTE_COUNT),
      'malformed',
    ],
    [
      'a missing table',
      exportAfterSql('DROP TABLE notes'),
      'no such table: notes',
    ],
    [
      'a newer schema version',
      exportAfterSql('PRAGMA user_version = 3'),
      'schemaVersion 3 exceeds supported version 1',
    ],
  ];
  const DEFECTS = [
    ...EXPORTABLE_DEFECTS,
    // sql.js cannot return the bytes of these files.
    [
      'a corrupt header',
      sqlite => sqlite.export().fill(7, 0, 100),
      'file is not a database',
    ],
    [
      'missing pages',
      sqlite => sqlite.export().slice(0, 3 * PAGE_BYTE_COUNT),
      'malformed',
    ],
  ];

  const createDefectiveFile = async createBytes => {
    const dependencies = await createSqliteDependencies({works: [work]});
    const bytes = createBytes(dependencies.sqliteFile.sqlite);
    const {sqlite, driver, openDatabase} = await createSqliteFile(
      bytes.slice(),
    );
    const launchApp = () => launchRuntime({...dependencies, openDatabase});
    return {sqlite, driver, bytes, launchApp};
  };

  test.each(DEFECTS)(
    'with %s is not written to, at launch or on retry',
    async (_defect, createBytes, message) => {
      const {driver, launchApp} = await createDefectiveFile(createBytes);
      jest.spyOn(driver, 'executeBatch');

      await expect(launchApp()).rejects.toThrow(message);
      await expect(launchApp()).rejects.toThrow(message);

      expect(driver.executeBatch).not.toHaveBeenCalled();
    },
  );

  test.each(DEFECTS)(
    'with %s has its connection closed',
    async (_defect, createBytes, message) => {
      const {driver, launchApp} = await createDefectiveFile(createBytes);
      jest.spyOn(driver, 'close');

      await expect(launchApp()).rejects.toThrow(message);

      expect(driver.close).toHaveBeenCalledTimes(1);
    },
  );

  test.each(EXPORTABLE_DEFECTS)(
    'with %s keeps its bytes',
    async (_defect, createBytes, message) => {
      const {sqlite, bytes, launchApp} = await createDefectiveFile(createBytes);

      await expect(launchApp()).rejects.toThrow(message);

      expect(sqlite.export()).toEqual(bytes);
    },
  );
});

describe('settings at launch', () => {
  test('the first launch takes the language of the phone, with reminders off', async () => {
    const app = await startTestRuntime({language: 'ja'});

    expect(app.store.getState().settings).toMatchObject({
      language: 'ja',
      reminderEnabled: false,
    });
    expect(app.areSettingsReset).toBe(false);
  });

  test('the stored language overrides the language of the phone', async () => {
    const {i18n} = await startTestRuntime({
      language: 'en',
      settings: {language: 'ja'},
    });

    expect(i18n.language).toBe('ja');
  });

  test.each(['', '{"language":', '[]', '{"language":"fr"}'])(
    'the unreadable value %j resets the settings and keeps the works',
    async json => {
      const dependencies = await createSqliteDependencies({
        works: [work],
        language: 'ja',
      });
      await dependencies.keyValueStore.setItem('settings.v1', json);

      const app = await launchRuntime(dependencies);

      expect(app.areSettingsReset).toBe(true);
      expect(app.store.getState()).toMatchObject({
        works: [work],
        settings: {language: 'ja'},
      });
    },
  );

  test('a failed read does not overwrite the stored settings', async () => {
    const dependencies = await createSqliteDependencies({
      settings: {reminderTime: '21:30'},
    });
    jest
      .spyOn(dependencies.settingsRepo, 'load')
      .mockRejectedValueOnce(new Error('Read failure'));
    await (await launchRuntime(dependencies)).stop();

    const {store} = await launchRuntime(dependencies);

    expect(store.getState().settings.reminderTime).toBe('21:30');
  });
});

describe('the note draft at launch', () => {
  const draft = {id: 'note', workId: 'work', stepId: null, text: ' Unsaved\n'};

  test.each([
    ['recovers a stored draft untrimmed', JSON.stringify(draft), draft],
    ['ignores truncated JSON', '{"id":"no', null],
    ['ignores a draft without text', '{"id":"note","workId":"work"}', null],
    [
      'ignores the draft of a deleted work',
      JSON.stringify({...draft, workId: 'deleted'}),
      null,
    ],
  ])('%s', async (_name, json, expectedDraft) => {
    const dependencies = await createSqliteDependencies({works: [work]});
    await dependencies.keyValueStore.setItem('noteDraft.v1', json);

    const {recoveredDraft} = await launchRuntime(dependencies);

    expect(recoveredDraft).toEqual(expectedDraft);
  });
});

test('launch deletes the share files of the previous run', async () => {
  const dependencies = await createSqliteDependencies();
  await dependencies.files.writeShareFile('card.png', 'AAAA');

  await launchRuntime(dependencies);

  expect(dependencies.files.contentsByPath.size).toBe(0);
});

test('launch succeeds when deleting the share files fails', async () => {
  const dependencies = await createSqliteDependencies({works: [work]});
  jest
    .spyOn(dependencies.files, 'deleteShareFiles')
    .mockRejectedValue(new Error('Delete failure'));

  const {store} = await launchRuntime(dependencies);

  expect(store.getState().works).toEqual([work]);
});

test('refreshEnvironment publishes the current date', async () => {
  const app = await startTestRuntime({today: '2025-05-12'});
  app.clock.setNow('2025-05-13', '00:00');

  await app.refreshEnvironment();

  expect(app.store.getState().today).toBe('2025-05-13');
});

test('stop closes the connection after the pending writes', async () => {
  const app = await startTestRuntime();
  const closeConnection = jest.spyOn(app.sqliteFile.driver, 'close');
  const resumeWrites = app.keyValueStore.pauseWrites();
  app.services.updateSettings({mascotEnabled: false});

  const stopPromise = app.stop();
  await jest.runAllTimersAsync();
  expect(closeConnection).not.toHaveBeenCalled();

  resumeWrites();
  await stopPromise;
  expect(closeConnection).toHaveBeenCalledTimes(1);
});
