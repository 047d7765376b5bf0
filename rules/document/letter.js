// The email that carries a document.
import { formatDay } from '../text/days.js';
import { formatMoney } from '../text/format.js';
import { documentFileName, documentTitle } from './name.js';

const onOneLine = (text) => text?.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function standing({ kind, balance, total, dueDate }) {
  if (kind === 'estimate') return '';
  if (balance < 0) return ` It is paid, with ${formatMoney(-balance)} overpaid.`;
  if (balance === 0) return ' It is paid in full.';
  const owed = balance === total ? 'It' : `The balance of ${formatMoney(balance)}`;
  return ` ${owed} is due by ${formatDay(dueDate)}.`;
}

/** The business and the customer may be missing, where their records have yet to reach the server. */
export function letterFor(document) {
  const { business, customer, total } = document;
  const senderName = onOneLine(business?.name);
  const title = documentTitle(document);
  const paragraphs = [
    customer ? `Hello ${onOneLine(customer.name)},` : 'Hello,',
    `${title} is attached, for ${formatMoney(total)}.${standing(document)}`,
    'If you have a question, reply to this email.',
    senderName,
  ];
  return {
    senderName,
    subject: senderName ? `${title} from ${senderName}` : title,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
    filename: documentFileName(document),
  };
}
