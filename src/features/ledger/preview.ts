// What a new or changed entry would do to its reel, without writing it.
import type { LedgerState } from '@/utils/database/schema/reels';
import { roundLengthMm } from '@/utils/units';

import { buildUseInputs, type Entry, getUnloggedMm, setsLength, type UseAmount } from './entries';
import { findNewOveruse, type Overuse } from './overuse';
import { type EntryDate, placeEntry } from './placement';
import { findMarkGapMm } from './reel-mark';
import { getUseOutcome } from './remaining-length';
import { applyEntry, isAlreadyCounted, replayHistory } from './replay';
import { reviseAmount } from './revisions';

/** An entry with what precedes and follows it. */
export interface EntryContext {
  stateBefore: LedgerState;
  entry: Entry;
  laterEntries: Entry[];
  /** Caused among the preceding entries by moving `entry` behind them. */
  earlierOveruse: Overuse | null;
}

export interface EntryEffect {
  /** The reel's length after all its entries. */
  finalLengthMm: number;
  /** Another use that fits the reel now, and would not. */
  causedOveruse: Overuse | null;
}

export interface UseEffect extends EntryEffect {
  /** The length on the reel when the use took place. */
  availableMm: number;
  exceedsLength: boolean;
  unloggedMm: number;
  /** The use's marks cannot be on the same cable as the reel's mark. */
  hasUnrelatedMarks: boolean;
  /** A later measurement or correction already accounts for the use. */
  isSuperseded: boolean;
}

/** Stands for a use that is not stored yet. Each preview replaces its amount. */
const PENDING_USE: Entry = {
  ...buildUseInputs({ lengthMm: 1, lengthUnit: 'm' }),
  sequence: 0,
  position: 0,
  occurredAt: 0,
  precedesCreation: false,
  removedAt: null,
  deltaMm: 0,
  lengthBeforeMm: 0,
  lengthAfterMm: 0,
};

/** Returns the context of `entry` where it is or, given `date`, where it would move to. */
export function getEntryContext(
  history: readonly Entry[],
  entry: Entry,
  date: EntryDate | undefined,
): EntryContext {
  const entries = date ? placeEntry(history, entry, date, Infinity) : history;
  const index = entries.findIndex(({ sequence }) => sequence === entry.sequence);
  const earlierEntries = entries.slice(0, index);
  const replay = replayHistory(earlierEntries);
  return {
    stateBefore: replay.state,
    entry: entries[index] as Entry,
    laterEntries: entries.slice(index + 1),
    earlierOveruse: findNewOveruse(earlierEntries, replay.entries),
  };
}

/** A use made now needs no `history`. */
export function getNewUseContext(
  reel: LedgerState,
  history: readonly Entry[] | undefined,
  date: EntryDate | undefined,
): EntryContext {
  if (history && date) return getEntryContext(history, PENDING_USE, date);
  return { stateBefore: reel, entry: PENDING_USE, laterEntries: [], earlierOveruse: null };
}

/** Replays the history with `entry` in place of the context's own, or with none for null. */
export function previewEntry(context: EntryContext, entry: Entry | null): EntryEffect {
  const { stateBefore, laterEntries, earlierOveruse } = context;
  const state = entry ? applyEntry(stateBefore, entry).state : stateBefore;
  const replay = replayHistory(laterEntries, state);
  return {
    finalLengthMm: replay.state.currentLengthMm,
    causedOveruse: earlierOveruse ?? findNewOveruse(laterEntries, replay.entries),
  };
}

/** Without `amount`, the use keeps its own. */
export function previewUse(context: EntryContext, amount: UseAmount | undefined): UseEffect {
  const { stateBefore, laterEntries } = context;
  const use = amount ? reviseAmount(context.entry, amount) : context.entry;
  const { enteredMm, lengthUnit, marks, ignoresReelMark } = use;
  const { lengths } = applyEntry(stateBefore, use);
  const availableMm = roundLengthMm(lengths.lengthAfterMm - lengths.deltaMm);
  const isCounted = isAlreadyCounted(stateBefore, use);
  return {
    ...previewEntry(context, use),
    availableMm,
    exceedsLength:
      !isCounted && getUseOutcome(availableMm, enteredMm ?? 0, lengthUnit ?? 'm').exceedsLength,
    unloggedMm: getUnloggedMm(lengths),
    hasUnrelatedMarks:
      marks !== null &&
      !ignoresReelMark &&
      !isCounted &&
      findMarkGapMm(stateBefore, marks) === null,
    isSuperseded: isCounted || laterEntries.some(setsLength),
  };
}
