import fc from 'fast-check';
import {createContextArbitrary} from '../../test/arbitraries';
import {buildContext, buildStep, buildWork, TODAY} from '../../test/builders';
import {addDays, getLaterDate} from './dates';
import {sumRemainingMinutes} from './effort';
import {
  calculateShortfallMinutes,
  createHourPlan,
  createHourPlans,
  forecastFinishDate,
  hasUnworkableDates,
  listCompetingWorks,
} from './hourPlans';
import {sumMinutesInRange} from './hourSchedule';
import {sumNumbers} from './numbers';
import {DEFAULT_WORKING_HOURS, getAvailableMinutes} from './workingHours';

// Thursday 05-01 to Sunday 05-04 hold 120 + 120 + 300 + 300 = 840 minutes.
const buildWorkDueSunday = (minutes, overrides = {}) =>
  buildWork({
    planningMode: 'hours',
    submissionDate: '2025-05-04',
    bufferDays: 0,
    steps: [
      buildStep({
        estimate: {unit: 'total', minutes},
        startDate: '2025-05-03',
        endDate: '2025-05-04',
      }),
    ],
    ...overrides,
  });

const listShortfalls = works =>
  createHourPlans(buildContext({works})).map(plan => plan.shortfallMinutes);

describe('shortfall', () => {
  test('falls on the work that was created later', () => {
    expect(
      listShortfalls([buildWorkDueSunday(600), buildWorkDueSunday(600)]),
    ).toEqual([0, 360]);
  });

  test.each([
    {planningMode: 'days'},
    {status: 'archived'},
    {status: 'completed'},
  ])('is not caused by a work with %j', overrides => {
    expect(
      listShortfalls([
        buildWorkDueSunday(600, overrides),
        buildWorkDueSunday(840),
      ]),
    ).toEqual([0]);
  });

  test('counts no minutes before a future start date', () => {
    expect(
      listShortfalls([buildWorkDueSunday(840, {startDate: '2025-05-03'})]),
    ).toEqual([240]);
  });

  test('is the whole remaining effort after the submission date', () => {
    const plan = createHourPlan(
      buildWorkDueSunday(60),
      buildContext({today: '2025-05-05'}),
    );

    expect(plan.shortfallMinutes).toBe(60);
  });

  test('of an edited work ignores its stored version and later works', () => {
    const storedWork = buildWorkDueSunday(600);
    const context = buildContext({
      works: [storedWork, buildWorkDueSunday(600)],
    });
    const editedWork = buildWorkDueSunday(900, {id: storedWork.id});

    expect(createHourPlan(editedWork, context).shortfallMinutes).toBe(60);
  });

  test.each([
    ['2025-05-02', 660],
    ['2025-05-05', 0],
  ])(
    'with the deadline %s would be %i minutes',
    (submissionDate, expectedMinutes) => {
      const work = buildWorkDueSunday(900);
      const plan = createHourPlan(work, buildContext());

      expect(
        calculateShortfallMinutes(plan, {...work, submissionDate}, TODAY),
      ).toBe(expectedMinutes);
    },
  );
});

test('lists as competing only the works that take minutes in the window', () => {
  const sameWeekWork = buildWorkDueSunday(600);
  const julyWork = buildWorkDueSunday(600, {submissionDate: '2025-07-01'});
  const context = buildContext({works: [sameWeekWork, julyWork]});

  expect(listCompetingWorks(buildWorkDueSunday(600), context)).toEqual([
    sameWeekWork,
  ]);
});

describe('forecastFinishDate', () => {
  test.each([
    [120, '2025-05-01'],
    [121, '2025-05-02'],
    [841, '2025-05-05'],
  ])('finishes %i minutes on %s', (minutes, expectedDate) => {
    const plan = createHourPlan(buildWorkDueSunday(minutes), buildContext());

    expect(forecastFinishDate(plan, TODAY)).toBe(expectedDate);
  });

  test('skips the weekend that an earlier work takes', () => {
    const context = buildContext({works: [buildWorkDueSunday(600)]});
    const plan = createHourPlan(buildWorkDueSunday(300), context);

    expect(forecastFinishDate(plan, TODAY)).toBe('2025-05-05');
  });

  test('counts from a future start date', () => {
    const plan = createHourPlan(
      buildWorkDueSunday(60, {startDate: '2025-05-03'}),
      buildContext(),
    );

    expect(forecastFinishDate(plan, TODAY)).toBe('2025-05-03');
  });

  test('returns null when the finish is beyond the horizon', () => {
    const workingHours = {
      ...DEFAULT_WORKING_HOURS,
      weekdayMinutes: [1, 0, 0, 0, 0, 0, 0],
    };
    const plan = createHourPlan(
      buildWorkDueSunday(600),
      buildContext({workingHours}),
    );

    expect(forecastFinishDate(plan, TODAY)).toBeNull();
  });
});

describe('hasUnworkableDates', () => {
  test('is false when the stored dates hold exactly the effort', () => {
    const plan = createHourPlan(buildWorkDueSunday(600), buildContext());

    expect(hasUnworkableDates(plan, TODAY)).toBe(false);
  });

  test('is true when an earlier work takes minutes from the stored dates', () => {
    const context = buildContext({works: [buildWorkDueSunday(60)]});
    const plan = createHourPlan(buildWorkDueSunday(600), context);

    expect(hasUnworkableDates(plan, TODAY)).toBe(true);
  });
});

describe('for any works and working hours', () => {
  const contextArbitrary = createContextArbitrary('hours');

  test('no day is allocated more than its available minutes', () => {
    fc.assert(
      fc.property(contextArbitrary, context => {
        const allocations = createHourPlans(context).map(
          plan => plan.minutesByDate,
        );
        const overAllocatedDates = allocations
          .flatMap(allocation => [...allocation.keys()])
          .filter(
            date =>
              sumNumbers(
                allocations.map(allocation => allocation.get(date) ?? 0),
              ) > getAvailableMinutes(context.workingHours, date),
          );

        expect(overAllocatedDates).toEqual([]);
      }),
    );
  });

  test('allocated plus missing minutes equal each work’s remaining effort', () => {
    fc.assert(
      fc.property(contextArbitrary, context => {
        const totals = createHourPlans(context).map(plan =>
          sumNumbers([...plan.minutesByDate.values(), plan.shortfallMinutes]),
        );

        expect(totals).toEqual(
          context.works.map(work => sumRemainingMinutes(work)),
        );
      }),
    );
  });

  const calculateMinimumShortfall = ({works, workingHours}) => {
    const getWorkingEnd = work =>
      getLaterDate(TODAY, addDays(work.submissionDate, -work.bufferDays));
    const deficits = works.map(getWorkingEnd).map(endDate => {
      const dueWorks = works.filter(work => getWorkingEnd(work) <= endDate);
      return (
        sumNumbers(dueWorks.map(work => sumRemainingMinutes(work))) -
        sumMinutesInRange({startDate: TODAY, endDate}, date =>
          getAvailableMinutes(workingHours, date),
        )
      );
    });
    return Math.max(0, ...deficits);
  };

  test('the total shortfall is the theoretical minimum in any creation order', () => {
    fc.assert(
      fc.property(contextArbitrary, fc.gen(), (context, generate) => {
        const works = generate(fc.shuffledSubarray, context.works, {
          minLength: context.works.length,
        });
        const plans = createHourPlans({...context, works});

        expect(sumNumbers(plans.map(plan => plan.shortfallMinutes))).toBe(
          calculateMinimumShortfall(context),
        );
      }),
    );
  });
});
