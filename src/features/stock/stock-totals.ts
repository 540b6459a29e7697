import { count, isNull, sql } from 'drizzle-orm';

import { NO_NAME_ID, selectName } from '@/features/catalog/names';
import type { Session } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';
import { groupByKey } from '@/utils/group-by-key';
import { createSortKey } from '@/utils/text';
import { roundLengthMm } from '@/utils/units';

import { listMinimums, type MinimumStatus } from './minimums';

interface StockTotals {
  totalMm: number;
  /** The total with each estimate at the low end of its range. */
  lowEndMm: number;
  longestMm: number;
  reelCount: number;
}

/** The unarchived reels of one cable type at one location. A label is null for `NO_NAME_ID`. */
export interface StockGroup extends StockTotals {
  cableTypeId: number;
  cableType: string | null;
  locationId: number;
  location: string | null;
}

export interface Stock {
  groups: StockGroup[];
  minimums: MinimumStatus[];
}

export interface CableTypeStock extends StockTotals {
  cableTypeId: number;
  cableType: string | null;
  /** One for each location, by descending total. */
  groups: StockGroup[];
  /** Covers all locations, whatever the location filter. */
  minimum: MinimumStatus | null;
}

export async function readStock(session: Session): Promise<Stock> {
  const lengthMm = reels.currentLengthMm;
  const groups = await session
    .select({
      cableTypeId: sql<number>`coalesce(${reels.cableTypeId}, ${NO_NAME_ID})`,
      cableType: selectName('cableType', reels.cableTypeId),
      locationId: sql<number>`coalesce(${reels.locationId}, ${NO_NAME_ID})`,
      location: selectName('location', reels.locationId),
      totalMm: sql<number>`sum(${lengthMm})`,
      lowEndMm: sql<number>`sum(max(0, ${lengthMm} - ${reels.marginBelowMm}))`,
      longestMm: sql<number>`max(${lengthMm})`,
      reelCount: count(),
    })
    .from(reels)
    .where(isNull(reels.archivedAt))
    .groupBy(reels.cableTypeId, reels.locationId);
  return { groups, minimums: await listMinimums(session) };
}

/** Returns each distinct id with its label, in natural order and with the null label last. */
function sortLabels(entries: [number, string | null][]): { id: number; label: string | null }[] {
  return [...new Map(entries)]
    .map(([id, label]) => ({
      id,
      label,
      sortKey: label === null ? '\uffff' : createSortKey(label),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ id, label }) => ({ id, label }));
}

export function listLocations({ groups }: Stock): { id: number; label: string | null }[] {
  return sortLabels(groups.map(({ locationId, location }) => [locationId, location]));
}

function sumGroups(groups: StockGroup[]): StockTotals {
  return {
    totalMm: roundLengthMm(groups.reduce((sum, { totalMm }) => sum + totalMm, 0)),
    lowEndMm: roundLengthMm(groups.reduce((sum, { lowEndMm }) => sum + lowEndMm, 0)),
    longestMm: Math.max(0, ...groups.map(({ longestMm }) => longestMm)),
    reelCount: groups.reduce((sum, { reelCount }) => sum + reelCount, 0),
  };
}

/**
 * Totals each cable type at `locationId`, or at all locations when it is null. Low types come
 * first. A type with a minimum is listed even where it has no reel.
 */
export function summarizeStock(stock: Stock, locationId: number | null): CableTypeStock[] {
  const matchingGroups = stock.groups
    .filter((group) => locationId === null || group.locationId === locationId)
    .sort((first, second) => second.totalMm - first.totalMm);
  const groupsByType = groupByKey(matchingGroups, ({ cableTypeId }) => cableTypeId);
  const minimumsByType = new Map(stock.minimums.map((minimum) => [minimum.cableTypeId, minimum]));
  const cableTypes = sortLabels(
    [...stock.minimums, ...matchingGroups].map(({ cableTypeId, cableType }) => [
      cableTypeId,
      cableType,
    ]),
  ).map(({ id, label }) => {
    const groups = groupsByType.get(id) ?? [];
    const minimum = minimumsByType.get(id) ?? null;
    return { cableTypeId: id, cableType: label, ...sumGroups(groups), groups, minimum };
  });
  return [
    ...cableTypes.filter(({ minimum }) => minimum?.isLow),
    ...cableTypes.filter(({ minimum }) => !minimum?.isLow),
  ];
}
