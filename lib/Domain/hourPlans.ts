import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isDateInRange,
  type CalendarDate,
} from './dates';
import {sumRemainingMinutes} from './effort';
import type {PlanningContext, Work} from './entities';
import {
  allocateBackward,
  sumMinutesInRange,
  type Allocation,
  type GetMinutes,
} from './hourSchedule';
import {isWorkActive, listOpenSteps} from './progress';
import {getRemainingWindow, type ScheduleDates} from './schedule';
import {getAvailableMinutes} from './workingHours';

export const FORECAST_HORIZON_YEARS = 5;

/** Where a work's remaining effort goes. It ignores the stored step dates. */
export interface HourPlan extends Allocation {
  work: Work;
  /** The available minutes that earlier-created works leave. */
  getFreeMinutes: GetMinutes;
}

export const usesWorkingHours = (work: Work): boolean =>
  isWorkActive(work) && work.planningMode === 'hours';

const allocateWorks = (
  works: Work[],
  {workingHours, today}: PlanningContext,
): HourPlan[] => {
  const freeMinutes = new Map<CalendarDate, number>();
  return works.map(work => {
    // The copy keeps this plan's view fixed while later works take minutes.
    const freeMinutesBefore = new Map(freeMinutes);
    const getFreeMinutes: GetMinutes = date =>
      freeMinutesBefore.get(date) ?? getAvailableMinutes(workingHours, date);
    const allocation = allocateBackward(
      sumRemainingMinutes(work),
      getRemainingWindow(work, today),
      getFreeMinutes,
    );
    allocation.minutesByDate.forEach((minutes, date) =>
      freeMinutes.set(date, getFreeMinutes(date) - minutes),
    );
    return {...allocation, work, getFreeMinutes};
  });
};

/** Returns one plan per active hour-mode work, in creation order. */
export const createHourPlans = (context: PlanningContext): HourPlan[] =>
  allocateWorks(context.works.filter(usesWorkingHours), context);

// A work that is not stored yet comes after every stored work.
const listEarlierWorks = (work: Work, works: Work[]): Work[] => {
  const index = works.findIndex(other => other.id === work.id);
  return (index === -1 ? works : works.slice(0, index)).filter(
    usesWorkingHours,
  );
};

/** `work` can be new or an unsaved version of a stored work. */
export const createHourPlan = (
  work: Work,
  context: PlanningContext,
): HourPlan => {
  const earlierWorks = listEarlierWorks(work, context.works);
  return allocateWorks([...earlierWorks, work], context)[earlierWorks.length];
};

/** Returns the works that take minutes inside the remaining window of `work`. */
export const listCompetingWorks = (
  work: Work,
  context: PlanningContext,
): Work[] => {
  const window = getRemainingWindow(work, context.today);
  return allocateWorks(listEarlierWorks(work, context.works), context)
    .filter(plan =>
      [...plan.minutesByDate.keys()].some(date => isDateInRange(date, window)),
    )
    .map(plan => plan.work);
};

/** Returns the shortfall that the plan's work would have with other `dates`. */
export const calculateShortfallMinutes = (
  {work, getFreeMinutes}: HourPlan,
  dates: ScheduleDates,
  today: CalendarDate,
): number =>
  allocateBackward(
    sumRemainingMinutes(work),
    getRemainingWindow(dates, today),
    getFreeMinutes,
  ).shortfallMinutes;

/** Returns null when the finish is more than `FORECAST_HORIZON_YEARS` away. */
export const forecastFinishDate = (
  {work, getFreeMinutes}: HourPlan,
  today: CalendarDate,
): CalendarDate | null => {
  const firstDate = getLaterDate(today, work.startDate);
  let remainingMinutes = sumRemainingMinutes(work);
  for (let offset = 0; offset < FORECAST_HORIZON_YEARS * 366; offset++) {
    const date = addDays(firstDate, offset);
    remainingMinutes -= getFreeMinutes(date);
    if (remainingMinutes <= 0) {
      return date;
    }
  }
  return null;
};

/** Returns the first day that the remaining effort needs. */
export const getLatestStartDate = (plan: HourPlan): CalendarDate | undefined =>
  [...plan.minutesByDate.keys()].at(-1);

/** True when waiting for the first open step's start date would cause a shortfall. */
export const needsEarlierStart = (plan: HourPlan): boolean => {
  const latestStartDate = getLatestStartDate(plan);
  return (
    latestStartDate !== undefined &&
    listOpenSteps(plan.work).every(step => step.startDate > latestStartDate)
  );
};

/** True when the stored dates hold fewer free minutes than the open steps need. */
export const hasUnworkableDates = (
  {work, getFreeMinutes}: HourPlan,
  today: CalendarDate,
): boolean => {
  const openSteps = listOpenSteps(work);
  return openSteps.some(({endDate}) => {
    const dueSteps = openSteps.filter(step => step.endDate <= endDate);
    const firstDate = dueSteps
      .map(step => step.startDate)
      .reduce(getEarlierDate);
    const range = {startDate: getLaterDate(today, firstDate), endDate};
    return (
      sumRemainingMinutes(work, dueSteps) >
      sumMinutesInRange(range, getFreeMinutes)
    );
  });
};
