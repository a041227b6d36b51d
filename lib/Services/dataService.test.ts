import {
  buildNote,
  buildRecords,
  buildTemplate,
  buildWork,
  TIMESTAMP,
} from '../../test/builders';
import {createIncomingFile} from '../../test/fakes/fakeFiles';
import {flushReminders, startTestRuntime} from '../../test/startTestRuntime';
import {serializeBackup} from '../Domain/backup';
import {createDefaultSettings, INITIAL_RECORDS} from '../Domain/defaults';

const backupData = {
  ...buildRecords({works: [buildWork({title: 'From the old phone'})]}),
  settings: createDefaultSettings('ja'),
};
const backup = {...backupData, exportedAt: TIMESTAMP};
const backupFile = createIncomingFile(serializeBackup(backup));
const draft = {id: 'draft', workId: 'work', stepId: null, text: 'Unsaved'};

let app;
beforeEach(async () => {
  app = await startTestRuntime({
    language: 'en',
    works: [buildWork({id: 'work'})],
    notes: [buildNote({workId: 'work'})],
    templates: [buildTemplate()],
    workingHours: {
      ...INITIAL_RECORDS.workingHours,
      specialDayMinutes: {'2025-05-03': 0},
    },
    settings: {reminderEnabled: true, mascotEnabled: false},
  });
});

describe('readBackup', () => {
  test('returns the content of the file and changes nothing', async () => {
    const previousData = app.getPublishedData();

    expect(await app.services.readBackup(backupFile)).toEqual(backup);

    expect(await app.loadCommittedData()).toEqual(previousData);
  });

  test('rejects a file over 50 MB before reading it', async () => {
    const file = {getByteCount: async () => 50_000_001, readText: jest.fn()};

    await expect(app.services.readBackup(file)).rejects.toMatchObject({
      reason: 'tooLarge',
    });

    expect(file.readText).not.toHaveBeenCalled();
  });

  test('accepts a file of exactly 50 MB', async () => {
    const file = {...backupFile, getByteCount: async () => 50_000_000};

    expect(await app.services.readBackup(file)).toEqual(backup);
  });

  test.each(['getByteCount', 'readText'])(
    'reports a failed %s as unreadable',
    async method => {
      const file = {
        ...backupFile,
        [method]: () => Promise.reject(new Error('EACCES')),
      };

      await expect(app.services.readBackup(file)).rejects.toMatchObject({
        reason: 'unreadable',
      });
    },
  );

  test('reports a truncated file as malformed, not as unreadable', async () => {
    const file = createIncomingFile('{"app": "shimepen", "works": [');

    await expect(app.services.readBackup(file)).rejects.toMatchObject({
      reason: 'malformedJson',
    });
  });
});

describe('restoreBackup', () => {
  test('replaces the records and the settings', async () => {
    await app.services.restoreBackup(backup);

    expect(await app.loadCommittedData()).toEqual(backupData);
  });

  test('is one transaction', async () => {
    const executeBatch = jest.spyOn(app.sqliteFile.driver, 'executeBatch');

    await app.services.restoreBackup(backup);

    expect(executeBatch).toHaveBeenCalledTimes(1);
  });
});

describe('deleteAllData', () => {
  test('leaves the records and settings of a new install', async () => {
    await app.services.deleteAllData();

    expect(await app.loadCommittedData()).toEqual({
      ...INITIAL_RECORDS,
      settings: createDefaultSettings('en'),
    });
  });

  test('clears the note draft', async () => {
    await app.services.saveNoteDraft(draft);

    await app.services.deleteAllData();

    expect(await app.draftRepo.load()).toBeNull();
  });

  test('clears an unreadable note draft', async () => {
    await app.keyValueStore.setItem('noteDraft.v1', '{"text":"Unsav');

    await app.services.deleteAllData();

    expect(await app.draftRepo.load()).toBeNull();
  });

  test('keeps the note draft when the transaction fails', async () => {
    await app.services.saveNoteDraft(draft);
    app.sqliteFile.failNextWrite();

    await expect(app.services.deleteAllData()).rejects.toThrow(
      'Injected write failure',
    );

    expect(await app.draftRepo.load()).toEqual(draft);
  });

  test('deletes the cached share files', async () => {
    await app.services.exportData();

    await app.services.deleteAllData();

    expect(app.files.contentsByPath.size).toBe(0);
  });

  test('cancels the scheduled reminders', async () => {
    expect(app.reminders.getNotifications()).not.toEqual([]);

    await app.services.deleteAllData();
    await flushReminders();

    expect(app.reminders.getNotifications()).toEqual([]);
  });
});
