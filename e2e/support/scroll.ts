import type { Locator, Page } from '@playwright/test';

import { waitForIdle } from './idle';

/** Runs in the page. Scrolls each visible pane to `pageIndex`, and returns whether one goes on. */
function scrollPanes(pageIndex: number) {
  const panes = [...document.querySelectorAll('div')].filter(
    (element) => element.clientHeight > 0 && getComputedStyle(element).overflowY === 'auto',
  );
  for (const pane of panes) pane.scrollTop = pageIndex * pane.clientHeight;
  return panes.some((pane) => pageIndex * pane.clientHeight < pane.scrollHeight);
}

/** Scrolls page by page, because a list renders only the rows near its viewport. */
export async function scrollToRow(page: Page, row: Locator) {
  for (let pageIndex = 0; (await row.count()) === 0; pageIndex += 1) {
    if (!(await page.evaluate(scrollPanes, pageIndex))) throw new Error(`No list contains ${row}`);
    await waitForIdle(page);
  }
  await row.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  await waitForIdle(page);
}
