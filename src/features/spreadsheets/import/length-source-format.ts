import type { TFunction } from 'i18next';

import { formatColumnLabel, formatSample } from '@/utils/spreadsheet/messages';
import { getCellText } from '@/utils/spreadsheet/table';

import type { LengthSource } from '../read/fields';
import type { StockLayout } from '../read/read-stock-file';

/** Writes `source` as a formula, such as `Qty × Length`, over the texts that `getTerm` returns. */
function formatFormula(source: LengthSource, getTerm: (columnIndex: number) => string): string {
  const [length, totalLength, used, count, innerMark, outerMark] = [
    source.length,
    source.totalLength,
    source.used,
    source.count,
    source.innerMark,
    source.outerMark,
  ].map((columnIndex) => (columnIndex === undefined ? '' : getTerm(columnIndex)));
  const amount = length || totalLength;
  if (!amount) return innerMark && outerMark ? `${innerMark} … ${outerMark}` : '';

  const netAmount = used ? `${amount} − ${used}` : amount;
  if (!count) return netAmount;
  const factor = used ? `(${netAmount})` : netAmount;
  return length ? `${count} × ${factor}` : `${factor} ÷ ${count}`;
}

export function formatSourceLabel(
  source: LengthSource,
  { headers }: StockLayout,
  t: TFunction,
): string {
  return formatFormula(source, (index) => formatColumnLabel(headers[index], index, t));
}

export function formatSourceSample(source: LengthSource, { sampleRows }: StockLayout): string {
  const formulas = sampleRows.map((row) =>
    formatFormula(source, (index) => getCellText(row, index)),
  );
  return formatSample(formulas.filter((formula) => formula !== ''));
}
