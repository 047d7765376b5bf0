import { addDays, atHour } from '../text/days.js';
import { formatMoney } from '../text/format.js';
import { isBooked } from './steps.js';

const JOB_HOUR = 6;
const OVERDUE_HOUR = 9;
// iOS keeps only the soonest 64.
const MOST_REMINDERS = 60;

function reminderFor(card) {
  if (isBooked(card) && card.scheduledDate) {
    const site = card.siteAddress ? ` at ${card.siteAddress}` : '';
    return {
      localId: `job-${card.id}`,
      at: atHour(card.scheduledDate, JOB_HOUR).getTime(),
      text: `Job today: ${card.customerName}${site}`,
    };
  }
  if (card.stage !== 'invoiced') return null;
  return {
    localId: `invoice-${card.id}`,
    at: atHour(addDays(card.invoice.dueDate, 1), OVERDUE_HOUR).getTime(),
    text: `Invoice ${card.invoice.label} is overdue: ${card.customerName}, ${formatMoney(card.balance)}`,
  };
}

/** Those of the `waiting` reminders whose time has come, and whose job or invoice still calls for them. */
export function dueReminders(waiting, cards, now) {
  const times = new Map(cards.map(reminderFor).map((each) => [each?.localId, each?.at]));
  return waiting.filter(({ localId, at }) => at <= now && times.get(localId) === at);
}

/** The reminders that should be waiting now, soonest first. */
export const plannedReminders = (cards, now) =>
  cards
    .map(reminderFor)
    .filter((reminder) => reminder?.at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
