import { addDays, daysBetween, formatWeekday } from '../text/days.js';
import { countOf, joinWithDots } from '../text/format.js';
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

/**
 * Today's five sections in order, without the empty ones. Each holds its cards, and a
 * `describe(card)` that the list calls only for the rows on screen.
 */
export function todaySections({ cards, crew, forecasts, workerId, today, now }) {
  const mine = workerId ? cards.filter(({ crewIds }) => crewIds.includes(workerId)) : cards;
  const booked = mine.filter(isBooked).sort(ascending((card) => card.scheduledDate));
  const lastDay = addDays(today, UPCOMING_DAYS);
  const outlooks = new Map(
    booked.map((card) => [card, outlookOf(card, forecasts, { today, now })]),
  );
  const crewOf = ({ crewIds }) =>
    crew
      .filter(({ id }) => crewIds.includes(id))
      .map(({ name }) => name)
      .join(', ') || 'No crew yet';
  const staleness = (card) => outlooks.get(card)?.isStale && outlooks.get(card).age;

  return [
    {
      key: 'overdue',
      title: 'Overdue invoices',
      cards: mine
        .filter(({ invoice }) => invoice && isPastDue(invoice, today))
        .sort(ascending((card) => card.invoice.dueDate)),
      describe: ({ invoice, total }) => ({
        lines: [
          `Invoice ${invoice.label} · ${countOf(daysBetween(invoice.dueDate, today), 'day')} late`,
        ],
        total,
      }),
    },
    {
      key: 'today',
      title: "Today's jobs",
      cards: booked.filter(({ scheduledDate }) => !scheduledDate || scheduledDate <= today),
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
      cards: booked.filter(
        ({ scheduledDate }) => scheduledDate > today && scheduledDate <= lastDay,
      ),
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
      describe: ({ completedDate, total }) => ({
        lines: [completedDate ? `Completed ${formatWeekday(completedDate)}` : 'Completed'],
        total,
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
