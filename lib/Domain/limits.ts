/** Both ends are inclusive. */
export interface Bounds {
  min: number;
  max: number;
}

/** Maximum text lengths, in graphemes. */
export const MAX_LENGTH = {
  workTitle: 60,
  templateName: 40,
  stepName: 30,
  deadlineName: 30,
  note: 2000,
} as const;

export const BOUNDS = {
  bufferDays: {min: 0, max: 14},
  weightDays: {min: 1, max: 60},
  stepCount: {min: 1, max: 20},
  deadlineCount: {min: 0, max: 5},
  pageCount: {min: 1, max: 500},
  progress: {min: 0, max: 100},
  dailyMinutes: {min: 0, max: 960},
} as const;

export const ESTIMATE_BOUNDS = {
  page: {min: 1, max: 50 * 60},
  total: {min: 1, max: 999 * 60},
} as const;

/** Bounds the number of days that planning iterates over. */
export const SUPPORTED_DATES = {
  startDate: '2000-01-01',
  endDate: '2099-12-31',
} as const;

export const MAX_BACKUP_MEGABYTES = 50;
