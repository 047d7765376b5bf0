// A call is given up when it stops moving, however long it has taken. The `timeout` of axios and
// of React Native on Android covers the whole call, so a slow call would fail each time it was tried.
import { AxiosError, CanceledError, getAdapter } from 'axios';

const send = getAdapter(['xhr', 'http']);

// A phone reports an upload as sent once it is in the socket's buffer, and reports nothing while
// that drains. So the wait for an answer grows by the time that those bytes may still need.
const SOCKET_BUFFER_BYTES = 1_000_000;
const SLOWEST_BYTES_PER_MS = 1.5;

// What a call is allowed once the owner has asked for a sync.
const HURRIED_MS = 3000;
const HURRIED_BYTES_PER_MS = 8;

const hurriers = new Set();

/** Cuts short the patience for each call now in flight. One that moves again gets it back. */
export const hurryCalls = () => hurriers.forEach((hurry) => hurry());

/**
 * An axios adapter under which `timeout` is how long a call may go with no progress. A call marked
 * `cheapToRepeat` is not given time to drain when hurried. An error has `cutShort` set if the call
 * stalled or broke off under way, so that the server may have acted on it.
 */
export async function sendUntilStalled(config) {
  const { timeout, signal, cheapToRepeat } = config;
  const aborter = new AbortController();
  const abort = () => aborter.abort();
  let timer = null;
  let isOver = false;
  let hasMoved = false;
  let movedAt = performance.now();
  let bufferedBytes = 0;

  function allowSilence(ms) {
    clearTimeout(timer);
    // axios holds back progress events, and may deliver one after the call has ended.
    if (!isOver) timer = setTimeout(abort, Math.max(0, movedAt + ms - performance.now()));
  }

  function moved(bytes) {
    hasMoved = true;
    movedAt = performance.now();
    bufferedBytes = Math.min(bytes, SOCKET_BUFFER_BYTES);
    allowSilence(timeout + bufferedBytes / SLOWEST_BYTES_PER_MS);
  }

  const hurry = () =>
    allowSilence(HURRIED_MS + (cheapToRepeat ? 0 : bufferedBytes / HURRIED_BYTES_PER_MS));

  hurriers.add(hurry);
  signal?.addEventListener('abort', abort);
  allowSilence(timeout);
  try {
    return await send({
      ...config,
      timeout: 0,
      signal: aborter.signal,
      onUploadProgress: ({ loaded }) => moved(loaded),
      // Android gives every piece of a text answer the same byte count, so the event alone counts.
      onDownloadProgress: () => moved(0),
    });
  } catch (error) {
    if (signal?.aborted) throw new CanceledError(null, config);
    const hasStalled = aborter.signal.aborted;
    throw Object.assign(
      hasStalled ? new AxiosError('The call stalled.', AxiosError.ETIMEDOUT) : error,
      { config, cutShort: !error.response && (hasStalled || hasMoved) },
    );
  } finally {
    isOver = true;
    clearTimeout(timer);
    hurriers.delete(hurry);
    signal?.removeEventListener('abort', abort);
  }
}
