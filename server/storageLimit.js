import { accountGone, demand } from './errors.js';

// Photos stop first, so that estimates still sync, and so does the deleting that makes room.
const PHOTOS_SHARE = 0.95;

/** Each check is made after the body has arrived, so that slow calls cannot pile past the limit. */
export function createStorageLimit({ accounts }, limitGb) {
  const limitBytes = limitGb * 1e9;

  function storedBy(ownerId) {
    const bytes = accounts.storedBytes(ownerId);
    if (bytes === undefined) throw accountGone();
    return bytes;
  }

  return {
    checkPhoto: (ownerId, bytes) =>
      demand(
        storedBy(ownerId) + bytes <= limitBytes * PHOTOS_SHARE,
        507,
        `This account has no room for more photos in its ${limitGb} GB of storage. Delete some, or have the server's limit raised.`,
      ),

    /** A hook for the sync route. A call that only pulls always passes. */
    checkChanges({ device, body }, _reply, done) {
      demand(
        !body?.changes?.length || storedBy(device.ownerId) < limitBytes,
        507,
        `This account has filled its ${limitGb} GB of storage. Have the server's limit raised.`,
      );
      done();
    },
  };
}
