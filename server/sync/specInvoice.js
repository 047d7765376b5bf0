// In the spec's own fields, an invoice is paid by setting its status. Payments are the only record of
// money, so the server records, or removes, the payment that such a status stands for.
import { amountPaid } from '../../rules/job/payments.js';
import { settlingPayment } from '../../rules/records/migrations/format3.js';

/** `changed` lists the parts that the change touched, if its base is known. */
export function followStatus(call, change, changed) {
  if (changed && !changed.includes('paid')) return;
  const { jobId, status, total } = change.payload;
  const payments = call.records
    .ofJob(call.owner.id, jobId)
    .filter(({ entity, deleted }) => entity === 'payment' && !deleted);
  const payment = settlingPayment(change, payments);
  const stored = call.find(payment);
  if (!payment.deleted) {
    if (stored) call.revise(stored, { ...payment.payload, deleted: false });
    else call.put({ ...payment, format: change.format });
    return;
  }
  // An invoice that is unpaid because its total rose, or another payment went, keeps this one.
  const isUndone =
    changed && status === 'unpaid' && amountPaid(payments.map(({ payload }) => payload)) >= total;
  if (stored && isUndone) call.revise(stored, { deleted: true });
}
