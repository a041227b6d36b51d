import {isDeepStrictEqual} from 'node:util';
import {COMMAND_NAMES, generateCommand, startSimulation} from './simulation';

const SEED = 20250501;
const OPERATION_COUNT = 10_000;
const FAILURE_PERCENTAGE = 15;
const TIMEOUT_MILLISECONDS = 300_000;

// PRAGMA foreign_key_check would miss a reference that the schema omits.
const ORPHAN_QUERY = [
  ['works', 'templateId', 'templates'],
  ['templateSteps', 'templateId', 'templates'],
  ['steps', 'workId', 'works'],
  ['deadlines', 'workId', 'works'],
  ['notes', 'workId', 'works'],
  ['notes', 'stepId', 'steps'],
  ['finishedPages', 'stepId', 'steps'],
]
  .map(
    ([table, column, parentTable]) =>
      `SELECT '${table}.${column}' AS reference FROM ${table}
       WHERE ${column} NOTNULL AND ${column} NOT IN (SELECT id FROM ${parentTable})`,
  )
  .join(' UNION ALL ');

// Jest's deep equality is too slow for every operation, so it only reports a difference.
const expectEqual = (actual, expected) => {
  if (!isDeepStrictEqual(actual, expected)) {
    expect(actual).toStrictEqual(expected);
  }
};

const checkInvariants = async ({app, model}) => {
  const committedData = await app.loadCommittedData();
  expectEqual(app.getPublishedData(), committedData);
  expectEqual({...committedData, draft: await app.draftRepo.load()}, model);
  expectEqual(await app.sqliteFile.driver.query(ORPHAN_QUERY), []);
  expectEqual(app.store.getState().hasReminderFailure, false);
};

// A rejected command leaves the model as it was, so the invariants prove that nothing changed.
const executeWithFailure = async ({app, random}, {storages, execute}) => {
  app[random.pickItem(storages)].failNextWrite(statementCount =>
    random.pickInteger(0, statementCount),
  );
  const error = await execute().catch(reason => reason);
  expect(error?.message).toContain('Injected write failure');
};

test(
  '10,000 random operations with write failures and restarts lose no committed data',
  async () => {
    const simulation = await startSimulation(SEED);
    const counts = Object.fromEntries(
      COMMAND_NAMES.map(name => [name, {successCount: 0, failureCount: 0}]),
    );

    for (let index = 0; index < OPERATION_COUNT; index++) {
      const command = generateCommand(simulation);
      try {
        if (
          command.storages.length > 0 &&
          simulation.random.pickBoolean(FAILURE_PERCENTAGE)
        ) {
          await executeWithFailure(simulation, command);
          counts[command.name].failureCount += 1;
        } else {
          await command.execute();
          counts[command.name].successCount += 1;
        }
        await checkInvariants(simulation);
      } catch (error) {
        throw new Error(
          `${command.name} failed at operation ${index} of seed ${SEED}`,
          {cause: error},
        );
      }
    }

    expect(
      COMMAND_NAMES.filter(name => counts[name].successCount < 40),
    ).toEqual([]);
    expect(
      COMMAND_NAMES.filter(name => counts[name].failureCount === 0),
    ).toEqual(['advanceDate', 'restartApp']);
  },
  TIMEOUT_MILLISECONDS,
);
