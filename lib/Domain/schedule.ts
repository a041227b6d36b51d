import {
  addDays,
  countDaysBetween,
  countDaysInRange,
  getLaterDate,
  type CalendarDate,
  type DateRange,
} from './dates';
import type {ScheduleFit} from './entities';
import {sumNumbers} from './numbers';

export interface ScheduleDates {
  startDate: CalendarDate;
  submissionDate: CalendarDate;
  bufferDays: number;
}

export interface Schedule {
  scheduleFit: ScheduleFit;
  stepRanges: DateRange[];
}

/** The buffer shrinks when it would end the window before `startDate`. */
export const getWorkingWindow = ({
  startDate,
  submissionDate,
  bufferDays,
}: ScheduleDates): DateRange => ({
  startDate,
  endDate: getLaterDate(startDate, addDays(submissionDate, -bufferDays)),
});

/** Returns the buffer days that fit after the working window. */
export const countBufferDays = (dates: ScheduleDates): number =>
  countDaysBetween(getWorkingWindow(dates).endDate, dates.submissionDate);

/** The working window from today on. It has no days after the submission date. */
export const getRemainingWindow = (
  {startDate, submissionDate, bufferDays}: ScheduleDates,
  today: CalendarDate,
): DateRange =>
  today > submissionDate
    ? {startDate: today, endDate: addDays(today, -1)}
    : getWorkingWindow({
        startDate: getLaterDate(today, startDate),
        submissionDate,
        bufferDays,
      });

const compressDayCounts = (
  weights: number[],
  availableDays: number,
): number[] => {
  const totalWeight = sumNumbers(weights);
  const dayCounts = weights
    .slice(0, -1)
    .map(weight =>
      Math.max(1, Math.round((weight * availableDays) / totalWeight)),
    );

  // The last step takes the remainder. While that is under one day, the step
  // that gained most from rounding (the later one on a tie) returns a day.
  while (sumNumbers(dayCounts) >= availableDays) {
    const roundingGains = dayCounts.map((dayCount, index) =>
      dayCount > 1
        ? dayCount * totalWeight - weights[index] * availableDays
        : -Infinity,
    );
    dayCounts[roundingGains.lastIndexOf(Math.max(...roundingGains))] -= 1;
  }
  return [...dayCounts, availableDays - sumNumbers(dayCounts)];
};

const layOutBackward = (
  dayCounts: number[],
  endDate: CalendarDate,
): DateRange[] =>
  dayCounts.map((dayCount, index) => {
    const stepEndDate = addDays(
      endDate,
      -sumNumbers(dayCounts.slice(index + 1)),
    );
    return {
      startDate: addDays(stepEndDate, 1 - dayCount),
      endDate: stepEndDate,
    };
  });

const layOutOverlapping = (stepCount: number, window: DateRange): DateRange[] =>
  Array.from({length: stepCount}, (_, index) => {
    const offset =
      Math.ceil(((index + 1) * countDaysInRange(window)) / stepCount) - 1;
    const date = addDays(window.startDate, offset);
    return {startDate: date, endDate: date};
  });

/** Lays out one range per entry of `weights`, ending on the working end. */
export const createSchedule = ({
  weights,
  ...dates
}: ScheduleDates & {weights: number[]}): Schedule => {
  const window = getWorkingWindow(dates);
  const availableDays = countDaysInRange(window);

  if (availableDays >= sumNumbers(weights)) {
    return {
      scheduleFit: 'normal',
      stepRanges: layOutBackward(weights, window.endDate),
    };
  }
  if (availableDays >= weights.length) {
    const dayCounts = compressDayCounts(weights, availableDays);
    return {
      scheduleFit: 'compressed',
      stepRanges: layOutBackward(dayCounts, window.endDate),
    };
  }
  return {
    scheduleFit: 'overlapping',
    stepRanges: layOutOverlapping(weights.length, window),
  };
};
