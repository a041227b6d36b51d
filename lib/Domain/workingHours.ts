import {getWeekday, isDateInRange, type CalendarDate} from './dates';
import type {ExtraTime, WorkingHours} from './entities';
import {BOUNDS} from './limits';
import {removeById} from './lists';

export const DEFAULT_WORKING_HOURS: WorkingHours = {
  weekdayMinutes: [300, 120, 120, 120, 120, 120, 300],
  specialDayMinutes: {},
  extraTimes: [],
};

/** Extra time changes neither a special day nor a weekday without hours. */
export const getAvailableMinutes = (
  {weekdayMinutes, specialDayMinutes, extraTimes}: WorkingHours,
  date: CalendarDate,
): number => {
  if (date in specialDayMinutes) {
    return specialDayMinutes[date];
  }
  let minutes = weekdayMinutes[getWeekday(date)];
  for (const extraTime of extraTimes) {
    if (minutes > 0 && isDateInRange(date, extraTime)) {
      minutes += extraTime.minutes;
    }
  }
  return Math.min(minutes, BOUNDS.dailyMinutes.max);
};

export const isDayOff = (
  workingHours: WorkingHours,
  date: CalendarDate,
): boolean => getAvailableMinutes(workingHours, date) === 0;

export const hasWorkingWeekday = (weekdayMinutes: number[]): boolean =>
  weekdayMinutes.some(minutes => minutes > 0);

export const setWeekdayMinutes = (
  workingHours: WorkingHours,
  weekday: number,
  minutes: number,
): WorkingHours => ({
  ...workingHours,
  weekdayMinutes: workingHours.weekdayMinutes.map((storedMinutes, index) =>
    index === weekday ? minutes : storedMinutes,
  ),
});

export const setSpecialDay = (
  workingHours: WorkingHours,
  date: CalendarDate,
  minutes: number,
): WorkingHours => ({
  ...workingHours,
  specialDayMinutes: {...workingHours.specialDayMinutes, [date]: minutes},
});

export const removeSpecialDay = (
  workingHours: WorkingHours,
  date: CalendarDate,
): WorkingHours => {
  const specialDayMinutes = {...workingHours.specialDayMinutes};
  delete specialDayMinutes[date];
  return {...workingHours, specialDayMinutes};
};

export const addExtraTime = (
  workingHours: WorkingHours,
  extraTime: ExtraTime,
): WorkingHours => ({
  ...workingHours,
  extraTimes: [...workingHours.extraTimes, extraTime],
});

export const removeExtraTime = (
  workingHours: WorkingHours,
  extraTimeId: string,
): WorkingHours => ({
  ...workingHours,
  extraTimes: removeById(workingHours.extraTimes, extraTimeId),
});
