import { useMemo, useState } from 'react';

import { useLengthFormat } from '@/utils/i18n/length-format';

import type { StockColumns } from '../read/fields';
import {
  createReadOptions,
  getColumns,
  listUnansweredLayouts,
  type ReadOptions,
} from '../read/read-options';
import type { StockFile, StockLayout } from '../read/read-stock-file';
import { type ParsedStock, parseStockRows } from '../read/stock-rows';
import { type ImportPlan, type NameMatchAnswer, planImport } from './plan-import';
import { isSelectedByDefault, type ReelChange } from './reel-changes';
import type { SavedStock } from './saved-reels';

export interface ImportDraft {
  file: StockFile;
  options: ReadOptions;
  nameMatchAnswer: NameMatchAnswer | null;
  stock: ParsedStock;
  plan: ImportPlan;
  selectedChanges: ReadonlySet<ReelChange>;
  /** True once the user has selected or deselected a change. */
  isSelectionEdited: boolean;
  /** True while a question about the length column or the decimal mark is open. */
  needsReadingAnswer: boolean;
  /** True while any question is open. */
  needsAnswer: boolean;
  /** Also resets the selection, because the changes may be other ones. */
  updateOptions: (changes: Partial<ReadOptions>) => void;
  setColumns: (layout: StockLayout, columns: StockColumns) => void;
  setNameMatchAnswer: (answer: NameMatchAnswer) => void;
  setChangesSelected: (changes: ReelChange[], isSelected: boolean) => void;
}

/** Holds the user's choices in the preview, and derives what Confirm would write. */
export function useImportDraft(file: StockFile, savedStock: SavedStock): ImportDraft {
  const { lengthUnit } = useLengthFormat();
  const [options, setOptions] = useState(() => createReadOptions(file, lengthUnit));
  const [nameMatchAnswer, setNameMatchAnswer] = useState<NameMatchAnswer | null>(null);
  const [selectionByKey, setSelectionByKey] = useState<ReadonlyMap<string, boolean>>(new Map());
  const stock = useMemo(() => parseStockRows(options), [options]);
  const plan = useMemo(
    () => planImport(stock, savedStock, { lengthUnit, nameMatchAnswer }),
    [stock, savedStock, lengthUnit, nameMatchAnswer],
  );
  const selectedChanges = useMemo(
    () =>
      new Set(
        plan.changes.filter(
          (change) => selectionByKey.get(change.key) ?? isSelectedByDefault(change),
        ),
      ),
    [plan, selectionByKey],
  );
  const needsReadingAnswer =
    listUnansweredLayouts(options).length > 0 ||
    (stock.ambiguousCell !== null && options.decimalMark === null);

  function updateOptions(changes: Partial<ReadOptions>): void {
    setOptions((current) => ({ ...current, ...changes }));
    setSelectionByKey(new Map());
  }

  function setColumns(layout: StockLayout, columns: StockColumns): void {
    const isSameLengthColumn = columns.length === getColumns(options, layout).length;
    updateOptions({
      columnsByLayout: new Map(options.columnsByLayout).set(layout, columns),
      // The decimal mark was answered for one column, and does not carry over to another.
      decimalMark: isSameLengthColumn ? options.decimalMark : null,
    });
  }

  function setChangesSelected(changes: ReelChange[], isSelected: boolean): void {
    const entries = changes.map(({ key }) => [key, isSelected] as const);
    setSelectionByKey((current) => new Map([...current, ...entries]));
  }

  return {
    file,
    options,
    nameMatchAnswer,
    stock,
    plan,
    selectedChanges,
    isSelectionEdited: selectionByKey.size > 0,
    needsReadingAnswer,
    needsAnswer: needsReadingAnswer || (plan.nameMatches.length > 0 && nameMatchAnswer === null),
    updateOptions,
    setColumns,
    setNameMatchAnswer,
    setChangesSelected,
  };
}
