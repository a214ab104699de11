import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushService } from '../PushService';

/** Registers Notifee's event handlers. A tap without a subscriber waits for the next one. */
export function listenForTaps(): PushService['subscribeToTaps'] {
  const listeners = new Set<(path: string) => void>();
  let pendingPath: string | undefined;
  let hasReceivedTap = false;

  function receiveTap(notification?: Notification) {
    const path = notification?.data?.path;
    if (typeof path === 'string') {
      hasReceivedTap = true;
      pendingPath = path;
      deliverPendingPath();
    }
  }

  function deliverPendingPath() {
    const path = pendingPath;
    if (path !== undefined && listeners.size > 0) {
      pendingPath = undefined;
      listeners.forEach(listener => listener(path));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      receiveTap(detail.notification);
    }
  }

  async function readLaunchTap() {
    const launchTap = await notifee.getInitialNotification();
    // The same tap can also arrive as a background event.
    if (!hasReceivedTap) {
      receiveTap(launchTap?.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverPendingPath();
    // iOS delivers the launch tap as a foreground event. Android has it once an activity exists.
    if (Platform.OS === 'android') {
      readLaunchTap();
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
