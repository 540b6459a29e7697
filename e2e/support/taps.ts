import type { Locator, Page } from '@playwright/test';

declare global {
  var nextTapIntervalMs: number | undefined;
}

interface Point {
  x: number;
  y: number;
}

/**
 * Runs in the page. Replaces the timestamps of input events, from which the app detects a double
 * tap, so that they do not depend on the machine's speed. A click or tap follows the previous one
 * by 1 s, and the second click of `dblclick` by 150 ms.
 */
export function installEventClock() {
  let timestamp = 0;
  let isTouch = false;
  addEventListener('pointerdown', (event) => (isTouch = event.pointerType === 'touch'), {
    capture: true,
  });
  for (const type of ['touchstart', 'mousedown'] as const) {
    addEventListener(
      type,
      (event) => {
        // A touch is followed by emulated mouse events.
        if (type === 'mousedown' && isTouch) return;
        timestamp += window.nextTapIntervalMs ?? (event.detail > 1 ? 150 : 1000);
        window.nextTapIntervalMs = undefined;
      },
      { capture: true },
    );
  }
  Object.defineProperty(UIEvent.prototype, 'timeStamp', { get: () => timestamp });
}

/** Waits until the control can be tapped, and returns its center. */
export async function getCenter(control: Locator): Promise<Point> {
  await control.hover();
  const { x, y, width, height } = await control.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps `point`, `intervalMs` after the previous tap on the event clock. It needs `hasTouch`. */
export async function tapPoint(page: Page, { x, y }: Point, intervalMs?: number) {
  await page.evaluate((value) => (window.nextTapIntervalMs = value), intervalMs);
  await page.touchscreen.tap(x, y);
}
