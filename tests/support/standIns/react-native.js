// All that the services take from React Native, for the tests that draw no screen.
export const AppState = { addEventListener: () => ({ remove() {} }) };
