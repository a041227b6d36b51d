import fc from 'fast-check';
import {createDateArbitrary} from '../../test/arbitraries';
import {addDays, countDaysInRange, getLaterDate} from './dates';
import {BOUNDS} from './limits';
import {sumNumbers} from './numbers';
import {countBufferDays, createSchedule, getRemainingWindow} from './schedule';

test.each([
  ['06-10', 'normal', '05-06/05-12 05-13/05-22 05-23/06-05 06-06/06-08'],
  ['06-05', 'normal', '05-01/05-07 05-08/05-17 05-18/05-31 06-01/06-03'],
  ['05-19', 'compressed', '05-01/05-04 05-05/05-09 05-10/05-16 05-17/05-17'],
  ['05-11', 'compressed', '05-01/05-02 05-03/05-04 05-05/05-08 05-09/05-09'],
  ['05-06', 'compressed', '05-01/05-01 05-02/05-02 05-03/05-03 05-04/05-04'],
  ['05-05', 'overlapping', '05-01/05-01 05-02/05-02 05-03/05-03 05-03/05-03'],
  ['05-01', 'overlapping', '05-01/05-01 05-01/05-01 05-01/05-01 05-01/05-01'],
])(
  'a full-colour book from 05-01 to %s is %s: %s',
  (submissionDay, expectedFit, expectedRanges) => {
    const {scheduleFit, stepRanges} = createSchedule({
      weights: [7, 10, 14, 3],
      startDate: '2025-05-01',
      submissionDate: `2025-${submissionDay}`,
      bufferDays: 2,
    });

    expect(scheduleFit).toBe(expectedFit);
    expect(
      stepRanges
        .map(range => `${range.startDate.slice(5)}/${range.endDate.slice(5)}`)
        .join(' '),
    ).toBe(expectedRanges);
  },
);

test('takes the last step’s day from the later of two steps that rounded up equally', () => {
  const {stepRanges} = createSchedule({
    weights: [5, 5, 1],
    startDate: '2025-05-01',
    submissionDate: '2025-05-04',
    bufferDays: 0,
  });

  expect(stepRanges.map(countDaysInRange)).toEqual([2, 1, 1]);
});

test('shrinks a buffer that would end the work before its start date', () => {
  expect(
    countBufferDays({
      startDate: '2025-05-01',
      submissionDate: '2025-05-04',
      bufferDays: 14,
    }),
  ).toBe(3);
});

test.each([
  ['before the start date', '2025-04-20', 8],
  ['in the working window', '2025-05-05', 4],
  ['in the buffer', '2025-05-09', 1],
  ['on the submission date', '2025-05-10', 1],
  ['after the submission date', '2025-05-11', 0],
])('counts the remaining days %s', (_, today, expectedDayCount) => {
  const dates = {
    startDate: '2025-05-01',
    submissionDate: '2025-05-10',
    bufferDays: 2,
  };

  expect(countDaysInRange(getRemainingWindow(dates, today))).toBe(
    expectedDayCount,
  );
});

describe('for any weights and dates', () => {
  const caseArbitrary = fc
    .record({
      weights: fc.array(
        fc.oneof(fc.integer({min: 1, max: 3}), fc.integer(BOUNDS.weightDays)),
        {minLength: 1, maxLength: 20, size: 'max'},
      ),
      startDate: createDateArbitrary(-5, 0),
      submissionDate: fc.oneof(
        createDateArbitrary(0, 30),
        createDateArbitrary(0, 400),
      ),
      bufferDays: fc.integer(BOUNDS.bufferDays),
    })
    .map(input => ({
      input,
      window: {
        startDate: input.startDate,
        endDate: getLaterDate(
          input.startDate,
          addDays(input.submissionDate, -input.bufferDays),
        ),
      },
    }));

  test('every step has at least one day', () => {
    fc.assert(
      fc.property(caseArbitrary, ({input}) => {
        const dayCounts =
          createSchedule(input).stepRanges.map(countDaysInRange);

        expect(dayCounts).toHaveLength(input.weights.length);
        expect(Math.min(...dayCounts)).toBeGreaterThanOrEqual(1);
      }),
    );
  });

  test('the steps are in order and inside the working window', () => {
    fc.assert(
      fc.property(caseArbitrary, ({input, window}) => {
        const stepDates = createSchedule(input).stepRanges.flatMap(range => [
          range.startDate,
          range.endDate,
        ]);
        const dates = [window.startDate, ...stepDates, window.endDate];

        expect(dates).toEqual([...dates].sort());
      }),
    );
  });

  test('the last step ends on the working end', () => {
    fc.assert(
      fc.property(caseArbitrary, ({input, window}) => {
        expect(createSchedule(input).stepRanges.at(-1).endDate).toBe(
          window.endDate,
        );
      }),
    );
  });

  test('each step starts the day after the previous one unless steps outnumber days', () => {
    fc.assert(
      fc.property(caseArbitrary, ({input, window}) => {
        fc.pre(countDaysInRange(window) >= input.weights.length);

        const {stepRanges} = createSchedule(input);

        expect(stepRanges.slice(1).map(range => range.startDate)).toEqual(
          stepRanges.slice(0, -1).map(range => addDays(range.endDate, 1)),
        );
      }),
    );
  });

  test('proportional rounding stands whenever it leaves the last step a day', () => {
    fc.assert(
      fc.property(caseArbitrary, ({input, window}) => {
        const availableDays = countDaysInRange(window);
        const totalWeight = sumNumbers(input.weights);
        const roundedCounts = input.weights
          .slice(0, -1)
          .map(weight =>
            Math.max(1, Math.round((weight * availableDays) / totalWeight)),
          );
        const lastCount = availableDays - sumNumbers(roundedCounts);
        fc.pre(availableDays < totalWeight && lastCount >= 1);

        expect(createSchedule(input).stepRanges.map(countDaysInRange)).toEqual([
          ...roundedCounts,
          lastCount,
        ]);
      }),
    );
  });
});
