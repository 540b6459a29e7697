import type { Movement, MovementType } from '@/utils/database/schema/movements';
import type { LedgerState, Reel } from '@/utils/database/schema/reels';
import { createId } from '@/utils/ids';
import { createGroupKey } from '@/utils/text';
import { normalizeText } from '@/utils/text-fields';
import { MAX_LENGTH_MM, roundLengthMm } from '@/utils/units';

/** A reel after a change, and the movement that records the change. */
export interface Transition {
  reel: Reel;
  movement: Omit<Movement, 'sequence'>;
}

type MovementFields = { type: MovementType } & Partial<
  Pick<Movement, 'method' | 'enteredMm' | 'outerDiameterMm' | 'job' | 'note'>
>;

export function assertLengthInRange(parameterName: string, lengthMm: number): void {
  if (!(lengthMm >= 0 && lengthMm <= MAX_LENGTH_MM)) {
    throw new RangeError(`${parameterName} must be from 0 to ${MAX_LENGTH_MM}, got ${lengthMm}`);
  }
}

/** Returns the reel's current value for each column that `changes` would alter. */
export function getReplacedValues(reel: Reel, changes: Partial<LedgerState>): Partial<LedgerState> {
  const changedKeys = (Object.keys(changes) as (keyof LedgerState)[]).filter(
    (key) => changes[key] !== reel[key],
  );
  return Object.fromEntries(changedKeys.map((key) => [key, reel[key]]));
}

export function buildTextColumns(
  fields: Pick<MovementFields, 'job' | 'note'>,
): Pick<Movement, 'job' | 'jobKey' | 'note'> {
  const job = normalizeText('job', fields.job);
  return { job, jobKey: createGroupKey(job), note: normalizeText('note', fields.note) };
}

/** Applies changes to a reel and builds the movement, with the values that undo restores. */
export function applyChanges(
  reel: Reel,
  { currentLengthMm = reel.currentLengthMm, ...otherChanges }: Partial<LedgerState>,
  fields: MovementFields,
  now: number,
): Transition {
  assertLengthInRange('currentLengthMm', currentLengthMm);
  const lengthAfterMm = roundLengthMm(currentLengthMm);
  const changes = { ...otherChanges, fullLengthMm: Math.max(reel.fullLengthMm, lengthAfterMm) };
  const previousState = getReplacedValues(reel, changes);
  const isStateRestorable = fields.type !== 'created' && Object.keys(previousState).length > 0;
  return {
    reel: { ...reel, ...changes, currentLengthMm: lengthAfterMm, updatedAt: now },
    movement: {
      id: createId(),
      reelId: reel.id,
      reelName: reel.name,
      cableType: reel.cableType,
      cableTypeKey: reel.cableTypeKey,
      type: fields.type,
      method: fields.method ?? null,
      deltaMm: roundLengthMm(lengthAfterMm - reel.currentLengthMm),
      enteredMm: fields.enteredMm ?? null,
      lengthBeforeMm: reel.currentLengthMm,
      lengthAfterMm,
      outerDiameterMm: fields.outerDiameterMm ?? null,
      ...buildTextColumns(fields),
      previousState: isStateRestorable ? previousState : null,
      undoneAt: null,
      createdAt: now,
    },
  };
}
