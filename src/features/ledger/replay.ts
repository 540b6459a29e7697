// A reel's state is the replay of its history. These functions are pure.
import { keepsCalibration } from '@/features/measure/calibration';
import { DEFAULT_FILL_COEFFICIENT } from '@/features/measure/formulas';
import { recalculateMeasurement } from '@/features/measure/recalculate';
import type { MeasurementDetails } from '@/utils/database/schema/movements';
import type { LedgerState } from '@/utils/database/schema/reels';
import { MAX_LENGTH_MM, roundLengthMm } from '@/utils/units';

import {
  EMPTY_PROPERTIES,
  type Entry,
  type EntryInputs,
  type EntryLengths,
  isTypedMethod,
} from './entries';
import { advanceMark, findMarkGapMm } from './reel-mark';
import { getUseOutcome } from './remaining-length';

export const EMPTY_STATE: LedgerState = {
  ...EMPTY_PROPERTIES,
  isOuterDiameterCurrent: false,
  currentLengthMm: 0,
  fullLengthMm: 0,
  measuredLengthMm: 0,
  method: 'known',
  readings: {},
  measuredAt: 0,
  marginBelowMm: 0,
  marginAboveMm: 0,
  jacketMark: null,
  innerMark: null,
};

type DatedInputs = EntryInputs & Pick<Entry, 'occurredAt' | 'precedesCreation'>;

interface Step {
  state: LedgerState;
  lengths: EntryLengths;
}

/** `startMm` is the length from which the entry's own change counts. */
function createStep(before: LedgerState, after: LedgerState, startMm: number): Step {
  const lengthAfterMm = after.currentLengthMm;
  return {
    state: lengthAfterMm > after.fullLengthMm ? { ...after, fullLengthMm: lengthAfterMm } : after,
    lengths: {
      deltaMm: roundLengthMm(lengthAfterMm - startMm),
      lengthBeforeMm: before.currentLengthMm,
      lengthAfterMm,
    },
  };
}

function clampLengthMm(lengthMm: number): number {
  return Math.min(MAX_LENGTH_MM, Math.max(0, roundLengthMm(lengthMm)));
}

/** A measured starting length already lacks the cable that was used before it. */
export function isAlreadyCounted(state: LedgerState, { precedesCreation }: DatedInputs): boolean {
  return precedesCreation && !isTypedMethod(state.method);
}

function applyUse(state: LedgerState, use: DatedInputs): Step {
  const { enteredMm, lengthUnit, marks, ignoresReelMark } = use;
  if (isAlreadyCounted(state, use)) return createStep(state, state, state.currentLengthMm);
  const gapMm = marks && !ignoresReelMark ? findMarkGapMm(state, marks) : 0;
  const startMm = gapMm ? clampLengthMm(state.currentLengthMm - gapMm) : state.currentLengthMm;
  const { remainingMm } = getUseOutcome(startMm, enteredMm ?? 0, lengthUnit ?? 'm');

  const after = { ...state, currentLengthMm: remainingMm, isOuterDiameterCurrent: false };
  if (marks) after.jacketMark = { value: marks.end, unit: marks.unit, direction: marks.direction };
  else after.jacketMark = ignoresReelMark ? null : advanceMark(state, startMm - remainingMm);
  if (gapMm === null) after.innerMark = null;
  return createStep(state, after, startMm);
}

function applyProperties(state: LedgerState, { properties }: DatedInputs): LedgerState {
  if (!properties) return state;
  const after = { ...state, isCalibrated: keepsCalibration(state, properties), ...properties };
  if (after.outerDiameterMm !== state.outerDiameterMm) {
    after.isOuterDiameterCurrent = after.outerDiameterMm !== null;
  }
  return after;
}

function applyMeasurement(
  state: LedgerState,
  entry: DatedInputs,
  { inheritedState, innerMark, isFullLength, ...details }: MeasurementDetails,
): LedgerState {
  const lengthMm = entry.enteredMm ?? 0;
  return {
    ...applyProperties(state, entry),
    ...details,
    innerMark: innerMark ?? state.innerMark,
    isOuterDiameterCurrent:
      Boolean(entry.properties?.outerDiameterMm) ||
      (state.isOuterDiameterCurrent && lengthMm === state.currentLengthMm),
    currentLengthMm: lengthMm,
    measuredLengthMm: lengthMm,
    method: entry.method ?? 'known',
    measuredAt: entry.occurredAt,
    ...inheritedState,
  };
}

/** True for an estimate made with a calibration that has since been edited or removed. */
function hasOutdatedCalibration(state: LedgerState, entry: DatedInputs): boolean {
  const { type, method, properties } = entry;
  if (type === 'created' || isTypedMethod(method) || !properties?.isCalibrated) return false;
  return !state.isCalibrated || state.fillCoefficient !== properties.fillCoefficient;
}

/** Repeats the estimate in `measured` with the coefficient that the reel had before it. */
function updateCalibration(before: LedgerState, measured: LedgerState): LedgerState {
  const state = {
    ...measured,
    isCalibrated: before.isCalibrated,
    fillCoefficient: before.fillCoefficient ?? DEFAULT_FILL_COEFFICIENT,
  };
  const estimate = recalculateMeasurement(state, 'm');
  if (!estimate) return measured;
  const lengthMm = clampLengthMm(estimate.lengthMm);
  return {
    ...state,
    marginBelowMm: Math.min(MAX_LENGTH_MM, estimate.marginBelowMm),
    marginAboveMm: Math.min(MAX_LENGTH_MM, estimate.marginAboveMm),
    currentLengthMm: lengthMm,
    measuredLengthMm: lengthMm,
  };
}

/** Returns the state after one more entry, and that entry's lengths. */
export function applyEntry(state: LedgerState, entry: DatedInputs): Step {
  if (entry.type === 'used') return applyUse(state, entry);
  // The starting length supersedes a correction that is dated before it.
  if (entry.precedesCreation) return createStep(state, state, state.currentLengthMm);
  if (!entry.measurement) {
    return createStep(state, applyProperties(state, entry), state.currentLengthMm);
  }
  let after = applyMeasurement(state, entry, entry.measurement);
  if (hasOutdatedCalibration(state, entry)) after = updateCalibration(state, after);
  return createStep(state, after, state.currentLengthMm);
}

/** Returns the final state, and `history` with the lengths of each standing entry updated. */
export function replayHistory(
  history: readonly Entry[],
  initialState = EMPTY_STATE,
): { state: LedgerState; entries: Entry[] } {
  let state = initialState;
  const entries = history.map((entry) => {
    if (entry.removedAt !== null) return entry;
    const step = applyEntry(state, entry);
    state = step.state;
    return { ...entry, ...step.lengths };
  });
  return { state, entries };
}
