import type {
  Note,
  NoteDraft,
  Records,
  Settings,
  Template,
  Work,
  WorkingHours,
} from '../Domain/entities';

export interface WorkChange {
  work: Work;
  /** The stored version, or null for a new work. Only the difference is written. */
  previousWork: Work | null;
  /** Saved in the same transaction as `work`. */
  workingHours?: WorkingHours;
}

export interface WorkRepo {
  loadAll(): Promise<Work[]>;
  /** The notes of a removed step stay on the work. */
  save(change: WorkChange): Promise<void>;
  /** Also deletes the work's steps, deadlines and notes. */
  delete(workId: string): Promise<void>;
}

export interface TemplateRepo {
  loadAll(): Promise<Template[]>;
  save(template: Template): Promise<void>;
  /** Sets `templateId` to null on the works made from the template. */
  delete(templateId: string): Promise<void>;
}

export interface NoteRepo {
  loadAll(): Promise<Note[]>;
  save(note: Note): Promise<void>;
  delete(noteId: string): Promise<void>;
}

export interface WorkingHoursRepo {
  load(): Promise<WorkingHours>;
  save(workingHours: WorkingHours): Promise<void>;
}

/** Every write method, here and on the repositories, is one transaction. */
export interface Database {
  workRepo: WorkRepo;
  templateRepo: TemplateRepo;
  noteRepo: NoteRepo;
  workingHoursRepo: WorkingHoursRepo;
  replaceAll(records: Records): Promise<void>;
  close(): void;
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `schemaVersion ${schemaVersion} exceeds supported version ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

export interface SettingsRepo {
  /** Resolves to null when nothing is stored; rejects an unreadable value. */
  load(): Promise<Settings | null>;
  save(settings: Settings): Promise<void>;
}

export interface DraftRepo {
  load(): Promise<NoteDraft | null>;
  save(draft: NoteDraft | null): Promise<void>;
}
