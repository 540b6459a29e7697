import { addDays } from 'date-fns/addDays';

import { validateData } from '@/features/backup/validation/validate-data';
import { undoBatch } from '@/features/ledger/batches';
import { editMovement, setMovementRemoved } from '@/features/ledger/corrections';
import { recordLength } from '@/features/ledger/ledger';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createTestDatabase, dumpDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { createMemoryFileService } from '@test/memory-file-service';
import { insertMarkedReel, insertUse, REEL_A_MEASUREMENT, reloadReel } from '@test/reels';

import { listReelIds } from './list/queries';
import { addReels, copyReel, deleteReel, editReel, replaceReel } from './operations';
import { removeUnreferencedPhotos } from './photos/photo-files';

const PICKED_PHOTO = { uri: 'memory://cache/picked.jpg' };
const NEW_REEL = {
  details: { name: 'Reel A' },
  measurement: REEL_A_MEASUREMENT,
  photo: PICKED_PHOTO,
  reelCount: 1,
  isLengthKnown: false,
};

let database;
let photos;
let reel;
beforeEach(async () => {
  const files = createMemoryFileService();
  files.bytesByUri.set(PICKED_PHOTO.uri, Uint8Array.of(1, 2, 3));
  photos = files.photos;
  database = await createTestDatabase();
  [reel] = (await runAdd()).reels;
});

const runAdd = (fields = {}) => addReels({ database, photos }, { ...NEW_REEL, ...fields });
const runReplace = (oldReel, lengthMm = null) =>
  replaceReel({ database, photos }, oldReel, lengthMm);
const runUndo = (batchId) => database.write((transaction) => undoBatch(transaction, batchId));
const readReelIds = () => database.read((session) => listReelIds(session, { search: '' }));

function applyEdit(edit) {
  return editReel({ database, photos }, reel, {
    details: { name: 'Edited' },
    properties: {},
    recalculation: null,
    updatesPastUses: false,
    ...edit,
  });
}

describe('photo files', () => {
  test('replacing a photo leaves only the new file', async () => {
    await applyEdit({ photo: PICKED_PHOTO });
    const { photoFileName } = await reloadReel(database, reel);
    expect(photoFileName).not.toBe(reel.photoFileName);
    expect(await photos.list()).toEqual([photoFileName]);
  });

  test('an edit that keeps the photo keeps its file', async () => {
    await applyEdit({ photo: { fileName: reel.photoFileName } });
    expect(await photos.list()).toEqual([(await reloadReel(database, reel)).photoFileName]);
  });

  test('removing a photo removes its file', async () => {
    await applyEdit({ photo: null });
    expect(await photos.list()).toEqual([]);
  });

  test('a duplicate keeps its own file when the original is deleted', async () => {
    const copy = await copyReel({ database, photos }, reel, 'Copy');
    await deleteReel({ database, photos }, reel);
    expect(await photos.list()).toEqual([copy.photoFileName]);
  });

  test('the startup cleanup removes only unreferenced files', async () => {
    await photos.copyFrom(PICKED_PHOTO.uri, 'orphan.jpg');
    await removeUnreferencedPhotos(database, photos);
    expect(await photos.list()).toEqual([reel.photoFileName]);
  });
});

describe('adding several reels', () => {
  const details = { name: 'THHN #12', reference: 'PO-7' };

  test('gives each the same name and the next number', async () => {
    expect((await runAdd({ details, reelCount: 3 })).reels).toMatchObject(
      [2, 3, 4].map((number) => ({ name: 'THHN #12', number })),
    );
  });

  test('gives the reference and the jacket mark only to the first', async () => {
    const jacketMark = { value: 500, unit: 'm', direction: 'descending' };
    const measurement = { ...REEL_A_MEASUREMENT, jacketMark };
    expect((await runAdd({ details, measurement, reelCount: 2 })).reels).toMatchObject([
      { reference: 'PO-7', jacketMark },
      { reference: null, jacketMark: null },
    ]);
  });

  test('gives each of 200 its own photo file', async () => {
    const { reels } = await runAdd({ reelCount: 200 });
    const fileNames = [reel, ...reels].map(({ photoFileName }) => photoFileName);
    expect((await photos.list()).sort()).toEqual(fileNames.sort());
  });

  test.each([0, 1.5, 201])('rejects a count of %d', async (reelCount) => {
    await expect(runAdd({ reelCount, photo: null })).rejects.toThrow('reelCount');
  });

  test('is undone as a whole', async () => {
    await runUndo((await runAdd({ reelCount: 3 })).batchId);
    expect(await readReelIds()).toEqual([reel.id]);
  });
});

