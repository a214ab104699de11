import { i18n } from '../i18n/i18n';
import type { DeviceServices } from '../services/DeviceServices';
import { formatTime } from '../utils/dateFormat';
import type { QueueEntry } from './queueEntry';

const reminderLeadTimeMs = 2 * 60 * 60 * 1000;

export const passportPath = 'tabs/Passport';

export function getNotificationId(entry: QueueEntry): string {
  return `checkIn/${entry.id}`;
}

/** Returns undefined once the time has passed. */
export function getReminderTime(entry: QueueEntry): Date | undefined {
  const fireAt = Date.parse(entry.expiresAt) - reminderLeadTimeMs;
  return fireAt > Date.now() ? new Date(fireAt) : undefined;
}

/** The text names no brewery, because another account may be signed in when it fires. */
export async function scheduleQueueReminder(
  { push, crashReports }: DeviceServices,
  entry: QueueEntry,
) {
  const fireAt = getReminderTime(entry);
  if (!fireAt) {
    return;
  }
  const notification = {
    id: getNotificationId(entry),
    title: i18n.t('checkIn:reminder.title'),
    body: i18n.t('checkIn:reminder.body', { time: formatTime(entry.expiresAt) }),
    path: passportPath,
  };
  await push.scheduleReminder(notification, fireAt).catch(crashReports.reportError);
}

export function cancelQueueReminder({ push, crashReports }: DeviceServices, entry: QueueEntry) {
  return push.cancelReminder(getNotificationId(entry)).catch(crashReports.reportError);
}
