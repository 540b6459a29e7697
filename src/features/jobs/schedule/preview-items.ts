import type { RunDraft } from '../plan/run-records';
import type { MissingRun, RunUpdate, ScheduleMerge } from './merge-schedule';
import type { SkippedRow } from './read/schedule-rows';
import type { UnknownType } from './type-matches';

type RowItem =
  | { type: 'skippedRow'; row: SkippedRow }
  | { type: 'unknownType'; unknownType: UnknownType }
  | { type: 'update'; update: RunUpdate }
  | { type: 'missingRun'; missingRun: MissingRun }
  | { type: 'addition'; run: RunDraft };

export type PreviewItem = RowItem | { type: 'heading'; section: RowItem['type'] };

/** The sections and the updates that need the user's attention are first. */
export function listPreviewItems(
  skippedRows: SkippedRow[],
  unknownTypes: UnknownType[],
  { updates, missingRuns, additions }: ScheduleMerge,
): PreviewItem[] {
  const sortedUpdates = [
    ...updates.filter(({ flaw }) => flaw),
    ...updates.filter(({ flaw }) => !flaw),
  ];
  const sections: RowItem[][] = [
    unknownTypes.map((unknownType) => ({ type: 'unknownType', unknownType })),
    skippedRows.map((row) => ({ type: 'skippedRow', row })),
    sortedUpdates.map((update) => ({ type: 'update', update })),
    missingRuns.map((missingRun) => ({ type: 'missingRun', missingRun })),
    additions.map((run) => ({ type: 'addition', run })),
  ];
  return sections.flatMap((items): PreviewItem[] =>
    items[0] ? [{ type: 'heading', section: items[0].type }, ...items] : [],
  );
}
