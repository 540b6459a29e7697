// Version 1 stored each movement's result and the values that it replaced. Replay needs its inputs.
import { roundHalfUp } from '@/utils/rounding';
import { convertFromMm, getDisplayedLengthMm, type LengthUnit, roundLengthMm } from '@/utils/units';

import type { MeasurementDetails, Movement, UseMarks } from '../../schema/movements';
import type { InnerMark, JacketMark, LedgerState, Readings } from '../../schema/reels';

const ROLLOVER_MODULUS = 10_000;
const DERIVED_FRACTION_DIGITS = 3;
const ESTIMATE_METHODS: unknown[] = ['dimensions', 'rim', 'turns', 'weight'];
const ESTIMATE_MARGINS = { below: 0.15, above: 0.06 };
const PROPERTY_KEYS = [
  'coreDiameterMm',
  'outerDiameterMm',
  'widthMm',
  'cableDiameterMm',
  'cableWidthMm',
  'cableThicknessMm',
  'flangeDiameterMm',
  'fillCoefficient',
  'isCalibrated',
  'emptyWeightKg',
  'cableWeightKgPerKm',
] as const;

/** A key is absent where version 1 lost the value: after an undone movement or on a deleted reel. */
export type KnownState = Partial<LedgerState>;

export interface OldMovement extends Pick<
  Movement,
  'sequence' | 'reelId' | 'type' | 'method' | 'lengthBeforeMm' | 'lengthAfterMm' | 'createdAt'
> {
  enteredMm: number;
  outerDiameterMm: number | null;
  isUndone: boolean;
  previousState: KnownState;
}

export type DerivedInputs = Pick<Movement, 'lengthUnit' | 'marks' | 'measurement' | 'properties'>;

function roundDerivedValue(value: number): number {
  return roundHalfUp(value, DERIVED_FRACTION_DIGITS);
}

/** Returns the mark `lengthMm` further along the cable, which is negative after a rollover. */
function offsetMark({ value, unit, direction }: JacketMark, lengthMm: number): number {
  const sign = direction === 'ascending' ? 1 : -1;
  return roundDerivedValue(value + sign * convertFromMm(lengthMm, unit));
}

function wrapMark(value: number): number {
  return roundDerivedValue(((value % ROLLOVER_MODULUS) + ROLLOVER_MODULUS) % ROLLOVER_MODULUS);
}

function deriveMarks(use: OldMovement, { jacketMark }: KnownState): UseMarks | null {
  if (use.method !== 'marks' || !jacketMark?.direction) return null;
  const { value: end, unit, direction } = jacketMark;
  const start = offsetMark(jacketMark, -use.enteredMm);
  const previousValue = use.previousState.jacketMark?.value;
  if (previousValue !== undefined && wrapMark(previousValue) === wrapMark(start)) {
    return { start: previousValue, end, unit, direction };
  }
  const hasFourDigits =
    previousValue !== undefined && Math.max(previousValue, end) < ROLLOVER_MODULUS;
  return { start: start < 0 || hasFourDigits ? wrapMark(start) : start, end, unit, direction };
}

/** A use of the displayed length took the exact remainder, and the display depends on the unit. */
function deriveLengthUnit({ enteredMm, lengthBeforeMm, lengthAfterMm }: OldMovement): LengthUnit {
  const isDisplayedInMetres = enteredMm === getDisplayedLengthMm(lengthBeforeMm, 'm');
  const emptiesInMetres = isDisplayedInMetres || enteredMm >= lengthBeforeMm;
  return emptiesInMetres === (lengthAfterMm === 0) ? 'm' : 'ft';
}

/** Returns null where the counter passes 9999, because it may or may not have restarted there. */
function deriveInnerMark(lengthMm: number, jacketMark: JacketMark | null): InnerMark | null {
  if (!jacketMark) return null;
  const value = offsetMark(jacketMark, lengthMm);
  if (jacketMark.value < ROLLOVER_MODULUS && value >= ROLLOVER_MODULUS) return null;
  return { value: value < 0 ? wrapMark(value) : value, unit: jacketMark.unit };
}

