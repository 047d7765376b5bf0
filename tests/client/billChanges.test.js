// What changes on a bill after acceptance, and what the accountant's export makes of it.
import { addWork, billWhatWasUsed, letRestGo, takeOptions } from '../../db/billChanges';
import { correctInvoice, createInvoice, setReference, withdrawInvoice } from '../../db/invoices';
import { editJob, stepJob } from '../../db/jobs';
import { addPayment, markPaid, markUnpaid, removePayment } from '../../db/payments';
import { isBehindCustomer } from '../../rules/job/invoice';
import { billOf } from '../../rules/pricing/bill';
import { estimateOf, storedPrice } from '../../rules/pricing/storedPrice';
import { Refusal } from '../../rules/refusal';
import { exported } from '../support/exports';
import { acceptedJob, customer, extra, job, pricedBusiness, repriced } from '../support/records';
import { beamsBid } from '../support/sampleJobs';
import { twoPhones } from '../support/twoPhones';

const harbor = customer('Harbor Boatyard');
const done = acceptedJob(harbor, 'completed');
const bid = beamsBid(job(harbor, { estimateStatus: 'sent', sentDate: '2026-01-02' }));
const labor = extra('Hand work', 16, 90, { unit: 'h' });
const hourly = repriced(acceptedJob(harbor, 'completed'), { extras: [labor] });
const CHECK = { method: 'check', paidDate: '2026-01-06' };
const DAY = 86_400_000;

const pair = twoPhones([...pricedBusiness(), harbor, done, bid, hourly]);

async function invoiceOf(made) {
  if (made === bid) await pair.a.act(stepJob, made.id, 'complete');
  await pair.a.act(createInvoice, made.id);
  await pair.settle();
  return (await pair.b.thread(made)).invoice;
}

describe('options', () => {
  const accept = (phone, takenIds) => phone.act(stepJob, bid.id, 'accept', { takenIds });

  test('with SP 10 and primer taken, the invoice is $5,882.33', async () => {
    await accept(pair.a, ['sp10', 'primer']);
    expect(await invoiceOf(bid)).toMatchObject({
      total: 5882.33,
      issuedAs: { work: { taxAmt: 435.73 } },
    });
    expect((await pair.b.thread(bid)).job).toMatchObject({ revision: 1, revisedDate: null });
  });

  test('a change raises the revision, dates it and follows onto the invoice, until that is paid', async () => {
    const { a } = pair;
    await accept(a, ['sp10']);
    await invoiceOf(bid);
    pair.time += 20 * DAY;
    for (let tap = 0; tap < 2; tap += 1) await a.act(takeOptions, bid.id, ['sp7']);
    expect(await a.thread(bid)).toMatchObject({
      job: { revision: 2, revisedDate: '2026-01-26', sentDate: '2026-01-02' },
      invoice: { total: 1704.24 },
    });
    await a.act(markPaid, bid.id, CHECK);
    await expect(a.act(takeOptions, bid.id, [])).rejects.toThrow('until the job is paid');
  });

  test('two ways for one surface are refused, and Back to Sent takes none', async () => {
    const { a } = pair;
    await expect(accept(a, ['sp10', 'sp7'])).rejects.toThrow(Refusal);
    await accept(a, ['rail']);
    await a.act(stepJob, bid.id, 'backToSent');
    expect((await a.thread(bid)).job).toMatchObject({ total: 3035.88, takenIds: [] });
  });

  test.each(['a', 'b'])(
    'A accepts while B revises, and %s syncs first: what was accepted stands, and B is told',
    async (first) => {
      const { a, b } = pair;
      await accept(a, ['sp10', 'primer']);
      await b.act(stepJob, bid.id, 'backToDraft');
      const estimate = estimateOf((await b.thread(bid)).job);
      const surfaces = estimate.surfaces.filter(({ id }) => id !== 'sp10');
      await b.act(editJob, bid.id, storedPrice({ ...estimate, surfaces, markupPct: 30 }));
      await pair.settle(pair[first]);
      expect((await invoiceOf(bid)).total).toBe(5882.33);
      expect(await b.log()).toHaveLength(1);
    },
  );
});

