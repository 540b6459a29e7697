import { groupByKey } from '@/utils/group-by-key';
import { createGroupKey, foldText } from '@/utils/text';
import { getDisplayedLengthMm } from '@/utils/units';

import { findReelName } from '../read/row-details';
import { createRowProblem, type RowProblem } from '../read/row-problem';
import type { StockRow } from '../read/stock-rows';
import { type MatchKeys, pairByName } from './pair-by-name';
import type { SavedReel } from './saved-reels';

export interface Matches {
  /** The rows that an id or a reel's own reference identifies. */
  identifiedReels: Map<StockRow, SavedReel>;
  /** The rows that may be saved reels or a new delivery. */
  reelsByName: Map<StockRow, SavedReel>;
  problems: Map<StockRow, RowProblem>;
}

type Keyed<Item> = MatchKeys & { item: Item };

/** A spreadsheet program saves `00731` as `731`. */
function removeLeadingZeros(reference: string): string {
  return reference.replace(/^0+(?=\d+$)/, '');
}

function createKeys<Item extends StockRow | SavedReel>(
  item: Item,
  name: string | null,
  color: string | null,
  lengthMm: number | undefined,
): Keyed<Item> {
  return {
    item,
    name: createGroupKey(name),
    reference: removeLeadingZeros(foldText(item.reference ?? '')),
    cableType: createGroupKey(item.cableType),
    location: createGroupKey(item.location),
    color: color ?? '',
    note: item.note ?? '',
    lengthMm: getDisplayedLengthMm(lengthMm ?? 0, 'm'),
  };
}

/** Pairs each row and reel whose non-empty key no other row and no other reel has. */
function pairByUniqueKey(
  rows: Keyed<StockRow>[],
  reels: Keyed<SavedReel>[],
  getKey: (keys: Keyed<StockRow | SavedReel>) => string,
): [Keyed<StockRow>, Keyed<SavedReel>][] {
  const reelGroups = groupByKey(reels, getKey);
  return [...groupByKey(rows, getKey)].flatMap(([key, [row, otherRow]]) => {
    const [reel, otherReel] = reelGroups.get(key) ?? [];
    return key !== '' && reel && !otherRow && !otherReel ? [[row, reel]] : [];
  });
}

function matchIds(rows: Keyed<StockRow>[], reels: Keyed<SavedReel>[], matches: Matches): void {
  const reelsById = new Map(reels.map((reel) => [reel.item.id, reel]));
  for (const [id, [row, ...laterRows]] of groupByKey(rows, ({ item }) => item.id)) {
    if (id === null) continue;
    const { worksheetName, line } = row.item;
    for (const { item } of laterRows) {
      const problem = { code: 'sameReel', otherRow: { worksheetName, line } } as const;
      matches.problems.set(item, createRowProblem(item, problem));
    }
    const reel = reelsById.get(id);
    if (!reel) continue;
    // A copied row that kept its id must not overwrite the original.
    if (row.reference && reel.reference && row.reference !== reel.reference) {
      const problem = {
        code: 'referenceConflict',
        savedReference: reel.item.reference ?? '',
      } as const;
      matches.problems.set(row.item, createRowProblem(row.item, problem));
    } else {
      matches.identifiedReels.set(row.item, reel.item);
    }
  }
}

function matchReferences(
  rows: Keyed<StockRow>[],
  reels: Keyed<SavedReel>[],
  matches: Matches,
): void {
  const { identifiedReels, problems } = matches;
  const takenReels = new Set(identifiedReels.values());
  const pairs = [
    ...pairByUniqueKey(rows, reels, ({ item }) => foldText(item.reference ?? '')),
    // Without its leading zeros, a reference needs the name to agree too.
    ...pairByUniqueKey(rows, reels, ({ reference }) => reference).filter(
      ([row, reel]) => row.name === reel.name,
    ),
  ];
  for (const [row, reel] of pairs) {
    const isTaken =
      identifiedReels.has(row.item) || problems.has(row.item) || takenReels.has(reel.item);
    const hasOtherColor = row.color !== '' && reel.color !== '' && row.color !== reel.color;
    if (isTaken || hasOtherColor || row.item.hasProductReference) continue;
    identifiedReels.set(row.item, reel.item);
    takenReels.add(reel.item);
  }
}

function matchNames(rows: Keyed<StockRow>[], reels: Keyed<SavedReel>[], matches: Matches): void {
  const { identifiedReels, reelsByName, problems } = matches;
  const takenRows = new Set([...identifiedReels.keys(), ...reelsByName.keys(), ...problems.keys()]);
  const takenReels = new Set([...identifiedReels.values(), ...reelsByName.values()]);
  const pairs = pairByName(
    rows.filter(({ item }) => !takenRows.has(item)),
    reels.filter(({ item }) => !takenReels.has(item) && item.archivedAt === null),
  );
  for (const [row, reel] of pairs) reelsByName.set(row.item, reel.item);
}

/** Returns `reel` under a past name, or nothing if it has had no other name. */
function applyPastName(reel: Keyed<SavedReel>): Keyed<SavedReel>[] {
  const { name, pastDetails } = reel.item;
  const pastName = pastDetails.find(({ field, text }) => field === 'name' && text !== name);
  return pastName ? [{ ...reel, name: createGroupKey(pastName.text) }] : [];
}

/** Pairs each row with at most one reel, and each reel with at most one row. */
export function matchRows(stockRows: StockRow[], savedReels: SavedReel[]): Matches {
  const rows = stockRows.map((row) =>
    createKeys(row, findReelName(row), row.color ?? row.unknownColor, row.measurement?.lengthMm),
  );
  const reels = savedReels.map((reel) =>
    createKeys(reel, reel.name, reel.color, reel.currentLengthMm),
  );
  const matches: Matches = {
    identifiedReels: new Map(),
    reelsByName: new Map(),
    problems: new Map(),
  };
  matchIds(rows, reels, matches);
  matchReferences(rows, reels, matches);
  matchNames(rows, reels, matches);
  // Renaming a cable type renames the reels that are named after it.
  matchNames(rows, reels.flatMap(applyPastName), matches);
  return matches;
}
