/**
 * Runs in the page. Lists small targets, text that is clipped or overlaps other text, content under
 * the system bars, and a result or an active field that is out of view.
 */
export function findLayoutProblems({ fontScale = 1, insets = { top: 0, bottom: 0 } } = {}) {
  const MIN_TARGET_SIZE = 56;
  const TOLERANCE = 1;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const problems = [];
  const measurementsByElement = new Map();

  const controlSelector =
    'button, input, textarea, a[href], [role=button], [role=radio], [role=checkbox], [role=link], [role=switch], [role=tab]';
  for (const control of root.querySelectorAll(controlSelector)) {
    if (!control.checkVisibility()) continue;
    const { width, height } = control.getBoundingClientRect();
    const name = control.getAttribute('aria-label');
    if (!name) problems.push(`Unnamed control: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE - 0.1)
      problems.push(`Target "${name}" is ${width} x ${height}`);
    if (isUnderSystemBar(getVisibleBox(control)))
      problems.push(`Target "${name}" is under a system bar`);
  }

  function measureElement(element) {
    if (!measurementsByElement.has(element)) {
      const { overflowX, overflowY, position } = getComputedStyle(element);
      const bounds = element.getBoundingClientRect();
      const isControl = element.matches(controlSelector);
      measurementsByElement.set(element, { overflowX, overflowY, position, bounds, isControl });
    }
    return measurementsByElement.get(element);
  }

  /** Returns the part of `box` inside its scroll containers, and whether anything else clips it. */
  function clipToAncestors(box, element) {
    const visibleBox = { ...box };
    let isClipped = box.left < -TOLERANCE || box.right > innerWidth + TOLERANCE;
    let isInScrollContainer = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, position, bounds, isControl } = measureElement(ancestor);
      if (overflowX !== 'visible' || isControl) {
        isClipped ||= box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
      }
      if (overflowY === 'auto' || overflowY === 'scroll') {
        isInScrollContainer = true;
        isClipped ||= bounds.height < box.bottom - box.top;
        visibleBox.top = Math.max(visibleBox.top, bounds.top);
        visibleBox.bottom = Math.min(visibleBox.bottom, bounds.bottom);
      } else if (
        !isInScrollContainer &&
        (overflowY !== 'visible' || isControl || position === 'fixed')
      ) {
        isClipped ||= box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE;
      }
    }
    return { visibleBox, isClipped };
  }

  function getVisibleBox(element) {
    return clipToAncestors(element.getBoundingClientRect().toJSON(), element).visibleBox;
  }

  function isUnderSystemBar({ top, bottom }) {
    const isVisible = bottom - top > TOLERANCE;
    return (
      isVisible &&
      (top < insets.top - TOLERANCE || bottom > innerHeight - insets.bottom + TOLERANCE)
    );
  }

  function isScrolledOut(element) {
    const { top, bottom } = getVisibleBox(element);
    return bottom - top < element.getBoundingClientRect().height - TOLERANCE;
  }

  const queryVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  for (const field of queryVisible('[data-testid=active-field]')) {
    const input = field.querySelector('input');
    // With large text, a field with its unit and message can be taller than the space that is left.
    if (isScrolledOut(fontScale > 1 ? input : field))
      problems.push(`Active field "${input.ariaLabel}" is out of view`);
    for (const result of queryVisible('[role=status]:not([data-testid$=field] *)')) {
      if (isScrolledOut(result)) problems.push(`Result "${result.ariaLabel}" is out of view`);
    }
  }

  const words = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility({ opacityProperty: true })) continue;
    for (const match of node.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      for (const { left, right, top, bottom, height } of range.getClientRects()) {
        // A line box includes blank space above and below the glyphs.
        const box = { left, right, top: top + height * 0.2, bottom: bottom - height * 0.15 };
        const { visibleBox, isClipped } = clipToAncestors(box, node.parentElement);
        if (isClipped) problems.push(`Text "${node.data}" is clipped`);
        if (isUnderSystemBar(visibleBox))
          problems.push(`Text "${node.data}" is under a system bar`);
        // An icon is a private-use character, and that of a floating button may cover text.
        if (!/\p{Co}/u.test(node.data)) words.push({ node, ...visibleBox });
      }
    }
  }

  words.forEach((first, index) => {
    for (const second of words.slice(index + 1)) {
      const overlapWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const overlapHeight = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      if (first.node !== second.node && overlapWidth > TOLERANCE && overlapHeight > TOLERANCE) {
        problems.push(`Text "${first.node.data}" overlaps "${second.node.data}"`);
      }
    }
  });
  return [...new Set(problems)];
}
