import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import { pressButton, selectRadio, submitSheet } from '@test/screen-actions';
import { expectAlert, getButton, queryButtons } from '@test/screen-queries';

import { resolveNameId } from './names';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertKnownReel(database, 100, { cableType: 'Cta6' });
  await insertKnownReel(database, 300, { cableType: 'Cat6' });
  await insertUse(database, reel, 10);
  await database.write((transaction) => resolveNameId(transaction, 'location', 'Old van'));
});

test('merging a cable type from its screen returns to Stock', async () => {
  await renderApp({ database, url: '/stock' });
  await pressButton(/^Cta6/);
  await submitSheet('Rename', { 'Cable type': 'Cat6' });
  await pressButton('Merge');
  expect(getButton(/^Cat6, 390\.0/)).toBeOnTheScreen();
});

describe('on the Names screen', () => {
  beforeEach(() => renderApp({ database, url: '/names' }));

  test('renaming to an existing name says what will be merged', async () => {
    await submitSheet('Cta6', { 'Cable type': 'cat6' });
    expectAlert(/^Merge Cta6 into Cat6\? Cat6 takes over 1 reel, 1 use .* This is final\.$/);
  });

  test.each([
    ['Merge', 'Cat6'],
    ['Cancel', 'Cta6'],
  ])('answering %s leaves the reel with cable type %s', async (answer, expectedCableType) => {
    await submitSheet('Cta6', { 'Cable type': 'cat6' });
    await pressButton(answer);
    expect((await reloadReel(database, reel)).cableType).toBe(expectedCableType);
  });

  test('a blank name is refused', async () => {
    await submitSheet('Cta6', { 'Cable type': ' ' });
    expectAlert('Enter a name');
  });

  test('a name in use has no Delete', async () => {
    await pressButton('Cta6');
    expect(queryButtons('Delete')).toHaveLength(0);
  });

  test('an unused name is deleted', async () => {
    await selectRadio('Names', 'Locations');
    await pressButton('Old van');
    await pressButton('Delete');
    expect(queryButtons('Old van')).toHaveLength(0);
  });
});
