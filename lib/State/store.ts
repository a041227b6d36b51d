import {createStore, type StoreApi} from 'zustand/vanilla';
import type {CalendarDate} from '../Domain/dates';
import type {Records, Settings} from '../Domain/entities';
import type {ReminderPermission} from '../Interfaces/Reminders';

/** The records and settings here are always committed ones. */
export interface StoreState extends Records {
  settings: Settings;
  today: CalendarDate;
  /** Null until the first check finishes. */
  reminderPermission: ReminderPermission | null;
  hasReminderFailure: boolean;
}

export type Store = StoreApi<StoreState>;

export const createAppStore = (
  records: Records,
  settings: Settings,
  today: CalendarDate,
): Store =>
  createStore<StoreState>(() => ({
    ...records,
    settings,
    today,
    reminderPermission: null,
    hasReminderFailure: false,
  }));
