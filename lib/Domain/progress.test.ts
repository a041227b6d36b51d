import {buildStep, buildWork} from '../../test/builders';
import {
  calculateProgressLag,
  calculateWorkProgress,
  getStepState,
} from './progress';

test.each([
  ['weights work progress by step weightDays', 100, 0, 70],
  ['rounds work progress', 5, 0, 4],
  ['caps work progress at 99 while a step is open', 100, 99, 99],
  ['reports 100 when every step is done', 100, 100, 100],
])('%s', (_, firstProgress, secondProgress, expectedProgress) => {
  const steps = [
    buildStep({weightDays: 7, progress: firstProgress}),
    buildStep({weightDays: 3, progress: secondProgress}),
  ];

  expect(calculateWorkProgress(buildWork({steps}))).toBe(expectedProgress);
});

describe('a work planned by hours', () => {
  // 10 pages × 36 minutes, then 1 weight day × 120 minutes.
  const buildHourWork = progress =>
    buildWork({
      planningMode: 'hours',
      pageCount: 10,
      steps: [
        buildStep({
          estimate: {unit: 'page', minutes: 36},
          endDate: '2025-05-04',
          progress,
        }),
        buildStep({estimate: null, weightDays: 1, startDate: '2025-05-05'}),
      ],
    });

  test('weights progress by total minutes', () => {
    expect(calculateWorkProgress(buildHourWork(100))).toBe(75);
  });

  test('weights expected progress by total minutes', () => {
    expect(calculateProgressLag(buildHourWork(0), '2025-05-05')).toBe(75);
  });
});

test.each([
  ['2025-04-20', 0],
  ['2025-05-01', 0],
  ['2025-05-02', 12.5],
  ['2025-05-08', 87.5],
  ['2025-06-01', 100],
])(
  'on %s an untouched step from 05-01 to 05-08 lags by %d points',
  (today, expectedLag) => {
    const steps = [buildStep({startDate: '2025-05-01', endDate: '2025-05-08'})];

    expect(calculateProgressLag(buildWork({steps}), today)).toBe(expectedLag);
  },
);

test.each([
  ['2025-05-05', 50, 'upcoming'],
  ['2025-05-06', 0, 'today'],
  ['2025-05-12', 95, 'today'],
  ['2025-05-13', 40, 'overdue'],
  ['2025-05-05', 100, 'done'],
  ['2025-05-13', 100, 'done'],
])(
  'on %s a step from 05-06 to 05-12 at %i percent has the state %s',
  (today, progress, expectedState) => {
    const step = buildStep({
      startDate: '2025-05-06',
      endDate: '2025-05-12',
      progress,
    });

    expect(getStepState(step, today)).toBe(expectedState);
  },
);
