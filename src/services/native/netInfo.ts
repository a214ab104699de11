import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../../utils/emitter';
import type { NetworkService } from '../DeviceServices';
import { openWebSocket } from '../openWebSocket';
import { subscribeToForeground } from './appState';

/** Covers NetInfo's retry, which starts 5 s after a failed probe. */
const probeRetryWindowMs = 10_000;

export function createNetworkService(apiUrl: string): NetworkService {
  // The default probe goes to Google. Only a 204 passes, so a captive portal counts as offline.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  return {
    httpAdapter: 'xhr',
    openSocket: openWebSocket,
    subscribeToStatus(listener) {
      const subscriptions = [
        subscribeToConnection(listener),
        // iOS does not report a change that happened in the background.
        subscribeToForeground(isForeground => {
          if (isForeground) {
            NetInfo.refresh();
          }
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

/**
 * An offline status blocks actions, so one failed probe does not report it: a probe that is in flight
 * during a switch from Wi-Fi to cellular fails although the new network works.
 */
function subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    clearTimeout(offlineTimer);
    if (isConnected && isInternetReachable === false) {
      offlineTimer = setTimeout(() => listener(false), probeRetryWindowMs);
    } else {
      listener(isConnected !== false);
    }
  });
  return () => {
    clearTimeout(offlineTimer);
    unsubscribe();
  };
}
