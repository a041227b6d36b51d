import {buildDeadline, buildStep, buildWork} from '../../test/builders';
import {
  createSqliteDependencies,
  flushReminders,
  launchRuntime,
  startTestRuntime,
} from '../../test/startTestRuntime';
import {toCalendarDate, toTimeOfDay} from '../Domain/dates';

const key = {workId: 'work', stepId: 'step'};
const work = buildWork({
  id: 'work',
  title: 'Book',
  submissionDate: '2025-06-10',
  steps: [
    buildStep({id: 'step', startDate: '2025-05-01'}),
    buildStep({startDate: '2025-05-02'}),
  ],
});
const OPTIONS = {
  today: '2025-05-01',
  time: '08:00',
  works: [work],
  settings: {reminderEnabled: true, reminderTime: '09:00'},
};

const startWithReminders = (options = {}) =>
  startTestRuntime({...OPTIONS, ...options});

/** Returns "date time body" for each scheduled notification that has `title`. */
const listScheduled = ({reminders}, title) =>
  reminders
    .getNotifications()
    .filter(notification => notification.title === title)
    .map(({timestamp, body}) => {
      const dateTime = new Date(timestamp);
      return `${toCalendarDate(dateTime)} ${toTimeOfDay(dateTime)} ${body}`;
    });

const changeSettings = async ({services}, changes) => {
  await services.updateSettings(changes);
  await flushReminders();
};

const returnToForeground = async ({refreshEnvironment}) => {
  await refreshEnvironment();
  await flushReminders();
};

describe('content', () => {
  test('announces a submission three days before and on the day', async () => {
    const app = await startWithReminders();

    expect(listScheduled(app, 'Book')).toEqual([
      '2025-06-07 09:00 Submission is in 3 days.',
      '2025-06-10 09:00 Submission is today.',
    ]);
  });

  test('gives each day its own step count', async () => {
    const app = await startWithReminders();

    expect(listScheduled(app, 'To do today').slice(0, 2)).toEqual([
      '2025-05-01 09:00 You have 1 step on today’s list.',
      '2025-05-02 09:00 You have 2 steps on today’s list.',
    ]);
  });

  test('names the page target in hour mode', async () => {
    const step = buildStep({
      startDate: '2025-05-01',
      endDate: '2025-05-02',
      estimate: {unit: 'page', minutes: 60},
    });
    const app = await startWithReminders({
      works: [{...work, planningMode: 'hours', pageCount: 4, steps: [step]}],
    });

    expect(listScheduled(app, 'To do today')[0]).toContain(
      'a target of 2 pages',
    );
  });

  test.each([
    ['10:59', '2025-06-09 20:00 Submission is tomorrow. The cut-off is 10:59.'],
    ['11:00', '2025-06-10 09:00 Submission is today. The cut-off is 11:00.'],
  ])('announces a cut-off at %s as "%s"', async (time, expectedText) => {
    const deadlines = [buildDeadline({time, isTarget: true})];
    const app = await startWithReminders({works: [{...work, deadlines}]});

    expect(listScheduled(app, 'Book').at(-1)).toBe(expectedText);
  });

  test('uses the title literally', async () => {
    const title = "<b>A&B</b> {{count}} $t(x) '; --";
    const app = await startWithReminders({works: [{...work, title}]});

    expect(listScheduled(app, title)).toHaveLength(2);
  });

  test('schedules 50 notifications with distinct ids for 40 works', async () => {
    const {reminders} = await startWithReminders({
      works: Array.from({length: 40}, () => buildWork()),
    });

    const ids = reminders.getNotifications().map(({id}) => id);
    expect(ids).toHaveLength(50);
    expect(new Set(ids).size).toBe(50);
  });
});

