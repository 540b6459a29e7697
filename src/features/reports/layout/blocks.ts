import type { ReportBlock, ReportFact, ReportFigure } from '../report';
import { createDataUrl, markup } from './html';
import { layOutLabels } from './labels';
import { createFlow, type Flow } from './paginate';
import { CELL_PADDING_PT, layOutTable, RULE_PT } from './table';
import { type Box, getMaxHeightPt, layOutText, stackBoxes } from './text';

export const FIGURE_PADDING_PT = 12;
export const FACT_LABEL_WIDTH_PT = 100;
export const PHOTO_SIZE_PT = 180;

function layOutFigures(figures: ReportFigure[], widthPt: number): Box {
  const textWidthPt = widthPt / figures.length - 2 * FIGURE_PADDING_PT;
  const boxes = figures.map(({ label, value, detail }) =>
    stackBoxes([
      layOutText(label, 'detail', textWidthPt),
      layOutText(value, 'figure', textWidthPt),
      layOutText(detail, 'detail', textWidthPt),
    ]),
  );
  const cells = boxes.map(({ content }) => markup`<div>${content}</div>`);
  return {
    content: markup`<div class="figures">${cells}</div>`,
    heightPt: getMaxHeightPt(boxes) + 2 * FIGURE_PADDING_PT,
  };
}

function layOutFact({ label, value }: ReportFact, widthPt: number): Box {
  const boxes = [
    layOutText(label, 'body', FACT_LABEL_WIDTH_PT),
    layOutText(value, 'body', widthPt - FACT_LABEL_WIDTH_PT),
  ];
  return {
    content: markup`<div class="fact">${boxes.map(({ content }) => content)}</div>`,
    heightPt: getMaxHeightPt(boxes) + 2 * CELL_PADDING_PT + RULE_PT,
  };
}

function layOutFacts(facts: ReportFact[], jpegPhoto: Uint8Array | null, widthPt: number): Box {
  const listWidthPt = jpegPhoto ? widthPt - PHOTO_SIZE_PT - FIGURE_PADDING_PT : widthPt;
  const list = stackBoxes(
    facts.filter(({ value }) => value).map((fact) => layOutFact(fact, listWidthPt)),
  );
  const photo = jpegPhoto && markup`<img alt="" src="${createDataUrl('image/jpeg', jpegPhoto)}">`;
  return {
    content: markup`<div class="facts"><div>${list.content}</div>${photo}</div>`,
    heightPt: Math.max(list.heightPt, jpegPhoto ? PHOTO_SIZE_PT : 0),
  };
}

export async function layOutBlock(block: ReportBlock, widthPt: number): Promise<Flow> {
  switch (block.type) {
    case 'title': {
      const title = layOutText(block.text, 'title', widthPt);
      return createFlow([stackBoxes([title, layOutText(block.detail, 'body', widthPt)])]);
    }
    case 'figures':
      return createFlow([layOutFigures(block.figures, widthPt)]);
    case 'facts':
      return createFlow([layOutFacts(block.facts, block.jpegPhoto, widthPt)]);
    case 'note':
      return createFlow([layOutText(block.text, 'detail', widthPt)]);
    case 'table':
      return layOutTable(block, widthPt);
    case 'labels':
      return layOutLabels(block.labels, widthPt);
  }
}
