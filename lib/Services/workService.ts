import {setDeadlines} from '../Domain/deadlines';
import type {Deadline, StepOutline, Work, WorkStatus} from '../Domain/entities';
import {findById, removeById} from '../Domain/lists';
import {finishAllSteps} from '../Domain/stepProgress';
import {normalizeLine} from '../Domain/text';
import {
  applyStepOutlines,
  applyWorkEdit,
  buildNewWork,
  type NewWorkInput,
  type WorkEdit,
} from '../Domain/workEditing';
import type {ServiceContext} from './serviceContext';
import {commitWorkChange, updateWork, type WorkUpdate} from './workWriter';

export interface WorkService {
  createWork(input: NewWorkInput): Promise<Work>;
  editWork(workId: string, edit: WorkEdit): Promise<WorkUpdate>;
  editSteps(workId: string, outlines: StepOutline[]): Promise<WorkUpdate>;
  editDeadlines(workId: string, deadlines: Deadline[]): Promise<WorkUpdate>;
  /** `completed` also finishes every step. */
  setWorkStatus(workId: string, status: WorkStatus): Promise<WorkUpdate>;
  deleteWork(workId: string): Promise<void>;
}

export const createWorkService = (context: ServiceContext): WorkService => {
  const {store, database, clock, createId, enqueueWrite} = context;
  return {
    createWork: input =>
      enqueueWrite(async () => {
        const state = store.getState();
        const work = buildNewWork(
          {
            ...input,
            // The template can be deleted while the wizard is open.
            templateId: findById(state.templates, input.templateId)?.id ?? null,
            steps: input.steps.map(step => ({...step, id: createId()})),
          },
          {id: createId(), createdAt: clock.getNow().toISOString()},
          state,
        );
        await commitWorkChange(context, {work, previousWork: null});
        return work;
      }),

    editWork: (workId, edit) =>
      updateWork(context, workId, (work, now) =>
        applyWorkEdit(work, edit, now),
      ),

    editSteps: (workId, outlines) =>
      updateWork(context, workId, (work, now) =>
        applyStepOutlines(work, outlines, now),
      ),

    editDeadlines: (workId, deadlines) =>
      updateWork(context, workId, work =>
        setDeadlines(
          work,
          deadlines.map(deadline => ({
            ...deadline,
            name: normalizeLine(deadline.name),
          })),
        ),
      ),

    setWorkStatus: (workId, status) =>
      updateWork(context, workId, (work, now) => ({
        ...work,
        status,
        steps: status === 'completed' ? finishAllSteps(work, now) : work.steps,
      })),

    deleteWork: workId =>
      enqueueWrite(async () => {
        await database.workRepo.delete(workId);
        store.setState(({works, notes}) => ({
          works: removeById(works, workId),
          notes: notes.filter(note => note.workId !== workId),
        }));
      }),
  };
};
