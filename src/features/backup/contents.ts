import { isNotNull } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { templates } from '@/utils/database/schema/templates';

import { getTableManifest, type Manifest } from './format/manifest';

export const CONTENT_KINDS = ['reels', 'movements', 'templates', 'photos'] as const;

export type ContentCounts = Record<(typeof CONTENT_KINDS)[number], number>;

export async function countDeviceContents(session: Session): Promise<ContentCounts> {
  return {
    reels: await session.$count(reels),
    movements: await session.$count(movements),
    templates: await session.$count(templates),
    photos: await session.$count(reels, isNotNull(reels.photoFileName)),
  };
}

export function countBackupContents(manifest: Manifest): ContentCounts {
  return {
    reels: getTableManifest(manifest, 'reels').rowCount,
    movements: getTableManifest(manifest, 'movements').rowCount,
    templates: getTableManifest(manifest, 'templates').rowCount,
    photos: manifest.photoReelIds.length,
  };
}
