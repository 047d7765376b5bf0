// What Today and the lists show, after the owner's real steps on a real database.
import { readCrew } from '../../db/crew';
import { searchCustomers } from '../../db/customers';
import { createInvoice, withdrawInvoice } from '../../db/invoices';
import { countJobs, openJobCards, searchJobCards } from '../../db/jobCards';
import { callOffJob, stepJob } from '../../db/jobs';
import { writeMemo } from '../../db/memos';
import { addPayment } from '../../db/payments';
import { saveTimeEntry, startTimer, timeEntriesOfJob } from '../../db/timers';
import { bookingDoubt } from '../../rules/job/booking';
import { headingOf, rowWords } from '../../rules/job/card';
import { namesakeOf } from '../../rules/job/crew';
import { shownStage } from '../../rules/job/invoice';
import { mediaToLoad } from '../../rules/job/load';
import { plannedReminders } from '../../rules/job/reminders';
import { timeEntryDoubts } from '../../rules/job/timers';
import { emptyWords, owedOn, todaySections } from '../../rules/job/today';
import { storedPrice, estimateOf } from '../../rules/pricing/storedPrice';
import { refreshReminders } from '../../services/background/refreshReminders';
import { acceptedJob, crew, customer, job, pricedBusiness, surface } from '../support/records';
import { twoPhones } from '../support/twoPhones';

const TODAY = '2026-01-06';
const harbor = customer('Harbor Boatyard', { phone: '(251) 555-0142' });
const boat = acceptedJob(harbor, 'none');
// 20 hours of blasting.
const barge = acceptedJob(harbor, 'none', { areaSqft: 2000 });
const done = acceptedJob(harbor, 'completed');
const draft = job(harbor);
const pair = twoPhones([...pricedBusiness(), harbor, crew('Sam'), boat, barge, done, draft]);

const read = (query, ...args) => pair.a.db.read(query, ...args);
const book = ({ id }, day, lastDate) => pair.a.act(stepJob, id, 'schedule', { day, lastDate });
const search = (text, filter = 'all') => read(searchJobCards, text, filter, 20);
const idsFor = async (...query) => (await search(...query)).map(({ id }) => id);
const cardOf = async ({ id }) => (await search('')).find((card) => card.id === id);
const pay = ({ id }, amount) =>
  pair.a.act(addPayment, id, `payment-${amount}`, { amount, method: 'cash', paidDate: TODAY });

async function datesOf({ id }) {
  const { scheduledDate, lastDate } = await pair.a.find('job', id);
  return [scheduledDate, lastDate];
}

/** Each row of Today as its section and its lines. */
async function todayOn(today) {
  const cards = await read(openJobCards);
  return todaySections({ cards, crew: [], forecasts: {}, today, now: 0 }).flatMap(
    ({ key, cards: listed, describe }) =>
      listed.map((card) => [key, ...describe(card).lines.filter(Boolean)].join(' | ')),
  );
}

const bookedOn = async (today) => (await todayOn(today)).filter((row) => /^(today|up)/.test(row));

