import { sum } from '../pricing/money.js';
import { addDays, daysBetween, formatWeekday } from '../text/days.js';
import { countOf, joinWithDots } from '../text/format.js';
import { JOB_TYPES } from '../trade.js';
import { bookingInWords, isForToday, progressInWords } from './booking.js';
import { balanceInWords } from './card.js';
import { isPastDue } from './invoice.js';
import { BOOKED_STAGES, isBooked } from './steps.js';
import { outlookOf } from './weather.js';
import { alertLines } from './weatherWords.js';

const UPCOMING_DAYS = 14;

/** The stages that Today and the reminders look at. The rest are history, however many. */
export const OPEN_STAGES = [...BOOKED_STAGES, 'completed', 'invoiced'];

const ascending = (dayOfCard) => (a, b) => {
  const [first, second] = [dayOfCard(a) ?? '', dayOfCard(b) ?? ''];
  return Number(first > second) - Number(first < second);
};

/** The `amount` left to pay on unpaid invoices, and their `count`. Null if there is none. */
export function owedOn(cards) {
  const balances = cards.filter(({ stage }) => stage === 'invoiced').map(({ balance }) => balance);
  return balances.length > 0 ? { amount: sum(balances).toNumber(), count: balances.length } : null;
}

const cardsOf = (cards, workerId) =>
  workerId ? cards.filter(({ crewIds }) => crewIds.includes(workerId)) : cards;

/** What an empty Today says, which must be true of work that is booked beyond it. */
export function emptyWords({ cards, workerId, hasJobs }) {
  if (!hasJobs)
    return {
      title: 'No work yet',
      message: 'Pick a job type, type the area, and you have a price.',
    };
  const [next] = cardsOf(cards, workerId)
    .filter(isBooked)
    .sort(ascending((card) => card.scheduledDate));
  const nextDay = next && formatWeekday(next.scheduledDate);
  if (workerId) {
    const message = next ? `Their next job is on ${nextDay}.` : 'They are on no booked job.';
    return { title: `Nothing for this worker in the next ${UPCOMING_DAYS} days`, message };
  }
  const message = 'Your estimates, and accepted jobs that need a date, are under Jobs.';
  return {
    title: owedOn(cards) ? 'Nothing overdue' : 'Nothing due',
    message: next ? `The next job is on ${nextDay}. ${message}` : message,
  };
}

/**
 * Today's five sections in order, without the empty ones. Each holds its cards, and a
 * `describe(card)` that the list calls only for the rows on screen.
 */
export function todaySections({ cards, crew, forecasts, workerId, today, now }) {
  const mine = cardsOf(cards, workerId);
  const booked = mine.filter(isBooked).sort(ascending((card) => card.scheduledDate));
  const lastDay = addDays(today, UPCOMING_DAYS);
  const outlooks = new Map(
    booked.map((card) => [card, outlookOf(card, forecasts, { today, now })]),
  );
  const crewOf = ({ crewIds }) =>
    crew
      .filter(({ id }) => crewIds.includes(id))
      .map(({ name, active }) => (active ? name : `${name} (inactive)`))
      .join(', ') || 'No crew yet';
  const staleness = (card) => outlooks.get(card)?.isStale && outlooks.get(card).age;

  return [
    {
      key: 'overdue',
      title: 'Overdue invoices',
      cards: mine
        .filter(({ invoice }) => invoice && isPastDue(invoice, today))
        .sort(ascending((card) => card.invoice.dueDate)),
      describe: ({ invoice, total, balance, isNotSent }) => ({
        lines: [
          `Invoice ${invoice.label} · ${countOf(daysBetween(invoice.dueDate, today), 'day')} late`,
          balanceInWords({ total, balance }),
          isNotSent && 'Not sent',
        ],
        amount: balance,
      }),
    },
    {
      key: 'today',
      title: "Today's jobs",
      cards: booked.filter((card) => isForToday(card, today)),
      describe: (card) => ({
        lines: [
          joinWithDots(JOB_TYPES[card.jobType], crewOf(card)),
          card.siteAddress,
          progressInWords(card, today),
          staleness(card),
        ],
        outlook: outlooks.get(card),
      }),
    },
    {
      key: 'upcoming',
      title: 'Upcoming',
      cards: booked.filter((card) => !isForToday(card, today) && card.scheduledDate <= lastDay),
      describe: (card) => ({
        lines: [joinWithDots(bookingInWords(card), crewOf(card)), staleness(card)],
        outlook: outlooks.get(card),
      }),
    },
    {
      key: 'toInvoice',
      title: 'Ready to invoice',
      cards: mine
        .filter(({ stage }) => stage === 'completed')
        .sort(ascending((card) => card.completedDate)),
      describe: ({ completedDate, total, balance }) => ({
        lines: [
          completedDate ? `Completed ${formatWeekday(completedDate)}` : 'Completed',
          balanceInWords({ total, balance }),
        ],
        amount: balance,
      }),
    },
    {
      key: 'weather',
      title: 'Weather alerts',
      cards: booked.filter((card) => outlooks.get(card)?.alerts.length > 0),
      describe: (card) => ({ lines: alertLines(outlooks.get(card)) }),
    },
  ].filter((section) => section.cards.length > 0);
}
