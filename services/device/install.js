// The phone app is installed already, so there is nothing to offer.
import { createStore } from 'zustand/vanilla';

export const installState = createStore(() => ({ way: null }));

export const watchInstall = () => {};

export const promptInstall = () => {};

export const declineInstall = () => {};
