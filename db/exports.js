import { billOf } from '../rules/pricing/bill';
import { UNKNOWN_CUSTOMER } from './customers';
import { allRecords, IN_LIST, selectRecords } from './rows';

/** Only what an export needs of each, since reading years of whole jobs takes seconds. */
async function jobsInBrief(sql, ids) {
  const { jobs } = await sql.first(
    `SELECT json_group_array(json_array(id, number, deleted,
       (SELECT name FROM customerList WHERE id = payload ->> 'customerId'))) AS jobs
     FROM record WHERE entity = 'job' AND id ${IN_LIST}`,
    JSON.stringify(ids),
  );
  return JSON.parse(jobs).map(([id, number, deleted, name]) => ({
    job: { id, number, deleted: deleted === 1 },
    customerName: name ?? UNKNOWN_CUSTOMER.name,
    invoice: null,
    payments: [],
  }));
}

/** Each job that has a payment or ever had an invoice, as `{ job, invoice, payments, customerName }`. */
export async function readBilledJobs(sql) {
  // Withdrawn ones come first, so that a standing one takes their place.
  const invoices = await selectRecords(sql, "entity = 'invoice' ORDER BY deleted DESC");
  const payments = await allRecords(sql, 'payment');
  const jobIds = [...invoices, ...payments].map(({ jobId }) => jobId);
  const threads = new Map((await jobsInBrief(sql, jobIds)).map((one) => [one.job.id, one]));
  for (const payment of payments) threads.get(payment.jobId)?.payments.push(payment);

  // An invoice that holds only the spec's fields froze no work, so its job's bill speaks for it.
  const unfrozen = invoices.filter(({ issuedAs }) => !issuedAs).map(({ jobId }) => jobId);
  const whole = await selectRecords(
    sql,
    `entity = 'job' AND id ${IN_LIST}`,
    JSON.stringify(unfrozen),
  );
  for (const job of whole) threads.get(job.id).job = { ...job, ...billOf(job) };

  for (const invoice of invoices) {
    const thread = threads.get(invoice.jobId);
    if (thread && (invoice.issuedAs || thread.job.extras)) thread.invoice = invoice;
  }
  return [...threads.values()];
}
