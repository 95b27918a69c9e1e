import { createExpoSqlExecutor } from './createExpoSqlExecutor';

jest.mock('expo-sqlite', () => require('../../test/native/fakeExpoSqlite'));

it('returns rows as arrays of column values', async () => {
  expect(await createExpoSqlExecutor(':memory:')('SELECT ?, ?', [1, 'two'])).toEqual([[1, 'two']]);
});

it("rejects with the statement's error and not with that of finalizing it", async () => {
  const execution = createExpoSqlExecutor(':memory:')('SELECT * FROM missing', []);

  await expect(execution).rejects.toMatchObject({ message: 'no such table: missing' });
});
