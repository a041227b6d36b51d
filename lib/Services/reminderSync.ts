import type {i18n as I18n} from 'i18next';
import pLimit from 'p-limit';
import {listReminders} from '../Domain/reminders';
import {describeReminder} from './reminderText';
import type {ServiceContext} from './serviceContext';

/**
 * Keeps the scheduled notifications in step with the store, and returns the
 * function that stops it. A failure sets `hasReminderFailure` and is retried
 * after the next change.
 */
export const startReminderSync = (
  {store, reminders, clock}: ServiceContext,
  i18n: I18n,
): (() => void) => {
  const enqueueRebuild = pLimit(1);
  let scheduledJson: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const rebuildReminders = async (): Promise<void> => {
    const state = store.getState();
    const {reminderEnabled, reminderTime, language} = state.settings;
    // reminderPermission is null while its first check is pending or has failed.
    const canNotify =
      reminderEnabled &&
      (state.reminderPermission ?? (await reminders.getPermission())) ===
        'granted';
    const reminderList = canNotify
      ? listReminders({...state, reminderTime, now: clock.getNow()})
      : [];
    // Translating costs more than listing, so the lists are compared before it.
    const json = JSON.stringify(
      reminderList.map(reminder => ({...reminder, language})),
    );
    if (json === scheduledJson) {
      return;
    }
    // A failed call leaves the scheduled set unknown.
    scheduledJson = null;
    if (reminderList.length === 0) {
      await reminders.cancelAll();
    } else {
      const t = i18n.getFixedT(language);
      await reminders.schedule(
        reminderList.map(reminder => describeReminder(reminder, t)),
        t('reminders.channelName'),
      );
    }
    scheduledJson = json;
  };

  const reportResult = (hasReminderFailure: boolean): void => {
    if (hasReminderFailure !== store.getState().hasReminderFailure) {
      store.setState({hasReminderFailure});
    }
  };

  const unsubscribe = store.subscribe((state, previousState) => {
    // Reporting a result must not start another rebuild.
    if (state.hasReminderFailure !== previousState.hasReminderFailure) {
      return;
    }
    // The timer lets the screen render the change first.
    clearTimeout(timer);
    timer = setTimeout(() => {
      enqueueRebuild(rebuildReminders).then(
        () => reportResult(false),
        () => reportResult(true),
      );
    }, 0);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};
