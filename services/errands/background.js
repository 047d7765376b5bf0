// All that goes on behind the screens for the open account. Each errand backs off by itself,
// so that a mail server that is down never delays a record.
import { createStore } from 'zustand/vanilla';
import { isOffline } from '../../api/http';
import { postSync } from '../../api/sync';
import { CARD_TOPICS } from '../../db/jobCards';
import { onChanceToSync } from '../device/connectivity';
import { deliverSends } from './deliverSends';
import { refreshForecasts } from './refreshForecasts';
import { refreshReminders } from './refreshReminders';
import { retryWithBackoff } from './retrying';
import { syncRecords } from './syncRecords';
import { transferPictures } from './transferPictures';

// Long enough that a run of keystrokes makes one call.
const AFTER_WRITE_MS = 700;
const ROUNDS_EVERY_MS = 15 * 60_000;

/** `trouble` is null, 'offline' or 'server'. `progress` is the share of a long pull that is done. */
export const syncStatus = createStore(() => ({ trouble: null, progress: null }));

/** `mayCall()` is false while the server would only refuse this sign-in. */
export function startBackground(account, mayCall) {
  const { db } = account;
  const aborter = new AbortController();
  const { signal } = aborter;
  const online = (errand) =>
    retryWithBackoff(async () => mayCall() && errand(account, signal), signal);

  const pictures = online(transferPictures);
  // Drawing a PDF is costly, and the next sync that gets through nudges this again.
  const sends = online((...args) => !syncStatus.getState().trouble && deliverSends(...args));
  const forecasts = online(refreshForecasts);
  const reminders = retryWithBackoff(() => refreshReminders(account), signal);
  const records = online(async () => {
    try {
      await syncRecords(
        db,
        (request) => postSync(request, signal),
        (progress) => syncStatus.setState({ trouble: null, progress }),
      );
    } catch (error) {
      syncStatus.setState({
        trouble: isOffline(error) ? 'offline' : 'server',
      });
      throw error;
    }
    sends.nudge();
    pictures.nudge();
  });

  const errands = [records, pictures, sends, forecasts, reminders];
  const nudgeAll = () => errands.forEach((errand) => errand.nudge());
  const after = (topics, errand) => db.subscribe(topics, () => errand.nudge(AFTER_WRITE_MS));
  const rounds = setInterval(nudgeAll, ROUNDS_EVERY_MS);
  const unsubscribes = [
    after(['edit'], records),
    after(['picture'], pictures),
    after(['send'], sends),
    after(['job'], forecasts),
    after([...CARD_TOPICS, 'remindersOn'], reminders),
    onChanceToSync(nudgeAll),
  ];
  syncStatus.setState(syncStatus.getInitialState());
  nudgeAll();

  return {
    syncNow: nudgeAll,
    pullSoon: () => records.nudge(),
    /** Resolves once nothing is in flight, so that no call can go out under another account's token. */
    async stop() {
      aborter.abort();
      clearInterval(rounds);
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      await Promise.all(errands.map((errand) => errand.finished()));
    },
  };
}
