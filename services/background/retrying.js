export { workThrough } from './tasks';
