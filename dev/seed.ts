import { rememberCable } from '@/features/catalog/cable-sizes/own-cables';
import { resolveNames } from '@/features/catalog/names';
import { planJob } from '@/features/jobs/plan/plan-records';
import { buildMeasurementInputs, buildUseInputs } from '@/features/ledger/entries';
import { type Addition, buildTransition } from '@/features/ledger/history-records';
import { createDetailsConverter } from '@/features/ledger/reel-details';
import type { NewReel } from '@/features/ledger/reel-writes';
import { EMPTY_STATE } from '@/features/ledger/replay';
import { DEFAULT_FILL_COEFFICIENT } from '@/features/measure/formulas';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import { recalculateMeasurement } from '@/features/measure/recalculate';
import { setMinimum } from '@/features/stock/minimums';
import type { Database, Transaction } from '@/utils/database/database';
import { insertRows } from '@/utils/database/insert-rows';
import { type Movement, movements } from '@/utils/database/schema/movements';
import { type ReelRecord, reels } from '@/utils/database/schema/reels';
import { templates } from '@/utils/database/schema/templates';
import { createId } from '@/utils/ids';
import { createRandom } from '@/utils/random';

import { DEMO_JOBS, DEMO_MINIMUMS, DEMO_REELS, DEMO_TEMPLATES, type DemoReel } from './demo-data';
import { insertDemoJob } from './demo-job';

export const SEED_NAMES = ['demo', 'large'] as const;
type SeedName = (typeof SEED_NAMES)[number];

const DAY_MS = 24 * 60 * 60 * 1000;
const MOVEMENTS_PER_JOB_SERIES = 2000;
const CORRECTION_INTERVAL = 29;

const SEED_SIZES = {
  demo: { reelCount: 12, movementCount: 100, dayCount: 40 },
  large: { reelCount: 2000, movementCount: 100_000, dayCount: 1000 },
};

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function buildMeasurement({ length }: DemoReel): Measurement {
  if (typeof length === 'number') return createKnownMeasurement(length * 1000);
  const state = { ...EMPTY_STATE, ...length, fillCoefficient: DEFAULT_FILL_COEFFICIENT };
  return recalculateMeasurement({ ...state, method: 'dimensions' }, 'm') as Measurement;
}

function buildNewReel(reelIndex: number): NewReel {
  const demoReel = getCyclicItem(DEMO_REELS, reelIndex);
  const series = Math.floor(reelIndex / DEMO_REELS.length);
  const seriesDetails = {
    name: `${demoReel.name} ${series + 1}`,
    reference: `DR-${1000 + reelIndex}`,
    cableType: demoReel.cableType + getCyclicItem(['', ' LSZH', ' grey', ' black', ' Eca'], series),
    location: `Van ${(series % 25) + 1}`,
    color: demoReel.color,
  };
  return {
    details: series === 0 ? demoReel : seriesDetails,
    measurement: buildMeasurement(demoReel),
  };
}

function listJobNames(seriesIndex: number): (string | null)[] {
  return DEMO_JOBS.map((job) => (job && seriesIndex > 0 ? `${job} ${seriesIndex + 1}` : job));
}

/** Builds the history with the ledger's own transitions, so every length equals its replay. */
async function insertHistory(transaction: Transaction, seedName: SeedName): Promise<void> {
  const { reelCount, movementCount, dayCount } = SEED_SIZES[seedName];
  const getRandom = createRandom(1);
  const intervalMs = (dayCount * DAY_MS) / movementCount;
  const startTime = Date.now() - dayCount * DAY_MS;
  const newReels = Array.from({ length: reelCount }, (_, index) => buildNewReel(index));
  const convertDetails = await createDetailsConverter(
    transaction,
    newReels.map(({ details }) => details),
  );
  const seriesCount = Math.ceil(movementCount / MOVEMENTS_PER_JOB_SERIES);
  const jobSeries = Array.from({ length: seriesCount }, (_, index) => listJobNames(index));
  const jobs = await resolveNames(transaction, 'job', jobSeries.flat());

  function buildCreation(index: number, time: number): Addition {
    const { details, measurement } = getCyclicItem(newReels, index);
    const times = { archivedAt: null, lastViewedAt: null, createdAt: time, updatedAt: time };
    return {
      reel: {
        ...EMPTY_STATE,
        ...convertDetails(details),
        ...times,
        id: createId(),
        number: index + 1,
      },
      inputs: buildMeasurementInputs('created', measurement, null),
    };
  }

  function buildChange(reel: ReelRecord, index: number): Addition {
    const meanUseMm = (0.55 * reel.fullLengthMm * reelCount) / movementCount;
    const lengthMm =
      Math.ceil((Math.min(2 * meanUseMm, reel.currentLengthMm) * getRandom() + 1) / 500) * 500;
    if (index % CORRECTION_INTERVAL === 0) {
      const measurement = createKnownMeasurement(
        Math.round((reel.currentLengthMm * 0.98) / 1000) * 1000,
      );
      const inputs = buildMeasurementInputs('corrected', measurement, reel);
      return { reel, inputs, note: 'Stocktake' };
    }
    const jobNames = getCyclicItem(jobSeries, Math.floor(index / MOVEMENTS_PER_JOB_SERIES));
    const job = getCyclicItem(jobNames, Math.floor(getRandom() * jobNames.length));
    return {
      reel,
      inputs: buildUseInputs({ lengthMm, lengthUnit: 'm' }),
      jobId: jobs.get(job)?.id,
    };
  }

  const reelRows: ReelRecord[] = [];
  const movementRows: Movement[] = [];
  for (let index = 0; index < movementCount; index += 1) {
    const time = Math.floor(startTime + (index + getRandom()) * intervalMs);
    const reelIndex = index < reelCount ? index : Math.floor(getRandom() * reelCount);
    const reel = reelRows[reelIndex];
    const transition = buildTransition(
      reel ? buildChange(reel, index) : buildCreation(index, time),
      {
        sequence: index + 1,
        position: time,
        batchId: null,
        createdAt: time,
      },
    );
    reelRows[reelIndex] = transition.reel;
    movementRows.push(transition.movement);
  }
  reelRows.slice(0, DEMO_REELS.length).forEach((reel, index) => {
    reel.lastViewedAt = Date.now() - (index + 1) * 60_000;
  });
  await insertRows(transaction, reels, reelRows);
  await insertRows(transaction, movements, movementRows);
  const reelsByCableType = new Map(reelRows.map((reel) => [reel.cableTypeId, reel]));
  for (const reel of reelsByCableType.values()) await rememberCable(transaction, reel);
}

/** Fills an empty database. One with a movement or a template is left as it is. */
export async function seedDatabase(database: Database, seedName: SeedName): Promise<void> {
  const jobId = await database.write(async (transaction) => {
    const existingRows = await transaction.execute(
      'SELECT 1 FROM movements UNION ALL SELECT 1 FROM templates LIMIT 1',
    );
    if (existingRows.length > 0) return null;
    await insertHistory(transaction, seedName);
    await insertRows(
      transaction,
      templates,
      DEMO_TEMPLATES.map((template) => ({
        ...template,
        id: createId(),
        fillCoefficient: DEFAULT_FILL_COEFFICIENT,
        createdAt: Date.now(),
      })),
    );
    for (const { cableType, minimumMm } of DEMO_MINIMUMS) {
      await setMinimum(transaction, cableType, minimumMm);
    }
    return insertDemoJob(transaction);
  });
  if (jobId !== null) await planJob(database, jobId);
}
