import type { Page } from '@playwright/test';

/**
 * Runs in the page, and tracks its mutations, timeouts, animation frames and SQL requests.
 * A timeout over 1 s never fires, so no toast or deadline expires sooner on a slow machine.
 */
export function installActivityTracker() {
  const MAX_TIMEOUT_MS = 1000;
  const requestUntrackedFrame = requestAnimationFrame;
  const pendingTasks = new Map();
  let hasActivity = false;

  function startTask(key) {
    pendingTasks.set(key, Promise.withResolvers());
    hasActivity = true;
  }

  function finishTask(key) {
    pendingTasks.get(key)?.resolve();
    pendingTasks.delete(key);
  }

  function trackScheduler(scheduleName, cancelName) {
    const scheduleTask = window[scheduleName];
    const cancelTask = window[cancelName];
    window[scheduleName] = (callback, delayMs, ...parameters) => {
      if (delayMs > MAX_TIMEOUT_MS) return scheduleTask(() => undefined);
      function runTask(...values) {
        if (!pendingTasks.has(key)) return;
        const traversal = pendingTasks.get('history');
        if (traversal) return void traversal.promise.then(() => runTask(...values));
        finishTask(key);
        callback(...values);
      }
      const id = scheduleTask(runTask, delayMs, ...parameters);
      const key = `${scheduleName} ${id}`;
      startTask(key);
      return id;
    };
    window[cancelName] = (id) => {
      finishTask(`${scheduleName} ${id}`);
      cancelTask(id);
    };
  }

  trackScheduler('setTimeout', 'clearTimeout');
  trackScheduler('requestAnimationFrame', 'cancelAnimationFrame');
  new MutationObserver(() => (hasActivity = true)).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });

  // The router takes a traversal that lasts over 100 ms for the user's, so timeouts wait for it.
  history.go = (delta) => {
    startTask('history');
    History.prototype.go.call(history, delta);
  };
  addEventListener('popstate', () => scheduler.postTask(() => finishTask('history')));

  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', ({ data }) => finishTask(`SQL ${data.id}`));
    }

    postMessage(message, ...parameters) {
      startTask(`SQL ${message.id}`);
      super.postMessage(message, ...parameters);
    }
  };

  window.waitForIdle = async () => {
    do {
      hasActivity = false;
      await Promise.all([...pendingTasks.values()].map(({ promise }) => promise));
      await new Promise((resolve) => requestUntrackedFrame(resolve));
      // A background task runs after the frame's layout and after React's scheduled renders.
      await scheduler.postTask(() => undefined, { priority: 'background' });
    } while (hasActivity);
  };
}

/** Waits until the page has no pending query, write, timeout, animation or render. */
export function waitForIdle(page: Page) {
  return page.evaluate(() => window.waitForIdle());
}
