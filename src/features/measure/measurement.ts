import type {
  InnerMark,
  JacketMark,
  MeasureMethod,
  Readings,
  ReelProperties,
} from '@/utils/database/schema/reels';

import { type Margins, NO_MARGINS } from './range';

/** The result of any measuring method, in the form that the ledger stores. */
export interface Measurement extends Margins {
  method: MeasureMethod;
  lengthMm: number;
  /** The properties that the method measured. The reel keeps its other properties. */
  properties: Partial<ReelProperties>;
  readings: Readings;
  jacketMark: JacketMark | null;
  /** Null keeps the reel's inner mark. */
  innerMark: InnerMark | null;
}

export function createKnownMeasurement(
  lengthMm: number,
  method: MeasureMethod = 'known',
): Measurement {
  return {
    method,
    lengthMm,
    ...NO_MARGINS,
    properties: {},
    readings: {},
    jacketMark: null,
    innerMark: null,
  };
}
