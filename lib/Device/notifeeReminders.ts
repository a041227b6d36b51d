import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {lightColors} from '../../styles/tokens';
import type {
  ReminderNotification,
  ReminderPermission,
  Reminders,
} from '../Interfaces/Reminders';

const CHANNEL_ID = 'reminders';

const resolvePermission = async ({
  authorizationStatus,
}: NotificationSettings): Promise<ReminderPermission> => {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  // Android can block the channel while the app itself stays authorized.
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return isAuthorized && !isChannelBlocked ? 'granted' : 'denied';
};

const convertToHtml = (text: string): string =>
  text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');

const buildNotification = ({
  id,
  title,
  body,
}: ReminderNotification): Notification => {
  if (Platform.OS === 'ios') {
    return {id, title, body, ios: {sound: 'default'}};
  }
  // On Android, notifee parses every text as HTML.
  return {
    id,
    title: convertToHtml(title),
    body: convertToHtml(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: convertToHtml(body)},
      // Android 7 has no channels and reads the sound from the notification.
      sound: 'default',
    },
  };
};

const createTrigger = async (reminder: ReminderNotification): Promise<void> => {
  try {
    await notifee.createTriggerNotification(buildNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.timestamp,
      // Exact alarms need a permission that Android 14 denies by default.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  } catch (error) {
    // notifee throws on a timestamp that has passed since the list was built.
    // That reminder is obsolete, and the rest must still be scheduled.
    if (reminder.timestamp > Date.now()) {
      throw error;
    }
  }
};

export const notifeeReminders: Reminders = {
  async getPermission() {
    return resolvePermission(await notifee.getNotificationSettings());
  },

  async requestPermission() {
    return resolvePermission(await notifee.requestPermission());
  },

  async schedule(notifications, channelName) {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      sound: 'default',
    });
    for (const notification of notifications) {
      await createTrigger(notification);
    }
  },

  async cancelAll() {
    // Delivered notifications are removed too, since they show work titles.
    await notifee.cancelAllNotifications();
  },
};

/**
 * Call once, outside React. notifee warns on every background event that has
 * no handler; a press only opens the app, so the handler has nothing to do.
 */
export const registerReminderBackgroundHandler = (): void => {
  notifee.onBackgroundEvent(async () => {});
};
