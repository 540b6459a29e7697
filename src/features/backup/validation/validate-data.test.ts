import {
  createBackupBytes,
  createPopulatedDevice,
  editJsonEntry,
  editLastRow,
  getRejectionReason,
  MANIFEST_NAME,
} from '@test/backup';
import { insertKnownReel, insertOffcut, insertUse } from '@test/reels';

let bytes;

beforeAll(async () => {
  bytes = await createBackupBytes(await createPopulatedDevice());
});

test('a repacked backup with a valid edit is accepted', async () => {
  expect(await getRejectionReason(editLastRow(bytes, 'reels', 'name', 'Renamed'))).toBeNull();
});

test('a backup with a returned offcut is accepted', async () => {
  const device = await createPopulatedDevice();
  const { database } = device;
  await insertOffcut(
    database,
    await insertUse(database, await insertKnownReel(database, 50), 9),
    9,
  );
  expect(await getRejectionReason(await createBackupBytes(device))).toBeNull();
});

test.each([
  ['reels', 'name', null],
  ['reels', 'name', ''],
  ['reels', 'name', 'x'.repeat(61)],
  ['reels', 'width_mm', 0],
  ['reels', 'width_mm', 'wide'],
  ['reels', 'outer_diameter_mm', 5001],
  ['reels', 'fill_coefficient', 1.2],
  ['reels', 'is_calibrated', 2],
  ['reels', 'margin_below_mm', -1],
  ['reels', 'method', 'laser'],
  ['reels', 'jacket_mark', { value: 12, unit: 'yd', direction: null }],
  ['reels', 'created_at', 9e15],
  ['movements', 'type', 'sold'],
  ['movements', 'source_sequence', 999],
  ['movements', 'properties', 'text'],
  ['movements', 'properties', { photoFileName: '../cabletally.db' }],
  ['movements', 'properties', { widthMm: -1 }],
  ['movements', 'measurement', {}],
  ['movements', 'marks', { start: 500, end: '429', unit: 'm', direction: 'descending' }],
  ['movements', 'original', { occurredAt: 9e15 }],
  ['reels', 'readings', { turnCount: 'ten' }],
  ['reels', 'inner_mark', { value: 0, unit: 'm', name: 'Other' }],
  ['reel_changes', 'old_value', { name: 'Other' }],
  ['jobs', 'name', 'x'.repeat(61)],
  ['templates', 'core_diameter_mm', -400],
  ['settings', 'id', 2],
  ['settings', 'language', 'xx'],
  ['settings', 'last_units', { width: 'yd' }],
  ['cable_types', 'minimum_mm', 1e12],
  ['cut_runs', 'quantity', 1e9],
])('%s.%s rejects the value %j', async (tableName, columnName, value) => {
  const editedBytes = editLastRow(bytes, tableName, columnName, value);

  expect(await getRejectionReason(editedBytes)).toBe('invalidData');
});

test.each([
  ['a length 0.01 mm off its movements', 'reels', 'current_length_mm', 400_000.01],
  ['a length that counts a removed movement', 'movements', 'removed_at', 1],
  ['a delta that contradicts its lengths', 'movements', 'length_before_mm', 500_000],
  ['a use that contradicts its lengths', 'movements', 'entered_mm', 70_000],
  ['a number that the reel was not created with', 'reels', 'number', 2],
  ['a use on an unknown job', 'movements', 'job_id', 99],
  ['a repeated primary key', 'movements', 'sequence', 1],
  ['a cut of an unknown run', 'planned_cuts', 'run_id', 99],
])('%s is rejected', async (_, tableName, columnName, value) => {
  const editedBytes = editLastRow(bytes, tableName, columnName, value);

  expect(await getRejectionReason(editedBytes)).toBe('invalidData');
});

test('a photo of an unknown reel is rejected', async () => {
  const editedBytes = editJsonEntry(bytes, MANIFEST_NAME, (manifest) => {
    manifest.photoReelIds = ['unknown'];
  });

  expect(await getRejectionReason(editedBytes)).toBe('invalidData');
});

test('a row with a missing value is reported as corrupt', async () => {
  const editedBytes = editJsonEntry(bytes, 'tables/reels/0.json', ([row]) => row.pop());

  expect(await getRejectionReason(editedBytes)).toBe('corrupt');
});
