// Putting the web app on a phone's home screen, where the browser does not clear its records.
import { createStore } from 'zustand/vanilla';
import { isPhoneBrowser } from './phoneBrowser';
import { readStored, writeStored } from './storage';

const STORAGE_KEY = 'installDeclined';

/**
 * `way` is how this phone installs: by the browser's 'prompt', from its 'menu', or from the 'ios'
 * share sheet. It is null on a computer and once installed. `isPersisted` says that the browser has
 * promised to keep the records.
 */
export const installState = createStore(() => ({
  way: null,
  isDeclined: true,
  isPersisted: false,
}));

let offer = null;

const askToPersist = async () =>
  installState.setState({ isPersisted: await navigator.storage?.persist() });

export async function watchInstall() {
  askToPersist();
  if (!isPhoneBrowser() || window.matchMedia('(display-mode: standalone)').matches) return;
  // Only Apple's browsers have this property.
  installState.setState({ way: 'standalone' in navigator ? 'ios' : 'menu' });
  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    offer = event;
    installState.setState({ way: 'prompt' });
  });
  window.addEventListener('appinstalled', () => {
    installState.setState({ way: null });
    // A tab cannot tell later that the app is installed.
    declineInstall();
    askToPersist();
  });
  installState.setState({ isDeclined: Boolean(await readStored(STORAGE_KEY)) });
}

export function promptInstall() {
  // Each offer can be shown once.
  installState.setState({ way: 'menu' });
  return offer.prompt();
}

export function declineInstall() {
  installState.setState({ isDeclined: true });
  return writeStored(STORAGE_KEY, true);
}
