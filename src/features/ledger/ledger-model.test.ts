// The model imports no ledger code. It keeps each reel's events in the order in which they took
// place, in whole metres, and derives a length backwards from the last event that fixed it.
import fc from 'fast-check';

import { mergeNames } from '@/features/catalog/name-changes';
import { findName } from '@/features/catalog/names';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createDayRange } from '@/features/movements/filters/date-range';
import { listUsage } from '@/features/movements/usage';
import { createBackupBytes, createDevice, restoreBytes } from '@test/backup';
import { dumpDatabase } from '@test/database';
import { insertKnownReel, insertReelA, readMovements, reloadReel } from '@test/reels';

import { createBatch, undoBatch } from './batches';
import { editMovement, setMovementRemoved } from './corrections';
import { appendUses, recordLength, recordUse } from './ledger';

const FIRST_DAY = 5;
const NAMES = { job: ['Dock', 'Mill', 'Oak'], cableType: ['Cat5', 'Cat6', 'Cat7'] };

const getTimestamp = (day) => new Date(2027, 2, day, 9).getTime();
const getCyclicItem = (items, index) => items[index % items.length];
const isStanding = (event) => !event.isRemoved;
const fixesLength = (event) =>
  isStanding(event) && event.type !== 'use' && event.type !== 'typedStart';
const createAmount = (lengthM) => ({ lengthMm: lengthM * 1000, lengthUnit: 'm' });

function getModelLengthM({ events }) {
  const startIndex = events.findLastIndex(fixesLength);
  const start = events[startIndex] ?? events.find(({ type }) => type === 'typedStart');
  const uses = events.slice(startIndex + 1).filter((event) => event.type === 'use');
  return Math.max(
    0,
    uses.filter(isStanding).reduce((left, use) => left - use.lengthM, start.lengthM),
  );
}

function getModelUsage({ reels }, day) {
  const totals = {};
  for (const event of reels.flatMap(({ events }) => events)) {
    if (event.type !== 'use' || event.isRemoved || (day !== null && event.day !== day)) continue;
    const key = `${event.job} ${event.cableType}`;
    totals[key] = (totals[key] ?? 0) + event.lengthM;
  }
  return totals;
}

function insertModelEvent({ events }, event, precedesMeasurement) {
  const measurementIndex = events.findLastIndex(
    (other) => fixesLength(other) && other.day === event.day,
  );
  const dayEndIndex = events.filter((other) => other.day <= event.day).length;
  events.splice(
    precedesMeasurement && measurementIndex >= 0 ? measurementIndex : dayEndIndex,
    0,
    event,
  );
}

function createUseEvent({ sequence }, { cableType }, { lengthM, job }, day) {
  return { type: 'use', sequence, lengthM, job, cableType, day };
}

// Each operation writes through the ledger and returns the matching change of the model.
const OPERATIONS = {
  async use(transaction, { model, reel, ...step }) {
    const movement = await recordUse(transaction, reel.id, { ...step.amount, job: step.job });
    return () => reel.events.push(createUseEvent(movement, reel, step, model.today));
  },
  async backDate(transaction, { reel, day, date, ...step }) {
    const movement = await recordUse(transaction, reel.id, { ...step.amount, job: step.job, date });
    return () => insertModelEvent(reel, createUseEvent(movement, reel, step, day), step.flag);
  },
  async correct(transaction, { model, reel, lengthM }) {
    const change = { type: 'corrected', measurement: createKnownMeasurement(lengthM * 3000) };
    const { sequence } = await recordLength(transaction, reel.id, change);
    return () =>
      reel.events.push({ type: 'correction', sequence, lengthM: lengthM * 3, day: model.today });
  },
  async editLength(transaction, { event, amount, lengthM }) {
    if (event.type === 'measuredStart') return null;
    await editMovement(transaction, event.sequence, { amount });
    return () => Object.assign(event, { lengthM });
  },
  async editDateAndJob(transaction, { reel, event, day, date, job, flag }) {
    if (event.type !== 'use') return null;
    await editMovement(transaction, event.sequence, { date, job });
    return () => {
      reel.events.splice(reel.events.indexOf(event), 1);
      insertModelEvent(reel, { ...event, day, job }, flag);
    };
  },
  async toggleRemoval(transaction, { reel, event }) {
    if (event.type.endsWith('Start')) return null;
    const isRemoved = !event.isRemoved;
    await setMovementRemoved(transaction, { reelId: reel.id, sequence: event.sequence }, isRemoved);
    return () => Object.assign(event, { isRemoved });
  },
  async pull(transaction, { model, ...step }) {
    const batchId = await createBatch(transaction, 'pull');
    const reelIds = model.reels.map(({ id }) => id);
    const uses = await appendUses(transaction, reelIds, { ...step.amount, job: step.job }, batchId);
    const events = model.reels.map((reel) => {
      const use = uses.find(({ reelId }) => reelId === reel.id);
      return { ...createUseEvent(use, reel, step, model.today), batchId };
    });
    return () => model.reels.forEach((reel, index) => reel.events.push(events[index]));
  },
  async undoPull(transaction, { model, event: { batchId } }) {
    if (!batchId) return null;
    await undoBatch(transaction, batchId);
    const events = model.reels
      .flatMap((reel) => reel.events)
      .filter((event) => event.batchId === batchId);
    return () => events.forEach((event) => Object.assign(event, { isRemoved: true }));
  },
  async merge(transaction, { model, index, flag }) {
    const kind = flag ? 'job' : 'cableType';
    const source = await findName(transaction, kind, getCyclicItem(NAMES[kind], index));
    const target = await findName(transaction, kind, getCyclicItem(NAMES[kind], index + 1));
    if (!source || !target) return null;
    await mergeNames(transaction, kind, source.id, target.id);
    const holders = model.reels
      .flatMap((reel) => [reel, ...reel.events])
      .filter((holder) => holder[kind] === source.name);
    return () => holders.forEach((holder) => Object.assign(holder, { [kind]: target.name }));
  },
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS), 'backDate', 'nextDay', 'restore'),
  reelIndex: fc.nat(1),
  index: fc.nat(30),
  lengthM: fc.integer({ min: 1, max: 200 }),
  job: fc.constantFrom(...NAMES.job),
  daysAgo: fc.nat(3),
  flag: fc.boolean(),
  failingStatementIndex: fc.nat(40),
});

