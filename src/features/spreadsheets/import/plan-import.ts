import { validate as isUuid } from 'uuid';

import type { NewReel } from '@/features/ledger/reel-writes';
import type { LengthUnit } from '@/utils/units';

import { findReelName } from '../read/row-details';
import { createRowProblem, type RowProblem } from '../read/row-problem';
import type { ParsedStock, StockRow } from '../read/stock-rows';
import { matchRows } from './match-rows';
import { listReelChanges, type ReelChange } from './reel-changes';
import type { SavedStock } from './saved-reels';

export const NAME_MATCH_ANSWERS = ['sameReels', 'newDelivery'] as const;
export type NameMatchAnswer = (typeof NAME_MATCH_ANSWERS)[number];

export interface PlanOptions {
  lengthUnit: LengthUnit;
  /** While it is null, the plan leaves out the rows that match only by name. */
  nameMatchAnswer: NameMatchAnswer | null;
}

export interface ImportPlan {
  additions: NewReel[];
  changes: ReelChange[];
  problems: RowProblem[];
  /** The number of rows that stand for a saved reel, changed or not. */
  matchCount: number;
  /** The name of each saved reel that a row matches only by name. */
  nameMatches: string[];
}

function buildAddition(row: StockRow): NewReel | RowProblem {
  const { id, reference, cableType, location, color, note, measurement } = row;
  const name = findReelName(row);
  if (name === null || measurement === null) {
    return createRowProblem(row, {
      code: 'missingValue',
      field: name === null ? 'name' : 'length',
    });
  }
  return {
    // The exported id is kept, so that a later import matches the reel.
    id: id !== null && isUuid(id) ? id : undefined,
    details: { name, reference, cableType, location, color, note },
    measurement,
    isArchived: row.isArchived ?? false,
  };
}

function compareProblems(first: RowProblem, second: RowProblem): number {
  if (first.worksheetName === second.worksheetName) return first.line - second.line;
  return (first.worksheetName ?? '') < (second.worksheetName ?? '') ? -1 : 1;
}

/** Works out what an import would change. It writes nothing. */
export function planImport(
  stock: ParsedStock,
  savedStock: SavedStock,
  { lengthUnit, nameMatchAnswer }: PlanOptions,
): ImportPlan {
  const deletedReelIds = new Set(savedStock.deletedReelIds);
  const isDeleted = ({ id }: StockRow): boolean => id !== null && deletedReelIds.has(id);
  const rows = stock.rows.filter((row) => !isDeleted(row));
  const { identifiedReels, reelsByName, problems } = matchRows(rows, savedStock.reels);
  const plan: ImportPlan = {
    additions: [],
    changes: [],
    problems: [
      ...stock.problems,
      ...stock.rows.filter(isDeleted).map((row) => createRowProblem(row, { code: 'deletedReel' })),
      ...problems.values(),
    ],
    matchCount: 0,
    nameMatches: [...reelsByName.values()].map(({ name }) => name),
  };

  for (const row of rows) {
    if (problems.has(row) || (reelsByName.has(row) && nameMatchAnswer === null)) continue;
    const reel =
      identifiedReels.get(row) ?? (nameMatchAnswer === 'sameReels' ? reelsByName.get(row) : null);
    if (reel) {
      plan.matchCount += 1;
      plan.changes.push(...listReelChanges(row, reel, lengthUnit, savedStock.nameKeys));
      continue;
    }
    const addition = buildAddition(row);
    if ('code' in addition) plan.problems.push(addition);
    else plan.additions.push(addition);
  }
  plan.problems.sort(compareProblems);
  return plan;
}
