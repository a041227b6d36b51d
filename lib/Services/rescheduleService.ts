import type {Work} from '../Domain/entities';
import {requireById} from '../Domain/lists';
import {
  applyRescheduleOption,
  revertSchedule,
  type RescheduleOption,
} from '../Domain/rescheduleOptions';
import {removeExtraTime} from '../Domain/workingHours';
import type {ServiceContext} from './serviceContext';
import {commitWorkChange} from './workWriter';

/** What `undoReschedule` needs to revert one reschedule. */
export interface RescheduleUndoState {
  previousWork: Work;
  extraTimeId: string;
}

export interface RescheduleService {
  rescheduleWork(
    workId: string,
    option: RescheduleOption,
  ): Promise<RescheduleUndoState>;
  undoReschedule(undoState: RescheduleUndoState): Promise<void>;
}

export const createRescheduleService = (
  context: ServiceContext,
): RescheduleService => {
  const {store, clock, createId, enqueueWrite} = context;
  const stampWork = (work: Work): Work => ({
    ...work,
    updatedAt: clock.getNow().toISOString(),
  });

  return {
    rescheduleWork: (workId, option) =>
      enqueueWrite(async () => {
        const state = store.getState();
        const previousWork = requireById(state.works, workId);
        const extraTimeId = createId();
        const result = applyRescheduleOption(
          previousWork,
          option,
          state,
          extraTimeId,
        );
        await commitWorkChange(context, {
          work: stampWork(result.work),
          previousWork,
          workingHours: result.context.workingHours,
        });
        return {previousWork, extraTimeId};
      }),

    undoReschedule: ({previousWork, extraTimeId}) =>
      enqueueWrite(async () => {
        const {works, workingHours} = store.getState();
        const storedWork = requireById(works, previousWork.id);
        await commitWorkChange(context, {
          work: stampWork(revertSchedule(storedWork, previousWork)),
          previousWork: storedWork,
          workingHours: removeExtraTime(workingHours, extraTimeId),
        });
      }),
  };
};
