import { createTestDatabase } from './database';
import { insertKnownReel } from './reels';

const DELIVERED_REELS = [
  [305, { name: 'Box 1', cableType: 'Cat6A', location: 'Van 1' }],
  [305, { name: 'Box 2', cableType: 'Cat6A', location: 'Van 1' }],
  [40, { name: 'Box 3', cableType: 'Cat6A', location: 'Yard' }],
  [100, { name: 'Lighting', cableType: 'NYM-J 3x1.5', location: 'Yard' }],
];

/** Returns a database with three boxes of Cat6A and one reel of NYM-J, and those reels. */
export async function createDelivery() {
  const database = await createTestDatabase();
  const reels = [];
  for (const [lengthM, details] of DELIVERED_REELS)
    reels.push(await insertKnownReel(database, lengthM, details));
  return { database, reels };
}
