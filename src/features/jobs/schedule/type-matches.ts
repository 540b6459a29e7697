// Matches the cable types of a schedule with those in stock.
import { and, eq, isNull } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { defineDeviceState } from '@/utils/database/device-state';
import { cableTypes } from '@/utils/database/schema/catalog';
import { reels } from '@/utils/database/schema/reels';
import { groupByKey } from '@/utils/group-by-key';
import { createGroupKey } from '@/utils/text';

import type { RunDraft } from '../plan/run-records';

/** Pairs of a schedule's type, by its group key, and the stock type chosen for it. */
export type TypeAnswers = [key: string, stockType: string | null][];

/** The answers of earlier imports, so that a revised list is read like the first. */
export const savedTypeAnswers = defineDeviceState<TypeAnswers>('scheduleTypeAnswers');

/** A cable type of the schedule that no reel in stock has. */
export interface UnknownType {
  key: string;
  /** Null for the rows without a cable type. */
  name: string | null;
  /** Null keeps the type as a new one. */
  stockType: string | null;
}

export async function listStockTypes(session: Session): Promise<string[]> {
  const rows = await session
    .selectDistinct({ name: cableTypes.name })
    .from(cableTypes)
    .innerJoin(reels, and(eq(reels.cableTypeId, cableTypes.id), isNull(reels.archivedAt)))
    .orderBy(cableTypes.key);
  return rows.map(({ name }) => name);
}

/** Returns `rows` with the stock's names for their types. The last answer for a type counts. */
export function matchCableTypes(
  rows: RunDraft[],
  stockTypes: string[],
  answers: TypeAnswers,
): { rows: RunDraft[]; unknownTypes: UnknownType[] } {
  const stockTypesByKey = new Map(stockTypes.map((name) => [createGroupKey(name), name]));
  const answersByKey = new Map(answers);
  const findStockType = (key: string): string | null =>
    stockTypesByKey.get(key) ??
    stockTypesByKey.get(createGroupKey(answersByKey.get(key) ?? null)) ??
    null;

  const rowsByKey = groupByKey(rows, ({ cableType }) => createGroupKey(cableType));
  return {
    rows: rows.map((row) => ({
      ...row,
      cableType: findStockType(createGroupKey(row.cableType)) ?? row.cableType,
    })),
    unknownTypes: [...rowsByKey]
      .filter(([key]) => !stockTypesByKey.has(key))
      .map(([key, [row]]) => ({ key, name: row.cableType, stockType: findStockType(key) })),
  };
}
