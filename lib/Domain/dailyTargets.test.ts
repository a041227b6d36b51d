import fc from 'fast-check';
import {createContextArbitrary} from '../../test/arbitraries';
import {
  buildContext,
  buildFinishedPages,
  buildStep,
  buildWork,
  TODAY,
} from '../../test/builders';
import {calculateDailyTargets} from './dailyTargets';
import {getLaterDate, listDates, toLocalDateTime} from './dates';
import {hasPageEstimate} from './effort';
import {createHourPlans} from './hourPlans';
import {sumNumbers} from './numbers';
import {listOpenSteps} from './progress';
import {applyProgressChange} from './stepProgress';
import {getAvailableMinutes, setSpecialDay} from './workingHours';
import {rescheduleWork} from './workSchedule';

const HOUR_PER_PAGE = {unit: 'page', minutes: 60};

const buildHourWork = (pageCount, steps) =>
  buildWork({
    planningMode: 'hours',
    submissionDate: steps.at(-1).endDate,
    bufferDays: 0,
    pageCount,
    steps: steps.map(buildStep),
  });

const listTargets = (works, today = TODAY) => {
  const targets = calculateDailyTargets(buildContext({works, today}));
  return works.flatMap(work => work.steps).map(step => targets.get(step.id));
};

/** Applies `listChanges(step)` to every step on `context.today`. */
const logProgress = (context, listChanges) => ({
  ...context,
  works: context.works.map(work => ({
    ...work,
    steps: work.steps.map(step =>
      listChanges(step).reduce(
        (changedStep, change) =>
          applyProgressChange(
            work,
            changedStep,
            change,
            toLocalDateTime(context.today),
          ),
        step,
      ),
    ),
  })),
});

// Thursday 05-01 to Sunday 05-04 hold 120 + 120 + 300 + 300 minutes.
test.each([
  ['spreads the pages over the free minutes', 7, '2025-05-01', 1],
  ['rounds the share up', 8, '2025-05-01', 2],
  ['asks for more on a longer day', 8, '2025-05-03', 4],
  ['asks for no more than the day holds', 100, '2025-05-01', 2],
  ['caps an overdue step at what the day holds', 100, '2025-05-05', 2],
])('%s', (_, pageCount, today, expectedPageCount) => {
  const work = buildHourWork(pageCount, [
    {estimate: HOUR_PER_PAGE, endDate: '2025-05-04'},
  ]);

  expect(listTargets([work], today)).toEqual([
    {pageCount: expectedPageCount, minutes: expectedPageCount * 60},
  ]);
});

test('leaves out the pages finished before today', () => {
  const work = buildHourWork(14, [
    {
      estimate: HOUR_PER_PAGE,
      endDate: '2025-05-04',
      progress: 50,
      finishedPages: buildFinishedPages(7, '2025-04-30'),
    },
  ]);

  expect(listTargets([work])).toEqual([{pageCount: 1, minutes: 60}]);
});

test('asks for one page when a page takes longer than the day', () => {
  const work = buildHourWork(20, [
    {estimate: {unit: 'page', minutes: 210}, endDate: '2025-05-04'},
  ]);

  expect(listTargets([work])).toEqual([{pageCount: 1, minutes: 210}]);
});

test('gives no target to a step that starts later', () => {
  const work = buildHourWork(4, [
    {estimate: HOUR_PER_PAGE, startDate: '2025-05-02', endDate: '2025-05-04'},
  ]);

  expect(listTargets([work])).toEqual([undefined]);
});

test('divides a shared day between two steps', () => {
  const work = buildHourWork(20, [
    {estimate: {unit: 'total', minutes: 60}, endDate: '2025-05-01'},
    {estimate: HOUR_PER_PAGE, endDate: '2025-05-04'},
  ]);

  expect(listTargets([work])).toEqual([
    {pageCount: null, minutes: 60},
    {pageCount: 1, minutes: 60},
  ]);
});

test('divides a shared day between two works, in favour of the earlier one', () => {
  const step = {estimate: {unit: 'total', minutes: 90}, endDate: '2025-05-01'};
  const works = [buildHourWork(null, [step]), buildHourWork(null, [step])];

  expect(listTargets(works).map(target => target.minutes)).toEqual([90, 30]);
});

describe('for any works and working hours', () => {
  const contextArbitrary = createContextArbitrary('hours');

  test('progress logged today moves no target', () => {
    const changesArbitrary = fc.array(
      fc.constantFrom({type: 'increase'}, {type: 'finish'}),
      {maxLength: 3},
    );

    fc.assert(
      fc.property(
        contextArbitrary,
        fc.func(changesArbitrary),
        (context, listChanges) => {
          const changedContext = logProgress(context, step =>
            listChanges(step.id),
          );

          expect(calculateDailyTargets(changedContext)).toEqual(
            calculateDailyTargets(context),
          );
        },
      ),
    );
  });

  test('every target is 0 on a day off', () => {
    fc.assert(
      fc.property(contextArbitrary, context => {
        const workingHours = setSpecialDay(context.workingHours, TODAY, 0);
        const targets = calculateDailyTargets({...context, workingHours});

        expect(
          [...targets.values()].filter(
            target => target.minutes !== 0 || target.pageCount > 0,
          ),
        ).toEqual([]);
      }),
    );
  });

  test('the targets exceed the day’s minutes by less than one page per work', () => {
    const getMaxRoundingMinutes = work =>
      Math.max(
        0,
        ...work.steps
          .filter(hasPageEstimate)
          .map(step => step.estimate.minutes - 1),
      );

    fc.assert(
      fc.property(contextArbitrary, context => {
        const targets = [...calculateDailyTargets(context).values()];

        expect(
          sumNumbers(targets.map(target => target.minutes)),
        ).toBeLessThanOrEqual(
          getAvailableMinutes(context.workingHours, TODAY) +
            sumNumbers(context.works.map(getMaxRoundingMinutes)),
        );
      }),
    );
  });

  test('meeting each page target finishes every step on time when the works fit', () => {
    const pageWorkArbitrary = fc
      .tuple(
        fc.integer({min: 1, max: 12}),
        fc.array(fc.integer({min: 10, max: 150}), {minLength: 1, maxLength: 4}),
        fc.constantFrom('2025-05-10', '2025-05-14', '2025-05-20'),
      )
      .map(([pageCount, pageMinutes, endDate]) =>
        buildHourWork(
          pageCount,
          pageMinutes.map(minutes => ({
            estimate: {unit: 'page', minutes},
            endDate,
          })),
        ),
      );

    fc.assert(
      fc.property(
        fc.array(pageWorkArbitrary, {minLength: 1, maxLength: 3}),
        works => {
          let context = buildContext({
            works: works.map(work =>
              rescheduleWork(work, buildContext({works})),
            ),
          });
          fc.pre(
            createHourPlans(context).every(plan => plan.shortfallMinutes === 0),
          );
          const endDate = works
            .map(work => work.submissionDate)
            .reduce(getLaterDate);

          for (const today of listDates({startDate: TODAY, endDate})) {
            const targets = calculateDailyTargets({...context, today});
            context = logProgress({...context, today}, step =>
              new Array(targets.get(step.id)?.pageCount ?? 0).fill({
                type: 'increase',
              }),
            );

            expect(
              context.works
                .flatMap(listOpenSteps)
                .filter(step => step.endDate <= today),
            ).toEqual([]);
          }
        },
      ),
    );
  });
});
