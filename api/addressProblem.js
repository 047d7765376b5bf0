import { Platform } from 'react-native';
import { http } from './http';

// An IP address, a name with no dot, or a .local name.
const LOCAL_HOST = /^http:\/\/(?:[\d.]+|\[.+\]|[^.:/]+|[^:/]+\.local)(?:[:/]|$)/i;

/** The system that refuses this plain HTTP address in a release build. Expo's iOS template allows local hosts. */
function blockerOf(address) {
  if (__DEV__ || !/^http:/i.test(address)) return null;
  if (Platform.OS === 'android') return 'Android';
  return Platform.OS === 'ios' && !LOCAL_HOST.test(address) ? 'iOS' : null;
}

/** Why this build can never reach its server, whatever the signal, or null. */
export function addressProblem() {
  const address = http.defaults.baseURL;
  if (!/^https?:\/\/./i.test(address ?? ''))
    return 'This app was built without a server address. Set BACKEND_URL to the https:// address of your server, and build it again.';
  const blocker = blockerOf(address);
  if (blocker)
    return `${blocker} blocks ${address}, because it is not https://. Set BACKEND_URL to an https:// address, and build the app again.`;
  return null;
}
