import * as v from 'valibot';
import { counting, id, instant, orElse, orNull } from '../../schemas.js';

const version = v.looseObject({
  updatedAt: instant,
  deleted: v.boolean(),
  payload: v.looseObject({}),
  number: orNull(counting),
});

/** An entry in the conflict log. Only the server writes one, and deleting it dismisses it. */
export const conflict = {
  schema: v.looseObject({
    entity: id,
    recordId: id,
    loggedAt: instant,
    reason: orElse(v.string(), 'later'),
    lost: version,
    kept: version,
  }),
  title: () => 'A log entry',
  labels: {},
};
