import { useStore } from 'zustand';
import { installState } from '../services/device/install';

export { declineInstall, promptInstall } from '../services/device/install';

export const useInstall = () => useStore(installState);
