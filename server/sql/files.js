export function fileQueries(db) {
  const find = db.prepare('SELECT type, bytes FROM file WHERE ownerId = ? AND id = ?');
  const put = db.prepare('REPLACE INTO file VALUES (?, ?, ?, ?)');
  const remove = db.prepare('DELETE FROM file WHERE ownerId = ? AND id = ?');

  return {
    find: (ownerId, id) => find.get(ownerId, id),
    put: (ownerId, id, type, bytes) => put.run(ownerId, id, type, bytes),
    remove: (ownerId, id) => remove.run(ownerId, id),
  };
}
