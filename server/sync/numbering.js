// Only the server gives numbers. A change brings its own only after a restore.
import { BUSINESS_ID } from '../../rules/pricing/settings.js';
import { KINDS } from '../../rules/records/kinds/index.js';
import { readPayload } from '../../rules/records/validate.js';
import { keyOf } from './ledger.js';

function mayBeWithCustomer(record) {
  const fields = readPayload(record);
  return !fields || KINDS[record.entity].mayBeWithCustomer(fields);
}

/** `changes` are all those of this call, so that no new document takes a number that a later one brings. */
export function createNumbering(ledger, changes) {
  const { records, owner } = ledger;
  const firstChanges = [
    ...new Map(changes.toReversed().map((change) => [keyOf(change), change])).values(),
  ];

  function nextNumber(entity) {
    const business = ledger.find({ entity: 'business', id: BUSINESS_ID });
    const first = (business && readPayload(business))?.[KINDS[entity].firstNumber] ?? 1;
    const brought = firstChanges
      .filter((change) => change.number && change.entity === entity && !ledger.find(change))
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
      ledger.log('renumbered', ledger.revise(holder, { number: next }), holder);
      return brought;
    }
    ledger.log('renumbered', { ...record, number: next }, { ...record, number: brought });
    return next;
  };
}
