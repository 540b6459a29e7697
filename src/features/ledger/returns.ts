// A return is the `created` movement of an offcut, linked to the use that the piece came from.
// It stores no job or date of its own, so it always has those of its use.
import { sql } from 'drizzle-orm';

import type { SqlConnection } from '@/utils/database/connection';
import { roundLengthMm } from '@/utils/units';

const RETURNED_MM_SQL = `(
  SELECT total(entered_mm) FROM movements AS offcut WHERE offcut.source_sequence = movements.sequence
)`;

/** Selects the sum of the returns of a row of `movements`. */
export const RETURNED_MM = sql.raw(RETURNED_MM_SQL).mapWith(roundLengthMm);

/** The SQL for what a use in `movements` adds to its job's total. */
export const BILLED_MM_SQL = `(movements.entered_mm - ${RETURNED_MM_SQL})`;

export function getBilledMm(use: { enteredMm: number | null; returnedMm: number }): number {
  return roundLengthMm((use.enteredMm ?? 0) - use.returnedMm);
}

/** Returns the sequence of a movement that is no standing use at least as long as its returns. */
export async function findOverReturnedUse(connection: SqlConnection): Promise<number | null> {
  const [row] = await connection.execute(
    `SELECT source_sequence FROM movements AS offcut WHERE source_sequence IS NOT NULL
    GROUP BY source_sequence
    HAVING round(total(entered_mm), 2) > coalesce((
      SELECT entered_mm FROM movements
      WHERE sequence = offcut.source_sequence AND type = 'used' AND removed_at IS NULL
    ), 0) LIMIT 1`,
  );
  return row ? Number(row[0]) : null;
}

/** Throws, and so rolls the transaction back, if a write has left a use below its returns. */
export async function validateReturns(connection: SqlConnection): Promise<void> {
  const sequence = await findOverReturnedUse(connection);
  if (sequence !== null) throw new RangeError(`The returns of use ${sequence} exceed its length`);
}
