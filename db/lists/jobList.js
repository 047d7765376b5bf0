import { cardOf, jobSearchText, unreadableCard } from '../../rules/job/card';
import { isShown } from '../../rules/job/steps';
import { IN_LIST, selectRecords, upsertRows } from '../rows';

const listOfIds = (ids) => JSON.stringify([...ids]);

/** The jobs that were written, and those whose invoice or payments were, each with its money. */
async function threadsOf(sql, { job: jobs = [], invoice: invoices = [], payment: payments = [] }) {
  const threads = new Map(jobs.map((job) => [job.id, { job, invoice: null, payments: [] }]));
  const otherIds = [...invoices, ...payments]
    .map(({ jobId }) => jobId)
    .filter((id) => !threads.has(id));
  if (otherIds.length > 0) {
    for (const job of await selectRecords(
      sql,
      `entity = 'job' AND id ${IN_LIST}`,
      listOfIds(otherIds),
    ))
      threads.set(job.id, { job, invoice: null, payments: [] });
  }
  if (threads.size === 0) return [];

  // The invoices just written are in hand, and reading them back would double a first pull's work.
  const stored = (entity, except) =>
    selectRecords(
      sql,
      `jobId ${IN_LIST} AND +entity = ? AND NOT deleted AND id NOT ${IN_LIST}`,
      listOfIds(threads.keys()),
      entity,
      listOfIds(except.map(({ id }) => id)),
    );
  for (const invoice of [...invoices, ...(await stored('invoice', invoices))]) {
    if (!invoice.deleted && threads.has(invoice.jobId))
      threads.get(invoice.jobId).invoice = invoice;
  }
  for (const payment of await stored('payment', []))
    threads.get(payment.jobId).payments.push(payment);
  return [...threads.values()];
}

const rowOf = (job, card, invoiceNumber, search) => ({
  id: job.id,
  customerId: job.customerId ?? '',
  stage: card.stage,
  number: job.number,
  invoiceNumber,
  createdAt: job.createdAt ?? job.updatedAt,
  search,
  card: JSON.stringify(card),
});

async function listRunningTimers(sql, { timeEntry: entries }) {
  if (!entries) return;
  await sql.run(
    `DELETE FROM timerList WHERE id ${IN_LIST}`,
    listOfIds(entries.map(({ id }) => id)),
  );
  const running = entries.filter(({ end, deleted }) => !end && !deleted);
  await upsertRows(
    sql,
    'timerList',
    'id',
    running.map(({ id, jobId, crewId, start }) => ({ id, jobId, crewId, start })),
  );
}

export const jobList = {
  tables: {
    jobList: `
      CREATE TABLE jobList (
        id TEXT PRIMARY KEY,
        customerId TEXT NOT NULL,
        stage TEXT NOT NULL,
        number INTEGER,
        invoiceNumber INTEGER,
        createdAt TEXT NOT NULL,
        search TEXT NOT NULL,
        card TEXT NOT NULL
      );
      CREATE INDEX jobListByAge ON jobList (createdAt, stage, customerId, search, id);
      CREATE INDEX jobListByStage ON jobList (stage, createdAt);
      CREATE INDEX jobListByCustomer ON jobList (customerId, createdAt);
      CREATE INDEX jobListByNumber ON jobList (number);
      CREATE INDEX jobListByInvoice ON jobList (invoiceNumber) WHERE invoiceNumber IS NOT NULL;`,
    timerList:
      'CREATE TABLE timerList (id TEXT PRIMARY KEY, jobId TEXT NOT NULL, crewId TEXT, start TEXT NOT NULL);',
  },

  async update(sql, written, unreadable) {
    await listRunningTimers(sql, written);
    const threads = await threadsOf(sql, written);
    const newerJobs = unreadable.filter(({ entity }) => entity === 'job');
    const gone = [
      ...threads.filter(({ job, invoice }) => !isShown(job, invoice)).map(({ job }) => job.id),
      ...newerJobs.filter(({ deleted }) => deleted).map(({ id }) => id),
    ];
    if (gone.length > 0) await sql.run(`DELETE FROM jobList WHERE id ${IN_LIST}`, listOfIds(gone));
    await upsertRows(sql, 'jobList', 'id', [
      ...threads
        .filter(({ job, invoice }) => isShown(job, invoice))
        .map((thread) =>
          rowOf(thread.job, cardOf(thread), thread.invoice?.number, jobSearchText(thread)),
        ),
      ...newerJobs
        .filter(({ deleted }) => !deleted)
        .map((row) => rowOf(row, unreadableCard(row), null, '')),
    ]);
  },
};
