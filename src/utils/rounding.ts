/** Removes binary floating-point noise, so that 1962.4999999999998 is treated as 1962.5. */
export function removeFloatNoise(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(14));
}

/** Rounds ties away from zero, identically on every platform. Never returns negative zero. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  const magnitude = Math.round(removeFloatNoise(Math.abs(value) * scale)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
