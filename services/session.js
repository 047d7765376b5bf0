// Who is signed in. A stored session opens the app with no call to the server.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { deleteAccountOnServer } from '../api/account';
import { postLogout, postRefresh, postVerify } from '../api/auth';
import { isOffline, setTokenKeeper, statusOf } from '../api/http';
import { FULL_DISK, isDiskFull } from '../rules/fullDisk';
import { Refusal } from '../rules/refusal';
import { belongsTo, claimAccount, eraseAccount, openAccount } from './account';
import { clearCache } from './device/cache';
import { switchToUpdate } from './device/serviceWorker';
import { becomeSoleWindow } from './device/soleWindow';
import { readStored, writeStored } from './device/storage';
import { startBackground } from './background/index';
import { cancelReminders } from './background/refreshReminders';
import { waitBriefly } from './background/tasks';
import { refuseFailedCall } from './failures';
import { forgetCode, recallCode } from './signInCode';

export { requestCode } from './signInCode';

const STORAGE_KEY = 'session';

/**
 * `phase` is 'starting', 'signedOut', 'open', or 'waiting' with a `notice` that says for what, and
 * `isBusy` if the wait ends by itself. `standing` is 'good', 'expired', 'gone' (deleted on the
 * server), or 'earlier' (the records here are from an earlier account with this email).
 * Only 'good' syncs.
 */
export const session = createStore(() => ({
  phase: 'starting',
  notice: null,
  isBusy: false,
  account: null,
  standing: null,
}));

// The stored session. So that a killed app can finish the job, it has `deleteAsked` while the
// server may have deleted the account unheard, and `erasing` once this phone's copy is to go.
let signIn = null;
let background = null;
let changesAsked = 0;

// One change of session runs at a time.
const inTurn = pLimit(1);

/** Queues a change to the account that is open now. It is dropped if that account closes first. */
const toOpenAccount = (change) => () => {
  const { account } = session.getState();
  changesAsked += 1;
  return inTurn(() => account && account === session.getState().account && change());
};

const wait = (notice, isBusy = false) => session.setState({ phase: 'waiting', notice, isBusy });

function remember(changes) {
  signIn = { ...signIn, ...changes };
  session.setState({ standing: signIn.standing });
  return writeStored(STORAGE_KEY, signIn);
}

/** Acts for one sign-in, and does nothing once that one has ended. */
function keeperOf({ refreshToken }) {
  const isCurrent = () => signIn?.refreshToken === refreshToken;
  return {
    token: () => (isCurrent() ? signIn.token : ''),
    async gone() {
      if (!isCurrent()) return;
      // Erasing waits for the background tasks, and so for the call that brought this answer.
      if (signIn.deleteAsked) inTurn(() => isCurrent() && eraseDeleted()).catch(console.error);
      await remember({ standing: 'gone' });
    },
    async renew(signal) {
      try {
        const renewed = await postRefresh(refreshToken, signal);
        if (isCurrent()) await remember(renewed);
      } catch (error) {
        if (statusOf(error) === 401 && isCurrent()) await remember({ standing: 'expired' });
        throw error;
      }
    },
  };
}

async function stopBackground() {
  const stopping = background?.stop();
  background = null;
  await stopping;
}

function carryOn(account) {
  background = startBackground(account, {
    mayCall: () => signIn?.standing === 'good',
    // The server still has the account, so it never got the request to delete it.
    onSynced: () => signIn.deleteAsked && remember({ deleteAsked: false }),
  });
  session.setState({ phase: 'open', notice: null, account });
}

async function enter(credentials) {
  const account = session.getState().account ?? (await openAccount(credentials.email));
  const isOwn = await belongsTo(account, credentials.ownerId);
  await stopBackground();
  signIn = credentials;
  setTokenKeeper(keeperOf(credentials));
  await remember(!isOwn && { standing: 'earlier' });
  carryOn(account);
}

