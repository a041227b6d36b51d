import type {NoteDraft} from '../Domain/entities';
import {findById, removeById, requireById, upsertById} from '../Domain/lists';
import {noteSchema} from '../Domain/schemas';
import type {ServiceContext} from './serviceContext';

export interface NoteService {
  /** Creates the note, or replaces the one that has the same `id`. */
  saveNote(draft: NoteDraft): Promise<void>;
  deleteNote(noteId: string): Promise<void>;
  /** Stores the editor's content for the next launch; null clears it. */
  saveNoteDraft(draft: NoteDraft | null): Promise<void>;
}

export const createNoteService = ({
  store,
  database,
  draftRepo,
  clock,
  enqueueWrite,
}: ServiceContext): NoteService => ({
  saveNote: draft =>
    enqueueWrite(async () => {
      const {works, notes} = store.getState();
      // The step can be deleted while the editor is open.
      const {steps} = requireById(works, draft.workId);
      const stepId = findById(steps, draft.stepId)?.id ?? null;
      const updatedAt = clock.getNow().toISOString();
      const createdAt = findById(notes, draft.id)?.createdAt ?? updatedAt;
      const note = noteSchema.parse({...draft, stepId, createdAt, updatedAt});
      await database.noteRepo.save(note);
      store.setState({notes: upsertById(notes, note)});
    }),

  deleteNote: noteId =>
    enqueueWrite(async () => {
      await database.noteRepo.delete(noteId);
      store.setState(({notes}) => ({notes: removeById(notes, noteId)}));
    }),

  saveNoteDraft: draft => enqueueWrite(() => draftRepo.save(draft)),
});
