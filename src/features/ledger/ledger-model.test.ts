import fc from 'fast-check';

import { createKnownMeasurement } from '@/features/measure/measurement';
import { createTestDatabase } from '@test/database';
import { insertReelA, REEL_A_MEASUREMENT, reloadReel } from '@test/reels';

import {
  createReel,
  duplicateReel,
  findUndoableMovement,
  recordLength,
  recordProperties,
  recordUse,
  undoMovement,
  updateReels,
} from './ledger';
import { deleteReelRecord, setReelArchived, updateReelDetails } from './reel-records';

// The model of a reel is a stack of expected states: a change pushes one, and undo pops one.
// Lengths are whole decimetres, so that display rounding plays no part.
const REEL_A_STATE = {
  currentLengthMm: 471_000,
  marginBelowMm: 71_000,
  widthMm: 500,
  jacketMark: null,
};

function pushState(model, changes) {
  model.states.push({ ...model.states.at(-1), ...changes });
}

const OPERATIONS = {
  async create(transaction, { models, lengthMm }) {
    const { id } = await createReel(transaction, {
      details: { name: 'New' },
      measurement: createKnownMeasurement(lengthMm),
    });
    models.push({
      id,
      states: [{ currentLengthMm: lengthMm, marginBelowMm: 0, widthMm: null, jacketMark: null }],
    });
  },
  async use(transaction, { model, lengthMm, flag }) {
    const jacketMark = flag ? { value: lengthMm, unit: 'm', direction: 'ascending' } : null;
    await recordUse(transaction, model.id, { lengthMm, lengthUnit: 'm', jacketMark });
    pushState(model, {
      currentLengthMm: Math.max(0, model.states.at(-1).currentLengthMm - lengthMm),
      jacketMark,
    });
  },
  async correct(transaction, { model, lengthMm, flag }) {
    const lengthChange = { type: 'corrected', measurement: createKnownMeasurement(lengthMm) };
    if (flag) await recordLength(transaction, model.id, lengthChange);
    else
      await updateReels(transaction, [
        { reelId: model.id, details: { location: 'Yard' }, lengthChange },
      ]);
    pushState(model, { currentLengthMm: lengthMm, marginBelowMm: 0, jacketMark: null });
  },
  async remeasure(transaction, { model, lengthMm }) {
    await recordLength(transaction, model.id, {
      type: 'remeasured',
      measurement: { ...REEL_A_MEASUREMENT, lengthMm },
    });
    pushState(model, { ...REEL_A_STATE, currentLengthMm: lengthMm });
  },
  async editWidth(transaction, { model, flag }) {
    const widthMm = flag ? 500 : 600;
    await recordProperties(transaction, model.id, { widthMm });
    if (widthMm !== model.states.at(-1).widthMm) pushState(model, { widthMm });
  },
  async duplicate(transaction, { models, model }) {
    const [{ id }] = await duplicateReel(transaction, model.id, [
      { name: 'Copy', photoFileName: null },
    ]);
    models.push({ id, states: [{ ...model.states.at(-1), jacketMark: null }] });
  },
  async undo(transaction, { model }) {
    const movement = await findUndoableMovement(transaction, model.id);
    if (movement) await undoMovement(transaction, movement);
    if (model.states.length > 1) model.states.pop();
  },
  async delete(transaction, { models, model }) {
    await deleteReelRecord(transaction, model.id);
    models.splice(models.indexOf(model), 1);
  },
  rename: (transaction, { model }) => updateReelDetails(transaction, model.id, { name: 'Renamed' }),
  archive: (transaction, { model, flag }) => setReelArchived(transaction, model.id, flag),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS), 'use', 'undo', 'undo'),
  reelIndex: fc.nat(5),
  lengthMm: fc.integer({ min: 1, max: 6000 }).map((decimetres) => decimetres * 100),
  flag: fc.boolean(),
});

async function sumStandingDeltas(database, reelId) {
  const sql = 'SELECT sum(delta_mm) FROM movements WHERE reel_id = ? AND undone_at IS NULL';
  const [[sumMm]] = await database.read((session) => session.execute(sql, [reelId]));
  return sumMm;
}

test('after any operations, each reel matches its model and the sum of its history', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      const database = await createTestDatabase();
      const models = [{ id: (await insertReelA(database)).id, states: [REEL_A_STATE] }];

      for (const { operationName, reelIndex, ...parameters } of steps) {
        const runOperation = OPERATIONS[models.length === 0 ? 'create' : operationName];
        await database.write((transaction) =>
          runOperation(transaction, {
            models,
            model: models[reelIndex % models.length],
            ...parameters,
          }),
        );

        for (const model of models) {
          const reel = await reloadReel(database, model);
          expect(reel).toMatchObject(model.states.at(-1));
          expect(reel.currentLengthMm).toBeGreaterThanOrEqual(0);
          expect(await sumStandingDeltas(database, model.id)).toBe(reel.currentLengthMm);
        }
      }
    }),
    { numRuns: 60 },
  );
});
