import { FORMAT_1 } from './format1.js';
import { FORMAT_2 } from './format2.js';

// Entry N takes the database from format N to N + 1. A released entry never changes.
export const MIGRATIONS = [FORMAT_1, FORMAT_2];
