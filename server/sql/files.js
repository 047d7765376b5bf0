export function fileQueries(db) {
  const find = db.prepare('SELECT type, bytes FROM file WHERE ownerId = ? AND id = ?');
  const add = db.prepare('INSERT INTO file VALUES (?, ?, ?, ?)');
  const remove = db.prepare('DELETE FROM file WHERE ownerId = ? AND id = ?');

  return {
    find: (ownerId, id) => find.get(ownerId, id),
    // REPLACE would skip the trigger that takes the old file off the account's total.
    put: db.transaction((ownerId, id, type, bytes) => {
      remove.run(ownerId, id);
      add.run(ownerId, id, type, bytes);
    }),
    remove: (ownerId, id) => remove.run(ownerId, id),
  };
}
