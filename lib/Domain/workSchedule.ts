import {countDaysInRange, getLaterDate, type CalendarDate} from './dates';
import {getRemainingDays, getRemainingMinutes} from './effort';
import type {PlanningContext, Work} from './entities';
import {createHourPlan} from './hourPlans';
import {createHourSchedule} from './hourSchedule';
import {upsertById} from './lists';
import {sumNumbers} from './numbers';
import {
  areAllStepsDone,
  isStepDone,
  isWorkActive,
  listOpenSteps,
} from './progress';
import {
  createSchedule,
  getRemainingWindow,
  getWorkingWindow,
  type Schedule,
} from './schedule';

/** What does not fit: days in day mode, minutes in hour mode. */
export interface Shortfall {
  unit: 'days' | 'minutes';
  amount: number;
}

const createWorkSchedule = (
  work: Work,
  startDate: CalendarDate,
  context: PlanningContext,
): Schedule => {
  const openSteps = listOpenSteps(work);
  const {submissionDate, bufferDays} = work;
  const dates = {startDate, submissionDate, bufferDays};
  return work.planningMode === 'days'
    ? createSchedule({...dates, weights: openSteps.map(getRemainingDays)})
    : createHourSchedule({
        effortMinutes: openSteps.map(step => getRemainingMinutes(work, step)),
        startDate,
        workingEndDate: getWorkingWindow(dates).endDate,
        getFreeMinutes: createHourPlan(work, context).getFreeMinutes,
      });
};

/** Generates the dates of the open steps from `startDate`, in either mode. */
export const scheduleOpenSteps = (
  work: Work,
  startDate: CalendarDate,
  context: PlanningContext,
): Work => {
  const {scheduleFit, stepRanges} = createWorkSchedule(
    work,
    startDate,
    context,
  );
  const openSteps = listOpenSteps(work);
  const steps = work.steps.map(step =>
    isStepDone(step) ? step : {...step, ...stepRanges[openSteps.indexOf(step)]},
  );
  return {...work, scheduleFit, steps};
};

export const canReschedule = (work: Work): boolean =>
  isWorkActive(work) && !areAllStepsDone(work);

/** Requires an open step and a `submissionDate` of today or later. */
export const rescheduleWork = (work: Work, context: PlanningContext): Work => {
  const {today} = context;
  if (work.submissionDate < today) {
    throw new Error(
      `submissionDate ${work.submissionDate} precedes today ${today}`,
    );
  }
  const startDate = getLaterDate(today, work.startDate);
  const scheduledWork = scheduleOpenSteps(work, startDate, context);
  const [firstStep] = listOpenSteps(scheduledWork);

  // A step under way takes the slack, so that it stays on the Today list.
  if (firstStep.progress > 0 && firstStep.startDate > startDate) {
    const steps = upsertById(scheduledWork.steps, {
      ...firstStep,
      startDate: today,
    });
    return {...scheduledWork, steps};
  }
  return scheduledWork;
};

export const calculateShortfall = (
  work: Work,
  context: PlanningContext,
): Shortfall => {
  if (work.planningMode === 'hours') {
    return {
      unit: 'minutes',
      amount: createHourPlan(work, context).shortfallMinutes,
    };
  }
  const neededDays = sumNumbers(work.steps.map(getRemainingDays));
  const availableDays = countDaysInRange(
    getRemainingWindow(work, context.today),
  );
  return {unit: 'days', amount: Math.max(0, neededDays - availableDays)};
};
