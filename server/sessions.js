import { randomUUID } from 'node:crypto';
import { accountGone, demand } from './errors.js';
import { hashOf, newSecret } from './secrets.js';

const SESSION_MS = 3_600_000;
const REFRESH_IDLE_MS = 180 * 86_400_000;

/** Tokens are random, and only their hashes are stored. */
export function createSessions({ accounts, transaction }, now) {
  function issue(kind, deviceId, lifeMs) {
    const token = newSecret();
    accounts.addToken({ hash: hashOf(token), kind, deviceId, expiresAt: now() + lifeMs });
    return token;
  }

  function holderOf(kind, token) {
    const hash = hashOf(token);
    const device = accounts.deviceByToken(hash, kind, now());
    if (!device && accounts.isGone(hash)) throw accountGone();
    demand(device, 401, 'Sign in again.');
    return device;
  }

  return {
    open: transaction(({ email, network }) => {
      const ownerId = accounts.ownerIdOf(email);
      const deviceId = randomUUID();
      accounts.addDevice(deviceId, ownerId);
      accounts.addNetwork(ownerId, network);
      return {
        token: issue('session', deviceId, SESSION_MS),
        refreshToken: issue('refresh', deviceId, REFRESH_IDLE_MS),
        ownerId,
      };
    }),

    // The refresh token does not rotate: a lost reply would sign the owner out in the field.
    renew: transaction((refreshToken) => {
      const { deviceId } = holderOf('refresh', refreshToken);
      accounts.extendToken(hashOf(refreshToken), now() + REFRESH_IDLE_MS);
      accounts.dropExpiredTokens(deviceId, now());
      return { token: issue('session', deviceId, SESSION_MS) };
    }),

    close: (refreshToken) => accounts.dropDeviceByToken(hashOf(refreshToken)),

    /** `{ deviceId, ownerId, email }` for an Authorization header. */
    deviceOf: (header = '') => holderOf('session', header.replace(/^bearer +/i, '')),
  };
}
