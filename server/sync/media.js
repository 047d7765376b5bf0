// A phone does not remove a media that it knows to be in use. If another phone had put it to use
// meanwhile, it comes back.
import { versionOf } from './versions.js';

const USERS = ['preset', 'keptRate'];

export const bearsOnMedia = ({ entity, deleted, resent }) =>
  !resent && (deleted ? entity === 'mediaType' : USERS.includes(entity));

export function bringBackMediaInUse(call) {
  const users = USERS.flatMap((entity) => call.records.liveOfKind(call.owner.id, entity));
  for (const { fields } of users.map((record) => versionOf(record))) {
    for (const { mediaTypeId: id } of fields?.surfaces ?? [fields ?? {}]) {
      const media = id && call.find({ entity: 'mediaType', id });
      if (media?.deleted) call.revise(media, { deleted: false }, 'restored');
    }
  }
}
