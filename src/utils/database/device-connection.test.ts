import { createConnection, MAX_CACHED_STATEMENT_COUNT } from './device-connection';

let connection, statements;

beforeEach(() => {
  statements = [];
  connection = createConnection({
    async prepareAsync(sql) {
      const statement = {
        executeForRawResultAsync: jest.fn(async (parameters) => {
          if (sql === 'INVALID') throw new Error('Statement failed');
          return { getAllAsync: async () => [parameters] };
        }),
        finalizeAsync: jest.fn(async () => undefined),
      };
      statements.push(statement);
      return statement;
    },
  });
});

test('a repeated statement is prepared once', async () => {
  await connection.execute('SELECT ?', [1]);
  expect(await connection.execute('SELECT ?', [2])).toEqual([[2]]);
  expect(statements).toHaveLength(1);
});

test('concurrent calls do not share a prepared statement', async () => {
  await connection.execute('SELECT ?', [1]);
  await Promise.all([connection.execute('SELECT ?', [2]), connection.execute('SELECT ?', [3])]);
  expect(statements[1].executeForRawResultAsync.mock.calls).toEqual([[[3]]]);
});

test('a failed statement is finalized and not reused', async () => {
  await expect(connection.execute('INVALID')).rejects.toThrow('Statement failed');
  await expect(connection.execute('INVALID')).rejects.toThrow('Statement failed');
  expect(statements.map(({ finalizeAsync }) => finalizeAsync.mock.calls.length)).toEqual([1, 1]);
});

test('a full cache finalizes the least recently used statement', async () => {
  await connection.execute('SELECT 0');
  for (let value = 1; value <= MAX_CACHED_STATEMENT_COUNT; value += 1) {
    await connection.execute('SELECT 0');
    await connection.execute(`SELECT ${value}`);
  }
  const finalized = statements.filter(({ finalizeAsync }) => finalizeAsync.mock.calls.length > 0);
  expect(finalized).toEqual([statements[1]]);
});
