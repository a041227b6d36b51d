import {getLaterDate, toCalendarDate, type CalendarDate} from './dates';
import {moveSubmissionDate} from './deadlines';
import {getStepWeight, hasPageEstimate} from './effort';
import {
  COLOR_IDS,
  type ColorId,
  type PlanningContext,
  type Step,
  type StepOutline,
  type Work,
} from './entities';
import {findById} from './lists';
import {isWorkActive} from './progress';
import {getWorkingWindow} from './schedule';
import {reconcilePages} from './stepProgress';
import {normalizeLine} from './text';
import {canReschedule, scheduleOpenSteps} from './workSchedule';

export const DEFAULT_BUFFER_DAYS = 2;
export const DEFAULT_PAGE_COUNT = 24;

/** The values that the wizard and Edit work have in common. */
export type WorkInput = Pick<
  Work,
  | 'title'
  | 'category'
  | 'startDate'
  | 'submissionDate'
  | 'eventDate'
  | 'bufferDays'
  | 'planningMode'
> & {
  /** Ignored unless `needsPageCount` holds. */
  pageCount: number;
  steps: StepOutline[];
};

export type NewWorkInput = WorkInput & Pick<Work, 'templateId'>;
export type WorkEdit = WorkInput & Pick<Work, 'colorId'>;

export const needsPageCount = ({
  planningMode,
  steps,
}: Pick<WorkInput, 'planningMode' | 'steps'>): boolean =>
  planningMode === 'hours' && steps.some(hasPageEstimate);

const findLeastUsedColor = (works: Work[]): ColorId => {
  const activeWorks = works.filter(isWorkActive);
  const useCounts = COLOR_IDS.map(
    colorId => activeWorks.filter(work => work.colorId === colorId).length,
  );
  return COLOR_IDS[useCounts.indexOf(Math.min(...useCounts))];
};

/** An outline without a match in `storedSteps` becomes a new step on `date`. */
const mergeOutlines = (
  storedSteps: Step[],
  outlines: StepOutline[],
  date: CalendarDate,
): Step[] =>
  outlines.map(({id, name, weightDays, estimate}) => ({
    startDate: date,
    endDate: date,
    progress: 0,
    doneAt: null,
    finishedPages: [],
    morningProgress: null,
    ...findById(storedSteps, id),
    id,
    name: normalizeLine(name),
    weightDays,
    estimate,
  }));

export const buildNewWork = (
  input: NewWorkInput,
  {id, createdAt}: Pick<Work, 'id' | 'createdAt'>,
  context: PlanningContext,
): Work => {
  const work: Work = {
    ...input,
    id,
    title: normalizeLine(input.title),
    colorId: findLeastUsedColor(context.works),
    status: 'active',
    scheduleFit: 'normal',
    pageCount: needsPageCount(input) ? input.pageCount : null,
    steps: mergeOutlines([], input.steps, input.startDate),
    deadlines: [],
    createdAt,
    updatedAt: createdAt,
  };
  return scheduleOpenSteps(work, work.startDate, context);
};

/** Adds, changes, reorders and removes steps. Existing steps keep their dates. */
export const applyStepOutlines = (
  work: Work,
  outlines: StepOutline[],
  now: Date,
  pageCount: number | null = work.pageCount,
): Work => {
  const newStepDate = getLaterDate(
    toCalendarDate(now),
    getWorkingWindow(work).endDate,
  );
  const steps = mergeOutlines(work.steps, outlines, newStepDate);
  const editedWork = {
    ...work,
    pageCount: steps.some(hasPageEstimate) ? pageCount : null,
  };
  return {
    ...editedWork,
    steps: steps.map(step =>
      reconcilePages(editedWork, step, work.pageCount, now),
    ),
  };
};

export const applyWorkEdit = (work: Work, edit: WorkEdit, now: Date): Work => {
  const {title, submissionDate, pageCount, steps, ...otherFields} = edit;
  return applyStepOutlines(
    {
      ...moveSubmissionDate(work, submissionDate),
      ...otherFields,
      title: normalizeLine(title),
    },
    steps,
    now,
    needsPageCount(edit) ? pageCount : work.pageCount,
  );
};

const serializeScheduleInputs = (work: Work): string =>
  JSON.stringify([
    work.startDate,
    work.submissionDate,
    work.bufferDays,
    work.planningMode,
    work.steps.map(step => [step.id, getStepWeight(work, step)]),
  ]);

/** True when an edit changed a value that the step dates were generated from. */
export const shouldOfferReschedule = (
  previousWork: Work,
  work: Work,
): boolean =>
  canReschedule(work) &&
  serializeScheduleInputs(previousWork) !== serializeScheduleInputs(work);
