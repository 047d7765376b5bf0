// Serves the built app to browsers.
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';

/** A file whose name holds a hash of its content. */
export const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

// Not Helmet's defaults, which allow any https host for styles and would break a plain http://127.0.0.1.
const POLICY = {
  defaultSrc: ["'self'"],
  // SQLite is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web and the documents write their styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos and the logo are shown, and read, from memory.
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function webApp(app, { config }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    // The owner's other sites may be under this name, and need not have https.
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onSend', async (request, reply) => {
    const isFinal = reply.statusCode < 400 && HASHED_FILE.test(request.url.split('?')[0]);
    reply.header('cache-control', isFinal ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('vary', 'accept-encoding');
  });
  await app.register(fastifyStatic, { root: path.resolve(config.webDir), preCompressed: true });
}
