import type { DecimalMark } from '../parse-number';
import type { LengthUnit } from '../units';
import type { NumberCell } from './length-column';

export interface NumberAnswers {
  /** Applies where the file states no unit. */
  assumedUnit: LengthUnit;
  /** Applies where a column's own values do not settle its decimal mark. */
  decimalMark: DecimalMark | null;
}

/** What a file leaves open about its numbers. */
export interface NumberAmbiguities {
  /** Set when a value depends on `NumberAnswers.decimalMark`. */
  ambiguousCell: NumberCell | null;
  /** True when a value depends on `NumberAnswers.assumedUnit`. */
  isUnitAssumed: boolean;
}
