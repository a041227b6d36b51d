import fc from 'fast-check';
import {createContextArbitrary} from '../../test/arbitraries';
import {buildContext, buildStep, buildWork} from '../../test/builders';
import {PLANNING_MODES} from './entities';
import {isStepDone} from './progress';
import {
  calculateShortfall,
  canReschedule,
  rescheduleWork,
} from './workSchedule';

const listRanges = work =>
  work.steps.map(step => [step.startDate, step.endDate]);

test('spreads the remaining weights of the open steps from today', () => {
  const work = buildWork({
    submissionDate: '2025-06-10',
    steps: [
      buildStep({
        weightDays: 7,
        progress: 100,
        startDate: '2025-05-06',
        endDate: '2025-05-12',
      }),
      buildStep({weightDays: 10, progress: 90}),
      buildStep({weightDays: 14}),
      buildStep({weightDays: 3}),
    ],
  });

  const result = rescheduleWork(work, buildContext({today: '2025-05-28'}));

  expect(result.scheduleFit).toBe('compressed');
  expect(listRanges(result)).toEqual([
    ['2025-05-06', '2025-05-12'],
    ['2025-05-28', '2025-05-28'],
    ['2025-05-29', '2025-06-06'],
    ['2025-06-07', '2025-06-08'],
  ]);
});

test.each([
  ['starts a step under way today, although there is slack', 50, '2025-05-10'],
  ['leaves the slack before a step without progress', 0, '2025-05-30'],
])('%s', (_, progress, expectedStartDate) => {
  const work = buildWork({
    submissionDate: '2025-06-10',
    steps: [buildStep({weightDays: 10, progress})],
  });

  expect(
    listRanges(rescheduleWork(work, buildContext({today: '2025-05-10'}))),
  ).toEqual([[expectedStartDate, '2025-06-08']]);
});

test('schedules nothing before a future start date', () => {
  const work = buildWork({
    startDate: '2025-06-05',
    submissionDate: '2025-06-10',
    steps: [buildStep({weightDays: 10})],
  });

  expect(listRanges(rescheduleWork(work, buildContext()))).toEqual([
    ['2025-06-05', '2025-06-08'],
  ]);
});

test('refuses to reschedule after the submission date', () => {
  const work = buildWork({submissionDate: '2025-06-10'});

  expect(() =>
    rescheduleWork(work, buildContext({today: '2025-06-11'})),
  ).toThrow('submissionDate 2025-06-10 precedes today 2025-06-11');
});

test.each([
  ['active', 95, true],
  ['active', 100, false],
  ['archived', 0, false],
])(
  'canReschedule for an %s work at %i percent is %s',
  (status, progress, expected) => {
    expect(
      canReschedule(buildWork({status, steps: [buildStep({progress})]})),
    ).toBe(expected);
  },
);

test('counts a day-mode shortfall from the remaining weight, rounded up', () => {
  const work = buildWork({
    submissionDate: '2025-05-05',
    bufferDays: 2,
    steps: [buildStep({weightDays: 7, progress: 40})],
  });

  expect(calculateShortfall(work, buildContext({today: '2025-05-01'}))).toEqual(
    {unit: 'days', amount: 2},
  );
});

describe.each(PLANNING_MODES)(
  'rescheduling any work planned by %s',
  planningMode => {
    const contextArbitrary = createContextArbitrary(planningMode);

    test('changes only step dates and scheduleFit', () => {
      const omitSchedule = work => ({
        ...work,
        scheduleFit: null,
        steps: work.steps.map(step => ({
          ...step,
          startDate: null,
          endDate: null,
        })),
      });

      fc.assert(
        fc.property(contextArbitrary, context => {
          const work = context.works.at(-1);

          expect(omitSchedule(rescheduleWork(work, context))).toEqual(
            omitSchedule(work),
          );
        }),
      );
    });

    test('keeps the dates of done steps', () => {
      fc.assert(
        fc.property(contextArbitrary, context => {
          const work = context.works.at(-1);

          expect(
            rescheduleWork(work, context).steps.filter(isStepDone),
          ).toEqual(work.steps.filter(isStepDone));
        }),
      );
    });

    test('does not hide the shortfall', () => {
      fc.assert(
        fc.property(contextArbitrary, context => {
          const work = context.works.at(-1);

          expect(
            calculateShortfall(rescheduleWork(work, context), context),
          ).toEqual(calculateShortfall(work, context));
        }),
      );
    });
  },
);
