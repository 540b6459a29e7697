// SQL expressions for a row of `planned_cuts` that is joined to its run and to its use.
import { BILLED_MM_SQL } from '@/features/ledger/returns';

/** The longest run that a done cut serves. Any real length serves the run for which it was cut. */
export const COVERED_MM_SQL = `max(
  round(${BILLED_MM_SQL}, 2), coalesce(planned_cuts.run_length_mm, 0)
)`;

/** True for a done cut in which `findCutFlaw` finds no flaw. */
export const SERVES_RUN_SQL = `(
  movements.cable_type_id IS cut_runs.cable_type_id AND ${COVERED_MM_SQL} >= cut_runs.length_mm
)`;
