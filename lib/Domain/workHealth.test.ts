import {buildContext, buildStep, buildWork} from '../../test/builders';
import {getWorkHealth, listBehindWorks} from './workHealth';

test.each([
  ['that starts today', '2025-05-01', 0, 'onTrack'],
  ['that lags by 15 points', '2025-05-06', 35, 'onTrack'],
  ['that lags by 16 points', '2025-05-06', 34, 'behind'],
  ['with an overdue step', '2025-05-11', 95, 'behind'],
  ['with an open step on the submission date', '2025-06-10', 95, 'behind'],
  ['with an open step after submission', '2025-06-11', 95, 'pastDeadline'],
  ['without an open step after submission', '2025-06-11', 100, 'allStepsDone'],
])('rates a work %s', (_, today, progress, expectedHealth) => {
  const work = buildWork({
    submissionDate: '2025-06-10',
    steps: [
      buildStep({startDate: '2025-05-01', endDate: '2025-05-10', progress}),
    ],
  });

  expect(getWorkHealth(work, 0, today)).toBe(expectedHealth);
});

test('a lag of exactly 15 points is on track despite floating-point error', () => {
  // Expected 4 × 100 / 15, actual 25 × 7 / 15.
  const steps = [
    buildStep({
      weightDays: 7,
      startDate: '2025-05-01',
      endDate: '2025-05-07',
      progress: 25,
    }),
    buildStep({weightDays: 8, startDate: '2025-05-08', endDate: '2025-05-15'}),
  ];

  expect(getWorkHealth(buildWork({steps}), 0, '2025-05-05')).toBe('onTrack');
});

test('a shortfall makes a work behind before any step is late', () => {
  const work = buildWork({
    planningMode: 'hours',
    submissionDate: '2025-05-01',
    steps: [buildStep({estimate: {unit: 'total', minutes: 121}})],
  });

  expect(
    listBehindWorks(buildContext({works: [work], today: '2025-05-01'})),
  ).toEqual([{work, shortfallMinutes: 1}]);
});

test('an archived work with an overdue step is not behind', () => {
  const work = buildWork({
    status: 'archived',
    steps: [buildStep({endDate: '2025-05-10'})],
  });

  expect(getWorkHealth(work, 0, '2025-05-20')).toBe('archived');
  expect(
    listBehindWorks(buildContext({works: [work], today: '2025-05-20'})),
  ).toEqual([]);
});
