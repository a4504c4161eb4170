import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { observable, useObservable } from '@/src/utils/observable';
import { apiUrl } from './server-url';

const PROBE_MS = 3000;

/** False when the device has no network or the server did not answer the last request. */
export const online = observable(true);

export const useIsOnline = () => useObservable(online);

// NetInfo ignores these wherever `navigator.connection` exists, and that does not always report the change.
if (Platform.OS === 'web')
  for (const event of ['online', 'offline']) window.addEventListener(event, () => void NetInfo.refresh());

/** Follows the device's network, and keeps calling `probe` while offline. Returns the way to stop. */
export function watchConnection(probe: () => void) {
  // By default NetInfo would ask Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) online.set(false);
    else if (!online.get()) probe();
  });
  const timer = setInterval(() => online.get() || probe(), PROBE_MS);

  return () => {
    stopListening();
    clearInterval(timer);
  };
}
