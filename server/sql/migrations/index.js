import { FORMAT_1 } from './format1.js';
import { FORMAT_2 } from './format2.js';
import { toFormat3 } from './format3.js';

// Entry N takes the database from format N to N + 1. A released entry never changes.
export const MIGRATIONS = [(db) => db.exec(FORMAT_1), (db) => db.exec(FORMAT_2), toFormat3];
