import type {CalendarDate} from '../../lib/Domain/dates';
import type {Work} from '../../lib/Domain/entities';
import {BOUNDS, MAX_LENGTH} from '../../lib/Domain/limits';
import {
  hasErrors,
  validateInteger,
  validateText,
  validateWorkDates,
  type FieldError,
  type WorkDateErrors,
  type WorkDates,
} from '../../lib/Domain/validation';
import {needsPageCount, type WorkInput} from '../../lib/Domain/workEditing';

export type WorkFormValues = Omit<WorkInput, 'submissionDate'> & WorkDates;

export interface WorkFormErrors {
  title: FieldError | null;
  dates: WorkDateErrors;
  pageCount: FieldError | null;
}

/** The props of the sections that the wizard and Edit work share. */
export interface WorkSectionProps {
  values: WorkFormValues;
  errors: WorkFormErrors;
  onChange: (changes: Partial<WorkInput>) => void;
}

/** `storedWork` is null for a new work. */
export const validateWorkForm = (
  values: WorkFormValues,
  today: CalendarDate,
  storedWork: Work | null,
): WorkFormErrors => ({
  title: validateText(values.title, MAX_LENGTH.workTitle),
  dates: validateWorkDates(values, today, storedWork),
  pageCount: needsPageCount(values)
    ? validateInteger(values.pageCount, BOUNDS.pageCount)
    : null,
});

export const isWorkFormValid = ({
  dates,
  ...otherErrors
}: WorkFormErrors): boolean => !hasErrors({...dates, ...otherErrors});
