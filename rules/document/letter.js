// The email that carries a document.
import { formatDay } from '../text/days.js';
import { formatMoney } from '../text/format.js';
import { documentFileName, documentTitle, isolated } from './name.js';

const onOneLine = (text) => text?.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function standing({ kind, received, balance, total, dueDate, isOverdue, calledOffDate }) {
  if (calledOffDate) return ' The job was called off, and nothing is owed.';
  if (kind === 'estimate' && received.length === 0) return '';
  if (balance < 0) return ` It is paid, with ${formatMoney(-balance)} overpaid.`;
  if (balance === 0) return ' It is paid in full.';
  if (kind === 'estimate') return ` After what you have paid, ${formatMoney(balance)} is left.`;
  const owed = balance === total ? 'It' : `The balance of ${formatMoney(balance)}`;
  const due = formatDay(dueDate);
  return isOverdue ? ` ${owed} is overdue: it was due by ${due}.` : ` ${owed} is due by ${due}.`;
}

const SUMMARY = '\uE000';

// A document can get its number, a payment or added work while its email waits. So a message is kept
// as a template, with a private-use character in place of each of these, and filled in as it goes.
const factsOf = (document) => [
  [
    SUMMARY,
    `${documentTitle(document)} is attached, for ${formatMoney(document.total)}.${standing(document)}`,
  ],
  ['\uE001', documentTitle(document)],
  ['\uE002', formatMoney(document.total)],
];

export const templateOf = (message, document) =>
  factsOf(document).reduce((text, [blank, fact]) => text.split(fact).join(blank), message);

export const messageOf = (template, document) =>
  factsOf(document).reduce((text, [blank, fact]) => text.split(blank).join(fact), template);

/** The business and the customer may be missing, where their records have yet to reach the server. */
export const usualTemplate = ({ business, customer }) =>
  [
    customer ? `Hello ${isolated(onOneLine(customer.name))},` : 'Hello,',
    SUMMARY,
    'If you have a question, reply to this email.',
    onOneLine(business?.name),
  ]
    .filter(Boolean)
    .join('\n\n');

export function letterFor(document, message) {
  const senderName = onOneLine(document.business?.name);
  const title = documentTitle(document);
  return {
    senderName,
    subject: senderName ? `${title} from ${isolated(senderName)}` : title,
    text: `${message?.trim() || messageOf(usualTemplate(document), document)}\n`,
    filename: documentFileName(document),
  };
}
