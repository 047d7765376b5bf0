import { Platform } from 'react-native';
import { http } from './http';

/** Why this build can never reach its server, whatever the signal, or null. */
export function addressProblem() {
  const address = http.defaults.baseURL;
  if (!/^https?:\/\/./i.test(address ?? ''))
    return 'This app was built without a server address. Set BACKEND_URL to the https:// address of your server, and build it again.';
  if (/^http:/i.test(address) && Platform.OS === 'android' && !__DEV__)
    return `Android blocks ${address}, because it is not https://. Set BACKEND_URL to an https:// address, and build the app again.`;
  return null;
}
