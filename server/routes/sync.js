import compress from '@fastify/compress';
import { MAX_CHANGES_PER_SYNC, MAX_SYNC_BYTES } from '../../rules/limits.js';
import { createExchange } from '../sync/exchange.js';

const opaque = { type: ['string', 'null'], maxLength: 200 };

// Each change is checked later, alone, so that one bad record cannot hold up the rest.
const body = {
  type: 'object',
  required: ['cursor', 'changes'],
  properties: {
    cursor: { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER },
    changes: { type: 'array', maxItems: MAX_CHANGES_PER_SYNC },
    limit: { type: 'integer', minimum: 1 },
    epoch: opaque,
    mark: opaque,
  },
};

export async function syncRoutes(app, { store, now }) {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  // A field named __proto__ is refused with its own record, and not with the whole call.
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    app.getDefaultJsonParser('ignore', 'ignore'),
  );
  const exchange = createExchange(store, now);
  app.post('/sync', { bodyLimit: MAX_SYNC_BYTES, schema: { body } }, (request) =>
    exchange(request.device, request.body),
  );
}
