// Only the server gives numbers. A change brings its own only after a restore.
import { BUSINESS_ID } from '../../rules/pricing/settings.js';
import { KINDS } from '../../rules/records/kinds/index.js';
import { addEntry } from './log.js';
import { versionOf } from './versions.js';

function mayBeWithCustomer(record) {
  const { fields } = versionOf(record);
  return !fields || KINDS[record.entity].mayBeWithCustomer(fields);
}

/** It leaves free the numbers that later changes of this call are bringing back. */
function nextNumber(call, entity) {
  const business = call.find({ entity: 'business', id: BUSINESS_ID });
  const first = (business && versionOf(business).fields)?.[KINDS[entity].firstNumber] ?? 1;
  const brought = call.changes
    .filter((change) => change.resent && change.entity === entity && !call.find(change))
    .map(({ number }) => number ?? 0);
  return Math.max(first - 1, call.records.lastNumber(call.owner.id, entity), ...brought) + 1;
}

/** The number for a record that has none. Where two have one number, just one of them moves. */
export function numberFor(call, record, { number: brought, resent } = {}) {
  const { entity, deleted } = record;
  if (!KINDS[entity].firstNumber) return null;
  const holder = brought && call.records.withNumber(call.owner.id, entity, brought);
  if (brought && !holder) return brought;
  if (deleted) return null;
  const next = nextNumber(call, entity);
  if (!holder) return next;

  if (mayBeWithCustomer(record) && (resent || !mayBeWithCustomer(holder))) {
    addEntry(call, 'renumbered', call.revise(holder, { number: next }), holder);
    return brought;
  }
  addEntry(call, 'renumbered', { ...record, number: next }, { ...record, number: brought });
  return next;
}
