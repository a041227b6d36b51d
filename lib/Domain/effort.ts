import type {Estimate, Step, TemplateStep, Work} from './entities';
import {ESTIMATE_BOUNDS} from './limits';
import {clampNumber, sumNumbers} from './numbers';

export const MINUTES_PER_WEIGHT_DAY = 120;

export const getEstimate = (step: TemplateStep): Estimate =>
  step.estimate ?? {
    unit: 'total',
    minutes: step.weightDays * MINUTES_PER_WEIGHT_DAY,
  };

export const hasPageEstimate = (step: TemplateStep): boolean =>
  step.estimate?.unit === 'page';

/** Returns the page count if `step` is tracked page by page, otherwise null. */
export const getTrackedPageCount = (work: Work, step: Step): number | null =>
  work.planningMode === 'hours' && hasPageEstimate(step)
    ? work.pageCount
    : null;

export const getTotalMinutes = (
  step: TemplateStep,
  pageCount: number | null,
): number =>
  getEstimate(step).minutes * (hasPageEstimate(step) ? (pageCount ?? 0) : 1);

/** Returns the same effort in the other unit. */
export const convertEstimateUnit = (
  {unit, minutes}: Estimate,
  pageCount: number,
): Estimate =>
  unit === 'page'
    ? {
        unit: 'total',
        minutes: clampNumber(minutes * pageCount, ESTIMATE_BOUNDS.total),
      }
    : {
        unit: 'page',
        minutes: clampNumber(
          Math.round(minutes / pageCount),
          ESTIMATE_BOUNDS.page,
        ),
      };

/** The step's size relative to the other steps of `work`. */
export const getStepWeight = (
  work: Pick<Work, 'planningMode' | 'pageCount'>,
  step: TemplateStep,
): number =>
  work.planningMode === 'hours'
    ? getTotalMinutes(step, work.pageCount)
    : step.weightDays;

export const getRemainingMinutes = (work: Work, step: Step): number => {
  const {minutes} = getEstimate(step);
  const pageCount = getTrackedPageCount(work, step);
  return pageCount === null
    ? Math.ceil((minutes * (100 - step.progress)) / 100)
    : minutes * (pageCount - step.finishedPages.length);
};

export const sumRemainingMinutes = (
  work: Work,
  steps: Step[] = work.steps,
): number => sumNumbers(steps.map(step => getRemainingMinutes(work, step)));

export const getRemainingDays = (step: Step): number =>
  Math.ceil((step.weightDays * (100 - step.progress)) / 100);

export const sumWeightDays = (steps: TemplateStep[]): number =>
  sumNumbers(steps.map(step => step.weightDays));
