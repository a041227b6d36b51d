import {buildDeadline, buildStep, buildWork} from '../../test/builders';
import {layOutCalendarDays, listAgendaEntries} from './calendar';

const MAY = {startDate: '2025-05-01', endDate: '2025-05-31'};

const buildColoredWork = (colorId, startDate, endDate) =>
  buildWork({colorId, steps: [buildStep({startDate, endDate})]});

const listLaneColors = day => day.bars.map(bar => bar && bar.colorId);

describe('lanes', () => {
  const works = [
    buildColoredWork('blue', '2025-05-01', '2025-05-03'),
    buildColoredWork('pink', '2025-05-02', '2025-05-09'),
    buildColoredWork('teal', '2025-05-03', '2025-05-04'),
    buildColoredWork('violet', '2025-05-03', '2025-05-04'),
  ];

  test('a work keeps its lane after the lanes above it empty', () => {
    const day = layOutCalendarDays(works, MAY).get('2025-05-05');

    expect(listLaneColors(day)).toEqual([null, 'pink', null]);
  });

  test('works beyond the three lanes are counted as hidden', () => {
    const day = layOutCalendarDays(works, MAY).get('2025-05-03');

    expect(listLaneColors(day)).toEqual(['blue', 'pink', 'teal']);
    expect(day).toMatchObject({workCount: 4, hiddenWorkCount: 1});
  });

  test('a hidden work takes the first lane that empties', () => {
    const day = layOutCalendarDays(works, MAY).get('2025-05-04');

    expect(listLaneColors(day)).toEqual(['violet', 'pink', 'teal']);
    expect(day.hiddenWorkCount).toBe(0);
  });
});

test.each([
  ['2025-05-01', false, false],
  ['2025-05-02', false, true],
  ['2025-05-03', true, true],
])(
  'the bar on %s has isStepStart %s and isStepEnd %s',
  (date, isStepStart, isStepEnd) => {
    const steps = [
      buildStep({startDate: '2025-04-28', endDate: '2025-05-02'}),
      buildStep({startDate: '2025-05-03', endDate: '2025-05-03'}),
    ];

    const {bars} = layOutCalendarDays([buildWork({steps})], MAY).get(date);

    expect(bars[0]).toMatchObject({isStepStart, isStepEnd});
  },
);

test('the bar breaks before a day that two steps share', () => {
  const steps = [
    buildStep({startDate: '2025-05-01', endDate: '2025-05-05'}),
    buildStep({startDate: '2025-05-05', endDate: '2025-05-09'}),
  ];

  const days = layOutCalendarDays([buildWork({steps})], MAY);

  expect(days.get('2025-05-04').bars[0].isStepEnd).toBe(true);
  expect(days.get('2025-05-05').bars[0].isStepStart).toBe(true);
});

test('marks the submission date of a work without printer deadlines', () => {
  const work = buildWork({submissionDate: '2025-05-20'});

  expect(layOutCalendarDays([work], MAY).get('2025-05-20').milestones).toEqual([
    {type: 'submission', date: '2025-05-20', work, deadline: null},
  ]);
});

describe('the agenda', () => {
  const work = buildWork({
    submissionDate: '2025-05-20',
    eventDate: '2025-05-25',
    deadlines: [
      buildDeadline({date: '2025-05-10'}),
      buildDeadline({date: '2025-05-20', isTarget: true}),
    ],
    steps: [
      buildStep({startDate: '2025-04-20', endDate: '2025-04-27'}),
      buildStep({startDate: '2025-04-28', endDate: '2025-05-10'}),
      buildStep({startDate: '2025-05-11', endDate: '2025-05-18'}),
    ],
  });

  test('of a month lists its steps and milestones by date', () => {
    expect(
      listAgendaEntries([work], MAY).map(({type, date}) => [type, date]),
    ).toEqual([
      ['step', '2025-04-28'],
      ['deadline', '2025-05-10'],
      ['step', '2025-05-11'],
      ['submission', '2025-05-20'],
      ['event', '2025-05-25'],
    ]);
  });

  test('of a day includes a step that ends on it', () => {
    const day = {startDate: '2025-05-18', endDate: '2025-05-18'};

    expect(listAgendaEntries([work], day)).toMatchObject([
      {step: work.steps[2]},
    ]);
  });
});
