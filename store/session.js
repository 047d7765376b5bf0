import { useStore } from 'zustand';
import { session } from '../services/session';

export {
  destroyAccount,
  eraseThisPhone,
  fetchPictureSoon,
  keepEarlierRecords,
  pullSoon,
  signOut,
  syncNow,
} from '../services/session';

export const useSession = (selector) => useStore(session, selector);

export const currentAccount = () => session.getState().account;

/** Turns a write in db/ into an action on the open account. */
export const action =
  (change) =>
  (...args) =>
    currentAccount().db.write(change, ...args);

/** Keeps a store equal to a query on whichever account is open. */
export function mirror(store, topics, query) {
  let stopWatching = null;
  session.subscribe(({ account }, before) => {
    if (account === before.account) return;
    stopWatching?.();
    // Screens of the account that is closing may draw once more, and still need its values.
    if (account) store.setState(store.getInitialState(), true);
    stopWatching = account?.db.watch(topics, query, [], (values) => store.setState(values));
  });
  return store;
}
