// What an owner does, through the app's own code. `n` is different for each step of a story.
import { addWork, removeAddedWork } from '../../../db/billChanges';
import { removeCustomer } from '../../../db/customers';
import { sendDocument } from '../../../db/documents';
import { saveEstimate } from '../../../db/estimates';
import { correctInvoice, createInvoice, setDueDate, withdrawInvoice } from '../../../db/invoices';
import { assignCrew, editJob, findJob, needJob, stepJob } from '../../../db/jobs';
import { addPayment, markPaid, markUnpaid, removePayment } from '../../../db/payments';
import { addPhoto, removePhoto } from '../../../db/photos';
import { editRecord, editRecords } from '../../../db/records';
import { selectRecords } from '../../../db/rows';
import { readSettings, removeMedia } from '../../../db/settings';
import {
  completeJob,
  removeTimeEntry,
  saveTimeEntry,
  startTimer,
  stopTimer,
} from '../../../db/timers';
import { stageOf } from '../../../rules/job/steps';
import { keptRateOf } from '../../../rules/pricing/settings';
import { estimateOf, storedPrice } from '../../../rules/pricing/storedPrice';
import { readPayload } from '../../../rules/records/validate';
import { refuseUnless } from '../../../rules/refusal';
import { addDays } from '../../../rules/text/days';
import { BUSINESS, extra, job as madeUpJob, pricedBusiness } from '../records';
import { openEdit, saveEdit } from './openEdit';

const PAID = { method: 'check', paidDate: '2020-01-01' };
const CREW = ['luis', 'mia'];

/** The `n`th of a list, going round. */
function nth(list, n) {
  refuseUnless(list.length > 0, 'There is none.');
  return list[n % list.length];
}

const live = (sql, entity, jobId = null) =>
  selectRecords(sql, 'entity = ? AND jobId IS ? AND NOT deleted ORDER BY rowid', entity, jobId);

const oneLive = async (sql, entity, n, jobId) => nth(await live(sql, entity, jobId), n);

const addMedia = (sql, n) =>
  editRecord(sql, 'mediaType', `media-${n}`, { name: `Grit ${n}`, pricePerLb: 0.3 });

const addJob = (sql, customer, n) =>
  editRecord(sql, 'job', `job-${n}`, readPayload(madeUpJob(customer)));

export async function openBusiness(sql) {
  for (const { entity, id, payload } of pricedBusiness())
    await editRecord(sql, entity, id, payload);
  for (const name of CREW) await editRecord(sql, 'crew', name, { name });
  for (const name of ['harbor', 'quarry', 'ranch'])
    await editRecord(sql, 'customer', name, { name });
  await addMedia(sql, 0);
  await addJob(sql, { id: 'harbor' }, 0);
}

/** Adds a line, or every third time rewords one. */
function withNote(notes, n) {
  const lines = notes?.split('\n') ?? [];
  const reworded = n % 3 === 0 && lines.length > 0 && nth(lines, n / 3);
  const line = `Note ${n}.`;
  return (reworded ? lines.map((old) => (old === reworded ? line : old)) : [...lines, line]).join(
    '\n',
  );
}

const editDraft =
  (fieldsFor) =>
  async (sql, { job }, n) =>
    saveEstimate(sql, {
      jobId: job.id,
      before: job,
      fields: { ...job, ...(await fieldsFor(job, n, sql)) },
    });

const taking =
  (name) =>
  (sql, { job }) =>
    stepJob(sql, job.id, name);

const onJob =
  (change) =>
  (sql, { job }) =>
    change(sql, job.id);

