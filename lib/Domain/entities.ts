import type {CalendarDate, DateRange, TimeOfDay, Timestamp} from './dates';

export const CATEGORIES = [
  'fanBook',
  'comic',
  'illustration',
  'goods',
  'other',
] as const;
export const COLOR_IDS = ['blue', 'pink', 'teal', 'violet', 'orange'] as const;
export const ESTIMATE_UNITS = ['page', 'total'] as const;
export const LANGUAGES = ['ja', 'en'] as const;
export const PLANNING_MODES = ['days', 'hours'] as const;
export const SCHEDULE_FITS = ['normal', 'compressed', 'overlapping'] as const;
export const WORK_STATUSES = ['active', 'completed', 'archived'] as const;

export type Category = (typeof CATEGORIES)[number];
export type ColorId = (typeof COLOR_IDS)[number];
export type EstimateUnit = (typeof ESTIMATE_UNITS)[number];
export type Language = (typeof LANGUAGES)[number];
export type PlanningMode = (typeof PLANNING_MODES)[number];
export type ScheduleFit = (typeof SCHEDULE_FITS)[number];
export type WorkStatus = (typeof WORK_STATUSES)[number];

export type MascotTrigger =
  'noWork' | 'onTrack' | 'dueToday' | 'behind' | 'stepDone' | 'workDone';

export interface Estimate {
  unit: EstimateUnit;
  minutes: number;
}

export interface TemplateStep {
  name: string;
  weightDays: number;
  /** Null derives a total estimate from `weightDays`. */
  estimate: Estimate | null;
}

/** The part of a step that the step list editors change. */
export interface StepOutline extends TemplateStep {
  id: string;
}

export interface Template {
  id: string;
  name: string;
  builtIn: boolean;
  steps: TemplateStep[];
  createdAt: Timestamp;
}

export interface FinishedPage {
  pageNumber: number;
  date: CalendarDate;
}

export interface Step extends StepOutline, DateRange {
  progress: number;
  doneAt: Timestamp | null;
  /** Sorted by `pageNumber`. */
  finishedPages: FinishedPage[];
  /** The progress before the first change on `date`; it fixes that day's targets. */
  morningProgress: {date: CalendarDate; progress: number} | null;
}

export interface Deadline {
  id: string;
  name: string;
  date: CalendarDate;
  time: TimeOfDay | null;
  /** The target's `date` equals the work's `submissionDate`. */
  isTarget: boolean;
}

export interface Work {
  id: string;
  title: string;
  category: Category;
  colorId: ColorId;
  status: WorkStatus;
  startDate: CalendarDate;
  submissionDate: CalendarDate;
  eventDate: CalendarDate | null;
  bufferDays: number;
  templateId: string | null;
  scheduleFit: ScheduleFit;
  planningMode: PlanningMode;
  pageCount: number | null;
  /** In production order. */
  steps: Step[];
  /** Sorted by date and time. A non-empty list has exactly one target. */
  deadlines: Deadline[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface WorkStep {
  work: Work;
  step: Step;
}

export interface Note {
  id: string;
  workId: string;
  stepId: string | null;
  text: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The note editor's content. A new note gets its `id` when the editor opens. */
export type NoteDraft = Pick<Note, 'id' | 'workId' | 'stepId' | 'text'>;

/** Minutes added to each ordinary working day in the range. */
export interface ExtraTime extends DateRange {
  id: string;
  minutes: number;
}

export interface WorkingHours {
  /** Index 0 is Sunday. */
  weekdayMinutes: number[];
  /** Overrides for single dates; 0 is a day off. */
  specialDayMinutes: Record<CalendarDate, number>;
  extraTimes: ExtraTime[];
}

/** The database content. Each list is in creation order. */
export interface Records {
  works: Work[];
  notes: Note[];
  templates: Template[];
  workingHours: WorkingHours;
}

/** What planning depends on besides the work being planned. */
export interface PlanningContext {
  works: Work[];
  workingHours: WorkingHours;
  today: CalendarDate;
}

export interface Settings {
  mascotEnabled: boolean;
  language: Language;
  reminderEnabled: boolean;
  reminderTime: TimeOfDay;
  reminderOffered: boolean;
}
