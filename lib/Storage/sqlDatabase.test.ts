import {Buffer} from 'node:buffer';
import {
  buildDeadline,
  buildFinishedPages,
  buildNote,
  buildRecords,
  buildStep,
  buildTemplate,
  buildWork,
} from '../../test/builders';
import {createSqliteFile} from '../../test/sqliteFile';
import {loadRecords} from '../Services/loadStoredData';
import {buildWorkStatements} from './sqlWorkRepo';

const template = buildTemplate({id: 'template'});
const work = buildWork({
  id: 'work',
  templateId: 'template',
  startDate: '2025-05-01',
  submissionDate: '2025-06-10',
  pageCount: 8,
  steps: [
    buildStep({
      estimate: {unit: 'page', minutes: 30},
      progress: 25,
      finishedPages: buildFinishedPages(2),
    }),
  ],
  deadlines: [buildDeadline({isTarget: true}), buildDeadline()],
});
const records = buildRecords({
  works: [work],
  notes: [buildNote({workId: 'work', text: 'Secret ending'})],
  templates: [template],
});

const openFilledDatabase = async () => {
  const sqliteFile = await createSqliteFile();
  const database = await sqliteFile.openDatabase();
  await database.replaceAll(records);
  return {...sqliteFile, database};
};

describe('constraints', () => {
  test.each([
    ['CHECK', "works SET title = ''"],
    ['CHECK', "works SET category = 'novel'"],
    ['CHECK', "works SET status = 'paused'"],
    ['CHECK', "works SET submissionDate = '2025-06-31'"],
    ['CHECK', "works SET submissionDate = '2025-06-10T00:00:00Z'"],
    ['CHECK', "works SET eventDate = 'soon'"],
    ['CHECK', "works SET eventDate = '2025-06-09'"],
    ['CHECK', "works SET startDate = '2025-06-11'"],
    ['CHECK', 'works SET bufferDays = 15'],
    ['CHECK', 'works SET pageCount = 501'],
    ['CHECK', 'steps SET progress = 101'],
    ['CHECK', 'steps SET progress = 100, doneAt = NULL'],
    ['CHECK', 'steps SET weightDays = 0'],
    ['CHECK', 'steps SET position = 20'],
    ['CHECK', "steps SET startDate = '2025-05-02', endDate = '2025-05-01'"],
    ['CHECK', "steps SET estimateUnit = 'page', estimateMinutes = NULL"],
    ['CHECK', "deadlines SET time = '9:00'"],
    ['CHECK', "deadlines SET time = '24:00'"],
    ['CHECK', "notes SET text = ''"],
    ['CHECK', 'weekdayHours SET minutes = 961'],
    ['NOT NULL', 'works SET submissionDate = NULL'],
    ['UNIQUE', 'deadlines SET isTarget = 1'],
    ['UNIQUE', 'finishedPages SET pageNumber = 1'],
    ['FOREIGN KEY', "works SET templateId = 'missing'"],
    ['FOREIGN KEY', "steps SET workId = 'missing'"],
    ['FOREIGN KEY', "deadlines SET workId = 'missing'"],
    ['FOREIGN KEY', "finishedPages SET stepId = 'missing'"],
    ['FOREIGN KEY', "notes SET workId = 'missing'"],
    ['FOREIGN KEY', "notes SET stepId = 'missing'"],
  ])('%s rejects UPDATE %s', async (constraint, update) => {
    const {driver} = await openFilledDatabase();

    await expect(
      driver.executeBatch([{sql: `UPDATE ${update}`}]),
    ).rejects.toThrow(`${constraint} constraint failed`);
  });

  test('a reopened connection enforces foreign keys', async () => {
    const {database, openDatabase} = await openFilledDatabase();
    database.close();

    const {noteRepo} = await openDatabase();

    await expect(noteRepo.save(buildNote({workId: 'missing'}))).rejects.toThrow(
      'FOREIGN KEY constraint failed',
    );
  });
});

describe('deletion', () => {
  test.each(['steps', 'finishedPages', 'deadlines', 'notes'])(
    'a deleted work leaves no row in %s',
    async table => {
      const {database, driver} = await openFilledDatabase();

      await database.workRepo.delete('work');

      expect(await driver.query(`SELECT * FROM ${table}`)).toEqual([]);
    },
  );

  test('a deleted template leaves no step row', async () => {
    const {database, driver} = await openFilledDatabase();

    await database.templateRepo.delete('template');

    expect(
      await driver.query(
        "SELECT * FROM templateSteps WHERE templateId = 'template'",
      ),
    ).toEqual([]);
  });

  test('deleted text is erased from the file', async () => {
    const {database, sqlite} = await openFilledDatabase();

    await database.workRepo.delete('work');

    const bytes = Buffer.from(sqlite.export());
    expect(bytes.includes(template.name)).toBe(true);
    expect(bytes.includes('Secret ending')).toBe(false);
  });
});

describe('rollback', () => {
  test('a constraint failure on the last step reverts the rest of the save', async () => {
    const {database} = await openFilledDatabase();
    const steps = [buildStep(), buildStep({weightDays: 61})];

    await expect(
      database.workRepo.save({
        work: {...work, title: 'Renamed', steps},
        previousWork: work,
      }),
    ).rejects.toThrow('CHECK constraint failed');

    expect(await loadRecords(database)).toEqual(records);
  });

  const change = {
    work: {...work, title: 'Renamed', steps: [buildStep()], deadlines: []},
    previousWork: work,
  };
  test.each([...buildWorkStatements(change).keys()])(
    'a failure after statement %i of a save changes nothing',
    async index => {
      const {database, failNextWrite} = await openFilledDatabase();
      failNextWrite(() => index + 1);

      await expect(database.workRepo.save(change)).rejects.toThrow(
        'Injected write failure',
      );

      expect(await loadRecords(database)).toEqual(records);
    },
  );
});

test.each([
  "<b>A&B</b> {{count}} $t(x) '; --",
  '"); DROP TABLE works; ? :id \\ %',
  '夏の新刊🌻',
  `${'あ'.repeat(59)}👨‍👩‍👧‍👦`,
  '007',
  'null',
])('stores %s literally in every text column', async text => {
  const {database} = await openFilledDatabase();
  const textRecords = buildRecords({
    works: [
      buildWork({
        id: 'work',
        title: text,
        steps: [buildStep({name: text})],
        deadlines: [buildDeadline({name: text, isTarget: true})],
      }),
    ],
    notes: [buildNote({workId: 'work', text})],
    templates: [
      buildTemplate({
        name: text,
        steps: [{name: text, weightDays: 1, estimate: null}],
      }),
    ],
  });

  await database.replaceAll(textRecords);

  expect(await loadRecords(database)).toEqual(textRecords);
});
