import { hashOf } from '../secrets.js';

const NEW_ID = 'lower(hex(randomblob(16)))';

export const RENEW_EPOCHS = `UPDATE owner SET epoch = ${NEW_ID}`;

export function accountQueries(db) {
  const addOwner = db.prepare(
    `INSERT INTO owner (id, email, epoch) VALUES (${NEW_ID}, ?, ${NEW_ID}) ON CONFLICT DO NOTHING`,
  );
  const ownerIdByEmail = db.prepare('SELECT id FROM owner WHERE email = ?').pluck();
  const findOwner = db.prepare(
    'SELECT id, epoch, cursor, mark FROM owner WHERE id = ? AND NOT closed',
  );
  const storedBytes = db
    .prepare('SELECT storedBytes FROM owner WHERE id = ? AND NOT closed')
    .pluck();
  const anyOwner = db.prepare('SELECT 1 FROM owner WHERE NOT closed');
  const lastOwner = db.prepare('SELECT emailHash FROM lastOwner').pluck();
  const forgetLastOwner = db.prepare('DELETE FROM lastOwner');
  const addNetwork = db.prepare('INSERT INTO knownNetwork VALUES (?, ?) ON CONFLICT DO NOTHING');
  const knowsNetwork = db.prepare(
    'SELECT 1 FROM knownNetwork JOIN owner ON id = ownerId WHERE email = @email AND network = @network',
  );
  const saveProgress = db.prepare('UPDATE owner SET cursor = @cursor, mark = @mark WHERE id = @id');
  const newEpoch = db.prepare(`${RENEW_EPOCHS} WHERE id = ? RETURNING epoch`).pluck();
  const addDevice = db.prepare('INSERT INTO device (id, ownerId) VALUES (?, ?)');
  const addToken = db.prepare('INSERT INTO token VALUES (@hash, @kind, @deviceId, @expiresAt)');
  const extendToken = db.prepare('UPDATE token SET expiresAt = ? WHERE hash = ?');
  const dropExpired = db.prepare('DELETE FROM token WHERE deviceId = ? AND expiresAt <= ?');
  const dropDevice = db.prepare(
    'DELETE FROM device WHERE id = (SELECT deviceId FROM token WHERE hash = ?)',
  );
  const isGone = db.prepare('SELECT 1 FROM goneToken WHERE hash = ?');
  const deviceByToken = db.prepare(`
    SELECT deviceId, ownerId, email FROM token
    JOIN device ON device.id = deviceId JOIN owner ON owner.id = ownerId
    WHERE hash = ? AND kind = ? AND expiresAt > ?`);

  return {
    /** The first sign-in makes the account. */
    ownerIdOf(email) {
      addOwner.run(email);
      forgetLastOwner.run();
      return ownerIdByEmail.get(email);
    },
    /** A server whose only account was deleted still belongs to that email. */
    isUnclaimed: () => !anyOwner.get() && !lastOwner.get(),
    /** Whether this email has an account, or had the last one. */
    isOwner: (email) => lastOwner.get() === hashOf(email) || Boolean(ownerIdByEmail.get(email)),
    storedBytes: (id) => storedBytes.get(id),
    addNetwork: (ownerId, network) => addNetwork.run(ownerId, network),
    knowsNetwork: (caller) => Boolean(knowsNetwork.get(caller)),
    findOwner: (id) => findOwner.get(id),
    saveProgress: (owner) => saveProgress.run(owner),
    newEpoch: (id) => newEpoch.get(id),
    addDevice: (id, ownerId) => addDevice.run(id, ownerId),
    addToken: (token) => addToken.run(token),
    extendToken: (hash, expiresAt) => extendToken.run(expiresAt, hash),
    dropExpiredTokens: (deviceId, now) => dropExpired.run(deviceId, now),
    dropDeviceByToken: (hash) => dropDevice.run(hash),
    deviceByToken: (hash, kind, now) => deviceByToken.get(hash, kind, now),
    isGone: (hash) => Boolean(isGone.get(hash)),
  };
}
