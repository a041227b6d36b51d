import {buildDeadline, buildWork} from '../../test/builders';
import {BOUNDS, MAX_LENGTH} from './limits';
import {
  hasErrors,
  validateDeadline,
  validateInteger,
  validateStep,
  validateText,
  validateWorkDates,
} from './validation';

describe('validateText', () => {
  test.each([
    ['empty text', ''],
    ['spaces and line breaks', ' \n\t'],
    ['a full-width space', '\u3000'],
    ['a zero-width space', '\u200b'],
    ['a NUL character', '\0'],
  ])('rejects %s', (_, text) => {
    expect(validateText(text, 60)).toEqual({code: 'required'});
  });

  test.each([
    ['a joined emoji as one character', `${'あ'.repeat(59)}👨‍👩‍👧‍👦`],
    ['a kana and its combining mark as one character', 'か\u3099'.repeat(60)],
    ['no surrounding spaces', ` ${'あ'.repeat(58)}入稿\u3000`],
  ])('counts %s', (_, text) => {
    expect(validateText(text, 60)).toBeNull();
  });

  test.each([
    ['workTitle', 60],
    ['templateName', 40],
    ['stepName', 30],
    ['note', 2000],
  ])('limits %s to %i characters', (field, max) => {
    expect(validateText('あ'.repeat(max), MAX_LENGTH[field])).toBeNull();
    expect(validateText('あ'.repeat(max + 1), MAX_LENGTH[field])).toEqual({
      code: 'tooLong',
      max,
    });
  });
});

test.each([
  ['bufferDays', 0, 14],
  ['weightDays', 1, 60],
  ['stepCount', 1, 20],
  ['deadlineCount', 0, 5],
  ['pageCount', 1, 500],
  ['dailyMinutes', 0, 960],
])('%s accepts only integers from %i to %i', (field, min, max) => {
  const values = [min - 1, min, min + 0.5, max, max + 1, NaN];

  expect(
    values.filter(value => validateInteger(value, BOUNDS[field]) === null),
  ).toEqual([min, max]);
});

test('reports each invalid field of a step', () => {
  expect(
    validateStep({name: 'a'.repeat(31), weightDays: 0, estimate: null}),
  ).toEqual({
    name: {code: 'tooLong', max: 30},
    weightDays: {code: 'outOfRange', min: 1, max: 60},
  });
});

describe('validateWorkDates', () => {
  const dates = {
    startDate: '2025-04-01',
    submissionDate: '2025-06-10',
    eventDate: null,
  };

  test.each([
    ['a past start date', {startDate: '2025-04-30'}],
    ['a submission today', {submissionDate: '2025-05-01'}],
    ['a start on the submission date', {startDate: '2025-06-10'}],
    ['an event on the submission date', {eventDate: '2025-06-10'}],
  ])('accepts %s', (_, overrides) => {
    expect(
      hasErrors(
        validateWorkDates({...dates, ...overrides}, '2025-05-01', null),
      ),
    ).toBe(false);
  });

  test.each([
    ['submissionDate', '2025-04-30', 'submissionInPast', '2025-05-01'],
    ['startDate', '2025-06-11', 'startAfterSubmission', '2025-06-10'],
    ['eventDate', '2025-06-09', 'eventBeforeSubmission', '2025-06-10'],
  ])('rejects %s %s with %s', (field, date, code, limitDate) => {
    const errors = validateWorkDates(
      {...dates, [field]: date},
      '2025-05-01',
      null,
    );

    expect(errors[field]).toEqual({code, limitDate});
  });

  test('accepts a past submission date that is unchanged', () => {
    expect(
      hasErrors(validateWorkDates(dates, '2025-07-01', buildWork(dates))),
    ).toBe(false);
  });

  test('rejects a change to another past submission date', () => {
    const errors = validateWorkDates(
      {...dates, submissionDate: '2025-06-20'},
      '2025-07-01',
      buildWork(dates),
    );

    expect(errors.submissionDate.code).toBe('submissionInPast');
  });

  test('rejects an event before the last printer deadline', () => {
    const work = buildWork({
      deadlines: [
        buildDeadline({date: '2025-06-10', isTarget: true}),
        buildDeadline({date: '2025-06-14'}),
      ],
    });

    const errors = validateWorkDates(
      {...dates, eventDate: '2025-06-12'},
      '2025-05-01',
      work,
    );

    expect(errors.eventDate).toEqual({
      code: 'eventBeforeDeadline',
      limitDate: '2025-06-14',
    });
  });

  test('accepts an earlier event when the target moves with the submission', () => {
    const work = buildWork({
      deadlines: [buildDeadline({date: '2025-06-10', isTarget: true})],
    });

    const errors = validateWorkDates(
      {...dates, submissionDate: '2025-06-01', eventDate: '2025-06-05'},
      '2025-05-01',
      work,
    );

    expect(hasErrors(errors)).toBe(false);
  });
});

test.each([
  ['accepts the event date', '2025-06-22', false, undefined],
  ['rejects a date after the event', '2025-06-23', false, 'deadlineAfterEvent'],
  ['accepts a missed deadline', '2025-04-30', false, undefined],
  ['rejects a target in the past', '2025-04-30', true, 'submissionInPast'],
  [
    'rejects a target before the start',
    '2025-05-09',
    true,
    'targetBeforeStart',
  ],
])('validateDeadline %s', (_, date, isTarget, expectedCode) => {
  const work = buildWork({startDate: '2025-05-10', eventDate: '2025-06-22'});

  const errors = validateDeadline(
    buildDeadline({date, isTarget}),
    work,
    '2025-05-01',
  );

  expect(errors.date?.code).toBe(expectedCode);
});
