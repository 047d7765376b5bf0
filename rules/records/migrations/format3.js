// Brings what formats 1 and 2 stored, and what a caller with no format sends, to format 3.
import { Big } from 'big.js';
import { omit, pick } from '../../objects.js';
import { totalUp } from '../../pricing/totals.js';
import { readPayload } from '../validate.js';

const GONE_FROM_JOB = ['surfaceName', 'shapes', 'mediaName', 'removedWork'];

/** A plain job kept its surface among its own fields, and a caller may have repriced it there. */
function withSurfaceList(job) {
  const [echoed] = job.surfaces ?? [];
  const read = readPayload({ entity: 'job', id: 'any', payload: { ...job, surfaces: null } });
  if (!read) return job;
  const { surfaceName: name = null, shapes = [], mediaName = null } = job;
  const [flat] = read.surfaces;
  const working = echoed
    ? omit(
        echoed,
        Object.keys(flat).filter((key) => key in job && key !== 'adjustedRates'),
      )
    : { name, shapes, mediaName };
  return { ...read, surfaces: [{ ...flat, ...working }] };
}

/** Added work stood among the extras, and was counted in the lines. */
function withAddedWorkApart(job) {
  if (!job.extras?.some(({ added }) => added)) return job;
  const extras = job.extras.map((extra, index) => ({
    ...extra,
    amount: job.lines.extraAmounts[index],
  }));
  const [agreed, added] = [false, true].map((is) => extras.filter((extra) => extra.added === is));
  const stored = (list) => list.map((extra) => omit(extra, ['amount', 'added']));
  const { taxAmt, total } = totalUp(
    Big(job.lines.blasting),
    Big(job.lines.topUp),
    agreed,
    job.taxPct,
  );
  return {
    ...job,
    extras: stored(agreed),
    addedWork: stored(added),
    lines: {
      ...job.lines,
      extraAmounts: agreed.map(({ amount }) => amount),
      taxAmt: taxAmt.toNumber(),
      total: total.toNumber(),
    },
  };
}

function upgradeJob(payload) {
  const isFlat = (payload.areaSqft ?? null) !== null && !payload.addedWork?.length;
  const job = omit(isFlat ? withSurfaceList(payload) : withAddedWorkApart(payload), GONE_FROM_JOB);
  return {
    ...job,
    ...(job.extras && { extras: job.extras.map((extra) => omit(extra, ['added'])) }),
    // An exempt customer's 0% was marked as adjusted, for the sake of release 1.0.
    ...(job.taxExempt && { adjustedRates: job.adjustedRates.filter((key) => key !== 'taxPct') }),
  };
}

function upgradeInvoice(invoice) {
  const work = invoice.issuedAs?.work;
  if (!work || work.surfaces) return invoice;
  const flat = ['areaSqft', 'mediaTypeId', 'mediaName'];
  const surfaces = [{ ...pick(work, flat), name: work.surfaceName ?? null }];
  const listed = { extras: [], ...omit(work, [...flat, 'surfaceName']), surfaces };
  return { ...invoice, issuedAs: { ...invoice.issuedAs, work: listed } };
}

const UPGRADES = { job: upgradeJob, invoice: upgradeInvoice };

export const upgradePayload = (entity, payload) => UPGRADES[entity]?.(payload) ?? payload;
