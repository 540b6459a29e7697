import { useMemo, useState } from 'react';

import { useLengthFormat } from '@/utils/i18n/length-format';
import type { LengthUnit } from '@/utils/units';

import type { StockFile } from '../read/read-stock-file';
import { type ParsedStock, parseStockRows, type ReadOptions } from '../read/stock-rows';
import type { StockSheet } from '../read/stock-sheet';
import { type ImportChanges, selectChanges } from './apply-import';
import { type ImportPlan, planImport } from './plan-import';
import type { SavedStock } from './saved-reels';

interface Choices {
  sheet: StockSheet;
  options: ReadOptions;
  /** The saved reels that take the sheet's length. */
  selectedReelIds: ReadonlySet<string>;
}

export interface ImportDraft extends Choices {
  stock: ParsedStock;
  plan: ImportPlan;
  changes: ImportChanges;
  /** True until the user has answered the question about an ambiguous number column. */
  needsDecimalMark: boolean;
  selectSheet: (sheet: StockSheet) => void;
  /** Also clears the selection, because the selected lengths may change. */
  updateOptions: (changes: Partial<ReadOptions>) => void;
  setLengthsSelected: (reelIds: string[], isSelected: boolean) => void;
}

function createChoices(sheet: StockSheet, assumedUnit: LengthUnit): Choices {
  const options = { columns: sheet.matchedColumns, assumedUnit, decimalMark: null };
  return { sheet, options, selectedReelIds: new Set() };
}

/** Holds the user's choices in the preview, and derives what Confirm would write. */
export function useImportDraft(file: StockFile, savedStock: SavedStock): ImportDraft {
  const { lengthUnit } = useLengthFormat();
  const [choices, setChoices] = useState(() => createChoices(file.defaultSheet, lengthUnit));
  const { sheet, options, selectedReelIds } = choices;
  const stock = useMemo(() => parseStockRows(sheet, options), [sheet, options]);
  const plan = useMemo(
    () => planImport(stock, savedStock, lengthUnit),
    [stock, savedStock, lengthUnit],
  );
  const changes = useMemo(() => selectChanges(plan, selectedReelIds), [plan, selectedReelIds]);

  function setLengthsSelected(reelIds: string[], isSelected: boolean): void {
    setChoices((current) => {
      const nextIds = new Set(current.selectedReelIds);
      for (const reelId of reelIds) {
        if (isSelected) nextIds.add(reelId);
        else nextIds.delete(reelId);
      }
      return { ...current, selectedReelIds: nextIds };
    });
  }

  return {
    ...choices,
    stock,
    plan,
    changes,
    needsDecimalMark: stock.ambiguousCell !== null && options.decimalMark === null,
    selectSheet: (nextSheet) => setChoices(createChoices(nextSheet, lengthUnit)),
    updateOptions(optionChanges) {
      // The decimal mark was answered for one column, and does not carry over to another.
      const lengthColumnIndex = (optionChanges.columns ?? options.columns).length;
      const decimalMark = lengthColumnIndex === options.columns.length ? options.decimalMark : null;
      const nextOptions = { ...options, decimalMark, ...optionChanges };
      setChoices({ sheet, options: nextOptions, selectedReelIds: new Set() });
    },
    setLengthsSelected,
  };
}
