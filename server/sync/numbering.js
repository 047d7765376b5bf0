// Only the server gives numbers. A change brings its own only after a restore.
import { BUSINESS_ID } from '../../rules/pricing/settings.js';
import { KINDS } from '../../rules/records/kinds/index.js';
import { keyOf } from './call.js';
import { addEntry } from './log.js';
import { versionOf } from './versions.js';

function mayBeWithCustomer(record) {
  const { fields } = versionOf(record);
  return !fields || KINDS[record.entity].mayBeWithCustomer(fields);
}

/** `changes` are all those of this call, so that no new document takes a number that a later one brings. */
export function createNumbering(call, changes) {
  const { records, owner } = call;
  const firstChanges = [
    ...new Map(changes.toReversed().map((change) => [keyOf(change), change])).values(),
  ];

  function nextNumber(entity) {
    const business = call.find({ entity: 'business', id: BUSINESS_ID });
    const first = (business && versionOf(business).fields)?.[KINDS[entity].firstNumber] ?? 1;
    const brought = firstChanges
      .filter((change) => change.number && change.entity === entity && !call.find(change))
      .map(({ number }) => number);
    return Math.max(first - 1, records.lastNumber(owner.id, entity), ...brought) + 1;
  }

  /** The number for a record that has none. Where two have one number, just one of them moves. */
  return function numberFor(record, { number: brought, resent }) {
    const { entity, deleted } = record;
    if (!KINDS[entity].firstNumber) return null;
    const holder = brought && records.withNumber(owner.id, entity, brought);
    if (brought && !holder) return brought;
    if (deleted) return null;
    const next = nextNumber(entity);
    if (!holder) return next;

    if (mayBeWithCustomer(record) && (resent || !mayBeWithCustomer(holder))) {
      addEntry(call, 'renumbered', call.revise(holder, { number: next }), holder);
      return brought;
    }
    addEntry(call, 'renumbered', { ...record, number: next }, { ...record, number: brought });
    return next;
  };
}
