import type { Page } from '@playwright/test';

/** Runs the axe rules with `ruleIds`, or all of them for `'all'`. */
export async function findAxeViolations(page: Page, ruleIds: string[] | 'all') {
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(
    async (runOnly) => {
      function isPartlyScrolledOut(element) {
        const { top, bottom } = element.getBoundingClientRect();
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          if (getComputedStyle(ancestor).overflowY !== 'auto') continue;
          const bounds = ancestor.getBoundingClientRect();
          if (top < bounds.top || bottom > bounds.bottom) return true;
        }
        return false;
      }

      const { violations } = await window.axe.run({
        elementRef: true,
        resultTypes: ['violations'],
        selectors: false,
        runOnly,
        // WCAG's enhanced ratios. Axe's separate rule for them would compute every colour again.
        checks: {
          'color-contrast': {
            options: { contrastRatio: { normal: { expected: 7 }, large: { expected: 4.5 } } },
          },
        },
      });
      return violations.flatMap(({ id, nodes }) => {
        // This rule compares a label with only the on-screen words, so it misjudges a cut-off row.
        const node = nodes.find(
          ({ element }) => id !== 'label-content-name-mismatch' || !isPartlyScrolledOut(element),
        );
        return node ? [`${id}: ${node.html.slice(0, 200)}`] : [];
      });
    },
    ruleIds === 'all' ? undefined : ruleIds,
  );
}
