import { validate as isUuid } from 'uuid';

import type { ReelDetails } from '@/features/ledger/reel-details';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import { getDisplayedLengthMm, type LengthUnit } from '@/utils/units';

import { normalizeCellText } from '../cell-text';
import { DETAIL_FIELDS, type DetailField } from '../read/columns';
import type { RowProblem } from '../read/row-problem';
import type { ParsedStock, StockRow } from '../read/stock-rows';
import { matchRows } from './match-rows';
import type { SavedReel, SavedStock } from './saved-reels';

export interface Addition {
  /** The exported id, so that a later import matches the reel. */
  id: string | undefined;
  details: Required<Pick<ReelDetails, DetailField>>;
  measurement: Measurement;
  isArchived: boolean;
}

export interface DetailUpdate {
  reel: SavedReel;
  details: Partial<Record<DetailField, string>>;
}

/** A length that differs from the saved one. It is written only if the user selects it. */
export interface LengthDifference {
  reel: SavedReel;
  measurement: Measurement;
}

export interface ImportPlan {
  additions: Addition[];
  detailUpdates: DetailUpdate[];
  lengthDifferences: LengthDifference[];
  problems: RowProblem[];
}

function createMeasurement(lengthMm: number, row: StockRow): Measurement {
  const { marginBelowMm, marginAboveMm } = row;
  return { ...createKnownMeasurement(lengthMm, 'import'), marginBelowMm, marginAboveMm };
}

/** A blank cell changes nothing. A saved reference keeps its case and its leading zeros. */
function findDetailUpdate(row: StockRow, reel: SavedReel): DetailUpdate | null {
  const details: DetailUpdate['details'] = {};
  for (const field of DETAIL_FIELDS) {
    const text = row[field];
    if (text === null || (field === 'reference' && reel.reference !== null)) continue;
    if (text !== normalizeCellText(reel[field] ?? '')) details[field] = text;
  }
  return Object.keys(details).length > 0 ? { reel, details } : null;
}

/** Lengths that are displayed alike count as equal, because a spreadsheet may round them. */
function findLengthDifference(
  row: StockRow,
  reel: SavedReel,
  lengthUnit: LengthUnit,
): LengthDifference | null {
  if (row.lengthMm === null) return null;
  const isEqual =
    getDisplayedLengthMm(row.lengthMm, lengthUnit) ===
    getDisplayedLengthMm(reel.currentLengthMm, lengthUnit);
  return isEqual ? null : { reel, measurement: createMeasurement(row.lengthMm, row) };
}

/** Works out what an import would change. It writes nothing. */
export function planImport(
  stock: ParsedStock,
  savedStock: SavedStock,
  lengthUnit: LengthUnit,
): ImportPlan {
  const deletedReelIds = new Set(savedStock.deletedReelIds);
  const isDeleted = ({ id }: StockRow): boolean => id !== null && deletedReelIds.has(id);
  const deletionProblems = stock.rows
    .filter(isDeleted)
    .map(({ line }): RowProblem => ({ line, code: 'deletedReel' }));
  const { pairs, unmatchedRows, problems } = matchRows(
    stock.rows.filter((row) => !isDeleted(row)),
    savedStock.reels,
  );
  const plan: ImportPlan = {
    additions: [],
    detailUpdates: [],
    lengthDifferences: [],
    problems: [...stock.problems, ...deletionProblems, ...problems],
  };

  for (const row of unmatchedRows) {
    const { line, name, reference, cableType, location, lengthMm } = row;
    if (name === null || lengthMm === null) {
      plan.problems.push({ line, code: 'missingValue', field: name === null ? 'name' : 'length' });
      continue;
    }
    plan.additions.push({
      id: row.id !== null && isUuid(row.id) ? row.id : undefined,
      details: { name, reference, cableType, location },
      measurement: createMeasurement(lengthMm, row),
      isArchived: row.isArchived,
    });
  }

  for (const { row, reel } of pairs.sort((first, second) => first.row.line - second.row.line)) {
    const detailUpdate = findDetailUpdate(row, reel);
    const lengthDifference = findLengthDifference(row, reel, lengthUnit);
    if (detailUpdate) plan.detailUpdates.push(detailUpdate);
    if (lengthDifference) plan.lengthDifferences.push(lengthDifference);
  }

  plan.problems.sort((first, second) => first.line - second.line);
  return plan;
}