describe('replacing an empty reel', () => {
  async function emptyAndReplace(oldReel, lengthMm = null) {
    await insertUse(database, oldReel, 1000);
    return runReplace(await reloadReel(database, oldReel), lengthMm);
  }

  test('leaves only the successor in stock', async () => {
    const { successor } = await emptyAndReplace(reel);
    expect(await readReelIds()).toEqual([successor.id]);
  });

  test('keeps the details, without the reference and the marks', async () => {
    const details = { name: 'Riser', cableType: 'Cat6A', location: 'Van 1', color: 'blue' };
    const markedReel = await insertMarkedReel(database, 500, 0, { ...details, reference: 'R-1' });
    expect((await emptyAndReplace(markedReel)).successor).toMatchObject({
      ...details,
      number: markedReel.number + 1,
      currentLengthMm: 500_000,
      reference: null,
      jacketMark: null,
      innerMark: null,
    });
  });

  test('keeps the dimensions, without the calibration', async () => {
    const properties = { isCalibrated: true, fillCoefficient: 0.75 };
    const measurement = { ...createKnownMeasurement(450_000), properties };
    await database.write((transaction) =>
      recordLength(transaction, reel.id, { type: 'corrected', measurement }),
    );
    expect((await emptyAndReplace(reel)).successor).toMatchObject({
      coreDiameterMm: 400,
      isCalibrated: false,
      fillCoefficient: null,
    });
  });

  test('keeps an estimated full length an estimate', async () => {
    expect((await emptyAndReplace(reel)).successor).toMatchObject({
      method: 'dimensions',
      outerDiameterMm: 800,
      currentLengthMm: 471_000,
      marginBelowMm: 71_000,
    });
  });

  test('takes a back-dated use off an estimated full length', async () => {
    const { successor } = await emptyAndReplace(reel);
    await insertUse(database, successor, 30, { date: { day: addDays(Date.now(), -2).getTime() } });
    expect((await reloadReel(database, successor)).currentLengthMm).toBe(441_000);
  });

  test('passes the validation of a backup', async () => {
    await emptyAndReplace(reel);
    await expect(
      database.read((session) => validateData(session, () => {})),
    ).resolves.toBeUndefined();
  });

  test('takes a changed length as known', async () => {
    expect((await emptyAndReplace(reel, 500_000)).successor).toMatchObject({
      method: 'known',
      outerDiameterMm: null,
      currentLengthMm: 500_000,
      marginBelowMm: 0,
    });
  });

  test('is undone as a whole', async () => {
    await runUndo((await emptyAndReplace(reel)).batchId);
    expect(await readReelIds()).toEqual([reel.id]);
  });
});

describe('with a failure at each statement', () => {
  const changeLength = (type, measurement) =>
    database.write((transaction) => recordLength(transaction, reel.id, { type, measurement }));

  test.each([
    ['create', () => runAdd()],
    ['create three', () => runAdd({ reelCount: 3 })],
    ['replace', () => runReplace(reel)],
    ['edit', () => applyEdit({ photo: PICKED_PHOTO, properties: { widthMm: 600 } })],
    ...[true, false].map((isRemeasure) => [
      `edit with a recalculation whose isRemeasure is ${isRemeasure}`,
      () =>
        applyEdit({
          details: { name: 'Edited', cableType: 'Riser' },
          photo: null,
          recalculation: { measurement: REEL_A_MEASUREMENT, isRemeasure },
          updatesPastUses: true,
        }),
    ]),
    ['duplicate', () => copyReel({ database, photos }, reel, 'Copy')],
    ['delete', () => deleteReel({ database, photos }, reel)],
    ['use', () => insertUse(database, reel, 5)],
    ['correct', () => changeLength('corrected', createKnownMeasurement(1000))],
    ['re-measure', () => changeLength('remeasured', REEL_A_MEASUREMENT)],
    [
      'job edit',
      (use) =>
        database.write((transaction) => editMovement(transaction, use.sequence, { job: 'Dock' })),
    ],
    ['undo', (use) => database.write((transaction) => setMovementRemoved(transaction, use, true))],
    ['archive', () => database.write((transaction) => setReelArchived(transaction, reel.id, true))],
  ])('%s stores all or nothing, files included', async (_name, runOperation) => {
    const use = await insertUse(database, reel, 71);
    const readState = async () => [await dumpDatabase(database), await photos.list()];
    await expectAtomic(database, () => runOperation(use), readState);
  });
});
