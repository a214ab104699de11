import type { LocalNotification, PushService } from '../../src/services/PushService';
import { createEmitter } from '../../src/utils/emitter';

/** A `PushService` that records what it is given. */
export function createFakePush() {
  const shownNotifications: LocalNotification[] = [];
  const reminders = new Map<string, LocalNotification & { fireAt: Date }>();
  const taps = createEmitter<string>();

  async function recordNotification(notification: LocalNotification) {
    shownNotifications.push(notification);
  }

  const service: PushService = {
    registerToken: async () => 'fake-push-token',
    receiveMessage: recordNotification,
    showLocalNotification: recordNotification,
    async scheduleReminder(notification, fireAt) {
      reminders.set(notification.id, { ...notification, fireAt });
    },
    async cancelReminder(id) {
      reminders.delete(id);
    },
    listReminderIds: async () => [...reminders.keys()],
    subscribeToTaps: taps.subscribe,
  };
  return { service, shownNotifications, reminders, tapNotification: taps.emit };
}
