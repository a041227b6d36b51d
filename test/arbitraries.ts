import fc from 'fast-check';
import {addDays} from '../lib/Domain/dates';
import {hasPageEstimate} from '../lib/Domain/effort';
import {
  CATEGORIES,
  COLOR_IDS,
  LANGUAGES,
  PLANNING_MODES,
  SCHEDULE_FITS,
  WORK_STATUSES,
  type PlanningMode,
  type Work,
} from '../lib/Domain/entities';
import {BOUNDS, MAX_LENGTH} from '../lib/Domain/limits';
import {BUILT_IN_TEMPLATES} from '../lib/Domain/templates';
import {hasWorkingWeekday} from '../lib/Domain/workingHours';
import {buildFinishedPages, buildStep, buildWork, TODAY} from './builders';

// Bias and shrinking both favour small values, which would repeat ids.
const idArbitrary = fc.noShrink(fc.noBias(fc.uuid({version: 4})));

/** A date from `min` to `max` days after `TODAY`. */
export const createDateArbitrary = (min: number, max: number) =>
  fc.integer({min, max}).map(offset => addDays(TODAY, offset));

const timeArbitrary = fc.constantFrom('00:00', '09:00', '10:30', '23:59');

const timestampArbitrary = fc
  .date({min: new Date('2020'), max: new Date('2030'), noInvalidDate: true})
  .map(date => date.toISOString());

const createTextArbitrary = (maxLength: number) =>
  fc.string({
    unit: fc.constantFrom('a', '７', '稿', 'ペ', '🌻', '👨‍👩‍👧‍👦', '"', '\\', '<'),
    minLength: 1,
    maxLength,
  });

const dailyMinutesArbitrary = fc.oneof(
  fc.constantFrom(0, 120, 300),
  fc.integer(BOUNDS.dailyMinutes),
);

export const workingHoursArbitrary = fc.record({
  weekdayMinutes: fc
    .array(dailyMinutesArbitrary, {minLength: 7, maxLength: 7})
    .filter(hasWorkingWeekday),
  specialDayMinutes: fc.dictionary(
    createDateArbitrary(0, 40),
    dailyMinutesArbitrary,
    {maxKeys: 5},
  ),
  extraTimes: fc.array(
    fc.record({
      id: idArbitrary,
      startDate: createDateArbitrary(-5, 10),
      endDate: createDateArbitrary(10, 40),
      minutes: fc.integer({min: 5, max: 120}),
    }),
    {maxLength: 2},
  ),
});

const templateStepFields = {
  name: createTextArbitrary(MAX_LENGTH.stepName),
  weightDays: fc.integer({min: 1, max: 15}),
  estimate: fc.oneof(
    fc.constant(null),
    fc.record({
      unit: fc.constant('page'),
      minutes: fc.integer({min: 1, max: 240}),
    }),
    fc.record({
      unit: fc.constant('total'),
      minutes: fc.integer({min: 1, max: 1200}),
    }),
  ),
};

const createStepArbitrary = (pageCount: number) =>
  fc
    .record({
      ...templateStepFields,
      id: idArbitrary,
      startDate: createDateArbitrary(-10, 5),
      dayCount: fc.integer({min: 1, max: 15}),
      finishedCount: fc.nat(pageCount),
      morningProgress: fc.option(
        fc.record({
          date: createDateArbitrary(-5, -1),
          progress: fc.integer(BOUNDS.progress),
        }),
      ),
    })
    .map(({dayCount, finishedCount, ...fields}) =>
      buildStep({
        ...fields,
        endDate: addDays(fields.startDate, dayCount - 1),
        progress: Math.round((finishedCount * 100) / pageCount),
        finishedPages: hasPageEstimate(fields)
          ? buildFinishedPages(finishedCount)
          : [],
      }),
    );

