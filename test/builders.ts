import {INITIAL_RECORDS} from '../lib/Domain/defaults';
import type {
  Deadline,
  FinishedPage,
  Note,
  PlanningContext,
  Records,
  Step,
  Template,
  Work,
} from '../lib/Domain/entities';
import {listPageNumbers} from '../lib/Domain/stepProgress';

/** A Thursday. */
export const TODAY = '2025-05-01';
export const TIMESTAMP = '2025-04-30T12:00:00.000Z';

let recordCount = 0;
const createId = (prefix: string) => `${prefix}-${++recordCount}`;

export const buildStep = (overrides: Partial<Step> = {}): Step => ({
  id: createId('step'),
  name: 'Line art',
  weightDays: 10,
  estimate: null,
  startDate: '2025-05-01',
  endDate: '2025-05-10',
  progress: 0,
  doneAt: overrides.progress === 100 ? TIMESTAMP : null,
  finishedPages: [],
  morningProgress: null,
  ...overrides,
});

/** Pages 1 to `pageCount`. */
export const buildFinishedPages = (
  pageCount: number,
  date = '2025-04-30',
): FinishedPage[] =>
  listPageNumbers(pageCount).map(pageNumber => ({pageNumber, date}));

export const buildWork = (overrides: Partial<Work> = {}): Work => ({
  id: createId('work'),
  title: 'Starlight Post Office',
  category: 'fanBook',
  colorId: 'blue',
  status: 'active',
  startDate: '2025-05-01',
  submissionDate: '2025-06-10',
  eventDate: null,
  bufferDays: 2,
  templateId: null,
  scheduleFit: 'normal',
  planningMode: 'days',
  pageCount: null,
  steps: [buildStep()],
  deadlines: [],
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildDeadline = (overrides: Partial<Deadline> = {}): Deadline => ({
  id: createId('deadline'),
  name: 'Regular',
  date: '2025-06-10',
  time: null,
  isTarget: false,
  ...overrides,
});

export const buildNote = (
  overrides: Partial<Note> & Pick<Note, 'workId'>,
): Note => ({
  id: createId('note'),
  stepId: null,
  text: 'Matte cover, 50 copies.',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildTemplate = (overrides: Partial<Template> = {}): Template => ({
  id: createId('template'),
  name: 'Copy book',
  builtIn: false,
  steps: [
    {name: 'Plot', weightDays: 2, estimate: null},
    {name: 'Drawing', weightDays: 8, estimate: {unit: 'page', minutes: 120}},
  ],
  createdAt: TIMESTAMP,
  ...overrides,
});

/** `overrides.templates` follow the built-in templates. */
export const buildRecords = (overrides: Partial<Records> = {}): Records => ({
  ...INITIAL_RECORDS,
  ...overrides,
  templates: [...INITIAL_RECORDS.templates, ...(overrides.templates ?? [])],
});

export const buildContext = (
  overrides: Partial<PlanningContext> = {},
): PlanningContext => ({
  works: [],
  workingHours: INITIAL_RECORDS.workingHours,
  today: TODAY,
  ...overrides,
});
