// The one template for estimate and invoice, preview and PDF.
import escapeHtml from 'escape-html';
import { formatDay } from '../text/days.js';
import { documentTitle } from './name.js';
import { DOCUMENT_CSS } from './style.js';
import { priceBeforeTax } from '../pricing/priceJob.js';
import { joinWithDots, formatArea, formatMoney } from '../text/format.js';
import { formatRate } from '../pricing/rateLabels.js';
import { JOB_TYPES, mediaName, PAYMENT_METHODS } from '../trade.js';

// A block a line, so that a page can break between any two and never through one.
const lines = (...texts) =>
  texts
    .filter(Boolean)
    .flatMap((text) => text.split(/\r\n|\r|\n/))
    .map((line) => `<p>${escapeHtml(line) || '&nbsp;'}</p>`)
    .join('');

const section = (title, body) => (body ? `<div class="block"><h2>${title}</h2>${body}</div>` : '');

const row = (label, value, style = '') =>
  `<p class="row ${style}"><span>${escapeHtml(label)}</span><span>${escapeHtml(value)}</span></p>`;

function dates({ kind, date, dueDate, revision }) {
  if (kind === 'invoice') return row('Issued', formatDay(date)) + row('Due', formatDay(dueDate));
  return row('Date', formatDay(date)) + (revision > 1 ? row('Revision', revision) : '');
}

function paidStamp({ status, paidDate, method }) {
  if (status !== 'paid') return '';
  const words = joinWithDots('Paid', paidDate && formatDay(paidDate), PAYMENT_METHODS[method]);
  return `<p class="paid">${words}</p>`;
}

/** The sheet alone. Its style is inside it, since a browser's PDF maker drops any that is not. */
export function documentSheet(document, logoUri, { onPhone = false } = {}) {
  const { kind, label, business, customer, work, total } = document;
  return `<div class="sheet${onPhone ? ' on-phone' : ''}"><style>${DOCUMENT_CSS}</style>
<div class="columns masthead">
  <div class="business">
    ${logoUri ? `<img alt="Logo" src="${escapeHtml(logoUri)}">` : ''}
    <h1>${escapeHtml(business.name)}</h1>${lines(business.address, business.phone, business.email)}
  </div>
  <div class="heading"><p class="title">${escapeHtml(documentTitle({ kind, label }))}</p>${dates(document)}</div>
</div>
<div class="columns">
  ${section(kind === 'invoice' ? 'Bill to' : 'Prepared for', `<div class="name">${lines(customer.name)}</div>${lines(customer.phone, customer.email)}`)}
  ${section('Job site', lines(work.siteAddress))}
</div>
${section(
  'Work',
  `<p class="name">Abrasive blasting</p>${lines(work.description)}<div class="facts">
    ${row('Job type', JOB_TYPES[work.jobType])}${row('Media', mediaName(work.mediaTypeId))}${row('Surface area', formatArea(work.areaSqft))}
  </div>`,
)}
<div class="totals">
  ${row('Price', formatMoney(priceBeforeTax({ total, taxAmt: work.taxAmt })))}
  ${row(`Tax ${formatRate('taxPct', work.taxPct)}`, formatMoney(work.taxAmt))}
  ${row('Total', formatMoney(total), 'total')}${paidStamp(document)}
</div>
${section('Terms', business.terms && `<div class="terms">${lines(business.terms)}</div>`)}
</div>`;
}

/** A whole page, for printing or for a preview. */
export const documentHtml = (document, logoUri, options) => `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(documentTitle(document))}</title>
<style>@page { size: letter; margin: ${PAGE.margin}pt; } body { margin: 0; background: #fff; }</style></head>
<body>${documentSheet(document, logoUri, options)}</body></html>`;

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 48 };
