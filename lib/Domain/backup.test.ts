import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {backupArbitrary} from '../../test/arbitraries';
import {BackupError, parseBackup, serializeBackup} from './backup';
import {BUILT_IN_TEMPLATES} from './templates';

const FIXTURE_TEXT = readFileSync(
  require.resolve('../../test/fixtures/backup-v1.json'),
  'utf8',
);
const FIXTURE = JSON.parse(FIXTURE_TEXT);

/** Returns the fixture's text with `value` at `path`, such as `works[0].title`. */
const replaceValue = (path, value) => {
  const file = JSON.parse(FIXTURE_TEXT);
  const keys = path.match(/[\w-]+/g);
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], file);
  parent[keys.at(-1)] = value;
  return JSON.stringify(file);
};

const listPaths = node =>
  typeof node === 'object' && node !== null
    ? Object.keys(node).flatMap(key => [
        key,
        ...listPaths(node[key]).map(path => `${key}.${path}`),
      ])
    : [];

const getParseError = text => {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error;
  }
};

test('opens a version 1 export without losing a field', () => {
  expect(JSON.parse(serializeBackup(parseBackup(FIXTURE_TEXT)))).toEqual(
    FIXTURE,
  );
});

test('nests each step in its work by order, whatever its index in the file', () => {
  const {works} = parseBackup(
    replaceValue('steps', [...FIXTURE.steps].reverse()),
  );

  expect(works.map(work => work.steps.map(step => step.name))).toEqual([
    ['プロット', '作画', '製本'],
    ['Design', 'Print files'],
    ['Rough', 'Finish'],
  ]);
});

test('takes the built-in templates from the app, not from the file', () => {
  const {templates} = parseBackup(replaceValue('templates[0].name', 'Renamed'));

  expect(templates.filter(template => template.builtIn)).toEqual(
    BUILT_IN_TEMPLATES,
  );
});

test('parsing any export gives the data that was exported', () => {
  fc.assert(
    fc.property(backupArbitrary, backup => {
      expect(parseBackup(serializeBackup(backup))).toEqual(backup);
    }),
  );
});

const reverseKeys = (_, value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte order mark', `\ufeff${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
  ['no whitespace', JSON.stringify(FIXTURE)],
  ['another key order', JSON.stringify(FIXTURE, reverseKeys)],
  ['escaped emoji', FIXTURE_TEXT.replace('🌻', '\\ud83c\\udf3b')],
])('a file re-saved with %s gives the same data', (_, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(FIXTURE_TEXT));
});

