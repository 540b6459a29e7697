// Walks each reel's history backwards from its present state, and stores each movement's inputs.
import type { SqlConnection, SqlValue } from '../../connection';
import type { JacketMark } from '../../schema/reels';
import { deriveInputs, type KnownState, type OldMovement } from './derive-inputs';

const PAGE_SIZE = 2000;

const NUMERIC_STATE_COLUMNS = {
  coreDiameterMm: 'core_diameter_mm',
  outerDiameterMm: 'outer_diameter_mm',
  widthMm: 'width_mm',
  cableDiameterMm: 'cable_diameter_mm',
  cableWidthMm: 'cable_width_mm',
  cableThicknessMm: 'cable_thickness_mm',
  flangeDiameterMm: 'flange_diameter_mm',
  fillCoefficient: 'fill_coefficient',
  emptyWeightKg: 'empty_weight_kg',
  cableWeightKgPerKm: 'cable_weight_kg_per_km',
  fullLengthMm: 'full_length_mm',
  measuredLengthMm: 'measured_length_mm',
  measuredAt: 'measured_at',
  marginBelowMm: 'margin_below_mm',
  marginAboveMm: 'margin_above_mm',
};

/**
 * Skips the uses that the copy has already converted: those that changed only the length, and
 * differ from it by more than the 50 mm that display rounding can hide.
 */
const READ_PAGE_SQL = `
  SELECT sequence, reel_id, type, method, entered_mm, length_before_mm, length_after_mm,
    outer_diameter_mm, previous_state, undone_at, created_at
  FROM movements
  WHERE sequence < ?
    AND (type != 'used' OR previous_state IS NOT NULL OR abs(length_before_mm - entered_mm) < 51)
  ORDER BY sequence DESC LIMIT ${PAGE_SIZE}`;

const WRITE_PAGE_SQL = `
  UPDATE new_movements SET length_unit = value ->> 'lengthUnit', marks = value ->> 'marks',
    measurement = value ->> 'measurement', properties = value ->> 'properties'
  FROM json_each(?) WHERE sequence = value ->> 'sequence'`;

/** With max(), SQLite takes the bare column from the row that holds the maximum. */
function buildReelCacheSql(column: string, measurementKey: string): string {
  return `
    UPDATE new_reels SET ${column} = latest.value
    FROM (
      SELECT reel_id, measurement ->> '${measurementKey}' AS value, max(sequence) FROM new_movements
      WHERE measurement IS NOT NULL AND removed_at IS NULL AND value IS NOT NULL GROUP BY reel_id
    ) AS latest
    WHERE latest.reel_id = new_reels.id`;
}

function parseJson<Value>(json: SqlValue | undefined): Value | null {
  return typeof json === 'string' ? (JSON.parse(json) as Value) : null;
}

async function readReelStates(connection: SqlConnection): Promise<Map<string, KnownState>> {
  const rows = await connection.execute(
    `SELECT id, is_calibrated, is_outer_diameter_current, jacket_mark,
      ${Object.values(NUMERIC_STATE_COLUMNS).join(',')}
    FROM reels`,
  );
  const numericKeys = Object.keys(NUMERIC_STATE_COLUMNS);
  return new Map(
    rows.map(([id, isCalibrated, isOuterDiameterCurrent, jacketMark, ...numbers]) => [
      String(id),
      {
        ...Object.fromEntries(numericKeys.map((key, index) => [key, numbers[index]])),
        isCalibrated: isCalibrated === 1,
        isOuterDiameterCurrent: isOuterDiameterCurrent === 1,
        jacketMark: parseJson<JacketMark>(jacketMark),
      },
    ]),
  );
}

async function readPage(connection: SqlConnection, endSequence: number): Promise<OldMovement[]> {
  const rows = await connection.execute(READ_PAGE_SQL, [endSequence]);
  return rows.map((row) => {
    const [sequence, reelId, type, method, enteredMm, lengthBeforeMm, lengthAfterMm, ...others] =
      row;
    const [outerDiameterMm, previousState, undoneAt, createdAt] = others;
    return {
      sequence,
      reelId,
      type,
      method,
      enteredMm,
      lengthBeforeMm,
      lengthAfterMm,
      outerDiameterMm,
      previousState: parseJson<KnownState>(previousState) ?? {},
      isUndone: undoneAt !== null,
      createdAt,
    } as OldMovement;
  });
}

export async function convertHistory(connection: SqlConnection): Promise<void> {
  const statesByReelId = await readReelStates(connection);

  /** Returns the reel's state after `movement`, and steps back to the state before it. */
  function rewindState(movement: OldMovement): KnownState {
    const { reelId, isUndone, outerDiameterMm, previousState } = movement;
    if (isUndone) return outerDiameterMm === null ? {} : { outerDiameterMm };
    const stateAfter = statesByReelId.get(reelId) ?? {};
    statesByReelId.set(reelId, { ...stateAfter, ...previousState });
    return stateAfter;
  }

  let endSequence: number | undefined = Number.MAX_SAFE_INTEGER;
  while (endSequence !== undefined) {
    const page = await readPage(connection, endSequence);
    const inputs = page.map((movement) => ({
      sequence: movement.sequence,
      ...deriveInputs(movement, rewindState(movement)),
    }));
    await connection.execute(WRITE_PAGE_SQL, [JSON.stringify(inputs)]);
    endSequence = page[PAGE_SIZE - 1]?.sequence;
  }
  await connection.execute(buildReelCacheSql('readings', 'readings'));
  await connection.execute(buildReelCacheSql('inner_mark', 'innerMark'));
}

/** An undo in version 1 left the undone length in each later `duplicated` movement. */
export async function updateDuplicationLengths(connection: SqlConnection): Promise<void> {
  await connection.execute(
    `UPDATE OR IGNORE movements AS duplication SET (length_before_mm, length_after_mm) = (
      SELECT length_after_mm, length_after_mm FROM movements
      WHERE reel_id = duplication.reel_id AND position < duplication.position
        AND type != 'duplicated' AND removed_at IS NULL
      ORDER BY position DESC LIMIT 1
    )
    WHERE type = 'duplicated'`,
  );
}
