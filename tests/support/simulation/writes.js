// What a step wrote, found by comparing the phone's records before and after it.
//
// A write is `{ key, fact, value, before, jobId, carrier, time, seen, shown }`. `carrier` is the record whose
// sync brings it to the server, and `seen` holds the writes that its phone knew of and `shown` its
// records. One that is only
// implied, as an edit implies that its record is not deleted, has the writes that imply it in `because`.
// One that `isOptional` may be kept or logged, and need not be.
import { SEEDS } from '../../../rules/pricing/settings';
import { differingFacts, keyOf, valueOf, withFacts } from './facts';

export const jobIdOf = ({ entity, id, fields }) => (entity === 'job' ? id : fields.jobId);

function seedOf({ entity, id }) {
  const payload = SEEDS[entity]?.[id];
  return payload && withFacts({ entity, id, payload, deleted: false });
}

const POINTS_AT = {
  job: { customerId: 'customer' },
  preset: { mediaTypeId: 'mediaType' },
  keptRate: { mediaTypeId: 'mediaType' },
};

/** The records that must be there for a write to mean anything. */
function recordsNeededBy({ key, fact, value, jobId }, record) {
  // An owner never edits a payment. The app lowers one that would overpay.
  const isLowering = record.entity === 'payment' && fact !== 'deleted';
  if (record.deleted || isLowering) return [];
  const entity = POINTS_AT[record.entity]?.[fact];
  const pointedAt = entity && `${entity}/${value}`;
  return [fact !== 'deleted' && key, jobId && `job/${jobId}`, pointedAt].filter(Boolean);
}

const isStepOnDocument = ({ key, fact, value, before }) =>
  fact === 'estimate'
    ? value === 'accepted' || (value.startsWith('sent') && before?.startsWith('draft'))
    : fact === 'deleted' && !value && /^(invoice|payment)\//.test(key);

export const DOCUMENT = ['price', 'customerId', 'site', 'description', 'title', 'taken'];

const buildsOnDocument = (write) =>
  isStepOnDocument(write) ||
  /^(estimate|progress|booking|calledOff|taken|billedTax|used|work|rest)/.test(write.fact);

/** `before` and `after` are the phone's records by key. */
export function writesBetween(before, after) {
  const changed = [...after.values()].filter(
    (record) => before.get(keyOf(record))?.changeId !== record.changeId,
  );
  return changed.flatMap((record) => {
    const key = keyOf(record);
    const earlier = before.get(key) ?? seedOf(record);
    const where = { jobId: jobIdOf(record), carrier: key };
    const direct = differingFacts(earlier, record).map((fact) => ({
      ...where,
      key,
      fact,
      value: valueOf(record, fact),
      before: valueOf(earlier, fact),
    }));
    const implied = (target, fact, value, because) => ({
      ...where,
      key: target,
      fact,
      value,
      because,
    });

    const needs = (write) => recordsNeededBy(write, record);
    const existing = [...new Set(direct.flatMap(needs))].map((target) =>
      implied(
        target,
        'deleted',
        false,
        direct.filter((write) => needs(write).includes(target)),
      ),
    );
    const job = after.get(`job/${where.jobId}`);
    const showing = (facts, steps, isOptional) =>
      (steps.length > 0 ? facts : []).map((fact) => ({
        ...implied(keyOf(job), fact, valueOf(job, fact), steps),
        isOptional,
      }));
    const builtOn = direct.some(({ fact }) => fact === 'estimate') ? [] : ['estimate'];
    const shown = [
      ...showing(['price', 'customerId'], direct.filter(isStepOnDocument), false),
      ...showing([...DOCUMENT, ...builtOn, 'calledOff'], direct.filter(buildsOnDocument), true),
    ];
    return [...direct, ...existing, ...shown];
  });
}

const nameOf = ({ key, fact }) => `${key} ${fact}`;

/** The writes that have reached the server, and where each stands among the others. */
export function createHistory() {
  const byFact = new Map();
  const arrivals = new Map();
  const ofSameFact = (write) => byFact.get(nameOf(write)) ?? [];
  const direct = (writes) => writes.filter(({ because }) => !because);

  /** The writes that a phone made to one fact between two syncs. */
  const batchOf = (write) =>
    direct(ofSameFact(write)).filter(
      (other) => arrivals.get(other) === arrivals.get(write) && other.phone === write.phone,
    );

  const startOf = (write) => (write.because ? write : batchOf(write)[0]).before;

  /** A change that was taken back before it was synced is no write, nor is what it implied. */
  const counts = (write) =>
    write.because
      ? !write.isOptional &&
        !batchOf(write).some(({ seen }) => seen.has(write)) &&
        write.because.some(isLatest)
      : startOf(write) !== batchOf(write).at(-1).value;

  /** True unless a phone that had seen it wrote the same fact again. */
  function isLatest(write) {
    const replaces = (other) =>
      other.seen.has(write) && !(other.because && other.value === write.value) && counts(other);
    return counts(write) && !ofSameFact(write).some(replaces);
  }

  return {
    /** `call` numbers the sync call that carried them. */
    add(writes, call) {
      for (const write of writes.filter((each) => !arrivals.has(each))) {
        arrivals.set(write, call);
        byFact.set(nameOf(write), [...ofSameFact(write), write]);
      }
    },
    all: () => [...arrivals.keys()],
    arrivalOf: (write) => arrivals.get(write),
    ofSameFact,
    startOf,
    isLatest,
  };
}

export const areRivals = (a, b) => a.seen !== b.seen && !a.seen.has(b) && !b.seen.has(a);
