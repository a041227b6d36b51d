import {countDaysBetween, countDaysInRange, type CalendarDate} from './dates';
import {getStepWeight} from './effort';
import type {Step, Work} from './entities';
import {BOUNDS} from './limits';
import {clampNumber, sumNumbers} from './numbers';

export type StepState = 'done' | 'overdue' | 'today' | 'upcoming';

export const isStepDone = (step: Step): boolean => step.progress === 100;

export const listOpenSteps = (work: Work): Step[] =>
  work.steps.filter(step => !isStepDone(step));

export const areAllStepsDone = (work: Work): boolean =>
  work.steps.every(isStepDone);

export const isWorkActive = (work: Work): boolean => work.status === 'active';

export const getStepState = (step: Step, today: CalendarDate): StepState => {
  if (isStepDone(step)) {
    return 'done';
  }
  if (step.endDate < today) {
    return 'overdue';
  }
  return step.startDate > today ? 'upcoming' : 'today';
};

const calculateWeightedMean = (
  work: Work,
  getValue: (step: Step) => number,
): number => {
  const weights = work.steps.map(step => getStepWeight(work, step));
  const weightedValues = work.steps.map(
    (step, index) => getValue(step) * weights[index],
  );
  return sumNumbers(weightedValues) / sumNumbers(weights);
};

/** Rounding never reports 100 while a step is open. */
export const calculateWorkProgress = (work: Work): number =>
  areAllStepsDone(work)
    ? 100
    : Math.min(
        99,
        Math.round(calculateWeightedMean(work, step => step.progress)),
      );

// Today has not elapsed, so a step that starts today expects 0.
const calculateExpectedProgress = (step: Step, today: CalendarDate): number =>
  clampNumber(
    (countDaysBetween(step.startDate, today) * 100) / countDaysInRange(step),
    BOUNDS.progress,
  );

/** Returns expected minus actual progress, in unrounded points. */
export const calculateProgressLag = (work: Work, today: CalendarDate): number =>
  calculateWeightedMean(
    work,
    step => calculateExpectedProgress(step, today) - step.progress,
  );
