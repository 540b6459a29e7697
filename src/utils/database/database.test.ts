import fc from 'fast-check';

import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';

import { defineDeviceState } from './device-state';

const counter = defineDeviceState('counter');

async function incrementCounter(transaction) {
  const value = ((await counter.read(transaction)) ?? 0) + 1;
  await counter.write(transaction, value);
  return value;
}

async function incrementAndThrow(transaction) {
  await incrementCounter(transaction);
  throw new Error('Mutation failed');
}

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

test('concurrent writes run one at a time, in call order', async () => {
  const writes = [1, 2, 3].map(() => database.write(incrementCounter));
  expect(await Promise.all(writes)).toEqual([1, 2, 3]);
});

test('a read does not wait for an earlier read', async () => {
  let secondRead;
  await database.read(async () => {
    secondRead = await database.read(counter.read);
  });
  expect(secondRead).toBeNull();
});

test('a write waits for a running read, and precedes a later one', async () => {
  const readTwice = async (session) => [await counter.read(session), await counter.read(session)];
  const results = await Promise.all([
    database.read(readTwice),
    database.write(incrementCounter),
    database.read(readTwice),
  ]);
  expect(results).toEqual([[null, null], 1, [1, 1]]);
});

test('a mutation that throws is rolled back', async () => {
  await expect(database.write(incrementAndThrow)).rejects.toThrow('Mutation failed');
  expect(await database.read(counter.read)).toBeNull();
});

test('a read started during a transaction does not see its uncommitted rows', async () => {
  let pendingRead;
  const write = database.write(async (transaction) => {
    await incrementCounter(transaction);
    pendingRead = database.read(counter.read);
    await incrementAndThrow(transaction);
  });
  await expect(write).rejects.toThrow('Mutation failed');
  expect(await pendingRead).toBeNull();
});

test('a failure at any statement, including BEGIN and COMMIT, stores nothing', async () => {
  await expectAtomic(database, () => database.write(incrementCounter));
});

test('the original error is reported when SQLite has already rolled back', async () => {
  await database.write(incrementCounter);
  const write = database.write((transaction) =>
    transaction.execute("INSERT OR ROLLBACK INTO device_state VALUES ('counter', '9')"),
  );
  await expect(write).rejects.toThrow('UNIQUE constraint failed');
});

test('any concurrent mix of writes stores exactly those that succeeded', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean()), async (outcomes) => {
      await database.write((transaction) => counter.write(transaction, 0));
      await Promise.allSettled(
        outcomes.map((succeeds) => database.write(succeeds ? incrementCounter : incrementAndThrow)),
      );
      expect(await database.read(counter.read)).toBe(outcomes.filter(Boolean).length);
    }),
  );
});

test('a commit listener runs for a commit and not for a rollback', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);
  await Promise.allSettled([database.write(incrementCounter), database.write(incrementAndThrow)]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an unsubscribed commit listener does not run', async () => {
  const listener = jest.fn();
  const unsubscribe = database.subscribeToCommits(listener);
  unsubscribe();
  await database.write(incrementCounter);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['foreign_keys', 1],
  ['synchronous', 2],
])('PRAGMA %s is %i after opening', async (pragma, expected) => {
  const rows = await database.read((session) => session.execute(`PRAGMA ${pragma}`));
  expect(rows).toEqual([[expected]]);
});
