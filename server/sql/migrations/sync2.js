export const SYNC_2 = '';