describe('rebuilds', () => {
  test('a language change translates the text and the channel name', async () => {
    const app = await startWithReminders();

    await changeSettings(app, {language: 'ja'});

    expect(listScheduled(app, 'Book')).toContain(
      '2025-06-10 09:00 今日は入稿日です。',
    );
    expect(app.reminders.schedule).toHaveBeenLastCalledWith(
      expect.any(Array),
      'リマインダー',
    );
  });

  test.each(['completed', 'archived'])(
    'a work that is %s loses its reminders',
    async status => {
      const app = await startWithReminders({
        today: '2025-06-05',
        works: [work, buildWork({title: 'Goods'})],
      });

      await app.services.setWorkStatus('work', status);
      await flushReminders();

      expect(listScheduled(app, 'Book')).toEqual([]);
      expect(listScheduled(app, 'Goods')).toHaveLength(2);
    },
  );

  test('turning reminders off cancels them', async () => {
    const app = await startWithReminders();

    await changeSettings(app, {reminderEnabled: false});

    expect(app.reminders.getNotifications()).toEqual([]);
  });

  test('a change that leaves the list equal recreates no trigger', async () => {
    const {services, reminders} = await startWithReminders();

    await services.changeProgress(key, {type: 'set', progress: 95});
    await flushReminders();

    expect(reminders.schedule).toHaveBeenCalledTimes(1);
    expect(reminders.cancelAll).not.toHaveBeenCalled();
  });

  test('returning to the foreground drops the times that have passed', async () => {
    const app = await startWithReminders();
    app.clock.setNow('2025-06-07', '15:00');

    await returnToForeground(app);

    expect(listScheduled(app, 'Book')).toEqual([
      '2025-06-10 09:00 Submission is today.',
    ]);
  });

  test('changes during a rebuild wait for it and cause one more', async () => {
    const app = await startWithReminders();
    const {schedule} = app.reminders;
    let finishRebuild;
    schedule.mockClear();
    schedule.mockReturnValueOnce(
      new Promise(resolve => (finishRebuild = resolve)),
    );

    await changeSettings(app, {reminderTime: '10:00'});
    await changeSettings(app, {reminderTime: '11:00'});
    await changeSettings(app, {reminderTime: '12:00'});
    expect(schedule).toHaveBeenCalledTimes(1);

    finishRebuild();
    await flushReminders();
    expect(schedule).toHaveBeenCalledTimes(2);
    expect(listScheduled(app, 'Book')[0]).toContain('12:00');
  });

  test('no rebuild starts after stop', async () => {
    const app = await startWithReminders();
    await app.services.updateSettings({reminderTime: '10:00'});

    await app.stop();
    await flushReminders();

    expect(listScheduled(app, 'Book')[0]).toContain('09:00');
  });
});

describe('permission', () => {
  test('nothing is scheduled while it is denied', async () => {
    const {reminders} = await startWithReminders({permission: 'denied'});

    expect(reminders.schedule).not.toHaveBeenCalled();
  });

  test.each([
    ['denied', 'granted', 2],
    ['granted', 'denied', 0],
  ])(
    'a change from %s to %s applies on foreground',
    async (permission, newPermission, expectedCount) => {
      const app = await startWithReminders({permission});
      app.reminders.setPermission(newPermission);

      await returnToForeground(app);

      expect(listScheduled(app, 'Book')).toHaveLength(expectedCount);
    },
  );

  test('an unreadable permission is reported as a reminder failure', async () => {
    const dependencies = await createSqliteDependencies(OPTIONS);
    dependencies.reminders.getPermission.mockRejectedValue(
      new Error('Native failure'),
    );

    const {store} = await launchRuntime(dependencies);

    expect(store.getState().hasReminderFailure).toBe(true);
  });

  test('one failed read at launch does not stop the rebuilds', async () => {
    const dependencies = await createSqliteDependencies(OPTIONS);
    dependencies.reminders.getPermission.mockRejectedValueOnce(
      new Error('Native failure'),
    );
    const app = await launchRuntime(dependencies);

    await changeSettings(app, {reminderTime: '10:00'});

    expect(listScheduled(app, 'Book')).toHaveLength(2);
  });
});

describe('a failed rebuild', () => {
  let app;
  beforeEach(async () => {
    app = await startWithReminders();
    app.reminders.schedule.mockClear();
    app.reminders.schedule.mockRejectedValueOnce(new Error('Native failure'));
    await changeSettings(app, {reminderTime: '10:00'});
  });

  test('does not fail the save', async () => {
    expect((await app.settingsRepo.load()).reminderTime).toBe('10:00');
  });

  test('is reported and does not retry in a loop', async () => {
    await jest.runAllTimersAsync();

    expect(app.store.getState().hasReminderFailure).toBe(true);
    expect(app.reminders.schedule).toHaveBeenCalledTimes(1);
  });

  test('is retried on foreground', async () => {
    await returnToForeground(app);

    expect(listScheduled(app, 'Book')[0]).toContain('10:00');
    expect(app.store.getState().hasReminderFailure).toBe(false);
  });

  test('is retried by a change back to the last scheduled list', async () => {
    await changeSettings(app, {reminderTime: '09:00'});

    expect(app.reminders.schedule).toHaveBeenCalledTimes(2);
  });
});
