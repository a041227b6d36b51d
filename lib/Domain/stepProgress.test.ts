import {
  buildFinishedPages,
  buildStep,
  buildWork,
  TIMESTAMP,
  TODAY,
} from '../../test/builders';
import {toLocalDateTime} from './dates';
import {
  applyProgressChange,
  finishAllSteps,
  getHighestFinishedPage,
} from './stepProgress';

const NOW = toLocalDateTime(TODAY);
const PAGE_ESTIMATE = {unit: 'page', minutes: 60};

describe('a step tracked by percentage', () => {
  const changeProgress = (progress, change) =>
    applyProgressChange(buildWork(), buildStep({progress}), change, NOW);

  test.each([
    [40, 'increase', 45],
    [97, 'increase', 100],
    [100, 'decrease', 95],
    [3, 'decrease', 0],
    [40, 'finish', 100],
  ])('at %i goes by %s to %i', (progress, type, expectedProgress) => {
    expect(changeProgress(progress, {type}).progress).toBe(expectedProgress);
  });

  test.each([
    ['gets doneAt on reaching 100', 95, 100, NOW.toISOString()],
    ['keeps doneAt while it stays at 100', 100, 100, TIMESTAMP],
    ['loses doneAt below 100', 100, 95, null],
  ])('%s', (_, previousProgress, progress, doneAt) => {
    expect(
      changeProgress(previousProgress, {type: 'set', progress}),
    ).toMatchObject({progress, doneAt});
  });

  test('returns to the progress of a snapshot', () => {
    const snapshot = buildStep({progress: 40});

    expect(changeProgress(100, {type: 'restore', snapshot})).toMatchObject({
      progress: 40,
      doneAt: null,
    });
  });

  test('gets back the pages that a snapshot kept from hour mode', () => {
    const finishedPages = [{pageNumber: 3, date: '2025-04-28'}];
    const snapshot = buildStep({
      estimate: PAGE_ESTIMATE,
      progress: 25,
      finishedPages,
    });
    const work = buildWork({pageCount: 4, steps: [snapshot]});
    const doneStep = applyProgressChange(work, snapshot, {type: 'finish'}, NOW);

    const step = applyProgressChange(
      work,
      doneStep,
      {type: 'restore', snapshot},
      NOW,
    );

    expect(step.finishedPages).toEqual(finishedPages);
  });
});

describe('a step tracked by pages', () => {
  const changePages = (pageCount, finishedPages, change) =>
    applyProgressChange(
      buildWork({planningMode: 'hours', pageCount}),
      buildStep({estimate: PAGE_ESTIMATE, finishedPages}),
      change,
      NOW,
    );

  test.each([
    [1, 500, 1],
    [2, 3, 67],
    [499, 500, 99],
    [500, 500, 100],
  ])(
    'with %i of %i pages finished is at %i percent',
    (finishedCount, pageCount, expectedProgress) => {
      const {progress} = changePages(
        pageCount,
        buildFinishedPages(finishedCount - 1),
        {type: 'increase'},
      );

      expect(progress).toBe(expectedProgress);
    },
  );

  const page1 = {pageNumber: 1, date: '2025-04-30'};
  const page2 = {pageNumber: 2, date: TODAY};
  const page3 = {pageNumber: 3, date: '2025-04-28'};
  const page4 = {pageNumber: 4, date: TODAY};

  test.each([
    [
      'finishes the first open page on increase',
      {type: 'increase'},
      [page1, page2, page3],
    ],
    [
      'reopens the latest finished page on decrease',
      {type: 'decrease'},
      [page3],
    ],
    [
      'finishes any open page on toggle',
      {type: 'togglePage', pageNumber: 4},
      [page1, page3, page4],
    ],
    [
      'reopens a finished page on toggle',
      {type: 'togglePage', pageNumber: 3},
      [page1],
    ],
    [
      'dates only the open pages today on finish',
      {type: 'finish'},
      [page1, page2, page3, page4],
    ],
  ])('%s', (_, change, expectedPages) => {
    expect(changePages(4, [page1, page3], change).finishedPages).toEqual(
      expectedPages,
    );
  });

  test('stays at 0 on decrease without a finished page', () => {
    expect(changePages(4, [], {type: 'decrease'}).progress).toBe(0);
  });

  test('returns to the pages of a snapshot', () => {
    const snapshot = buildStep({progress: 25, finishedPages: [page3]});

    expect(
      changePages(4, [page1, page2, page3, page4], {type: 'restore', snapshot}),
    ).toMatchObject({progress: 25, finishedPages: [page3]});
  });
});

describe('finishAllSteps', () => {
  test('keeps the doneAt of a step that was done', () => {
    const steps = [
      buildStep({progress: 100, doneAt: TIMESTAMP}),
      buildStep({progress: 40}),
    ];

    expect(finishAllSteps(buildWork({steps}), NOW)).toMatchObject([
      {progress: 100, doneAt: TIMESTAMP},
      {progress: 100, doneAt: NOW.toISOString()},
    ]);
  });

  test('finishes every page', () => {
    const work = buildWork({
      planningMode: 'hours',
      pageCount: 4,
      steps: [buildStep({estimate: PAGE_ESTIMATE})],
    });

    expect(finishAllSteps(work, NOW)[0].finishedPages).toEqual(
      buildFinishedPages(4, TODAY),
    );
  });
});

test('finds the highest finished page of any step', () => {
  const steps = [
    buildStep({finishedPages: buildFinishedPages(5)}),
    buildStep({finishedPages: [{pageNumber: 12, date: TODAY}]}),
    buildStep(),
  ];

  expect(getHighestFinishedPage(buildWork({steps}))).toBe(12);
});

test('a snapshot restores a percentage that a mode switch kept beside its pages', () => {
  const work = buildWork({planningMode: 'hours', pageCount: 8});
  const snapshot = buildStep({
    estimate: PAGE_ESTIMATE,
    progress: 95,
    finishedPages: buildFinishedPages(7),
  });
  const doneStep = applyProgressChange(work, snapshot, {type: 'finish'}, NOW);

  const step = applyProgressChange(
    work,
    doneStep,
    {type: 'restore', snapshot},
    NOW,
  );

  expect(step).toMatchObject({
    progress: 95,
    finishedPages: snapshot.finishedPages,
  });
});
