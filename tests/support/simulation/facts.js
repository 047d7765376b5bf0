// What a record says, as separate facts that an owner would recognise. This is written apart from the
// merge's own parts, so that a mistake there is not repeated here.
import stringify from 'safe-stable-stringify';
import { mapValues, omit, pick } from '../../../rules/objects';
import { readPayload } from '../../../rules/records/validate';

export const keyOf = ({ entity, id }) => `${entity}/${id}`;

/** Each member of a list is a fact by itself, named like "notes: Bring tarps". */
const members = (list, names) =>
  Object.fromEntries(names.map((name) => [`${list}: ${name}`, true]));

export const isMember = (fact) => fact.includes(': ');

const noteLines = ({ notes }) => notes?.split('\n') ?? [];

const isAdded = ({ id }) => !/^(extra|option)-/.test(id);

// An edit of a Draft folds added work into the extras, where it is still the same work.
const addedWork = (job) => [...job.addedWork, ...job.extras.filter(isAdded)].map(({ id }) => id);

const priceOf = ({ surfaces, extras, laborRate, lines }) => [
  ...surfaces.map(({ name, areaSqft }) => `${name ?? 'Surface'} ${areaSqft} sq ft`),
  ...extras.map(
    ({ description, quantity, unitPrice }) => `${description} ${quantity} × $${unitPrice}`,
  ),
  `$${laborRate}/h, blasting $${lines.blasting}`,
  ...Object.values(lines.optionAmounts).map((amount) => `option $${amount}`),
];

const FACTS = {
  job: (job) => ({
    ...pick(job, ['customerId', 'description', 'title', 'reference', 'billedTax']),
    booking: job.scheduledDate && [job.scheduledDate, job.lastDate],
    calledOff: Boolean(job.calledOffDate),
    taken: [...job.takenIds].sort().join(),
    ...Object.fromEntries(job.billedQuantities.map(({ id, quantity }) => [`used ${id}`, quantity])),
    price: priceOf(job).join(', '),
    site: [job.siteAddress, job.lat, job.lon],
    // An answer is the same answer whatever the revision, which added work goes on raising.
    estimate: ['draft', 'sent'].includes(job.estimateStatus)
      ? `${job.estimateStatus} ${job.revision}`
      : job.estimateStatus,
    progress: ['none', 'scheduled'].includes(job.jobStatus) ? 'waiting' : job.jobStatus,
    ...members('notes', noteLines(job)),
    ...members('crew', job.crewIds),
    ...members(
      'work',
      addedWork(job).filter((id) => id !== 'rest'),
    ),
    rest: [...job.addedWork, ...job.extras].find(({ id }) => id === 'rest')?.unitPrice,
  }),
  // Its total and whether it is paid are copies, which the checks of a job's money cover.
  invoice: (invoice) => ({
    dueDate: invoice.dueDate,
    issued: [invoice.issueDate, pick(invoice.issuedAs, ['business', 'customer'])],
  }),
  timeEntry: (entry) => ({ ...entry, end: entry.end ?? 'running' }),
  customer: (customer) => ({
    ...omit(customer, ['notes']),
    ...members('notes', noteLines(customer)),
  }),
};

const asText = (value) => (value && typeof value === 'object' ? stringify(value) : value);

/** A record's `fields` and `facts`, beside its envelope. Facts that are equal are `===`. */
export function withFacts(record) {
  const fields = readPayload(record);
  const facts = { ...(FACTS[record.entity]?.(fields) ?? fields), deleted: record.deleted };
  return { ...record, fields, facts: mapValues(facts, asText) };
}

/** A member that is not in its list, and a field that is blank, are both null. */
export const valueOf = (record, fact) => record?.facts[fact] ?? null;

export const differingFacts = (a, b) =>
  Object.keys({ ...a?.facts, ...b.facts }).filter((fact) => valueOf(a, fact) !== valueOf(b, fact));

/** The members that a record lists twice. */
export function repeatsIn({ entity, fields }) {
  const lists = [
    noteLines(fields),
    ...(entity === 'job' ? [fields.crewIds, addedWork(fields)] : []),
  ];
  return lists.flatMap((list) => list.filter((name, index) => list.indexOf(name) < index));
}
