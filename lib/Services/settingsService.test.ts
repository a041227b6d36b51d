import {startTestRuntime} from '../../test/startTestRuntime';
import {setSpecialDay, setWeekdayMinutes} from '../Domain/workingHours';

test('queued setting changes are all committed', async () => {
  const {services, settingsRepo} = await startTestRuntime();

  await Promise.all([
    services.updateSettings({mascotEnabled: false}),
    services.updateSettings({reminderTime: '21:30'}),
  ]);

  expect(await settingsRepo.load()).toMatchObject({
    mascotEnabled: false,
    reminderTime: '21:30',
  });
});

test('a language change applies at once', async () => {
  const {services, i18n} = await startTestRuntime({language: 'en'});

  await services.updateSettings({language: 'ja'});

  expect(i18n.language).toBe('ja');
});

test('rejects an impossible reminder time', async () => {
  const {services} = await startTestRuntime();

  await expect(
    services.updateSettings({reminderTime: '24:00'}),
  ).rejects.toThrow('reminderTime');
});

test.each(['granted', 'denied'])(
  'enableReminders returns and publishes the %s permission',
  async permission => {
    const {services, store, reminders} = await startTestRuntime({
      permission: 'denied',
    });
    reminders.requestPermission.mockResolvedValue(permission);

    expect(await services.enableReminders()).toBe(permission);

    expect(store.getState()).toMatchObject({
      reminderPermission: permission,
      settings: {reminderEnabled: true, reminderOffered: true},
    });
  },
);

test('queued working hour changes are all committed', async () => {
  const {services, loadCommittedData} = await startTestRuntime();

  await Promise.all([
    services.updateWorkingHours(hours => setWeekdayMinutes(hours, 1, 45)),
    services.updateWorkingHours(hours => setSpecialDay(hours, '2025-05-03', 0)),
  ]);

  expect((await loadCommittedData()).workingHours).toMatchObject({
    weekdayMinutes: [300, 45, 120, 120, 120, 120, 300],
    specialDayMinutes: {'2025-05-03': 0},
  });
});

test('rejects a week without working hours', async () => {
  const {services} = await startTestRuntime();

  await expect(
    services.updateWorkingHours(hours => ({
      ...hours,
      weekdayMinutes: [0, 0, 0, 0, 0, 0, 0],
    })),
  ).rejects.toThrow('At least one weekday must be above 0');
});
