// What a feature supplies for a report. Every string is plain text in the app's language.
import type { DateRange } from '@/features/movements/filters/date-range';

/** `detail` is set smaller, under `text`. Both may have line breaks. */
export type ReportCell =
  | string
  | null
  | { text: string; detail: string | null }
  | { isChecked: boolean };

export interface ReportRow {
  cells: ReportCell[];
  /** A `continued` row belongs to the one above it. */
  style?: 'total' | 'removed' | 'continued';
}

export interface ReportColumn {
  label: string;
  /** The column's width relative to the others. */
  weight: number;
  isNumeric?: boolean;
}

export interface ReportFigure {
  label: string;
  value: string;
  detail?: string | null;
}

/** A fact without a value is left out. */
export interface ReportFact {
  label: string;
  value: string | null;
}

export interface ReelLabel {
  number: number;
  name: string;
  lines: string[];
  /** The content of the QR code. */
  url: string;
}

export interface TableBlock {
  type: 'table';
  title: string;
  columns: ReportColumn[];
  /** A table without rows is left out. */
  rows: ReportRow[];
}

export type ReportBlock =
  | { type: 'title'; text: string; detail: string | null }
  | { type: 'figures'; figures: ReportFigure[] }
  | { type: 'facts'; facts: ReportFact[]; jpegPhoto: Uint8Array | null }
  | { type: 'note'; text: string }
  | { type: 'labels'; labels: ReelLabel[] }
  | TableBlock;

export interface Report {
  kind: 'usage' | 'cutList' | 'reel' | 'count' | 'labels';
  /** What the report is about. It is in the file name and at the top of each page. */
  subject: string | null;
  /** Replaces today's date in the file name. */
  dateRange?: DateRange | null;
  blocks: ReportBlock[];
}
