export { changeItem, withFields } from './estimateForm.js';
