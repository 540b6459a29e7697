import type { Field } from './columns';
import type { LengthErrorCode } from './length-column';

/** The reason why one row is not imported. */
export type RowProblem = { line: number } & (
  | { code: LengthErrorCode; field: Field; text: string }
  | { code: 'tooLong'; field: Field; limit: number }
  | { code: 'missingValue'; field: Field }
  | { code: 'extraCells' | 'possibleTotal' | 'deletedReel' }
  | { code: 'severalReels'; reelCount: number }
  | { code: 'sameReel'; otherLine: number }
  | { code: 'referenceConflict'; savedReference: string }
);
