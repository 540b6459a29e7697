import { getWinding } from '../conflicts';
import type { FieldValues } from '../fields';
import { hasRoomForLabels, type Size } from './scene';

export const FLANGE_THICKNESS = 8;

const BOTTOM_MARGIN = 4;
/** The margins around the winding, and its least width. */
const FRAMES = {
  labelled: { top: 30, left: 76, right: 100, minWidth: 76 },
  plain: { top: 16, left: 50, right: 32, minWidth: 36 },
};
// Minimum drawn sizes, which keep every dimension visible at any proportions.
const MIN_CORE_RADIUS = 12;
const MIN_WINDING_DEPTH = 8;
const MIN_RIM_GAP = 7;
const MIN_TURN_SIZE = 7;
const MAX_TURNS_ACROSS = 20;

/** A reel in cross-section, in screen points. */
export interface ReelLayout {
  hasLabels: boolean;
  left: number;
  width: number;
  centerY: number;
  flangeRadius: number;
  outerRadius: number;
  coreRadius: number;
  turnWidth: number;
  turnHeight: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Follows the entered proportions. A missing value defaults to a typical ratio. */
export function calculateReelLayout(values: FieldValues, isFlat: boolean, size: Size): ReelLayout {
  const winding = getWinding(values);
  const enteredOuterMm = Math.max(winding.outerDiameterMm, 0);
  const outerMm =
    enteredOuterMm || winding.coreDiameterMm * 2 || (values.flangeDiameter ?? 1000) * 0.8;
  const coreMm = winding.coreDiameterMm || outerMm / 2;
  const flangeMm = Math.max(values.flangeDiameter ?? outerMm * 1.2, outerMm);
  const widthMm = winding.widthMm || outerMm;

  const hasLabels = hasRoomForLabels(size);
  const frame = hasLabels ? FRAMES.labelled : FRAMES.plain;
  const flangeRadius = (size.height - frame.top - BOTTOM_MARGIN) / 2;
  const scale = (2 * flangeRadius) / flangeMm;
  const maxWidth = size.width - frame.left - frame.right;
  const width = clampValue(widthMm * scale, frame.minWidth, Math.max(frame.minWidth, maxWidth));
  const outerRadius = clampValue(
    (outerMm * scale) / 2,
    MIN_CORE_RADIUS + MIN_WINDING_DEPTH,
    flangeRadius - MIN_RIM_GAP,
  );
  const coreRadius = clampValue(
    (coreMm * scale) / 2,
    MIN_CORE_RADIUS,
    outerRadius - MIN_WINDING_DEPTH,
  );
  const minTurnSize = Math.max(MIN_TURN_SIZE, width / MAX_TURNS_ACROSS, flangeRadius / 12);
  const turnHeight = clampValue(
    winding.cableThicknessMm * scale || 0,
    minTurnSize,
    outerRadius - coreRadius,
  );
  const turnAspect = isFlat
    ? clampValue(winding.cableWidthMm / winding.cableThicknessMm || 2, 1, 4)
    : 1;

  return {
    hasLabels,
    left: frame.left + (maxWidth - width) / 2,
    width,
    centerY: frame.top + flangeRadius,
    flangeRadius,
    outerRadius,
    coreRadius,
    turnWidth: Math.min(width, turnHeight * turnAspect),
    turnHeight,
  };
}
