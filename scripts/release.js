// Builds the app for daily use and installs it on a connected phone: `npm run android` or `npm run ios`.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ensureInstalled, ROOT, runTool } from './setup.js';

const COMMANDS = {
  android: ['run:android', '--variant', 'release'],
  ios: ['run:ios', '--configuration', 'Release', '--device'],
};

const [platform, ...options] = process.argv.slice(2);
const envFile = path.join(ROOT, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);
if (!/^https:\/\/./i.test(process.env.BACKEND_URL?.trim() ?? '')) {
  console.error(
    "Copy .env.example to .env, and set BACKEND_URL to your server's https:// address.",
  );
  process.exit(1);
}

ensureInstalled();
// A release build sets NODE_ENV=production, under which the install that Expo runs would remove every
// dev dependency, Expo included. This cannot go in .npmrc, where it would beat a server's --omit=dev.
runTool('expo', [...COMMANDS[platform], ...options], { npm_config_include: 'dev' });