describe('a booking', () => {
  test("starts from the estimate's days, and keeps its length when it is moved", async () => {
    await book(barge, '2026-01-12');
    expect(await datesOf(barge)).toEqual(['2026-01-12', '2026-01-14']);
    await book(barge, '2026-01-12', '2026-01-15');
    await book(barge, '2026-01-30');
    expect(await datesOf(barge)).toEqual(['2026-01-30', '2026-02-02']);
    await expect(book(barge, '2026-01-30', '2026-01-29')).rejects.toThrow('cannot be before');
    await book(barge, null);
    expect(await datesOf(barge)).toEqual([null, null]);
  });

  test('is on Today for each of its days, and is unfinished only after the last', async () => {
    await book(barge, '2026-01-12');
    const days = ['11', '12', '13', '14', '15'];
    expect((await Promise.all(days.map((day) => bookedOn(`2026-01-${day}`)))).flat()).toEqual([
      expect.stringMatching(/^upcoming .* Mon, Jan 12 to Wed, Jan 14/),
      expect.stringMatching(/^today .*day 1 of 3$/),
      expect.stringMatching(/^today .*day 2 of 3$/),
      expect.stringMatching(/^today .*day 3 of 3$/),
      expect.stringMatching(/^today .*Unfinished since Wed, Jan 14$/),
    ]);
  });

  test("that is started early is among Today's jobs that day, until it is moved later", async () => {
    const sectionOn = async (day) => (await bookedOn(day))[0].split(' ')[0];
    await book(boat, '2026-01-09');
    await pair.a.act(startTimer, boat.id, null);
    expect([await sectionOn(TODAY), await sectionOn('2026-01-07')]).toEqual(['today', 'upcoming']);
    await book(boat, '2026-01-12');
    expect([await sectionOn(TODAY), await sectionOn('2026-01-12')]).toEqual(['upcoming', 'today']);
  });

  test('that is called off leaves Today and its reminders, and its time can still be added', async () => {
    const reminders = async () => plannedReminders(await read(openJobCards), pair.time);
    await book(boat, '2026-01-09');
    expect(await reminders()).toHaveLength(1);
    await pair.a.act(callOffJob, boat.id);
    const hour = { crewId: null, start: '2026-01-05T15:00:00Z', end: '2026-01-05T16:00:00Z' };
    await pair.a.act(saveTimeEntry, boat.id, 'entry', hour);
    expect(await read(timeEntriesOfJob, boat.id)).toEqual([
      { id: 'entry', jobId: boat.id, ...hour },
    ]);
    expect([await bookedOn(TODAY), await reminders()]).toEqual([[], []]);
    await pair.a.act(stepJob, boat.id, 'resume');
    expect([(await bookedOn(TODAY)).length, (await reminders()).length]).toEqual([1, 1]);
  });

  test('has its reminder left to ring when it is late, unless the job is moved', async () => {
    async function waitingAt(...time) {
      const clock = jest.spyOn(Date, 'now');
      clock.mockReturnValue(new Date(2026, 0, ...time).getTime());
      await refreshReminders(pair.a);
      clock.mockRestore();
      return [...globalThis.device.reminders.keys()];
    }
    await pair.a.act(writeMemo, 'remindersOn', true);
    await book(boat, '2026-01-09');
    expect(await waitingAt(9, 5, 59)).toEqual([`job-${boat.id}`]);
    expect(await waitingAt(9, 6, 5)).toEqual([`job-${boat.id}`]);
    await book(boat, '2026-01-08');
    expect(await waitingAt(9, 6, 10)).toEqual([]);
  });

  test.each([
    ['2025-01-06', 'Jan 6, 2025 was 365 days ago.'],
    ['2027-01-06', 'Jan 6, 2027 is 365 days away.'],
    ['2025-12-20', null],
    ['2026-06-01', null],
    [null, null],
  ])('for %s raises the doubt %j', (day, doubt) => {
    expect(bookingDoubt(day, TODAY)).toBe(doubt);
  });
});

test('the bags to load and the days to book follow the option that was taken', async () => {
  const estimate = estimateOf(await pair.a.find('job', draft.id));
  const [base] = estimate.surfaces;
  const slow = { mediaTypeId: 'garnet', consumptionRate: 8, productionRate: 20 };
  const other = surface({ ...slow, optional: true, insteadOf: base.id });
  await pair.a.edit('job', draft.id, storedPrice({ ...estimate, surfaces: [base, other] }));
  const load = async () =>
    mediaToLoad(await pair.a.find('job', draft.id)).map(({ name, bags }) => [name, bags]);
  expect(await load()).toEqual([['Crushed glass', 26]]);
  await pair.a.act(stepJob, draft.id, 'send');
  await pair.a.act(stepJob, draft.id, 'accept', { takenIds: [other.id] });
  await book(draft, '2026-01-12');
  expect(await load()).toEqual([['Garnet', 41]]);
  expect(await datesOf(draft)).toEqual(['2026-01-12', '2026-01-13']);
});

