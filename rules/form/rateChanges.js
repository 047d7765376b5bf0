export { adjustRate, rateInUse } from './surfaceForm.js';
