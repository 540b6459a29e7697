import { dumpDatabase } from './database';

/**
 * Fails each SQL statement of `operation` in turn and expects `readState` to be unchanged,
 * until the operation runs to its end and changes the state.
 */
export async function expectAtomic(database, operation, readState = () => dumpDatabase(database)) {
  const initialState = await readState();
  for (let statementIndex = 0; ; statementIndex += 1) {
    database.connection.failAfter(statementIndex);
    const error = await operation().then(
      () => null,
      (reason) => reason,
    );
    database.connection.failAfter(null);
    if (error === null) break;
    expect((error.cause ?? error).message).toMatch(/^Injected failure/);
    expect(await readState()).toEqual(initialState);
  }
  expect(await readState()).not.toEqual(initialState);
}