const JOB_STEPS = {
  reprice: editDraft((job, n) => {
    const estimate = estimateOf(job);
    const surfaces = [{ ...estimate.surfaces[0], areaSqft: 100 + n }];
    const primer = n % 3 === 0 ? [extra('Primer', 1, n, { id: `extra-${n}` })] : [];
    return storedPrice({ ...estimate, surfaces, extras: [...estimate.extras, ...primer] });
  }),
  describe: editDraft((_job, n) => ({ description: `Work ${n}` })),
  moveSite: editDraft((_job, n) => ({ siteAddress: `${n} Dock Road`, lat: n / 2, lon: -n })),
  changeCustomer: editDraft(async (_job, n, sql) => ({
    customerId: (await oneLive(sql, 'customer', n)).id,
  })),
  send: taking('send'),
  email: (sql, { job, invoice }) =>
    sendDocument(sql, job.id, invoice ? 'invoice' : 'estimate', 'pat@example.com'),
  accept: taking('accept'),
  decline: taking('decline'),
  backToDraft: taking('backToDraft'),
  backToSent: taking('backToSent'),
  reopen: taking('reopen'),
  remove: taking('remove'),
  book: (sql, { job }, n) => stepJob(sql, job.id, 'schedule', { day: addDays('2026-01-01', n) }),
  unbook: (sql, { job }) => stepJob(sql, job.id, 'schedule', { day: null }),
  assign: (sql, { job }, n) =>
    assignCrew(sql, job.id, nth(CREW, n), !job.crewIds.includes(nth(CREW, n))),
  start: (sql, { job }) => startTimer(sql, job.id, null),
  stop: (sql, { job }) => stopTimer(sql, job.id, null),
  async correctTime(sql, { job }, n) {
    const { id } = await oneLive(sql, 'timeEntry', n, job.id);
    await saveTimeEntry(sql, job.id, id, {
      start: new Date(Date.UTC(2024, 11, 31, 8, n)).toISOString(),
    });
  },
  removeTime: async (sql, { job }, n) =>
    removeTimeEntry(sql, job.id, (await oneLive(sql, 'timeEntry', n, job.id)).id),
  complete: onJob(completeJob),
  invoice: onJob(createInvoice),
  withdraw: onJob(withdrawInvoice),
  moveDueDate: (sql, { job }, n) => setDueDate(sql, job.id, addDays('2026-01-01', n)),
  correctInvoice: (sql, { job }, n) => correctInvoice(sql, job.id, { description: `Work ${n}` }),
  markPaid: (sql, { job, invoice }) =>
    markPaid(sql, job.id, PAID).then(() => ({ settles: invoice.total })),
  markUnpaid: onJob(markUnpaid),
  deposit: (sql, { job }, n) =>
    addPayment(sql, job.id, `payment-${n}`, { ...PAID, amount: 200 + n }),
  removePayment: async (sql, { job }, n) =>
    removePayment(sql, job.id, (await oneLive(sql, 'payment', n, job.id)).id),
  addWork: (sql, { job }, n) => addWork(sql, job.id, extra('Rail', 1, n, { id: `added-${n}` })),
  removeWork: (sql, { job }, n) => removeAddedWork(sql, job.id, nth(job.addedWork, n).id),
  note: (sql, { job }, n) => editJob(sql, job.id, { notes: withNote(job.notes, n) }),
  photo: (sql, { job }, n) => addPhoto(sql, `photo-${n}`, job.id, 'before'),
  removePhoto: async (sql, { job }, n) =>
    removePhoto(sql, (await oneLive(sql, 'photo', n, job.id)).id),
};

// A step forward is listed more than once, so that jobs get as far as being paid.
const STEPS_AT = {
  draft: 'send send send email email reprice reprice describe moveSite changeCustomer openEdit',
  sent: 'accept accept accept accept accept email decline backToDraft backToDraft',
  declined: 'backToSent backToSent backToSent',
  accepted:
    'book book start complete complete complete deposit addWork assign backToSent backToSent',
  scheduled: 'start start complete complete complete book book unbook deposit assign assign',
  in_progress: 'complete complete complete stop correctTime removeTime addWork removePayment book',
  completed: 'invoice invoice invoice invoice invoice addWork removeWork correctTime reopen',
  invoiced:
    'markPaid markPaid markPaid email deposit deposit withdraw addWork removeWork moveDueDate correctInvoice',
  paid: 'markUnpaid markUnpaid removePayment',
};

const editing = (entity, fieldsFor) => async (sql, n, which) => {
  const record = await oneLive(sql, entity, which);
  await editRecord(sql, entity, record.id, fieldsFor(n, record));
};

const mediaIds = async (sql) => ['garnet', ...(await live(sql, 'mediaType')).map(({ id }) => id)];

