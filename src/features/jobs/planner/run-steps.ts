import { yieldToEventLoop } from '@/utils/delay';

import type { Steps } from './packing';

const SLICE_DURATION_MS = 12;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns the same result as `runToCompletion`. The clock decides only when the search pauses. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  onPause: (totalWork: number) => void,
): Promise<Result> {
  let work = 0;
  let sliceStartTime = performance.now();
  let step = steps.next();
  while (!step.done) {
    work += step.value;
    if (performance.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onPause(work);
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
