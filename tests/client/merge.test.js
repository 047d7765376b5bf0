// A and B are two phones. B has not heard what A did, and acts later.
import { addWork, removeAddedWork } from '../../db/billChanges';
import { dismissConflict } from '../../db/conflicts';
import { removeCustomer } from '../../db/customers';
import { sendDocument } from '../../db/documents';
import { correctInvoice, createInvoice, setDueDate, withdrawInvoice } from '../../db/invoices';
import { assignCrew, editJob, stepJob } from '../../db/jobs';
import { nextRequest, readBacklog, takeAnswer } from '../../db/outbox';
import { addPayment, markPaid, markUnpaid, removePayment } from '../../db/payments';
import { addPhoto } from '../../db/photos';
import { picturesTo } from '../../db/pictures';
import { editRecord } from '../../db/records';
import { queuedSends } from '../../db/sends';
import { removeMedia } from '../../db/settings';
import { completeJob, startTimer, stopTimer } from '../../db/timers';
import { estimateOf, storedPrice } from '../../rules/pricing/storedPrice';
import { syncRecords } from '../../services/background/syncRecords';
import { barePhone } from '../support/barePhone';
import {
  acceptedJob,
  BUSINESS,
  crew,
  customer,
  extra,
  job,
  pricedBusiness,
  TINY_PNG,
} from '../support/records';
import { twoPhones } from '../support/twoPhones';

const harbor = customer();
const sam = crew('Sam');
const [luis, mia] = [crew('Luis'), crew('Mia')];
const ridge = customer('Ridge Farms');
const draft = job(harbor);
const sent = job(harbor, { estimateStatus: 'sent' });
const accepted = acceptedJob(harbor, 'none');
const done = acceptedJob(harbor, 'completed', { wasStarted: false });
const CASH = { method: 'cash', paidDate: '2026-01-06' };

const pair = twoPhones([
  ...pricedBusiness(),
  harbor,
  ridge,
  sam,
  luis,
  mia,
  draft,
  sent,
  accepted,
  done,
]);

async function reprice(phone, { id }, areaSqft) {
  const estimate = estimateOf(await phone.find('job', id));
  await phone.act(
    editJob,
    id,
    storedPrice({ ...estimate, surfaces: [{ ...estimate.surfaces[0], areaSqft }] }),
  );
}

