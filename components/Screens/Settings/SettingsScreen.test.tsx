import {screen} from '@testing-library/react-native';
import {version} from '../../../package.json';
import {
  INITIAL_RECORDS,
  createDefaultSettings,
} from '../../../lib/Domain/defaults';
import {buildNote, buildTemplate, buildWork} from '../../../test/builders';
import {
  renderApp,
  restartApp,
  returnToForeground,
} from '../../../test/renderApp';
import {
  getButton,
  getControl,
  getHeading,
  getSharedFile,
  getToast,
  listMascotImages,
  listMessageTriggers,
  openTab,
  pickValue,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../../test/userActions';

const renderSettings = async (options = {}) => {
  const app = await renderApp({
    works: [buildWork({title: 'Book'})],
    ...options,
  });
  await openTab('Settings');
  return app;
};

describe('reminders', () => {
  const settings = {reminderEnabled: true};

  test('start off, without a permission prompt', async () => {
    const app = await renderSettings();

    expect(getControl('switch', 'Reminders')).not.toBeChecked();
    expect(app.reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('are scheduled for 09:00 when turned on', async () => {
    const app = await renderSettings({today: '2025-05-01', time: '08:00'});

    await toggleSwitch('Reminders');

    expect(app.reminders.getNotifications()[0]).toMatchObject({
      timestamp: new Date('2025-05-01T09:00').getTime(),
      body: 'You have 1 step on today’s list.',
    });
  });

  test('are cancelled when turned off', async () => {
    const app = await renderSettings({settings});

    await toggleSwitch('Reminders');

    expect(app.reminders.getNotifications()).toEqual([]);
  });

  test('move to the picked time', async () => {
    const app = await renderSettings({settings, today: '2025-05-01'});

    await pickValue(app, 'Reminder time', '21:30');

    expect(getButton('Reminder time, 21:30')).toBeOnTheScreen();
    expect(app.reminders.getNotifications()[0].timestamp).toBe(
      new Date('2025-05-01T21:30').getTime(),
    );
  });

  test('link to the system settings while permission is denied', async () => {
    const app = await renderSettings({settings, permission: 'denied'});

    await pressButton('Open system settings');

    expect(app.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('start on foreground once the user has granted permission', async () => {
    const app = await renderSettings({permission: 'denied'});
    await toggleSwitch('Reminders');

    app.reminders.setPermission('granted');
    await returnToForeground();

    expect(getControl('switch', 'Reminders')).toBeChecked();
    expect(app.reminders.getNotifications()).not.toEqual([]);
  });

  test('show as off on foreground once permission is revoked', async () => {
    const app = await renderSettings({settings});

    app.reminders.setPermission('denied');
    await returnToForeground();

    expect(
      screen.getByText('Off — allow in system settings'),
    ).toBeOnTheScreen();
  });

  test('report a scheduling failure until Retry succeeds', async () => {
    const app = await renderSettings();
    app.reminders.schedule.mockRejectedValueOnce(
      new Error('Injected scheduling failure'),
    );

    await toggleSwitch('Reminders');
    expect(screen.getByText(/reminders couldn’t be updated/)).toBeOnTheScreen();

    await pressButton('Retry');
    expect(screen.queryByText(/reminders couldn’t be updated/)).toBeNull();
  });
});

describe('the mascot switch', () => {
  test('removes the mascot from Today', async () => {
    await renderSettings();

    await toggleSwitch('Mascot');
    await openTab('Today');

    expect(listMascotImages()).toHaveLength(0);
    expect(listMessageTriggers()).toEqual([]);
  });

  test('stays on when the write fails', async () => {
    const app = await renderSettings();
    app.keyValueStore.failNextWrite();

    await toggleSwitch('Mascot');

    expect(getToast()).toHaveTextContent(/Couldn’t save/);
    expect(getControl('switch', 'Mascot')).toBeChecked();
  });
});

describe('the language', () => {
  test('applies at once to text and dates', async () => {
    await renderSettings({today: '2025-05-01'});

    await pressRadio('日本語');
    await openTab('今日');

    expect(getHeading('今日やること')).toBeOnTheScreen();
    expect(screen.getByText('5月1日（木）')).toBeOnTheScreen();
  });

  test('applies to the scheduled reminders', async () => {
    const app = await renderSettings({settings: {reminderEnabled: true}});

    await pressRadio('日本語');

    expect(app.reminders.getNotifications()[0].title).toBe('今日やること');
  });

  test('overrides the phone’s language after a restart', async () => {
    const app = await renderSettings({language: 'en'});
    await pressRadio('日本語');

    await restartApp(app);

    expect(getHeading('今日')).toBeOnTheScreen();
  });
});

describe('Export all data', () => {
  test('shares one JSON file with a schemaVersion', async () => {
    const app = await renderSettings();

    await pressButton('Export all data');

    const {mimeType, content} = getSharedFile(app);
    expect(mimeType).toBe('application/json');
    expect(JSON.parse(content)).toMatchObject({
      schemaVersion: 1,
      works: [{title: 'Book'}],
    });
  });

  test('shows an error and opens no sheet when the file write fails', async () => {
    const app = await renderSettings();
    app.files.failNextWrite();

    await pressButton('Export all data');

    expect(getToast()).toHaveTextContent(/Couldn’t export/);
    expect(app.share.sharedFiles).toEqual([]);
  });
});

describe('Delete all data', () => {
  test('leaves only what a fresh install has', async () => {
    const work = buildWork();
    const app = await renderSettings({
      works: [work],
      notes: [buildNote({workId: work.id})],
      templates: [buildTemplate()],
      settings: {reminderEnabled: true, mascotEnabled: false},
    });
    await pressButton('Export all data');

    await pressButton('Delete all data');
    await pressButton('Delete');

    expect(app.database.getRecords()).toEqual(INITIAL_RECORDS);
    expect(await app.settingsRepo.load()).toEqual(createDefaultSettings('en'));
    expect(app.reminders.getNotifications()).toEqual([]);
    expect(app.files.contentsByPath.size).toBe(0);
    await openTab('Today');
    expect(getButton('Create your first work')).toBeOnTheScreen();
  });

  test('deletes nothing when it is cancelled', async () => {
    const app = await renderSettings();

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(app.database.getWriteCount()).toBe(0);
  });

  test('keeps the works and the settings when the write fails', async () => {
    const app = await renderSettings({settings: {mascotEnabled: false}});
    app.database.failNextWrite();

    await pressButton('Delete all data');
    await pressButton('Delete');
    expect(getToast()).toHaveTextContent(/Couldn’t delete/);

    await restartApp(app);
    expect(getButton(/^Book, 0%/)).toBeOnTheScreen();
    expect(listMascotImages()).toHaveLength(0);
  });
});

describe('about the app', () => {
  test('shows the version', async () => {
    await renderSettings();

    expect(screen.getByText(`Shimepen ${version}`)).toBeOnTheScreen();
  });

  test.each([
    ['Privacy', /backup.* may include Shimepen’s data/],
    ['Restore from an export', /Open it with Shimepen/],
  ])('opens %s', async (rowName, expectedText) => {
    await renderSettings();

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the licence text of a library', async () => {
    await renderSettings();

    await pressButton('Licences');
    await pressButton('zustand');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