test('the reference can be added until the invoice is paid, and prints on it', async () => {
  const { a } = pair;
  await invoiceOf(done);
  await a.act(setReference, done.id, 'PO 4471');
  expect(await a.thread(done)).toMatchObject({
    job: { revision: 1 },
    invoice: { issuedAs: { work: { reference: 'PO 4471' } } },
  });
  await a.act(markPaid, done.id, CHECK);
  await expect(a.act(setReference, done.id, 'PO 1')).rejects.toThrow('already paid');
});

describe('Bill what was used', () => {
  const use = (quantity) => ({ quantities: { [labor.id]: quantity } });

  test('16 hours quoted and 21.5 billed are one line, on top of the agreed blasting', async () => {
    const { a } = pair;
    await invoiceOf(hourly);
    await a.act(billWhatWasUsed, hourly.id, use(21.5));
    const { job: billed, invoice } = await a.thread(hourly);
    expect(invoice).toMatchObject({
      total: 2776.61,
      issuedAs: { work: { extras: [{ quantity: 21.5, amount: 1935 }] } },
    });
    expect([billed.revision, billOf(billed).blasting]).toEqual([2, 630]);
    await a.act(billWhatWasUsed, hourly.id, use(16));
    expect((await a.thread(hourly)).job).toMatchObject({ total: 2240.78, billedQuantities: [] });
    await a.act(markPaid, hourly.id, CHECK);
    await expect(a.act(billWhatWasUsed, hourly.id, use(1))).rejects.toThrow(
      'until the job is paid',
    );
  });

  test('A corrects the hours and B the tax: both stand', async () => {
    const { a, b } = pair;
    await invoiceOf(hourly);
    await a.act(billWhatWasUsed, hourly.id, use(21.5));
    await b.act(billWhatWasUsed, hourly.id, { taxPct: 10 });
    await pair.settle();
    expect([(await a.thread(hourly)).invoice.total, await a.log()]).toEqual([2821.5, []]);
  });
});

test('make the customer exempt, then Correct: $630.00, and the tax is back if that is undone', async () => {
  const { a } = pair;
  await invoiceOf(done);
  for (const [taxExempt, total] of [
    [true, 630],
    [false, 681.98],
  ]) {
    await a.edit('customer', harbor.id, { taxExempt });
    expect(isBehindCustomer(await a.thread(done))).toBe(true);
    await a.act(correctInvoice, done.id);
    await pair.settle();
    const thread = await pair.b.thread(done);
    expect([thread.invoice.total, isBehindCustomer(thread)]).toEqual([total, false]);
    expect(await exported(a, 'invoices')).toMatchObject([
      taxExempt
        ? { Taxable: 0, Untaxed: 630, Tax: 0, 'Tax exempt': 'Yes' }
        : { Taxable: 630, Untaxed: 0, Tax: 51.98, 'Tax exempt': 'No' },
    ]);
  }
});

test('tax that is billed to an exempt customer is not exported as exempt', async () => {
  const { a } = pair;
  await invoiceOf(done);
  await a.edit('customer', harbor.id, { taxExempt: true });
  await a.act(correctInvoice, done.id);
  await a.act(billWhatWasUsed, done.id, { taxPct: 8.25 });
  expect(await exported(a, 'invoices')).toMatchObject([{ Tax: 51.98, 'Tax exempt': 'No' }]);
});

test('a customer pays $680 of $681.98, and the rest is let go once, even on two phones', async () => {
  const { a, b } = pair;
  await invoiceOf(done);
  await expect(a.act(letRestGo, done.id)).rejects.toThrow('Add what the customer paid');
  await a.act(addPayment, done.id, 'check', { amount: 680, ...CHECK });
  await pair.settle();
  for (const phone of [a, b]) await phone.act(letRestGo, done.id);
  await pair.settle();
  expect(await exported(b, 'invoices')).toMatchObject([{ Total: 680, Paid: 680, Status: 'Paid' }]);
  expect(await exported(b, 'payments')).toMatchObject([{ Amount: 680 }]);
  await b.act(markUnpaid, done.id);
  expect(await b.thread(done)).toMatchObject({
    invoice: { total: 681.98, status: 'unpaid' },
    payments: [{ amount: 680 }],
  });
});

