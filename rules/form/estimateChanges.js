export { blankForm } from './estimateForm.js';
