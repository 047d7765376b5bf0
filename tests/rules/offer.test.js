import { amountDoubt, paidDateDoubt } from '../../rules/form/paymentForms.js';
import { depositLeft, depositOf, isExpired, sentInWords } from '../../rules/job/offer.js';

const sent = { estimateStatus: 'sent', sentDate: '2027-03-02', validDays: 30, total: 681.98 };

test('an estimate expires after its last day, and only while it awaits an answer', () => {
  expect(['2027-04-01', '2027-04-02'].map((day) => isExpired(sent, day))).toEqual([false, true]);
  for (const other of [{ validDays: null }, { estimateStatus: 'accepted' }, { sentDate: null }])
    expect(isExpired({ ...sent, ...other }, '2030-01-01')).toBe(false);
});

test.each([
  ['2027-03-01', 'Sent today'],
  ['2027-03-03', 'Sent yesterday'],
  ['2027-03-22', 'Sent 20 days ago'],
])('on %s it says %s', (today, words) => expect(sentInWords(sent, today)).toBe(words));

test.each([
  [null, null],
  [{ by: 'percent', value: 25 }, 170.5],
  [{ by: 'dollars', value: 200 }, 200],
  [{ by: 'dollars', value: 2000 }, 681.98],
])('a deposit of %j is %d', (deposit, dollars) =>
  expect(depositOf({ ...sent, deposit })).toBe(dollars),
);

test('only what has yet to come of a deposit is offered', () => {
  const job = { ...sent, deposit: { by: 'percent', value: 25 } };
  const leftAfter = (amount) => depositLeft({ job, payments: [{ amount }] });
  expect([leftAfter(100.1), leftAfter(200)]).toEqual([70.4, 0]);
});

test('a payment of ten times the balance, or dated 10 years back, is questioned, and a tip is not', () => {
  const doubtOf = (amount) => amountDoubt({ amount }, { job: sent, payments: [] });
  expect([doubtOf(700), doubtOf(6819.8)]).toEqual([
    null,
    '$6,819.80 is well over the $681.98 that is left to pay.',
  ]);
  expect(
    ['2027-02-01', '2017-03-02'].map((paidDate) => paidDateDoubt({ paidDate }, '2027-03-02')),
  ).toEqual([null, 'Mar 2, 2017 is more than 90 days ago.']);
});
