import {
  addDays,
  toLocalDateTime,
  type CalendarDate,
  type TimeOfDay,
} from '../../lib/Domain/dates';
import {INITIAL_RECORDS} from '../../lib/Domain/defaults';
import type {
  Category,
  Language,
  Note,
  Records,
  Template,
  TemplateStep,
  Work,
  WorkStatus,
} from '../../lib/Domain/entities';
import {applyProgressChange} from '../../lib/Domain/stepProgress';
import {
  localizeTemplate,
  SUGGESTED_TEMPLATES,
} from '../../lib/Domain/templates';
import {
  buildNewWork,
  DEFAULT_BUFFER_DAYS,
  DEFAULT_PAGE_COUNT,
} from '../../lib/Domain/workEditing';
import {createI18n} from '../../locales/i18n';

/** Each offset is a number of days from today. */
export interface WorkSample {
  title: string;
  category: Category;
  startOffset: number;
  submissionOffset: number;
  eventOffset?: number;
  status?: WorkStatus;
  isPlannedByHours?: boolean;
  pageCount?: number;
  /** The default is the category's template. */
  steps?: TemplateStep[];
  /** By step index. */
  progress?: number[];
  deadlines?: {name: string; offset: number; time: TimeOfDay | null}[];
  notes?: {text: string; stepIndex?: number}[];
}

export interface Samples {
  works: WorkSample[];
  templates: Pick<Template, 'name' | 'steps'>[];
}

const buildWork = (
  sample: WorkSample,
  template: Template,
  earlierWorks: Work[],
  today: CalendarDate,
): Work => {
  const id = `work-${earlierWorks.length}`;
  const startDate = addDays(today, sample.startOffset);
  const work = buildNewWork(
    {
      title: sample.title,
      category: sample.category,
      startDate,
      submissionDate: addDays(today, sample.submissionOffset),
      eventDate:
        sample.eventOffset === undefined
          ? null
          : addDays(today, sample.eventOffset),
      bufferDays: DEFAULT_BUFFER_DAYS,
      planningMode: sample.isPlannedByHours ? 'hours' : 'days',
      pageCount: sample.pageCount ?? DEFAULT_PAGE_COUNT,
      templateId: template.id,
      steps: (sample.steps ?? template.steps).map((step, index) => ({
        ...step,
        id: `${id}-step-${index}`,
      })),
    },
    {id, createdAt: toLocalDateTime(startDate).toISOString()},
    {...INITIAL_RECORDS, works: earlierWorks, today: startDate},
  );
  const yesterday = toLocalDateTime(addDays(today, -1));
  return {
    ...work,
    status: sample.status ?? 'active',
    steps: work.steps.map((step, index) => {
      const progress =
        sample.status === 'completed' ? 100 : (sample.progress?.[index] ?? 0);
      return applyProgressChange(
        work,
        step,
        {type: 'set', progress},
        yesterday,
      );
    }),
    deadlines: (sample.deadlines ?? []).map(({name, offset, time}, index) => ({
      id: `${id}-deadline-${index}`,
      name,
      date: addDays(today, offset),
      time,
      isTarget: offset === sample.submissionOffset,
    })),
  };
};

const buildNotes = (sample: WorkSample, work: Work): Note[] =>
  (sample.notes ?? []).map(({text, stepIndex}, index) => {
    const step = stepIndex === undefined ? null : work.steps[stepIndex];
    const createdAt = toLocalDateTime((step ?? work).startDate).toISOString();
    return {
      id: `${work.id}-note-${index}`,
      workId: work.id,
      stepId: step?.id ?? null,
      text,
      createdAt,
      updatedAt: createdAt,
    };
  });

/** Plans each sample with the app's own rules, as of the sample's start date. */
export const buildRecords = (
  samples: Samples,
  today: CalendarDate,
  language: Language,
): Records => {
  const {t} = createI18n(language);
  const works: Work[] = [];
  for (const sample of samples.works) {
    const template = localizeTemplate(
      SUGGESTED_TEMPLATES[sample.category],
      name => t(`builtInNames.${name}`),
    );
    works.push(buildWork(sample, template, works, today));
  }
  const customTemplates = samples.templates.map((template, index) => ({
    ...template,
    id: `template-${index}`,
    builtIn: false,
    createdAt: toLocalDateTime(today).toISOString(),
  }));
  return {
    works,
    notes: samples.works.flatMap((sample, index) =>
      buildNotes(sample, works[index]),
    ),
    templates: [...INITIAL_RECORDS.templates, ...customTemplates],
    workingHours: INITIAL_RECORDS.workingHours,
  };
};
