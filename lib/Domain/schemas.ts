import * as z from 'zod';
import {isCalendarDate, isDateInRange, type DateRange} from './dates';
import {hasPageEstimate} from './effort';
import {
  CATEGORIES,
  COLOR_IDS,
  ESTIMATE_UNITS,
  LANGUAGES,
  PLANNING_MODES,
  SCHEDULE_FITS,
  WORK_STATUSES,
  type Note,
  type NoteDraft,
  type Settings,
  type Template,
  type Work,
  type WorkingHours,
} from './entities';
import {
  BOUNDS,
  ESTIMATE_BOUNDS,
  MAX_LENGTH,
  SUPPORTED_DATES,
  type Bounds,
} from './limits';
import {isBuiltInTemplateId} from './templates';
import {normalizeLine, normalizeMultilineText} from './text';
import {validateInteger, validateText} from './validation';
import {needsPageCount} from './workEditing';
import {hasWorkingWeekday} from './workingHours';

// The services check each record against these schemas before a write, and
// restore checks each record of a file, so whatever is stored can be restored.

/** Marks the issues that are about a date or the order of two dates. */
export const INVALID_DATE_MESSAGE = 'Invalid date';

const createIntegerSchema = ({min, max}: Bounds): z.ZodType<number> =>
  z.int().min(min).max(max);

const createTextSchema = (
  maxLength: number,
  normalizeText: (text: string) => string = normalizeLine,
): z.ZodType<string> =>
  z
    .string()
    .overwrite(normalizeText)
    .refine(
      text => !validateText(text, maxLength),
      `Expected 1 to ${maxLength} graphemes`,
    );

const createStepListSchema = <Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> =>
  z.array(itemSchema).min(BOUNDS.stepCount.min).max(BOUNDS.stepCount.max);

const isOrderedRange = ({startDate, endDate}: DateRange): boolean =>
  startDate <= endDate;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.iso.datetime({
  offset: true,
  error: INVALID_DATE_MESSAGE,
});
const dateSchema = z
  .string()
  .refine(
    text => isCalendarDate(text) && isDateInRange(text, SUPPORTED_DATES),
    INVALID_DATE_MESSAGE,
  );
const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const progressSchema = createIntegerSchema(BOUNDS.progress);
const dailyMinutesSchema = createIntegerSchema(BOUNDS.dailyMinutes);

const templateStepSchema = z.object({
  name: createTextSchema(MAX_LENGTH.stepName),
  weightDays: createIntegerSchema(BOUNDS.weightDays),
  estimate: z
    .object({unit: z.enum(ESTIMATE_UNITS), minutes: z.number()})
    .refine(
      ({unit, minutes}) => !validateInteger(minutes, ESTIMATE_BOUNDS[unit]),
      'minutes is out of range for unit',
    )
    .nullable(),
});

export const templateSchema: z.ZodType<Template> = z
  .object({
    id: idSchema,
    name: createTextSchema(MAX_LENGTH.templateName),
    builtIn: z.boolean(),
    steps: createStepListSchema(templateStepSchema),
    createdAt: timestampSchema,
  })
  .refine(
    ({id, builtIn}) => builtIn === isBuiltInTemplateId(id),
    'builtIn does not match id',
  );

export const stepSchema = templateStepSchema
  .extend({
    id: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    progress: progressSchema,
    doneAt: timestampSchema.nullable(),
    finishedPages: z.array(
      z.object({
        pageNumber: createIntegerSchema(BOUNDS.pageCount),
        date: dateSchema,
      }),
    ),
    morningProgress: z
      .object({date: dateSchema, progress: progressSchema})
      .nullable(),
  })
  .refine(isOrderedRange, {error: INVALID_DATE_MESSAGE, path: ['endDate']})
  .refine(
    ({progress, doneAt}) => (progress === 100) === (doneAt !== null),
    'doneAt must be set exactly when progress is 100',
  );

const deadlineSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_LENGTH.deadlineName),
  date: dateSchema,
  time: timeSchema.nullable(),
  isTarget: z.boolean(),
});

const hasValidEventDate = ({
  eventDate,
  submissionDate,
  deadlines,
}: Work): boolean =>
  eventDate === null ||
  (submissionDate <= eventDate &&
    deadlines.every(({date}) => date <= eventDate));

const hasValidTarget = ({deadlines, submissionDate}: Work): boolean => {
  const targets = deadlines.filter(deadline => deadline.isTarget);
  return (
    deadlines.length === 0 ||
    (targets.length === 1 && targets[0].date === submissionDate)
  );
};

const hasValidPages = ({steps, pageCount}: Work): boolean =>
  steps.every(step =>
    step.finishedPages.every(
      ({pageNumber}, index, pages) =>
        hasPageEstimate(step) &&
        pageNumber <= (pageCount ?? 0) &&
        (index === 0 || pageNumber > pages[index - 1].pageNumber),
    ),
  );

export const workSchema: z.ZodType<Work> = z
  .object({
    id: idSchema,
    title: createTextSchema(MAX_LENGTH.workTitle),
    category: z.enum(CATEGORIES),
    colorId: z.enum(COLOR_IDS),
    status: z.enum(WORK_STATUSES),
    startDate: dateSchema,
    submissionDate: dateSchema,
    eventDate: dateSchema.nullable(),
    bufferDays: createIntegerSchema(BOUNDS.bufferDays),
    templateId: idSchema.nullable(),
    scheduleFit: z.enum(SCHEDULE_FITS),
    planningMode: z.enum(PLANNING_MODES),
    pageCount: createIntegerSchema(BOUNDS.pageCount).nullable(),
    steps: createStepListSchema(stepSchema),
    deadlines: z.array(deadlineSchema).max(BOUNDS.deadlineCount.max),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(work => work.startDate <= work.submissionDate, {
    error: INVALID_DATE_MESSAGE,
    path: ['startDate'],
  })
  .refine(hasValidEventDate, {error: INVALID_DATE_MESSAGE, path: ['eventDate']})
  .refine(hasValidTarget, 'deadlines must have one target, on submissionDate')
  .refine(
    work => work.pageCount !== null || !needsPageCount(work),
    'pageCount is required for per-page steps',
  )
  .refine(
    hasValidPages,
    'finishedPages must be ascending and within pageCount',
  );

export const noteSchema: z.ZodType<Note> = z.object({
  id: idSchema,
  workId: idSchema,
  stepId: idSchema.nullable(),
  text: createTextSchema(MAX_LENGTH.note, normalizeMultilineText),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const noteDraftSchema: z.ZodType<NoteDraft> = z.object({
  id: idSchema,
  workId: idSchema,
  stepId: idSchema.nullable(),
  text: z.string(),
});

export const workingHoursSchema: z.ZodType<WorkingHours> = z.object({
  weekdayMinutes: z
    .array(dailyMinutesSchema)
    .length(7)
    .refine(hasWorkingWeekday, 'At least one weekday must be above 0'),
  specialDayMinutes: z.record(dateSchema, dailyMinutesSchema, {
    error: issue =>
      issue.code === 'invalid_key' ? INVALID_DATE_MESSAGE : undefined,
  }),
  extraTimes: z.array(
    z
      .object({
        id: idSchema,
        startDate: dateSchema,
        endDate: dateSchema,
        minutes: dailyMinutesSchema,
      })
      .refine(isOrderedRange, {error: INVALID_DATE_MESSAGE, path: ['endDate']}),
  ),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  mascotEnabled: z.boolean(),
  language: z.enum(LANGUAGES),
  reminderEnabled: z.boolean(),
  reminderTime: timeSchema,
  reminderOffered: z.boolean(),
});
