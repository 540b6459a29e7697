import * as v from 'valibot';

import { SCHEMA_VERSION } from '@/utils/database/migrate';

import { BackupError } from '../backup-error';

export const MANIFEST_ENTRY_NAME = 'cabletally-backup.json';

/** `formatVersion` covers the layout of the archive, and `schemaVersion` its tables and columns. */
export const CURRENT_VERSIONS = { formatVersion: 1, schemaVersion: SCHEMA_VERSION };

/** `Date` represents no later time, and formatting one throws. */
export const MAX_TIMESTAMP = 8.64e15;
export const TIMESTAMP_SCHEMA = v.pipe(
  v.number(),
  v.minValue(-MAX_TIMESTAMP),
  v.maxValue(MAX_TIMESTAMP),
  v.integer(),
);

const COUNT_SCHEMA = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const VERSION_SCHEMA = v.pipe(COUNT_SCHEMA, v.minValue(1));
const NEWER_MANIFEST_SCHEMA = v.union([
  v.object({ formatVersion: v.pipe(v.number(), v.gtValue(CURRENT_VERSIONS.formatVersion)) }),
  v.object({ schemaVersion: v.pipe(v.number(), v.gtValue(CURRENT_VERSIONS.schemaVersion)) }),
]);
const MANIFEST_SCHEMA = v.object({
  formatVersion: VERSION_SCHEMA,
  schemaVersion: VERSION_SCHEMA,
  createdAt: TIMESTAMP_SCHEMA,
  tables: v.record(v.string(), v.object({ columns: v.array(v.string()), rowCount: COUNT_SCHEMA })),
  /** The photo at each index belongs to the reel whose id is at that index. */
  photoReelIds: v.array(v.string()),
});

export type Manifest = v.InferOutput<typeof MANIFEST_SCHEMA>;

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError('corrupt', `Manifest is not JSON: ${String(error)}`);
  }
}

export function parseManifest(json: string): Manifest {
  const value = parseJson(json);
  // A newer release may change every other field, so the versions are checked first.
  if (v.is(NEWER_MANIFEST_SCHEMA, value)) {
    throw new BackupError('newer', `Manifest versions exceed ${JSON.stringify(CURRENT_VERSIONS)}`);
  }
  const result = v.safeParse(MANIFEST_SCHEMA, value, { abortEarly: true });
  if (!result.success) throw new BackupError('corrupt', `Manifest: ${v.summarize(result.issues)}`);
  return result.output;
}

export function getTableManifest(
  manifest: Manifest,
  tableName: string,
): Manifest['tables'][string] {
  const tableManifest = manifest.tables[tableName];
  if (!tableManifest) throw new BackupError('corrupt', `Manifest lacks table "${tableName}"`);
  return tableManifest;
}

export function getTotalRowCount({ tables }: Manifest): number {
  return Object.values(tables).reduce((total, { rowCount }) => total + rowCount, 0);
}

export function getBatchEntryName(tableName: string, batchIndex: number): string {
  return `tables/${tableName}/${batchIndex}.json`;
}

export function getPhotoEntryName(photoIndex: number): string {
  return `photos/${photoIndex}.jpg`;
}