describe.each(['a', 'b'])('when phone %s syncs first', (first) => {
  const settle = () => pair.settle(pair[first]);
  const bothShow = (...shown) => pair.bothShow(pair[first], ...shown);

  test("A accepts, books, completes, invoices and is paid; B's note undoes none of it", async () => {
    const { a, b } = pair;
    await a.act(stepJob, sent.id, 'accept');
    await a.act(stepJob, sent.id, 'schedule', { day: '2026-01-06' });
    await a.act(assignCrew, sent.id, sam.id, true);
    await a.act(completeJob, sent.id);
    await a.act(createInvoice, sent.id);
    await a.act(markPaid, sent.id, CASH);
    await b.act(editJob, sent.id, { notes: 'Gate code 4411' });
    await bothShow(sent, {
      stage: 'paid',
      job: {
        estimateStatus: 'accepted',
        jobStatus: 'completed',
        scheduledDate: '2026-01-06',
        crewIds: [sam.id],
        notes: 'Gate code 4411',
      },
    });
  });

  test('A marks paid; B moves the due date, and it stays Paid', async () => {
    await pair.a.act(createInvoice, done.id);
    await settle();
    await pair.a.act(markPaid, done.id, CASH);
    await pair.b.act(setDueDate, done.id, '2026-03-01');
    await bothShow(done, { invoice: { status: 'paid', ...CASH, dueDate: '2026-03-01' } });
  });

  test('A sets labor to $120; B changes the business phone, and both stand', async () => {
    await pair.a.act(editRecord, 'business', 'business', { laborRate: 120 });
    await pair.b.act(editRecord, 'business', 'business', { phone: '555-0100' });
    await settle();
    expect(await pair.a.find('business', 'business')).toMatchObject({
      laborRate: 120,
      phone: '555-0100',
    });
    expect(await pair.b.log()).toEqual([]);
  });

  test('A reprices a Draft and queues its email; B types a note: Sent at that price, with one email', async () => {
    await reprice(pair.a, draft, 300);
    await pair.a.act(sendDocument, draft.id, 'estimate', 'yard@example.com');
    await pair.b.act(editJob, draft.id, { notes: 'Call first' });
    await bothShow(draft, { stage: 'sent', job: { total: 766.41, notes: 'Call first' } });
    expect(await pair.a.db.read(queuedSends)).toHaveLength(1);
  });

  test('A sends; B reprices the Draft: the sent price stands, and the other is logged', async () => {
    await pair.a.act(stepJob, draft.id, 'send');
    await reprice(pair.b, draft, 300);
    await bothShow(draft, { stage: 'sent', job: { total: 681.98, areaSqft: 255 } }, [
      {
        title: 'Estimate 1 for Harbor Boatyard',
        why: expect.stringContaining('had not heard'),
        differences: [
          { label: 'Area', kept: '255 sq ft', lost: '300 sq ft' },
          { label: 'Total', kept: '$681.98', lost: '$766.41' },
        ],
      },
    ]);
  });

  test('A completes and invoices; B starts a timer: Completed, with the notes and the time', async () => {
    await pair.a.act(editJob, accepted.id, { notes: 'Two coats under the keel' });
    await pair.a.act(completeJob, accepted.id);
    await pair.a.act(createInvoice, accepted.id);
    await pair.b.act(startTimer, accepted.id, null);
    await bothShow(accepted, {
      stage: 'invoiced',
      job: { jobStatus: 'completed', notes: 'Two coats under the keel' },
      timeEntries: [{ end: null }],
    });
  });

  test.each([
    ['books it', (a) => a.act(stepJob, done.id, 'schedule', { day: '2026-02-01' })],
    ['invoices it', (a) => a.act(createInvoice, done.id)],
    ['takes a deposit', (a) => a.act(addPayment, done.id, 'deposit', { amount: 100, ...CASH })],
  ])('A %s; B takes it back to Draft and reprices: the agreed price stands', async (_what, act) => {
    await act(pair.a);
    for (const step of ['reopen', 'backToSent', 'backToDraft'])
      await pair.b.act(stepJob, done.id, step);
    await reprice(pair.b, done, 900);
    await settle();
    expect((await pair.b.thread(done)).job).toMatchObject({
      estimateStatus: 'accepted',
      total: 681.98,
      revision: 1,
    });
    expect(await pair.b.log()).not.toEqual([]);
  });

  test('notes changed on both phones keep both texts', async () => {
    await pair.a.act(editJob, draft.id, { notes: 'Mon\n8 bags' });
    await settle();
    const added = { a: 'Tipped $500', b: 'Tue\n8 bags\nTipped $50' };
    for (const name of ['a', 'b'])
      await pair[name].act(editJob, draft.id, { notes: `Mon\n8 bags\n${added[name]}` });
    await bothShow(draft, {
      job: { notes: `Mon\n8 bags\n${added[first]}\n${added[first === 'a' ? 'b' : 'a']}` },
    });
  });

  test.each([
    ['invoices it', (b) => b.act(createInvoice, done.id), { invoice: { number: 1 } }],
    [
      'adds a photo',
      (b) => b.act(addPhoto, 'shot', done.id, 'after'),
      { photos: [{ id: 'shot' }] },
    ],
    [
      'types a note',
      (b) => b.act(editJob, done.id, { notes: 'Paid?' }),
      { job: { notes: 'Paid?' } },
    ],
  ])('A deletes a job; B %s: the job is back, and the log says why', async (_what, act, kept) => {
    await pair.a.act(stepJob, done.id, 'remove');
    await act(pair.b);
    await bothShow(done, { ...kept, job: { ...kept.job, deleted: false, number: 4 } }, [
      { why: expect.stringContaining('so it is back'), opens: { entity: 'job', id: done.id } },
    ]);
  });

  test('two phones that each record a payment keep both, and together they pay the invoice', async () => {
    await pair.a.act(createInvoice, done.id);
    await settle();
    await pair.a.act(addPayment, done.id, 'one', { amount: 400, ...CASH });
    await pair.b.act(addPayment, done.id, 'two', { amount: 281.98, ...CASH });
    await bothShow(done, { stage: 'paid', payments: [{ amount: 400 }, { amount: 281.98 }] });
  });

  test('A removes a bounced check; B marks the rest paid: only that rest was received', async () => {
    await pair.a.act(createInvoice, done.id);
    await pair.a.act(addPayment, done.id, 'check', { amount: 300, ...CASH });
    await settle();
    await pair.a.act(removePayment, done.id, 'check');
    await pair.b.act(markPaid, done.id, CASH);
    await bothShow(done, { stage: 'invoiced', payments: [{ amount: 381.98 }] });
  });

  test("A takes a deposit; B corrects the invoice's site: both stand", async () => {
    await pair.a.act(createInvoice, done.id);
    await settle();
    await pair.a.act(addPayment, done.id, 'deposit', { amount: 100, ...CASH });
    await pair.b.act(correctInvoice, done.id, { siteAddress: '14 Dock Road' });
    await bothShow(done, { job: { siteAddress: '14 Dock Road' }, payments: [{}] });
  });

  test('both add work: each is billed, and what one took off stays off', async () => {
    const slip = extra('Slip', 1, 999);
    await pair.a.act(createInvoice, done.id);
    await pair.a.act(addWork, done.id, slip);
    await settle();
    await pair.a.act(removeAddedWork, done.id, slip.id);
    await pair.a.act(addWork, done.id, extra('Primer', 1, 400));
    await pair.b.act(addWork, done.id, extra('Rims', 1, 250));
    await bothShow(done, { job: { total: 1385.6, revision: 5 }, invoice: { total: 1385.6 } });
  });

  test('A invoices; B adds work: the invoice bills it', async () => {
    await pair.a.act(createInvoice, done.id);
    await pair.b.act(addWork, done.id, extra('Primer', 1, 100));
    await bothShow(done, {
      job: { total: 790.23 },
      invoice: { total: 790.23, issuedAs: { work: { extras: [{ amount: 100 }] } } },
    });
  });

  test('with 49 extras, each adds work: both stand, on the job and on its invoice', async () => {
    const extras = Array.from({ length: 49 }, (_, n) => extra(`Part ${n}`, 1, 10));
    const estimate = estimateOf(await pair.a.find('job', done.id));
    await pair.a.act(editJob, done.id, storedPrice({ ...estimate, extras }));
    await pair.a.act(createInvoice, done.id);
    await settle();
    await pair.a.act(addWork, done.id, extra('Primer', 1, 400));
    await pair.b.act(addWork, done.id, extra('Rims', 1, 250));
    await bothShow(done, { job: { total: 1916.03 }, invoice: { total: 1916.03 } });
    expect((await pair.b.thread(done)).invoice.issuedAs.work.extras).toHaveLength(51);
  });

  test('A adds work as B takes a deposit: the work stands, as a new revision', async () => {
    await pair.a.act(addWork, done.id, extra('Primer', 1, 100));
    await pair.b.act(addPayment, done.id, 'deposit', { amount: 100, ...CASH });
    await bothShow(done, { job: { total: 790.23, revision: 2 } });
  });

  test('A takes a deposit; B folds added work into a new Draft: the work is billed once', async () => {
    await pair.a.act(addWork, accepted.id, extra('Primer', 1, 100));
    await settle();
    await pair.a.act(addPayment, accepted.id, 'deposit', { amount: 100, ...CASH });
    for (const step of ['backToSent', 'backToDraft']) await pair.b.act(stepJob, accepted.id, step);
    await reprice(pair.b, accepted, 255);
    await bothShow(accepted, { stage: 'accepted', job: { total: 790.23, extras: [] } }, [{}]);
  });

  test('A sends; B gives the Draft to another customer: it stays with the one it was sent to', async () => {
    await pair.a.act(stepJob, draft.id, 'send');
    await pair.b.act(editJob, draft.id, { customerId: ridge.id });
    await bothShow(draft, { stage: 'sent', job: { customerId: harbor.id } }, [
      { differences: [{ label: 'Customer', kept: 'Harbor Boatyard', lost: 'Ridge Farms' }] },
    ]);
  });

  test('A emails a Draft; B reprices, sends and accepts it: that price stands, and the other is logged', async () => {
    await pair.a.act(sendDocument, draft.id, 'estimate', 'yard@example.com');
    await reprice(pair.b, draft, 300);
    for (const step of ['send', 'accept']) await pair.b.act(stepJob, draft.id, step);
    const total = { label: 'Total', kept: '$766.41', lost: '$681.98' };
    await bothShow(draft, { stage: 'accepted', job: { total: 766.41 } }, [
      { differences: expect.arrayContaining([total]) },
    ]);
  });

  test('B books Jan 10; A then books Jan 12; B then types a note: Jan 12', async () => {
    await pair.b.act(stepJob, accepted.id, 'schedule', { day: '2026-01-10' });
    await pair.a.act(stepJob, accepted.id, 'schedule', { day: '2026-01-12' });
    await pair.b.act(editJob, accepted.id, { notes: 'Bring tarps' });
    await bothShow(accepted, { job: { scheduledDate: '2026-01-12', notes: 'Bring tarps' } }, [
      { differences: [{ label: 'Job date', kept: 'Jan 12, 2026', lost: 'Jan 10, 2026' }] },
    ]);
  });

  test('A changes one line of a note; B adds a line: both edits, once', async () => {
    await pair.a.act(editJob, draft.id, { notes: 'Gate 4411\nDog in yard' });
    await settle();
    await pair.a.act(editJob, draft.id, { notes: 'Gate 4411\nDog is tied up' });
    await pair.b.act(editJob, draft.id, { notes: 'Gate 4411\nDog in yard\nBring tarps' });
    await bothShow(draft, { job: { notes: 'Gate 4411\nDog is tied up\nBring tarps' } });
  });

  test('notes that are too long together: the later stands, and the other is logged', async () => {
    await pair.a.act(editJob, draft.id, { notes: 'a'.repeat(6000) });
    await pair.b.act(editJob, draft.id, { notes: 'b'.repeat(6000) });
    await bothShow(draft, { job: { notes: 'b'.repeat(6000) } }, [
      { differences: [{ label: 'Notes', lost: 'a'.repeat(6000) }] },
    ]);
  });

  test('A assigns Luis and takes Sam off; B assigns Mia: Luis and Mia', async () => {
    await pair.a.act(assignCrew, accepted.id, sam.id, true);
    await settle();
    await pair.a.act(assignCrew, accepted.id, luis.id, true);
    await pair.a.act(assignCrew, accepted.id, sam.id, false);
    await pair.b.act(assignCrew, accepted.id, mia.id, true);
    await bothShow(accepted, {
      job: { crewIds: first === 'a' ? [luis.id, mia.id] : [mia.id, luis.id] },
    });
  });

  /** The record is back on both phones, and the log says why. */
  async function isBack(entity, id, fields) {
    await settle();
    for (const phone of [pair.a, pair.b]) {
      expect(await phone.find(entity, id)).toMatchObject({ ...fields, deleted: false });
      expect(await phone.log()).toMatchObject([
        { why: expect.stringMatching(/back\.$/), opens: { entity, id } },
      ]);
    }
  }

  test('A deletes a customer; B edits that customer: they are back, with the edit', async () => {
    await pair.a.act(removeCustomer, ridge.id);
    await pair.b.act(editRecord, 'customer', ridge.id, { phone: '555-0100' });
    await isBack('customer', ridge.id, { phone: '555-0100' });
  });

  test('A deletes a customer; B gives them a job: they are back', async () => {
    await pair.a.act(removeCustomer, ridge.id);
    await pair.b.act(editJob, draft.id, { customerId: ridge.id });
    await isBack('customer', ridge.id);
  });

  test('A removes a media; B puts it in a preset: it is back', async () => {
    await pair.a.act(editRecord, 'mediaType', 'grit', { name: 'Black Beauty', pricePerLb: 0.1 });
    await settle();
    await pair.a.act(removeMedia, 'grit');
    await pair.b.act(editRecord, 'preset', 'auto', { mediaTypeId: 'grit' });
    await isBack('mediaType', 'grit', { name: 'Black Beauty' });
  });

  test("A deletes a job; B stops its timer: the job is back, with B's time", async () => {
    await pair.b.act(startTimer, accepted.id, null);
    await settle();
    await pair.b.sync();
    await pair.a.sync();
    await pair.a.act(stepJob, accepted.id, 'remove');
    await pair.b.act(stopTimer, accepted.id, null);
    await bothShow(accepted, { timeEntries: [{ end: expect.any(String) }] }, [
      { why: expect.stringContaining('so it is back') },
    ]);
  });

  test("both phones fill in Setup: B's blanks replace nothing, and a real clash is logged", async () => {
    const account = await pair.server.signIn();
    const setups = {
      a: { ...BUSINESS, logoId: 'logo', terms: 'Net 14' },
      b: {
        name: 'Gulf Coast',
        laborRate: 80,
        travelFee: 0,
        markupPct: 0,
        taxPct: 0,
        phone: '555-0100',
      },
    };
    const phones = {};
    for (const [name, fields] of Object.entries(setups)) {
      phones[name] = await barePhone(await pair.server.signIn(account.email), {
        now: () => (pair.time += 1000),
      });
      await phones[name].edit('business', 'business', fields);
    }
    await pair.settle(phones[first], phones[first === 'a' ? 'b' : 'a']);
    expect(await phones.a.find('business', 'business')).toMatchObject({
      ...setups.a,
      name: 'Gulf Coast',
      phone: '555-0100',
    });
    const [{ payload }, ...others] = await account.records('conflict');
    expect([payload.lost.payload, others]).toEqual([
      { ...payload.kept.payload, name: BUSINESS.name },
      [],
    ]);
  });

  test('after one edit on a clock three years fast, the later edit still wins', async () => {
    const { a, b } = pair;
    pair.time = Date.now() + 3 * 365 * 86_400_000;
    await a.act(editRecord, 'customer', harbor.id, { phone: 'From the future' });
    await settle();
    pair.time = Date.now();
    await b.edit('customer', harbor.id, { phone: 'Earlier' });
    pair.time += 1;
    await a.edit('customer', harbor.id, { phone: 'Later' });
    await settle();
    expect((await b.find('customer', harbor.id)).phone).toBe('Later');
  });
});

