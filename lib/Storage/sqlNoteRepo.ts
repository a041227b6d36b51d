import type {Note} from '../Domain/entities';
import type {NoteRepo} from '../Interfaces/Repositories';
import type {SqlDriver, SqlStatement} from '../Interfaces/SqlDriver';
import {buildDelete, buildUpsert} from './statements';

export const buildNoteStatement = (note: Note): SqlStatement =>
  buildUpsert('notes', {...note});

export const createSqlNoteRepo = (driver: SqlDriver): NoteRepo => ({
  loadAll: () =>
    driver.query<Note>(
      'SELECT id, workId, stepId, text, createdAt, updatedAt FROM notes ORDER BY sequence',
    ),
  save: note => driver.executeBatch([buildNoteStatement(note)]),
  delete: id => driver.executeBatch([buildDelete('notes', {id})]),
});
