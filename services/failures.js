// What the owner is told about a call or a transfer that failed.
import { addressProblem } from '../api/addressProblem';
import { isOffline, reasonOf, statusOf } from '../api/http';
import { FULL_DISK, isDiskFull } from '../rules/fullDisk';
import { Refusal } from '../rules/refusal';

/** The cause, when it is one that waiting will not cure. Otherwise null. */
export function lastingCauseOf(error) {
  if (statusOf(error) === 507) return reasonOf(error) ?? 'The server has no room left.';
  if (isDiskFull(error)) return FULL_DISK;
  return error.response ? null : addressProblem();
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
