import { max } from 'drizzle-orm';

import { REEL_COLUMNS } from '@/features/ledger/reel-records';
import { isEstimate } from '@/features/measure/range';
import type { ExportTable } from '@/features/reports/csv/export-table';
import { usageTable } from '@/features/reports/csv/usage-table';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { convertFromMm } from '@/utils/units';

import { REEL_CHANGED_AT } from '../last-change';
import { readMovementRows } from './movement-rows';

const MOVEMENTS_PER_PAGE = 2000;

const reelTable: ExportTable = {
  kind: 'reels',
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
    // The import would read `Reel number` as a reference.
    t('spreadsheets.headers.number'),
    t('spreadsheets.fields.color'),
    t('spreadsheets.fields.note'),
    `${t('spreadsheets.fields.marginBasis')} (${lengthUnit})`,
  ],
  async readPage(session, { t, lengthUnit }) {
    const yesLabel = t('spreadsheets.yes');
    const colorLabels = t('reels.colors', { returnObjects: true });
    const rows = await session
      .select({ ...REEL_COLUMNS, updatedAt: REEL_CHANGED_AT })
      .from(reels)
      .orderBy(reels.nameKey, reels.number);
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
      reel.number,
      reel.color && colorLabels[reel.color],
      reel.note,
      isEstimate(reel) ? convertFromMm(reel.currentLengthMm, lengthUnit) : null,
    ]);
  },
};

const movementTable: ExportTable = {
  kind: 'movements',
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
    t('reels.fields.number'),
    t('movements.marks.start'),
    t('movements.marks.end'),
    t('movements.marks.unit'),
    t('spreadsheets.headers.movedFrom'),
    t('spreadsheets.headers.movedTo'),
  ],
  async countPages(session) {
    const [row] = await session.select({ lastSequence: max(movements.sequence) }).from(movements);
    return Math.ceil((row?.lastSequence ?? 0) / MOVEMENTS_PER_PAGE);
  },
  async readPage(session, { t, lengthUnit }, pageIndex) {
    const typeLabels = t('movements.types', { returnObjects: true });
    const methodLabels = t('movements.methods', { returnObjects: true });
    const yesLabel = t('spreadsheets.yes');
    const rows = await readMovementRows(
      session,
      pageIndex * MOVEMENTS_PER_PAGE,
      MOVEMENTS_PER_PAGE,
    );
    return rows.map(({ usedMm, removedAt, ...movement }) => [
      new Date(movement.occurredAt),
      movement.reelName,
      movement.cableType,
      movement.sourceSequence === null ? typeLabels[movement.type] : t('offcuts.entry'),
      convertFromMm(movement.deltaMm, lengthUnit),
      convertFromMm(movement.lengthAfterMm, lengthUnit),
      usedMm === null ? null : convertFromMm(usedMm, lengthUnit),
      movement.job,
      movement.note,
      movement.method && methodLabels[movement.method],
      removedAt === null ? null : yesLabel,
      movement.reelNumber,
      movement.marks?.start ?? null,
      movement.marks?.end ?? null,
      movement.marks?.unit ?? null,
      movement.fromLocation,
      movement.toLocation,
    ]);
  },
};

export const EXPORT_TABLES = { reels: reelTable, movements: movementTable, usage: usageTable };
