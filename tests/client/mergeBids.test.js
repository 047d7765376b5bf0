// Options, details, presets and jobs that change, on two phones. B has not heard what A did, and acts later.
import { addWork, billWhatWasUsed, takeOptions } from '../../db/billChanges';
import { hasConflictLog } from '../../db/conflicts';
import { createInvoice } from '../../db/invoices';
import { callOffJob, editJob, stepJob } from '../../db/jobs';
import { addPayment, addRefund } from '../../db/payments';
import { editRecord, editRecords } from '../../db/records';
import { startTimer, stopTimer } from '../../db/timers';
import { keptRateOf } from '../../rules/pricing/settings';
import { estimateOf, storedPrice } from '../../rules/pricing/storedPrice';
import {
  acceptedJob,
  customer,
  extra,
  job,
  pricedBusiness,
  repriced,
  surface,
} from '../support/records';
import { beamsBid } from '../support/sampleJobs';
import { twoPhones } from '../support/twoPhones';

const harbor = customer();
const draft = job(harbor);
const bid = beamsBid(job(harbor, { estimateStatus: 'sent' }));
const won = beamsBid(acceptedJob(harbor, 'none'));
const booked = acceptedJob(harbor, 'scheduled', { scheduledDate: '2026-01-08' });
const done = repriced(acceptedJob(harbor, 'completed'), {
  extras: [extra('Masking', 16, 10, { id: 'masking' }), extra('Tarps', 2, 20, { id: 'tarps' })],
});
const wheels = surface({ name: 'Wheels', areaSqft: 20 });
const WHEELS = { ...wheels, jobType: 'auto', name: 'Wheels', surfaces: [wheels] };
const CASH = { method: 'cash', paidDate: '2026-01-06' };

const pair = twoPhones([...pricedBusiness(), harbor, draft, bid, won, booked, done]);

async function editSurface(phone, { id }, fields) {
  const {
    surfaces: [first, ...others],
    ...estimate
  } = estimateOf(await phone.find('job', id));
  await phone.act(
    editJob,
    id,
    storedPrice({ ...estimate, surfaces: [{ ...first, ...fields }, ...others] }),
  );
}

const showing = (...differences) => ({ differences: expect.arrayContaining(differences) });