describe('rejects', () => {
  test.each([
    ['a truncated file', FIXTURE_TEXT.slice(0, 2000)],
    ['an empty file', ''],
    ['a file that is not JSON', 'title,date'],
  ])('%s', (_, text) => {
    expect(getParseError(text)).toMatchObject({
      reason: 'malformedJson',
      message: expect.stringContaining('Truncated or malformed JSON'),
    });
  });

  test.each([
    '{"app": "other", "schemaVersion": 1}',
    '{"works": []}',
    '[]',
    'null',
    '"shimepen"',
  ])('another app’s JSON: %s', text => {
    expect(getParseError(text)).toMatchObject({
      reason: 'otherApp',
      message: expect.stringContaining('Expected app "shimepen"'),
    });
  });

  test('a newer schemaVersion, whatever its layout', () => {
    expect(
      getParseError('{"app": "shimepen", "schemaVersion": 2}'),
    ).toMatchObject({
      reason: 'newerVersion',
      message: 'schemaVersion 2 exceeds supported version 1',
    });
  });

  test.each([
    ['works[0].submissionDate', '2025-06-31'],
    ['works[0].startDate', '2025-02-29'],
    ['works[0].startDate', '2025-06-11'],
    ['works[0].eventDate', '2025-06-12'],
    ['works[1].eventDate', '2025-04-25'],
    ['works[1].submissionDate', '9999-12-31'],
    ['works[0].deadlines[0].date', '06/03/2025'],
    ['steps[4].endDate', '2025-13-01'],
    ['steps[4].endDate', '2025-04-24'],
    ['steps[1].finishedPages[0].date', '2025-04-31'],
    ['notes[0].createdAt', '2025-02-30T00:00:00.000Z'],
    ['workingHours.extraTimes[0].endDate', '2025-04-27'],
  ])('the impossible date %s = %s', (location, date) => {
    expect(getParseError(replaceValue(location, date))).toMatchObject({
      reason: 'invalidDate',
      location,
      message: `${location}: Invalid date`,
    });
  });

  test('a special day on an impossible date', () => {
    const text = replaceValue('workingHours.specialDayMinutes', {
      '2025-02-30': 0,
    });

    expect(getParseError(text)).toMatchObject({
      reason: 'invalidDate',
      message: expect.stringContaining('2025-02-30'),
    });
  });

  test.each([
    ['works[1].id', FIXTURE.works[0].id],
    ['steps[4].id', FIXTURE.steps[0].id],
    ['notes[1].id', FIXTURE.notes[0].id],
    ['templates[1].id', FIXTURE.templates[0].id],
    ['works[0].deadlines[1].id', FIXTURE.works[0].deadlines[0].id],
  ])('a duplicate id at %s', (path, id) => {
    expect(getParseError(replaceValue(path, id))).toMatchObject({
      reason: 'duplicateId',
      message: `Duplicate id ${id}`,
    });
  });

  test.each([
    ['steps[0]', 'workId', 'missing'],
    ['notes[0]', 'workId', 'missing'],
    ['notes[1]', 'stepId', 'missing'],
    ['notes[1]', 'stepId', FIXTURE.steps[4].id],
    ['works[0]', 'templateId', 'missing'],
  ])('the dangling reference %s.%s = %s', (record, field, id) => {
    expect(getParseError(replaceValue(`${record}.${field}`, id))).toMatchObject(
      {
        reason: 'danglingReference',
        message: `${field} ${id} refers to a missing record`,
      },
    );
  });

  test.each([
    ['works[0].title', '  ', 'works[0].title: Expected 1 to 60 graphemes'],
    ['works[0].status', 'paused', 'works[0].status'],
    ['works[0].bufferDays', 15, 'works[0].bufferDays'],
    ['works[0].pageCount', null, 'pageCount is required'],
    ['works[0].pageCount', 4, 'within pageCount'],
    ['works[0].deadlines[0].isTarget', true, 'one target'],
    ['works[0].deadlines[1].date', '2025-06-11', 'on submissionDate'],
    ['steps', [], 'works[0].steps'],
    ['steps[5].progress', 101, 'steps[5].progress'],
    ['steps[5].weightDays', 1.5, 'steps[5].weightDays'],
    ['steps[0].doneAt', null, 'doneAt must be set'],
    ['steps[1].estimate.minutes', 0, 'minutes is out of range'],
    ['steps[1].finishedPages[1].pageNumber', 1, 'must be ascending'],
    ['templates[4].builtIn', true, 'builtIn does not match id'],
    ['workingHours.weekdayMinutes', [0, 0, 0, 0, 0, 0, 0], 'one weekday'],
    ['workingHours.weekdayMinutes[0]', 961, 'weekdayMinutes[0]'],
    ['settings.reminderTime', '24:00', 'settings.reminderTime'],
  ])('the invalid value %s = %j', (path, value, expectedCause) => {
    expect(getParseError(replaceValue(path, value))).toMatchObject({
      reason: 'invalidValue',
      message: expect.stringContaining(expectedCause),
    });
  });

  test.each([
    [
      null,
      [
        'doneAt',
        'estimate',
        'eventDate',
        'morningProgress',
        'pageCount',
        'stepId',
        'templateId',
        'time',
      ],
    ],
    ['some text', ['name', 'text', 'title']],
    [[null], []],
    [{length: 3}, []],
  ])('%j with a BackupError everywhere but in %j', (value, expectedFields) => {
    const acceptedFields = new Set();

    for (const path of listPaths(FIXTURE)) {
      const error = getParseError(replaceValue(path, value));
      if (error) {
        expect(error).toBeInstanceOf(BackupError);
      } else {
        acceptedFields.add(path.split('.').at(-1));
      }
    }

    expect([...acceptedFields].sort()).toEqual(expectedFields);
  });
});
