import { buildServer } from './app.js';
import { readConfig } from './config.js';
import { isDiskFull } from './errors.js';

const LINGER_MS = 1000;

function adviceOn(error) {
  if (isDiskFull(error)) return ' Make room on the disk, and start it again.';
  return /^SQLITE_(?:CORRUPT|NOTADB)/.test(error.code) ? ' Restore server.db from a backup.' : '';
}

// Whatever the server writes is for its own user alone.
process.umask(0o077);

try {
  const config = readConfig(process.env, process.argv.slice(2));
  const app = buildServer(config);
  await app.listen({ port: config.port, host: config.host });
  const { address, family, port } = app.server.address();
  async function stop() {
    // Calls in flight finish, and the database closes after them.
    await app.close();
    // A mail server that is slow over a message that nobody waits for must not hold the process.
    setTimeout(() => process.exit(), LINGER_MS).unref();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  console.log(`Listening on http://${family === 'IPv6' ? `[${address}]` : address}:${port}`);
} catch (error) {
  console.error(`The server cannot start. ${error.message.replace(/\.?$/, '.')}${adviceOn(error)}`);
  process.exit(1);
}
