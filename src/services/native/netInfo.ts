import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../DeviceServices';
import { openWebSocket } from '../openWebSocket';
import { subscribeToForeground } from './appState';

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
        NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
          listener(isConnected !== false && isInternetReachable !== false),
        ),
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
