import { groupByKey } from '@/utils/group-by-key';

/** The folded values of a row or a reel. A text is `''` when absent. */
export interface MatchKeys {
  name: string;
  reference: string;
  cableType: string;
  location: string;
  color: string;
  note: string;
  lengthMm: number;
}

type KeyName = keyof MatchKeys;

interface Pass {
  /** These must be equal, as must the name. */
  equalKeys: KeyName[];
  /** These must be equal unless one side has none. */
  compatibleKeys: KeyName[];
}

const IDENTITY_KEYS: KeyName[] = ['reference', 'location', 'color'];
const DETAIL_KEYS: KeyName[] = [...IDENTITY_KEYS, 'cableType'];

/** From the closest pairs to the loosest. Each pass sees what the earlier ones left. */
const PASSES: Pass[] = [
  { equalKeys: [...DETAIL_KEYS, 'lengthMm', 'note'], compatibleKeys: [] },
  { equalKeys: [...DETAIL_KEYS, 'lengthMm'], compatibleKeys: [] },
  { equalKeys: ['lengthMm'], compatibleKeys: DETAIL_KEYS },
  { equalKeys: DETAIL_KEYS, compatibleKeys: [] },
  { equalKeys: [], compatibleKeys: DETAIL_KEYS },
  { equalKeys: [], compatibleKeys: IDENTITY_KEYS },
];

function sortByLength<Item extends MatchKeys>(items: Item[]): Item[] {
  return [...items].sort((first, second) => second.lengthMm - first.lengthMm);
}

/** Pairs equal rows with equal reels first, and the rest in the order of their lengths. */
export function pairByName<Row extends MatchKeys, Reel extends MatchKeys>(
  rows: Row[],
  reels: Reel[],
): [Row, Reel][] {
  const rowNames = new Set(rows.map(({ name }) => name));
  const reelNames = new Set(reels.map(({ name }) => name));
  const pendingRows = new Set(sortByLength(rows.filter(({ name }) => reelNames.has(name))));
  const pendingReels = new Set(sortByLength(reels.filter(({ name }) => rowNames.has(name))));
  const pairs: [Row, Reel][] = [];

  for (const { equalKeys, compatibleKeys } of PASSES) {
    const getGroupKey = (item: MatchKeys): string =>
      [item.name, ...equalKeys.map((key) => item[key])].join('\n');
    const reelGroups = groupByKey(pendingReels, getGroupKey);
    for (const row of pendingRows) {
      const statedKeys = compatibleKeys.filter((key) => row[key] !== '');
      const group: Reel[] = reelGroups.get(getGroupKey(row)) ?? [];
      const reel = group.find((candidate) =>
        statedKeys.every((key) => candidate[key] === row[key] || candidate[key] === ''),
      );
      if (!reel) continue;
      pairs.push([row, reel]);
      group.splice(group.indexOf(reel), 1);
      pendingRows.delete(row);
      pendingReels.delete(reel);
    }
  }
  return pairs;
}
