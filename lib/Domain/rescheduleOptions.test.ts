import fc from 'fast-check';
import {
  createContextArbitrary,
  createDateArbitrary,
} from '../../test/arbitraries';
import {
  buildContext,
  buildDeadline,
  buildStep,
  buildWork,
  TODAY,
} from '../../test/builders';
import {addDays} from './dates';
import {PLANNING_MODES} from './entities';
import {createHourPlans, hasUnworkableDates} from './hourPlans';
import {
  applyRescheduleOption,
  listDisplacedWorks,
  listRescheduleOptions,
  revertSchedule,
} from './rescheduleOptions';
import {calculateShortfall} from './workSchedule';

const EARLY = buildDeadline({date: '2025-05-02'});
const REGULAR = buildDeadline({date: '2025-05-06', isTarget: true});
const SURCHARGE = buildDeadline({date: '2025-05-09'});

// The working window, 05-01 to 05-04, has 4 days and 840 minutes.
const buildWorkDueSoon = (planningMode, step) =>
  buildWork({
    planningMode,
    submissionDate: '2025-05-06',
    bufferDays: 2,
    deadlines: [EARLY, REGULAR, SURCHARGE],
    steps: [buildStep(step)],
  });

const listOutcomes = (work, today = TODAY) => {
  const context = buildContext({works: [work], today});
  return listRescheduleOptions(work, context).map(option => [
    option.type,
    applyRescheduleOption(work, option, context).shortfall.amount,
  ]);
};

test('offers only the current deadline when the work fits', () => {
  expect(listOutcomes(buildWorkDueSoon('days', {weightDays: 4}))).toEqual([
    ['keepDeadline', 0],
  ]);
});

test('gives each day-mode option its missing days', () => {
  expect(listOutcomes(buildWorkDueSoon('days', {weightDays: 7}))).toEqual([
    ['keepDeadline', 3],
    ['useBuffer', 1],
    ['moveToDeadline', 0],
  ]);
});

test('gives each hour-mode option its missing minutes', () => {
  const work = buildWorkDueSoon('hours', {
    estimate: {unit: 'total', minutes: 1140},
  });

  expect(listOutcomes(work)).toEqual([
    ['keepDeadline', 300],
    ['useBuffer', 60],
    ['addTime', 0],
    ['moveToDeadline', 0],
  ]);
});

test('offers no extra time when 16 hours a day are too few', () => {
  const work = buildWorkDueSoon('hours', {
    estimate: {unit: 'total', minutes: 4 * 960 + 1},
  });

  expect(listOutcomes(work).map(([type]) => type)).toEqual([
    'keepDeadline',
    'useBuffer',
    'moveToDeadline',
  ]);
});

test.each([
  [
    'offers no buffer days on the submission date',
    '2025-05-06',
    ['keepDeadline', 'moveToDeadline'],
  ],
  [
    'offers only a later deadline after the submission date',
    '2025-05-07',
    ['moveToDeadline'],
  ],
  ['offers no deadline that has passed', '2025-05-10', []],
])('%s', (_, today, expectedTypes) => {
  const work = buildWorkDueSoon('days', {weightDays: 7});

  expect(listOutcomes(work, today).map(([type]) => type)).toEqual(
    expectedTypes,
  );
});

test('moving to a later deadline makes it the target', () => {
  const {work} = applyRescheduleOption(
    buildWorkDueSoon('days', {weightDays: 7}),
    {type: 'moveToDeadline', deadline: SURCHARGE},
    buildContext(),
  );

  expect(work).toMatchObject({
    submissionDate: '2025-05-09',
    deadlines: [
      EARLY,
      {...REGULAR, isTarget: false},
      {...SURCHARGE, isTarget: true},
    ],
  });
});

test('picking a date sets the submission and event dates', () => {
  const dates = {submissionDate: '2025-07-01', eventDate: '2025-07-06'};

  const {work} = applyRescheduleOption(
    buildWork(),
    {type: 'pickDate', ...dates},
    buildContext(),
  );

  expect(work).toMatchObject(dates);
});

test('lists the work that loses its hours to an option', () => {
  const work = buildWorkDueSoon('hours', {
    estimate: {unit: 'total', minutes: 1080},
  });
  const bufferDayWork = buildWork({
    planningMode: 'hours',
    submissionDate: '2025-05-06',
    bufferDays: 0,
    steps: [buildStep({estimate: {unit: 'total', minutes: 240}})],
  });
  const julyWork = buildWork({
    planningMode: 'hours',
    submissionDate: '2025-07-31',
  });
  const context = buildContext({works: [work, bufferDayWork, julyWork]});

  const result = applyRescheduleOption(
    work,
    {type: 'useBuffer', dayCount: 2},
    context,
  );

  expect(listDisplacedWorks(result, context)).toEqual([bufferDayWork]);
});

test('reverting restores the dates and keeps the progress logged since', () => {
  const previousWork = buildWorkDueSoon('days', {weightDays: 9});
  const {work} = applyRescheduleOption(
    previousWork,
    {type: 'moveToDeadline', deadline: SURCHARGE},
    buildContext(),
  );
  const progressedWork = {...work, steps: [{...work.steps[0], progress: 20}]};

  expect(revertSchedule(progressedWork, previousWork)).toEqual({
    ...previousWork,
    steps: [{...previousWork.steps[0], progress: 20}],
  });
});

test.each(PLANNING_MODES)(
  'an option that fits leaves a work planned by %s uncompressed and without a shortfall',
  planningMode => {
    fc.assert(
      fc.property(
        createContextArbitrary(planningMode),
        createDateArbitrary(0, 120),
        (context, submissionDate) => {
          const storedWork = context.works.at(-1);
          const work = {
            ...storedWork,
            deadlines: [
              buildDeadline({date: storedWork.submissionDate, isTarget: true}),
              buildDeadline({date: addDays(storedWork.submissionDate, 14)}),
            ],
          };
          const fittingResults = [
            ...listRescheduleOptions(work, context),
            {type: 'pickDate', submissionDate, eventDate: null},
          ]
            .map(option => applyRescheduleOption(work, option, context))
            .filter(result => result.shortfall.amount === 0);
          fc.pre(fittingResults.length > 0);

          for (const {context: savedContext} of fittingResults) {
            const savedWork = savedContext.works.at(-1);
            expect(calculateShortfall(savedWork, savedContext).amount).toBe(0);
            expect(savedWork.scheduleFit).toBe('normal');
          }
        },
      ),
    );
  },
);

describe('for any work that is offered extra time', () => {
  const caseArbitrary = createContextArbitrary('hours')
    .map(context => {
      const work = context.works.at(-1);
      const option = listRescheduleOptions(work, context).find(
        ({type}) => type === 'addTime',
      );
      return {context, work, option};
    })
    .filter(({option}) => option !== undefined);

  test('the new step dates hold the remaining effort', () => {
    fc.assert(
      fc.property(caseArbitrary, ({context, work, option}) => {
        const result = applyRescheduleOption(work, option, context);

        expect(
          hasUnworkableDates(createHourPlans(result.context).at(-1), TODAY),
        ).toBe(false);
      }),
    );
  });

  test('five minutes less a day do not fit', () => {
    fc.assert(
      fc.property(caseArbitrary, ({context, work, option}) => {
        const extraTime = {
          ...option.extraTime,
          minutes: option.extraTime.minutes - 5,
        };

        const {shortfall} = applyRescheduleOption(
          work,
          {type: 'addTime', extraTime},
          context,
        );

        expect(shortfall.amount).toBeGreaterThan(0);
      }),
    );
  });
});
