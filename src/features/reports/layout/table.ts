import type { ReportCell, ReportRow, TableBlock } from '../report';
import { markup } from './html';
import { mapInSlices } from './map-in-slices';
import type { Flow } from './paginate';
import { type Box, getMaxHeightPt, layOutText, stackBoxes, TEXT_STYLES } from './text';

export const CELL_PADDING_PT = 4;
export const RULE_PT = 0.75;
const ROWS_PER_SLICE = 200;

function layOutCheckbox(isChecked: boolean): Box {
  const path = isChecked ? 'M1 1h11v11H1zM3.5 6.5l2 2.5 4-5' : 'M1 1h11v11H1z';
  return {
    content: markup`<svg class="checkbox" viewBox="0 0 13 13"><path d="${path}"/></svg>`,
    heightPt: TEXT_STYLES.body.linePt,
  };
}

function layOutCell(cell: ReportCell, widthPt: number): Box {
  if (cell === null || typeof cell === 'string') return layOutText(cell, 'body', widthPt);
  if ('isChecked' in cell) return layOutCheckbox(cell.isChecked);
  return stackBoxes([
    layOutText(cell.text, 'body', widthPt),
    layOutText(cell.detail, 'detail', widthPt),
  ]);
}

export async function layOutTable(
  { title, columns, rows }: TableBlock,
  widthPt: number,
): Promise<Flow> {
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  const sizedColumns = columns.map((column) => ({
    ...column,
    textWidthPt: (column.weight / totalWeight) * widthPt - 2 * CELL_PADDING_PT,
  }));

  function joinCells(cells: Box[], tag: 'th' | 'td', style: ReportRow['style']): Box {
    const contents = cells.map(({ content }, index) =>
      columns[index]?.isNumeric
        ? markup`<${tag} class="numeric">${content}</${tag}>`
        : markup`<${tag}>${content}</${tag}>`,
    );
    return {
      content: markup`<tr class="${style ?? ''}">${contents}</tr>`,
      heightPt: getMaxHeightPt(cells) + 2 * CELL_PADDING_PT + RULE_PT,
    };
  }

  function layOutRow({ cells, style }: ReportRow): Box {
    const boxes = sizedColumns.map(({ textWidthPt }, index) =>
      layOutCell(cells[index] ?? null, textWidthPt),
    );
    return joinCells(boxes, 'td', style);
  }

  // A continued row and a total stay on the page of the row above.
  const rowGroups: ReportRow[][] = [];
  for (const row of rows) {
    const group = row.style === 'continued' || row.style === 'total' ? rowGroups.at(-1) : null;
    if (group) group.push(row);
    else rowGroups.push([row]);
  }

  const heading = layOutText(title, 'heading', widthPt);
  const labels = sizedColumns.map(({ label, textWidthPt }) =>
    layOutText(label, 'detail', textWidthPt),
  );
  const header = joinCells(labels, 'th', undefined);
  const widths = columns.map(
    ({ weight }) => markup`<col width="${(100 * weight) / totalWeight}%">`,
  );
  return {
    items: await mapInSlices(rowGroups, ROWS_PER_SLICE, (group) =>
      stackBoxes(group.map(layOutRow)),
    ),
    frameHeightPt: heading.heightPt + header.heightPt,
    renderFrame: (items) =>
      markup`${heading.content}<table>${widths}<thead>${header.content}</thead><tbody>${items}</tbody></table>`,
  };
}
