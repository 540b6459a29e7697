import { count, isNull, sql } from 'drizzle-orm';

import { type KnownValue, listKnownValues } from '@/features/catalog/known-values';
import type { Session } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';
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

/** The unarchived reels of one cable type at one location. A label is null for the empty key. */
export interface StockGroup extends StockTotals {
  cableTypeKey: string;
  cableType: string | null;
  locationKey: string;
  location: string | null;
}

export interface Stock {
  groups: StockGroup[];
  minimums: MinimumStatus[];
}

export interface CableTypeStock extends StockTotals {
  cableTypeKey: string;
  cableType: string | null;
  /** One for each location, by descending total. */
  groups: StockGroup[];
  /** Covers all locations, whatever the location filter. */
  minimum: MinimumStatus | null;
}

function indexLabels(values: KnownValue[]): Map<string, string> {
  return new Map(values.map(({ key, label }) => [key, label]));
}

export async function readStock(session: Session): Promise<Stock> {
  const lengthMm = reels.currentLengthMm;
  const rows = await session
    .select({
      cableTypeKey: reels.cableTypeKey,
      locationKey: reels.locationKey,
      totalMm: sql<number>`sum(${lengthMm})`,
      lowEndMm: sql<number>`sum(max(0, ${lengthMm} - ${reels.marginBelowMm}))`,
      longestMm: sql<number>`max(${lengthMm})`,
      reelCount: count(),
    })
    .from(reels)
    .where(isNull(reels.archivedAt))
    .groupBy(reels.cableTypeKey, reels.locationKey);
  const cableTypes = indexLabels(await listKnownValues(session, 'cableType'));
  const locations = indexLabels(await listKnownValues(session, 'location'));
  return {
    groups: rows.map((row) => ({
      ...row,
      cableType: cableTypes.get(row.cableTypeKey) ?? null,
      location: locations.get(row.locationKey) ?? null,
    })),
    minimums: await listMinimums(session),
  };
}

/** Returns each distinct key with its last label, in natural order and with the empty key last. */
function sortLabels(entries: [string, string | null][]): { key: string; label: string | null }[] {
  return [...new Map(entries)]
    .map(([key, label]) => ({ key, label, sortKey: key === '' ? '\uffff' : createSortKey(key) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ key, label }) => ({ key, label }));
}

export function listLocations({ groups }: Stock): { key: string; label: string | null }[] {
  return sortLabels(groups.map(({ locationKey, location }) => [locationKey, location]));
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
 * Totals each cable type at `locationKey`, or at all locations when it is null. Low types come
 * first. A type with a minimum is listed even where it has no reel.
 */
export function summarizeStock(stock: Stock, locationKey: string | null): CableTypeStock[] {
  const matchingGroups = stock.groups
    .filter((group) => locationKey === null || group.locationKey === locationKey)
    .sort((first, second) => second.totalMm - first.totalMm);
  const cableTypes = sortLabels(
    [...stock.minimums, ...matchingGroups].map(({ cableTypeKey, cableType }) => [
      cableTypeKey,
      cableType,
    ]),
  ).map(({ key, label }) => {
    const groups = matchingGroups.filter(({ cableTypeKey }) => cableTypeKey === key);
    const minimum = stock.minimums.find(({ cableTypeKey }) => cableTypeKey === key) ?? null;
    return { cableTypeKey: key, cableType: label, ...sumGroups(groups), groups, minimum };
  });
  return [
    ...cableTypes.filter(({ minimum }) => minimum?.isLow),
    ...cableTypes.filter(({ minimum }) => !minimum?.isLow),
  ];
}
