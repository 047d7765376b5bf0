// Who is signed in. A stored session opens the app with no call to the server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { deleteAccountOnServer } from '../api/account';
import { postCode, postLogout, postRefresh, postVerify } from '../api/auth';
import { reasonOf, setTokenKeeper, statusOf } from '../api/http';
import { Refusal } from '../rules/refusal';
import { belongsTo, claimAccount, eraseAccount, openAccount } from './account';
import { startBackground } from './errands/background';
import { cancelReminders } from './errands/refreshReminders';
import { becomeSoleWindow } from './device/soleWindow';

const STORAGE_KEY = 'session';

/**
 * `phase` is 'starting', 'signedOut', 'open', or 'waiting' with a `notice` that says for what.
 * `standing` is 'good', 'expired', 'gone' (deleted elsewhere), or 'earlier' (the records here
 * are from an earlier account with this email). Only 'good' syncs.
 */
export const session = createStore(() => ({
  phase: 'starting',
  notice: null,
  account: null,
  standing: null,
}));

let signIn = null;
let background = null;

async function remember(changes) {
  signIn = { ...signIn, ...changes };
  session.setState({ standing: signIn.standing });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(signIn));
}

setTokenKeeper({
  token: () => signIn.token,
  gone: () => signIn && remember({ standing: 'gone' }),
  async renew(signal) {
    try {
      await remember(await postRefresh(signIn.refreshToken, signal));
    } catch (error) {
      if (statusOf(error) === 401) await remember({ standing: 'expired' });
      throw error;
    }
  },
});

async function enter(credentials) {
  const account = session.getState().account ?? (await openAccount(credentials.email));
  const isOwn = await belongsTo(account, credentials.ownerId);
  await remember(isOwn ? credentials : { ...credentials, standing: 'earlier' });
  background = startBackground(account, () => signIn.standing === 'good');
  session.setState({ phase: 'open', notice: null, account });
}

async function leave(closeAccount) {
  const { account } = session.getState();
  await background.stop();
  await cancelReminders(account);
  session.setState({ phase: 'starting', account: null });
  try {
    await closeAccount(account);
    await AsyncStorage.removeItem(STORAGE_KEY);
  } finally {
    // A disk that fails here must not leave the app on a blank screen.
    signIn = null;
    session.setState({ phase: 'signedOut', standing: null });
  }
}

const explain = (error) => {
  throw new Refusal(
    reasonOf(error) ?? 'The server cannot be reached. Check your signal and try again.',
  );
};

export async function resumeSession() {
  const wait = (notice) => session.setState({ phase: 'waiting', notice });
  try {
    await becomeSoleWindow(() =>
      wait('The app is open in another tab. Close that one, and this one carries on.'),
    );
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    if (stored) await enter(JSON.parse(stored));
    else session.setState({ phase: 'signedOut' });
  } catch (error) {
    wait(
      `Your records could not be opened, and nothing was erased. Close the app and open it again. ${error.message}`,
    );
  }
}

export const requestCode = (email) => postCode(email).catch(explain);

/** Also renews an expired sign-in, which keeps its account open and its queue whole. */
export async function signInWithCode(email, code) {
  const tokens = await postVerify(email, code).catch(explain);
  await background?.stop();
  await enter({ ...tokens, email, standing: 'good' });
}

/** Erases nothing: what has not synced is here for the next sign-in. */
export async function signOut() {
  const { refreshToken } = signIn;
  await leave(({ db }) => db.close());
  // Offline, the token is forgotten here and lapses there.
  postLogout(refreshToken).catch(() => {});
}

export async function destroyAccount() {
  await deleteAccountOnServer().catch((error) => statusOf(error) === 410 || explain(error));
  await leave(eraseAccount);
}

/** Answers the 'gone' or the 'earlier' standing by erasing this phone's copy. */
export async function eraseThisPhone() {
  const credentials = signIn;
  await leave(eraseAccount);
  if (credentials.standing === 'earlier') await enter({ ...credentials, standing: 'good' });
}

/** Answers the 'earlier' standing by syncing this phone's records into the new account. */
export async function keepEarlierRecords() {
  await claimAccount(session.getState().account, signIn.ownerId);
  await remember({ standing: 'good' });
  syncNow();
}

export const syncNow = () => background.syncNow();

/** Asks for what other phones have done. A call that is under way is left to finish first. */
export const pullSoon = () => background.pullSoon();
