#!/usr/bin/env node
// The installed command: the server, with the built app, keeping its data in the current folder.
import { WEB_DIR } from './setup.js';

process.env.WEB_DIR ??= WEB_DIR;
process.argv.push('--local');
await import('../server/main.js');
console.log('Open that address in a browser. Sign-in codes are printed here.');
