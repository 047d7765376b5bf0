// The one template for estimate and invoice, preview and PDF. The sheet is a flat run of blocks, so
// that a browser can deal them onto pages, and its style says where a page may end.
import escapeHtml from 'escape-html';
import { formatDay } from '../text/days.js';
import { JOB_TYPES } from '../trade.js';
import { bottomLineOf, chargesOf, paymentsOf, subtotalOf, taxOf, totalOf } from './lines.js';
import { documentTitle } from './name.js';
import { DOCUMENT_CSS } from './style.js';

// A run of empty lines prints as one, or enough of them would make a blank page.
const paragraphs = (style, ...texts) =>
  texts
    .filter(Boolean)
    .flatMap((text) =>
      text
        .trim()
        .replace(/\r\n?/g, '\n')
        .replace(/\n\s*\n/g, '\n\n')
        .split('\n'),
    )
    .map((line) => `<p class="${style}">${escapeHtml(line) || '&nbsp;'}</p>`)
    .join('');

// A label such as D-4F09A2 would otherwise break at its hyphen.
const titleOf = (kind, label) =>
  documentTitle({ kind, label: `<span class="label">${escapeHtml(label)}</span>` });

const headed = (title, body) => (body ? `<h2>${title}</h2>${body}` : '');

const row = ({ label, amount }, style = '') =>
  `<p class="row ${style}"><span>${escapeHtml(label)}</span><span>${escapeHtml(amount)}</span></p>`;

function facts({ kind, date, dueDate, revision, work }) {
  const dates =
    kind === 'invoice'
      ? { Issued: formatDay(date), Due: formatDay(dueDate) }
      : { Date: formatDay(date), Revision: revision > 1 && revision };
  return Object.entries({ ...dates, 'Job type': JOB_TYPES[work.jobType] })
    .filter(([, fact]) => fact)
    .map(([label, amount]) => row({ label, amount }))
    .join('');
}

const charge = (line) =>
  row(line, 'charge') +
  line.details.map((detail) => `<p class="detail">${escapeHtml(detail)}</p>`).join('');

function sums(document, charges) {
  const payments = paymentsOf(document);
  return [
    '<p class="end"></p>',
    charges.length > 1 && row(subtotalOf(document), 'sum'),
    row(taxOf(document), 'sum'),
    payments.length > 0 && row(totalOf(document), 'sum total'),
    ...payments.map((payment) => row(payment, 'sum payment')),
    row(bottomLineOf(document), 'sum bottom'),
    document.status === 'paid' && '<p class="sum paid">Paid in full</p>',
  ]
    .filter(Boolean)
    .join('');
}

/** The sheet alone. Its style is inside it, since a browser's PDF maker drops any that is not. */
export function documentSheet(document, logoUri, { onPhone = false } = {}) {
  const { kind, label, business, customer, work } = document;
  const charges = chargesOf(document);
  const addressee =
    paragraphs('name', customer.name) +
    paragraphs('', customer.billingAddress, customer.phone, customer.email);
  return `<div class="sheet${onPhone ? ' on-phone' : ''}"><style>${DOCUMENT_CSS}</style>
<div class="columns masthead">
  <div class="business">
    ${logoUri ? `<img alt="Logo" src="${escapeHtml(logoUri)}">` : ''}
    <h1>${escapeHtml(business.name)}</h1>${paragraphs('', business.address, business.phone, business.email)}
  </div>
  <div><p class="title">${titleOf(kind, label)}</p>${facts(document)}</div>
</div>
<div class="columns">
  <div>${headed(kind === 'invoice' ? 'Bill to' : 'Prepared for', addressee)}</div>
  <div>${headed('Job site', paragraphs('', work.siteAddress))}</div>
</div>
${headed('Work', paragraphs('prose', work.description) + charges.map(charge).join(''))}
${sums(document, charges)}
${headed('Terms', paragraphs('prose terms', business.terms))}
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
