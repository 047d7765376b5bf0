import { editedFields } from '../rules/form/readEstimate';
import { refuseUnless } from '../rules/refusal';
import { editRecord } from './records';
import { findRecord } from './rows';

/** The id comes from the form, so a second Save finds the first one's Draft. */
export async function saveEstimate(sql, { jobId, before, fields, newCustomer }) {
  const job = await findRecord(sql, 'job', jobId);
  refuseUnless(
    !job || job.estimateStatus === 'draft',
    `This estimate was marked ${job?.estimateStatus} on another phone. Put it back to Draft to save these changes.`,
  );
  if (newCustomer) await editRecord(sql, 'customer', fields.customerId, newCustomer);
  const opening = {
    estimateStatus: 'draft',
    jobStatus: 'none',
    revision: 1,
    createdAt: sql.timestamp(),
  };
  await editRecord(
    sql,
    'job',
    jobId,
    job ? editedFields(before ?? job, fields) : { ...fields, ...opening },
  );
}
