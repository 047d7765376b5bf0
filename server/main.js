import { buildServer } from './app.js';
import { readConfig } from './config.js';

try {
  const config = readConfig(process.env, process.argv.slice(2));
  const app = buildServer(config);
  await app.listen({ port: config.port, host: config.host });
  const { address, family, port } = app.server.address();
  console.log(`Listening on http://${family === 'IPv6' ? `[${address}]` : address}:${port}`);
  // Calls in flight finish, and the database closes after them.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.close());
} catch (error) {
  console.error(`The server cannot start. ${error.message}`);
  process.exit(1);
}
