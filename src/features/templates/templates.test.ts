import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { REEL_A_MEASUREMENT } from '@test/reels';

import { deleteTemplate, listTemplates, saveTemplate } from './templates';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function insertTemplate(name, id = undefined) {
  return database.write((transaction) =>
    saveTemplate(transaction, { id, name, properties: REEL_A_MEASUREMENT.properties }),
  );
}

test('templates are listed in natural order', async () => {
  for (const name of ['Std 1000', 'std 500', 'Ébène']) await insertTemplate(name);
  expect((await database.read(listTemplates)).map(({ name }) => name)).toEqual([
    'Ébène',
    'std 500',
    'Std 1000',
  ]);
});

test('saving a template is atomic', () => expectAtomic(database, () => insertTemplate('Std 500')));

test('deleting a template is atomic', async () => {
  await insertTemplate('Std 500', 'template-id');
  await expectAtomic(database, () =>
    database.write((transaction) => deleteTemplate(transaction, 'template-id')),
  );
});
