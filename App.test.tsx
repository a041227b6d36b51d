import {screen} from '@testing-library/react-native';
import {NewerSchemaError} from './lib/Interfaces/Repositories';
import {buildStep, buildWork} from './test/builders';
import {
  flushUpdates,
  mountApp,
  renderApp,
  restartApp,
  returnToForeground,
} from './test/renderApp';
import {createTestDependencies} from './test/testDependencies';
import {
  getButton,
  getHeading,
  getToast,
  listLabels,
  openPlanPage,
  openTab,
  pressButton,
  renderWorkDetail,
  selectMenuAction,
} from './test/userActions';

const MINUTE_MILLISECONDS = 60_000;

describe('start-up', () => {
  test('shows the loading screen until the database is open', async () => {
    const app = await createTestDependencies();
    let resolveDatabase;
    app.openDatabase.mockReturnValue(
      new Promise(resolve => (resolveDatabase = resolve)),
    );

    await mountApp(app);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    resolveDatabase(app.database);
    await flushUpdates();
    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test.each([
    [
      'an unreadable database',
      new Error('SQLITE_CORRUPT'),
      'Couldn’t open your data',
    ],
    ['a newer schema', new NewerSchemaError(2, 1), 'Please update Shimepen'],
  ])('explains %s and offers only Retry', async (_, error, expectedHeading) => {
    const app = await createTestDependencies();
    app.openDatabase.mockRejectedValue(error);

    await mountApp(app);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
    expect(listLabels('button')).toEqual(['Retry']);
  });

  test('Retry after a failed read opens the untouched data', async () => {
    const app = await createTestDependencies({
      works: [buildWork({steps: [buildStep({name: 'Inking'})]})],
    });
    jest
      .spyOn(app.database.noteRepo, 'loadAll')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await mountApp(app);

    await pressButton('Retry');

    expect(getButton('Inking')).toBeOnTheScreen();
    expect(app.database.getWriteCount()).toBe(0);
  });

  test('opens with the defaults and says so when the settings are unreadable', async () => {
    const app = await createTestDependencies();
    jest
      .spyOn(app.settingsRepo, 'load')
      .mockRejectedValue(new SyntaxError('Unexpected end of JSON input'));

    await mountApp(app);

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(getToast()).toHaveTextContent(/settings couldn’t be read/);
  });

  test('takes the phone’s language on the first launch', async () => {
    await renderApp({language: 'ja'});

    expect(getButton('最初の作品を作る')).toBeOnTheScreen();
  });

  test('keeps a created work and its progress over a restart', async () => {
    const app = await renderApp();
    await openPlanPage(app, {
      title: 'Summer Book',
      submissionDate: '2025-05-19',
    });
    await pressButton('Create');
    await pressButton('Back');
    await pressButton('+5%');

    await restartApp(app);

    expect(
      getButton('Storyboard, Summer Book, 5%, 3 days left'),
    ).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    const Control = () => {
      throw new Error('Injected render failure');
    };
    const app = await createTestDependencies();
    await mountApp({...app, dateTimePicker: {presentation: 'inline', Control}});
    await openTab('Settings');

    // React logs the error that the boundary catches.
    console.error.mockImplementationOnce(() => {});
    await pressButton('Reminder time');
    console.error.mockClear();
  });

  test('shows the crash screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('is cleared by Retry', async () => {
    await pressButton('Retry');

    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('the current date', () => {
  const works = [
    buildWork({steps: [buildStep({name: 'Inking', endDate: '2025-05-12'})]}),
  ];

  test('advances at local midnight while the app is open', async () => {
    const app = await renderApp({works, today: '2025-05-12', time: '23:59'});
    expect(getButton('Inking')).toHaveAccessibleName(/Due today/);

    app.clock.setNow('2025-05-13', '00:00');
    await flushUpdates(MINUTE_MILLISECONDS);

    expect(getButton('Inking')).toHaveAccessibleName(/1 day overdue/);
  });

  test('is recomputed on foreground', async () => {
    const app = await renderApp({works, today: '2025-05-12'});

    app.clock.setNow('2025-05-15');
    await returnToForeground();

    expect(screen.getByText('Thursday, May 15')).toBeOnTheScreen();
  });

  test('advances at the first midnight after a return to the foreground', async () => {
    const app = await renderApp({works, today: '2025-05-12', time: '08:00'});
    app.clock.setNow('2025-05-12', '23:59');
    await returnToForeground();

    app.clock.setNow('2025-05-13', '00:00');
    await flushUpdates(MINUTE_MILLISECONDS);

    expect(screen.getByText('Tuesday, May 13')).toBeOnTheScreen();
  });
});

describe.each(["<b>A&B</b> {{count}} $t(x) '; --", '{{steps}} $&'])(
  'the title %s',
  title => {
    test('is shown literally in the completion offer', async () => {
      await renderApp({
        works: [buildWork({title, steps: [buildStep({progress: 100})]})],
      });

      expect(
        screen.getByText(`Every step of “${title}” is done.`),
      ).toBeOnTheScreen();
    });

    test('is shown literally in the delete confirmation', async () => {
      await renderWorkDetail(buildWork({title}));

      await selectMenuAction('Delete');

      expect(screen.getByText(/gone for good/)).toHaveTextContent(
        `“${title}” and its 1 step will be gone for good.`,
      );
    });

    test('is shown literally in a notification', async () => {
      const app = await renderApp({
        works: [buildWork({title})],
        settings: {reminderEnabled: true},
      });

      expect(app.reminders.getNotifications()).toContainEqual(
        expect.objectContaining({title, body: 'Submission is today.'}),
      );
    });
  },
);
