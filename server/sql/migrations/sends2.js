export const SENDS_2 = '';