test('A lets the rest go, and so does B after adding work: one discount stands, and the other is logged', async () => {
  const { a, b } = pair;
  await a.act(addPayment, done.id, 'deposit', { amount: 600, ...CHECK });
  await invoiceOf(done);
  await a.act(letRestGo, done.id);
  await b.act(addWork, done.id, extra('Primer', 1, 100));
  await b.act(letRestGo, done.id);
  await pair.settle();
  expect((await a.thread(done)).invoice).toMatchObject({ total: 600, status: 'paid' });
  expect(await a.log()).toHaveLength(1);
});

test('letting the rest go a second time enlarges the one discount', async () => {
  const { a } = pair;
  for (const amount of [600, 80])
    await a.act(addPayment, done.id, `${amount}`, { amount, ...CHECK });
  await invoiceOf(done);
  await a.act(letRestGo, done.id);
  await a.act(removePayment, done.id, '80');
  await a.act(letRestGo, done.id);
  expect(await a.thread(done)).toMatchObject({
    job: { addedWork: [{ unitPrice: -81.98 }] },
    invoice: { total: 600, status: 'paid' },
  });
});

test('an invoice falls due after the days to pay, and a withdrawn one is issued again with new dates', async () => {
  const { a } = pair;
  expect((await invoiceOf(done)).dueDate).toBe('2026-01-20');
  await a.act(withdrawInvoice, done.id);
  expect(await a.thread(done)).toMatchObject({ invoice: null, withdrawn: { number: 1 } });
  await a.edit('business', 'business', { daysToPay: 30 });
  pair.time += 31 * DAY;
  expect(await invoiceOf(done)).toMatchObject({
    number: 1,
    issueDate: '2026-02-06',
    dueDate: '2026-03-08',
  });
  expect((await a.thread(done)).withdrawn).toBeNull();
});

describe('the export of invoices', () => {
  test('$630 of blasting at 8.25% and an untaxed $200 are 630 taxable, 200 untaxed and 51.98 of tax', async () => {
    await pair.a.act(addWork, done.id, extra('Permit', 1, 200, { taxable: false }));
    await invoiceOf(done);
    const expected = [{ Taxable: 630, Untaxed: 200, Tax: 51.98, 'Tax rate': 8.25, Total: 881.98 }];
    expect(await exported(pair.b, 'invoices')).toMatchObject(expected);
    // So it is for an invoice that holds only the spec's fields.
    await pair.b.edit('invoice', done.id, { issuedAs: null });
    expect(await exported(pair.b, 'invoices')).toMatchObject(expected);
  });

  test('has a row for a withdrawn and a deleted invoice, which add to no sum', async () => {
    const { a, b } = pair;
    await a.act(stepJob, bid.id, 'accept');
    for (const made of [done, hourly, bid]) await invoiceOf(made);
    await a.act(withdrawInvoice, done.id);
    await a.act(stepJob, hourly.id, 'remove');
    const rows = [
      { Invoice: 1, Customer: 'Harbor Boatyard', Status: 'Withdrawn', Total: null, Tax: null },
      { Invoice: 2, Customer: 'Harbor Boatyard', Status: 'Deleted', Total: null, Balance: null },
      { Invoice: 3, Status: 'Unpaid', Total: 3035.88 },
    ];
    expect(await exported(a, 'invoices')).toMatchObject(rows);
    await pair.settle();
    expect(await exported(b, 'invoices')).toMatchObject(rows);
    const newPhone = await pair.newPhone();
    await newPhone.sync();
    expect(await exported(newPhone, 'invoices')).toMatchObject(rows);
  });
});
