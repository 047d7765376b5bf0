// What each release stored must open whole in every later one. The files in tests/releases never change.
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { pick } from '../../rules/objects';
import { breakdownOf } from '../../rules/pricing/breakdown';
import { startClockedServer } from './clockedServer';
import { scratchFolder } from './folders';
import { newDevice } from './standIns/device';

export const storedSession = (format) =>
  readFileSync(`tests/releases/${format}/session.json`, 'utf8');

const PHONE_FILE = 'account-c8cd3c6427301eaf6665.db';

const ON_THE_WIRE = ['entity', 'id', 'changeId', 'baseChangeId', 'updatedAt', 'number', 'payload'];

/** Writes rows into a copy of a release's database, as that release would have. */
function writerOn(db) {
  function find(entity, id) {
    const row = db.prepare('SELECT * FROM record WHERE entity = ? AND id = ?').get(entity, id);
    return { ...pick(row, ON_THE_WIRE), deleted: !!row.deleted, payload: JSON.parse(row.payload) };
  }

  function set(entity, id, fields, columns = {}) {
    const values = {
      ...columns,
      payload: JSON.stringify({ ...find(entity, id).payload, ...fields }),
    };
    db.prepare(
      `UPDATE record SET ${Object.keys(values).map((column) => `${column} = @${column}`)}
       WHERE entity = ? AND id = ?`,
    ).run(entity, id, values);
    return find(entity, id);
  }

  function laterVersion(entity, id) {
    const { changeId, updatedAt } = find(entity, id);
    return {
      changeId: randomUUID(),
      baseChangeId: changeId,
      updatedAt: new Date(Date.parse(updatedAt) + 60_000).toISOString(),
    };
  }

  return {
    find,
    /** Changes the stored version in place, as if it had always held these fields. */
    set,
    /** On a phone, an edit that has yet to sync. */
    queue: (entity, id, fields, columns) =>
      set(entity, id, fields, {
        ...laterVersion(entity, id),
        syncState: 'pending',
        base: JSON.stringify(find(entity, id)),
        ...columns,
      }),
    /** On the server, an edit that the stored phone has yet to hear of. */
    receive(entity, id, fields) {
      const seq = db.prepare('UPDATE owner SET cursor = cursor + 1 RETURNING cursor').pluck().get();
      return set(entity, id, fields, { ...laterVersion(entity, id), seq, history: null });
    },
    keepDraft: (name, draft) =>
      db.prepare('REPLACE INTO memo VALUES (?, ?)').run(`draft:${name}`, JSON.stringify(draft)),
  };
}

function alterCopy(file, alter) {
  if (!alter) return;
  const db = new Database(file);
  alter(writerOn(db));
  db.close();
}

/** `alter` takes the copy further, before this release first opens it. */
export function installPhone(format, backendUrl, alter) {
  const device = newDevice(backendUrl);
  cpSync(`tests/releases/${format}/phone`, device.folder, { recursive: true });
  alterCopy(path.join(device.folder, PHONE_FILE), alter);
  device.storage.set('session', storedSession(format));
}

/** Its clock stands where the stored sign-in is still good. */
export async function startStoredServer(format, alter) {
  const DATA_DIR = scratchFolder();
  cpSync(`tests/releases/${format}/server`, DATA_DIR, { recursive: true });
  alterCopy(path.join(DATA_DIR, 'server.db'), alter);
  const server = await startClockedServer({ DATA_DIR });
  server.clock.now = Date.parse('2027-02-01');
  const { refreshToken } = JSON.parse(storedSession(format));
  const { token } = (await server.post('/auth/refresh', { refreshToken })).body;
  const sync = async (changes = []) =>
    (await server.post('/sync', { cursor: 0, changes }, { token })).body;
  return { ...server, token, sync };
}

/** Each line of a job's thread, as its label, amount and working. */
export const shownLines = (job) =>
  Object.values(breakdownOf(job)).map(({ label, amount, working }) => [label, amount, working]);
