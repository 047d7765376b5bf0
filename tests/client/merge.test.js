// A and B are two phones. B has not heard what A did, and acts later.
import { addWork, removeAddedWork } from '../../db/addedWork';
import { dismissConflict } from '../../db/conflicts';
import { sendDocument } from '../../db/documents';
import { correctInvoice, createInvoice, setDueDate } from '../../db/invoices';
import { assignCrew, editJob, stepJob } from '../../db/jobs';
import { readBacklog } from '../../db/outbox';
import { addPayment, markPaid, markUnpaid, removePayment } from '../../db/payments';
import { addPhoto } from '../../db/photos';
import { picturesTo } from '../../db/pictures';
import { editRecord } from '../../db/records';
import { queuedSends } from '../../db/sends';
import { completeJob, startTimer, stopTimer } from '../../db/timers';
import { estimateOf, storedPrice } from '../../rules/pricing/storedPrice';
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
const draft = job(harbor);
const sent = job(harbor, { estimateStatus: 'sent' });
const accepted = acceptedJob(harbor, 'none');
const done = acceptedJob(harbor, 'completed', { wasStarted: false });
const CASH = { method: 'cash', paidDate: '2026-01-06' };

const pair = twoPhones([...pricedBusiness(), harbor, sam, draft, sent, accepted, done]);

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
  /** Both phones show this, and the log holds just these entries. */
  async function bothShow(forJob, thread, log = []) {
    await settle();
    for (const phone of [pair.a, pair.b]) {
      expect(await phone.thread(forJob)).toMatchObject(thread);
      expect(await phone.log()).toMatchObject(log);
    }
  }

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

  test('both mark the rest paid: it is received once, and Mark unpaid takes just that back', async () => {
    await pair.a.act(createInvoice, done.id);
    await pair.a.act(addPayment, done.id, 'zelle', { amount: 300, ...CASH });
    await settle();
    for (const phone of [pair.a, pair.b]) await phone.act(markPaid, done.id, CASH);
    await bothShow(done, { stage: 'paid', payments: [{ amount: 300 }, { amount: 381.98 }] });
    await pair.b.act(markUnpaid, done.id);
    await bothShow(done, { stage: 'invoiced', payments: [{ amount: 300 }] });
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

  test('A is paid; B adds work: what was paid stays paid, and the work stays on the job', async () => {
    await pair.a.act(createInvoice, done.id);
    await settle();
    await pair.a.act(markPaid, done.id, CASH);
    await pair.b.act(addWork, done.id, extra('Primer', 1, 100));
    await bothShow(done, { job: { total: 790.23 }, invoice: { total: 681.98, status: 'paid' } }, [
      { title: 'Invoice 1 for Harbor Boatyard' },
    ]);
    await pair.a.act(markUnpaid, done.id);
    expect((await pair.a.thread(done)).invoice.total).toBe(790.23);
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
