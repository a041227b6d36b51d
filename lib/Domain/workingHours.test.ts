import {
  DEFAULT_WORKING_HOURS,
  getAvailableMinutes,
  removeSpecialDay,
  setSpecialDay,
} from './workingHours';

test.each([
  ['a day outside the extra time has its weekday minutes', '2025-05-01', 120],
  ['extra time adds to a working day', '2025-05-02', 150],
  ['extra time stops at 16 hours', '2025-05-03', 960],
  ['extra time leaves a weekday without hours free', '2025-05-04', 0],
  ['a special day overrides the weekday and extra time', '2025-05-05', 480],
  ['a day off stays free during extra time', '2025-05-06', 0],
])('%s', (_, date, expectedMinutes) => {
  const workingHours = {
    weekdayMinutes: [0, 120, 120, 120, 120, 120, 950],
    specialDayMinutes: {'2025-05-05': 480, '2025-05-06': 0},
    extraTimes: [
      {
        id: 'extra',
        startDate: '2025-05-02',
        endDate: '2025-05-10',
        minutes: 30,
      },
    ],
  };

  expect(getAvailableMinutes(workingHours, date)).toBe(expectedMinutes);
});

test('removing a special day restores the weekday minutes', () => {
  const workingHours = removeSpecialDay(
    setSpecialDay(DEFAULT_WORKING_HOURS, '2025-05-03', 0),
    '2025-05-03',
  );

  expect(getAvailableMinutes(workingHours, '2025-05-03')).toBe(300);
});
