import type { Unsubscribe } from '../utils/emitter';

export interface LocalNotification {
  /** A notification or reminder with the same ID is replaced. */
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `events/123`. */
  path: string;
}

export interface PushService {
  /** Prepares the phone to show notifications and resolves to this installation's token. */
  registerToken(): Promise<string>;
  /** Presents a message that the server sent. */
  receiveMessage(message: LocalNotification): Promise<void>;
  showLocalNotification(notification: LocalNotification): Promise<void>;
  /** The reminder fires at `fireAt` on the phone's clock, also while the app is closed. */
  scheduleReminder(notification: LocalNotification, fireAt: Date): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  listReminderIds(): Promise<string[]>;
  /** Reports the path of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}
