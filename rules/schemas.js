// The pieces that each kind of record builds its schema from.
import * as v from 'valibot';
import { DEPOSIT_LIMIT, limitProblem, TEXT_LIMITS } from './limits.js';

export const ID_PATTERN = /^[\w-]{1,80}$/;

// "Lead paint" and "Venmo" name the same choices as lead_paint and venmo.
const toKey = (choice) => choice.replace(/([a-z])[ -]?([A-Z])|[ -]/g, '$1_$2').toLowerCase();

// The pattern alone would let February 31 through. Making a Date is slow, and every month has 28 days.
const isRealDay = (iso) =>
  iso.slice(8, 10) <= '28' || new Date(iso.slice(0, 10)).toJSON()?.startsWith(iso.slice(0, 10));

/** A check whose message is whatever `problemWith` says is wrong. */
const allowedBy = (problemWith) =>
  v.check(
    (input) => !problemWith(input),
    ({ input }) => problemWith(input),
  );

export const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const counting = v.pipe(between(1, 1e9), v.integer());
export const amount = between(0, Number.MAX_SAFE_INTEGER);
export const signedAmount = between(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
export const limited = (key) =>
  v.pipe(
    v.number(),
    allowedBy((value) => limitProblem(key, value)),
  );

// Records are looked up by id in plain objects, where "constructor" would find something else.
export const id = v.pipe(
  v.string(),
  v.regex(ID_PATTERN),
  v.check((text) => !(text in Object.prototype), 'is a reserved word'),
);

export const day = v.pipe(v.string(), v.isoDate(), v.check(isRealDay));
export const instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((iso) => isRealDay(iso) && !Number.isNaN(Date.parse(iso))),
);

export const exactly = (labels) => v.picklist(Object.keys(labels));
export const oneOf = (labels) =>
  v.pipe(
    v.string(),
    v.transform((choice) => (Object.hasOwn(labels, choice) ? choice : toKey(choice))),
    exactly(labels),
  );

export const orElse = (schema, fallback) => v.optional(schema, fallback);
export const orNull = (schema) => v.nullish(schema, null);
export const flag = (fallback) => orElse(v.boolean(), fallback);
export const upTo = (most, schema) => v.pipe(v.array(schema), v.maxLength(most));
export const listOf = (schema, most) => orElse(upTo(most, schema), () => []);

export const text = (limit) => v.pipe(v.string(), v.maxLength(TEXT_LIMITS[limit]));
export const name = v.pipe(text('name'), v.regex(/\S/, 'must not be blank'));
export const optionalText = (limit) => orNull(text(limit));

export const deposit = v.pipe(
  v.looseObject({ by: exactly(DEPOSIT_LIMIT), value: v.number() }),
  allowedBy(({ by, value }) => limitProblem(DEPOSIT_LIMIT[by], value)),
);
