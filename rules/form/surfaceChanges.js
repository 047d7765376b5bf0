export { choose, newSurface, withArea } from './surfaceForm.js';
