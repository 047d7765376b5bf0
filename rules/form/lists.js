// The form holds the lists 'surfaces' and 'extras', and a surface holds 'shapes'. Items are found by
// id. One that is removed waits in its holder's `removed` until Save, so that it can be put back.
import { MAX_EXTRAS, MAX_SHAPES, MAX_SURFACES } from '../limits.js';
import { refuseUnless } from '../refusal.js';

const ROOM = {
  surfaces: [MAX_SURFACES, `An estimate holds ${MAX_SURFACES} surfaces at most.`],
  extras: [MAX_EXTRAS, `An estimate holds ${MAX_EXTRAS} extras at most.`],
  shapes: [MAX_SHAPES, `A surface holds ${MAX_SHAPES} shapes at most. Use Quantity for repeats.`],
};

export const withFields = (holder, fields) => ({ ...holder, ...fields });

export const findItem = (holder, list, id) => holder[list].find((item) => item.id === id);

export const changeItem = (holder, list, id, change, ...args) => ({
  ...holder,
  [list]: holder[list].map((item) => (item.id === id ? change(item, ...args) : item)),
});

export function insertItem(holder, list, item, index = holder[list].length) {
  const items = holder[list];
  const [most, message] = ROOM[list];
  refuseUnless(items.length < most, message);
  return { ...holder, [list]: [...items.slice(0, index), item, ...items.slice(index)] };
}

/** A list as it is drawn: each id, and in its old place each removal, as `{ item, index }`. */
export function rowsOf(ids, removed, list) {
  const rows = [...ids];
  const waiting = removed.filter((each) => each.list === list && !ids.includes(each.item.id));
  for (const each of waiting.sort((a, b) => a.index - b.index)) rows.splice(each.index, 0, each);
  return rows;
}

const rowsIn = (holder, list) =>
  rowsOf(
    holder[list].map(({ id }) => id),
    holder.removed,
    list,
  );

const otherRemovals = ({ removed }, id) => removed.filter(({ item }) => item.id !== id);

export function removeItem(holder, list, id) {
  const item = findItem(holder, list, id);
  if (!item) return holder;
  return {
    ...holder,
    [list]: holder[list].filter((each) => each !== item),
    removed: [
      ...otherRemovals(holder, id),
      { list, item, index: rowsIn(holder, list).indexOf(id) },
    ],
  };
}

export function putBackItem(holder, list, item) {
  const index = rowsIn(holder, list)
    .filter((row) => !row.item || row.item.id === item.id)
    .findIndex((row) => row.item);
  if (index < 0) return holder;
  return insertItem({ ...holder, removed: otherRemovals(holder, item.id) }, list, item, index);
}
