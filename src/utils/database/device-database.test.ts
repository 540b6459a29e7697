import { createTestConnection } from '@test/database';
import { createExpoDatabase } from '@test/expo-sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

let connection, deviceScratchDatabase, openDatabaseAsync, openDeviceDatabase;

beforeEach(async () => {
  jest.resetModules();
  connection = await createTestConnection();
  ({ openDatabaseAsync } = jest.requireMock('expo-sqlite'));
  ({ deviceScratchDatabase, openDeviceDatabase } = jest.requireActual('./device-database'));
  openDatabaseAsync.mockResolvedValue(createExpoDatabase(connection));
});

test('concurrent calls share one connection and one queue', async () => {
  const [first, second] = await Promise.all([openDeviceDatabase(), openDeviceDatabase()]);

  expect(second).toBe(first);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a connection that failed to open is opened by the next call', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));

  await expect(openDeviceDatabase()).rejects.toThrow('unable to open');
  await expect(openDeviceDatabase()).resolves.toHaveProperty('write');
});

test('a failed migration is retried on the same connection', async () => {
  connection.failAfter(10);

  await expect(openDeviceDatabase()).rejects.toThrow('Injected failure');
  await expect(openDeviceDatabase()).resolves.toHaveProperty('write');
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('the scratch database gets a connection of its own', async () => {
  openDatabaseAsync.mockResolvedValue({ closeAsync: jest.fn() });

  await deviceScratchDatabase.create();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('cabletally-scratch.db', {
    useNewConnection: true,
  });
});
