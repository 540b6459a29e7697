// WebKit, which prints on iOS, neither repeats a table's header nor keeps a row in one piece.
// The app therefore sets the page breaks itself, and gives each page a table of its own.
import { type Markup, markup } from './html';
import type { Box } from './text';

/** Content that may continue on the next page between any two of its items. */
export interface Flow {
  items: Box[];
  /** Draws the items of one page, with whatever repeats on each page. */
  renderFrame: (items: Markup[]) => Markup;
  frameHeightPt: number;
}

export const BLOCK_GAP_PT = 18;

export function createFlow(items: Box[]): Flow {
  return { items, renderFrame: (contents) => markup`${contents}`, frameHeightPt: 0 };
}

/** Returns the sections of each page. */
export function paginateFlows(flows: Flow[], pageHeightPt: number): Markup[][] {
  let page = new Map<Flow, Markup[]>();
  const pages = [page];
  let freePt = pageHeightPt;

  for (const flow of flows) {
    const openingPt = BLOCK_GAP_PT + flow.frameHeightPt;
    for (const { content, heightPt } of flow.items) {
      if (page.size > 0 && heightPt + (page.has(flow) ? 0 : openingPt) > freePt) {
        page = new Map();
        pages.push(page);
        freePt = pageHeightPt;
      }
      freePt -= heightPt + (page.has(flow) ? 0 : openingPt);
      page.set(flow, [...(page.get(flow) ?? []), content]);
    }
  }
  return pages.map((itemsByFlow) =>
    [...itemsByFlow].map(([flow, items]) => markup`<section>${flow.renderFrame(items)}</section>`),
  );
}
