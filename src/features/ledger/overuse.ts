// Finds the use that a change to another entry leaves with too little cable.
import type { Entry } from './entries';
import { getUseOutcome } from './remaining-length';

/** A use of more than its reel held. */
export interface Overuse {
  usedMm: number;
  availableMm: number;
  occurredAt: number;
}

function getOveruse(entry: Entry): Overuse | null {
  const { type, removedAt, enteredMm, lengthUnit, deltaMm, lengthAfterMm, occurredAt } = entry;
  if (type !== 'used' || removedAt !== null || lengthAfterMm > 0) return null;
  const [usedMm, availableMm] = [enteredMm ?? 0, Math.abs(deltaMm)];
  const { exceedsLength } = getUseOutcome(availableMm, usedMm, lengthUnit ?? 'm');
  return exceedsLength ? { usedMm, availableMm, occurredAt } : null;
}

/** Returns the first overuse in `replayedEntries` that is none at its index in `storedEntries`. */
export function findNewOveruse(
  storedEntries: readonly Entry[],
  replayedEntries: readonly Entry[],
): Overuse | null {
  const entry = replayedEntries.find(
    (candidate, index) => getOveruse(candidate) && !getOveruse(storedEntries[index] as Entry),
  );
  return entry ? getOveruse(entry) : null;
}
