// The code that was last asked for. It is stored, since a phone often closes the app while the
// owner is reading the email.
import { postCode } from '../api/auth';
import { CODE_MINUTES } from '../rules/signIn';
import { readStored, writeStored } from './device/storage';
import { refuseFailedCall } from './failures';

const STORAGE_KEY = 'signInCode';

let asked = null;

function note(request) {
  asked = request;
  return writeStored(STORAGE_KEY, request);
}

export async function recallCode() {
  asked = await readStored(STORAGE_KEY);
}

export const forgetCode = () => note(null);

/** `{ email, printed }` while a code can still work, or null. */
export const awaitedCode = () =>
  asked && Math.abs(Date.now() - asked.askedAt) < CODE_MINUTES * 60_000 ? asked : null;

export async function requestCode(email) {
  const earlier = asked;
  // The email may arrive even if the server's answer does not.
  await note({ email, askedAt: Date.now() });
  try {
    await note({ email, askedAt: Date.now(), ...(await postCode(email)) });
  } catch (error) {
    if (!error.cutShort) await note(earlier);
    refuseFailedCall(error);
  }
}
