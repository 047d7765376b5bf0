import { addDays, daysBetween, formatWeekday } from '../text/days.js';
import { countOf, formatMoney, joinWithDots } from '../text/format.js';
import { isPastDue } from './invoice.js';
import { BOOKED_STAGES, isBooked } from './steps.js';
import { JOB_TYPES } from '../trade.js';
import { outlookOf } from './weather.js';

const UPCOMING_DAYS = 14;

/** The stages that Today and the reminders look at. The rest are history, however many. */
export const OPEN_STAGES = [...BOOKED_STAGES, 'completed', 'invoiced'];

const ascending = (dayOfCard) => (a, b) => {
  const [first, second] = [dayOfCard(a) ?? '', dayOfCard(b) ?? ''];
  return Number(first > second) - Number(first < second);
};

const partPaid = (total, balance) => balance !== total && `Left to pay of ${formatMoney(total)}`;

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
    title: 'Nothing due',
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
  const isForToday = ({ stage, scheduledDate }) =>
    stage === 'in_progress' || !scheduledDate || scheduledDate <= today;
  const staleness = (card) => outlooks.get(card)?.isStale && outlooks.get(card).age;

  return [
    {
      key: 'overdue',
      title: 'Overdue invoices',
      cards: mine
        .filter(({ invoice }) => invoice && isPastDue(invoice, today))
        .sort(ascending((card) => card.invoice.dueDate)),
      describe: ({ invoice, total, balance }) => ({
        lines: [
          `Invoice ${invoice.label} · ${countOf(daysBetween(invoice.dueDate, today), 'day')} late`,
          partPaid(total, balance),
        ],
        amount: balance,
      }),
    },
    {
      key: 'today',
      title: "Today's jobs",
      cards: booked.filter(isForToday),
      describe: (card) => ({
        lines: [
          joinWithDots(JOB_TYPES[card.jobType], crewOf(card)),
          card.siteAddress,
          card.scheduledDate &&
            card.scheduledDate < today &&
            `Unfinished since ${formatWeekday(card.scheduledDate)}`,
          staleness(card),
        ],
        outlook: outlooks.get(card),
      }),
    },
    {
      key: 'upcoming',
      title: 'Upcoming',
      cards: booked.filter((card) => !isForToday(card) && card.scheduledDate <= lastDay),
      describe: (card) => ({
        lines: [joinWithDots(formatWeekday(card.scheduledDate), crewOf(card)), staleness(card)],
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
          partPaid(total, balance),
        ],
        amount: balance,
      }),
    },
    {
      key: 'weather',
      title: 'Weather alerts',
      cards: booked.filter((card) => outlooks.get(card)?.status === 'risk'),
      describe: (card) => ({ lines: alertLines(outlooks.get(card)) }),
    },
  ].filter((section) => section.cards.length > 0);
}

export const alertLines = ({ day, hours, readings, age }) => [
  `Flash rust risk ${formatWeekday(day)}`,
  `${hours}.`,
  ...readings,
  'Check that the steel is at least 5 °F above the dew point.',
  `${age}.`,
];
