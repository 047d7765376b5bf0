// All that goes on behind the screens for the open account. Each errand backs off by itself,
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
import { retryWithBackoff, waitBriefly } from './retrying';
import { syncRecords } from './syncRecords';
import { startTransfers } from './transferPictures';

// Long enough that a run of keystrokes makes one call.
const AFTER_WRITE_MS = 700;
const PULL_EVERY_MS = 60_000;
const ROUNDS_EVERY_MS = 15 * 60_000;

/**
 * `trouble` is null, or where the last sync failed: 'offline', 'server' or 'phone'. `causes` holds, by
 * queue, the words for whatever waiting will not cure. `progress` is the share of a long pull that is done.
 */
export const syncStatus = createStore(() => ({ trouble: null, causes: {}, progress: null }));

const nudge = (errand) => errand.nudge();

function whileInFront(everyMs, work) {
  const timer = setInterval(() => isInFront() && work(), everyMs);
  return () => clearInterval(timer);
}

/** `mayCall()` is false while the server would only refuse this sign-in. */
export function startBackground(account, { mayCall, onSynced }) {
  const { db } = account;
  const aborter = new AbortController();
  const { signal } = aborter;

  // An errand that outlives its account must not speak for the next one.
  const report = (status) => signal.aborted || syncStatus.setState(status);
  function reportCause(queue, cause) {
    const { causes } = syncStatus.getState();
    if ((causes[queue] ?? null) !== cause) report({ causes: { ...causes, [queue]: cause } });
  }

  // The other errands wait for a first pull to end, or they would redo their work for each page.
  const afterFirstPull = (errand) =>
    retryWithBackoff(
      async () => (await db.read(readPosition)).caughtUp && errand(account, signal),
      signal,
    );
  const online = (errand) => afterFirstPull((...args) => mayCall() && errand(...args));

  const pictures = startTransfers(online, reportCause);
  // Drawing a PDF is costly, and the next sync that gets through nudges this again.
  const sends = online(
    (...args) => syncStatus.getState().trouble !== 'offline' && deliverSends(...args),
  );
  const forecasts = online(refreshForecasts);
  const reminders = afterFirstPull(refreshReminders);

  function onPageStored(progress) {
    if (signal.aborted) return;
    report({ trouble: null, progress });
    reportCause('records', null);
    onSynced();
    // An email waits for its own document's number, and not for the rest of a long sync.
    sends.nudge();
  }

  const batchSize = createBatchSize();
  const records = retryWithBackoff(async () => {
    if (!mayCall()) return;
    const post = (request) => batchSize.learnFrom(postSync(request, signal));
    try {
      const wasCaughtUp = (await db.read(readPosition)).caughtUp;
      await syncRecords(db, post, onPageStored, batchSize.share);
      (wasCaughtUp ? [pictures] : [pictures, forecasts, reminders]).forEach(nudge);
    } catch (error) {
      report({ trouble: troubleOf(error) });
      reportCause('records', lastingCauseOf(error));
      throw error;
    }
  }, signal);

  const errands = [records, pictures, sends, forecasts, reminders];
  const nudgeAll = () => errands.forEach(nudge);

  async function flush() {
    [records, pictures, sends].forEach(nudge);
    // A sync nudges the other two when it ends, so it is waited for first.
    const results = [await records.finished(), await sends.finished(), await pictures.finished()];
    return results.every(Boolean);
  }

  const after = (topics, errand) => db.subscribe(topics, () => errand.nudge(AFTER_WRITE_MS));
  const stoppers = [
    after(['edit'], records),
    after(['picture'], pictures),
    after(['send'], sends),
    after(['job'], forecasts),
    after([...CARD_TOPICS, 'remindersOn'], reminders),
    onChanceToSync(nudgeAll),
    onLeavingFront(flush),
    whileInFront(PULL_EVERY_MS, () => records.nudge()),
    whileInFront(ROUNDS_EVERY_MS, nudgeAll),
  ];
  syncStatus.setState(syncStatus.getInitialState());
  nudgeAll();

  return {
    flush,
    pullSoon: () => records.nudge(),
    syncNow() {
      hurryCalls();
      pictures.forgive();
      nudgeAll();
    },
    fetchPictureSoon(id) {
      pictures.forgive(id);
      pictures.nudge();
    },
    /** Aborts every call. An errand that hangs past this can make no more, since its signal is spent. */
    async stop() {
      aborter.abort();
      stoppers.forEach((stopper) => stopper());
      errands.forEach((errand) => errand.dropTimer());
      await waitBriefly(Promise.all(errands.map((errand) => errand.finished())));
    },
  };
}