describe.each(['a', 'b'])('when phone %s syncs first', (first) => {
  const bothShow = (...shown) => pair.bothShow(pair[first], ...shown);

  test('A accepts with options as B revises: the accepted bid stands, with them', async () => {
    await pair.a.act(stepJob, bid.id, 'accept', { takenIds: ['sp10', 'primer'] });
    await pair.b.act(stepJob, bid.id, 'backToDraft');
    await editSurface(pair.b, bid, { finish: 'sp14' });
    await pair.b.act(editJob, bid.id, { title: 'Beams, again', terms: 'Net 7' });
    await pair.b.act(stepJob, bid.id, 'send');
    const accepted = { total: 5882.33, takenIds: ['sp10', 'primer'], revision: 1, title: null };
    await bothShow(bid, { stage: 'accepted', job: accepted }, [
      showing(
        {
          label: 'Finish, surface 1',
          kept: expect.stringContaining('SP 6'),
          lost: expect.stringContaining('SP 14'),
        },
        { label: 'Title', kept: 'none', lost: 'Beams, again' },
        { label: 'Terms', kept: 'none', lost: 'Net 7' },
      ),
    ]);
  });

  test.each([[['sp7']], [[]]])(
    'A accepts with SP 10, and B with %j: one answer stands whole, and the other is logged',
    async (ofB) => {
      const answers = { a: ['sp10'], b: ofB };
      for (const name of ['a', 'b'])
        await pair[name].act(stepJob, bid.id, 'accept', { takenIds: answers[name] });
      await bothShow(bid, { job: { takenIds: answers[first] } }, [
        showing(expect.objectContaining({ label: 'Options taken' })),
      ]);
    },
  );

  test('A changes the options of an accepted bid as B takes a deposit: both stand', async () => {
    await pair.a.act(takeOptions, won.id, ['sp10', 'primer']);
    await pair.b.act(addPayment, won.id, 'deposit', { amount: 500, ...CASH });
    await bothShow(won, {
      job: { total: 5882.33, revision: 2, revisedDate: '2026-01-06' },
      payments: [{ amount: 500 }],
    });
  });

  test('A sends a Draft as B gives it a deposit and a reference: only the reference stands', async () => {
    await pair.a.act(stepJob, draft.id, 'send');
    const details = { deposit: { by: 'percent', value: 25 }, validDays: 30, reference: 'PO 7' };
    await pair.b.act(editJob, draft.id, details);
    await bothShow(draft, { job: { deposit: null, validDays: null, reference: 'PO 7' } }, [
      {
        differences: [
          { label: 'Valid for', lost: '30 days' },
          { label: 'Deposit', lost: '25%' },
        ],
      },
    ]);
  });

  test('each corrects a quantity, and B the tax: all are billed', async () => {
    await pair.a.act(createInvoice, done.id);
    await pair.settle();
    await pair.a.act(billWhatWasUsed, done.id, { quantities: { masking: 21.5 } });
    await pair.b.act(billWhatWasUsed, done.id, { quantities: { tarps: 3 }, taxPct: 10 });
    await bothShow(done, { job: { total: 995.5, revision: 3 }, invoice: { total: 995.5 } });
  });

  test('both correct one quantity: the later stands, and the other is logged', async () => {
    await pair.a.act(billWhatWasUsed, done.id, { quantities: { masking: 21.5 } });
    await pair.b.act(billWhatWasUsed, done.id, { quantities: { masking: 18 } });
    await bothShow(done, { job: { billedQuantities: [{ id: 'masking', quantity: 18 }] } }, [
      showing({ label: 'Billed, Masking', kept: '18', lost: '21.5' }),
    ]);
  });

  test('each gives a discount, and together they pass the bill: both stand, and nothing is owed', async () => {
    await pair.a.act(createInvoice, done.id);
    await pair.settle();
    for (const phone of [pair.a, pair.b])
      await phone.act(addWork, done.id, extra('Discount', 1, -500));
    await bothShow(done, { job: { addedWork: [{}, {}], total: 0 }, invoice: { total: 0 } });
  });

  test("a booking's first and last day come from one phone", async () => {
    await pair.a.act(editJob, booked.id, { lastDate: '2026-01-09' });
    await pair.b.act(stepJob, booked.id, 'schedule', { day: '2026-02-02' });
    await bothShow(booked, { job: { scheduledDate: '2026-02-02', lastDate: null } }, [
      showing({ label: 'Last day', kept: 'none', lost: 'Jan 9, 2026' }),
    ]);
  });

  describe('A calls off a job with a $200 deposit, and refunds $150', () => {
    const told = { why: expect.stringContaining('It stays called off'), opens: { id: booked.id } };
    const calledOff = { stage: 'called_off', payments: [{ amount: 200 }, { amount: -150 }] };
    beforeEach(async () => {
      await pair.a.act(addPayment, booked.id, 'deposit', { amount: 200, ...CASH });
      await pair.settle();
      await pair.a.act(callOffJob, booked.id);
      await pair.a.act(addRefund, booked.id, 'refund', { amount: 150, ...CASH });
    });

    test('B starts a timer: it stays called off, the timer stops, and the owner is told', async () => {
      await pair.b.act(startTimer, booked.id, null);
      const stopped = { ...calledOff, timeEntries: [{ end: expect.any(String) }] };
      const whys = [told.why, expect.stringContaining('so it was stopped')];
      await bothShow(
        booked,
        stopped,
        expect.arrayContaining(whys.map((why) => expect.objectContaining({ why }))),
      );
    });

    test('B works on it and stops: it keeps the time, and the owner is told', async () => {
      await pair.b.act(startTimer, booked.id, null);
      await pair.b.act(stopTimer, booked.id, null);
      await bothShow(booked, { ...calledOff, timeEntries: [{}] }, [told]);
    });

    test("B stops a timer that the server had stopped: B's time stands, with no further entry", async () => {
      await pair.b.act(startTimer, booked.id, null);
      await pair.b.sync();
      await pair.a.sync();
      const logged = await pair.a.log();
      await pair.b.act(stopTimer, booked.id, null);
      await bothShow(booked, { timeEntries: [{ end: new Date(pair.time).toISOString() }] }, logged);
    });

    test('B completes and invoices it: it is on again, and that is logged', async () => {
      await pair.b.act(stepJob, booked.id, 'complete');
      await pair.b.act(createInvoice, booked.id);
      await bothShow(booked, { stage: 'invoiced', job: { calledOffDate: null } }, [
        { differences: [{ label: 'Called off', kept: 'none', lost: 'Jan 6, 2026' }] },
      ]);
    });

    test('B types a note, or calls it off a day later: nothing is logged', async () => {
      await pair.b.act(editJob, booked.id, { notes: 'They sold the boat' });
      pair.time += 86_400_000;
      await pair.b.act(callOffJob, booked.id);
      await bothShow(booked, { ...calledOff, job: { notes: 'They sold the boat' } });
      expect(await pair.a.db.read(hasConflictLog)).toBe(false);
    });

    test('once both know, A puts it back on as B refunds the rest: both stand', async () => {
      await pair.settle();
      await pair.a.act(stepJob, booked.id, 'resume');
      await pair.b.act(addRefund, booked.id, 'rest', { amount: 50, ...CASH });
      await bothShow(booked, { stage: 'scheduled', payments: [{}, {}, { amount: -50 }] });
    });
  });

  test('A removes a preset; B keeps a rate for it: it is back', async () => {
    const { a, b } = pair;
    await a.act(editRecord, 'preset', 'wheels', WHEELS);
    await pair.settle();
    await a.act(editRecord, 'preset', 'wheels', { deleted: true });
    await b.act(
      editRecords,
      'keptRate',
      keptRateOf('consumptionRate', { ...wheels, presetId: 'wheels' }, 2),
    );
    await pair.settle(pair[first]);
    expect((await a.find('preset', 'wheels')).deleted).toBe(false);
    expect(await a.log()).toMatchObject([
      { title: 'Wheels preset', why: expect.stringContaining('it is back') },
    ]);
  });

  test('both save over a preset, and A renames it: the later work stands whole, under that name', async () => {
    const { a, b } = pair;
    await a.act(editRecord, 'preset', 'wheels', WHEELS);
    await pair.settle();
    await a.act(editRecord, 'preset', 'wheels', { name: 'Rims', extras: [extra('Primer', 1, 40)] });
    await b.act(editRecord, 'preset', 'wheels', { surfaces: [{ ...wheels, areaSqft: 30 }] });
    await pair.settle(pair[first]);
    expect(await a.find('preset', 'wheels')).toMatchObject({
      name: 'Rims',
      surfaces: [{ areaSqft: 30 }],
      extras: [],
    });
    expect(await b.log()).toMatchObject([
      { title: 'Rims preset', differences: [{ label: 'Surfaces' }, { label: 'Extras' }] },
    ]);
    expect(await b.db.read(hasConflictLog)).toBe(true);
  });
});
