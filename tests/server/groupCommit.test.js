import Database from 'better-sqlite3';
import { groupCommit } from '../../server/sql/groupCommit.js';

function addingTo(constraint) {
  const db = new Database(':memory:');
  db.exec(`CREATE TABLE job (name TEXT UNIQUE ${constraint})`);
  const add = groupCommit(db, (...names) => {
    for (const name of names) db.prepare('INSERT INTO job VALUES (?)').run(name);
  });
  return async (...calls) => {
    const outcomes = await Promise.allSettled(calls.map((names) => add(...names)));
    return [outcomes.map(({ status }) => status), db.prepare('SELECT name FROM job').pluck().all()];
  };
}

test('a call that fails is undone whole, and the others of its commit stand', async () => {
  expect(await addingTo('')(['hull'], ['tank', 'hull'], ['gate'])).toEqual([
    ['fulfilled', 'rejected', 'fulfilled'],
    ['hull', 'gate'],
  ]);
});

test('no call is told that it was stored when a later one rolls everything back', async () => {
  expect(await addingTo('ON CONFLICT ROLLBACK')(['hull'], ['hull'], ['gate'])).toEqual([
    ['rejected', 'rejected', 'rejected'],
    [],
  ]);
});
