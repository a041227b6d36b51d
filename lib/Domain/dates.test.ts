import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  isCalendarDate,
  listDates,
} from './dates';

test.each([
  ['2024-02-29', true],
  ['2025-02-29', false],
  ['2025-04-31', false],
  ['2025-00-10', false],
  ['2025-6-1', false],
  ['2025-06-10T00:00', false],
  ['0025-06-10', false],
])('isCalendarDate(%s) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['2024-02-28', 2, '2024-03-01'],
  ['2025-12-31', 1, '2026-01-01'],
  ['2025-03-01', -1, '2025-02-28'],
  ['2025-05-01', 0, '2025-05-01'],
])('%s plus %i days is %s', (from, dayCount, to) => {
  expect(addDays(from, dayCount)).toBe(to);
  expect(countDaysBetween(from, to)).toBe(dayCount);
});

test('numbers the weekdays from Sunday', () => {
  const week = listDates({startDate: '2025-05-04', endDate: '2025-05-10'});

  expect(week.map(getWeekday)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('lists no dates for a range that ends before it starts', () => {
  expect(listDates({startDate: '2025-05-10', endDate: '2025-05-01'})).toEqual(
    [],
  );
});

test.each([
  ['2024-01-31', 1, '2024-02-01', '2024-02-29'],
  ['2025-01-15', -1, '2024-12-01', '2024-12-31'],
  ['2025-12-31', 1, '2026-01-01', '2026-01-31'],
])(
  'the month of %s offset by %i runs from %s to %s',
  (date, monthOffset, startDate, endDate) => {
    expect(getMonthRange(date, monthOffset)).toEqual({startDate, endDate});
  },
);
