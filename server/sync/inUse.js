// A phone does not delete a customer, a media or a preset and leave records that use it. If another
// phone had put it to use meanwhile, it comes back.
import { versionOf } from './versions.js';

const mediaOf = ({ mediaTypeId: id }) => ({ entity: 'mediaType', id });

const USES = {
  job: ({ customerId: id }) => [{ entity: 'customer', id }],
  preset: (preset) => (preset.surfaces ?? [preset]).map(mediaOf),
  keptRate: (rate) => [mediaOf(rate), { entity: 'preset', id: rate.presetId }],
};

const USERS = { customer: ['job'], mediaType: ['preset', 'keptRate'], preset: ['keptRate'] };

function bringBackUsedBy(call, user) {
  const fields = !user.deleted && USES[user.entity] && versionOf(user).fields;
  for (const key of fields ? USES[user.entity](fields) : []) {
    const used = call.find(key);
    if (used?.deleted) bringBackUsedBy(call, call.revise(used, { deleted: false }, 'restored'));
  }
}

/** Looks from a record that the call has touched to what it uses, or if it is deleted to what uses it. */
export function keepWhatIsInUse(call, key) {
  const record = call.find(key);
  const usersOfKind = (entity) => call.records.mentioning(call.owner.id, entity, key.id);
  const users = record?.deleted ? (USERS[key.entity] ?? []).flatMap(usersOfKind) : [record];
  for (const user of users.filter(Boolean)) bringBackUsedBy(call, user);
}
