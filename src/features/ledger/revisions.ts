// Pure revisions of a reel's history. A preview replays the result, and a write stores it.
import { calibrateEstimate, type Calibration } from '@/features/measure/calibration';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import type { ReelProperties } from '@/utils/database/schema/reels';
import { roundLengthMm } from '@/utils/units';

import {
  buildMeasurementInputs,
  buildUseInputs,
  type Entry,
  type EntryInputs,
  isTypedMethod,
  setsLength,
  type UseAmount,
  validateLengthMm,
} from './entries';
import { type EntryDate, placeEntry } from './placement';

/** An absent property leaves the entry as it is. */
export interface Revision {
  /** For a typed starting length or correction, only `lengthMm` counts. */
  amount?: UseAmount;
  date?: EntryDate;
}

export function getEntry(history: readonly Entry[], sequence: number): Entry {
  const entry = history.find((candidate) => candidate.sequence === sequence);
  if (!entry) throw new Error(`The history has no movement ${sequence}`);
  return entry;
}

export function replaceEntry(history: readonly Entry[], entry: Entry): Entry[] {
  return history.map((other) => (other.sequence === entry.sequence ? entry : other));
}

export function removeEntries(
  history: readonly Entry[],
  sequences: ReadonlySet<number>,
  removedAt: number,
): Entry[] {
  return history.map((entry) => (sequences.has(entry.sequence) ? { ...entry, removedAt } : entry));
}

export function hasEditableLength({ type, method }: EntryInputs): boolean {
  return type === 'used' || isTypedMethod(method);
}

/** Returns the coefficient that a calibration gives with `lengthMm`. Null for any other entry. */
export function redoCalibration(
  { method, enteredMm, properties, measurement }: EntryInputs,
  lengthMm: number,
): Calibration | null {
  const isCalibration = isTypedMethod(method) && !measurement?.inheritedState;
  if (!isCalibration || !properties?.isCalibrated || !enteredMm) return null;
  return calibrateEstimate({ ...createKnownMeasurement(enteredMm), properties }, lengthMm);
}

function reviseTypedLength(entry: Entry, lengthMm: number): Entry {
  if (!entry.measurement || !hasEditableLength(entry)) {
    throw new Error(`Movement ${entry.sequence} has no typed length`);
  }
  const calibration = redoCalibration(entry, lengthMm);
  if (calibration && !calibration.measurement) {
    throw new RangeError(`lengthMm ${lengthMm} gives coefficient ${calibration.fillCoefficient}`);
  }
  const enteredMm = validateLengthMm(lengthMm);
  const inheritedState = entry.measurement.inheritedState && {
    ...entry.measurement.inheritedState,
    fullLengthMm: enteredMm,
    measuredLengthMm: enteredMm,
  };
  return {
    ...entry,
    enteredMm,
    measurement: { ...entry.measurement, marginBelowMm: 0, marginAboveMm: 0, inheritedState },
    properties: calibration?.measurement?.properties ?? entry.properties,
  };
}

export function reviseAmount(entry: Entry, amount: UseAmount): Entry {
  if (entry.type !== 'used') return reviseTypedLength(entry, amount.lengthMm);
  return { ...entry, ...buildUseInputs(amount) };
}

export function reviseEntry(
  history: readonly Entry[],
  sequence: number,
  { amount, date }: Revision,
  now: number,
): Entry[] {
  const entry = getEntry(history, sequence);
  const revisedEntry = amount ? reviseAmount(entry, amount) : entry;
  return date ? placeEntry(history, revisedEntry, date, now) : replaceEntry(history, revisedEntry);
}

/**
 * Returns the last entry that set the length, with `measurement` in place of its result.
 * `reel` has the edited properties from which `measurement` was calculated.
 */
export function redoLastMeasurement(
  history: readonly Entry[],
  measurement: Measurement,
  reel: ReelProperties,
): Entry {
  const entry = history.findLast(setsLength);
  if (!entry) throw new Error('The history has no measurement');
  const isFullLength = entry.measurement?.isFullLength;
  const inputs = buildMeasurementInputs('remeasured', { ...measurement, isFullLength }, reel);
  const revisedEntry = { ...entry, ...inputs, type: entry.type };
  const inherited = entry.measurement?.inheritedState;
  if (!inherited || !inputs.measurement) return revisedEntry;

  // A copy also lacks the cable that was used from its original after the measurement.
  const measuredLengthMm = roundLengthMm(measurement.lengthMm);
  const differenceMm = measuredLengthMm - inherited.measuredLengthMm;
  const fullLengthMm = roundLengthMm(inherited.fullLengthMm + differenceMm);
  return {
    ...revisedEntry,
    enteredMm: Math.max(0, roundLengthMm((entry.enteredMm ?? 0) + differenceMm)),
    measurement: {
      ...inputs.measurement,
      inheritedState: { ...inherited, measuredLengthMm, fullLengthMm },
    },
  };
}
