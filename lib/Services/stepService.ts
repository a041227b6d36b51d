import type {DateRange} from '../Domain/dates';
import {getEstimate} from '../Domain/effort';
import type {Step, Work} from '../Domain/entities';
import {removeById, requireById, upsertById} from '../Domain/lists';
import {applyProgressChange, type ProgressChange} from '../Domain/stepProgress';
import {applyStepOutlines} from '../Domain/workEditing';
import type {ServiceContext} from './serviceContext';
import {updateWork, type WorkUpdate} from './workWriter';

export interface StepKey {
  workId: string;
  stepId: string;
}

export interface StepService {
  changeProgress(key: StepKey, change: ProgressChange): Promise<WorkUpdate>;
  setStepDates(key: StepKey, range: DateRange): Promise<WorkUpdate>;
  updateEstimate(
    key: StepKey,
    updateMinutes: (minutes: number) => number,
  ): Promise<WorkUpdate>;
  deleteStep(key: StepKey): Promise<WorkUpdate>;
}

export const createStepService = (context: ServiceContext): StepService => {
  const updateStep = (
    {workId, stepId}: StepKey,
    transformStep: (step: Step, work: Work, now: Date) => Step,
  ): Promise<WorkUpdate> =>
    updateWork(context, workId, (work, now) => {
      const step = transformStep(requireById(work.steps, stepId), work, now);
      return {...work, steps: upsertById(work.steps, step)};
    });

  return {
    changeProgress: (key, change) =>
      updateStep(key, (step, work, now) =>
        applyProgressChange(work, step, change, now),
      ),

    setStepDates: (key, {startDate, endDate}) =>
      updateStep(key, step => ({...step, startDate, endDate})),

    updateEstimate: (key, updateMinutes) =>
      updateStep(key, step => {
        const {unit, minutes} = getEstimate(step);
        return {...step, estimate: {unit, minutes: updateMinutes(minutes)}};
      }),

    deleteStep: ({workId, stepId}) =>
      updateWork(context, workId, (work, now) =>
        applyStepOutlines(work, removeById(work.steps, stepId), now),
      ),
  };
};
