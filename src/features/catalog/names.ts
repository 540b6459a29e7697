// Cable types, locations and jobs. Users enter them as text, and other rows refer to them by id.
import { type Column, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Session, Transaction } from '@/utils/database/database';
import { isInList } from '@/utils/database/in-list';
import { insertRows } from '@/utils/database/insert-rows';
import { cableTypes, jobs, locations } from '@/utils/database/schema/catalog';
import { reels } from '@/utils/database/schema/reels';
import { createGroupKey, createSearchKey } from '@/utils/text';
import { normalizeText } from '@/utils/text-fields';

export const NAME_TABLES = { cableType: cableTypes, location: locations, job: jobs };
export type NameKind = keyof typeof NAME_TABLES;
export const NAME_KINDS = Object.keys(NAME_TABLES) as NameKind[];

/** In a filter, matches the rows that have no name. No record has this id. */
export const NO_NAME_ID = 0;

export interface Name {
  id: number;
  name: string;
}

type NameText = string | null | undefined;

/** Selects the present name of the record that `idColumn` refers to. */
export function selectName(kind: NameKind, idColumn: Column): SQL<string | null> {
  return sql`(SELECT name FROM ${NAME_TABLES[kind]} WHERE id = ${idColumn})`;
}

/** Returns the condition for a filter's `id`. A null or undefined `id` matches every row. */
export function buildNameCondition(
  idColumn: Column,
  id: number | null | undefined,
): SQL | undefined {
  if (id === null || id === undefined) return undefined;
  return id === NO_NAME_ID ? isNull(idColumn) : eq(idColumn, id);
}

async function findNamesByKey(
  session: Session,
  kind: NameKind,
  keys: string[],
): Promise<Map<string, Name>> {
  if (keys.length === 0) return new Map();
  const table = NAME_TABLES[kind];
  const rows = await session
    .select({ key: table.key, id: table.id, name: table.name })
    .from(table)
    .where(isInList(table.key, keys));
  return new Map(rows.map(({ key, ...name }) => [key, name]));
}

/**
 * Returns the record of each text, or null for a blank one. A new name is stored under its first
 * spelling, and an existing one keeps its own.
 */
export async function resolveNames(
  transaction: Transaction,
  kind: NameKind,
  texts: NameText[],
): Promise<Map<NameText, Name | null>> {
  const spellings = [...new Set(texts)].map((text) => {
    const name = normalizeText(kind, text) ?? '';
    return { text, name, key: createGroupKey(name) };
  });
  const keys = spellings.map(({ key }) => key).filter((key) => key !== '');
  const existingNames = await findNamesByKey(transaction, kind, keys);

  const newRows = new Map<string, typeof locations.$inferInsert>();
  for (const { name, key } of spellings) {
    if (key === '' || existingNames.has(key) || newRows.has(key)) continue;
    newRows.set(key, { name, key, searchKey: createSearchKey(name) });
  }
  await insertRows(transaction, NAME_TABLES[kind], [...newRows.values()]);
  const newNames = await findNamesByKey(transaction, kind, [...newRows.keys()]);

  return new Map(
    spellings.map(({ text, key }) => [text, existingNames.get(key) ?? newNames.get(key) ?? null]),
  );
}

export async function resolveNameId(
  transaction: Transaction,
  kind: NameKind,
  text: NameText,
): Promise<number | null> {
  return (await resolveNames(transaction, kind, [text])).get(text)?.id ?? null;
}

/** Returns the record of which `text` is a spelling. */
export async function findName(
  session: Session,
  kind: NameKind,
  text: string,
): Promise<Name | null> {
  const key = createGroupKey(normalizeText(kind, text));
  return (await findNamesByKey(session, kind, [key])).get(key) ?? null;
}

function listJobNames(session: Session, condition?: SQL): Promise<Name[]> {
  return session
    .select({ id: jobs.id, name: jobs.name })
    .from(jobs)
    .where(condition)
    .orderBy(
      sql`(SELECT max(position) FROM movements WHERE job_id = jobs.id) DESC NULLS FIRST`,
      desc(jobs.id),
    );
}

/** Lists new jobs, then the others by their latest use. Other names go by their number of reels. */
export function listNames(session: Session, kind: NameKind): Promise<Name[]> {
  if (kind === 'job') return listJobNames(session);
  const table = NAME_TABLES[kind];
  const idColumn = reels[`${kind}Id`];
  const counts = session
    .select({ nameId: idColumn, reelCount: sql`count(*)`.as('reel_count') })
    .from(reels)
    .groupBy(idColumn)
    .as('counts');
  return session
    .select({ id: table.id, name: table.name })
    .from(table)
    .leftJoin(counts, eq(counts.nameId, table.id))
    .orderBy(desc(counts.reelCount), table.key);
}

/** Lists the names to offer in a field: those of `listNames`, without the finished jobs. */
export function listSuggestedNames(session: Session, kind: NameKind): Promise<Name[]> {
  return kind === 'job' ? listJobNames(session, isNull(jobs.finishedAt)) : listNames(session, kind);
}
