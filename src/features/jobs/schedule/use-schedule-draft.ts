import { useMemo, useState } from 'react';

import { useLengthFormat } from '@/utils/i18n/length-format';

import { type ExceededLimit, findExceededLimit } from '../plan/run-limits';
import { hasPendingCuts, listRunWrites, mergeSchedule, type ScheduleMerge } from './merge-schedule';
import type { ScheduleColumns } from './read/columns';
import type { ScheduleFile, ScheduleLayout } from './read/read-schedule-file';
import {
  getColumns,
  parseSchedule,
  type Schedule,
  type ScheduleOptions,
} from './read/schedule-rows';
import type { ScheduleTarget, ScheduleWrites } from './schedule-records';
import { matchCableTypes, type UnknownType } from './type-matches';

export type MissingRunsAnswer = 'keep' | 'remove';

export interface ScheduleDraft {
  file: ScheduleFile;
  options: ScheduleOptions;
  updateOptions: (changes: Partial<ScheduleOptions>) => void;
  /** The layouts of the selected sheets. */
  layouts: ScheduleLayout[];
  setColumns: (layout: ScheduleLayout, changes: ScheduleColumns) => void;
  schedule: Schedule;
  stockTypes: string[];
  unknownTypes: UnknownType[];
  matchType: (key: string, stockType: string | null) => void;
  merge: ScheduleMerge;
  missingRunsAnswer: MissingRunsAnswer | null;
  setMissingRunsAnswer: (answer: MissingRunsAnswer) => void;
  writes: ScheduleWrites;
  exceededLimit: ExceededLimit | null;
  /** False while a question about the lengths is open. */
  isReadable: boolean;
  canConfirm: boolean;
}

/** The user's choices about one schedule, and what they would change in the job. */
export function useScheduleDraft(file: ScheduleFile, target: ScheduleTarget): ScheduleDraft {
  const { lengthUnit } = useLengthFormat();
  const [options, setOptions] = useState<ScheduleOptions>({
    sheets: file.defaultSheets,
    columnsByLayout: new Map(),
    assumedUnit: lengthUnit,
    decimalMark: null,
  });
  const [typeAnswers, setTypeAnswers] = useState(target.typeAnswers);
  const [missingRunsAnswer, setMissingRunsAnswer] = useState<MissingRunsAnswer | null>(null);

  const schedule = useMemo(() => parseSchedule(options), [options]);
  const result = useMemo(() => {
    const { plan, cableTypes, stockTypes } = target;
    const { rows, unknownTypes } = matchCableTypes(schedule.runs, stockTypes, typeAnswers);
    const skippedLabels = schedule.skippedRows.map(({ label }) => label);
    const merge = mergeSchedule({ ...plan, rows, skippedLabels, cableTypes });
    const writes = { ...listRunWrites(merge, missingRunsAnswer === 'remove'), typeAnswers };
    const exceededLimit = findExceededLimit(plan.runs, writes.drafts, writes.deletedRunIds);
    return { unknownTypes, merge, writes, exceededLimit };
  }, [missingRunsAnswer, schedule, target, typeAnswers]);

  function setColumns(layout: ScheduleLayout, changes: ScheduleColumns): void {
    // A column serves one field.
    const keptColumns = Object.entries(getColumns(options, layout)).filter(
      ([, index]) => !Object.values(changes).includes(index),
    );
    const columns = { ...Object.fromEntries(keptColumns), ...changes };
    const columnsByLayout = new Map(options.columnsByLayout).set(layout, columns);
    setOptions({ ...options, columnsByLayout });
  }

  const { merge, writes, exceededLimit } = result;
  const layouts = [...new Set(options.sheets.map(({ layout }) => layout))];
  const isReadable =
    layouts.every((layout) => getColumns(options, layout).length !== undefined) &&
    (schedule.ambiguousCell === null || options.decimalMark !== null);
  const isAnswered = missingRunsAnswer !== null || !merge.missingRuns.some(hasPendingCuts);
  const hasWrites = writes.drafts.length + writes.deletedRunIds.length > 0;
  return {
    ...result,
    file,
    options,
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
    layouts,
    setColumns,
    schedule,
    stockTypes: target.stockTypes,
    matchType: (key, stockType) => setTypeAnswers([...typeAnswers, [key, stockType]]),
    missingRunsAnswer,
    setMissingRunsAnswer,
    isReadable,
    canConfirm: isReadable && isAnswered && hasWrites && exceededLimit === null,
  };
}
