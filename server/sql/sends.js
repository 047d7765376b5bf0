export function sendQueries(db) {
  const find = db.prepare('SELECT delivered FROM send WHERE ownerId = ? AND sendId = ?');
  const spend = db.prepare('INSERT INTO send VALUES (@ownerId, @sendId, @delivered, @sentAt)');
  const countSince = db
    .prepare('SELECT count(*) FROM send WHERE ownerId = ? AND sentAt > ?')
    .pluck();

  return {
    find(ownerId, sendId) {
      const row = find.get(ownerId, sendId);
      return row && { delivered: row.delivered === 1 };
    },
    spend: (send) => spend.run({ ...send, delivered: Number(send.delivered) }),
    countSince: (ownerId, since) => countSince.get(ownerId, since),
  };
}
