// One account's database. Every query in this folder takes `sql` first, and is run through
// `read`, `write` or `watch`.
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { refreshLists } from './lists';
import { migrate } from './migrations';

export async function openDatabase(name, { now = () => Date.now() } = {}) {
  const sqlite = await openDatabaseAsync(name);
  // Large pages and a 32 MB cache, since each trip to the disk costs more than the bytes it moves.
  await sqlite.execAsync(`PRAGMA page_size = 32768; PRAGMA journal_mode = WAL;
    PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY`);
  // What is erased leaves no copy in the file's freed pages.
  await sqlite.execAsync('PRAGMA secure_delete = ON');
  await migrate(sqlite);

  const listeners = new Set();
  const changed = new Set();
  let tail = Promise.resolve();

  const sql = {
    all: (source, ...params) => sqlite.getAllAsync(source, params),
    first: (source, ...params) => sqlite.getFirstAsync(source, params),
    exec: (source) => sqlite.execAsync(source),
    run: (source, ...params) => sqlite.runAsync(source, params),
    /** Names a topic to tell listeners of, once this write has committed. */
    announce: (topic) => changed.add(topic),
    now,
    timestamp: () => new Date(now()).toISOString(),
    newId: randomUUID,
  };

  // expo-sqlite's transactions must not overlap, and a read must not see half of one.
  function inTurn(work) {
    const result = tail.then(work);
    tail = result.catch(() => {});
    return result;
  }

  const read = (query, ...args) => inTurn(() => query(sql, ...args));

  const write = (change, ...args) =>
    inTurn(async () => {
      let result;
      changed.clear();
      await sqlite.withTransactionAsync(async () => {
        result = await change(sql, ...args);
      });
      for (const { topics, listener } of [...listeners]) {
        if (topics.some((topic) => changed.has(topic))) listener();
      }
      return result;
    });

  function subscribe(topics, listener) {
    const entry = { topics, listener };
    listeners.add(entry);
    return () => listeners.delete(entry);
  }

  /** Gives `onResult` the query's answer now, and again after each write to one of the topics. */
  function watch(topics, query, args, onResult) {
    let stopped = false;
    let waiting = false;
    function refresh() {
      if (waiting) return;
      waiting = true;
      inTurn(async () => {
        waiting = false;
        const result = stopped || (await query(sql, ...args));
        if (!stopped) onResult(result);
      }).catch((error) => console.error(error));
    }
    const unsubscribe = subscribe(topics, refresh);
    refresh();
    return () => {
      stopped = true;
      unsubscribe();
    };
  }

  function close() {
    listeners.clear();
    return inTurn(() => sqlite.closeAsync());
  }

  await write(refreshLists);

  return {
    read,
    write,
    watch,
    subscribe,
    close,
    erase: () => close().then(() => deleteDatabaseAsync(name)),
  };
}
