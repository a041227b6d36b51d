import {buildStep, buildWork} from '../../test/builders';
import {findNextStep, listTodaySteps} from './todayList';

test('lists the current and overdue steps of all works by end date', () => {
  const current = buildStep({startDate: '2025-05-05', endDate: '2025-05-09'});
  const due = buildStep({startDate: '2025-05-01', endDate: '2025-05-05'});
  const overdue = buildStep({startDate: '2025-05-01', endDate: '2025-05-04'});
  const works = [
    buildWork({steps: [overdue, current]}),
    buildWork({steps: [due]}),
  ];

  expect(listTodaySteps(works, '2025-05-05').map(({step}) => step)).toEqual([
    overdue,
    due,
    current,
  ]);
});

test.each([
  ['a done step', {steps: [buildStep({progress: 100})]}],
  ['an upcoming step', {steps: [buildStep({startDate: '2025-05-06'})]}],
  ['an archived work', {status: 'archived'}],
  ['a completed work', {status: 'completed'}],
])('leaves out %s', (_, overrides) => {
  expect(listTodaySteps([buildWork(overrides)], '2025-05-05')).toEqual([]);
});

test('the next step is the open step that starts first', () => {
  const steps = [
    buildStep({startDate: '2025-05-02', progress: 100}),
    buildStep({startDate: '2025-05-09'}),
    buildStep({startDate: '2025-05-06'}),
  ];

  expect(findNextStep([buildWork({steps})], '2025-05-01').step).toBe(steps[2]);
});
