export type ReminderPermission = 'granted' | 'denied';

export interface ReminderNotification {
  id: string;
  /** Delivery time in milliseconds since the epoch. */
  timestamp: number;
  /** Plain text; it can contain the user's own words. */
  title: string;
  /** Plain text; it can contain the user's own words. */
  body: string;
}

export interface Reminders {
  /** Never prompts. A permission that was never requested is `denied`. */
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /**
   * Replaces every scheduled notification. `channelName` labels them in
   * Android's system settings.
   */
  schedule(
    notifications: ReminderNotification[],
    channelName: string,
  ): Promise<void>;
  cancelAll(): Promise<void>;
}
