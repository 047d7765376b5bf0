// The service worker keeps the app's files in the browser, so that it opens with no signal.
import { onForeground } from './foreground';

const LONGEST_SWITCH_MS = 3000;

// A private window may have none.
const workers = navigator.serviceWorker;
const loadedBy = workers?.controller;

/** Also fetches a newer version whenever there may be one, which then waits for `switchToUpdate`. */
export function registerServiceWorker() {
  // The development server has no service worker.
  if (__DEV__) return;
  async function fetchNewest() {
    try {
      await (await workers.register('/sw.js')).update();
    } catch {
      // With no signal the files that are here stay, and the next chance tries again.
    }
  }
  window.addEventListener('load', fetchNewest);
  window.addEventListener('online', fetchNewest);
  // A phone leaves the app open for days.
  onForeground(fetchNewest);
}

/** Reloads into a newer version, if one is here. Call it at the start, before anything can be typed. */
export async function switchToUpdate() {
  if (!loadedBy) return;
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting) {
    await new Promise((resolve) => {
      workers.addEventListener('controllerchange', resolve);
      setTimeout(resolve, LONGEST_SWITCH_MS);
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  }
  // Another tab may have made the switch while this one waited its turn.
  if (workers.controller === loadedBy) return;
  window.location.reload();
  await new Promise(() => {});
}
