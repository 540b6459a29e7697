import type { NamedMovement } from '@/features/ledger/corrections';
import type { Session } from '@/utils/database/database';

/** `source` is the use that a return came from, and for any other movement the movement itself. */
const EXPRESSIONS = {
  occurredAt: 'source.occurred_at',
  reelName: 'entry.reel_name',
  reelNumber: 'entry.reel_number',
  cableType: '(SELECT name FROM cable_types WHERE id = source.cable_type_id)',
  type: 'entry.type',
  deltaMm: 'entry.delta_mm',
  lengthAfterMm: 'entry.length_after_mm',
  usedMm: `CASE WHEN entry.source_sequence IS NOT NULL THEN -entry.entered_mm
    WHEN entry.type = 'used' AND entry.removed_at IS NULL THEN entry.entered_mm END`,
  sourceSequence: 'entry.source_sequence',
  job: '(SELECT name FROM jobs WHERE id = source.job_id)',
  note: 'entry.note',
  method: 'entry.method',
  removedAt: 'entry.removed_at',
  marks: 'json(entry.marks)',
  fromLocation: '(SELECT name FROM locations WHERE id = entry.from_location_id)',
  toLocation: '(SELECT name FROM locations WHERE id = entry.to_location_id)',
};

interface ExportedMovement extends NamedMovement {
  cableType: string | null;
  /** What the movement adds to its job's total, so that the column adds up to the usage. */
  usedMm: number | null;
}

type MovementRow = Pick<ExportedMovement, keyof typeof EXPRESSIONS>;

const JSON_PAIRS = Object.entries(EXPRESSIONS).map(
  ([key, expression]) => `'${key}', ${expression}`,
);

// One JSON text passes through the driver several times faster than its values do one by one.
const PAGE_SQL = `
  SELECT json_group_array(json_object(${JSON_PAIRS.join(',')}))
  FROM (SELECT * FROM movements WHERE sequence > ? AND sequence <= ? ORDER BY sequence) AS entry
  CROSS JOIN movements AS source ON source.sequence = coalesce(entry.source_sequence, entry.sequence)`;

/** Returns the movements among the `sequenceCount` sequences after `lastSequence`, oldest first. */
export async function readMovementRows(
  session: Session,
  lastSequence: number,
  sequenceCount: number,
): Promise<MovementRow[]> {
  const [json] = (
    await session.execute(PAGE_SQL, [lastSequence, lastSequence + sequenceCount])
  ).flat();
  return JSON.parse(String(json)) as MovementRow[];
}
