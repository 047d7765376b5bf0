// The one template for estimate and invoice, preview and PDF. The sheet is a flat run of blocks, so
// that a browser can deal them onto pages, and its style says where a page may end.
import escapeHtml from 'escape-html';
import { joinWithDots } from '../text/format.js';
import {
  bottomLineOf,
  chargesOf,
  depositLineOf,
  endsAtTotal,
  factsOf,
  finishesOf,
  hasFirstWording,
  optionLinesOf,
  optionsNoteOf,
  paymentsOf,
  subtotalOf,
  taxOf,
  totalOf,
} from './lines.js';
import { documentTitle, isolated } from './name.js';
import { DOCUMENT_CSS, FOOTER_STYLE } from './style.js';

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
const titleOf = ({ kind, label, isRevised }) =>
  documentTitle({ kind, isRevised, label: `<span class="label">${escapeHtml(label)}</span>` });

const headed = (title, body) => (body ? `<h2>${title}</h2>${body}` : '');

const row = ({ label, amount }, style = '') =>
  `<p class="row ${style}"><span>${escapeHtml(label)}</span><span>${escapeHtml(amount)}</span></p>`;

const charge = (line) => row(line, 'charge') + paragraphs('detail', ...line.details);

function offers(document) {
  const lines = optionLinesOf(document).map(
    ({ details, total, ...line }) =>
      row(line, 'charge option') +
      row({ label: joinWithDots(...details), amount: total }, 'detail'),
  );
  return lines.length > 0 && paragraphs('note', optionsNoteOf(document)) + lines.join('');
}

const finish = ({ name, meaning }) => `<p><b>${name}.</b> ${meaning}</p>`;

const SIGNATURE = '<div class="signature"><p>Accepted by</p><p>Date</p></div>';

const isToSign = (document) =>
  document.kind === 'estimate' && !document.calledOffDate && !hasFirstWording(document);

function sums(document, charges) {
  const deposit = depositLineOf(document);
  return [
    '<p class="end"></p>',
    charges.length > 1 && row(subtotalOf(document), 'sum'),
    row(taxOf(document), 'sum'),
    !endsAtTotal(document) && row(totalOf(document), 'sum total'),
    ...paymentsOf(document).map((payment) => row(payment, 'sum payment')),
    row(bottomLineOf(document), 'sum bottom'),
    deposit && row(deposit, 'sum deposit'),
    document.status === 'paid' && '<p class="sum paid">Paid in full</p>',
  ]
    .filter(Boolean)
    .join('');
}

/** The sheet alone. Its style is inside it, since a browser's PDF maker drops any that is not. */
export function documentSheet(document, logoUri, { onPhone = false } = {}) {
  const { kind, business, customer, work } = document;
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
  <div><p class="title">${titleOf(document)}</p>${factsOf(document)
    .map((fact) => row(fact))
    .join('')}</div>
</div>
<div class="columns">
  <div>${headed(kind === 'invoice' ? 'Bill to' : 'Prepared for', addressee)}</div>
  <div>${headed('Job site', paragraphs('', work.siteAddress))}</div>
</div>
${headed('Work', paragraphs('name', work.title) + paragraphs('prose', work.description) + charges.map(charge).join(''))}
${sums(document, charges)}
${headed('Options', offers(document))}
${headed('Finish', finishesOf(document).map(finish).join(''))}
${headed('Terms', paragraphs('prose terms', business.terms))}
${isToSign(document) ? SIGNATURE : ''}
</div>`;
}

/** What stands at the foot of each page after the first, before "2 of 3". */
export const footerOf = (document) =>
  joinWithDots(isolated(document.business.name), documentTitle(document), 'page ');

// Escaped by code point, so that a name can end neither the string nor the style.
const cssString = (text) =>
  `"${text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0).toString(16)} `)}"`;

// WebKit skips these rules, so an iPhone prints no footer.
const footerCss = (document) => `@page { @bottom-center { ${FOOTER_STYLE}
  content: ${cssString(footerOf(document).replace(/\s/g, ' '))} counter(page) " of " counter(pages); } }
@page :first { @bottom-center { content: none; } }`;

/** A whole page, for printing or for a preview. */
export const documentHtml = (document, logoUri, options) => `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(documentTitle(document))}</title>
<style>${footerCss(document)}
@page { size: letter; margin: ${PAGE.margin}pt; } body { margin: 0; background: #fff; }</style></head>
<body>${documentSheet(document, logoUri, options)}</body></html>`;

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 48 };
