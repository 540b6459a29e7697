export function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Lets pending input and rendering run between the slices of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return waitForTimeout(0);
}
