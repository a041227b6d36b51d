import {calculateDailyTargets} from './dailyTargets';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  toLocalDateTime,
  toMinuteOfDay,
  type CalendarDate,
  type TimeOfDay,
} from './dates';
import {findTargetDeadline} from './deadlines';
import type {PlanningContext, Work} from './entities';
import {sumNumbers} from './numbers';
import {isWorkActive} from './progress';
import {listOpenWorkSteps} from './todayList';
import {isDayOff} from './workingHours';

/** Android allows 50 pending triggers per app. */
const MAX_REMINDER_COUNT = 50;
const PRIORITY_DAILY_COUNT = 7;
/** Each page target costs one planning pass, so only the nearest days have one. */
const PAGE_TARGET_DAILY_COUNT = 2;
const ADVANCE_NOTICE_DAYS = 3;
const MIN_CUTOFF_NOTICE_MINUTES = 120;
const EVE_REMINDER_TIME = '20:00';

export interface DailyReminder {
  type: 'daily';
  timestamp: number;
  stepCount: number;
  /** The day's page target; 0 when it has none or is too far ahead. */
  pageCount: number;
}

export interface SubmissionReminder {
  type: 'submission';
  timestamp: number;
  work: Pick<Work, 'id' | 'title'>;
  daysLeft: number;
  cutoffTime: TimeOfDay | null;
}

export type Reminder = DailyReminder | SubmissionReminder;

interface ReminderContext extends PlanningContext {
  now: Date;
  reminderTime: TimeOfDay;
}

const compareTimestamps = (first: Reminder, second: Reminder): number =>
  first.timestamp - second.timestamp;

const sumPageTargets = (
  context: PlanningContext,
  date: CalendarDate,
): number => {
  const targets = calculateDailyTargets({...context, today: date});
  return sumNumbers([...targets.values()].map(target => target.pageCount ?? 0));
};

const listDailyReminders = (context: ReminderContext): DailyReminder[] => {
  const openSteps = listOpenWorkSteps(context.works);
  if (openSteps.length === 0) {
    return [];
  }
  const firstStartDate = openSteps
    .map(({step}) => step.startDate)
    .reduce(getEarlierDate);
  const reminders: DailyReminder[] = [];

  // An open step stays on the Today list from its start date on, and every
  // week has a working day, so the loop reaches MAX_REMINDER_COUNT.
  for (
    let date = getLaterDate(context.today, firstStartDate);
    reminders.length < MAX_REMINDER_COUNT;
    date = addDays(date, 1)
  ) {
    const timestamp = toLocalDateTime(date, context.reminderTime).getTime();
    const listedSteps = openSteps.filter(({step}) => step.startDate <= date);
    const isRestDay =
      isDayOff(context.workingHours, date) &&
      listedSteps.every(({work}) => work.planningMode === 'hours');
    if (timestamp > context.now.getTime() && !isRestDay) {
      const pageCount =
        reminders.length < PAGE_TARGET_DAILY_COUNT
          ? sumPageTargets(context, date)
          : 0;
      reminders.push({
        type: 'daily',
        timestamp,
        stepCount: listedSteps.length,
        pageCount,
      });
    }
  }
  return reminders;
};

const listSubmissionReminders = (
  work: Work,
  reminderTime: TimeOfDay,
): SubmissionReminder[] => {
  const cutoffTime = findTargetDeadline(work.deadlines)?.time ?? null;
  const createReminder = (
    daysLeft: number,
    time: TimeOfDay,
  ): SubmissionReminder => ({
    type: 'submission',
    timestamp: toLocalDateTime(
      addDays(work.submissionDate, -daysLeft),
      time,
    ).getTime(),
    work: {id: work.id, title: work.title},
    daysLeft,
    cutoffTime,
  });
  const isCutoffTooEarly =
    cutoffTime !== null &&
    toMinuteOfDay(cutoffTime) - toMinuteOfDay(reminderTime) <
      MIN_CUTOFF_NOTICE_MINUTES;
  return [
    createReminder(ADVANCE_NOTICE_DAYS, reminderTime),
    isCutoffTooEarly
      ? createReminder(1, EVE_REMINDER_TIME)
      : createReminder(0, reminderTime),
  ];
};

/** Returns the future reminders to schedule, in delivery order. */
export const listReminders = (context: ReminderContext): Reminder[] => {
  const dailyReminders = listDailyReminders(context);
  const submissionReminders = context.works
    .filter(isWorkActive)
    .flatMap(work => listSubmissionReminders(work, context.reminderTime))
    .filter(reminder => reminder.timestamp > context.now.getTime())
    .sort(compareTimestamps);
  const remindersByPriority = [
    ...dailyReminders.slice(0, PRIORITY_DAILY_COUNT),
    ...submissionReminders,
    ...dailyReminders.slice(PRIORITY_DAILY_COUNT),
  ];
  return remindersByPriority
    .slice(0, MAX_REMINDER_COUNT)
    .sort(compareTimestamps);
};
