import notifee, {
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { lightScheme } from '../../styles/colors';
import type { KeyValueStorage } from '../DeviceServices';
import type { LocalNotification, PushService } from '../PushService';
import { listenForTaps } from './notifeeTaps';
import { createSerialExecutor } from './serialExecutor';

const channelId = 'general';
const tokenKey = 'pushToken';

/** Call it before the app renders, because Android delivers background events without a UI. */
export function createPushService(storage: KeyValueStorage, createUuid: () => string): PushService {
  const runSerially = createSerialExecutor();

  /** There is no push vendor, so the token only identifies this installation. */
  async function loadOrCreateToken() {
    let token = await storage.getItem(tokenKey);
    if (!token) {
      token = createUuid();
      await storage.setItem(tokenKey, token);
    }
    return token;
  }

  return {
    async registerToken() {
      await createChannel();
      return runSerially(loadOrCreateToken);
    },
    receiveMessage: showNotification,
    showLocalNotification: showNotification,
    scheduleReminder,
    cancelReminder: id => notifee.cancelNotification(id),
    listReminderIds: () => notifee.getTriggerNotificationIds(),
    subscribeToTaps: listenForTaps(),
  };
}

/** Android drops a notification whose channel does not exist. Creating it again changes nothing. */
function createChannel() {
  return notifee.createChannel({
    id: channelId,
    name: i18n.t('appName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function showNotification(notification: LocalNotification) {
  await createChannel();
  await notifee.displayNotification(toNotifeeNotification(notification));
}

async function scheduleReminder(reminder: LocalNotification, fireAt: Date) {
  await createChannel();
  const notification = toNotifeeNotification(reminder);
  const timestamp = fireAt.getTime();
  // Notifee throws on a timestamp that is not in the future.
  if (timestamp <= Date.now()) {
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp });
}

function toNotifeeNotification({ id, title, body, path }: LocalNotification): Notification {
  if (Platform.OS === 'ios') {
    return { id, title, body, data: { path }, ios: { sound: 'default' } };
  }
  // On Android, Notifee renders the title and the body as HTML.
  const bodyHtml = escapeHtml(body);
  return {
    id,
    title: escapeHtml(title),
    body: bodyHtml,
    data: { path },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightScheme.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      ...(bodyHtml ? { style: { type: AndroidStyle.BIGTEXT, text: bodyHtml } } : {}),
    },
  };
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}
