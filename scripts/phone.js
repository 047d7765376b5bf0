// Expo's dev server, with the app pointed at a backend that a phone on this network can reach.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { ensureInstalled, ROOT, runTool } from './setup.js';

function startBackend() {
  const host =
    process.env.HOST ||
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) {
    console.error(
      'This computer is on no network that a phone could join. Connect it, or set BACKEND_URL.',
    );
    process.exit(1);
  }
  const port = process.env.PORT || 8787;
  const server = spawn(process.execPath, ['server/main.js', '--local'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: host, PORT: port },
  });
  process.on('exit', () => server.kill());
  server.unref();
  return `http://${host}:${port}`;
}

ensureInstalled();
const envFile = path.join(ROOT, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);
const backendUrl = process.env.BACKEND_URL || startBackend();
console.log(`The app will use the backend at ${backendUrl}`);
runTool('expo', ['start', ...process.argv.slice(2)], { BACKEND_URL: backendUrl });
