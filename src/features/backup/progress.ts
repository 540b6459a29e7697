import { yieldToEventLoop } from '@/utils/delay';

/** A row takes about as long to process as this many bytes of a photo. */
const ROW_COST_BYTES = 1000;
const REPORT_INTERVAL_MS = 50;

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface Workload {
  rowCount: number;
  photoByteCount: number;
}

export type AdvanceProgress = (completedWork: Partial<Workload>) => Promise<void>;

function calculateCost({ rowCount = 0, photoByteCount = 0 }: Partial<Workload>): number {
  return rowCount * ROW_COST_BYTES + photoByteCount;
}

/** Returns the share of the time for `workload` that its rows take. */
export function getRowFraction(workload: Workload): number {
  return calculateCost({ rowCount: workload.rowCount }) / Math.max(1, calculateCost(workload));
}

/** Each report also yields to the event loop, because file access on a device is synchronous. */
export function trackProgress(workload: Workload, onProgress: ProgressListener): AdvanceProgress {
  const totalCost = Math.max(1, calculateCost(workload));
  let completedCost = 0;
  let lastReportTime = performance.now();

  return async (completedWork) => {
    completedCost += calculateCost(completedWork);
    if (performance.now() - lastReportTime < REPORT_INTERVAL_MS) return;
    onProgress(completedCost / totalCost);
    await yieldToEventLoop();
    lastReportTime = performance.now();
  };
}

/** Maps the progress of one phase to the interval from `start` to `end` of a whole operation. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}
