import {
  addDays,
  getEarlierDate,
  getLaterDate,
  type CalendarDate,
} from './dates';
import {
  getEstimate,
  getRemainingMinutes,
  hasPageEstimate,
  sumRemainingMinutes,
} from './effort';
import type {PlanningContext, Step} from './entities';
import {createHourPlans, usesWorkingHours, type HourPlan} from './hourPlans';
import {sumMinutesInRange} from './hourSchedule';
import {clampNumber} from './numbers';

export interface DailyTarget {
  minutes: number;
  /** Null for a step with a total estimate. */
  pageCount: number | null;
}

export const countPagesFinishedOn = (step: Step, date: CalendarDate): number =>
  step.finishedPages.filter(page => page.date === date).length;

const getMorningStep = (step: Step, today: CalendarDate): Step => ({
  ...step,
  progress:
    step.morningProgress?.date === today
      ? step.morningProgress.progress
      : step.progress,
  finishedPages: step.finishedPages.filter(page => page.date !== today),
});

/** The minutes that `laterSteps` need on the days after today that they share with `step`. */
const calculateSharedMinutes = (
  {work, getFreeMinutes}: HourPlan,
  step: Step,
  laterSteps: Step[],
  today: CalendarDate,
): number => {
  const neighbours = laterSteps.filter(
    other => other.startDate <= step.endDate,
  );
  if (neighbours.length === 0) {
    return 0;
  }
  const firstDate = neighbours
    .map(other => other.startDate)
    .reduce(getEarlierDate);
  const lastDate = neighbours.map(other => other.endDate).reduce(getLaterDate);
  const sharedRange = {
    startDate: getLaterDate(addDays(today, 1), firstDate),
    endDate: step.endDate,
  };
  const exclusiveRange = {
    startDate: addDays(step.endDate, 1),
    endDate: lastDate,
  };
  return clampNumber(
    sumRemainingMinutes(work, neighbours) -
      sumMinutesInRange(exclusiveRange, getFreeMinutes),
    {min: 0, max: sumMinutesInRange(sharedRange, getFreeMinutes)},
  );
};

const spreadEffort = (
  step: Step,
  effortMinutes: number,
  todayMinutes: number,
  laterMinutes: number,
): DailyTarget => {
  // Dividing by at least effortMinutes caps the share at todayMinutes.
  const shareMinutes =
    (effortMinutes * todayMinutes) /
    Math.max(effortMinutes, todayMinutes + laterMinutes);
  if (!hasPageEstimate(step)) {
    return {minutes: Math.ceil(shareMinutes), pageCount: null};
  }
  const minutesPerPage = getEstimate(step).minutes;
  const pageCount = Math.ceil(shareMinutes / minutesPerPage);
  return {minutes: pageCount * minutesPerPage, pageCount};
};

/**
 * Returns today's target by step id, for each hour-mode step that was on the
 * Today list this morning. Progress logged today does not change the result.
 */
export const calculateDailyTargets = (
  context: PlanningContext,
): Map<string, DailyTarget> => {
  const {today} = context;
  const morningWorks = context.works.filter(usesWorkingHours).map(work => ({
    ...work,
    steps: work.steps.map(step => getMorningStep(step, today)),
  }));
  const targets = new Map<string, DailyTarget>();
  let usedMinutes = 0;

  // The newest work goes first: its free minutes already exclude what every
  // earlier work needs today, so no work loses minutes that it depends on.
  for (const plan of createHourPlans({
    ...context,
    works: morningWorks,
  }).reverse()) {
    const {work, getFreeMinutes} = plan;
    const openSteps = work.steps.filter(
      step => getRemainingMinutes(work, step) > 0,
    );
    for (const [index, step] of openSteps.entries()) {
      if (step.startDate > today) {
        continue;
      }
      const todayMinutes = getFreeMinutes(today) - usedMinutes;
      const laterRange = {startDate: addDays(today, 1), endDate: step.endDate};
      const laterMinutes =
        sumMinutesInRange(laterRange, getFreeMinutes) -
        calculateSharedMinutes(plan, step, openSteps.slice(index + 1), today);
      const effortMinutes = getRemainingMinutes(work, step);
      const target = spreadEffort(
        step,
        effortMinutes,
        todayMinutes,
        laterMinutes,
      );
      targets.set(step.id, target);
      usedMinutes += Math.min(todayMinutes, target.minutes);
    }
  }
  return targets;
};
