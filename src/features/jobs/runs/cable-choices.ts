import { and, count, desc, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { cableTypes } from '@/utils/database/schema/catalog';
import { JACKET_COLORS, type JacketColor, reels } from '@/utils/database/schema/reels';

export interface CableChoice {
  name: string;
  key: string;
  reelCount: number;
  /** Empty unless the reels in stock differ in color. */
  colors: JacketColor[];
}

/** Lists every cable type, those in stock first. */
export async function listCableChoices(session: Session): Promise<CableChoice[]> {
  const rows = await session
    .select({
      name: cableTypes.name,
      key: cableTypes.key,
      reelCount: count(reels.id),
      colorsJson: sql<string>`json_group_array(DISTINCT ${reels.color})`,
    })
    .from(cableTypes)
    .leftJoin(
      reels,
      and(
        eq(reels.cableTypeId, cableTypes.id),
        isNull(reels.archivedAt),
        gt(reels.currentLengthMm, 0),
      ),
    )
    .groupBy(cableTypes.id)
    .orderBy(desc(gt(count(reels.id), 0)), cableTypes.key);
  return rows.map(({ colorsJson, ...choice }) => {
    const reelColors = JSON.parse(colorsJson) as (JacketColor | null)[];
    const colors = JACKET_COLORS.filter((color) => reelColors.includes(color));
    return { ...choice, colors: reelColors.length > 1 ? colors : [] };
  });
}
