const LOCK = 'records';
// A page that is reloading lets go within this time.
const RELOAD_MS = 1000;

/** Only one tab can open the database. Calls `onWait` if another has it, and resolves once it is free. */
export function becomeSoleWindow(onWait) {
  if (!window.isSecureContext)
    throw new Error('A browser can keep records only at an https or localhost address.');
  const timer = setTimeout(onWait, RELOAD_MS);
  return new Promise((resolve) => {
    navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}
