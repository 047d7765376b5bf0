import { ID_PATTERN } from '../../rules/schemas.js';
import { demand } from '../errors.js';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };

const schema = {
  params: { type: 'object', properties: { id: { type: 'string', pattern: ID_PATTERN.source } } },
};

// The bytes say what a file is, so nothing but a picture is ever served back.
function typeOf(bytes) {
  const head = bytes?.toString('hex', 0, 8);
  return Object.keys(SIGNATURES).find((type) => head?.startsWith(SIGNATURES[type]));
}

export async function photoRoutes(app, { store: { files, records }, storageLimit }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  app.put(
    '/photos/:id',
    { schema, bodyLimit: MAX_PHOTO_BYTES },
    ({ device, params: { id }, body }) => {
      const type = typeOf(body);
      demand(type, 415, 'Send the raw bytes of a JPEG or a PNG.');
      const removed = records.find(device.ownerId, { entity: 'photo', id })?.deleted;
      if (!removed) {
        storageLimit.checkPhoto(device.ownerId, body.length);
        files.put(device.ownerId, id, type, body);
      }
      return { remoteKey: id };
    },
  );

  app.get('/photos/:id', { schema }, ({ device, params }, reply) => {
    const file = files.find(device.ownerId, params.id);
    demand(file, 404, 'There is no such photo.');
    reply.type(file.type).headers({ 'X-Content-Type-Options': 'nosniff' });
    return file.bytes;
  });
}
