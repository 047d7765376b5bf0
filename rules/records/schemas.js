// What each synced record may hold. The phone checks before it stores, the server before it accepts.
// Unknown fields pass, so that an older phone or server never strips what a newer one wrote.
import * as v from 'valibot';
import { RATES } from '../pricing/priceJob.js';
import {
  limitProblem,
  MAX_CREW_ON_JOB,
  MAX_PAYLOAD_CHARS,
  MAX_SHAPES,
  RATE_LIMIT,
  TEXT_LIMITS,
} from '../limits.js';
import { SHAPES } from '../pricing/measure.js';
import {
  COMPLEXITIES,
  CONDITIONS,
  JOB_TYPES,
  LOCATION_MODES,
  PAYMENT_METHODS,
  PHOTO_PHASES,
} from '../trade.js';

export const ID_PATTERN = /^[\w-]{1,80}$/;

// "Lead paint" and "Venmo" name the same choices as lead_paint and venmo.
const toKey = (choice) => choice.replace(/([a-z])[ -]?([A-Z])|[ -]/g, '$1_$2').toLowerCase();

// The pattern alone would let February 31 through.
const isRealDay = (iso) => new Date(iso.slice(0, 10)).toJSON()?.startsWith(iso.slice(0, 10));

const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const counting = v.pipe(between(1, 1e9), v.integer());
const id = v.pipe(v.string(), v.regex(ID_PATTERN));
const day = v.pipe(v.string(), v.isoDate(), v.check(isRealDay));
const instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((iso) => isRealDay(iso) && !Number.isNaN(Date.parse(iso))),
);
const amount = between(0, Number.MAX_SAFE_INTEGER);
const exactly = (labels) => v.picklist(Object.keys(labels));
const oneOf = (labels) => v.pipe(v.string(), v.transform(toKey), exactly(labels));
const orElse = (schema, fallback) => v.optional(schema, fallback);
const orNull = (schema) => v.nullish(schema, null);
const listOf = (schema, most) => orElse(v.pipe(v.array(schema), v.maxLength(most)), () => []);
const text = (limit) => v.pipe(v.string(), v.maxLength(TEXT_LIMITS[limit]));
const name = v.pipe(text('name'), v.regex(/\S/, 'must not be blank'));
const note = (limit) => orNull(text(limit));
const degrees = (max) => orNull(between(-max, max));
const allowedBy = (problemWith) =>
  v.check(
    (input) => !problemWith(input),
    ({ input }) => problemWith(input),
  );
const limited = (key) =>
  v.pipe(
    v.number(),
    allowedBy((value) => limitProblem(key, value)),
  );

const parties = {
  business: v.looseObject({
    name,
    email: note('address'),
    phone: note('phone'),
    address: note('address'),
    terms: note('page'),
    logoId: orNull(id),
  }),
  customer: v.looseObject({ name, email: note('address'), phone: note('phone') }),
};

const work = {
  jobType: oneOf(JOB_TYPES),
  mediaTypeId: id,
  areaSqft: limited('areaSqft'),
  siteAddress: note('address'),
  description: note('paragraph'),
  taxPct: limited('taxPct'),
  taxAmt: amount,
};

// Sizes stay as typed, so that a half-measured shape is kept too.
const shape = v.looseObject({
  kind: exactly(SHAPES),
  sizes: v.record(v.string(), text('number')),
  ends: v.picklist([0, 1, 2]),
  takeAway: v.boolean(),
});

const version = v.looseObject({
  updatedAt: instant,
  deleted: v.boolean(),
  payload: v.looseObject({}),
});

