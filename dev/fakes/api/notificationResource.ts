import type { Notification, NotificationKind } from '../../../src/lib/api/generated/endpoints';
import type { Handlers } from './handlerTypes';

export function createNotificationResource() {
  const notifications: Notification[] = [];
  const mutedKinds = new Set<NotificationKind>();

  const handlers: Handlers = {
    listNotifications: () => ({ items: notifications }),
    markNotificationsRead() {
      for (const notification of notifications) {
        notification.readAt ??= new Date().toISOString();
      }
    },
    getPushSettings: () => ({ mutedKinds: [...mutedKinds] }),
    updatePushSetting({ body: { kind, isEnabled } }) {
      if (isEnabled) {
        mutedKinds.delete(kind);
      } else {
        mutedKinds.add(kind);
      }
    },
    registerPushToken() {},
  };
  return { handlers, notifications, mutedKinds };
}
