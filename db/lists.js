// Keeps the two derived list tables in step with the records just written.
import { cardOf, jobSearchText } from '../rules/job/card';
import { searchText } from '../rules/text/search';
import { isShown } from '../rules/job/steps';
import { IN_LIST, selectRecords, upsertRows } from './rows';

export const listCustomers = (sql, { customer = [] }) =>
  upsertRows(
    sql,
    'customerList',
    'id',
    customer.map(({ id, name, phone, email, deleted }) => ({
      id,
      name,
      contact: phone || email,
      deleted,
      // The name leads, so this also sorts the list.
      search: searchText(name, email, phone?.replace(/\s/g, '')),
    })),
  );

export async function listJobs(sql, { job: writtenJobs = [], invoice: writtenInvoices = [] }) {
  if (writtenJobs.length + writtenInvoices.length === 0) return;
  const written = new Set(writtenJobs.map(({ id }) => id));
  const otherIds = writtenInvoices.map(({ jobId }) => jobId).filter((id) => !written.has(id));
  const others =
    otherIds.length > 0
      ? await selectRecords(sql, `entity = 'job' AND id ${IN_LIST}`, JSON.stringify(otherIds))
      : [];
  const jobs = [...writtenJobs, ...others];
  const ids = JSON.stringify(jobs.map(({ id }) => id));
  const invoices = await selectRecords(
    sql,
    `jobId ${IN_LIST} AND entity = 'invoice' AND NOT deleted`,
    ids,
  );
  const invoiceOf = new Map(invoices.map((invoice) => [invoice.jobId, invoice]));

  const rows = jobs
    .filter((job) => isShown(job, invoiceOf.get(job.id)))
    .map((job) => {
      const invoice = invoiceOf.get(job.id) ?? null;
      const card = cardOf(job, invoice);
      return {
        id: job.id,
        customerId: job.customerId,
        stage: card.stage,
        number: job.number,
        createdAt: job.createdAt ?? job.updatedAt,
        search: jobSearchText(job, invoice),
        card: JSON.stringify(card),
      };
    });
  if (rows.length < jobs.length) await sql.run(`DELETE FROM jobList WHERE id ${IN_LIST}`, ids);
  await upsertRows(sql, 'jobList', 'id', rows);
}