function deriveReadings({ method, lengthAfterMm }: OldMovement, state: KnownState): Readings {
  const { coreDiameterMm, outerDiameterMm, flangeDiameterMm, emptyWeightKg, cableWeightKgPerKm } =
    state;
  const lengthMm = state.measuredLengthMm ?? lengthAfterMm;
  const thicknessMm = state.cableThicknessMm ?? state.cableDiameterMm;
  if (method === 'rim' && flangeDiameterMm && outerDiameterMm) {
    return { rimGapMm: Math.max(0, (flangeDiameterMm - outerDiameterMm) / 2) };
  }
  if (method === 'turns' && coreDiameterMm && thicknessMm) {
    return { turnCount: roundDerivedValue(lengthMm / (Math.PI * (coreDiameterMm + thicknessMm))) };
  }
  if (method === 'weight' && typeof emptyWeightKg === 'number' && cableWeightKgPerKm) {
    const cableWeightKg = (lengthMm / 1_000_000) * cableWeightKgPerKm;
    return { grossWeightKg: roundDerivedValue(emptyWeightKg + cableWeightKg) };
  }
  return {};
}

function deriveMeasurement(movement: OldMovement, state: KnownState): MeasurementDetails {
  const { type, method, lengthAfterMm, createdAt } = movement;
  const hasOuterDiameter = movement.outerDiameterMm !== null;
  const estimateMm = ESTIMATE_METHODS.includes(method) ? lengthAfterMm : 0;
  const {
    marginBelowMm = roundLengthMm(estimateMm * ESTIMATE_MARGINS.below),
    marginAboveMm = roundLengthMm(estimateMm * ESTIMATE_MARGINS.above),
    jacketMark = null,
    fullLengthMm = lengthAfterMm,
    measuredLengthMm = lengthAfterMm,
    measuredAt = createdAt,
    isOuterDiameterCurrent = hasOuterDiameter,
  } = state;
  const isCopy =
    type === 'created' &&
    (measuredAt !== createdAt ||
      fullLengthMm !== lengthAfterMm ||
      Boolean(state.outerDiameterMm) !== hasOuterDiameter);
  return {
    marginBelowMm,
    marginAboveMm,
    readings: deriveReadings(movement, state),
    jacketMark,
    innerMark: deriveInnerMark(lengthAfterMm, jacketMark),
    inheritedState: isCopy
      ? { fullLengthMm, measuredLengthMm, measuredAt, isOuterDiameterCurrent }
      : undefined,
  };
}

/** A creation or a measurement of the winding sets every property. Others set what they changed. */
function deriveProperties(movement: OldMovement, state: KnownState): Movement['properties'] {
  const { type, method, outerDiameterMm, previousState } = movement;
  const setsAll = type === 'created' || (method !== null && outerDiameterMm !== null);
  const keys = PROPERTY_KEYS.filter((key) => key in state && (setsAll || key in previousState));
  const properties = Object.fromEntries(keys.map((key) => [key, state[key]]));
  // Replay would recalculate a calibrated estimate whose coefficient is lost.
  if (!('fillCoefficient' in state)) delete properties.isCalibrated;
  return properties;
}

/** `stateAfter` is the reel's state right after `movement`. */
export function deriveInputs(movement: OldMovement, stateAfter: KnownState): DerivedInputs {
  if (movement.type === 'used') {
    return {
      lengthUnit: deriveLengthUnit(movement),
      marks: deriveMarks(movement, stateAfter),
      measurement: null,
      properties: null,
    };
  }
  return {
    lengthUnit: null,
    marks: null,
    measurement: movement.method === null ? null : deriveMeasurement(movement, stateAfter),
    properties: deriveProperties(movement, stateAfter),
  };
}
