import fc from 'fast-check';
import {workArbitrary} from '../../test/arbitraries';
import {
  buildContext,
  buildFinishedPages,
  buildStep,
  buildWork,
  TIMESTAMP,
  TODAY,
} from '../../test/builders';
import {toLocalDateTime} from './dates';
import {PLANNING_MODES} from './entities';
import {workSchema} from './schemas';
import {SUGGESTED_TEMPLATES} from './templates';
import {
  applyStepOutlines,
  applyWorkEdit,
  buildNewWork,
  shouldOfferReschedule,
} from './workEditing';

const NOW = toLocalDateTime(TODAY);
const PAGE_ESTIMATE = {unit: 'page', minutes: 60};

const toInput = work => ({
  title: work.title,
  category: work.category,
  startDate: work.startDate,
  submissionDate: work.submissionDate,
  eventDate: work.eventDate,
  bufferDays: work.bufferDays,
  planningMode: work.planningMode,
  pageCount: work.pageCount ?? 24,
  steps: work.steps,
});

const editWork = (work, changes) =>
  applyWorkEdit(
    work,
    {...toInput(work), colorId: work.colorId, ...changes},
    NOW,
  );

describe('a new work', () => {
  const createWork = (category, overrides, works = []) => {
    const {id: templateId, steps} = SUGGESTED_TEMPLATES[category];
    return buildNewWork(
      {
        ...toInput(buildWork({category, ...overrides})),
        templateId,
        steps: steps.map(step => ({...step, id: step.name})),
      },
      {id: category, createdAt: TIMESTAMP},
      buildContext({works}),
    );
  };

  test('runs before an earlier comic takes the hours', () => {
    const comic = createWork('comic', {
      planningMode: 'hours',
      pageCount: 32,
      submissionDate: '2025-07-29',
    });

    const {steps} = createWork(
      'goods',
      {planningMode: 'hours', submissionDate: '2025-07-10'},
      [comic],
    );

    expect([steps[0].startDate, steps.at(-1).endDate]).toEqual([
      '2025-05-23',
      '2025-05-26',
    ]);
  });

  test.each([
    ['comic', 'hours', 32],
    ['comic', 'days', null],
    ['goods', 'hours', null],
  ])(
    'of category %s planned by %s has pageCount %s',
    (category, planningMode, expectedPageCount) => {
      expect(
        createWork(category, {planningMode, pageCount: 32}).pageCount,
      ).toBe(expectedPageCount);
    },
  );

  test('gets the least used colour', () => {
    const works = ['blue', 'pink', 'violet', 'orange'].flatMap(colorId => [
      buildWork({colorId}),
      buildWork({colorId}),
    ]);

    expect(
      createWork('goods', {}, [...works, buildWork({colorId: 'teal'})]).colorId,
    ).toBe('teal');
  });

  test('reuses the colour of a work that is not active', () => {
    const works = [
      buildWork({colorId: 'blue'}),
      buildWork({colorId: 'pink', status: 'completed'}),
    ];

    expect(createWork('goods', {}, works).colorId).toBe('pink');
  });
});

test('changing a work’s dates keeps its step dates', () => {
  const work = buildWork();
  const changes = {submissionDate: '2025-05-05', bufferDays: 0};

  expect(editWork(work, changes)).toEqual({...work, ...changes});
});

test('reordering and deleting steps keeps the dates of the others', () => {
  const [first, second, third] = ['2025-05-03', '2025-05-06', '2025-05-09'].map(
    endDate => buildStep({endDate}),
  );
  const work = buildWork({steps: [first, second, third]});

  expect(applyStepOutlines(work, [third, first], NOW).steps).toEqual([
    third,
    first,
  ]);
});

test.each([
  ['2025-05-01', '2025-06-08'],
  ['2025-06-09', '2025-06-09'],
])(
  'a step added on %s, with the working end on 06-08, falls on %s',
  (today, expectedDate) => {
    const work = buildWork({submissionDate: '2025-06-10', bufferDays: 2});
    const outline = {id: 'new', name: 'Cover', weightDays: 3, estimate: null};

    const {steps} = applyStepOutlines(
      work,
      [...work.steps, outline],
      toLocalDateTime(today),
    );

    expect(steps[1]).toMatchObject({
      startDate: expectedDate,
      endDate: expectedDate,
    });
  },
);

