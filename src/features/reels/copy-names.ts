import { sql } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';
import { truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

const NUMBER_SUFFIX_PATTERN = / #(\d{1,5})$/;
const MAX_NUMBER_SUFFIX_LENGTH = ' #100000'.length;

/** A series of names such as `Drum #2`, `Drum #3`. */
export interface NameSeries {
  prefix: string;
  nextNumber: number;
}

/** Appends `suffix`, shortening `name` so that the result fits the name limit. */
export function buildCopyName(name: string, suffix: string): string {
  return `${truncateText(name, MAX_TEXT_LENGTHS.name - suffix.length - 1).trimEnd()} ${suffix}`;
}

/** Continues after the highest number in use. An unnumbered original counts as number 1. */
export async function findNameSeries(session: Session, name: string): Promise<NameSeries> {
  const baseName = name.replace(NUMBER_SUFFIX_PATTERN, '');
  const prefix = `${truncateText(baseName, MAX_TEXT_LENGTHS.name - MAX_NUMBER_SUFFIX_LENGTH).trimEnd()} #`;
  const rows = await session
    .select({ name: reels.name })
    .from(reels)
    .where(sql`instr(${reels.name}, ${prefix}) = 1`);
  const usedNumbers = rows.map((row) => Number(NUMBER_SUFFIX_PATTERN.exec(row.name)?.[1] ?? 1));
  return { prefix, nextNumber: Math.max(1, ...usedNumbers) + 1 };
}

export function buildSeriesNames({ prefix, nextNumber }: NameSeries, copyCount: number): string[] {
  return Array.from({ length: copyCount }, (_, index) => prefix + (nextNumber + index));
}
