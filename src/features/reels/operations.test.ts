import { editMovement, setMovementRemoved } from '@/features/ledger/corrections';
import { recordLength } from '@/features/ledger/ledger';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createTestDatabase, dumpDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { createMemoryFileService } from '@test/memory-file-service';
import { insertUse, REEL_A_MEASUREMENT, reloadReel } from '@test/reels';

import { addReel, copyReel, deleteReel, editReel } from './operations';
import { removeUnreferencedPhotos } from './photos/photo-files';

const PICKED_PHOTO = { uri: 'memory://cache/picked.jpg' };
const NEW_REEL = { details: { name: 'Reel A' }, measurement: REEL_A_MEASUREMENT };

let database;
let photos;
let reel;
beforeEach(async () => {
  const files = createMemoryFileService();
  files.bytesByUri.set(PICKED_PHOTO.uri, Uint8Array.of(1, 2, 3));
  photos = files.photos;
  database = await createTestDatabase();
  reel = await addReel({ database, photos }, NEW_REEL, PICKED_PHOTO);
});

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
    const [copy] = await copyReel({ database, photos }, reel, ['Copy']);
    await deleteReel({ database, photos }, reel);
    expect(await photos.list()).toEqual([copy.photoFileName]);
  });

  test('the startup cleanup removes only unreferenced files', async () => {
    await photos.copyFrom(PICKED_PHOTO.uri, 'orphan.jpg');
    await removeUnreferencedPhotos(database, photos);
    expect(await photos.list()).toEqual([reel.photoFileName]);
  });
});

describe('with a failure at each statement', () => {
  const changeLength = (type, measurement) =>
    database.write((transaction) => recordLength(transaction, reel.id, { type, measurement }));

  test.each([
    ['create', () => addReel({ database, photos }, NEW_REEL, PICKED_PHOTO)],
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
    ['numbered copies', () => copyReel({ database, photos }, reel, ['#2', '#3'])],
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
