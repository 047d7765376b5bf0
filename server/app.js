import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { answerError } from './errors.js';
import { createMailer } from './mailer.js';
import { createForecastSource } from './nws.js';
import { accountRoutes } from './routes/account.js';
import { authRoutes } from './routes/auth.js';
import { photoRoutes } from './routes/photos.js';
import { sendPdfRoutes } from './routes/sendPdf.js';
import { syncRoutes } from './routes/sync.js';
import { weatherRoutes } from './routes/weather.js';
import { createSessions } from './sessions.js';
import { openStore } from './sql/store.js';

const SMALL_BODY_BYTES = 16 * 1024;

export function buildServer(config, { now = Date.now, print = console.log } = {}) {
  const app = Fastify({
    logger: {
      level: config.local ? 'warn' : 'info',
      stream: { write: (line) => print(line.trimEnd()) },
      // No header, body or query: they hold codes, tokens and job sites.
      serializers: { req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip }) },
    },
    trustProxy: config.trustProxy,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 300_000,
    // A body that names a wrong type is refused, not quietly converted.
    ajv: { customOptions: { coerceTypes: false } },
  });
  const store = openStore(config.dataDir);
  const sessions = createSessions(store, now);
  const parts = { config, store, sessions, now, print, mailer: createMailer(config) };

  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ error: 'There is no such route.' }),
  );
  app.addHook('onClose', () => store.close());

  app.get('/health', { logLevel: 'warn' }, () => ({ ok: true }));
  app.register(authRoutes, parts);
  app.register(async (signedIn) => {
    signedIn.decorateRequest('device', null);
    signedIn.addHook('onRequest', async (request) => {
      request.device = sessions.deviceOf(request.headers.authorization);
    });
    signedIn.register(syncRoutes, parts);
    signedIn.register(photoRoutes, parts);
    signedIn.register(sendPdfRoutes, parts);
    signedIn.register(accountRoutes, parts);
    signedIn.register(weatherRoutes, { forecastAt: createForecastSource(config, now) });
  });
  if (config.webDir) app.register(fastifyStatic, { root: path.resolve(config.webDir) });
  return app;
}
