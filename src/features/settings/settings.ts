import { DEFAULT_FILL_COEFFICIENT } from '@/features/measure/formulas';
import type { Session, Transaction } from '@/utils/database/database';
import { type Settings, settings } from '@/utils/database/schema/settings';

const SETTINGS_ROW_ID = 1;

export const DEFAULT_SETTINGS: Settings = {
  defaultFillCoefficient: DEFAULT_FILL_COEFFICIENT,
  defaultUnit: 'mm',
  lengthUnit: 'm',
  theme: 'system',
  language: 'system',
  lastUnits: {},
};

export async function readSettings(session: Session): Promise<Settings> {
  const [row] = await session.select().from(settings);
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...storedSettings } = row;
  return storedSettings;
}

/** A new length unit selects its own default unit, and a new default unit clears `lastUnits`. */
function applySettingsChanges(current: Settings, changes: Partial<Settings>): Settings {
  const next = {
    ...current,
    ...changes,
    lastUnits: { ...current.lastUnits, ...changes.lastUnits },
  };
  if (next.lengthUnit !== current.lengthUnit) {
    next.defaultUnit = next.lengthUnit === 'ft' ? 'in' : 'mm';
    next.lastUnits = {};
  }
  if (next.defaultUnit !== current.defaultUnit) next.lastUnits = {};
  return next;
}

/** `changes.lastUnits` is merged into the stored units. */
export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const next = applySettingsChanges(await readSettings(transaction), changes);
  await transaction
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...next })
    .onConflictDoUpdate({ target: settings.id, set: next });
}
