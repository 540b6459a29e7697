import { addDays } from 'date-fns/addDays';

import { lastBackupTime } from '@/features/settings/last-backup';
import { currentSnapshot } from '@/features/settings/restore-snapshot';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse, updateReelDetails } from '@test/reels';

import { isBackupDue } from './backup-reminder';

let database;
let reel;

const EVENTS = {
  create: async () => (reel = await insertKnownReel(database, 100)),
  use: () => insertUse(database, reel, 1),
  rename: () =>
    database.write((transaction) => updateReelDetails(transaction, reel.id, { name: 'Spare' })),
  backUp: () => database.write((transaction) => lastBackupTime.write(transaction, Date.now())),
  restore: () =>
    database.write((transaction) =>
      currentSnapshot.write(transaction, { fileName: 'snapshot.zip', createdAt: Date.now() }),
    ),
};

function setDay(dayIndex) {
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(addDays(new Date('2027-01-01T10:00'), dayIndex).getTime());
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [{}, 90, false],
  [{ 0: 'create' }, 29, false],
  [{ 0: 'create' }, 30, true],
  [{ 0: 'create', 29: 'use' }, 30, true],
  [{ 0: 'create', 1: 'backUp' }, 90, false],
  [{ 0: 'create', 1: 'backUp', 70: 'use' }, 99, false],
  [{ 0: 'create', 1: 'backUp', 70: 'use' }, 100, true],
  [{ 0: 'create', 1: 'backUp', 70: 'rename' }, 100, true],
  [{ 0: 'create', 40: 'restore' }, 90, false],
])('after the events %j, isBackupDue on day %i is %s', async (eventsByDay, dayIndex, expected) => {
  database = await createTestDatabase();
  for (const [day, eventName] of Object.entries(eventsByDay)) {
    setDay(Number(day));
    await EVENTS[eventName]();
  }
  setDay(dayIndex);
  expect(await database.read(isBackupDue)).toBe(expected);
});
