import type {CalendarDate} from './dates';
import {moveSubmissionDate} from './deadlines';
import type {Deadline, TemplateStep, Work} from './entities';
import {BOUNDS, MAX_LENGTH, type Bounds} from './limits';
import {isBlankText, measureTextLength} from './text';

type DateErrorCode =
  | 'submissionInPast'
  | 'eventBeforeSubmission'
  | 'eventBeforeDeadline'
  | 'startAfterSubmission'
  | 'deadlineAfterEvent'
  | 'targetBeforeStart'
  | 'endBeforeStart';

export type FieldError =
  | {code: 'required'}
  | {code: 'tooLong'; max: number}
  | {code: 'outOfRange'; min: number; max: number}
  | {code: DateErrorCode; limitDate: CalendarDate};

export interface WorkDates {
  startDate: CalendarDate;
  /** Null until the user picks one. */
  submissionDate: CalendarDate | null;
  eventDate: CalendarDate | null;
}

export type WorkDateErrors = Record<keyof WorkDates, FieldError | null>;

export const hasErrors = (errors: Record<string, FieldError | null>): boolean =>
  Object.values(errors).some(error => error !== null);

export const validateText = (text: string, max: number): FieldError | null => {
  if (isBlankText(text)) {
    return {code: 'required'};
  }
  return measureTextLength(text) > max ? {code: 'tooLong', max} : null;
};

export const validateInteger = (
  value: number,
  {min, max}: Bounds,
): FieldError | null =>
  Number.isInteger(value) && value >= min && value <= max
    ? null
    : {code: 'outOfRange', min, max};

export const validateNotBefore = (
  date: CalendarDate | null,
  limitDate: CalendarDate | null,
  code: DateErrorCode,
): FieldError | null =>
  date && limitDate && date < limitDate ? {code, limitDate} : null;

const validateNotAfter = (
  date: CalendarDate,
  limitDate: CalendarDate | null,
  code: DateErrorCode,
): FieldError | null =>
  limitDate && date > limitDate ? {code, limitDate} : null;

// An unchanged date may be in the past, so that a late work stays editable.
const validateSubmissionDate = (
  submissionDate: CalendarDate | null,
  today: CalendarDate,
  storedWork: Work | null,
): FieldError | null =>
  submissionDate === storedWork?.submissionDate
    ? null
    : validateNotBefore(submissionDate, today, 'submissionInPast');

/** `storedWork` is null for a new work. */
export const validateWorkDates = (
  {startDate, submissionDate, eventDate}: WorkDates,
  today: CalendarDate,
  storedWork: Work | null,
): WorkDateErrors => {
  const deadlines =
    storedWork && submissionDate
      ? moveSubmissionDate(storedWork, submissionDate).deadlines
      : [];
  const lastDeadlineDate = deadlines.at(-1)?.date ?? null;
  return {
    startDate: validateNotAfter(
      startDate,
      submissionDate,
      'startAfterSubmission',
    ),
    submissionDate: validateSubmissionDate(submissionDate, today, storedWork),
    eventDate:
      validateNotBefore(eventDate, submissionDate, 'eventBeforeSubmission') ??
      validateNotBefore(eventDate, lastDeadlineDate, 'eventBeforeDeadline'),
  };
};

export const validateStep = (
  step: TemplateStep,
): Record<'name' | 'weightDays', FieldError | null> => ({
  name: validateText(step.name, MAX_LENGTH.stepName),
  weightDays: validateInteger(step.weightDays, BOUNDS.weightDays),
});

export const validateDeadline = (
  {name, date, isTarget}: Deadline,
  storedWork: Work,
  today: CalendarDate,
): Record<'name' | 'date', FieldError | null> => {
  const targetError =
    validateSubmissionDate(date, today, storedWork) ??
    validateNotBefore(date, storedWork.startDate, 'targetBeforeStart');
  return {
    name: validateText(name, MAX_LENGTH.deadlineName),
    date:
      validateNotAfter(date, storedWork.eventDate, 'deadlineAfterEvent') ??
      (isTarget ? targetError : null),
  };
};
