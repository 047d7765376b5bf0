import { setTimeout as pause } from 'node:timers/promises';

export { pause };

/** Resolves to the first truthy answer from `check`, which may also throw until then. */
export async function until(check, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  let failure = new Error(`Still false after ${timeoutMs} ms: ${check}`);
  while (performance.now() < deadline) {
    try {
      const answer = await check();
      if (answer) return answer;
    } catch (error) {
      failure = error;
    }
    await pause(25);
  }
  throw failure;
}
