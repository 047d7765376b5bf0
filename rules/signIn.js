/** How long a sign-in code works. */
export const CODE_MINUTES = 10;
