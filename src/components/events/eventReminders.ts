import { i18n } from '../../i18n/i18n';
import type { Event } from '../../lib/api/generated/endpoints';
import type { PushService } from '../../services/PushService';
import { formatTime } from '../../utils/dateFormat';
import { millisecondsPerMinute } from '../../utils/timeZone';

const reminderIdPrefix = 'event-reminder-';
/** A reminder takes the longest lead time that has not passed. */
const leadTimesMinutes = [120, 30, 0];

export function getReminderId(event: Event): string {
  return reminderIdPrefix + event.id;
}

/** Resolves to the time at which the reminder fires, or undefined when the event has started. */
export async function scheduleEventReminder(push: PushService, event: Event) {
  const fireAt = leadTimesMinutes
    .map(minutes => new Date(Date.parse(event.startsAt) - minutes * millisecondsPerMinute))
    .find(candidate => candidate.getTime() > Date.now());
  if (fireAt) {
    const body = i18n.t('events:reminder.body', {
      time: formatTime(event.startsAt, event.timeZone),
      venue: event.venue,
    });
    await push.scheduleReminder(
      { id: getReminderId(event), title: event.title, body, path: `events/${event.id}` },
      fireAt,
    );
  }
  return fireAt;
}

/** Moves each pending reminder to its event's current time, and cancels those without an event. */
export async function syncEventReminders(push: PushService, events: Event[]) {
  const reminderIds = (await push.listReminderIds()).filter(id => id.startsWith(reminderIdPrefix));
  for (const reminderId of reminderIds) {
    const event = events.find(candidate => getReminderId(candidate) === reminderId);
    const fireAt = event && (await scheduleEventReminder(push, event));
    if (!fireAt) {
      await push.cancelReminder(reminderId);
    }
  }
}
