import { createTestDatabase } from '@test/database';
import { insertKnownReel } from '@test/reels';

import { buildCopyName, buildSeriesNames, findNameSeries } from './copy-names';

test.each([
  ['Reel A', 'Reel A (copy)'],
  ['x'.repeat(60), `${'x'.repeat(53)} (copy)`],
  [`${'x'.repeat(52)}🔌🔌`, `${'x'.repeat(52)} (copy)`],
])('the copy of "%s" is named "%s"', (name, expectedName) => {
  expect(buildCopyName(name, '(copy)')).toBe(expectedName);
});

test.each([
  [['Cat 6'], ['Cat 6 #2', 'Cat 6 #3']],
  [
    ['Drum #2', 'Drum #7', 'Drums #9'],
    ['Drum #8', 'Drum #9'],
  ],
])('with the reels %j, copies of the first are %j', async (names, expectedNames) => {
  const database = await createTestDatabase();
  for (const name of names) await insertKnownReel(database, 1, { name });
  const series = await database.read((session) => findNameSeries(session, names[0]));
  expect(buildSeriesNames(series, 2)).toEqual(expectedNames);
});
