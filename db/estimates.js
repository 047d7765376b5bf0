import { dequal } from 'dequal';
import { editedFields, refuseIfTooLarge } from '../rules/form/readEstimate';
import { can } from '../rules/job/steps';
import { refuseUnless } from '../rules/refusal';
import { hasJobs } from './customers';
import { editRecord } from './records';
import { findRecord } from './rows';

/** Null for a customer who is deleted. One with jobs stays. */
export async function findCustomerToQuote(sql, id) {
  if (!id) return null;
  const customer = await findRecord(sql, 'customer', id);
  if ((!customer || customer.deleted) && !(await hasJobs(sql, id))) return null;
  return { id, name: customer?.name, taxExempt: Boolean(customer?.taxExempt) };
}

/** The id comes from the form, so a second Save finds the first one's Draft. */
export async function saveEstimate(sql, { jobId, before, fields, newCustomer }) {
  const job = await findRecord(sql, 'job', jobId);
  refuseUnless(
    !job || can('edit', { job }),
    `This estimate is now ${job?.estimateStatus}. Put it back to Draft to save these changes.`,
  );
  refuseIfTooLarge(fields);
  if (newCustomer) await editRecord(sql, 'customer', fields.customerId, newCustomer);
  refuseUnless(
    await findCustomerToQuote(sql, fields.customerId),
    'This customer was deleted. Choose another.',
  );
  const opening = {
    estimateStatus: 'draft',
    jobStatus: 'none',
    revision: 1,
    createdAt: sql.timestamp(),
  };
  const changes = job ? editedFields(before ?? job, fields) : { ...fields, ...opening };
  // A sync can land between the form's last look at the job and this transaction.
  refuseUnless(
    !before || !job || Object.keys(changes).every((key) => dequal(job[key], before[key])),
    'Another phone has just changed this estimate. Save again to see how.',
  );
  await editRecord(sql, 'job', jobId, changes);
}
