import {INITIAL_RECORDS} from '../../lib/Domain/defaults';
import type {Records} from '../../lib/Domain/entities';
import {findById, removeById, upsertById} from '../../lib/Domain/lists';
import type {Database} from '../../lib/Interfaces/Repositories';
import {createWriteControl} from './writeControl';

/** In-memory repositories. The contract suite keeps them equal to the SQL ones. */
export const createFakeDatabase = (
  initialRecords: Records = INITIAL_RECORDS,
) => {
  const {startWrite, ...writeControl} = createWriteControl();
  let records = initialRecords;

  const commitChanges = async (getChanges: () => Partial<Records>) => {
    await startWrite();
    records = {...records, ...getChanges()};
  };

  const database: Database = {
    workRepo: {
      loadAll: async () => records.works,
      save: ({work, workingHours}) =>
        commitChanges(() => ({
          works: upsertById(records.works, work),
          notes: records.notes.map(note =>
            note.workId === work.id && !findById(work.steps, note.stepId)
              ? {...note, stepId: null}
              : note,
          ),
          workingHours: workingHours ?? records.workingHours,
        })),
      delete: workId =>
        commitChanges(() => ({
          works: removeById(records.works, workId),
          notes: records.notes.filter(note => note.workId !== workId),
        })),
    },
    templateRepo: {
      loadAll: async () => records.templates,
      save: template =>
        commitChanges(() => ({
          templates: upsertById(records.templates, template),
        })),
      delete: templateId =>
        commitChanges(() => ({
          templates: removeById(records.templates, templateId),
          works: records.works.map(work =>
            work.templateId === templateId ? {...work, templateId: null} : work,
          ),
        })),
    },
    noteRepo: {
      loadAll: async () => records.notes,
      save: note =>
        commitChanges(() => ({notes: upsertById(records.notes, note)})),
      delete: noteId =>
        commitChanges(() => ({notes: removeById(records.notes, noteId)})),
    },
    workingHoursRepo: {
      load: async () => records.workingHours,
      save: workingHours => commitChanges(() => ({workingHours})),
    },
    replaceAll: newRecords => commitChanges(() => newRecords),
    close: jest.fn(),
  };
  return {...database, ...writeControl, getRecords: () => records};
};
