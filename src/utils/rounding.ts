const TIE_TOLERANCE = 0.01;

/** Removes binary floating-point noise, so that 1962.4999999999998 is treated as 1962.5. */
export function removeFloatNoise(value: number): number {
  return Number(value.toPrecision(14));
}

/** Rounds ties away from zero, identically on every platform. Never returns negative zero. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  const scaledValue = Math.abs(value) * scale;
  // Noise matters only beside a tie, and removing it is the main cost of replaying a history.
  const isNearTie = Math.abs((scaledValue % 1) - 0.5) < TIE_TOLERANCE;
  const magnitude = Math.round(isNearTie ? removeFloatNoise(scaledValue) : scaledValue) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
