import type {CalendarDate} from './dates';
import type {PlanningContext, Work} from './entities';
import {createHourPlans, type HourPlan} from './hourPlans';
import {
  areAllStepsDone,
  calculateProgressLag,
  getStepState,
  isWorkActive,
} from './progress';

const MAX_PROGRESS_LAG = 15;
/** Floating-point error can push a lag of exactly `MAX_PROGRESS_LAG` above it. */
const LAG_TOLERANCE = 1e-9;

export type WorkHealth =
  | 'completed'
  | 'archived'
  | 'allStepsDone'
  | 'pastDeadline'
  | 'behind'
  | 'onTrack';

export interface BehindWork {
  work: Work;
  /** Always 0 in day mode. */
  shortfallMinutes: number;
}

const isBehind = (
  {work, shortfallMinutes}: BehindWork,
  today: CalendarDate,
): boolean =>
  shortfallMinutes > 0 ||
  work.steps.some(step => getStepState(step, today) === 'overdue') ||
  calculateProgressLag(work, today) > MAX_PROGRESS_LAG + LAG_TOLERANCE;

export const listBehindWorks = (
  context: PlanningContext,
  hourPlans: HourPlan[] = createHourPlans(context),
): BehindWork[] => {
  const shortfalls = new Map(
    hourPlans.map(plan => [plan.work, plan.shortfallMinutes]),
  );
  return context.works
    .filter(isWorkActive)
    .map(work => ({work, shortfallMinutes: shortfalls.get(work) ?? 0}))
    .filter(candidate => isBehind(candidate, context.today));
};

export const getWorkHealth = (
  work: Work,
  shortfallMinutes: number,
  today: CalendarDate,
): WorkHealth => {
  if (work.status !== 'active') {
    return work.status;
  }
  if (areAllStepsDone(work)) {
    return 'allStepsDone';
  }
  if (work.submissionDate < today) {
    return 'pastDeadline';
  }
  return isBehind({work, shortfallMinutes}, today) ? 'behind' : 'onTrack';
};
