import Fastify from 'fastify';
import { closePromptly } from './closing.js';
import { createEraser } from './eraser.js';
import { answerError } from './errors.js';
import { createMailer } from './mailer.js';
import { createForecastSource } from './nws.js';
import { accountRoutes } from './routes/account.js';
import { authRoutes } from './routes/auth.js';
import { addHealthRoute } from './routes/health.js';
import { photoRoutes } from './routes/photos.js';
import { sendPdfRoutes } from './routes/sendPdf.js';
import { syncRoutes } from './routes/sync.js';
import { weatherRoutes } from './routes/weather.js';
import { createSessions } from './sessions.js';
import { openStore } from './sql/store.js';
import { createStorageLimit } from './storageLimit.js';
import { webApp } from './webApp.js';

const SMALL_BODY_BYTES = 16 * 1024;
const LONGEST_CALL_MS = 300_000;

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
    requestTimeout: LONGEST_CALL_MS,
    // A body that names a wrong type is refused, not quietly converted.
    ajv: { customOptions: { coerceTypes: false } },
  });
  const store = openStore(config.dataDir);
  if (config.signup.length === 0 && store.accounts.isUnclaimed()) {
    store.close();
    throw new Error("Set SIGNUP to the owner's email, since this server has no account yet.");
  }
  const sessions = createSessions(store, now);
  const mailer = createMailer(config);
  const eraser = createEraser(store, now, app.log);
  const storageLimit = createStorageLimit(store, config.storageLimitGb);
  const parts = { config, store, sessions, mailer, eraser, storageLimit, now, print };

  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ error: 'There is no such route.' }),
  );
  // No answer may outlast its account in a phone's cache. The web app's files set their own header.
  app.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('Cache-Control', 'no-store'),
  );
  closePromptly(app, LONGEST_CALL_MS);
  app.addHook('onReady', async () => eraser.run());
  app.addHook('onClose', async () => {
    eraser.stop();
    store.close();
  });

  addHealthRoute(app, parts);
  app.register(authRoutes, parts);
  app.register(async (signedIn) => {
    signedIn.decorateRequest('device', null);
    signedIn.addHook('onRequest', async (request) => {
      request.device = sessions.deviceOf(request.headers.authorization);
    });
    signedIn.register(async (syncing) => {
      syncing.addHook('preHandler', storageLimit.checkChanges);
      syncing.register(syncRoutes, parts);
    });
    signedIn.register(photoRoutes, parts);
    signedIn.register(sendPdfRoutes, parts);
    signedIn.register(accountRoutes, parts);
    signedIn.register(weatherRoutes, { forecastAt: createForecastSource(config, now) });
  });
  if (config.webDir) app.register(webApp, parts);
  return app;
}
