import { and, desc, eq, inArray, isNotNull, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { buildNameCondition } from '@/features/catalog/names';
import { REEL_COLUMNS } from '@/features/ledger/reel-records';
import type { Session } from '@/utils/database/database';
import { PAGE_SIZE } from '@/utils/database/paging';
import { JACKET_COLORS, type JacketColor, type Reel, reels } from '@/utils/database/schema/reels';
import { parseJacketColor } from '@/utils/spreadsheet/jacket-color';
import { createSearchKey, splitSearchWords } from '@/utils/text';

export const REEL_SORTS = ['name', 'length', 'updated'] as const;
type ReelSort = (typeof REEL_SORTS)[number];

export interface ReelFilter {
  search: string;
  /** The names of the jacket colors in the app's language, for the search. */
  colorNames?: Record<JacketColor, string>;
  sort: ReelSort;
  isArchived?: boolean;
  cableTypeId?: number;
  locationId?: number;
}

export const LISTED_COLUMNS = {
  id: reels.id,
  number: reels.number,
  name: reels.name,
  nameKey: reels.nameKey,
  cableTypeId: reels.cableTypeId,
  cableType: REEL_COLUMNS.cableType,
  locationId: reels.locationId,
  location: REEL_COLUMNS.location,
  color: reels.color,
  photoFileName: reels.photoFileName,
  currentLengthMm: reels.currentLengthMm,
  fullLengthMm: reels.fullLengthMm,
  archivedAt: reels.archivedAt,
  updatedAt: reels.updatedAt,
};

/** The part of a reel that a row shows or is sorted by. */
export type ListedReel = Pick<Reel, keyof typeof LISTED_COLUMNS>;

const RECENT_REEL_COUNT = 5;

/** Each of these descends, and then the name and the number ascend. */
const PRIMARY_SORT_KEYS = { length: 'currentLengthMm', updated: 'updatedAt' } as const;

/** Reads `17` and `#17`. */
function parseReelNumber(text: string): number | null {
  const digits = /^#?(\d{1,9})$/.exec(text.trim())?.[1];
  return digits === undefined ? null : Number(digits);
}

/** instr() has no wildcards, so `%` and `_` match only themselves. */
function buildWordCondition(word: string, { colorNames }: ReelFilter): SQL | undefined {
  const number = parseReelNumber(word);
  const parsedColor = /^[a-z]+$/.test(word) ? parseJacketColor(word) : null;
  const colors = JACKET_COLORS.filter(
    (color) => color === parsedColor || createSearchKey(colorNames?.[color] ?? '').includes(word),
  );
  return or(
    sql`instr(${reels.searchKey}, ${word})`,
    sql`${reels.cableTypeId} IN (SELECT id FROM cable_types WHERE instr(search_key, ${word}))`,
    sql`${reels.locationId} IN (SELECT id FROM locations WHERE instr(search_key, ${word}))`,
    inArray(reels.color, colors),
    number === null ? undefined : eq(reels.number, number),
  );
}

function buildFilterCondition(filter: ReelFilter): SQL | undefined {
  return and(
    filter.isArchived ? isNotNull(reels.archivedAt) : isNull(reels.archivedAt),
    buildNameCondition(reels.cableTypeId, filter.cableTypeId),
    buildNameCondition(reels.locationId, filter.locationId),
    ...splitSearchWords(filter.search).map((word) => buildWordCondition(word, filter)),
  );
}

/** Matches the rows that follow `lastRow` in the order of `sort`. */
function buildCursorCondition(sort: ReelSort, lastRow: ListedReel): SQL {
  const tieCondition = sql`(${reels.nameKey}, ${reels.number}) > (${lastRow.nameKey}, ${lastRow.number})`;
  if (sort === 'name') return tieCondition;
  const key = PRIMARY_SORT_KEYS[sort];
  return sql`${reels[key]} <= ${lastRow[key]} AND (${reels[key]} < ${lastRow[key]} OR ${tieCondition})`;
}

/**
 * Returns the page after `lastRow`. Every word of the search must match the reel. A search that is
 * only a number puts the reel with that number first.
 */
export async function listReels(
  session: Session,
  filter: ReelFilter,
  lastRow: ListedReel | null,
): Promise<ListedReel[]> {
  const { sort } = filter;
  const primaryOrder = sort === 'name' ? [] : [desc(reels[PRIMARY_SORT_KEYS[sort]])];

  function selectRows(...conditions: (SQL | undefined)[]): Promise<ListedReel[]> {
    return session
      .select(LISTED_COLUMNS)
      .from(reels)
      .where(and(buildFilterCondition(filter), ...conditions))
      .orderBy(...primaryOrder, reels.nameKey, reels.number)
      .limit(PAGE_SIZE);
  }

  const cursorCondition = lastRow ? buildCursorCondition(sort, lastRow) : undefined;
  const number = parseReelNumber(filter.search);
  if (number === null) return selectRows(cursorCondition);
  const numberedRows = lastRow ? [] : await selectRows(eq(reels.number, number));
  return [...numberedRows, ...(await selectRows(ne(reels.number, number), cursorCondition))];
}

/** Returns the ids of all pages of `listReels`, in no order. */
export async function listReelIds(session: Session, filter: ReelFilter): Promise<string[]> {
  const rows = await session
    .select({ id: reels.id })
    .from(reels)
    .where(buildFilterCondition(filter));
  return rows.map(({ id }) => id);
}

/** Reels that were never viewed follow the viewed ones, newest first. */
export function listRecentReels(session: Session): Promise<ListedReel[]> {
  return session
    .select(LISTED_COLUMNS)
    .from(reels)
    .where(isNull(reels.archivedAt))
    .orderBy(desc(reels.lastViewedAt), desc(reels.createdAt), reels.nameKey, reels.number)
    .limit(RECENT_REEL_COUNT);
}
