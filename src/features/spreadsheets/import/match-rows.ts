import { groupByKey } from '@/utils/group-by-key';
import { foldText } from '@/utils/text';

import { normalizeCellText } from '../cell-text';
import type { RowProblem } from '../read/row-problem';
import type { StockRow } from '../read/stock-rows';
import type { SavedReel } from './saved-reels';

interface Matches {
  pairs: { row: StockRow; reel: SavedReel }[];
  unmatchedRows: StockRow[];
  problems: RowProblem[];
}

/** The id, and the folded name and reference. Each is `''` when absent. */
interface Keys {
  id: string;
  name: string;
  reference: string;
}

interface Candidate<Item> extends Keys {
  item: Item;
}

/** A row and a reel match when their keys are equal. An empty key matches nothing. */
interface MatchRule {
  getRowKey: (row: Keys) => string;
  getReelKey: (reel: Keys) => string;
}

function getFullKey({ reference, name }: Keys): string {
  return reference && name ? `${reference}\n${name}` : '';
}

/** Returns `00731` as Excel saves it after reading it as a number. */
function removeLeadingZeros(reference: string): string {
  return reference.replace(/^0+(?=\d+$)/, '');
}

/** In order of precedence. Each rule sees only the rows and reels that earlier rules left. */
const MATCH_RULES: MatchRule[] = [
  { getRowKey: ({ id }) => id, getReelKey: ({ id }) => id },
  // Duplicated reels share a reference and differ in name.
  { getRowKey: getFullKey, getReelKey: getFullKey },
  { getRowKey: ({ reference }) => reference, getReelKey: ({ reference }) => reference },
  {
    getRowKey: getFullKey,
    getReelKey: (reel) => getFullKey({ ...reel, reference: removeLeadingZeros(reel.reference) }),
  },
  // By name, when the row or the reel has no reference.
  { getRowKey: (row) => (row.reference ? '' : row.name), getReelKey: ({ name }) => name },
  { getRowKey: ({ name }) => name, getReelKey: (reel) => (reel.reference ? '' : reel.name) },
];

function createCandidate<Item extends StockRow | SavedReel>(item: Item): Candidate<Item> {
  return {
    item,
    id: item.id ?? '',
    name: foldText(normalizeCellText(item.name ?? '')),
    reference: foldText(normalizeCellText(item.reference ?? '')),
  };
}

function groupByNonEmptyKey<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = groupByKey(items, getKey);
  groups.delete('');
  return groups;
}

function hasReferenceConflict(row: Keys, reel: Keys): boolean {
  if (row.reference === '' || reel.reference === '') return false;
  return row.reference !== reel.reference && row.reference !== removeLeadingZeros(reel.reference);
}

/** Pairs each row with at most one reel, and each reel with at most one row, in linear time. */
export function matchRows(stockRows: StockRow[], savedReels: SavedReel[]): Matches {
  const pendingRows = new Set(stockRows.map(createCandidate));
  const pendingReels = new Set(savedReels.map(createCandidate));
  const pairs: Matches['pairs'] = [];
  const problems: RowProblem[] = [];

  function rejectRepeatedRow(row: Candidate<StockRow>, otherRow: Candidate<StockRow>): void {
    problems.push({ line: row.item.line, code: 'sameReel', otherLine: otherRow.item.line });
    pendingRows.delete(row);
  }

  function pairRow(row: Candidate<StockRow>, reel: Candidate<SavedReel>): void {
    if (hasReferenceConflict(row, reel)) {
      const savedReference = reel.item.reference ?? '';
      problems.push({ line: row.item.line, code: 'referenceConflict', savedReference });
    } else {
      pairs.push({ row: row.item, reel: reel.item });
      pendingReels.delete(reel);
    }
  }

  for (const [firstRow, ...laterRows] of groupByNonEmptyKey(pendingRows, ({ id }) => id).values()) {
    for (const row of laterRows) rejectRepeatedRow(row, firstRow);
  }
  for (const rows of groupByNonEmptyKey(pendingRows, getFullKey).values()) {
    const keptRow = rows.find(({ id }) => id !== '') ?? rows[0];
    for (const row of rows) if (row !== keptRow && row.id === '') rejectRepeatedRow(row, keptRow);
  }

  for (const { getRowKey, getReelKey } of MATCH_RULES) {
    const reelGroups = groupByNonEmptyKey(pendingReels, getReelKey);
    for (const [key, rows] of groupByNonEmptyKey(pendingRows, getRowKey)) {
      const reels = reelGroups.get(key);
      if (!reels) continue;
      const [firstRow, secondRow] = rows;
      for (const row of rows) {
        pendingRows.delete(row);
        if (reels.length > 1) {
          problems.push({ line: row.item.line, code: 'severalReels', reelCount: reels.length });
        } else if (secondRow) {
          rejectRepeatedRow(row, row === firstRow ? secondRow : firstRow);
        } else {
          pairRow(row, reels[0]);
        }
      }
    }
  }
  return { pairs, problems, unmatchedRows: [...pendingRows].map(({ item }) => item) };
}
