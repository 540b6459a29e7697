// Renames, merges and deletes cable types, locations and jobs.
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Session, Transaction } from '@/utils/database/database';
import { batches, reelChanges } from '@/utils/database/schema/batches';
import { cableTypes, jobs } from '@/utils/database/schema/catalog';
import { cutRuns } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { createGroupKey, createSearchKey } from '@/utils/text';
import { normalizeText } from '@/utils/text-fields';

import { deletePendingCuts, mergeOpenCounts } from './merge-records';
import { NAME_TABLES, type NameKind } from './names';
import { renameReelsNamedAfterType } from './reel-names';

/** A column that holds the id of a name, in the rows that match `condition`. */
interface Reference {
  column: SQLiteColumn;
  condition?: SQL;
}

function listChangeReferences(field: 'cableTypeId' | 'locationId'): Reference[] {
  const condition = eq(reelChanges.field, field);
  return [reelChanges.oldValue, reelChanges.newValue].map((column) => ({ column, condition }));
}

const REFERENCES: Record<NameKind, Reference[]> = {
  cableType: [
    { column: reels.cableTypeId },
    { column: movements.cableTypeId },
    { column: cutRuns.cableTypeId },
    ...listChangeReferences('cableTypeId'),
  ],
  location: [
    { column: reels.locationId },
    { column: movements.fromLocationId },
    { column: movements.toLocationId },
    { column: batches.locationId },
    { column: jobs.locationId },
    ...listChangeReferences('locationId'),
  ],
  job: [{ column: movements.jobId }, { column: cutRuns.jobId }],
};

export interface NameUsage {
  reelCount: number;
  /** Excludes removed uses. */
  useCount: number;
  /** False when no row at all refers to the name. */
  isReferenced: boolean;
}

async function isReferenced(session: Session, kind: NameKind, id: number): Promise<boolean> {
  for (const { column, condition } of REFERENCES[kind]) {
    if ((await session.$count(column.table, and(eq(column, id), condition))) > 0) return true;
  }
  return false;
}

export async function readNameUsage(
  session: Session,
  kind: NameKind,
  id: number,
): Promise<NameUsage> {
  const isStandingUse = and(eq(movements.type, 'used'), isNull(movements.removedAt));
  return {
    reelCount: kind === 'job' ? 0 : await session.$count(reels, eq(reels[`${kind}Id`], id)),
    useCount:
      kind === 'location'
        ? 0
        : await session.$count(movements, and(eq(movements[`${kind}Id`], id), isStandingUse)),
    isReferenced: await isReferenced(session, kind, id),
  };
}

/** Rejects a `text` that is a spelling of another record, which takes `mergeNames`. */
export async function renameName(
  transaction: Transaction,
  kind: NameKind,
  id: number,
  text: string,
): Promise<void> {
  const name = normalizeText(kind, text);
  const key = createGroupKey(name);
  if (name === null || key === '') throw new RangeError(`The name of ${kind} ${id} is blank`);
  if (kind === 'cableType') await renameReelsNamedAfterType(transaction, id, name);
  const table = NAME_TABLES[kind];
  await transaction
    .update(table)
    .set({ name, key, searchKey: createSearchKey(name), renamedAt: Date.now() })
    .where(eq(table.id, id));
}

/** The target keeps the larger minimum, and takes the source's size only if it has none. */
async function mergeCableTypeValues(
  transaction: Transaction,
  sourceId: number,
  targetId: number,
): Promise<void> {
  const [source] = await transaction.select().from(cableTypes).where(eq(cableTypes.id, sourceId));
  const [target] = await transaction.select().from(cableTypes).where(eq(cableTypes.id, targetId));
  if (!source || !target) throw new Error(`Cable type ${sourceId} or ${targetId} does not exist`);
  await renameReelsNamedAfterType(transaction, sourceId, target.name);
  const hasSize = (target.cableDiameterMm ?? target.cableWidthMm) !== null;
  const { id, name, key, searchKey, ...values } = hasSize ? target : source;
  const minimumMm = Math.max(source.minimumMm ?? 0, target.minimumMm ?? 0) || null;
  const cableWeightKgPerKm = target.cableWeightKgPerKm ?? source.cableWeightKgPerKm;
  await transaction
    .update(cableTypes)
    .set({ ...values, minimumMm, cableWeightKgPerKm })
    .where(eq(cableTypes.id, targetId));
}

/**
 * The source's runs bring their settings, and reopen the target if they are open. When both jobs
 * have runs, no cut gets shorter and no reel is excluded.
 */
async function mergeJobValues(
  transaction: Transaction,
  sourceId: number,
  targetId: number,
): Promise<void> {
  if ((await transaction.$count(cutRuns, eq(cutRuns.jobId, sourceId))) === 0) return;
  const [source] = await transaction.select().from(jobs).where(eq(jobs.id, sourceId));
  const [target] = await transaction.select().from(jobs).where(eq(jobs.id, targetId));
  if (!source || !target) throw new Error(`Job ${sourceId} or ${targetId} does not exist`);
  const targetRunCount = await transaction.$count(cutRuns, eq(cutRuns.jobId, targetId));
  const other = targetRunCount > 0 ? target : source;
  const finishedAt = source.finishedAt === null ? null : target.finishedAt;
  // Other jobs may have reserved the cable of a finished job.
  const finishedJob = [source, target].find((job) => job.finishedAt !== null);
  if (finishedJob && finishedAt === null) await deletePendingCuts(transaction, finishedJob.id);
  await transaction
    .update(jobs)
    .set({
      finishedAt,
      locationId: source.locationId === other.locationId ? source.locationId : null,
      slackPercent: Math.max(source.slackPercent ?? 0, other.slackPercent ?? 0),
      slackMm: Math.max(source.slackMm ?? 0, other.slackMm ?? 0),
    })
    .where(eq(jobs.id, targetId));
}

/** Moves everything that refers to `sourceId` to `targetId`, and deletes the source. */
export async function mergeNames(
  transaction: Transaction,
  kind: NameKind,
  sourceId: number,
  targetId: number,
): Promise<void> {
  if (sourceId === targetId) throw new RangeError(`sourceId and targetId are both ${sourceId}`);
  if (kind === 'cableType') await mergeCableTypeValues(transaction, sourceId, targetId);
  if (kind === 'location') await mergeOpenCounts(transaction, sourceId, targetId);
  if (kind === 'job') await mergeJobValues(transaction, sourceId, targetId);
  for (const { column, condition } of REFERENCES[kind]) {
    await transaction.run(
      sql`UPDATE ${column.table} SET ${sql.identifier(column.name)} = ${sql.param(targetId, column)}
        WHERE ${and(eq(column, sourceId), condition)}`,
    );
  }
  await deleteName(transaction, kind, sourceId);
  const table = NAME_TABLES[kind];
  await transaction.update(table).set({ renamedAt: Date.now() }).where(eq(table.id, targetId));
}

/** A foreign key rejects the deletion of a name that is in use. */
export async function deleteName(
  transaction: Transaction,
  kind: NameKind,
  id: number,
): Promise<void> {
  const table = NAME_TABLES[kind];
  await transaction.delete(table).where(eq(table.id, id));
}
