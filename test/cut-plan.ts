import { resolveNameId } from '@/features/catalog/names';
import { recordCut } from '@/features/jobs/plan/cut-records';
import { updateJob } from '@/features/jobs/plan/job-records';
import { getJobPlan } from '@/features/jobs/plan/plan-queries';
import { planJob, releaseUnfitCuts } from '@/features/jobs/plan/plan-records';
import { getPlanStatus } from '@/features/jobs/plan/plan-status';
import { saveRuns } from '@/features/jobs/plan/run-records';

import { insertKnownReel, readNameId } from './reels';

export const CABLE_TYPE = 'NYM-J 3x1.5';
const JOB = 'Mill Lane';

export function insertStockReel(database, lengthM, details = {}) {
  return insertKnownReel(database, lengthM, { cableType: CABLE_TYPE, ...details });
}

export function buildRunDraft({ lengthM, ...fields }) {
  const defaults = { cableType: CABLE_TYPE, color: null, origin: null, destination: null };
  return { ...defaults, label: '', quantity: 1, lengthMm: lengthM * 1000, ...fields };
}

/** Adds unplanned runs to a job, and returns the job's id. */
export function insertRuns(database, runs, { job = JOB, location = null, ...slack } = {}) {
  return database.write(async (transaction) => {
    const jobId = await resolveNameId(transaction, 'job', job);
    const locationId = await resolveNameId(transaction, 'location', location);
    await updateJob(transaction, jobId, { locationId, ...slack });
    await saveRuns(transaction, jobId, runs.map(buildRunDraft));
    return jobId;
  });
}

export async function insertPlan(database, runs, settings = {}) {
  const jobId = await insertRuns(database, runs, settings);
  await planJob(database, jobId);
  return jobId;
}

/** Runs `mutation(transaction, jobId)`, then plans as the job's screen does. */
export async function changeJob(database, mutation, job = JOB) {
  const jobId = await readNameId(database, 'job', job);
  await database.write((transaction) => mutation(transaction, jobId));
  await planJob(database, jobId);
}

export function planAgain(database, job = JOB) {
  return changeJob(database, releaseUnfitCuts, job);
}

export async function readPlan(database, job = JOB) {
  const jobId = await readNameId(database, 'job', job);
  return database.read((session) => getJobPlan(session, jobId));
}

export async function readCuts(database, job = JOB) {
  return (await readPlan(database, job)).cuts;
}

export async function readCutReelIds(database, job = JOB) {
  return (await readCuts(database, job)).map((cut) => cut.reelId);
}

export async function readPlanStatus(database, job = JOB) {
  return getPlanStatus(await readPlan(database, job));
}

export async function tickCut(database, cutIndex, job = JOB) {
  const cuts = await readCuts(database, job);
  return database.write((transaction) => recordCut(transaction, cuts[cutIndex]));
}

export async function editFirstRun(database, fields) {
  const [run] = (await readPlan(database)).runs;
  await changeJob(database, (transaction, jobId) =>
    saveRuns(transaction, jobId, [{ ...run, ...fields }]),
  );
}
