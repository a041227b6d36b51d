import {open} from '@op-engineering/op-sqlite';
import {openOpSqliteDriver} from './opSqliteDriver';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const connection = {
  execute: jest.fn(),
  executeBatch: jest.fn(),
  close: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue(connection);
});

test('opens shimepen.sqlite in the default location', () => {
  openOpSqliteDriver();

  expect(open).toHaveBeenCalledWith({name: 'shimepen.sqlite'});
});

test('returns the rows of a query that runs outside a transaction', async () => {
  connection.execute.mockResolvedValue({rows: [{user_version: 1}]});

  const rows = await openOpSqliteDriver().query('PRAGMA user_version');

  expect(connection.execute).toHaveBeenCalledWith('PRAGMA user_version');
  expect(rows).toEqual([{user_version: 1}]);
});

test('passes all statements in one batch', async () => {
  await openOpSqliteDriver().executeBatch([
    {sql: 'INSERT INTO works VALUES (?, ?, ?)', params: [null, 2, '夏🌻']},
    {sql: 'DELETE FROM notes WHERE id = ?', params: ['note-1']},
  ]);

  expect(connection.executeBatch).toHaveBeenCalledWith([
    ['INSERT INTO works VALUES (?, ?, ?)', [null, 2, '夏🌻']],
    ['DELETE FROM notes WHERE id = ?', ['note-1']],
  ]);
});

test('passes an empty array for missing params', async () => {
  await openOpSqliteDriver().executeBatch([{sql: 'PRAGMA user_version = 1'}]);

  expect(connection.executeBatch).toHaveBeenCalledWith([
    ['PRAGMA user_version = 1', []],
  ]);
});

test('skips an empty batch', async () => {
  await openOpSqliteDriver().executeBatch([]);

  expect(connection.executeBatch).not.toHaveBeenCalled();
});

test('rejects when the batch fails', async () => {
  connection.executeBatch.mockRejectedValue(new Error('disk is full'));

  await expect(
    openOpSqliteDriver().executeBatch([{sql: 'DELETE FROM works'}]),
  ).rejects.toThrow('disk is full');
});

test('closes the connection', () => {
  openOpSqliteDriver().close();

  expect(connection.close).toHaveBeenCalledTimes(1);
});
