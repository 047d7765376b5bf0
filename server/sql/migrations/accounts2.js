export const ACCOUNTS_2 = '';
