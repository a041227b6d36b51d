import {act, screen} from '@testing-library/react-native';
import {serializeBackup} from '../../../lib/Domain/backup';
import {createDefaultSettings} from '../../../lib/Domain/defaults';
import {
  TIMESTAMP,
  buildNote,
  buildRecords,
  buildWork,
} from '../../../test/builders';
import {createIncomingFile} from '../../../test/fakes/fakeFiles';
import {
  flushUpdates,
  mountApp,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {createTestDependencies} from '../../../test/testDependencies';
import {
  getHeading,
  getSharedFile,
  getToast,
  listLabels,
  pressButton,
  queryButton,
  renderWorkDetail,
  typeText,
} from '../../../test/userActions';

const exportedWork = buildWork({title: 'Exported book'});

const buildExportText = ({language = 'en'} = {}) =>
  serializeBackup({
    ...buildRecords({
      works: [exportedWork],
      notes: [buildNote({workId: exportedWork.id})],
    }),
    settings: createDefaultSettings(language),
    exportedAt: TIMESTAMP,
  });

const openFile = async (app, file) => {
  act(() => app.incomingFiles.openFile(file));
  await flushUpdates();
};

const renderRestore = async (file = createIncomingFile(buildExportText())) => {
  const app = await renderApp({works: [buildWork({title: 'Current book'})]});
  await openFile(app, file);
  return app;
};

const confirmRestore = async () => {
  await pressButton('Restore from this file');
  await pressButton('Replace');
};

const listActiveWorks = () =>
  listLabels('button', /^\w+ book, \d+%/).map(label => label.split(',')[0]);

describe('a valid export', () => {
  test('is summarized beside the data that it would replace', async () => {
    await renderRestore();

    const [fileTitles, currentTitles] = screen.getAllByText(/^Latest: /);
    const [fileNotes, currentNotes] = screen.getAllByLabelText(/^Notes, /);
    expect(fileTitles).toHaveTextContent('Latest: “Exported book”');
    expect(fileNotes).toHaveAccessibleName('Notes, 1');
    expect(currentTitles).toHaveTextContent('Latest: “Current book”');
    expect(currentNotes).toHaveAccessibleName('Notes, 0');
  });

  test('lets the user export the current data first', async () => {
    const app = await renderRestore();

    await pressButton('Export current data first');

    expect(JSON.parse(getSharedFile(app).content).works).toMatchObject([
      {title: 'Current book'},
    ]);
  });

  test('replaces the data in one write after confirmation', async () => {
    const app = await renderRestore();

    await confirmRestore();

    expect(listActiveWorks()).toEqual(['Exported book']);
    expect(app.database.getWriteCount()).toBe(1);
  });

  test('applies its language at once', async () => {
    await renderRestore(createIncomingFile(buildExportText({language: 'ja'})));

    await confirmRestore();

    expect(getHeading('今日')).toBeOnTheScreen();
    expect(getToast()).toHaveTextContent('データを復元しました');
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    const app = await renderRestore();

    await pressButton('Restore from this file');
    await pressButton('Cancel');

    expect(app.database.getWriteCount()).toBe(0);
    expect(app.keyValueStore.getWriteCount()).toBe(0);
  });

  test('leaves the works and the settings when the write fails', async () => {
    const app = await renderRestore(
      createIncomingFile(buildExportText({language: 'ja'})),
    );
    app.database.failNextWrite();

    await confirmRestore();
    expect(getToast()).toHaveTextContent(/Couldn’t restore/);

    await restartApp(app);
    expect(getHeading('Today')).toBeOnTheScreen();
    expect(listActiveWorks()).toEqual(['Current book']);
  });

  test('ignores a second tap during a slow write', async () => {
    const app = await renderRestore();
    const resumeWrites = app.database.pauseWrites();
    await confirmRestore();

    await pressButton('Restore from this file');
    resumeWrites();
    await flushUpdates();

    expect(screen.queryByText('Replace your data?')).not.toBeOnTheScreen();
  });
});

describe('a file that arrives', () => {
  const file = createIncomingFile(buildExportText());

  test('during loading opens once the data is loaded', async () => {
    const app = await createTestDependencies();
    let resolveDatabase;
    app.openDatabase.mockReturnValue(
      new Promise(resolve => (resolveDatabase = resolve)),
    );
    await mountApp(app);

    await openFile(app, file);
    resolveDatabase(app.database);
    await flushUpdates();

    expect(screen.getByText('Latest: “Exported book”')).toBeOnTheScreen();
  });

  test('over a rejection replaces it', async () => {
    const app = await renderRestore(createIncomingFile('{'));

    await openFile(app, file);

    expect(screen.getByText('Latest: “Exported book”')).toBeOnTheScreen();
  });

  test('over an open menu dismisses that menu', async () => {
    const app = await renderWorkDetail(buildWork({title: 'Current book'}));
    await pressButton('More actions');

    await openFile(app, file);

    expect(screen.queryByText('Archive')).not.toBeOnTheScreen();
  });

  test('over an unsaved form ends on Today once it is restored', async () => {
    const app = await renderApp();
    await pressButton('Create your first work');
    await typeText('Title', 'Unsaved book');

    await openFile(app, file);
    await confirmRestore();

    expect(listActiveWorks()).toEqual(['Exported book']);
  });

  test('over an unsaved form leaves the form intact when it is cancelled', async () => {
    const app = await renderApp();
    await pressButton('Create your first work');
    await typeText('Title', 'Unsaved book');

    await openFile(app, file);
    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved book');
  });
});

describe('a rejected file', () => {
  const json = JSON.parse(buildExportText());
  const createEditedFile = changes =>
    createIncomingFile(JSON.stringify({...json, ...changes}));

  test.each([
    [
      'another app’s JSON',
      createIncomingFile('{"posts": []}'),
      /isn’t a Shimepen export/,
    ],
    [
      'truncated text',
      createIncomingFile(buildExportText().slice(0, 500)),
      /incomplete or damaged/,
    ],
    [
      'a newer schemaVersion',
      createEditedFile({schemaVersion: 2}),
      /newer version of Shimepen/,
    ],
    [
      'an impossible date',
      createEditedFile({
        works: [{...json.works[0], submissionDate: '2025-06-31'}],
      }),
      /date that isn’t possible/,
    ],
    [
      'duplicate ids',
      createEditedFile({notes: [...json.notes, ...json.notes]}),
      /same item twice/,
    ],
    ['a dangling reference', createEditedFile({works: []}), /that’s missing/],
    [
      'over 50 MB',
      {
        ...createIncomingFile(buildExportText()),
        getByteCount: async () => 60_000_000,
      },
      /larger than 50 MB/,
    ],
    [
      'a read error',
      {
        getByteCount: async () => 100,
        readText: () => Promise.reject(new Error('EACCES')),
      },
      /couldn’t be read/,
    ],
  ])(
    'with %s is explained and changes nothing',
    async (_, file, expectedMessage) => {
      const app = await renderRestore(file);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(queryButton('Restore from this file')).toBeNull();
      expect(app.database.getWriteCount()).toBe(0);
      expect(app.keyValueStore.getWriteCount()).toBe(0);
    },
  );

  test('closes to the current data', async () => {
    await renderRestore(createIncomingFile('{'));

    await pressButton('Close');

    expect(listActiveWorks()).toEqual(['Current book']);
  });
});
