import { toQR } from 'toqr';

import type { ReelLabel } from '../report';
import { type Markup, markup } from './html';
import { mapInSlices } from './map-in-slices';
import type { Flow } from './paginate';
import { RULE_PT } from './table';
import { type Box, getMaxHeightPt, layOutText, stackBoxes } from './text';

export const LABEL_PADDING_PT = 14;
export const LABEL_GAP_PT = 10;
export const QR_SIZE_PT = 88;
const LABELS_PER_ROW = 2;
const ROWS_PER_SLICE = 4;
const MAX_NUMBER_SIZE_PT = 112;
const DIGIT_WIDTH_EM = 0.55;
const ERROR_CORRECTION_LEVEL_M = 0;

/** Draws each horizontal run of dark modules as one stroke. The label's padding is the quiet zone. */
function renderQrCode(text: string): Markup {
  const modules = toQR(text, ERROR_CORRECTION_LEVEL_M);
  const size = Math.sqrt(modules.length);
  const strokes = [...Array(size).keys()].flatMap((row) => {
    const bits = modules.subarray(row * size, (row + 1) * size).join('');
    return [...bits.matchAll(/1+/g)].map((run) => `M${run.index} ${row}.5h${run[0].length}`);
  });
  return markup`<svg viewBox="0 0 ${size} ${size}"><path d="${strokes.join('')}"/></svg>`;
}

function layOutLabel({ number, name, lines, url }: ReelLabel, widthPt: number): Box {
  const numberWidthPt = widthPt - QR_SIZE_PT - LABEL_PADDING_PT;
  const fittingSizePt = Math.floor(numberWidthPt / (String(number).length * DIGIT_WIDTH_EM));
  const sizePt = Math.min(MAX_NUMBER_SIZE_PT, fittingSizePt);
  const texts = stackBoxes([
    layOutText(name, 'heading', widthPt),
    layOutText(lines.join('\n'), 'body', widthPt),
  ]);
  const top = markup`<div><b style="font-size:${sizePt}pt">${number}</b>${renderQrCode(url)}</div>`;
  return {
    content: markup`<td class="label">${top}${texts.content}</td>`,
    heightPt: QR_SIZE_PT + texts.heightPt + LABEL_GAP_PT + 2 * LABEL_PADDING_PT + RULE_PT,
  };
}

export async function layOutLabels(labels: ReelLabel[], widthPt: number): Promise<Flow> {
  const innerWidthPt = widthPt / LABELS_PER_ROW - 2 * (LABEL_PADDING_PT + RULE_PT);
  const rows = Array.from({ length: Math.ceil(labels.length / LABELS_PER_ROW) }, (_, index) =>
    labels.slice(index * LABELS_PER_ROW, (index + 1) * LABELS_PER_ROW),
  );
  const items = await mapInSlices(rows, ROWS_PER_SLICE, (row) => {
    const boxes = row.map((label) => layOutLabel(label, innerWidthPt));
    const cells = boxes.map(({ content }) => content);
    return { content: markup`<tr>${cells}</tr>`, heightPt: getMaxHeightPt(boxes) };
  });
  return {
    items,
    frameHeightPt: RULE_PT,
    renderFrame: (contents) => markup`<table><col span="${LABELS_PER_ROW}">${contents}</table>`,
  };
}
