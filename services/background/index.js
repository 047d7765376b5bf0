// All that goes on behind the screens for the open account. Each task backs off by itself,
// so that a mail server that is down never delays a record.
import { createStore } from 'zustand/vanilla';
import { hurryCalls } from '../../api/stalls';
import { postSync } from '../../api/sync';
import { CARD_TOPICS } from '../../db/jobCards';
import { readPosition } from '../../db/outbox';
import { onChanceToSync } from '../device/connectivity';
import { isInFront, onLeavingFront } from '../device/foreground';
import { lastingCauseOf, troubleOf } from '../failures';
import { createBatchSize } from './batchSize';
import { deliverSends } from './deliverSends';
import { refreshForecasts } from './refreshForecasts';
import { refreshReminders } from './refreshReminders';
import { syncRecords } from './syncRecords';
import { createTask, groupOf, waitBriefly } from './tasks';
import { startTransfers } from './transferPictures';

// Long enough that a run of keystrokes makes one call.
const AFTER_WRITE_MS = 700;
const PULL_EVERY_MS = 60_000;
const WAKE_ALL_EVERY_MS = 15 * 60_000;
// Emails go side by side, so that a slow one holds up no other.
const EMAIL_LANES = 4;

/**
 * `trouble` is null, or where the last sync failed: 'offline', 'server' or 'phone'. `causes` holds, by
 * queue, the words for whatever waiting will not cure. `progress` is the share of a long pull that is done.
 */
export const syncStatus = createStore(() => ({ trouble: null, causes: {}, progress: null }));

function whileInFront(everyMs, work) {
  const timer = setInterval(() => isInFront() && work(), everyMs);
  return () => clearInterval(timer);
}

/** `mayCall()` is false while the server would only refuse this sign-in. */
export function startBackground(account, { mayCall, onSynced }) {
  const { db } = account;
  const aborter = new AbortController();
  const { signal } = aborter;

  // A task that outlives its account must not speak for the next one.
  const report = (status) => signal.aborted || syncStatus.setState(status);
  function reportCause(queue, cause) {
    const { causes } = syncStatus.getState();
    if ((causes[queue] ?? null) !== cause) report({ causes: { ...causes, [queue]: cause } });
  }

  // The other tasks wait for a first pull to end, or they would redo their work for each page.
  const afterFirstPull = (work) =>
    createTask(async () => (await db.read(readPosition)).caughtUp && work(account, signal), signal);
  const online = (work) => afterFirstPull((...args) => mayCall() && work(...args));

  const pictures = startTransfers(online, reportCause);
  // Drawing a PDF is costly, and the next sync that gets through wakes this again.
  const deliver = (...args) => syncStatus.getState().trouble !== 'offline' && deliverSends(...args);
  const sends = groupOf(Array.from({ length: EMAIL_LANES }, () => online(deliver)));
  const forecasts = online(refreshForecasts);
  const reminders = afterFirstPull(refreshReminders);

  function onPageStored(progress) {
    if (signal.aborted) return;
    report({ trouble: null, progress });
    reportCause('records', null);
    onSynced();
    // An email waits for its own document's number, and not for the rest of a long sync.
    sends.wake();
  }

  const batchSize = createBatchSize();
  const records = createTask(async () => {
    if (!mayCall()) return;
    const post = (request) => batchSize.learnFrom(postSync(request, signal));
    try {
      const wasCaughtUp = (await db.read(readPosition)).caughtUp;
      await syncRecords(db, post, onPageStored, batchSize.share);
      groupOf(wasCaughtUp ? [pictures] : [pictures, forecasts, reminders]).wake();
    } catch (error) {
      report({ trouble: troubleOf(error) });
      reportCause('records', lastingCauseOf(error));
      throw error;
    }
  }, signal);

  const tasks = groupOf([records, pictures, sends, forecasts, reminders]);
  const wakeAll = () => tasks.wake();

  async function flush() {
    groupOf([records, pictures, sends]).wake();
    // A sync wakes the other two when it ends, so it is waited for first.
    const results = [await records.finished(), await sends.finished(), await pictures.finished()];
    return results.every(Boolean);
  }

  const after = (topics, task) => db.subscribe(topics, () => task.wake(AFTER_WRITE_MS));
  const stoppers = [
    after(['edit'], records),
    after(['picture'], pictures),
    after(['send'], sends),
    after(['job'], forecasts),
    after([...CARD_TOPICS, 'remindersOn'], reminders),
    onChanceToSync(wakeAll),
    onLeavingFront(flush),
    whileInFront(PULL_EVERY_MS, () => records.wake()),
    whileInFront(WAKE_ALL_EVERY_MS, wakeAll),
  ];
  syncStatus.setState(syncStatus.getInitialState());
  wakeAll();

  return {
    flush,
    pullSoon: () => records.wake(),
    syncNow() {
      hurryCalls();
      pictures.resetWait();
      wakeAll();
    },
    fetchPictureSoon(id) {
      pictures.resetWait(id);
      pictures.wake();
    },
    /** Aborts every call. A task that hangs past this can make no more, since its signal is spent. */
    async stop() {
      aborter.abort();
      stoppers.forEach((stopper) => stopper());
      tasks.clearTimer();
      await waitBriefly(tasks.finished());
    },
  };
}