test('an undo stands even when the reply to its step was lost', async () => {
  const { a } = pair;
  await a.act(createInvoice, done.id);
  await a.sync();
  await a.act(markPaid, done.id, CASH);
  await expect(
    a.sync((request) => a.post(request).then(() => Promise.reject(new Error('Lost')))),
  ).rejects.toThrow('Lost');
  await a.act(markUnpaid, done.id);
  await pair.settle();
  expect((await pair.b.thread(done)).stage).toBe('invoiced');
  expect(await pair.b.log()).toEqual([]);
});

test('A has written a note; B types one sentence on a slow signal: two lines', async () => {
  const { a, b } = pair;
  await a.act(editJob, draft.id, { notes: 'Gate code 4411' });
  await a.sync();
  const sentence = 'Bring the long hose and tarps';
  const type = (length) => b.act(editJob, draft.id, { notes: sentence.slice(0, length) });
  await type(1);
  // Each call is still on its way when the next letters are saved.
  for (let length = 5; length <= sentence.length; length += 4) {
    const answer = await b.post(await b.db.read(nextRequest));
    await type(length);
    await b.db.write(takeAnswer, answer);
  }
  await pair.settle(b);
  expect((await a.find('job', draft.id)).notes).toBe(`Gate code 4411\n${sentence}`);
  expect(await a.log()).toEqual([]);
});

