import { UNKNOWN_CUSTOMER } from './customers';
import { allRecords } from './rows';

/** Each job that has an invoice or a payment. Of the job itself, only what an export prints is read. */
export async function readBilledJobs(sql) {
  const { jobs } = await sql.first(`
    SELECT json_group_array(json_array(
      jobList.id, jobList.number, (SELECT name FROM customerList WHERE id = customerId),
      payload ->> 'total', payload ->> 'taxAmt', payload ->> 'siteAddress')) AS jobs
    FROM jobList CROSS JOIN record ON entity = 'job' AND record.id = jobList.id
    WHERE stage NOT IN ('draft', 'sent', 'declined', 'unreadable')`);
  const threads = new Map(
    JSON.parse(jobs).map(([id, number, name, total, taxAmt, siteAddress]) => [
      id,
      {
        job: { id, number, total, taxAmt, siteAddress },
        customerName: name ?? UNKNOWN_CUSTOMER.name,
        invoice: null,
        payments: [],
      },
    ]),
  );
  for (const invoice of await allRecords(sql, 'invoice')) {
    if (threads.has(invoice.jobId)) threads.get(invoice.jobId).invoice = invoice;
  }
  for (const payment of await allRecords(sql, 'payment'))
    threads.get(payment.jobId)?.payments.push(payment);
  return [...threads.values()].filter(({ invoice, payments }) => invoice || payments.length > 0);
}
