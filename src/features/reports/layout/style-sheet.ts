// Every size that affects a height is a constant that the layout functions also count.
import type { FONTS } from '@/components/theme';
import type { PaperSize } from '@/utils/printing/paper-size';

import { FACT_LABEL_WIDTH_PT, FIGURE_PADDING_PT, PHOTO_SIZE_PT } from './blocks';
import { createDataUrl, type Markup } from './html';
import { LABEL_GAP_PT, LABEL_PADDING_PT, QR_SIZE_PT } from './labels';
import { BLOCK_GAP_PT } from './paginate';
import { CELL_PADDING_PT, RULE_PT } from './table';
import { TEXT_STYLES } from './text';

export const PAGE_MARGIN_PT = 36;
export const PAGE_HEADER_HEIGHT_PT = 20;

/** Paper is white in both themes, and the greys suit a monochrome printer. */
const INKS = {
  text: '#16181D',
  muted: '#434852',
  edge: '#757A84',
  rule: '#DDDDDD',
  panel: '#F3F3F3',
  accent: '#FFB300',
};

export type FontFiles = Record<keyof typeof FONTS, Uint8Array>;

export function createStyleSheet({ widthPt, heightPt }: PaperSize, fonts: FontFiles): Markup {
  const { text, muted, edge, rule, panel, accent } = INKS;
  const fontRules = Object.entries(fonts).map(
    ([family, bytes]) =>
      `@font-face { font-family: ${family}; font-display: swap; src: url(${createDataUrl('font/ttf', bytes)}) }`,
  );
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, { sizePt, linePt }]) => `.${name} { font-size: ${sizePt}pt; line-height: ${linePt}pt }`,
  );
  // iOS scales a body of the paper's width to fit the paper.
  const source = `${[...fontRules, ...textRules].join('\n')}
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0 }
* { box-sizing: border-box; margin: 0; font-weight: normal }
html { text-rendering: geometricPrecision; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { width: ${widthPt}pt; margin: auto; font-family: regular, sans-serif; color: ${text} }
article { padding: ${PAGE_MARGIN_PT}pt ${PAGE_MARGIN_PT}pt 0 }
article + article { page-break-before: always }
header { display: flex; gap: 8pt; height: ${PAGE_HEADER_HEIGHT_PT}pt; border-bottom: 1.5pt solid ${accent}; white-space: nowrap }
header > span { flex: 1; overflow: hidden; text-overflow: ellipsis }
section { padding-top: ${BLOCK_GAP_PT}pt }
p { white-space: pre-line; overflow-wrap: anywhere }
.title, .heading, .total, th, b { font-family: bold, sans-serif; color: ${text} }
.figure, .label b { font-family: number, sans-serif }
.detail, .fact > :first-child, .removed { color: ${muted} }
.figures { display: flex; border-radius: 8pt; background: ${panel} }
.figures > div { flex: 1; padding: ${FIGURE_PADDING_PT}pt }
.facts { display: flex; align-items: flex-start; gap: ${FIGURE_PADDING_PT}pt }
.facts > div { flex: 1 }
.facts img { max-width: ${PHOTO_SIZE_PT}pt; max-height: ${PHOTO_SIZE_PT}pt; border-radius: 8pt }
.fact { display: flex; padding: ${CELL_PADDING_PT}pt 0 }
.fact > :first-child { flex: 0 0 ${FACT_LABEL_WIDTH_PT}pt }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
th, td { padding: ${CELL_PADDING_PT}pt; text-align: left; vertical-align: top }
tr > :first-child { padding-left: 0 }
tr > :last-child { padding-right: 0 }
tr + tr > td, .fact + .fact { border-top: ${RULE_PT}pt solid ${rule} }
th { border-bottom: ${RULE_PT}pt solid ${text}; vertical-align: bottom }
.checkbox { display: block; width: ${TEXT_STYLES.body.linePt}pt; height: ${TEXT_STYLES.body.linePt}pt; fill: none; stroke: ${text} }
.numeric { text-align: right; font-variant-numeric: tabular-nums }
.total > td { border-top-color: ${text} }
.continued > td { padding-top: 0; border-top: 0; color: ${muted} }
.removed .body { text-decoration: line-through }
tr > td.label { padding: ${LABEL_PADDING_PT}pt; border: ${RULE_PT}pt dashed ${edge} }
.label > div { display: flex; justify-content: space-between; height: ${QR_SIZE_PT}pt; margin-bottom: ${LABEL_GAP_PT}pt }
.label b { line-height: ${QR_SIZE_PT - LABEL_PADDING_PT}pt }
.label svg { width: ${QR_SIZE_PT}pt; height: ${QR_SIZE_PT}pt; stroke: black; shape-rendering: crispEdges }`;
  return { source };
}
