/**
 * Wraps `work` so that the calls which arrive together share one commit, since the wait for the disk
 * is most of a small call's cost. Each is answered only after that commit, and fails by itself.
 */
export function groupCommit(db, work) {
  const runOne = db.transaction(work);
  let waiting = [];

  const runAll = db.transaction((calls) =>
    calls.map(({ args, resolve, reject }) => {
      try {
        const result = runOne(...args);
        return () => resolve(result);
      } catch (error) {
        // Some errors, such as a full disk, roll back the calls before this one too.
        if (!db.inTransaction) throw error;
        return () => reject(error);
      }
    }),
  );

  function commit() {
    const calls = waiting;
    waiting = [];
    try {
      for (const answer of runAll(calls)) answer();
    } catch (error) {
      for (const { reject } of calls) reject(error);
    }
  }

  return (...args) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ args, resolve, reject }) === 1) setImmediate(commit);
    });
}
