// Gives the one plan of version 1 to a job.
import { createGroupKey, createSearchKey } from '@/utils/text';

import type { SqlConnection } from '../../connection';
import { buildNameIdSql } from './names';

/** For runs that version 1 stored before the plan had a cable type. */
const FALLBACK_JOB_NAME = 'Cut plan';

const CABLE_TYPE_ID_SQL = `(SELECT ${buildNameIdSql('cable_types', 'cable_type')} FROM cut_plans)`;
const JOB_ID_SQL = `(SELECT ${buildNameIdSql('jobs', 'job')} FROM cut_plans)`;

/** Returns the id of the plan's job. Runs without one get the job named after their cable type. */
async function resolveJobId(connection: SqlConnection): Promise<number | null> {
  const [jobId, cableType, runCount] = (
    await connection.execute(
      `SELECT ${JOB_ID_SQL}, (SELECT name FROM cable_types WHERE id = ${CABLE_TYPE_ID_SQL}),
        (SELECT count(*) FROM cut_runs)`,
    )
  ).flat();
  if (jobId !== null) return Number(jobId);
  if (runCount === 0) return null;

  const name = String(cableType ?? FALLBACK_JOB_NAME);
  const key = createGroupKey(name);
  await connection.execute('INSERT OR IGNORE INTO jobs (name, key, search_key) VALUES (?, ?, ?)', [
    name,
    key,
    createSearchKey(name),
  ]);
  const [newJobId] = (await connection.execute('SELECT id FROM jobs WHERE key = ?', [key])).flat();
  return Number(newJobId);
}

export async function copyCutPlan(connection: SqlConnection): Promise<void> {
  const jobId = await resolveJobId(connection);
  if (jobId === null) return;
  await connection.execute(
    `UPDATE jobs SET (location_id, slack_percent, slack_mm) = (
      SELECT ${buildNameIdSql('locations', 'location')}, slack_percent, slack_mm FROM cut_plans
    ) WHERE id = ?`,
    [jobId],
  );
  await connection.execute(
    `INSERT INTO new_cut_runs (id, job_id, cable_type_id, label, length_mm, quantity)
    SELECT id, ?, ${CABLE_TYPE_ID_SQL}, label, length_mm, quantity FROM cut_runs`,
    [jobId],
  );
  // In a draft, only the cuts that were ticked have a meaning.
  await connection.execute(
    `DELETE FROM planned_cuts
    WHERE movement_sequence IS NULL AND (SELECT planned_at FROM cut_plans) IS NULL`,
  );
  // A run that is longer than its ticked cut has grown since the cut.
  await connection.execute(
    `UPDATE planned_cuts
    SET run_length_mm = min(length_mm, (SELECT length_mm FROM cut_runs WHERE id = run_id))
    WHERE movement_sequence IS NOT NULL`,
  );
}
