// Invoices and payments for a spreadsheet or an accountant.
import Papa from 'papaparse';
import { labelOf } from '../text/label.js';
import { priceBeforeTax } from '../pricing/priceJob.js';
import { PAYMENT_METHODS } from '../trade.js';
import { amountPaid, balanceOf } from './payments.js';

// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^(?:\s*[=+\-@]|[\t\r])/;

// Excel reads a file as UTF-8 only if it starts with a byte order mark.
const toCsv = (fields, data) =>
  `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA })}`;

const byNumber = (a, b) => (a.invoice.number ?? Infinity) - (b.invoice.number ?? Infinity) || 0;

function invoicesCsv(threads) {
  const rows = threads
    .filter(({ invoice }) => invoice)
    .sort(byNumber)
    .map((thread) => {
      const { job, invoice, payments, customerName } = thread;
      const { total, issueDate, dueDate, status, paidDate, method, issuedAs } = invoice;
      const { taxAmt, siteAddress } = issuedAs?.work ?? job;
      return [
        labelOf(invoice),
        labelOf(job),
        issuedAs?.customer.name ?? customerName,
        siteAddress,
        issueDate,
        dueDate,
        priceBeforeTax({ total, taxAmt }),
        taxAmt,
        total,
        amountPaid(payments),
        balanceOf(thread),
        status === 'paid' ? 'Paid' : 'Unpaid',
        paidDate,
        PAYMENT_METHODS[method],
      ];
    });
  const columns =
    'Invoice,Estimate,Customer,Site,Issued,Due,Before tax,Tax,Total,Paid,Balance,Status,Paid on,Paid by';
  return toCsv(columns.split(','), rows);
}

function paymentsCsv(threads) {
  const rows = threads.flatMap((thread) =>
    thread.payments.map(({ paidDate, amount, method }) => [
      paidDate,
      amount,
      PAYMENT_METHODS[method],
      thread.invoice?.issuedAs?.customer.name ?? thread.customerName,
      thread.invoice && labelOf(thread.invoice),
      labelOf(thread.job),
    ]),
  );
  rows.sort(([a], [b]) => Number(a > b) - Number(a < b));
  return toCsv(['Date', 'Amount', 'Paid by', 'Customer', 'Invoice', 'Estimate'], rows);
}

/** Each takes the jobs that have money on them, as `{ job, invoice, payments, customerName }`. */
export const CSV_EXPORTS = { invoices: invoicesCsv, payments: paymentsCsv };
