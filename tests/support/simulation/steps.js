// What an owner does, through the app's own code. `n` is different for each step of a story.
import {
  addWork,
  billWhatWasUsed,
  letRestGo,
  removeAddedWork,
  takeOptions,
} from '../../../db/billChanges';
import { removeCustomer } from '../../../db/customers';
import { sendDocument } from '../../../db/documents';
import { saveEstimate } from '../../../db/estimates';
import {
  correctInvoice,
  createInvoice,
  setDueDate,
  setReference,
  withdrawInvoice,
} from '../../../db/invoices';
import { assignCrew, callOffJob, editJob, findJob, needJob, stepJob } from '../../../db/jobs';
import { addPayment, addRefund, markPaid, markUnpaid, removePayment } from '../../../db/payments';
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
import { refundable } from '../../../rules/job/payments';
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

function addJob(sql, customer, n) {
  const job = readPayload(madeUpJob(customer));
  const [base] = job.surfaces;
  const way = (id, productionRate) => ({
    ...base,
    id,
    productionRate,
    optional: true,
    insteadOf: base.id,
  });
  const surfaces = [base, way('way-slow', 60), way('way-quick', 150)];
  const extras = [
    extra('Masking', 2, 40, { id: 'extra-masking' }),
    extra('Gate', 1, 90, { id: 'option-gate', optional: true }),
  ];
  return editRecord(sql, 'job', `job-${n}`, {
    ...job,
    ...storedPrice({ ...estimateOf(job), surfaces, extras }),
  });
}

// Two other ways to blast the surface, and an optional extra.
const TAKEN = [[], ['way-slow'], ['way-quick', 'option-gate'], ['option-gate']];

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
    const surfaces = estimate.surfaces.map((surface) => ({ ...surface, areaSqft: 100 + n }));
    const primer = n % 3 === 0 ? [extra('Primer', 1, n, { id: `extra-${n}` })] : [];
    return storedPrice({ ...estimate, surfaces, extras: [...estimate.extras, ...primer] });
  }),
  describe: editDraft((_job, n) => ({ description: `Work ${n}` })),
  retitle: editDraft((_job, n) => ({ title: `Job ${n}` })),
  moveSite: editDraft((_job, n) => ({ siteAddress: `${n} Dock Road`, lat: n / 2, lon: -n })),
  changeCustomer: editDraft(async (_job, n, sql) => ({
    customerId: (await oneLive(sql, 'customer', n)).id,
  })),
  send: taking('send'),
  email: (sql, { job, invoice }) =>
    sendDocument(sql, job.id, invoice ? 'invoice' : 'estimate', 'pat@example.com'),
  accept: (sql, { job }, n) => stepJob(sql, job.id, 'accept', { takenIds: nth(TAKEN, n) }),
  takeOptions: (sql, { job }, n) => takeOptions(sql, job.id, nth(TAKEN, n)),
  setReference: (sql, { job }, n) => setReference(sql, job.id, `PO ${n}`),
  billHours: (sql, { job }, n) =>
    billWhatWasUsed(sql, job.id, { quantities: { 'extra-masking': 2 + n / 4 } }),
  billTax: (sql, { job }, n) => billWhatWasUsed(sql, job.id, { quantities: {}, taxPct: n / 10 }),
  letRestGo: onJob(letRestGo),
  callOff: onJob(callOffJob),
  resume: taking('resume'),
  refund: (sql, thread, n) =>
    addRefund(sql, thread.job.id, `refund-${n}`, {
      ...PAID,
      amount: Math.min(n, refundable(thread)),
    }),
  moveLastDay: (sql, { job }, n) =>
    stepJob(sql, job.id, 'schedule', {
      day: job.scheduledDate,
      lastDate: addDays('2026-06-01', n),
    }),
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

// A step forward counts several times, so that jobs get as far as being paid.
const STEPS_AT = {
  draft: 'send*4 email*2 reprice*2 describe retitle moveSite changeCustomer openEdit',
  sent: 'accept*6 email decline backToDraft*2 setReference',
  declined: 'backToSent*3',
  accepted: 'book*3 start complete*4 deposit addWork takeOptions assign backToSent*2 callOff',
  scheduled: 'start*2 complete*4 book*2 moveLastDay*2 unbook deposit assign*2 takeOptions callOff',
  in_progress:
    'complete*4 stop correctTime removeTime addWork billHours removePayment book callOff',
  called_off: 'resume*3 refund*2 correctTime',
  completed: 'invoice*7 addWork removeWork billHours takeOptions correctTime reopen callOff',
  invoiced: `markPaid*4 email deposit*3 withdraw addWork removeWork moveDueDate correctInvoice
    billHours billTax takeOptions letRestGo setReference`,
  paid: 'markUnpaid*2 removePayment refund removeWork',
};

const namesIn = (list) =>
  list.split(/\s+/).flatMap((entry) => {
    const [name, times = 1] = entry.split('*');
    return Array(Number(times)).fill(name);
  });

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
  async savePreset(sql, n, which) {
    const mediaTypeId = nth(await mediaIds(sql), which);
    const choices = { mediaTypeId, condition: 'heavy', complexity: 'flat' };
    await editRecord(sql, 'preset', `own-${n}`, {
      ...choices,
      name: `Tanks ${n}`,
      jobType: 'industrial',
      surfaces: [{ ...choices, id: 'first' }],
    });
  },
  presetTerms: editing('preset', (n) => ({ terms: `Terms ${n}` })),
  async removePreset(sql, _n, which) {
    const own = (await live(sql, 'preset')).filter(({ name }) => name);
    await editRecord(sql, 'preset', nth(own, which).id, { deleted: true });
  },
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
  return { name: nth(namesIn(`${STEPS_AT[stage]} ${more[leaning]}`), step), jobId: job.id };
}

/** Resolves to `{ settles }` after Mark paid, with the bill that the phone showed. */
export function takeStep(world, phone, { step: { name, jobId, which }, n }) {
  if (name === 'openEdit') return openEdit(world, phone, jobId, n);
  if (name === 'saveEdit') return saveEdit(world, phone);
  return phone.db.write(async (sql) =>
    jobId ? JOB_STEPS[name](sql, await needJob(sql, jobId), n) : OTHER_STEPS[name](sql, n, which),
  );
}
