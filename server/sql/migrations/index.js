import { ACCOUNTS_2 } from './accounts2.js';
import { FORMAT_1 } from './format1.js';
import { SENDS_2 } from './sends2.js';
import { SYNC_2 } from './sync2.js';

// Entry N takes the database from format N to N + 1. A released entry never changes.
export const MIGRATIONS = [FORMAT_1, SYNC_2 + ACCOUNTS_2 + SENDS_2];
