// Brings what formats 1 and 2 stored, and what a caller with no format sends, to format 3. An old app
// may hold a format 3 record, or hand one back with its own edits, so each step leaves alone what is done.
import { Big } from 'big.js';
import { sentCopyOf } from '../../document/delivery.js';
import { omit, pick } from '../../objects.js';
import { SPEC_FIGURES } from '../../pricing/flatJob.js';
import { percentOf, sum, toCents } from '../../pricing/money.js';
import { SPEC_SURFACE } from '../../pricing/surface.js';
import { totalUp } from '../../pricing/totals.js';
import { readPayload } from '../validate.js';

const agreeIn = (keys, a, b) => Boolean(a) && keys.every((key) => a[key] === b[key]);

/** A plain job kept its surface among its own fields, and that is where a caller prices it again. */
function withSurfaceList(job) {
  const [listed, ...others] = job.surfaces ?? [];
  const hasOwnLines = agreeIn(SPEC_FIGURES, job.lines, job);
  const isListed = others.length > 0 || job.addedWork?.length > 0 || !job.areaSqft;
  if (isListed || (hasOwnLines && agreeIn(SPEC_SURFACE, listed, job))) return job;

  const read = readPayload({ entity: 'job', id: 'any', payload: { ...job, surfaces: null } });
  const surface = { ...read.surfaces[0], ...listed, ...pick(read, SPEC_SURFACE) };
  const { surfaceName, shapes = surface.shapes, mediaName } = job;
  const names = { name: surfaceName ?? surface.name, mediaName: mediaName ?? surface.mediaName };
  return {
    ...job,
    surfaces: [{ ...surface, ...names, shapes }],
    adjustedRates: read.adjustedRates,
    lines: hasOwnLines ? job.lines : read.lines,
  };
}

/** The blasting price before it was rounded, which is what format 2 worked its tax out from. */
function exactBlasting({ surfaces, lines, setPrice, laborRate, markupPct }) {
  if (lines.topUp > 0 || Number.isFinite(setPrice)) return Big(lines.blasting);
  const cost = sum([
    ...surfaces.map(({ pricePerLb }, index) =>
      Big(lines.surfaces[index].mediaLb).times(pricePerLb),
    ),
    Big(lines.laborHours).times(laborRate),
    lines.travelFee,
  ]);
  return cost.plus(percentOf(cost, markupPct));
}

/** An extra covered one lead item at most. */
export const withLeadItems = ({ leadItem, ...extra }) =>
  leadItem ? { ...extra, leadItems: [leadItem] } : extra;

/** Added work stood among the extras, and was counted in the lines. They go back to what was agreed. */
function withAddedWorkApart(job) {
  if (!job.extras) return job;
  const { lines } = job;
  const stored = (list) => list.map((extra) => omit(withLeadItems(extra), ['amount', 'added']));
  if (!job.extras.some(({ added }) => added)) return { ...job, extras: stored(job.extras) };

  const extras = job.extras.map((extra, index) => ({
    ...extra,
    amount: lines.extraAmounts[index],
  }));
  const agreed = extras.filter(({ added }) => !added);
  const { taxAmt, total } = totalUp(exactBlasting(job), Big(lines.topUp), agreed, job.taxPct);
  return {
    ...job,
    extras: stored(agreed),
    addedWork: [...(job.addedWork ?? []), ...stored(extras.filter(({ added }) => added))],
    lines: {
      ...lines,
      extraAmounts: agreed.map(({ amount }) => amount),
      taxAmt: taxAmt.toNumber(),
      total: total.toNumber(),
    },
  };
}

/** An exempt customer's 0% was listed as adjusted, though the owner had not typed it. */
const withPlainExemption = (job) =>
  job.taxExempt && job.taxPct === 0 && job.adjustedRates
    ? { ...job, adjustedRates: job.adjustedRates.filter((key) => key !== 'taxPct') }
    : job;

const GONE_FROM_JOB = ['surfaceName', 'shapes', 'mediaName', 'removedWork', 'moneyMark'];