const keptRateFor = (mediaTypeId, value) =>
  keptRateOf('consumptionRate', { mediaTypeId, condition: 'heavy' }, value);

// `which` picks the record.
const OTHER_STEPS = {
  newJob: async (sql, n, which) => addJob(sql, await oneLive(sql, 'customer', which), n),
  laborRate: editing('business', (n) => ({ laborRate: BUSINESS.laborRate + n })),
  businessPhone: editing('business', (n) => ({ phone: `555-${n}` })),
  newCustomer: (sql, n) => editRecord(sql, 'customer', `customer-${n}`, { name: `Yard ${n}` }),
  renameCustomer: editing('customer', (n) => ({ name: `Yard ${n}` })),
  customerPhone: editing('customer', (n) => ({ phone: `555-${n}` })),
  customerNote: editing('customer', (n, { notes }) => ({ notes: withNote(notes, n) })),
  removeCustomer: async (sql, _n, which) =>
    removeCustomer(sql, (await oneLive(sql, 'customer', which)).id),
  crewPhone: editing('crew', (n) => ({ phone: `555-${n}` })),
  crewActive: editing('crew', (_n, { active }) => ({ active: !active })),
  newMedia: addMedia,
  mediaPrice: async (sql, n, which) =>
    editRecord(sql, 'mediaType', nth(await mediaIds(sql), which), { pricePerLb: 1 + n / 100 }),
  mediaUnit: (sql, n) =>
    editRecord(sql, 'mediaType', 'garnet', { boughtBy: nth(['ton', 'lb'], n) }),
  removeMedia: async (sql, _n, which) =>
    removeMedia(
      sql,
      nth(
        (await mediaIds(sql)).filter((id) => id.startsWith('media-')),
        which,
      ),
    ),
  presetMedia: async (sql, _n, which) =>
    editRecord(sql, 'preset', 'auto', { mediaTypeId: nth(await mediaIds(sql), which) }),
  presetCondition: (sql, n) =>
    editRecord(sql, 'preset', 'auto', { condition: nth(['light', 'medium', 'heavy'], n) }),
  tableRate: (sql, n) => editRecord(sql, 'rateTable', 'production-flat', { value: 200 + n }),
  keepRate: async (sql, n, which) =>
    editRecords(sql, 'keptRate', keptRateFor(nth(await mediaIds(sql), which), 1 + n / 10)),
  async removeKeptRate(sql, _n, which) {
    const id = nth(Object.keys((await readSettings(sql)).keptRate).sort(), which);
    await editRecord(sql, 'keptRate', id, { deleted: true });
  },
};

// Out of ten steps, how many are on something other than a job.
const OTHERS_IN_TEN = { working: 1, deleting: 2, quoting: 5 };

/** Gives `{ name, jobId }` or `{ name, which }`, from the event's dice and what this phone shows. */
export async function chooseStep(sql, { dice: [kind, which, step], leaning }, isEditing) {
  if (isEditing && kind % 3 === 0) return { name: 'saveEdit' };
  const jobs = await live(sql, 'job');
  if (jobs.length === 0 || (jobs.length < 3 && kind % 23 === 0)) return { name: 'newJob', which };
  if (kind % 10 < OTHERS_IN_TEN[leaning])
    return { name: nth(Object.keys(OTHER_STEPS), step), which };
  const { job, invoice } = await findJob(sql, nth(jobs, which).id);
  const stage = stageOf(job, invoice);
  const more = {
    working: 'note',
    deleting: 'note photo photo removePhoto remove remove',
    quoting: `note${stage === 'draft' ? ' openEdit openEdit openEdit reprice reprice describe' : ''}`,
  };
  return { name: nth(`${STEPS_AT[stage]} ${more[leaning]}`.split(' '), step), jobId: job.id };
}

/** Resolves to `{ settles }` after Mark paid, with the bill that the phone showed. */
export function takeStep(world, phone, { step: { name, jobId, which }, n }) {
  if (name === 'openEdit') return openEdit(world, phone, jobId, n);
  if (name === 'saveEdit') return saveEdit(world, phone);
  return phone.db.write(async (sql) =>
    jobId ? JOB_STEPS[name](sql, await needJob(sql, jobId), n) : OTHER_STEPS[name](sql, n, which),
  );
}