test('on a signal that carries one row a call, a job still goes with its invoice and payments', async () => {
  const { a, b } = pair;
  await a.act(createInvoice, done.id);
  await a.act(addPayment, done.id, 'deposit', { amount: 100, ...CASH });
  await pair.settle();
  await a.act(removePayment, done.id, 'deposit');
  await a.act(withdrawInvoice, done.id);
  for (const step of ['reopen', 'backToSent']) await a.act(stepJob, done.id, step);
  await syncRecords(a.db, a.post, null, () => 1 / 500);
  await b.sync();
  expect([(await b.thread(done)).stage, await b.log()]).toEqual(['sent', []]);
});

test('on that signal, a phone that lets go of a media and removes it does not bring it back', async () => {
  const { a } = pair;
  await a.act(editRecord, 'mediaType', 'grit', { name: 'Black Beauty', pricePerLb: 0.1 });
  await a.act(editRecord, 'preset', 'auto', { mediaTypeId: 'grit' });
  await a.sync();
  await a.act(editRecord, 'preset', 'auto', { mediaTypeId: 'garnet' });
  await a.act(removeMedia, 'grit');
  await syncRecords(a.db, a.post, null, () => 1 / 500);
  expect([(await a.find('mediaType', 'grit')).deleted, await a.log()]).toEqual([true, []]);
});

