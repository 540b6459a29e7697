import { and, gt, lte, max } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import { isEstimate } from '@/features/measure/range';
import type { DateRange } from '@/features/movements/filters/date-range';
import { listUsage } from '@/features/movements/usage';
import type { Session } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { convertFromMm, type LengthUnit } from '@/utils/units';

import type { ExportCell } from './csv-format';

const MOVEMENTS_PER_PAGE = 2000;

export interface ExportOptions {
  t: TFunction;
  lengthUnit: LengthUnit;
  /** Applies to the usage export only. Null means all time. */
  dateRange: DateRange | null;
  /** Limits the usage export to one job. */
  jobKey?: string | null;
}

interface ExportTable {
  getHeaders: (options: ExportOptions) => string[];
  /** Omitted for a table of one page. */
  countPages?: (session: Session) => Promise<number>;
  readPage: (
    session: Session,
    options: ExportOptions,
    pageIndex: number,
  ) => Promise<ExportCell[][]>;
}

const reelTable: ExportTable = {
  getHeaders: ({ t, lengthUnit }) => [
    t('spreadsheets.fields.name'),
    t('spreadsheets.fields.reference'),
    t('spreadsheets.fields.cableType'),
    t('spreadsheets.fields.location'),
    `${t('spreadsheets.fields.length')} (${lengthUnit})`,
    `${t('spreadsheets.fields.marginBelow')} (${lengthUnit})`,
    `${t('spreadsheets.fields.marginAbove')} (${lengthUnit})`,
    t('spreadsheets.headers.updatedAt'),
    t('spreadsheets.fields.archived'),
    t('spreadsheets.fields.id'),
  ],
  async readPage(session, { t, lengthUnit }) {
    const yesLabel = t('spreadsheets.yes');
    const rows = await session.select().from(reels).orderBy(reels.nameKey, reels.id);
    return rows.map((reel) => [
      reel.name,
      reel.reference,
      reel.cableType,
      reel.location,
      convertFromMm(reel.currentLengthMm, lengthUnit),
      isEstimate(reel) ? convertFromMm(reel.marginBelowMm, lengthUnit) : null,
      isEstimate(reel) ? convertFromMm(reel.marginAboveMm, lengthUnit) : null,
      new Date(reel.updatedAt),
      reel.archivedAt === null ? null : yesLabel,
      reel.id,
    ]);
  },
};

const movementTable: ExportTable = {
  getHeaders: ({ t, lengthUnit }) => [
    t('spreadsheets.headers.date'),
    t('spreadsheets.headers.reel'),
    t('spreadsheets.fields.cableType'),
    t('spreadsheets.headers.movement'),
    `${t('spreadsheets.headers.change')} (${lengthUnit})`,
    `${t('spreadsheets.headers.lengthAfter')} (${lengthUnit})`,
    `${t('spreadsheets.headers.used')} (${lengthUnit})`,
    t('reels.fields.job'),
    t('reels.fields.note'),
    t('spreadsheets.headers.method'),
    t('spreadsheets.headers.undone'),
  ],
  async countPages(session) {
    const [row] = await session.select({ lastSequence: max(movements.sequence) }).from(movements);
    return Math.ceil((row?.lastSequence ?? 0) / MOVEMENTS_PER_PAGE);
  },
  async readPage(session, { t, lengthUnit }, pageIndex) {
    const typeLabels = t('movements.types', { returnObjects: true });
    const methodLabels = t('movements.methods', { returnObjects: true });
    const yesLabel = t('spreadsheets.yes');
    const rows = await session
      .select({
        createdAt: movements.createdAt,
        reelName: movements.reelName,
        cableType: movements.cableType,
        type: movements.type,
        deltaMm: movements.deltaMm,
        lengthAfterMm: movements.lengthAfterMm,
        enteredMm: movements.enteredMm,
        job: movements.job,
        note: movements.note,
        method: movements.method,
        undoneAt: movements.undoneAt,
      })
      .from(movements)
      .where(
        and(
          gt(movements.sequence, pageIndex * MOVEMENTS_PER_PAGE),
          lte(movements.sequence, (pageIndex + 1) * MOVEMENTS_PER_PAGE),
        ),
      )
      .orderBy(movements.sequence);
    return rows.map(({ enteredMm, undoneAt, ...movement }) => [
      new Date(movement.createdAt),
      movement.reelName,
      movement.cableType,
      typeLabels[movement.type],
      convertFromMm(movement.deltaMm, lengthUnit),
      convertFromMm(movement.lengthAfterMm, lengthUnit),
      // Blank when undone, so that the column adds up to the usage.
      enteredMm === null || undoneAt !== null ? null : convertFromMm(enteredMm, lengthUnit),
      movement.job,
      movement.note,
      movement.method && methodLabels[movement.method],
      undoneAt === null ? null : yesLabel,
    ]);
  },
};

const usageTable: ExportTable = {
  getHeaders: ({ t, lengthUnit }) => [
    t('reels.fields.job'),
    t('spreadsheets.fields.cableType'),
    `${t('spreadsheets.headers.used')} (${lengthUnit})`,
    t('spreadsheets.headers.useCount'),
    t('spreadsheets.headers.from'),
    t('spreadsheets.headers.to'),
  ],
  async readPage(session, { t, lengthUnit, dateRange, jobKey = null }) {
    const jobs = await listUsage(session, { dateRange, jobKey });
    return jobs.flatMap(({ job, cableTypes }) =>
      cableTypes.map(({ cableType, usedMm, useCount }) => [
        job ?? t('movements.filters.noJob'),
        cableType,
        convertFromMm(usedMm, lengthUnit),
        useCount,
        dateRange && new Date(dateRange.from),
        dateRange && new Date(dateRange.to - 1),
      ]),
    );
  },
};

export const EXPORT_TABLES = { reels: reelTable, movements: movementTable, usage: usageTable };
export type ExportKind = keyof typeof EXPORT_TABLES;
