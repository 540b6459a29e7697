import type { Page } from '@playwright/test';

/**
 * Runs in the page, and tracks its mutations, timeouts, animation frames and SQL requests.
 * A timeout over 1 s never fires, so no toast or deadline expires sooner on a slow machine.
 */
export function installActivityTracker() {
  const MAX_TIMEOUT_MS = 1000;
  const activity = (window.activity = { pendingKeys: new Set(), eventCount: 0 });

  function trackTask(key) {
    activity.pendingKeys.add(key);
    activity.eventCount += 1;
  }

  function trackScheduler(scheduleName, cancelName) {
    const scheduleTask = window[scheduleName];
    const cancelTask = window[cancelName];
    window[scheduleName] = (callback, delayMs, ...parameters) => {
      if (delayMs > MAX_TIMEOUT_MS) return scheduleTask(() => undefined);
      function runTask(...values) {
        activity.pendingKeys.delete(`${scheduleName} ${id}`);
        callback(...values);
      }
      const id = scheduleTask(runTask, delayMs, ...parameters);
      trackTask(`${scheduleName} ${id}`);
      return id;
    };
    window[cancelName] = (id) => {
      activity.pendingKeys.delete(`${scheduleName} ${id}`);
      cancelTask(id);
    };
  }

  new MutationObserver(() => (activity.eventCount += 1)).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  trackScheduler('setTimeout', 'clearTimeout');
  trackScheduler('requestAnimationFrame', 'cancelAnimationFrame');

  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', ({ data }) => activity.pendingKeys.delete(`SQL ${data.id}`));
    }

    postMessage(message, ...parameters) {
      trackTask(`SQL ${message.id}`);
      super.postMessage(message, ...parameters);
    }
  };
}

/** Waits until the page has no pending query, write, timeout, animation or render. */
export function waitForIdle(page: Page) {
  return page.evaluate(async () => {
    const { activity } = window;
    let isIdle = false;
    while (!isIdle) {
      const hasPendingTasks = activity.pendingKeys.size > 0;
      const nextFrame = new Promise((resolve) => requestAnimationFrame(resolve));
      const { eventCount } = activity;
      await nextFrame;
      // A background task runs after the frame's layout and after React's scheduled renders.
      await scheduler.postTask(() => undefined, { priority: 'background' });
      isIdle = !hasPendingTasks && eventCount === activity.eventCount;
    }
  });
}
