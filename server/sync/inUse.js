// A phone does not delete a customer or a media that it knows to be in use. If another phone had put
// it to use meanwhile, it comes back.
import { versionOf } from './versions.js';

const USERS = { customer: ['job'], mediaType: ['preset', 'keptRate'] };

function bringBackUsedBy(call, user) {
  const { fields, deleted } = versionOf(user);
  if (deleted || !fields) return;
  const used =
    user.entity === 'job'
      ? [{ entity: 'customer', id: fields.customerId }]
      : (fields.surfaces ?? [fields]).map(({ mediaTypeId: id }) => ({ entity: 'mediaType', id }));
  for (const record of used.map(call.find))
    if (record?.deleted) call.revise(record, { deleted: false }, 'restored');
}

/** Looks both ways from a record that the call has touched: to what it uses, and to what uses it. */
export function keepWhatIsInUse(call, key) {
  const record = call.find(key);
  if (record && Object.values(USERS).flat().includes(key.entity)) bringBackUsedBy(call, record);
  for (const entity of (record?.deleted && USERS[key.entity]) || []) {
    for (const user of call.records.mentioning(call.owner.id, entity, key.id))
      bringBackUsedBy(call, user);
  }
}
