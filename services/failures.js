// What the owner is told about a call or a transfer that failed.
import { addressProblem } from '../api/addressProblem';
import { isOffline, reasonOf, statusOf } from '../api/http';
import { FULL_DISK, isDiskFull } from '../rules/fullDisk';
import { Refusal } from '../rules/refusal';

/** The session deals with these, and says so itself. */
export const SIGN_IN_STATUSES = [401, 410];

/** The cause, when it is one that waiting will not cure. Otherwise null. */
export function lastingCauseOf(error) {
  if (statusOf(error) === 507) return reasonOf(error) ?? 'The server has no room left.';
  if (isDiskFull(error)) return FULL_DISK;
  return error.response ? null : addressProblem();
}

/** Why a picture was not taken. A proxy in front of the server may refuse one, and gives no words. */
export function uploadCauseOf(error) {
  const status = statusOf(error);
  if (!status || status === 507) return lastingCauseOf(error);
  if (SIGN_IN_STATUSES.includes(status)) return null;
  if (reasonOf(error)) return `A photo was refused. ${reasonOf(error)}`;
  return status === 413
    ? 'A photo is too large for the proxy in front of the server. Its upload limit must be 15 MB or more.'
    : `A photo was refused on its way to the server, with error ${status}.`;
}

export function troubleOf(error) {
  if (isOffline(error)) return 'offline';
  return error.response ? 'server' : 'phone';
}

/** For a call that the owner is waiting on. */
export function refuseFailedCall(error) {
  throw new Refusal(
    reasonOf(error) ??
      lastingCauseOf(error) ??
      'The server cannot be reached. Check your signal and try again.',
  );
}
