// Every kind of record that syncs. docs/architecture.md says what a kind may declare.
import { business } from './business.js';
import { conflict } from './conflict.js';
import { crew } from './crew.js';
import { customer } from './customer.js';
import { invoice } from './invoice.js';
import { job } from './job.js';
import { keptRate } from './keptRate.js';
import { mediaType } from './mediaType.js';
import { payment } from './payment.js';
import { photo } from './photo.js';
import { preset } from './preset.js';
import { rateTable } from './rateTable.js';
import { timeEntry } from './timeEntry.js';

export const KINDS = {
  business,
  mediaType,
  rateTable,
  keptRate,
  preset,
  customer,
  crew,
  job,
  timeEntry,
  photo,
  invoice,
  payment,
  conflict,
};

/** Undefined for a kind that only a newer release knows. */
export const kindOf = (entity) => (Object.hasOwn(KINDS, entity) ? KINDS[entity] : undefined);

/** The job that a record is, or belongs to. */
export const jobIdOf = ({ entity, id, payload }) =>
  entity === 'job' ? id : kindOf(entity)?.belongsToJob && payload.jobId;
