// Invoices and payments for a spreadsheet or an accountant.
import { Big } from 'big.js';
import Papa from 'papaparse';
import { priceBeforeTax } from '../pricing/priceJob.js';
import { amountOf } from '../pricing/totals.js';
import { labelOf } from '../text/label.js';
import { PAYMENT_METHODS } from '../trade.js';
import { amountPaid, balanceOf } from './payments.js';
import { isPaid, isShown } from './steps.js';

// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^(?:\s*[=+\-@]|[\t\r])/;

// Excel reads a file as UTF-8 only if it starts with a byte order mark.
const toCsv = (columns, data) =>
  `\uFEFF${Papa.unparse({ fields: columns.split(','), data }, { escapeFormulae: FORMULA })}`;

const byNumber = (a, b) => (a.invoice.number ?? Infinity) - (b.invoice.number ?? Infinity) || 0;

const isStanding = ({ job, invoice }) => invoice && !invoice.deleted && isShown(job, invoice);

const billedTo = ({ invoice, customerName }) => invoice?.issuedAs?.customer.name ?? customerName;

function moneyColumns(thread, { taxAmt, taxPct, taxExempt, extras }) {
  const { total, paidDate, method } = thread.invoice;
  const beforeTax = priceBeforeTax({ total, taxAmt });
  const untaxed = taxPct > 0 ? amountOf(extras.filter(({ taxable }) => !taxable)) : Big(beforeTax);
  return {
    'Before tax': beforeTax,
    Tax: taxAmt,
    Total: total,
    Paid: amountPaid(thread.payments),
    Balance: balanceOf(thread),
    Status: isPaid(thread.invoice) ? 'Paid' : 'Unpaid',
    'Paid on': paidDate,
    'Paid by': PAYMENT_METHODS[method],
    Taxable: Big(beforeTax).minus(untaxed).toNumber(),
    Untaxed: untaxed.toNumber(),
    'Tax rate': taxPct,
    'Tax exempt': taxExempt && taxPct === 0 ? 'Yes' : 'No',
  };
}

/** One that was withdrawn or deleted accounts for its number, and adds nothing to any sum. */
function invoiceRow(thread) {
  const { job, invoice } = thread;
  const work = invoice.issuedAs?.work ?? job;
  return {
    Invoice: labelOf(invoice),
    Estimate: labelOf(job),
    Customer: billedTo(thread),
    Site: work.siteAddress,
    Issued: invoice.issueDate,
    Due: invoice.dueDate,
    ...(isStanding(thread)
      ? moneyColumns(thread, work)
      : { Status: job.deleted ? 'Deleted' : 'Withdrawn' }),
  };
}

const invoicesCsv = (threads) =>
  toCsv(
    'Invoice,Estimate,Customer,Site,Issued,Due,Before tax,Tax,Total,Paid,Balance,Status,Paid on,Paid by,Taxable,Untaxed,Tax rate,Tax exempt',
    threads
      .filter((thread) => isStanding(thread) || thread.invoice?.number)
      .sort(byNumber)
      .map(invoiceRow),
  );

function paymentsCsv(threads) {
  const rows = threads.flatMap((thread) =>
    thread.payments.map(({ paidDate, amount, method }) => [
      paidDate,
      amount,
      PAYMENT_METHODS[method],
      billedTo(thread),
      isStanding(thread) ? labelOf(thread.invoice) : null,
      labelOf(thread.job),
    ]),
  );
  rows.sort(([a], [b]) => Number(a > b) - Number(a < b));
  return toCsv('Date,Amount,Paid by,Customer,Invoice,Estimate', rows);
}

/** Each takes what readBilledJobs gives. */
export const CSV_EXPORTS = { invoices: invoicesCsv, payments: paymentsCsv };
