// npm runs this after an install and before a pack, so a tarball or a git install holds the built app.
import { ensureInstalled, ensureWebApp, hasAppLibraries, markInstalled } from './setup.js';

if (process.env.npm_command === 'pack' && !hasAppLibraries()) ensureInstalled();

// An install for the server alone has nothing to build the app with.
if (hasAppLibraries()) {
  markInstalled();
  ensureWebApp();
}
