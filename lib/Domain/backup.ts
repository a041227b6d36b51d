import * as z from 'zod';
import type {Timestamp} from './dates';
import {setDeadlines} from './deadlines';
import type {Records, Settings} from './entities';
import {findById, groupByKey} from './lists';
import {
  idSchema,
  INVALID_DATE_MESSAGE,
  noteSchema,
  settingsSchema,
  stepSchema,
  templateSchema,
  timestampSchema,
  workingHoursSchema,
  workSchema,
} from './schemas';
import {BUILT_IN_TEMPLATES, listCustomTemplates} from './templates';

const APP_ID = 'shimepen';
const SCHEMA_VERSION = 1;

export interface Backup extends Records {
  exportedAt: Timestamp;
  settings: Settings;
}

export type BackupErrorReason =
  | 'tooLarge'
  | 'unreadable'
  | 'malformedJson'
  | 'otherApp'
  | 'newerVersion'
  | 'invalidDate'
  | 'invalidValue'
  | 'duplicateId'
  | 'danglingReference';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** The path or id of the offending value in the file, if there is one. */
  readonly location: string | null;

  constructor(
    reason: BackupErrorReason,
    message: string,
    location: string | null = null,
  ) {
    super(message);
    this.name = 'BackupError';
    this.reason = reason;
    this.location = location;
  }
}

export const serializeBackup = (backup: Backup): string => {
  const file = {
    app: APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: backup.exportedAt,
    works: backup.works.map(work => ({...work, steps: undefined})),
    steps: backup.works.flatMap(work =>
      work.steps.map((step, order) => ({...step, workId: work.id, order})),
    ),
    notes: backup.notes,
    templates: backup.templates.map(template => ({
      ...template,
      steps: template.steps.map((step, order) => ({...step, order})),
    })),
    workingHours: backup.workingHours,
    settings: backup.settings,
  };
  return JSON.stringify(file, null, 2);
};

const headerSchema = z.object({
  app: z.literal(APP_ID),
  schemaVersion: z.int().min(1),
});

/**
 * The fields that `nestSteps` reads. Steps are checked in full here, so that an
 * error has their path in the file. `backupSchema` checks the rest.
 */
const layoutSchema = z.looseObject({
  works: z.array(z.looseObject({id: idSchema})),
  steps: z.array(stepSchema.safeExtend({workId: idSchema, order: z.int()})),
  templates: z.array(
    z.looseObject({steps: z.array(z.looseObject({order: z.int()}))}),
  ),
});

const backupSchema: z.ZodType<Backup> = z.object({
  exportedAt: timestampSchema,
  works: z.array(workSchema),
  notes: z.array(noteSchema),
  templates: z.array(templateSchema),
  workingHours: workingHoursSchema,
  settings: settingsSchema,
});

const parseJson = (text: string): unknown => {
  try {
    // trim also removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError(
      'malformedJson',
      `Truncated or malformed JSON: ${error}`,
    );
  }
};

const checkHeader = (json: unknown): void => {
  const {data: header} = headerSchema.safeParse(json);
  if (!header) {
    throw new BackupError(
      'otherApp',
      `Expected app "${APP_ID}" and an integer schemaVersion`,
    );
  }
  if (header.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion ${header.schemaVersion} exceeds supported version ${SCHEMA_VERSION}`,
    );
  }
};

const parseWithSchema = <Output>(
  schema: z.ZodType<Output>,
  json: unknown,
): Output => {
  const result = schema.safeParse(json);
  if (result.success) {
    return result.data;
  }
  const [{message, path}] = result.error.issues;
  const location = z.core.toDotPath(path);
  const reason =
    message === INVALID_DATE_MESSAGE ? 'invalidDate' : 'invalidValue';
  throw new BackupError(reason, `${location}: ${message}`, location);
};

const indexByUniqueId = <Item extends {id: string}>(
  items: Item[],
): Map<string, Item> => {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    if (itemsById.has(item.id)) {
      throw new BackupError('duplicateId', `Duplicate id ${item.id}`, item.id);
    }
    itemsById.set(item.id, item);
  }
  return itemsById;
};

const createReferenceError = (field: string, id: string): BackupError =>
  new BackupError(
    'danglingReference',
    `${field} ${id} refers to a missing record`,
    id,
  );

const sortByOrder = <Item extends {order: number}>(items: Item[]): Item[] =>
  [...items].sort((first, second) => first.order - second.order);

const nestSteps = (file: z.infer<typeof layoutSchema>): unknown => {
  const worksById = indexByUniqueId(file.works);
  indexByUniqueId(file.steps);
  const orphanStep = file.steps.find(step => !worksById.has(step.workId));
  if (orphanStep) {
    throw createReferenceError('workId', orphanStep.workId);
  }
  const stepsByWorkId = groupByKey(
    sortByOrder(file.steps),
    step => step.workId,
  );
  return {
    ...file,
    works: file.works.map(work => ({
      ...work,
      steps: stepsByWorkId.get(work.id) ?? [],
    })),
    templates: file.templates.map(template => ({
      ...template,
      steps: sortByOrder(template.steps),
    })),
  };
};

const checkReferences = ({
  works,
  notes,
  templates,
  workingHours,
}: Records): void => {
  const worksById = indexByUniqueId(works);
  const templatesById = indexByUniqueId(templates);
  indexByUniqueId(notes);
  indexByUniqueId(works.flatMap(work => work.deadlines));
  indexByUniqueId(workingHours.extraTimes);

  for (const {templateId} of works) {
    if (templateId !== null && !templatesById.has(templateId)) {
      throw createReferenceError('templateId', templateId);
    }
  }
  for (const {workId, stepId} of notes) {
    const work = worksById.get(workId);
    if (!work) {
      throw createReferenceError('workId', workId);
    }
    if (stepId !== null && !findById(work.steps, stepId)) {
      throw createReferenceError('stepId', stepId);
    }
  }
};

/** Returns the validated content of an export, or throws a `BackupError`. */
export const parseBackup = (text: string): Backup => {
  const json = parseJson(text);
  checkHeader(json);
  const content = parseWithSchema(
    backupSchema,
    nestSteps(parseWithSchema(layoutSchema, json)),
  );
  indexByUniqueId(content.templates);
  const backup = {
    ...content,
    works: content.works.map(work => setDeadlines(work, work.deadlines)),
    // The built-in templates belong to the app version, not to the file.
    templates: [
      ...BUILT_IN_TEMPLATES,
      ...listCustomTemplates(content.templates),
    ],
  };
  checkReferences(backup);
  return backup;
};
