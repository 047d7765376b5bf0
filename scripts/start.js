import { ensureInstalled, ensureWebApp } from './setup.js';

ensureInstalled();
ensureWebApp();
await import('./serve.js');
