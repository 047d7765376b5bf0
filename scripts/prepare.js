// npm runs this after an install and before a pack, so a tarball or a git install holds the built app.
import { ensureWebApp, markInstalled } from './setup.js';

markInstalled();
ensureWebApp();
