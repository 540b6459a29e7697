import { and, desc, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';

import { buildNameCondition, NO_NAME_ID, selectName } from '@/features/catalog/names';
import { IS_STANDING_ANSWER, IS_STANDING_COUNT } from '@/features/ledger/count-answers';
import { LISTED_COLUMNS } from '@/features/reels/list/queries';
import type { Session } from '@/utils/database/database';
import { batches } from '@/utils/database/schema/batches';
import { movements } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';

import { buildCountLines, type CountLine } from './count-lines';

export interface CountHeader {
  /** The id of the count's batch. */
  id: number;
  /** `NO_NAME_ID` counts the reels that have no location. */
  locationId: number;
  location: string | null;
  finishedAt: number | null;
}

export interface Count extends CountHeader {
  lines: CountLine[];
}

export interface FinishedCount extends Count {
  finishedAt: number;
}

interface CountProgress extends CountHeader {
  answeredCount: number;
  reelCount: number;
}

async function findLatestHeader(
  session: Session,
  ...conditions: (SQL | undefined)[]
): Promise<CountHeader | null> {
  const [header] = await session
    .select({
      id: batches.id,
      locationId: sql<number>`coalesce(${batches.locationId}, ${NO_NAME_ID})`,
      location: selectName('location', batches.locationId),
      finishedAt: batches.finishedAt,
    })
    .from(batches)
    .where(and(IS_STANDING_COUNT, ...conditions))
    .orderBy(desc(batches.finishedAt), desc(batches.id))
    .limit(1);
  return header ?? null;
}

export function findOpenCount(session: Session, locationId: number): Promise<CountHeader | null> {
  const isAtLocation = buildNameCondition(batches.locationId, locationId);
  return findLatestHeader(session, isAtLocation, isNull(batches.finishedAt));
}

/** A null `locationId` matches every location. */
export function findLastFinishedCount(
  session: Session,
  locationId: number | null,
): Promise<CountHeader | null> {
  const isAtLocation = buildNameCondition(batches.locationId, locationId);
  return findLatestHeader(session, isAtLocation, sql`${batches.finishedAt} IS NOT NULL`);
}

function selectAnsweredReelIds(batchId: number | typeof batches.id): SQL {
  return sql`(SELECT ${movements.reelId} FROM ${movements}
    WHERE ${movements.batchId} = ${batchId} AND ${IS_STANDING_ANSWER})`;
}

/** A count covers the reels that have an answer and, while it is open, all those at its location. */
function buildReelCondition({ id, locationId, finishedAt }: CountHeader): SQL | undefined {
  const isAnswered = inArray(reels.id, selectAnsweredReelIds(id));
  if (finishedAt !== null) return isAnswered;
  return or(
    isAnswered,
    and(isNull(reels.archivedAt), buildNameCondition(reels.locationId, locationId)),
  );
}

/** Returns what was expected, found and missing, or null if the count is unknown or undone. */
export async function readCount(session: Session, batchId: number): Promise<Count | null> {
  const header = await findLatestHeader(session, eq(batches.id, batchId));
  if (!header) return null;
  const reelQuery = session
    .select({
      ...LISTED_COLUMNS,
      reference: reels.reference,
      marginBelowMm: reels.marginBelowMm,
      marginAboveMm: reels.marginAboveMm,
    })
    .from(reels)
    .where(buildReelCondition(header))
    .orderBy(reels.nameKey, reels.number);
  const entryQuery = session
    .select({
      reelId: movements.reelId,
      number: movements.reelNumber,
      name: movements.reelName,
      cableType: selectName('cableType', movements.cableTypeId),
      type: movements.type,
      deltaMm: movements.deltaMm,
      lengthAfterMm: movements.lengthAfterMm,
    })
    .from(movements)
    .where(and(eq(movements.batchId, batchId), isNull(movements.removedAt)))
    .orderBy(movements.sequence);
  const [countedReels, entries] = await Promise.all([reelQuery, entryQuery]);
  return { ...header, lines: buildCountLines(countedReels, entries) };
}

/** Returns the progress of the latest open count that has an answer. */
export async function readOpenCountProgress(session: Session): Promise<CountProgress | null> {
  const hasAnswer = sql`EXISTS ${selectAnsweredReelIds(batches.id)}`;
  const header = await findLatestHeader(session, isNull(batches.finishedAt), hasAnswer);
  if (!header) return null;
  return {
    ...header,
    answeredCount: await session.$count(reels, inArray(reels.id, selectAnsweredReelIds(header.id))),
    reelCount: await session.$count(reels, buildReelCondition(header)),
  };
}

type ReelChoice = Pick<Reel, 'id' | 'number' | 'name' | 'reference' | 'cableType' | 'location'>;

/** Lists the unarchived reels that are recorded at another location than `locationId`. */
export function listReelsElsewhere(session: Session, locationId: number): Promise<ReelChoice[]> {
  const { id, number, name, cableType, location } = LISTED_COLUMNS;
  return session
    .select({ id, number, name, reference: reels.reference, cableType, location })
    .from(reels)
    .where(
      and(
        isNull(reels.archivedAt),
        sql`coalesce(${reels.locationId}, ${NO_NAME_ID}) != ${locationId}`,
      ),
    )
    .orderBy(reels.number);
}