test.each([
  [{title: 'Renamed'}, false],
  [{eventDate: '2025-07-01'}, false],
  [{startDate: '2025-05-02'}, true],
  [{submissionDate: '2025-07-01'}, true],
  [{bufferDays: 5}, true],
  [{planningMode: 'hours'}, true],
])('shouldOfferReschedule after the edit %j is %s', (changes, expected) => {
  const work = buildWork();

  expect(shouldOfferReschedule(work, editWork(work, changes))).toBe(expected);
});

test.each([
  [0, true],
  [100, false],
])(
  'shouldOfferReschedule after reordering steps at %i percent is %s',
  (progress, expected) => {
    const [first, second] = [buildStep({progress}), buildStep({progress})];
    const work = buildWork({steps: [first, second]});

    expect(
      shouldOfferReschedule(
        work,
        applyStepOutlines(work, [second, first], NOW),
      ),
    ).toBe(expected);
  },
);

describe('a step with 4 of 8 pages finished', () => {
  const step = buildStep({
    estimate: PAGE_ESTIMATE,
    progress: 50,
    finishedPages: buildFinishedPages(4),
  });
  const work = buildWork({planningMode: 'hours', pageCount: 8, steps: [step]});

  test('is at 25 percent when pageCount doubles', () => {
    expect(editWork(work, {pageCount: 16}).steps[0].progress).toBe(25);
  });

  test('is done when pageCount drops to 3', () => {
    expect(editWork(work, {pageCount: 3}).steps[0]).toMatchObject({
      progress: 100,
      doneAt: NOW.toISOString(),
      finishedPages: buildFinishedPages(3),
    });
  });

  test('keeps its percentage when its estimate becomes a total', () => {
    const outline = {...step, estimate: {unit: 'total', minutes: 480}};

    expect(applyStepOutlines(work, [outline], NOW)).toMatchObject({
      pageCount: null,
      steps: [{progress: 50, finishedPages: []}],
    });
  });
});

describe('switching modes', () => {
  test.each([
    [0, 0],
    [50, 4],
    [95, 7],
    [100, 8],
  ])(
    'turns %i percent into %i of 8 pages, dated before today',
    (progress, expectedCount) => {
      const work = buildWork({
        steps: [buildStep({estimate: PAGE_ESTIMATE, progress})],
      });

      const {steps} = editWork(work, {planningMode: 'hours', pageCount: 8});

      expect(steps[0].finishedPages).toEqual(
        buildFinishedPages(expectedCount, '2025-04-30'),
      );
    },
  );

  test('there and back keeps which pages are finished', () => {
    const step = buildStep({
      estimate: PAGE_ESTIMATE,
      progress: 13,
      finishedPages: [{pageNumber: 5, date: '2025-04-20'}],
    });
    const work = buildWork({
      planningMode: 'hours',
      pageCount: 8,
      steps: [step],
    });

    expect(
      editWork(editWork(work, {planningMode: 'days'}), {planningMode: 'hours'}),
    ).toEqual(work);
  });

  test('keeps any percentage at any pageCount', () => {
    fc.assert(
      fc.property(
        fc.nat(100),
        fc.integer({min: 1, max: 500}),
        (progress, pageCount) => {
          const work = buildWork({
            steps: [buildStep({estimate: PAGE_ESTIMATE, progress})],
          });

          const hourWork = editWork(work, {planningMode: 'hours', pageCount});
          const dayWork = editWork(hourWork, {planningMode: 'days'});

          expect(hourWork.steps[0].progress).toBe(progress);
          expect(dayWork.steps[0].progress).toBe(progress);
        },
      ),
    );
  });
});

test('any sequence of mode and pageCount edits leaves a work that can be stored', () => {
  const editsArbitrary = fc.array(
    fc.record({
      planningMode: fc.constantFrom(...PLANNING_MODES),
      pageCount: fc.integer({min: 1, max: 50}),
    }),
  );

  fc.assert(
    fc.property(workArbitrary, editsArbitrary, (work, edits) => {
      expect(
        workSchema.safeParse(edits.reduce(editWork, work)).error,
      ).toBeUndefined();
    }),
  );
});
