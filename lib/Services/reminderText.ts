import type {TFunction} from 'i18next';
import type {
  DailyReminder,
  Reminder,
  SubmissionReminder,
} from '../Domain/reminders';
import type {ReminderNotification} from '../Interfaces/Reminders';

const describeDailyReminder = (
  {timestamp, stepCount, pageCount}: DailyReminder,
  t: TFunction,
): ReminderNotification => {
  const steps = t('units.steps', {count: stepCount});
  const pages = t('units.pages', {count: pageCount});
  return {
    id: `daily-${timestamp}`,
    timestamp,
    title: t('reminders.dailyTitle'),
    body:
      pageCount > 0
        ? t('reminders.dailyWithPages', {steps, pages})
        : t('reminders.daily', {steps}),
  };
};

const describeDueDay = (daysLeft: number, t: TFunction): string => {
  if (daysLeft === 0) {
    return t('reminders.dueToday');
  }
  return daysLeft === 1
    ? t('reminders.dueTomorrow')
    : t('reminders.dueIn', {days: daysLeft});
};

const describeSubmissionReminder = (
  {timestamp, work, daysLeft, cutoffTime}: SubmissionReminder,
  t: TFunction,
): ReminderNotification => {
  const due = describeDueDay(daysLeft, t);
  return {
    id: `submission-${work.id}-${daysLeft}`,
    timestamp,
    title: work.title,
    body:
      cutoffTime === null
        ? due
        : t('reminders.withCutoff', {due, time: cutoffTime}),
  };
};

export const describeReminder = (
  reminder: Reminder,
  t: TFunction,
): ReminderNotification =>
  reminder.type === 'daily'
    ? describeDailyReminder(reminder, t)
    : describeSubmissionReminder(reminder, t);
