// The phone checks a record before it stores or shows it, and the server before it accepts it.
// Unknown fields pass, so that an older phone or server never strips what a newer one wrote.
import * as v from 'valibot';
import { MAX_PAYLOAD_CHARS, MAX_PAYLOAD_DEPTH } from '../limits.js';
import { counting, exactly, id as idSchema, instant } from '../schemas.js';
import { kindOf, KINDS } from './kinds/index.js';

const changeSchema = v.object({
  entity: exactly(KINDS),
  id: idSchema,
  changeId: idSchema,
  baseChangeId: v.nullish(idSchema, null),
  updatedAt: instant,
  writtenAt: v.nullish(v.record(v.string(), instant)),
  // Release 1.1 names no format, and nor does a caller that sends the spec's own fields.
  format: v.nullish(counting, 2),
  deleted: v.optional(v.boolean(), false),
  number: v.nullish(counting),
  resent: v.optional(v.boolean()),
  payload: v.custom((payload) => payload !== null && typeof payload === 'object', 'must be Object'),
});

function describeIssue({ input, kind, type, expected, requirement }) {
  if (input === undefined) return 'is missing';
  if (kind === 'schema') return `must be ${expected}`;
  if (type.startsWith('max_')) return `is over the limit of ${requirement}`;
  if (type.startsWith('min_')) return `is under the limit of ${requirement}`;
  return 'is not in the right form';
}

const PARSING = { abortEarly: true, message: describeIssue };

function parse(schema, value) {
  const { issues, output } = v.safeParse(schema, value, PARSING);
  return issues
    ? { problem: `${v.getDotPath(issues[0]) ?? 'record'}: ${issues[0].message}` }
    : { fields: output };
}

export function parsePayload({ entity, id, payload }) {
  const kind = kindOf(entity);
  if (!kind || id in Object.prototype) return { problem: 'record: is not a known kind' };
  const parsed = parse(kind.schema, payload);
  const problem = parsed.fields && kind.problem?.(parsed.fields, id);
  return problem ? { problem } : parsed;
}

function structureProblem(value, depthLeft) {
  if (value === null || typeof value !== 'object') return null;
  if (depthLeft === 0) return `record: is nested over ${MAX_PAYLOAD_DEPTH} deep`;
  if (Object.hasOwn(value, '__proto__')) return 'record: has a field with a reserved name';
  for (const inner of Object.values(value)) {
    const problem = structureProblem(inner, depthLeft - 1);
    if (problem) return problem;
  }
  return null;
}

export function sizeProblem({ entity, payload = null }) {
  // A log entry holds two whole payloads.
  const room = entity === 'conflict' ? 3 : 1;
  const limit = MAX_PAYLOAD_CHARS * room;
  return (
    structureProblem(payload, MAX_PAYLOAD_DEPTH * room) ??
    (JSON.stringify(payload).length > limit ? `record: is over ${limit} characters` : null)
  );
}

/** Why this `{ entity, id, payload }` cannot be stored, or null. */
export const recordProblem = (record) =>
  sizeProblem(record) ?? parsePayload(record).problem ?? null;

/** The `fields` around a change's payload, or the `problem` with those or with the payload's size. */
export function parseChange(sent) {
  const parsed = parse(changeSchema, sent);
  return { ...parsed, problem: parsed.problem ?? sizeProblem(sent) };
}

/** A record's payload with missing fields at their defaults, or undefined if this release cannot read it. */
export const readPayload = (record) => parsePayload(record).fields;

/** What stands in for a record that this release cannot read. */
export const NEEDS_UPDATE = 'Update the app to see this';
