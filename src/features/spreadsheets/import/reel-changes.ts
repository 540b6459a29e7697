import type { ReelUpdate } from '@/features/ledger/reel-writes';
import type { Measurement } from '@/features/measure/measurement';
import { NO_MARGINS } from '@/features/measure/range';
import { normalizeCellText } from '@/utils/spreadsheet/cell-text';
import { ROUNDING_TOLERANCE_MM } from '@/utils/spreadsheet/length-column';
import { createGroupKey } from '@/utils/text';
import { getDisplayedLengthMm, type LengthUnit } from '@/utils/units';

import { isDatedBefore } from '../read/row-dates';
import type { StockRow } from '../read/stock-rows';
import { isPastDetail } from './past-details';
import type { SavedReel } from './saved-reels';

/** Two values are the same when these functions map them to one key. */
const KEY_FUNCTIONS = {
  name: normalizeCellText,
  // A saved reference keeps its case and its leading zeros.
  reference: (text: string) => text === '',
  cableType: createGroupKey,
  location: createGroupKey,
  color: String,
  note: normalizeCellText,
};
const CHANGEABLE_DETAILS = Object.keys(KEY_FUNCTIONS) as (keyof typeof KEY_FUNCTIONS)[];

/** One difference between a row and its saved reel. It is written only while it is selected. */
export interface ReelChange {
  /** Stays the same when the plan is computed again. */
  key: string;
  field: (typeof CHANGEABLE_DETAILS)[number] | 'archived' | 'length';
  row: StockRow;
  reel: SavedReel;
  update: Omit<ReelUpdate, 'reelId'>;
  /** The row is dated before the reel's last change, or has no date and may repeat a past value. */
  isOutdated: boolean;
}

export function isSelectedByDefault({ field, isOutdated }: ReelChange): boolean {
  return field !== 'length' && !isOutdated;
}

function isUnedited(rowMm: number, savedMm: number): boolean {
  return Math.abs(rowMm - savedMm) <= ROUNDING_TOLERANCE_MM;
}

/** Lengths that are displayed alike count as equal, because a spreadsheet may round them. */
function isSameLength(rowMm: number, savedMm: number, lengthUnit: LengthUnit): boolean {
  return (
    isUnedited(rowMm, savedMm) ||
    getDisplayedLengthMm(rowMm, lengthUnit) === getDisplayedLengthMm(savedMm, lengthUnit)
  );
}

/** An edited length is a known one. Only a newer estimate brings margins of its own. */
function buildCorrection(measurement: Measurement, row: StockRow, reel: SavedReel): Measurement {
  const hasSavedMargins =
    isUnedited(measurement.marginBelowMm, reel.marginBelowMm) &&
    isUnedited(measurement.marginAboveMm, reel.marginAboveMm);
  const isNewer = row.dates.length > 0 && row.dates.every(({ from }) => from > reel.updatedAt);
  return isNewer && !hasSavedMargins ? measurement : { ...measurement, ...NO_MARGINS };
}

/** A blank cell changes nothing, except in the Archived column. */
export function listReelChanges(
  row: StockRow,
  reel: SavedReel,
  lengthUnit: LengthUnit,
  nameKeys: readonly string[],
): ReelChange[] {
  const isOlderRow = isDatedBefore(row.dates, reel.updatedAt);
  const changes: ReelChange[] = [];
  function addChange(
    field: ReelChange['field'],
    update: ReelChange['update'],
    mayBePastValue = false,
  ): void {
    const isOutdated = row.dates.length > 0 ? isOlderRow : mayBePastValue;
    changes.push({ key: `${reel.id} ${field}`, field, row, reel, update, isOutdated });
  }

  for (const field of CHANGEABLE_DETAILS) {
    const [text, savedText, getKey] = [row[field], reel[field] ?? '', KEY_FUNCTIONS[field]];
    if (text === null || text === savedText || getKey(text) === getKey(savedText)) continue;
    // No history holds a reel's past notes.
    const replacesNote = field === 'note' && reel.note !== null;
    const mayBePastValue = replacesNote || isPastDetail(reel.pastDetails, field, text, nameKeys);
    addChange(field, { details: { [field]: text } }, mayBePastValue);
  }
  const { isArchived, measurement } = row;
  if (isArchived !== null && isArchived !== (reel.archivedAt !== null)) {
    addChange('archived', { isArchived }, !isArchived);
  }
  if (measurement && !isSameLength(measurement.lengthMm, reel.currentLengthMm, lengthUnit)) {
    const correction = buildCorrection(measurement, row, reel);
    addChange('length', { lengthChange: { type: 'corrected', measurement: correction } });
  }
  return changes;
}
