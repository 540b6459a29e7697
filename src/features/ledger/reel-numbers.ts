import type { Transaction } from '@/utils/database/database';
import { defineDeviceState } from '@/utils/database/device-state';

/** Outlives a restore, whose data may predate the numbers that are written on flanges. */
const lastReelNumber = defineDeviceState<number>('lastReelNumber');

/** Returns the first of `count` consecutive numbers that no reel has had on this device. */
export async function reserveReelNumbers(transaction: Transaction, count: number): Promise<number> {
  const [[highestStoredNumber] = []] = await transaction.execute(
    "SELECT max(reel_number) FROM movements INDEXED BY creations_by_number WHERE type = 'created'",
  );
  const lastNumber = Math.max(
    Number(highestStoredNumber),
    (await lastReelNumber.read(transaction)) ?? 0,
  );
  await lastReelNumber.write(transaction, lastNumber + count);
  return lastNumber + 1;
}
