import {buildRecords, buildWork} from '../../test/builders';
import {createSqliteFile} from '../../test/sqliteFile';
import {INITIAL_RECORDS} from '../Domain/defaults';
import {loadRecords} from '../Services/loadStoredData';
import {migrateDatabase, MIGRATIONS} from './migrations';

const records = buildRecords({
  works: [buildWork()],
  workingHours: {
    weekdayMinutes: [60, 0, 0, 0, 0, 0, 0],
    specialDayMinutes: {},
    extraTimes: [],
  },
});
const ADD_COLUMN = {sql: 'ALTER TABLE works ADD copyCount INTEGER DEFAULT 50'};

const createFilledFile = async () => {
  const sqliteFile = await createSqliteFile();
  const database = await sqliteFile.openDatabase();
  await database.replaceAll(records);
  return {...sqliteFile, database};
};

test('seeds a new database with the four built-in templates', async () => {
  const {openDatabase} = await createSqliteFile();

  const templates = await (await openDatabase()).templateRepo.loadAll();

  expect(
    templates.map(({name, steps}) => [
      name,
      steps.map(step => step.weightDays),
    ]),
  ).toEqual([
    ['Full-colour book', [7, 10, 14, 3]],
    ['Monochrome comic', [7, 7, 10, 7, 3]],
    ['Illustration', [2, 4, 5, 2]],
    ['Goods', [5, 3, 4, 2]],
  ]);
});

test('opening a current database writes nothing', async () => {
  const {sqlite, openDatabase} = await createFilledFile();
  const bytes = sqlite.export();

  await openDatabase();

  expect(sqlite.export()).toEqual(bytes);
});

test('seeds on the next launch when the first seeding fails', async () => {
  const {openDatabase, failNextWrite} = await createSqliteFile();
  failNextWrite(statementCount => statementCount - 2);
  await expect(openDatabase()).rejects.toThrow('Injected write failure');

  expect(await loadRecords(await openDatabase())).toEqual(INITIAL_RECORDS);
});

test('applies a pending migration once', async () => {
  const {driver} = await createFilledFile();

  await migrateDatabase(driver, [...MIGRATIONS, [ADD_COLUMN]]);
  await migrateDatabase(driver, [...MIGRATIONS, [ADD_COLUMN]]);

  expect(await driver.query('SELECT copyCount FROM works')).toEqual([
    {copyCount: 50},
  ]);
});

test('an upgrade keeps the records and does not seed again', async () => {
  const {driver, database} = await createFilledFile();

  await migrateDatabase(driver, [...MIGRATIONS, [ADD_COLUMN]]);

  expect(await loadRecords(database)).toEqual(records);
});

test('an upgrade that fails halfway leaves the file unchanged', async () => {
  const {sqlite, driver} = await createFilledFile();
  const bytes = sqlite.export();

  await expect(
    migrateDatabase(driver, [
      ...MIGRATIONS,
      [ADD_COLUMN],
      [{sql: 'DELETE FROM steps'}, {sql: 'DROP TABLE missing'}],
    ]),
  ).rejects.toThrow('no such table: missing');

  expect(sqlite.export()).toEqual(bytes);
});

test('a failed migration closes the connection', async () => {
  const {driver, openDatabase, failNextWrite} = await createSqliteFile();
  jest.spyOn(driver, 'close');
  failNextWrite(() => 3);

  await expect(openDatabase()).rejects.toThrow('Injected write failure');

  expect(driver.close).toHaveBeenCalledTimes(1);
});
