/** A phone runs one copy of the app, so there is never a wait. */
export const becomeSoleWindow = async () => {};
