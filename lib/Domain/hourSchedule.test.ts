import fc from 'fast-check';
import {
  createDateArbitrary,
  workingHoursArbitrary,
} from '../../test/arbitraries';
import {TODAY} from '../../test/builders';
import {listDates} from './dates';
import {createHourSchedule} from './hourSchedule';
import {sumNumbers} from './numbers';
import {DEFAULT_WORKING_HOURS, getAvailableMinutes} from './workingHours';

describe('a 32-page monochrome comic with the default hours', () => {
  const comic = {
    effortMinutes: [32 * 30, 32 * 90, 32 * 120, 32 * 90, 180],
    startDate: '2025-05-01',
    getFreeMinutes: date => getAvailableMinutes(DEFAULT_WORKING_HOURS, date),
  };

  test('starts on 05-26 to end on 07-27', () => {
    expect(
      createHourSchedule({...comic, workingEndDate: '2025-07-27'}),
    ).toMatchObject({
      scheduleFit: 'normal',
      shortfallMinutes: 0,
      stepRanges: [
        {startDate: '2025-05-26', endDate: '2025-06-01'},
        {startDate: '2025-06-01', endDate: '2025-06-18'},
        {startDate: '2025-06-18', endDate: '2025-07-11'},
        {startDate: '2025-07-11', endDate: '2025-07-27'},
        {startDate: '2025-07-27', endDate: '2025-07-27'},
      ],
    });
  });

  test('is 65 hours short when it must end on 06-08', () => {
    expect(
      createHourSchedule({...comic, workingEndDate: '2025-06-08'}),
    ).toMatchObject({scheduleFit: 'compressed', shortfallMinutes: 65 * 60});
  });
});

test.each([
  ['steps that fill whole days share none', 120],
  ['a shortfall scales the ranges to the free minutes', 30],
  ['a window without free minutes is divided by days', 0],
])('%s', (_, freeMinutes) => {
  const {stepRanges} = createHourSchedule({
    effortMinutes: [120, 360],
    startDate: '2025-05-01',
    workingEndDate: '2025-05-04',
    getFreeMinutes: () => freeMinutes,
  });

  expect(stepRanges).toEqual([
    {startDate: '2025-05-01', endDate: '2025-05-01'},
    {startDate: '2025-05-02', endDate: '2025-05-04'},
  ]);
});

describe('for any effort and working hours', () => {
  const inputArbitrary = fc.record({
    effortMinutes: fc.array(fc.integer({min: 1, max: 2000}), {
      minLength: 1,
      maxLength: 20,
    }),
    workingEndDate: createDateArbitrary(0, 50),
    workingHours: workingHoursArbitrary,
  });
  const scheduleFromToday = ({workingHours, ...input}) =>
    createHourSchedule({
      ...input,
      startDate: TODAY,
      getFreeMinutes: date => getAvailableMinutes(workingHours, date),
    });

  test('the steps are in order and inside the working window', () => {
    fc.assert(
      fc.property(inputArbitrary, input => {
        const stepDates = scheduleFromToday(input).stepRanges.flatMap(range => [
          range.startDate,
          range.endDate,
        ]);
        const dates = [TODAY, ...stepDates, input.workingEndDate];

        expect(dates).toEqual([...dates].sort());
      }),
    );
  });

  test('effort that fits gets the ranges of a minute-by-minute backward fill', () => {
    fc.assert(
      fc.property(inputArbitrary, input => {
        const minuteDates = listDates({
          startDate: TODAY,
          endDate: input.workingEndDate,
        }).flatMap(date =>
          new Array(getAvailableMinutes(input.workingHours, date)).fill(date),
        );
        const totalMinutes = sumNumbers(input.effortMinutes);
        fc.pre(totalMinutes <= minuteDates.length);
        const usedMinuteDates = minuteDates.slice(-totalMinutes);
        const expectedRanges = input.effortMinutes
          .map(minutes => usedMinuteDates.splice(0, minutes))
          .map(dates => ({startDate: dates[0], endDate: dates.at(-1)}));

        expect(scheduleFromToday(input).stepRanges).toEqual(expectedRanges);
      }),
    );
  });
});
