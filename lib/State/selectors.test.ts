import {buildContext, buildStep, buildWork} from '../../test/builders';
import {selectTodayOverview} from './selectors';

const selectOnThursday = (...works) =>
  selectTodayOverview(buildContext({today: '2025-05-01', works}));

const currentStep = buildStep({startDate: '2025-05-01', endDate: '2025-05-10'});
const overdueStep = buildStep({startDate: '2025-04-20', endDate: '2025-04-30'});
const futureStep = buildStep({startDate: '2025-05-20', endDate: '2025-05-25'});

test.each(['completed', 'archived'])('ignores a work that is %s', status => {
  const work = buildWork({
    status,
    planningMode: 'hours',
    steps: [overdueStep, futureStep],
  });

  expect(selectOnThursday(work)).toMatchObject({
    activeWorks: [],
    behindWorks: [],
    todaySteps: [],
    nextStep: undefined,
    mascotTrigger: 'noWork',
    availableMinutes: null,
  });
});

test.each(['activeWorks', 'behindWorks'])(
  'sorts %s by submission date',
  listName => {
    const overview = selectOnThursday(
      buildWork({
        id: 'july',
        submissionDate: '2025-07-01',
        steps: [overdueStep],
      }),
      buildWork({
        id: 'june',
        submissionDate: '2025-06-01',
        steps: [overdueStep],
      }),
    );

    expect(overview[listName].map(item => (item.work ?? item).id)).toEqual([
      'june',
      'july',
    ]);
  },
);

test('an overdue step makes the mascot trigger behind', () => {
  const overview = selectOnThursday(buildWork({steps: [overdueStep]}));

  expect(overview.mascotTrigger).toBe('behind');
});

test('offers the next step when nothing is due', () => {
  const work = buildWork({steps: [futureStep]});

  expect(selectOnThursday(work).nextStep).toEqual({work, step: futureStep});
});

test('offers no next step while a step is due', () => {
  const work = buildWork({steps: [currentStep, futureStep]});

  expect(selectOnThursday(work)).toMatchObject({
    todaySteps: [{step: currentStep}],
    nextStep: undefined,
  });
});

test('lists the active works whose steps are all done', () => {
  const finishedWork = buildWork({steps: [buildStep({progress: 100})]});

  const overview = selectOnThursday(finishedWork, buildWork());

  expect(overview.finishedWorks).toEqual([finishedWork]);
});

test('totals the minutes of hour-mode works only', () => {
  const buildOneDayWork = (planningMode, minutes) =>
    buildWork({
      planningMode,
      steps: [
        buildStep({endDate: '2025-05-01', estimate: {unit: 'total', minutes}}),
      ],
    });

  const overview = selectOnThursday(
    buildOneDayWork('hours', 30),
    buildOneDayWork('hours', 45),
    buildOneDayWork('days', 20),
  );

  expect(overview).toMatchObject({plannedMinutes: 75, availableMinutes: 120});
});
