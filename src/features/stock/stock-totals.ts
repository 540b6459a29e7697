import { and, count, isNull, sql } from 'drizzle-orm';

import { buildNameCondition, NO_NAME_ID, selectName } from '@/features/catalog/names';
import type { Session } from '@/utils/database/database';
import { type JacketColor, type Reel, reels } from '@/utils/database/schema/reels';
import { groupByKey } from '@/utils/group-by-key';
import { roundLengthMm } from '@/utils/units';

import { listMinimums, type MinimumStatus } from './minimums';
import { sortByName } from './sort-by-name';

/** A phone's bar has no room for more. */
const MAX_SEGMENT_COUNT = 24;

type StockSegment = [lengthMm: number, color: Reel['color']];

/** The unarchived reels of a cable type or a location. `name` is null for `NO_NAME_ID`. */
export interface StockGroup {
  id: number;
  name: string | null;
  totalMm: number;
  reelCount: number;
}

export interface CableTypeStock extends StockGroup {
  /** The total with each estimate at the low end of its range. */
  lowEndMm: number;
  longestMm: number;
  /** `reelCount` includes these. */
  emptyReelCount: number;
  /** The colors of which every reel is empty. */
  depletedColors: JacketColor[];
  /** One for each reel, longest first. Above `MAX_SEGMENT_COUNT` reels, one for each color. */
  segments: StockSegment[];
  /** Covers all locations, whatever the location filter. */
  minimum: MinimumStatus | null;
}

export interface Stock {
  /** The locations that have reels. */
  locations: StockGroup[];
  /** The location that `cableTypes` covers, or null for all. */
  location: StockGroup | null;
  cableTypes: CableTypeStock[];
}

const NO_REELS = {
  totalMm: 0,
  reelCount: 0,
  lowEndMm: 0,
  longestMm: 0,
  emptyReelCount: 0,
  depletedColors: [],
  segments: [],
};

const TOTAL_COLUMNS = {
  totalMm: sql`total(${reels.currentLengthMm})`.mapWith(roundLengthMm),
  reelCount: count(),
};

function mergeByColor(segments: StockSegment[]): StockSegment[] {
  return [...groupByKey(segments, ([, color]) => color)].map(([color, group]) => [
    group.reduce((sum, [lengthMm]) => sum + lengthMm, 0),
    color,
  ]);
}

/** `json` holds one `StockSegment` for each reel. */
function summarizeReels(
  json: string,
): Pick<CableTypeStock, 'segments' | 'emptyReelCount' | 'depletedColors'> {
  const allSegments = JSON.parse(json) as StockSegment[];
  const reelSegments = allSegments.filter(([lengthMm]) => lengthMm > 0);
  const segments =
    reelSegments.length > MAX_SEGMENT_COUNT ? mergeByColor(reelSegments) : reelSegments;
  return {
    segments: segments.sort(([firstMm], [secondMm]) => secondMm - firstMm),
    emptyReelCount: allSegments.length - reelSegments.length,
    depletedColors: mergeByColor(allSegments)
      .filter(([lengthMm]) => lengthMm === 0)
      .flatMap(([, color]) => color ?? []),
  };
}

/** Totals each location, in natural order. `cableTypeId` limits the totals to one cable type. */
export async function listLocations(session: Session, cableTypeId?: number): Promise<StockGroup[]> {
  const locations = await session
    .select({
      id: sql<number>`coalesce(${reels.locationId}, ${NO_NAME_ID})`,
      name: selectName('location', reels.locationId),
      ...TOTAL_COLUMNS,
    })
    .from(reels)
    .where(and(isNull(reels.archivedAt), buildNameCondition(reels.cableTypeId, cableTypeId)))
    .groupBy(reels.locationId);
  return sortByName(locations);
}

interface StockFilter {
  locationId: number | null;
  cableTypeId?: number;
}

async function sumCableTypes(
  session: Session,
  { locationId, cableTypeId }: StockFilter,
): Promise<Omit<CableTypeStock, 'minimum'>[]> {
  const lengthMm = reels.currentLengthMm;
  const rows = await session
    .select({
      id: sql<number>`coalesce(${reels.cableTypeId}, ${NO_NAME_ID})`,
      name: selectName('cableType', reels.cableTypeId),
      ...TOTAL_COLUMNS,
      lowEndMm: sql`total(max(0, ${lengthMm} - ${reels.marginBelowMm}))`.mapWith(roundLengthMm),
      longestMm: sql<number>`max(${lengthMm})`,
      reelsJson: sql<string>`json_group_array(json_array(CAST(${lengthMm} AS INTEGER), ${reels.color}))`,
    })
    .from(reels)
    .where(
      and(
        isNull(reels.archivedAt),
        buildNameCondition(reels.cableTypeId, cableTypeId),
        buildNameCondition(reels.locationId, locationId),
      ),
    )
    .groupBy(reels.cableTypeId);
  return rows.map(({ reelsJson, ...totals }) => ({ ...totals, ...summarizeReels(reelsJson) }));
}

/** Low types come first. A type with a minimum is listed even where it has no reel. */
async function listCableTypes(session: Session, filter: StockFilter): Promise<CableTypeStock[]> {
  const [rows, minimums] = await Promise.all([
    sumCableTypes(session, filter),
    listMinimums(session, filter.cableTypeId),
  ]);
  const typesById = new Map<number, CableTypeStock>(
    rows.map((row) => [row.id, { ...row, minimum: null }]),
  );
  for (const minimum of minimums) {
    const { cableTypeId: id, cableType: name } = minimum;
    typesById.set(id, { ...(typesById.get(id) ?? createEmptyStock(id, name)), minimum });
  }
  const cableTypes = sortByName([...typesById.values()]);
  return [
    ...cableTypes.filter(({ minimum }) => minimum?.isLow),
    ...cableTypes.filter(({ minimum }) => !minimum?.isLow),
  ];
}

export function createEmptyStock(id: number, name: string | null): CableTypeStock {
  return { id, name, ...NO_REELS, minimum: null };
}

/** A `filter.locationId` that has no reels, for example after a merge, selects all locations. */
export async function readStock(session: Session, filter: StockFilter): Promise<Stock> {
  const [locations, cableTypes] = await Promise.all([
    listLocations(session),
    listCableTypes(session, filter),
  ]);
  const location = locations.find(({ id }) => id === filter.locationId) ?? null;
  if (filter.locationId !== null && !location)
    return readStock(session, { ...filter, locationId: null });
  return { locations, location, cableTypes };
}
