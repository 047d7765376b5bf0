export function codeQueries(db) {
  const find = db.prepare('SELECT * FROM code WHERE email = ?');
  const put = db.prepare(
    'REPLACE INTO code (email, salt, hash, issuedAt) VALUES (@email, @salt, @hash, @issuedAt)',
  );
  const drop = db.prepare('DELETE FROM code WHERE email = ?');
  const countTry = db.prepare('UPDATE code SET tries = tries + 1 WHERE email = ?');
  const addAttempt = db.prepare('INSERT INTO attempt VALUES (?, ?, ?)');
  const countAttempts = db
    .prepare('SELECT count(*) FROM attempt WHERE quota = ? AND subject = ? AND madeAt > ?')
    .pluck();
  const dropLastAttempt = db.prepare(
    'DELETE FROM attempt WHERE rowid = (SELECT max(rowid) FROM attempt WHERE quota = ? AND subject = ?)',
  );
  const pruneCodes = db.prepare('DELETE FROM code WHERE issuedAt < ?');
  const pruneAttempts = db.prepare('DELETE FROM attempt WHERE madeAt < ?');

  return {
    find: (email) => find.get(email),
    put: (code) => put.run(code),
    drop: (email) => drop.run(email),
    countTry: (email) => countTry.run(email),
    addAttempt: (quota, subject, madeAt) => addAttempt.run(quota, subject, madeAt),
    countAttempts: (quota, subject, since) => countAttempts.get(quota, subject, since),
    dropLastAttempt: (quota, subject) => dropLastAttempt.run(quota, subject),
    prune(before) {
      pruneCodes.run(before);
      pruneAttempts.run(before);
    },
  };
}