describe('what is owed', () => {
  test('is the sum of the balances, and Today does not say that nothing is due', async () => {
    await pair.a.act(stepJob, boat.id, 'complete');
    for (const { id } of [boat, done]) await pair.a.act(createInvoice, id);
    await pay(done, 200);
    const cards = await read(openJobCards);
    expect(owedOn(cards)).toEqual({ amount: 1163.96, count: 2 });
    expect(emptyWords({ cards, hasJobs: true }).title).toBe('Nothing overdue');
    expect(rowWords(await cardOf(done), TODAY)).toMatchObject({
      amount: '$481.98',
      lines: expect.arrayContaining(['$481.98 left of $681.98', 'Not sent']),
    });
    expect((await todayOn('2026-02-06')).join()).toContain('$481.98 left of $681.98');
  });

  test('leaves out an overpaid invoice, which its list still shows', async () => {
    await pair.a.act(createInvoice, done.id);
    await pay(done, 700);
    expect(owedOn(await read(openJobCards))).toBeNull();
    expect([await idsFor('', 'invoiced'), await idsFor('', 'paid')]).toEqual([
      [done.id],
      [done.id],
    ]);
    expect(rowWords(await cardOf(done), TODAY).lines).toContain('Overpaid by $18.02');
  });
});

describe('a Sent estimate', () => {
  test('shows its age, and is Expired once past its date', async () => {
    await pair.a.edit('job', draft.id, { validDays: 10 });
    await pair.a.act(stepJob, draft.id, 'send');
    const card = await cardOf(draft);
    const stageOn = (day) => shownStage({ ...card, job: card }, day);
    expect(rowWords(card, '2026-01-18').lines).toContain('Sent 12 days ago');
    expect(['2026-01-16', '2026-01-17'].map(stageOn)).toEqual(['sent', 'expired']);
  });

  test('whose only email was refused awaits no answer, on either phone', async () => {
    await pair.a.act(stepJob, draft.id, 'send');
    expect(await read(countJobs)).toMatchObject({ sent: 1, awaiting: 1 });
    await pair.a.edit('job', draft.id, { undeliveredRevision: 1 });
    await pair.settle();
    for (const { db } of [pair.a, pair.b])
      expect(await db.read(countJobs)).toMatchObject({ sent: 1, awaiting: 0 });
    expect(rowWords(await cardOf(draft), TODAY).lines).toContain('Not sent');
  });
});

describe('search', () => {
  test("finds a title, which heads the job's row, and a reference", async () => {
    await pair.a.edit('job', draft.id, { title: 'Pier beams', reference: 'PO-7741' });
    for (const text of ['pier', 'po-7741', '7741']) expect(await idsFor(text)).toEqual([draft.id]);
    expect(headingOf(await cardOf(draft))).toEqual(['Pier beams', 'Harbor Boatyard']);
  });

  test('finds a withdrawn invoice by its number, and says that it was withdrawn', async () => {
    await pair.a.act(createInvoice, done.id);
    await pair.settle();
    await pair.a.act(withdrawInvoice, done.id);
    const [card] = await search('invoice 1');
    expect(rowWords(card, TODAY).lines.at(-1)).toMatch(/Invoice 1 withdrawn$/);
    await pair.a.act(createInvoice, done.id);
    expect(rowWords(await cardOf(done), TODAY).lines.at(-1)).toMatch(/Invoice 1$/);
  });

  test.each(['1-251-555', '1 (251) 555', '+1 251', '1251555', '251-555', '1-251-555-0142'])(
    'for %s finds the customer and their jobs',
    async (text) => {
      expect(await read(searchCustomers, text, 20)).toHaveLength(1);
      expect(await idsFor(text)).toHaveLength(4);
    },
  );
});

test('a second "Sam" is noticed, however it is typed, and Sam is not his own namesake', async () => {
  const members = await read(readCrew);
  const [{ id }] = members;
  const typed = [{ name: ' sam ' }, { name: 'Sam R.' }, { id, name: 'Sam' }];
  expect(typed.map((member) => namesakeOf(members, member)?.id)).toEqual([
    id,
    undefined,
    undefined,
  ]);
});

test.each([
  ['673 hours', '2025-12-09T14:00Z', null, [/^That is 673 h 0 min/, /already has time/]],
  ['over another entry', '2026-01-06T13:30Z', null, [/already has time/]],
  ["over another worker's", '2026-01-06T13:30Z', 'sam', []],
  ['straight after another', '2026-01-06T14:00Z', null, []],
])('adding time, %s, raises its doubts', (_name, start, crewId, doubts) => {
  const others = [{ crewId: null, start: '2026-01-06T13:00Z', end: '2026-01-06T14:00Z' }];
  expect(timeEntryDoubts({ crewId, start, end: '2026-01-06T15:00Z' }, others, pair.time)).toEqual(
    doubts.map((doubt) => expect.stringMatching(doubt)),
  );
});
