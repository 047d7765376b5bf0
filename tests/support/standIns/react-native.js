// All that the services take from React Native, for the tests that draw no screen.
// A test sets `device.os` and `device.isRelease`, and moves the app with `device.setAppState`.
const listeners = new Set();

Object.defineProperty(globalThis, '__DEV__', {
  configurable: true,
  get: () => !globalThis.device.isRelease,
});

export const Platform = {
  get OS() {
    return globalThis.device.os ?? 'ios';
  },
};

function setAppState(state) {
  globalThis.device.appState = state;
  [...listeners].forEach((listener) => listener(state));
}

export const AppState = {
  get currentState() {
    return globalThis.device.appState ?? 'active';
  },
  addEventListener(type, listener) {
    if (type !== 'change') throw new Error(`Trying to subscribe to unknown event: ${type}`);
    listeners.add(listener);
    globalThis.device.setAppState = setAppState;
    return { remove: () => listeners.delete(listener) };
  },
};