const SCHEMAS = {
  business: v.looseObject({
    name,
    logoId: orNull(id),
    phone: note('phone'),
    address: note('address'),
    terms: note('page'),
    laborRate: limited('laborRate'),
    travelFee: limited('travelFee'),
    markupPct: limited('markupPct'),
    taxPct: limited('taxPct'),
    currency: orElse(v.literal('USD'), 'USD'),
    locationMode: orElse(oneOf(LOCATION_MODES), 'address'),
  }),
  mediaType: v.looseObject({
    name,
    pricePerLb: limited('pricePerLb'),
    sortOrder: orElse(v.number(), 0),
  }),
  rateTable: v.pipe(
    v.looseObject({ kind: exactly(RATE_LIMIT), key: name, value: v.number() }),
    v.forward(
      allowedBy(({ kind, value }) => limitProblem(RATE_LIMIT[kind], value)),
      ['value'],
    ),
  ),
  preset: v.looseObject({
    jobType: oneOf(JOB_TYPES),
    mediaTypeId: id,
    condition: oneOf(CONDITIONS),
    complexity: oneOf(COMPLEXITIES),
  }),
  customer: v.looseObject({
    name,
    email: note('address'),
    phone: note('phone'),
    notes: note('page'),
  }),
  crew: v.looseObject({ name, phone: note('phone'), active: orElse(v.boolean(), true) }),
  job: v.looseObject({
    ...work,
    customerId: id,
    lat: degrees(90),
    lon: degrees(180),
    outdoor: orElse(v.boolean(), true),
    condition: oneOf(CONDITIONS),
    complexity: oneOf(COMPLEXITIES),
    shapes: listOf(shape, MAX_SHAPES),
    pricePerLb: limited('pricePerLb'),
    consumptionRate: limited('consumptionRate'),
    productionRate: limited('productionRate'),
    laborRate: limited('laborRate'),
    travelFee: limited('travelFee'),
    markupPct: limited('markupPct'),
    adjustedRates: listOf(id, RATES.length),
    mediaLb: amount,
    laborHours: amount,
    subtotal: amount,
    markupAmt: amount,
    total: amount,
    estimateStatus: v.picklist(['draft', 'sent', 'accepted', 'declined']),
    jobStatus: orElse(v.picklist(['none', 'scheduled', 'in_progress', 'completed']), 'none'),
    revision: orElse(counting, 1),
    createdAt: orNull(instant),
    sentDate: orNull(day),
    sentAs: orNull(v.looseObject(parties)),
    scheduledDate: orNull(day),
    completedDate: orNull(day),
    crewIds: listOf(id, MAX_CREW_ON_JOB),
    notes: note('page'),
  }),
  timeEntry: v.looseObject({ jobId: id, crewId: orNull(id), start: instant, end: orNull(instant) }),
  photo: v.looseObject({ jobId: id, phase: oneOf(PHOTO_PHASES), takenAt: instant }),
  invoice: v.looseObject({
    jobId: id,
    issueDate: day,
    dueDate: day,
    total: amount,
    status: v.picklist(['unpaid', 'paid']),
    paidDate: orNull(day),
    method: orNull(oneOf(PAYMENT_METHODS)),
    issuedAs: orNull(v.looseObject({ ...parties, work: v.looseObject(work) })),
  }),
  conflict: v.looseObject({
    entity: id,
    recordId: id,
    loggedAt: instant,
    lost: version,
    kept: version,
  }),
};

export const NUMBERED_ENTITIES = ['job', 'invoice'];

const change = v.object({
  entity: exactly(SCHEMAS),
  id,
  changeId: id,
  baseChangeId: v.nullish(id),
  updatedAt: instant,
  deleted: v.optional(v.boolean()),
  number: v.nullish(counting),
});

function describeIssue({ input, kind, type, expected, requirement }) {
  if (input === undefined) return 'is missing';
  if (kind === 'schema') return `must be ${expected}`;
  if (type.startsWith('max_')) return `is over the limit of ${requirement}`;
  if (type.startsWith('min_')) return `is under the limit of ${requirement}`;
  return 'is not in the right form';
}

const check = (schema, value) =>
  v.safeParse(schema, value, { abortEarly: true, message: describeIssue });

function firstProblem(schema, value) {
  const issue = check(schema, value).issues?.[0];
  return issue ? `${v.getDotPath(issue) ?? 'record'}: ${issue.message}` : null;
}

/** Why this payload cannot be stored, or null. */
export function payloadProblem(entity, payload) {
  // A conflict holds two whole payloads.
  const limit = MAX_PAYLOAD_CHARS * (entity === 'conflict' ? 3 : 1);
  if (JSON.stringify(payload ?? null).length > limit) return `record: is over ${limit} characters`;
  return firstProblem(SCHEMAS[entity], payload);
}

/** Why one entry of a sync call's `changes` is refused, or null. */
export const changeProblem = (entry) =>
  firstProblem(change, entry) ?? payloadProblem(entry.entity, entry.payload);

/** The payload with missing fields at their defaults, or undefined if this release cannot read it. */
export function readPayload(entity, payload) {
  const read = SCHEMAS[entity] && check(SCHEMAS[entity], payload);
  return read?.success ? read.output : undefined;
}
