import type { TFunction } from 'i18next';

import type { DateRange } from '@/features/movements/filters/date-range';
import type { Session } from '@/utils/database/database';
import type { LengthUnit } from '@/utils/units';

import type { ExportCell } from './csv-format';

export type ExportKind = 'reels' | 'movements' | 'usage';

export interface ExportOptions {
  t: TFunction;
  lengthUnit: LengthUnit;
  /** Applies to the usage export only. Null means all time. */
  dateRange: DateRange | null;
  /** Limits the usage export to one job. */
  jobId?: number | null;
  /** The name of that job, for the file name. */
  job?: string | null;
}

export interface ExportTable {
  kind: ExportKind;
  getHeaders: (options: ExportOptions) => string[];
  /** Omitted for a table of one page. */
  countPages?: (session: Session) => Promise<number>;
  readPage: (
    session: Session,
    options: ExportOptions,
    pageIndex: number,
  ) => Promise<ExportCell[][]>;
}
