import type { Transition } from '@/features/ledger/apply-changes';
import {
  applyCreation,
  applyMeasurement,
  applyUse,
  type NewReel,
} from '@/features/ledger/transitions';
import { calculateWoundLengthMm, DEFAULT_FILL_COEFFICIENT } from '@/features/measure/formulas';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import { calculateMargins } from '@/features/measure/range';
import type { Database } from '@/utils/database/database';
import { insertRows } from '@/utils/database/insert-rows';
import { movements } from '@/utils/database/schema/movements';
import { type Reel, reels } from '@/utils/database/schema/reels';
import { stockMinimums } from '@/utils/database/schema/stock-minimums';
import { templates } from '@/utils/database/schema/templates';
import { createId } from '@/utils/ids';
import { createRandom } from '@/utils/random';
import { createGroupKey } from '@/utils/text';

import { DEMO_JOBS, DEMO_MINIMUMS, DEMO_REELS, DEMO_TEMPLATES, type DemoReel } from './demo-data';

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
  const { cableDiameterMm } = length;
  const winding = { ...length, cableWidthMm: cableDiameterMm, cableThicknessMm: cableDiameterMm };
  const lengthMm = calculateWoundLengthMm(winding, DEFAULT_FILL_COEFFICIENT);
  return {
    method: 'dimensions',
    lengthMm,
    ...calculateMargins(lengthMm, 'm'),
    properties: { ...length, fillCoefficient: DEFAULT_FILL_COEFFICIENT },
    readings: {},
    jacketMark: null,
    innerMark: null,
  };
}

function buildNewReel(reelIndex: number): NewReel {
  const demoReel = getCyclicItem(DEMO_REELS, reelIndex);
  const series = Math.floor(reelIndex / DEMO_REELS.length);
  const seriesDetails = {
    name: `${demoReel.name} ${series + 1}`,
    reference: `DR-${1000 + reelIndex}`,
    cableType: demoReel.cableType + getCyclicItem(['', ' LSZH', ' grey', ' black', ' Eca'], series),
    location: `Van ${(series % 25) + 1}`,
  };
  return {
    details: series === 0 ? demoReel : seriesDetails,
    measurement: buildMeasurement(demoReel),
  };
}

/** Builds the history with the ledger's own transitions, so every length equals its movements. */
function buildHistory(seedName: SeedName): {
  reelRows: Reel[];
  movementRows: Transition['movement'][];
} {
  const { reelCount, movementCount, dayCount } = SEED_SIZES[seedName];
  const getRandom = createRandom(1);
  const intervalMs = (dayCount * DAY_MS) / movementCount;
  const startTime = Date.now() - dayCount * DAY_MS;
  const reelRows: Reel[] = [];
  const movementRows: Transition['movement'][] = [];

  function buildTransition(reel: Reel, index: number, time: number): Transition {
    const meanUseMm = (0.55 * reel.fullLengthMm * reelCount) / movementCount;
    const lengthMm =
      Math.ceil((Math.min(2 * meanUseMm, reel.currentLengthMm) * getRandom() + 1) / 500) * 500;
    if (index % CORRECTION_INTERVAL === 0) {
      const measurement = createKnownMeasurement(
        Math.round((reel.currentLengthMm * 0.98) / 1000) * 1000,
      );
      return applyMeasurement(reel, { type: 'corrected', measurement, note: 'Stocktake' }, time);
    }
    const jobSeries = Math.floor(index / MOVEMENTS_PER_JOB_SERIES);
    const jobName = getCyclicItem(DEMO_JOBS, Math.floor(getRandom() * DEMO_JOBS.length));
    const job = jobName && jobSeries > 0 ? `${jobName} ${jobSeries + 1}` : jobName;
    return applyUse(reel, { lengthMm, lengthUnit: 'm', job }, time);
  }

  for (let index = 0; index < movementCount; index += 1) {
    const time = Math.round(startTime + (index + getRandom()) * intervalMs);
    const reelIndex = index < reelCount ? index : Math.floor(getRandom() * reelCount);
    const reel = reelRows[reelIndex];
    const transition = reel
      ? buildTransition(reel, index, time)
      : applyCreation(buildNewReel(reelIndex), time);
    reelRows[reelIndex] = transition.reel;
    movementRows.push(transition.movement);
  }
  reelRows.slice(0, DEMO_REELS.length).forEach((reel, index) => {
    reel.lastViewedAt = Date.now() - (index + 1) * 60_000;
  });
  return { reelRows, movementRows };
}

/** Fills an empty database. One with a movement or a template is left as it is. */
export function seedDatabase(database: Database, seedName: SeedName): Promise<void> {
  return database.write(async (transaction) => {
    const existingRows = await transaction.execute(
      'SELECT 1 FROM movements UNION ALL SELECT 1 FROM templates LIMIT 1',
    );
    if (existingRows.length > 0) return;
    const { reelRows, movementRows } = buildHistory(seedName);
    await insertRows(transaction, reels, reelRows);
    await insertRows(transaction, movements, movementRows);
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
    await insertRows(
      transaction,
      stockMinimums,
      DEMO_MINIMUMS.map((minimum) => ({
        ...minimum,
        cableTypeKey: createGroupKey(minimum.cableType),
      })),
    );
  });
}