async function leave(closeAccount) {
  const { account } = session.getState();
  signIn = null;
  try {
    await stopBackground();
    await waitBriefly(cancelReminders(account).catch(console.error));
    session.setState({ account: null });
    await clearCache();
    await closeAccount(account);
    await writeStored(STORAGE_KEY, null);
  } finally {
    // A disk that fails here must not leave the app on the busy screen.
    session.setState({ phase: 'signedOut', standing: null });
  }
}

async function leaveKeepingRecords() {
  const { refreshToken } = signIn;
  wait('Signing out.', true);
  await leave(({ db }) => db.close());
  // Offline, the token is forgotten here and lapses there.
  postLogout(refreshToken).catch(() => {});
}

async function erase() {
  const { erasing, deleteAsked, ...credentials } = signIn;
  wait("Erasing this phone's copy of your records.", true);
  await remember({ erasing: true });
  await leave(eraseAccount);
  if (credentials.standing === 'earlier') await enter({ ...credentials, standing: 'good' });
}

async function eraseDeleted() {
  await remember({ standing: 'gone', erasing: true });
  await erase();
}

async function resume() {
  await becomeSoleWindow(() =>
    wait('The app is open in another tab. Close that one, and this one carries on.'),
  );
  await switchToUpdate();
  await clearCache();
  await recallCode();
  const stored = await readStored(STORAGE_KEY);
  if (!stored) return session.setState({ phase: 'signedOut' });
  if (!stored.erasing && !(stored.deleteAsked && stored.standing === 'gone')) return enter(stored);
  signIn = stored;
  session.setState({ account: await openAccount(stored.email) });
  return erase().catch(console.error);
}

export const resumeSession = () =>
  inTurn(resume).catch((error) =>
    wait(
      `Your records could not be opened, and nothing was erased. Close the app and open it again. ${isDiskFull(error) ? FULL_DISK : error.message}`,
    ),
  );

/** Also renews an expired sign-in, which keeps its account open and its queue whole. */
export async function signInWithCode(email, code) {
  const ticket = (changesAsked += 1);
  const tokens = await postVerify(email, code).catch(refuseFailedCall);
  if (ticket !== changesAsked) {
    postLogout(tokens.refreshToken).catch(() => {});
    throw new Refusal('The sign-in took too long. Ask for a new code.');
  }
  await inTurn(async () => {
    if (signIn && signIn.email !== email) await leaveKeepingRecords();
    await enter({ ...tokens, email, standing: 'good' });
    await forgetCode();
  });
}

/** Erases nothing: what has not synced is here for the next sign-in. */
export const signOut = toOpenAccount(leaveKeepingRecords);

export const destroyAccount = toOpenAccount(async () => {
  wait('Deleting your account. On a weak signal this can take a minute.', true);
  await stopBackground();
  await remember({ deleteAsked: true });
  const error = await deleteAccountOnServer().then(
    () => null,
    (failure) => failure,
  );
  if (!error || statusOf(error) === 410) return eraseDeleted();
  await remember({ deleteAsked: isOffline(error) });
  carryOn(session.getState().account);
  if (!error.cutShort) return refuseFailedCall(error);
  throw new Refusal(
    'The server did not answer. If it did delete the account, this phone is erased when the signal is back.',
  );
});

/** Answers the 'gone' or the 'earlier' standing by erasing this phone's copy. */
export const eraseThisPhone = toOpenAccount(
  () => ['gone', 'earlier'].includes(signIn.standing) && erase(),
);

/** Answers the 'earlier' standing by syncing this phone's records into the new account. */
export const keepEarlierRecords = toOpenAccount(async () => {
  await claimAccount(session.getState().account, signIn.ownerId);
  await remember({ standing: 'good' });
  syncNow();
});

export const syncNow = () => background?.syncNow();

/** Asks for what other phones have done. A call that is under way is left to finish first. */
export const pullSoon = () => background?.pullSoon();

/** Asks at once for a picture that the server did not have when it was last asked. */
export const fetchPictureSoon = (id) => background?.fetchPictureSoon(id);

/** Sends all that is waiting, once the session has opened. Resolves to false if any of it failed. */
export async function flushQueues() {
  const running = await inTurn(() => background);
  return running ? running.flush() : true;
}
