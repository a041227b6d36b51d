import {buildDeadline, buildWork} from '../../test/builders';
import {
  addDeadline,
  markTargetDeadline,
  moveSubmissionDate,
  removeDeadline,
  setDeadlines,
} from './deadlines';

const EARLY = buildDeadline({id: 'early', date: '2025-06-03'});
const REGULAR = buildDeadline({
  id: 'regular',
  date: '2025-06-10',
  isTarget: true,
});
const LATE = buildDeadline({id: 'late', date: '2025-06-14'});
const WORK = buildWork({
  submissionDate: '2025-06-10',
  deadlines: [EARLY, REGULAR, LATE],
});

test('takes the submission date from the target', () => {
  const deadlines = markTargetDeadline(WORK.deadlines, 'late');

  expect(setDeadlines(WORK, deadlines).submissionDate).toBe('2025-06-14');
});

test('keeps the submission date when the last deadline is removed', () => {
  expect(
    setDeadlines(WORK, removeDeadline([REGULAR], 'regular')),
  ).toMatchObject({submissionDate: '2025-06-10', deadlines: []});
});

test('sorts by date, then time, with an all-day deadline last on its date', () => {
  const morning = buildDeadline({date: '2025-06-10', time: '10:00'});
  const night = buildDeadline({date: '2025-06-10', time: '23:59'});

  expect(
    setDeadlines(WORK, [REGULAR, night, morning, EARLY]).deadlines,
  ).toEqual([EARLY, morning, night, REGULAR]);
});

test('moving the submission onto a deadline makes that deadline the target', () => {
  expect(moveSubmissionDate(WORK, '2025-06-03').deadlines).toEqual([
    {...EARLY, isTarget: true},
    {...REGULAR, isTarget: false},
    LATE,
  ]);
});

test('moving the submission to another date moves the target with it', () => {
  expect(moveSubmissionDate(WORK, '2025-06-20').deadlines).toEqual([
    EARLY,
    LATE,
    {...REGULAR, date: '2025-06-20'},
  ]);
});

test('an unchanged submission date keeps the target among deadlines on that date', () => {
  const morning = buildDeadline({date: '2025-06-10', time: '10:00'});
  const work = {...WORK, deadlines: [morning, REGULAR]};

  expect(moveSubmissionDate(work, '2025-06-10')).toEqual(work);
});

test.each([
  ['the first deadline is the target', [], true],
  ['a further deadline is not the target', [REGULAR], false],
])('%s', (_, deadlines, isTarget) => {
  expect(
    addDeadline(deadlines, {id: 'new', name: '割増'}, WORK).at(-1),
  ).toEqual({
    id: 'new',
    name: '割増',
    date: '2025-06-10',
    time: null,
    isTarget,
  });
});

test.each([
  ['early', 'regular', 'regular'],
  ['regular', 'regular', 'late'],
  ['late', 'late', 'regular'],
])(
  'removing %s while %s is the target leaves %s as the target',
  (removedId, targetId, expectedId) => {
    const deadlines = removeDeadline(
      markTargetDeadline(WORK.deadlines, targetId),
      removedId,
    );

    expect(deadlines.filter(deadline => deadline.isTarget)).toMatchObject([
      {id: expectedId},
    ]);
  },
);
