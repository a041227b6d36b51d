/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Asia/Tokyo"}
 */
import {buildContext, buildStep, buildWork} from '../../test/builders';
import {
  getMillisecondsUntilMidnight,
  toCalendarDate,
  toLocalDateTime,
  toTimeOfDay,
} from './dates';
import {getStepState} from './progress';
import {listReminders} from './reminders';

test('runs nine hours ahead of UTC', () => {
  expect(new Date('2025-05-01T00:00Z').getTimezoneOffset()).toBe(-540);
});

test.each(['00:30', '08:00'])(
  'reads the local date at %s, while UTC is on the previous day',
  time => {
    expect(toCalendarDate(new Date(`2025-06-10T${time}+09:00`))).toBe(
      '2025-06-10',
    );
  },
);

test('reads the local time of day', () => {
  expect(toTimeOfDay(new Date('2025-06-09T23:05Z'))).toBe('08:05');
});

test('converts a stored date to local noon', () => {
  expect(toLocalDateTime('2025-06-10')).toEqual(
    new Date('2025-06-10T12:00+09:00'),
  );
});

test.each([
  ['2025-05-12T23:59+09:00', 'today'],
  ['2025-05-13T00:00+09:00', 'overdue'],
])('at %s a step that ends on 05-12 has the state %s', (now, expectedState) => {
  const step = buildStep({endDate: '2025-05-12'});

  expect(getStepState(step, toCalendarDate(new Date(now)))).toBe(expectedState);
});

test.each([
  ['23:59', 60_000],
  ['00:00', 24 * 3_600_000],
])('at %s the next midnight is %i ms away', (time, expectedMilliseconds) => {
  expect(
    getMillisecondsUntilMidnight(new Date(`2025-05-12T${time}+09:00`)),
  ).toBe(expectedMilliseconds);
});

test('at 15:00 skips that day’s 09:00 reminders and schedules the rest', () => {
  const reminders = listReminders({
    ...buildContext({
      works: [buildWork({submissionDate: '2025-05-04'})],
      today: '2025-05-01',
    }),
    now: new Date('2025-05-01T15:00+09:00'),
    reminderTime: '09:00',
  });

  expect(reminders.slice(0, 4)).toMatchObject([
    {type: 'daily', timestamp: Date.parse('2025-05-02T09:00+09:00')},
    {type: 'daily', timestamp: Date.parse('2025-05-03T09:00+09:00')},
    {type: 'daily', timestamp: Date.parse('2025-05-04T09:00+09:00')},
    {type: 'submission', timestamp: Date.parse('2025-05-04T09:00+09:00')},
  ]);
});