async function createModel(database) {
  const typedReel = await insertKnownReel(database, 500, { cableType: 'Cat5' });
  const measuredReel = await insertReelA(database, { cableType: 'Cat6' });
  const reels = [typedReel, measuredReel].map(({ id, cableType, currentLengthMm }, index) => {
    const type = index === 0 ? 'typedStart' : 'measuredStart';
    const start = { type, sequence: index + 1, lengthM: currentLengthMm / 1000, day: FIRST_DAY };
    return { id, cableType, events: [start] };
  });
  return { today: FIRST_DAY, reels, backup: null };
}

/** Makes a backup or, when there is one, returns the device and the model to it. */
async function runBackupOrRestore(device, model) {
  if (model.backup) {
    await restoreBytes(device, model.backup.bytes);
    Object.assign(model, { reels: model.backup.reels, backup: null });
  } else {
    model.backup = { bytes: await createBackupBytes(device), reels: structuredClone(model.reels) };
  }
}

/** The write fails if it has more than `failingStatementIndex` statements. */
async function runOperation(database, model, step) {
  const reel = model.reels[step.reelIndex];
  const day = model.today - step.daysAgo;
  const parameters = {
    ...step,
    model,
    reel,
    day,
    event: getCyclicItem(reel.events, step.index),
    amount: createAmount(step.lengthM),
    date: { day: getTimestamp(day), precedesMeasurement: step.flag },
  };
  const initialTables = await dumpDatabase(database);
  database.connection.failAfter(step.failingStatementIndex);
  const [result] = await Promise.allSettled([
    database.write((transaction) => OPERATIONS[step.operationName](transaction, parameters)),
  ]);
  database.connection.failAfter(null);
  if (result.status === 'fulfilled') {
    result.value?.();
  } else {
    expect((result.reason.cause ?? result.reason).message).toMatch(/^Injected failure/);
    expect(await dumpDatabase(database)).toEqual(initialTables);
  }
}

async function readUsage(database, day) {
  const dateRange = day === null ? null : createDayRange(getTimestamp(day));
  const jobs = await database.read((session) => listUsage(session, { dateRange, jobId: null }));
  return Object.fromEntries(
    jobs.flatMap(({ job, cableTypes }) =>
      cableTypes.map(({ cableType, usedMm }) => [`${job} ${cableType}`, usedMm / 1000]),
    ),
  );
}

async function expectModelMatch(database, model, day) {
  for (const reel of model.reels) {
    const expectedMm = getModelLengthM(reel) * 1000;
    const history = (await readMovements(database, reel)).filter((row) => row.removedAt === null);
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(expectedMm);
    expect(history.reduce((sum, { deltaMm }) => sum + deltaMm, 0)).toBe(expectedMm);
  }
  expect(await readUsage(database, null)).toEqual(getModelUsage(model, null));
  expect(await readUsage(database, day)).toEqual(getModelUsage(model, day));
}

afterEach(() => jest.restoreAllMocks());

test('after any operations and failures, lengths and bills match the model', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(getTimestamp(FIRST_DAY));
    const device = await createDevice();
    const model = await createModel(device.database);
    for (const step of steps) {
      if (step.operationName === 'nextDay') clock.mockReturnValue(getTimestamp((model.today += 1)));
      else if (step.operationName === 'restore') await runBackupOrRestore(device, model);
      else await runOperation(device.database, model, step);
      await expectModelMatch(device.database, model, model.today - step.daysAgo);
    }
  });
  await fc.assert(property, { numRuns: 60 });
});
