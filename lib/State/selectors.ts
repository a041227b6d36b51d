import {calculateDailyTargets, type DailyTarget} from '../Domain/dailyTargets';
import {compareDates} from '../Domain/dates';
import type {
  MascotTrigger,
  PlanningContext,
  Work,
  WorkStep,
} from '../Domain/entities';
import {
  createHourPlans,
  needsEarlierStart,
  usesWorkingHours,
} from '../Domain/hourPlans';
import {getMascotTrigger} from '../Domain/mascot';
import {sumNumbers} from '../Domain/numbers';
import {areAllStepsDone, isWorkActive} from '../Domain/progress';
import {
  findNextStep,
  listTodaySteps,
  sortBySubmissionDate,
} from '../Domain/todayList';
import {listBehindWorks, type BehindWork} from '../Domain/workHealth';
import {getAvailableMinutes} from '../Domain/workingHours';

export interface TodayOverview {
  /** By submission date. */
  activeWorks: Work[];
  /** By submission date. */
  behindWorks: BehindWork[];
  /** The works that are behind, then those that need an earlier start. */
  worksToReschedule: Work[];
  /** Active works whose steps are all done. */
  finishedWorks: Work[];
  todaySteps: WorkStep[];
  /** Set only when `todaySteps` is empty. */
  nextStep: WorkStep | undefined;
  mascotTrigger: MascotTrigger;
  targetsByStepId: Map<string, DailyTarget>;
  plannedMinutes: number;
  /** Null when no active work is planned by hours. */
  availableMinutes: number | null;
}

export const selectPlanningContext = ({
  works,
  workingHours,
  today,
}: PlanningContext): PlanningContext => ({works, workingHours, today});

export const selectTodayOverview = ({
  works,
  workingHours,
  today,
}: PlanningContext): TodayOverview => {
  const activeWorks = works.filter(isWorkActive);
  const context = {works: activeWorks, workingHours, today};
  const hourPlans = createHourPlans(context);
  const behindWorks = listBehindWorks(context, hourPlans).sort(
    (first, second) =>
      compareDates(first.work.submissionDate, second.work.submissionDate),
  );
  const todaySteps = listTodaySteps(activeWorks, today);
  const targetsByStepId = calculateDailyTargets(context);
  return {
    activeWorks: sortBySubmissionDate(activeWorks),
    behindWorks,
    worksToReschedule: [
      ...new Set(
        [...behindWorks, ...hourPlans.filter(needsEarlierStart)].map(
          ({work}) => work,
        ),
      ),
    ],
    finishedWorks: activeWorks.filter(areAllStepsDone),
    todaySteps,
    nextStep:
      todaySteps.length === 0 ? findNextStep(activeWorks, today) : undefined,
    mascotTrigger: getMascotTrigger(activeWorks, behindWorks.length > 0, today),
    targetsByStepId,
    plannedMinutes: sumNumbers(
      [...targetsByStepId.values()].map(target => target.minutes),
    ),
    availableMinutes: activeWorks.some(usesWorkingHours)
      ? getAvailableMinutes(workingHours, today)
      : null,
  };
};
