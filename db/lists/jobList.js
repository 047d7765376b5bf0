import { isNotSent, isUndelivered } from '../../rules/document/delivery';
import { cardOf, jobSearchText, unreadableCard } from '../../rules/job/card';
import { listedStage } from '../../rules/job/filters';
import { isShown } from '../../rules/job/steps';
import { IN_LIST, selectRecords, upsertRows } from '../rows';

export const RUNNING_TIMER = "entity = 'timeEntry' AND NOT deleted AND payload ->> 'end' IS NULL";

const idsOf = (records, key = 'id') => JSON.stringify(records.map((record) => record[key]));

/** The jobs that were written, and those whose invoice or payments were, each with its money. */
async function threadsOf(sql, { job = [], invoice = [], payment = [] }) {
  if (job.length + invoice.length + payment.length === 0) return [];
  // What was just written is in hand, and reading it back would double a first pull's work.
  async function withStored(inHand, where, ids) {
    return [
      ...inHand,
      ...(await selectRecords(sql, `${where} AND id NOT ${IN_LIST}`, ids, idsOf(inHand))),
    ];
  }
  const jobs = await withStored(
    job,
    `entity = 'job' AND id ${IN_LIST}`,
    idsOf([...invoice, ...payment], 'jobId'),
  );
  const threads = new Map(
    jobs.map((each) => [each.id, { job: each, invoice: null, payments: [] }]),
  );
  const ofJobs = async (entity, inHand) =>
    (await withStored(inHand, `jobId ${IN_LIST} AND +entity = '${entity}'`, idsOf(jobs))).filter(
      ({ jobId }) => threads.has(jobId),
    );
  for (const each of await ofJobs('invoice', invoice))
    threads.get(each.jobId)[each.deleted ? 'withdrawn' : 'invoice'] = each;
  for (const each of await ofJobs('payment', payment))
    if (!each.deleted) threads.get(each.jobId).payments.push(each);
  return [...threads.values()];
}

const rowOf = (job, card, invoiceNumber, search) => ({
  id: job.id,
  customerId: job.customerId ?? '',
  stage: listedStage(card),
  number: job.number,
  invoiceNumber,
  createdAt: job.createdAt ?? job.updatedAt,
  search,
  card: JSON.stringify(card),
});

function rowOfThread(thread) {
  const { job, invoice, withdrawn } = thread;
  const card = cardOf(thread, invoice ? isNotSent(invoice) : isUndelivered(job));
  return rowOf(job, card, (invoice ?? withdrawn)?.number, jobSearchText(thread));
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
      CREATE INDEX jobListByInvoice ON jobList (invoiceNumber) WHERE invoiceNumber IS NOT NULL;
      CREATE INDEX IF NOT EXISTS runningTimer ON record (jobId) WHERE ${RUNNING_TIMER};`,
  },

  async update(sql, written, unreadable) {
    const threads = await threadsOf(sql, written);
    const newerJobs = unreadable.filter(({ entity }) => entity === 'job');
    const rows = [
      ...threads.filter(({ job, invoice }) => isShown(job, invoice)).map(rowOfThread),
      ...newerJobs
        .filter(({ deleted }) => !deleted)
        .map((row) => rowOf(row, unreadableCard(row), null, '')),
    ];
    const deleted = [...threads.map(({ job }) => job), ...newerJobs].filter((job) => job.deleted);
    if (deleted.length > 0)
      await sql.run(`DELETE FROM jobList WHERE id ${IN_LIST}`, idsOf(deleted));
    await upsertRows(sql, 'jobList', 'id', rows);
  },
};
