/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import {buildContext, buildStep, buildWork} from '../../test/builders';
import {
  getMillisecondsUntilMidnight,
  getWeekday,
  listDates,
  toCalendarDate,
  toLocalDateTime,
} from './dates';
import {listReminders} from './reminders';
import {applyProgressChange} from './stepProgress';

test('runs in a zone whose clocks change on 2025-03-09', () => {
  expect(new Date('2025-03-08T20:00Z').getTimezoneOffset()).toBe(480);
  expect(new Date('2025-03-09T20:00Z').getTimezoneOffset()).toBe(420);
});

test('keeps a stored date through conversion to a local time and back', () => {
  expect(toCalendarDate(toLocalDateTime('2025-06-10'))).toBe('2025-06-10');
});

test('keeps the weekday of a stored date', () => {
  expect(getWeekday('2025-06-10')).toBe(2);
});

test('dates a page finished in the evening on the local day', () => {
  const step = buildStep({estimate: {unit: 'page', minutes: 60}});
  const work = buildWork({planningMode: 'hours', pageCount: 4, steps: [step]});

  const {finishedPages} = applyProgressChange(
    work,
    step,
    {type: 'increase'},
    new Date('2025-06-10T23:30-07:00'),
  );

  expect(finishedPages).toEqual([{pageNumber: 1, date: '2025-06-10'}]);
});

test.each([
  ['2025-03-08', '2025-03-09', '2025-03-10'],
  ['2025-11-01', '2025-11-02', '2025-11-03'],
])(
  'lists each date once across the clock change after %s',
  (startDate, changeDate, endDate) => {
    expect(listDates({startDate, endDate})).toEqual([
      startDate,
      changeDate,
      endDate,
    ]);
  },
);

test.each([
  ['2025-03-09T00:00-08:00', 23],
  ['2025-11-02T00:00-07:00', 25],
])('at %s the next midnight is %i hours away', (now, expectedHours) => {
  expect(getMillisecondsUntilMidnight(new Date(now))).toBe(
    expectedHours * 3_600_000,
  );
});

test.each([
  ['keeps 09:00 local after the clock change', '09:00', '09:00'],
  ['delivers a skipped 02:30 an hour later', '02:30', '03:30'],
])('a reminder set on 2025-03-08 %s', (_, reminderTime, expectedTime) => {
  const work = buildWork({
    startDate: '2025-03-01',
    submissionDate: '2025-03-12',
    steps: [buildStep({startDate: '2025-03-01', endDate: '2025-03-10'})],
  });
  const timestamp = Date.parse(`2025-03-09T${expectedTime}-07:00`);

  const reminders = listReminders({
    ...buildContext({works: [work], today: '2025-03-08'}),
    now: new Date('2025-03-08T12:00-08:00'),
    reminderTime,
  });

  expect(reminders.slice(0, 2)).toMatchObject([
    {type: 'daily', timestamp},
    {type: 'submission', timestamp},
  ]);
});