describe('Delete job', () => {
  async function deleteWorkedJob() {
    const { a, b, account } = pair;
    await b.act(startTimer, accepted.id, null);
    await b.act(addPhoto, 'shot', accepted.id, 'before');
    await account.send('PUT', '/photos/shot', TINY_PNG);
    await b.act(completeJob, accepted.id);
    await b.act(createInvoice, accepted.id);
    await pair.settle(b, a);
    await a.act(stepJob, accepted.id, 'remove');
    await a.sync();
  }

  test('takes its photos, time and invoice from the server and every phone', async () => {
    await deleteWorkedJob();
    const fresh = await pair.newPhone();
    await pair.settle(pair.b, fresh);
    const ofJob = (await pair.account.records()).filter(({ id, payload }) =>
      [id, payload.jobId].includes(accepted.id),
    );
    expect(ofJob.map(({ entity, deleted }) => `${entity} ${deleted}`).sort()).toEqual([
      'invoice true',
      'job true',
      'photo true',
      'timeEntry true',
    ]);
    expect((await pair.account.send('GET', '/photos/shot')).status).toBe(404);
    expect(await pair.b.db.read(picturesTo, 'remove')).toHaveLength(1);
    expect(await fresh.db.read(picturesTo, 'download')).toEqual([]);
    expect(await fresh.log()).toEqual([]);
  });

  test('gives back its time and invoice if another phone was paid meanwhile', async () => {
    await deleteWorkedJob();
    await pair.b.act(markPaid, accepted.id, CASH);
    await pair.settle(pair.b);
    expect(await pair.a.thread(accepted)).toMatchObject({
      stage: 'paid',
      timeEntries: [{}],
      photos: [],
    });
  });

  test("is not undone by the same phone's own earlier work", async () => {
    await pair.a.act(startTimer, accepted.id, null);
    await pair.a.act(stopTimer, accepted.id, null);
    await pair.a.act(stepJob, accepted.id, 'remove');
    await pair.settle();
    expect([await pair.b.thread(accepted), await pair.b.log()]).toEqual([null, []]);
  });
});

test('a log entry is unread on the phones that were there, and is dismissed on all at once', async () => {
  const { a, b } = pair;
  await a.act(stepJob, accepted.id, 'schedule', { day: '2026-02-01' });
  await b.act(stepJob, accepted.id, 'schedule', { day: '2026-03-01' });
  await pair.settle();
  const fresh = await pair.newPhone();
  await fresh.sync();
  const unread = () =>
    Promise.all([a, b, fresh].map(async ({ db }) => (await db.read(readBacklog)).unreadConflicts));
  expect(await unread()).toEqual([1, 1, 0]);
  const [entry] = await fresh.log();
  expect(entry).toMatchObject({
    title: 'Estimate 3 for Harbor Boatyard',
    opens: { entity: 'job', id: accepted.id },
    differences: [{ label: 'Job date', kept: 'Mar 1, 2026', lost: 'Feb 1, 2026' }],
  });
  await a.act(dismissConflict, entry.id);
  await pair.settle();
  expect([await unread(), await b.log()]).toEqual([[0, 0, 0], []]);
});
