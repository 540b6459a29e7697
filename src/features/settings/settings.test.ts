import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';

import { DEFAULT_SETTINGS, readSettings, updateSettings } from './settings';

async function applyUpdates(...updates) {
  const database = await createTestDatabase();
  for (const changes of updates) {
    await database.write((transaction) => updateSettings(transaction, changes));
  }
  return database.read(readSettings);
}

test('a fresh install uses metres, millimetres and a fill coefficient of 0.785', async () => {
  expect(await applyUpdates()).toMatchObject({
    lengthUnit: 'm',
    defaultUnit: 'mm',
    defaultFillCoefficient: 0.785,
  });
});

test('an update keeps the other settings', async () => {
  const settings = await applyUpdates({ lastUnits: { width: 'm' } }, { theme: 'dark' });
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, lastUnits: { width: 'm' }, theme: 'dark' });
});

test('the remembered units of different fields are merged', async () => {
  const settings = await applyUpdates({ lastUnits: { width: 'm' } }, { lastUnits: { core: 'cm' } });
  expect(settings.lastUnits).toEqual({ width: 'm', core: 'cm' });
});

test('changing the default unit clears the remembered units', async () => {
  const settings = await applyUpdates({ lastUnits: { width: 'm' } }, { defaultUnit: 'cm' });
  expect(settings.lastUnits).toEqual({});
});

test('switching to feet makes inches the default unit', async () => {
  expect((await applyUpdates({ lengthUnit: 'ft' })).defaultUnit).toBe('in');
});

test('switching back to metres leaves no imperial unit selected', async () => {
  const settings = await applyUpdates(
    { lengthUnit: 'ft' },
    { lastUnits: { width: 'ft' } },
    { lengthUnit: 'm' },
  );
  expect(settings).toEqual(DEFAULT_SETTINGS);
});

test('updateSettings is atomic', async () => {
  const database = await createTestDatabase();
  await expectAtomic(database, () =>
    database.write((transaction) => updateSettings(transaction, { theme: 'dark' })),
  );
});
