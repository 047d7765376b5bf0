// The lists of an estimate, whose items are found by id and never by position.
import { MAX_EXTRAS, MAX_SHAPES, MAX_SURFACES } from '../limits.js';
import { refuseUnless } from '../refusal.js';

const ROOM = {
  surfaces: [MAX_SURFACES, `An estimate holds ${MAX_SURFACES} surfaces at most.`],
  extras: [MAX_EXTRAS, `An estimate holds ${MAX_EXTRAS} extras at most.`],
  shapes: [MAX_SHAPES, `A surface holds ${MAX_SHAPES} shapes at most. Use Quantity for repeats.`],
};

export const findItem = (holder, list, id) => holder[list].find((item) => item.id === id);

export const withFields = (item, fields) => ({ ...item, ...fields });

export const changeItem = (holder, list, id, change, ...args) => ({
  ...holder,
  [list]: holder[list].map((item) => (item.id === id ? change(item, ...args) : item)),
});

export function insertItem(holder, list, item, index = holder[list].length) {
  const items = holder[list];
  if (findItem(holder, list, item.id)) return holder;
  const [most, message] = ROOM[list];
  refuseUnless(items.length < most, message);
  return { ...holder, [list]: [...items.slice(0, index), item, ...items.slice(index)] };
}

export const removeItem = (holder, list, id) => ({
  ...holder,
  [list]: holder[list].filter((item) => item.id !== id),
});