/** An active work that has started, is not past its deadline and has no progress dated `TODAY`. */
const createWorkArbitrary = (planningMode: PlanningMode) =>
  fc.integer({min: 1, max: 40}).chain(pageCount =>
    fc
      .record({
        id: idArbitrary,
        startDate: createDateArbitrary(-10, 0),
        submissionDate: createDateArbitrary(0, 60),
        bufferDays: fc.integer(BOUNDS.bufferDays),
        steps: fc.array(createStepArbitrary(pageCount), {
          minLength: 1,
          maxLength: 5,
        }),
      })
      .map(fields =>
        buildWork({
          ...fields,
          planningMode,
          pageCount: fields.steps.some(hasPageEstimate) ? pageCount : null,
        }),
      ),
  );

export const workArbitrary = fc.oneof(
  ...PLANNING_MODES.map(createWorkArbitrary),
);

/** A planning context on `TODAY` whose works each have an open step. */
export const createContextArbitrary = (planningMode: PlanningMode) =>
  fc.record({
    works: fc.array(
      createWorkArbitrary(planningMode).filter(work =>
        work.steps.some(step => step.progress < 100),
      ),
      {minLength: 1, maxLength: 4},
    ),
    workingHours: workingHoursArbitrary,
    today: fc.constant(TODAY),
  });

const templateArbitrary = fc.record({
  id: idArbitrary,
  name: createTextArbitrary(MAX_LENGTH.templateName),
  builtIn: fc.constant(false),
  steps: fc.array(fc.record(templateStepFields), {minLength: 1, maxLength: 20}),
  createdAt: timestampArbitrary,
});

const deadlineFieldsArbitrary = fc.record({
  id: idArbitrary,
  name: createTextArbitrary(MAX_LENGTH.deadlineName),
  time: fc.option(timeArbitrary),
});

const createStoredWorkArbitrary = (templateIds: string[]) =>
  fc
    .record({
      work: workArbitrary,
      title: createTextArbitrary(MAX_LENGTH.workTitle),
      category: fc.constantFrom(...CATEGORIES),
      colorId: fc.constantFrom(...COLOR_IDS),
      status: fc.constantFrom(...WORK_STATUSES),
      scheduleFit: fc.constantFrom(...SCHEDULE_FITS),
      eventDate: fc.option(createDateArbitrary(65, 90)),
      templateId: fc.constantFrom(null, ...templateIds),
      deadlines: fc.array(deadlineFieldsArbitrary, {maxLength: 5}),
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
    })
    .map(({work, deadlines, ...fields}) => ({
      ...work,
      ...fields,
      deadlines: deadlines.map((deadline, index) => ({
        ...deadline,
        date: addDays(work.submissionDate, index),
        isTarget: index === 0,
      })),
    }));

const createNoteArbitrary = (work: Work) =>
  fc.record({
    id: idArbitrary,
    workId: fc.constant(work.id),
    stepId: fc.constantFrom(null, ...work.steps.map(step => step.id)),
    text: fc
      .array(createTextArbitrary(40), {minLength: 1, maxLength: 4})
      .map(lines => lines.join('\n')),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  });

const settingsArbitrary = fc.record({
  mascotEnabled: fc.boolean(),
  language: fc.constantFrom(...LANGUAGES),
  reminderEnabled: fc.boolean(),
  reminderTime: timeArbitrary,
  reminderOffered: fc.boolean(),
});

export const backupArbitrary = fc
  .array(templateArbitrary, {maxLength: 2})
  .map(customTemplates => [...BUILT_IN_TEMPLATES, ...customTemplates])
  .chain(templates =>
    fc.record({
      templates: fc.constant(templates),
      works: fc.array(createStoredWorkArbitrary(templates.map(({id}) => id)), {
        maxLength: 4,
      }),
    }),
  )
  .chain(({templates, works}) =>
    fc.record({
      exportedAt: timestampArbitrary,
      templates: fc.constant(templates),
      works: fc.constant(works),
      notes: fc.tuple(...works.map(createNoteArbitrary)),
      workingHours: workingHoursArbitrary,
      settings: settingsArbitrary,
    }),
  );
