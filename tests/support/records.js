// Made-up records, as a phone would send them.
import { randomUUID } from 'node:crypto';
import { priceJob } from '../../rules/pricing/priceJob.js';
import { estimateOf, storedPrice } from '../../rules/pricing/storedPrice.js';
import { readPayload } from '../../rules/records/validate.js';
import { pick } from '../../rules/objects.js';
import { SEEDS, settingsFrom } from '../../rules/pricing/settings.js';

export const change = (entity, payload, more) => ({
  entity,
  id: randomUUID(),
  changeId: randomUUID(),
  baseChangeId: null,
  updatedAt: '2020-01-01T00:00:00.000Z',
  deleted: false,
  payload,
  ...more,
});

/** A later version of a change, made on it. */
export const editOf = (base, payload, more) =>
  change(
    base.entity,
    { ...base.payload, ...payload },
    {
      id: base.id,
      baseChangeId: base.changeId,
      updatedAt: new Date(Date.parse(base.updatedAt) + 1000).toISOString(),
      ...more,
    },
  );

export const BUSINESS = {
  name: 'Gulf Coast Blasting',
  laborRate: 80,
  travelFee: 50,
  markupPct: 20,
  taxPct: 8.25,
};

export const business = (fields) =>
  change('business', { ...BUSINESS, ...fields }, { id: 'business' });

export const mediaPrice = (id, pricePerLb) =>
  change('mediaType', { ...SEEDS.mediaType[id], pricePerLb }, { id });

/** A business with the rates of the worked example in docs/pricing.md. */
export const pricedBusiness = (fields) => [
  business(fields),
  mediaPrice('crushed-glass', 0.2),
  mediaPrice('coal-slag', 0.15),
];

export function settingsOf(changes) {
  const stored = {};
  for (const { entity, id, payload } of changes) (stored[entity] ??= []).push({ ...payload, id });
  return settingsFrom(stored);
}

export const customer = (name = 'Harbor Boatyard', fields) =>
  change('customer', { name, ...fields });

export const crew = (name) => change('crew', { name, active: true });

/** A Draft for a boat bottom at $681.98, unless `fields` say otherwise. */
export function job(forCustomer, fields) {
  const work = {
    customerId: forCustomer.id,
    jobType: 'marine',
    siteAddress: '12 Dock Road',
    outdoor: true,
    areaSqft: 255,
    mediaTypeId: 'crushed-glass',
    condition: 'medium',
    complexity: 'moderate',
    pricePerLb: 0.2,
    consumptionRate: 5,
    productionRate: 100,
    ...pick(BUSINESS, ['laborRate', 'travelFee', 'markupPct', 'taxPct']),
    estimateStatus: 'draft',
    jobStatus: 'none',
    crewIds: [],
    ...fields,
  };
  const figures = pick(priceJob(work), [
    'mediaLb',
    'laborHours',
    'subtotal',
    'markupAmt',
    'taxAmt',
    'total',
  ]);
  return change('job', { ...work, ...figures });
}

/** The boat bottom's surface, or another like it. */
export const surface = (fields) => ({
  ...estimateOf(readPayload(job({ id: 'anyone' }))).surfaces[0],
  id: randomUUID(),
  ...fields,
});

export const extra = (description, quantity, unitPrice, fields) => ({
  id: randomUUID(),
  description,
  quantity,
  unit: null,
  unitPrice,
  taxable: true,
  optional: false,
  leadItems: [],
  ...fields,
});

/** A job priced again with other surfaces, extras or rates, and with any `addedWork` on top. */
export function repriced(made, { addedWork = [], takenIds = [], ...estimate }) {
  const price = storedPrice({ ...estimateOf(readPayload(made)), ...estimate });
  return {
    ...made,
    payload: readPayload({ ...made, payload: { ...made.payload, ...price, addedWork, takenIds } }),
  };
}

export const payment = (forJob, amount, fields) =>
  change('payment', {
    jobId: forJob.id,
    amount,
    method: 'check',
    paidDate: '2020-01-01',
    ...fields,
  });

export const acceptedJob = (forCustomer, jobStatus, fields) =>
  job(forCustomer, { estimateStatus: 'accepted', jobStatus, ...fields });

export const invoice = (forJob, fields) =>
  change(
    'invoice',
    {
      jobId: forJob.id,
      issueDate: '2020-01-01',
      dueDate: '2020-01-15',
      total: forJob.payload.total,
      status: 'unpaid',
      ...fields,
    },
    { id: forJob.id },
  );

export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
