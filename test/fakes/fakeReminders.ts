import type {
  ReminderNotification,
  ReminderPermission,
} from '../../lib/Interfaces/Reminders';

export const createFakeReminders = (initialPermission: ReminderPermission) => {
  let permission = initialPermission;
  let notifications: ReminderNotification[] = [];
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    schedule: jest.fn(async (newNotifications: ReminderNotification[]) => {
      notifications = newNotifications;
    }),
    cancelAll: jest.fn(async () => {
      notifications = [];
    }),
    setPermission(newPermission: ReminderPermission) {
      permission = newPermission;
    },
    getNotifications: () => notifications,
  };
};
