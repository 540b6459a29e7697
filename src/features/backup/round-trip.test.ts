import fc from 'fast-check';

import { MAX_CUT_COUNT } from '@/features/jobs/planner/plan-cuts';
import { createBatch } from '@/features/ledger/batches';
import { setMovementRemoved } from '@/features/ledger/corrections';
import { isRemovable } from '@/features/ledger/entries';
import { readHistory } from '@/features/ledger/history-records';
import { recordLength, recordUse } from '@/features/ledger/ledger';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import {
  createReel,
  createReels,
  duplicateReel,
  moveReels,
  setReelArchived,
} from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { updateSettings } from '@/features/settings/settings';
import { saveTemplate } from '@/features/templates/templates';
import { writeFile } from '@/utils/files/file-service';
import { MAX_LENGTH_MM, UNITS } from '@/utils/units';
import {
  createBackupBytes,
  createDevice,
  createPopulatedDevice,
  insertPhotoReel,
  readUserData,
  restoreBytes,
} from '@test/backup';
import { insertRuns } from '@test/cut-plan';
import { REEL_A_MEASUREMENT } from '@test/reels';

import { ROWS_PER_BATCH } from './format/row-batches';

const text = fc.string({ unit: fc.constantFrom(...'aZ9 é×"\'\\\n\t\0\v,[{电🔌'), maxLength: 12 });
const name = text.map((suffix) => `R${suffix}`);
const lengthMm = fc.integer({ min: 1, max: MAX_LENGTH_MM * 100 }).map((value) => value / 100);
const fillCoefficient = fc.double({ min: 0.5, max: 1, noNaN: true });
const jacketMark = fc.option(
  fc.record(
    {
      value: fc.nat(9999),
      unit: fc.constantFrom('m', 'ft'),
      direction: fc.constantFrom('ascending', 'descending', null),
    },
    { noNullPrototype: true },
  ),
);
// Replay can recalculate a winding, so its dimensions must be ones that the form accepts.
const properties = fc.record({
  coreDiameterMm: fc.double({ min: 0.001, max: 1000, noNaN: true }),
  outerDiameterMm: fc.double({ min: 2000, max: 5000, noNaN: true }),
  widthMm: fc.double({ min: 500, max: 5000, noNaN: true }),
  cableDiameterMm: fc.option(fc.double({ min: 0.001, max: 400, noNaN: true })),
  fillCoefficient,
  isCalibrated: fc.boolean(),
});
const measurement = fc
  .record({ lengthMm, properties, jacketMark })
  .map((fields) => ({ ...REEL_A_MEASUREMENT, ...fields }));
const operation = fc.record({
  type: fc.constantFrom(
    'used',
    'corrected',
    'remeasured',
    'duplicated',
    'removed',
    'archived',
    'moved',
  ),
  measurement,
  note: text,
});
const deviceContents = fc.record({
  reels: fc.array(
    fc.record({
      details: fc.record({ name, reference: text, cableType: text, location: text }),
      measurement,
      photoBytes: fc.option(fc.uint8Array()),
      operations: fc.array(operation),
      isDeleted: fc.boolean(),
    }),
    { minLength: 2, maxLength: 4 },
  ),
  templates: fc.array(fc.record({ name, properties })),
  settings: fc.record({
    defaultFillCoefficient: fillCoefficient,
    language: fc.constantFrom('system', 'fr'),
    lastUnits: fc.record({ width: fc.constantFrom(...UNITS) }),
  }),
});

async function applyOperation(transaction, reelId, { type, measurement, note }) {
  switch (type) {
    case 'used':
      return recordUse(transaction, reelId, { ...measurement, lengthUnit: 'm', job: note, note });
    case 'duplicated':
      return duplicateReel(transaction, reelId, { name: 'Copy', photoFileName: null });
    case 'moved':
      return moveReels(transaction, [reelId], 'Van 9', await createBatch(transaction, 'move'));
    case 'archived':
      return setReelArchived(transaction, reelId, true);
    case 'removed': {
      const entry = (await readHistory(transaction, reelId)).find(isRemovable);
      return entry && setMovementRemoved(transaction, { ...entry, reelId }, true);
    }
    default:
      return recordLength(transaction, reelId, { type, measurement, note });
  }
}

async function createDeviceWith(contents) {
  const { database, files } = await createDevice();
  await database.write(async (transaction) => {
    for (const [index, reel] of contents.reels.entries()) {
      const photoFileName = reel.photoBytes && `${index}.jpg`;
      if (photoFileName) await writeFile(files.photos, photoFileName, reel.photoBytes);
      const details = { ...reel.details, photoFileName };
      const { id } = await createReel(transaction, { details, measurement: reel.measurement });
      for (const item of reel.operations) await applyOperation(transaction, id, item);
      if (reel.isDeleted) await deleteReelRecord(transaction, id);
    }
    for (const template of contents.templates) await saveTemplate(transaction, template);
    await updateSettings(transaction, contents.settings);
  });
  return { database, files };
}

// Each restore replaces the data of the previous one.
let target;

beforeAll(async () => {
  target = await createPopulatedDevice('Replaced reel');
});

async function expectRoundTrip(source) {
  await restoreBytes(target, await createBackupBytes(source));
  expect(await readUserData(target)).toEqual(await readUserData(source));
}

test('any reels, history, templates, settings and photos survive a round trip', async () => {
  await fc.assert(
    fc.asyncProperty(deviceContents, async (contents) =>
      expectRoundTrip(await createDeviceWith(contents)),
    ),
    { numRuns: 60 },
  );
});

test('a row of every table survives a round trip', async () => {
  const source = await createPopulatedDevice();

  expect(Object.values(await readUserData(source))).not.toContainEqual([]);
  await expectRoundTrip(source);
});

test('an empty install survives a round trip', async () => {
  await expectRoundTrip(await createDevice());
});

test.each([ROWS_PER_BATCH, ROWS_PER_BATCH + 1])('%i reels survive a round trip', async (length) => {
  const source = await createDevice();
  const newReels = Array.from({ length }, (_, index) => ({
    details: { name: `Reel ${index}` },
    measurement: createKnownMeasurement(index),
  }));
  await source.database.write((transaction) => createReels(transaction, newReels));

  await expectRoundTrip(source);
});

test('a margin above the greatest length survives a round trip', async () => {
  const source = await createDevice();
  const newReel = {
    details: { name: 'Reel' },
    measurement: {
      ...REEL_A_MEASUREMENT,
      lengthMm: MAX_LENGTH_MM,
      marginAboveMm: 3.1 * MAX_LENGTH_MM,
    },
  };
  await source.database.write((transaction) => createReel(transaction, newReel));

  await expectRoundTrip(source);
});

test('a run of the greatest quantity survives a round trip', async () => {
  const source = await createDevice();
  await insertRuns(source.database, [{ lengthM: 1, quantity: MAX_CUT_COUNT }]);

  await expectRoundTrip(source);
});

test('a photo of several chunks survives a round trip', async () => {
  const photoBytes = Uint8Array.from({ length: 700_000 }, (_, index) => index % 251);

  await expectRoundTrip(await createPopulatedDevice('Reel A', photoBytes));
});

test('a photo that contains every zip signature survives a round trip', async () => {
  const source = await createPopulatedDevice();
  await insertPhotoReel(source, 'Reel B', await createBackupBytes(source));

  await expectRoundTrip(source);
});
