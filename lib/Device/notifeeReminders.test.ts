import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {lightColors} from '../../styles/tokens';
import {
  notifeeReminders,
  registerReminderBackgroundHandler,
} from './notifeeReminders';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AndroidStyle: {BIGTEXT: 1},
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  TriggerType: {TIMESTAMP: 0},
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const NOW = Date.UTC(2025, 4, 1);

const buildReminder = (overrides = {}) => ({
  id: 'daily',
  timestamp: NOW + 60_000,
  title: 'Today',
  body: '2 steps',
  ...overrides,
});

const listCreatedNotifications = () =>
  notifee.createTriggerNotification.mock.calls.map(
    ([notification]) => notification,
  );

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({now: NOW});
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'denied'],
  ])('reads %s as %s without prompting', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await notifeeReminders.getPermission()).toBe(expected);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test('returns the answer to the prompt', async () => {
    notifee.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });

    expect(await notifeeReminders.requestPermission()).toBe('granted');
  });

  test('is denied while the Android channel is blocked', async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
    notifee.isChannelBlocked.mockImplementation(async id => id === 'reminders');

    expect(await notifeeReminders.getPermission()).toBe('denied');
  });
});

describe('schedule', () => {
  test.each(['cancelTriggerNotifications', 'createChannel'])(
    'calls %s before it creates a trigger',
    async methodName => {
      await notifeeReminders.schedule([buildReminder()], 'Reminders');

      expect(notifee[methodName].mock.invocationCallOrder[0]).toBeLessThan(
        notifee.createTriggerNotification.mock.invocationCallOrder[0],
      );
    },
  );

  test('creates the channel with its translated name and a sound', async () => {
    await notifeeReminders.schedule([buildReminder()], 'リマインダー');

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'reminders',
      name: 'リマインダー',
      sound: 'default',
    });
  });

  test('uses an inexact alarm that fires while the phone is idle', async () => {
    await notifeeReminders.schedule(
      [buildReminder({timestamp: NOW + 5000})],
      'Reminders',
    );

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.anything(),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: NOW + 5000,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  });

  test('continues after a timestamp passes during scheduling', async () => {
    notifee.createTriggerNotification.mockImplementationOnce(() => {
      jest.setSystemTime(NOW + 1);
      throw new Error("'trigger.timestamp' date must be in the future.");
    });

    await notifeeReminders.schedule(
      [
        buildReminder({id: 'passing', timestamp: NOW + 1}),
        buildReminder({id: 'later', timestamp: NOW + 60_000}),
      ],
      'Reminders',
    );

    expect(listCreatedNotifications().map(({id}) => id)).toContain('later');
  });

  test('rejects when a future reminder cannot be scheduled', async () => {
    notifee.createTriggerNotification.mockRejectedValue(
      new Error('alarm limit reached'),
    );

    await expect(
      notifeeReminders.schedule([buildReminder()], 'Reminders'),
    ).rejects.toThrow('alarm limit reached');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('builds an expandable notification that opens the app', async () => {
    await notifeeReminders.schedule(
      [buildReminder({body: '2 steps'})],
      'Reminders',
    );

    expect(listCreatedNotifications()[0].android).toEqual({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: '2 steps'},
      sound: 'default',
    });
  });

  test('converts every text to HTML', async () => {
    const text = '<b>A&B</b>\n🌻';
    const expected = '&lt;b&gt;A&amp;B&lt;/b&gt;<br>🌻';

    await notifeeReminders.schedule(
      [buildReminder({title: text, body: text})],
      'Reminders',
    );

    expect(listCreatedNotifications()).toMatchObject([
      {title: expected, body: expected, android: {style: {text: expected}}},
    ]);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('builds a plain text notification with a sound', async () => {
    const content = {id: 'daily', title: '<b>A&B</b>', body: '1 < 2'};

    await notifeeReminders.schedule([buildReminder(content)], 'Reminders');

    expect(listCreatedNotifications()).toEqual([
      {...content, ios: {sound: 'default'}},
    ]);
  });
});

test('cancelAll removes scheduled and delivered notifications', async () => {
  await notifeeReminders.cancelAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

test('registers a background handler that resolves', async () => {
  registerReminderBackgroundHandler();

  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await expect(handleEvent()).resolves.toBeUndefined();
});
