import type {Work} from '../Domain/entities';
import {requireById, upsertById} from '../Domain/lists';
import {workSchema} from '../Domain/schemas';
import type {WorkChange} from '../Interfaces/Repositories';
import type {StoreState} from '../State/store';
import type {ServiceContext} from './serviceContext';

export interface WorkUpdate {
  previousWork: Work;
  work: Work;
}

const applyWorkChange = (
  state: StoreState,
  {work, previousWork, workingHours = state.workingHours}: WorkChange,
): Partial<StoreState> => {
  const removedStepIds = new Set<string | null>(
    previousWork?.steps.map(step => step.id),
  );
  work.steps.forEach(step => removedStepIds.delete(step.id));
  const notes =
    removedStepIds.size === 0
      ? state.notes
      : state.notes.map(note =>
          removedStepIds.has(note.stepId) ? {...note, stepId: null} : note,
        );
  return {works: upsertById(state.works, work), notes, workingHours};
};

/** Validates, commits and publishes `change`. Call it from a queued mutation. */
export const commitWorkChange = async (
  {database, store}: ServiceContext,
  change: WorkChange,
): Promise<void> => {
  workSchema.parse(change.work);
  await database.workRepo.save(change);
  store.setState(state => applyWorkChange(state, change));
};

/** Queues `transformWork`, which receives the latest committed version. */
export const updateWork = (
  context: ServiceContext,
  workId: string,
  transformWork: (work: Work, now: Date) => Work,
): Promise<WorkUpdate> =>
  context.enqueueWrite(async () => {
    const now = context.clock.getNow();
    const previousWork = requireById(context.store.getState().works, workId);
    const work = {
      ...transformWork(previousWork, now),
      updatedAt: now.toISOString(),
    };
    await commitWorkChange(context, {work, previousWork});
    return {work, previousWork};
  });
