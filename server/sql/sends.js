export function sendQueries(db) {
  const find = db.prepare('SELECT outcome, tries FROM send WHERE ownerId = ? AND sendId = ?');
  const put = db.prepare(`
    INSERT INTO send (ownerId, sendId, sentAt, outcome, tries)
    VALUES (@ownerId, @sendId, @at, @outcome, @tries)
    ON CONFLICT DO UPDATE SET sentAt = @at, outcome = @outcome, tries = tries + @tries`);
  const addTry = db.prepare('INSERT INTO sendTry VALUES (@sender, @at)');
  const countTries = db
    .prepare('SELECT count(*) FROM sendTry WHERE sender = ? AND triedAt > ?')
    .pluck();
  const pruneTries = db.prepare('DELETE FROM sendTry WHERE triedAt <= ?');

  return {
    find: (ownerId, sendId) => find.get(ownerId, sendId),
    begin: db.transaction((send) => {
      put.run({ ...send, outcome: 'unknown', tries: 1 });
      addTry.run(send);
    }),
    end: (send, outcome) => put.run({ ...send, outcome, tries: 0 }),
    triesSince: (sender, since) => countTries.get(sender, since),
    pruneTries: (before) => pruneTries.run(before),
  };
}