const upgradeJob = (job) => ({
  ...omit(withPlainExemption(withAddedWorkApart(withSurfaceList(job))), GONE_FROM_JOB),
  ...(job.moneyMark && { moneyStepId: job.moneyMark }),
});

const FLAT_WORK = ['areaSqft', 'mediaTypeId', 'mediaName', 'surfaceName'];

/** The work on a frozen document: an invoice, or an email. */
export function upgradeWork(work) {
  const { areaSqft, mediaTypeId, mediaName = null, surfaceName: name = null } = work;
  return {
    ...omit(work, FLAT_WORK),
    surfaces: work.surfaces ?? [{ name, areaSqft, mediaTypeId, mediaName }],
    extras: (work.extras ?? []).map(withLeadItems),
    notIncluded: work.notIncluded ?? [],
    topUp: work.topUp ?? 0,
  };
}

function upgradeInvoice(invoice) {
  const issuedAs = invoice.issuedAs && {
    ...invoice.issuedAs,
    work: upgradeWork(invoice.issuedAs.work),
  };
  // Nothing recorded whether it went. Taking it as sent makes a later change print as revised.
  const isUnrecorded = issuedAs && !issuedAs.wording && !invoice.lastSent;
  return {
    ...omit(invoice, ['coveredByPayments']),
    // An invoice is now paid whenever nothing is left to pay.
    ...(invoice.total === 0 && { status: 'paid' }),
    ...(isUnrecorded && { lastSent: sentCopyOf({ ...invoice, ...issuedAs }) }),
    issuedAs,
  };
}

/** Format 1 printed one set of terms on both documents. */
const upgradeBusiness = (business) =>
  business.terms ? { invoiceTerms: business.terms, ...business } : business;

function upgradeLogEntry(entry) {
  const upgrade = (version) => ({
    ...version,
    payload: upgradePayload(entry.entity, version.payload),
  });
  return { ...entry, kept: upgrade(entry.kept), lost: upgrade(entry.lost) };
}

const UPGRADES = new Map([
  ['job', upgradeJob],
  ['invoice', upgradeInvoice],
  ['business', upgradeBusiness],
  ['conflict', upgradeLogEntry],
]);

/** A payload of no known shape comes back as it is, for validation to say what is wrong with it. */
export function upgradePayload(entity, payload) {
  if (!UPGRADES.has(entity) || typeof payload !== 'object') return payload;
  try {
    return UPGRADES.get(entity)(payload);
  } catch {
    return payload;
  }
}

/** Before format 3, Mark paid wrote this on the invoice and recorded no payment. */
const wasMarkedPaid = ({ deleted, payload }) =>
  !deleted && payload.status === 'paid' && !payload.coveredByPayments;

/**
 * The record of the payment that an invoice's Mark paid stands for, which phone and server each work
 * out for themselves. `invoice` is a row as it was before upgradePayload, and `payments` are its job's.
 * Where there is nothing to settle it is `deleted`, which takes it off a phone that was behind.
 */
export function settlingPayment(invoice, payments) {
  const id = `settled-${invoice.id.slice(-72)}`;
  const { jobId, total, method, paidDate, issueDate } = invoice.payload;
  const others = payments.filter((other) => !other.deleted && other.id !== id);
  const left = toCents(Big(total).minus(sum(others.map(({ payload }) => payload.amount))));
  const deleted = !wasMarkedPaid(invoice) || left.lte(0);
  const stamps = [invoice.updatedAt, ...others.map(({ payload }) => payload.recordedAt)];
  const recordedAt = new Date(Math.max(...stamps.filter(Boolean).map(Date.parse)) + 1).toJSON();
  return {
    entity: 'payment',
    id,
    changeId: id,
    baseChangeId: null,
    updatedAt: invoice.updatedAt,
    deleted,
    payload: {
      jobId,
      // Even a deleted payment must have an amount.
      amount: Math.max(left.toNumber(), 0.01),
      method: method ?? 'other',
      paidDate: paidDate ?? issueDate,
      recordedAt,
      settledBill: total,
    },
  };
}
