import {
  buildContext,
  buildDeadline,
  buildStep,
  buildWork,
  TODAY,
} from '../../test/builders';
import {addDays, listDates, toCalendarDate, toLocalDateTime} from './dates';
import {listReminders} from './reminders';
import {DEFAULT_WORKING_HOURS, setSpecialDay} from './workingHours';

const listRemindersOfType = (type, works, overrides = {}) =>
  listReminders({
    ...buildContext({works}),
    now: toLocalDateTime(TODAY, '08:00'),
    reminderTime: '09:00',
    ...overrides,
  }).filter(reminder => reminder.type === type);

const toTimestamp = (date, time) => toLocalDateTime(date, time).getTime();
const getDate = reminder => toCalendarDate(new Date(reminder.timestamp));

describe('daily reminders', () => {
  test('count each day’s open steps, overdue ones included', () => {
    const work = buildWork({
      steps: [
        buildStep({
          startDate: '2025-05-01',
          endDate: '2025-05-03',
          progress: 100,
        }),
        buildStep({startDate: '2025-05-01', endDate: '2025-05-02'}),
        buildStep({startDate: '2025-05-03', endDate: '2025-05-09'}),
      ],
    });

    const reminders = listRemindersOfType('daily', [work]).slice(0, 3);

    expect(reminders.map(reminder => reminder.stepCount)).toEqual([1, 1, 2]);
  });

  test('begin on the first day that has a step', () => {
    const work = buildWork({steps: [buildStep({startDate: '2025-05-06'})]});

    expect(listRemindersOfType('daily', [work])[0].timestamp).toBe(
      toTimestamp('2025-05-06', '09:00'),
    );
  });

  test('skip a reminder time that is now', () => {
    const now = toLocalDateTime('2025-05-01', '09:00');

    const [reminder] = listRemindersOfType('daily', [buildWork()], {now});

    expect(getDate(reminder)).toBe('2025-05-02');
  });

  test('stop when every step is done', () => {
    const work = buildWork({steps: [buildStep({progress: 100})]});

    expect(listRemindersOfType('daily', [work])).toEqual([]);
  });

  test.each([
    ['skip a day off for a work planned by hours', 'hours', '2025-05-03'],
    ['ignore a day off for a work planned by days', 'days', '2025-05-02'],
  ])('%s', (_, planningMode, expectedDate) => {
    const workingHours = setSpecialDay(DEFAULT_WORKING_HOURS, '2025-05-02', 0);

    const reminders = listRemindersOfType(
      'daily',
      [buildWork({planningMode})],
      {workingHours},
    );

    expect(reminders.slice(0, 2).map(getDate)).toEqual([
      '2025-05-01',
      expectedDate,
    ]);
  });

  test('carry the day’s page target', () => {
    const step = buildStep({
      estimate: {unit: 'page', minutes: 30},
      endDate: '2025-05-02',
    });
    const work = buildWork({
      planningMode: 'hours',
      pageCount: 6,
      steps: [step],
    });

    expect(listRemindersOfType('daily', [work])[0].pageCount).toBe(3);
  });
});

describe('submission reminders', () => {
  test('come three days before and on the submission date', () => {
    const work = {id: 'book', title: 'Book'};
    const works = [buildWork({...work, submissionDate: '2025-06-10'})];

    expect(listRemindersOfType('submission', works)).toMatchObject([
      {work, daysLeft: 3, timestamp: toTimestamp('2025-06-07', '09:00')},
      {work, daysLeft: 0, timestamp: toTimestamp('2025-06-10', '09:00')},
    ]);
  });

  test.each([
    ['08:00', '2025-06-09', '20:00'],
    ['10:59', '2025-06-09', '20:00'],
    ['11:00', '2025-06-10', '09:00'],
    [null, '2025-06-10', '09:00'],
  ])(
    'for a target with the cut-off %s end on %s at %s',
    (cutoffTime, expectedDate, expectedTime) => {
      const work = buildWork({
        submissionDate: '2025-06-10',
        deadlines: [
          buildDeadline({date: '2025-06-03', time: '07:00'}),
          buildDeadline({date: '2025-06-10', time: cutoffTime, isTarget: true}),
        ],
      });

      expect(listRemindersOfType('submission', [work])).toMatchObject([
        {daysLeft: 3},
        {cutoffTime, timestamp: toTimestamp(expectedDate, expectedTime)},
      ]);
    },
  );
});

test.each(['completed', 'archived'])(
  'a work that is %s has no reminder',
  status => {
    const works = [buildWork({status})];

    expect(listRemindersOfType('daily', works)).toEqual([]);
    expect(listRemindersOfType('submission', works)).toEqual([]);
  },
);

describe('the limit of 50', () => {
  test('keeps 7 daily reminders and the nearest submission reminders of 40 works', () => {
    const submissionDates = listDates({
      startDate: '2025-05-04',
      endDate: '2025-06-12',
    }).reverse();
    const works = submissionDates.map(submissionDate =>
      buildWork({submissionDate}),
    );
    const expectedDates = submissionDates
      .flatMap(date => [addDays(date, -3), date])
      .sort()
      .slice(0, 43);

    expect(listRemindersOfType('daily', works).map(getDate)).toEqual(
      listDates({startDate: '2025-05-01', endDate: '2025-05-07'}),
    );
    expect(listRemindersOfType('submission', works).map(getDate)).toEqual(
      expectedDates,
    );
  });

  test('puts the next 7 daily reminders before earlier submission reminders', () => {
    const works = Array.from({length: 40}, () =>
      buildWork({submissionDate: '2025-05-04'}),
    );

    expect(listRemindersOfType('daily', works)).toHaveLength(7);
  });

  test('puts a distant submission before further daily reminders', () => {
    const works = [buildWork({submissionDate: '2025-12-31'})];

    expect(listRemindersOfType('submission', works)).toHaveLength(2);
    expect(listRemindersOfType('daily', works)).toHaveLength(48);
  });
});
