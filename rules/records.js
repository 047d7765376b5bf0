// What each synced record may hold. The phone checks before it stores, the server before it accepts.
// Unknown fields pass, so that an older phone or server never strips what a newer one wrote.
import * as z from 'zod/mini';
import {
  limitProblem,
  MAX_CREW_ON_JOB,
  MAX_PAYLOAD_CHARS,
  MAX_SHAPES,
  RATE_LIMIT,
  TEXT_LIMITS,
} from './limits.js';
import {
  COMPLEXITIES,
  CONDITIONS,
  JOB_TYPES,
  LOCATION_MODES,
  PAYMENT_METHODS,
  PHOTO_PHASES,
} from './trade.js';

export const ID_PATTERN = /^[\w-]{1,80}$/;

// "Lead paint" and "Venmo" name the same choices as lead_paint and venmo.
const toKey = (choice) =>
  typeof choice === 'string'
    ? choice.replace(/([a-z])[ -]?([A-Z])|[ -]/g, '$1_$2').toLowerCase()
    : choice;

const id = z.string().check(z.regex(ID_PATTERN));
const day = z.iso.date();
const instant = z.iso.datetime({ offset: true });
const amount = z.number().check(z.gte(0));
const exactly = (labels) => z.enum(Object.keys(labels));
const oneOf = (labels) => z.pipe(z.transform(toKey), exactly(labels));
const orElse = (schema, fallback) => z._default(schema, fallback);
const orNull = (schema) => orElse(z.nullable(schema), null);
const text = (limit) => z.string().check(z.maxLength(TEXT_LIMITS[limit]));
const name = text('name').check(z.regex(/\S/, 'must not be blank'));
const note = (limit) => orNull(text(limit));
const degrees = (max) => orNull(z.number().check(z.gte(-max), z.lte(max)));
const limited = (key) =>
  z.number().check(
    z.refine((value) => !limitProblem(key, value), {
      error: ({ input }) => limitProblem(key, input),
    }),
  );

const parties = {
  business: z.looseObject({
    name,
    email: note('address'),
    phone: note('phone'),
    address: note('address'),
    terms: note('page'),
    logoId: orNull(id),
  }),
  customer: z.looseObject({ name, email: note('address'), phone: note('phone') }),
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
const shape = z.looseObject({
  kind: z.enum(['wall', 'tank', 'pipe', 'boat']),
  sizes: z.record(z.string(), text('number')),
  ends: z.literal([0, 1, 2]),
  takeAway: z.boolean(),
});

const version = z.looseObject({
  updatedAt: instant,
  deleted: z.boolean(),
  payload: z.looseObject({}),
});

export const SCHEMAS = {
  business: z.looseObject({
    name,
    logoId: orNull(id),
    phone: note('phone'),
    address: note('address'),
    terms: note('page'),
    laborRate: limited('laborRate'),
    travelFee: limited('travelFee'),
    markupPct: limited('markupPct'),
    taxPct: limited('taxPct'),
    currency: orElse(z.literal('USD'), 'USD'),
    locationMode: orElse(oneOf(LOCATION_MODES), 'address'),
  }),
  mediaType: z.looseObject({
    name,
    pricePerLb: limited('pricePerLb'),
    sortOrder: orElse(z.int(), 0),
  }),
  rateTable: z.looseObject({ kind: exactly(RATE_LIMIT), key: name, value: z.number() }).check(
    z.refine(({ kind, value }) => !limitProblem(RATE_LIMIT[kind], value), {
      path: ['value'],
      error: ({ input }) => limitProblem(RATE_LIMIT[input.kind], input.value),
    }),
  ),
  preset: z.looseObject({
    jobType: oneOf(JOB_TYPES),
    mediaTypeId: id,
    condition: oneOf(CONDITIONS),
    complexity: oneOf(COMPLEXITIES),
  }),
  customer: z.looseObject({
    name,
    email: note('address'),
    phone: note('phone'),
    notes: note('page'),
  }),
  crew: z.looseObject({ name, phone: note('phone'), active: orElse(z.boolean(), true) }),
  job: z.looseObject({
    ...work,
    customerId: id,
    lat: degrees(90),
    lon: degrees(180),
    outdoor: orElse(z.boolean(), true),
    condition: oneOf(CONDITIONS),
    complexity: oneOf(COMPLEXITIES),
    shapes: orElse(z.array(shape).check(z.maxLength(MAX_SHAPES)), []),
    pricePerLb: limited('pricePerLb'),
    consumptionRate: limited('consumptionRate'),
    productionRate: limited('productionRate'),
    laborRate: limited('laborRate'),
    travelFee: limited('travelFee'),
    markupPct: limited('markupPct'),
    adjustedRates: orElse(z.array(id), []),
    mediaLb: amount,
    laborHours: amount,
    subtotal: amount,
    markupAmt: amount,
    total: amount,
    estimateStatus: z.enum(['draft', 'sent', 'accepted', 'declined']),
    jobStatus: orElse(z.enum(['none', 'scheduled', 'in_progress', 'completed']), 'none'),
    revision: orElse(z.int().check(z.gte(1)), 1),
    createdAt: orNull(instant),
    sentDate: orNull(day),
    sentAs: orNull(z.looseObject(parties)),
    scheduledDate: orNull(day),
    completedDate: orNull(day),
    crewIds: orElse(z.array(id).check(z.maxLength(MAX_CREW_ON_JOB)), []),
    notes: note('page'),
  }),
  timeEntry: z.looseObject({ jobId: id, crewId: orNull(id), start: instant, end: orNull(instant) }),
  photo: z.looseObject({ jobId: id, phase: oneOf(PHOTO_PHASES), takenAt: instant }),
  invoice: z.looseObject({
    jobId: id,
    issueDate: day,
    dueDate: day,
    total: amount,
    status: z.enum(['unpaid', 'paid']),
    paidDate: orNull(day),
    method: orNull(oneOf(PAYMENT_METHODS)),
    issuedAs: orNull(z.looseObject({ ...parties, work: z.looseObject(work) })),
  }),
  conflict: z.looseObject({
    entity: id,
    recordId: id,
    loggedAt: instant,
    lost: version,
    kept: version,
  }),
};

export const NUMBERED_ENTITIES = ['job', 'invoice'];

const change = z.object({
  entity: exactly(SCHEMAS),
  id,
  changeId: id,
  baseChangeId: z.nullish(id),
  updatedAt: instant,
  deleted: z.optional(z.boolean()),
  number: z.nullish(z.int().check(z.gte(1), z.lte(1e9))),
});

function firstProblem(schema, value) {
  const issue = schema.safeParse(value, { error: describeIssue }).error?.issues[0];
  return issue ? `${issue.path.join('.') || 'record'}: ${issue.message}` : null;
}

function describeIssue(issue) {
  if (issue.input === undefined) return 'is missing';
  if (issue.code === 'invalid_type') return `must be of type ${issue.expected}`;
  if (issue.code === 'invalid_value') return `must be one of ${issue.values.join(', ')}`;
  if (issue.code === 'too_big') return `is over the limit of ${issue.maximum}`;
  if (issue.code === 'too_small') return `is under the limit of ${issue.minimum}`;
  return 'is not in the right form';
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
export const readPayload = (entity, payload) => SCHEMAS[entity]?.safeParse(payload).data;
