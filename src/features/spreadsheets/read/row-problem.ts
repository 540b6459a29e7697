import type { LengthErrorCode } from '@/utils/spreadsheet/length-column';
import type { RowPosition } from '@/utils/spreadsheet/table';

import type { Field } from './fields';

/** The reason why one row is not imported. */
export type Problem =
  | { code: LengthErrorCode | 'unknownUnit'; field: Field; text: string }
  | { code: 'invalidCount'; field: Field; text: string; limit: number }
  | { code: 'tooLong'; field: Field; limit: number }
  | { code: 'tooManyReels'; limit: number }
  | { code: 'missingValue'; field: Field }
  | { code: 'extraCells' | 'possibleTotal' | 'mergedLength' | 'usedTooLong' | 'markRollover' }
  | { code: 'deletedReel' }
  | { code: 'sameReel'; otherRow: RowPosition }
  | { code: 'referenceConflict'; savedReference: string };

export type RowProblem = RowPosition & Problem;

export function createRowProblem(
  { worksheetName, line }: RowPosition,
  problem: Problem,
): RowProblem {
  return { worksheetName, line, ...problem };
}
