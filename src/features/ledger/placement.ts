// Where an entry goes in its reel's history when the user gives it a date.
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { type Entry, getUnloggedMm, isTypedMethod, setsLength } from './entries';

/** Noon stays on its date when the device changes time zone. */
const NOON_HOUR = 12;

export interface EntryDate {
  /** Any time on the local day. */
  day: number;
  /** The entry precedes `findMeasurementOnDay`, instead of ending the day. */
  precedesMeasurement?: boolean;
}

/**
 * True when the length after `entry` already lacks the cable used before it: for a measurement, a
 * correction, and a use whose marks show a gap. A use comes off a typed start on either side.
 */
function accountsForEarlierUses(entry: Entry): boolean {
  if (entry.type === 'used') return entry.removedAt === null && getUnloggedMm(entry) > 0;
  const isTypedStart = entry.type === 'created' && isTypedMethod(entry.method);
  return setsLength(entry) && !isTypedStart && !entry.measurement?.isFullLength;
}

/** Returns the last entry that set the length on `day`. */
export function findMeasurementOnDay(history: readonly Entry[], day: number): Entry | undefined {
  return history.findLast(
    (entry) => accountsForEarlierUses(entry) && isSameDay(entry.occurredAt, day),
  );
}

/** Returns the entry to follow. Undefined means before every entry, the creation included. */
function findPredecessor(others: readonly Entry[], date: EntryDate): Entry | undefined {
  // In the order of events, the creation follows the entries that are flagged as preceding it.
  const events = [
    ...others.filter((entry) => entry.precedesCreation),
    ...others.filter((entry) => !entry.precedesCreation),
  ];
  const measurement = date.precedesMeasurement && findMeasurementOnDay(others, date.day);
  if (measurement) return events[events.indexOf(measurement) - 1];
  const dayEnd = endOfDay(date.day).getTime();
  return events.findLast((entry) => entry.occurredAt <= dayEnd);
}

/** Raises each position that does not exceed the previous one. */
function separatePositions(history: Entry[]): Entry[] {
  let previousPosition = -Infinity;
  return history.map((entry) => {
    previousPosition = Math.max(entry.position, previousPosition + 1);
    return previousPosition === entry.position ? entry : { ...entry, position: previousPosition };
  });
}

/** Returns `history` with `entry` at `date`. It replaces the entry that has its sequence. */
export function placeEntry(
  history: readonly Entry[],
  entry: Entry,
  date: EntryDate,
  now: number,
): Entry[] {
  if (entry.type === 'created') throw new Error(`Movement ${entry.sequence} must stay first`);
  const dayStart = startOfDay(date.day);
  if (dayStart.getTime() > now) throw new RangeError(`day ${date.day} is after now, ${now}`);

  const others = history.filter(({ sequence }) => sequence !== entry.sequence);
  const predecessor = findPredecessor(others, date);
  // The creation is stored first, followed by the entries that precede it.
  const index =
    predecessor?.type === 'created'
      ? 1 + others.filter((other) => other.precedesCreation).length
      : 1 + (predecessor ? others.indexOf(predecessor) : 0);
  const nextPosition = others[index]?.position ?? Infinity;
  // A reel that starts at its full length was full before every entry, whatever their dates.
  const startsFull = others[0]?.measurement?.isFullLength === true;
  others.splice(index, 0, {
    ...entry,
    position: Math.min(endOfDay(dayStart).getTime(), now, nextPosition - 1),
    occurredAt: setHours(dayStart, NOON_HOUR).getTime(),
    precedesCreation: predecessor?.precedesCreation ?? !startsFull,
  });
  return separatePositions(others);
}
