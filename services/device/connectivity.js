import NetInfo from '@react-native-community/netinfo';
import { BACKEND_URL } from '../../api/address';
import { onForeground } from './foreground';

// Before any listener, or iOS polls a Google host to see whether it is online.
NetInfo.configure({
  reachabilityUrl: `${BACKEND_URL}/health`,
  // A server whose disk is full is still there to be reached.
  reachabilityTest: async ({ ok, status }) => ok || status === 507,
  reachabilityShouldRun: () => Boolean(BACKEND_URL),
  useNativeReachability: false,
});

/** Calls `listener` whenever the signal comes or goes, or the app comes to the front. */
export function onChanceToSync(listener) {
  const stopNetwork = NetInfo.addEventListener(() => listener());
  const stopForeground = onForeground(listener);
  return () => {
    stopNetwork();
    stopForeground();
  };
}
