import { plannedReminders } from '../../rules/job/reminders.js';
import { emptyWords, todaySections } from '../../rules/job/today.js';

const today = '2027-03-01';
const card = (id, stage, fields) => ({
  id,
  stage,
  customerName: id,
  jobType: 'auto',
  crewIds: [],
  scheduledDate: null,
  total: 100,
  balance: 100,
  invoice: null,
  ...fields,
});
const billed = (id, dueDate, fields) =>
  card(id, 'invoiced', { invoice: { label: '7', status: 'unpaid', dueDate }, ...fields });

const cards = [
  card('done', 'completed'),
  card('in 15 days', 'scheduled', { scheduledDate: '2027-03-16' }),
  card('in 14 days', 'scheduled', { scheduledDate: '2027-03-15', crewIds: ['sam'] }),
  card('today', 'scheduled', { scheduledDate: today }),
  card('unfinished', 'in_progress', { scheduledDate: '2027-02-26' }),
  card('started, undated', 'in_progress'),
  billed('due today', today),
  billed('late', '2027-02-28', { crewIds: ['sam'] }),
];

const sectionsFor = (workerId) =>
  todaySections({
    cards,
    crew: [{ id: 'sam', name: 'Sam', active: false }],
    forecasts: {},
    workerId,
    today,
    now: 0,
  });
const listed = (workerId) =>
  sectionsFor(workerId).map((section) => [section.title, ...section.cards.map(({ id }) => id)]);

test("the sections come in the spec's order, each with its own jobs", () => {
  expect(listed(null)).toEqual([
    ['Overdue invoices', 'late'],
    ["Today's jobs", 'started, undated', 'unfinished', 'today'],
    ['Upcoming', 'in 14 days'],
    ['Ready to invoice', 'done'],
  ]);
});

test('the worker filter applies to every section', () => {
  expect(listed('sam')).toEqual([
    ['Overdue invoices', 'late'],
    ['Upcoming', 'in 14 days'],
  ]);
});

test('a job whose date has passed is marked', () => {
  expect(sectionsFor(null)[1].describe(cards[4]).lines).toContain('Unfinished since Fri, Feb 26');
});

test("a job started before its booked day is under Today's jobs", () => {
  const early = card('early', 'in_progress', { scheduledDate: '2027-03-08', workedDate: today });
  const sections = todaySections({ cards: [early], crew: [], forecasts: {}, today, now: 0 });
  expect(sections.map(({ title }) => title)).toEqual(["Today's jobs"]);
});

test('an inactive worker is marked on a future job', () => {
  expect(sectionsFor(null)[2].describe(cards[2]).lines[0]).toBe('Mon, Mar 15 · Sam (inactive)');
});

test('a chip whose work is weeks off says when it is', () => {
  const far = card('far', 'scheduled', { scheduledDate: '2027-03-29', crewIds: ['sam'] });
  const messageFor = (workerId) => emptyWords({ cards: [far], workerId, hasJobs: true }).message;
  expect(['sam', 'lee'].map(messageFor)).toEqual([
    'Their next job is on Mon, Mar 29.',
    'They are on no booked job.',
  ]);
});

test('reminders are for the morning of a job and the day after an invoice is due, never the past', () => {
  expect(
    plannedReminders(cards, new Date(2027, 2, 1, 12).getTime()).map(({ at, text }) => [
      new Date(at),
      text,
    ]),
  ).toEqual([
    [new Date(2027, 2, 2, 9), 'Invoice 7 is overdue: due today, $100.00'],
    [new Date(2027, 2, 15, 6), 'Job today: in 14 days'],
    [new Date(2027, 2, 16, 6), 'Job today: in 15 days'],
  ]);
});
