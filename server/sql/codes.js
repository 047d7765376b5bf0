export function codeQueries(db) {
  const allFor = db.prepare('SELECT * FROM code WHERE email = ?');
  const put = db.prepare(`
    REPLACE INTO code (email, network, salt, hash, issuedAt)
    VALUES (@email, @network, @salt, @hash, @issuedAt)`);
  const drop = db.prepare('DELETE FROM code WHERE email = @email AND network = @network');
  const countTry = db.prepare(
    'UPDATE code SET tries = tries + 1 WHERE email = @email AND network = @network',
  );
  const addAttempt = db.prepare('INSERT INTO attempt VALUES (?, @email, @network, ?)');
  const counter = (where) =>
    db.prepare(`SELECT count(*) FROM attempt WHERE kind = ? AND ${where} AND madeAt > ?`).pluck();
  const counters = {
    email: counter('email = @email'),
    network: counter('network = @network'),
    caller: counter('email = @email AND network = @network'),
  };
  const deleteLastAttempt = db.prepare(`
    UPDATE attempt SET email = NULL WHERE rowid =
      (SELECT max(rowid) FROM attempt WHERE kind = ? AND email = @email AND network = @network)`);
  const pruneCodes = db.prepare('DELETE FROM code WHERE issuedAt < ?');
  const pruneAttempts = db.prepare('DELETE FROM attempt WHERE madeAt < ?');

  return {
    allFor: (email) => allFor.all(email),
    put: (code) => put.run(code),
    drop: (caller) => drop.run(caller),
    countTry: (caller) => countTry.run(caller),
    addAttempt: (kind, caller, madeAt) => addAttempt.run(kind, caller, madeAt),
    /** `per` is 'email', 'network', or 'caller' for the two together. */
    countAttempts: (kind, per, caller, since) => counters[per].get(kind, caller, since),
    /** It still counts against its network. */
    deleteLastAttempt: (kind, caller) => deleteLastAttempt.run(kind, caller),
    prune(before) {
      pruneCodes.run(before);
      pruneAttempts.run(before);
    },
  };
}
