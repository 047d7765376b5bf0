export const LONGEST_WAIT_MS = 10 * 60_000;

/** How long anything that retries waits after this many failures in a row: 1 s, 3 s, 9 s and so on. */
export const backoffMs = (failures, firstMs = 1000) =>
  Math.min(LONGEST_WAIT_MS, firstMs * 3 ** (failures - 1));
