import { i18n } from '../i18n/i18n';
import type { Event, TimeZone } from '../lib/api/generated/endpoints';
import { appendZoneName, formatDate, formatTimeOfDay } from './dateFormat';
import { millisecondsPerMinute, toUtcDate, toWallClock, type Instant } from './timeZone';

type Schedule = Pick<Event, 'startsAt' | 'endsAt' | 'timeZone'>;

const millisecondsPerDay = 24 * 60 * millisecondsPerMinute;
/** Friday, Saturday and Sunday. */
const weekendDayCount = 3;

/** Returns the calendar day in `timeZone`, as midnight UTC. */
function getCalendarDay(instant: Instant, timeZone: TimeZone): Date {
  return toUtcDate({ ...toWallClock(instant, timeZone), hour: 0, minute: 0 });
}

export function isMultiDay({ startsAt, endsAt }: Schedule): boolean {
  return Date.parse(endsAt) - Date.parse(startsAt) >= millisecondsPerDay;
}

/** Formats as "5–10 PM", "8 PM–1 AM" or "6–8 PM MT". */
export function formatTimeRange({ startsAt, endsAt, timeZone }: Schedule): string {
  const start = toWallClock(startsAt, timeZone);
  const end = toWallClock(endsAt, timeZone);
  const isSameHalfDay =
    start.day === end.day && Math.floor(start.hour / 12) === Math.floor(end.hour / 12);
  const startText = formatTimeOfDay(start);
  const range = i18n.t('events:timeRange', {
    start: isSameHalfDay ? startText.replace(/[^\d:]/g, '') : startText,
    end: formatTimeOfDay(end),
  });
  return appendZoneName(range, startsAt, timeZone);
}

/** Formats as "Sat 5–10 PM" or "Sat to Sun, Feb 21", for a row that shows the start date itself. */
export function formatShortSchedule(schedule: Schedule): string {
  const { startsAt, endsAt, timeZone } = schedule;
  const weekday = formatDate(startsAt, 'weekday', timeZone);
  return isMultiDay(schedule)
    ? i18n.t('events:dayRange', {
        start: weekday,
        end: formatDate(endsAt, 'weekdayMonthDay', timeZone),
      })
    : `${weekday} ${formatTimeRange(schedule)}`;
}

/** Returns the heading that an upcoming event is listed under. Days are those of its own zone. */
export function getSectionTitle({ startsAt, timeZone }: Schedule, now: number): string {
  if (Date.parse(startsAt) <= now) {
    return i18n.t('events:sections.now');
  }
  const today = getCalendarDay(now, timeZone);
  const startDay = getCalendarDay(startsAt, timeZone);
  const daysUntilStart = (startDay.getTime() - today.getTime()) / millisecondsPerDay;
  const daysUntilSunday = (7 - today.getUTCDay()) % 7;
  if (daysUntilStart === 0) {
    return i18n.t('events:sections.today');
  }
  if (daysUntilStart <= daysUntilSunday - weekendDayCount) {
    return i18n.t('events:sections.thisWeek');
  }
  if (daysUntilStart <= daysUntilSunday) {
    return i18n.t('events:sections.thisWeekend');
  }
  const month = formatDate(startsAt, 'month', timeZone);
  if (startDay.getUTCFullYear() !== today.getUTCFullYear()) {
    return i18n.t('events:sections.monthOfYear', { month, year: startDay.getUTCFullYear() });
  }
  return startDay.getUTCMonth() === today.getUTCMonth()
    ? i18n.t('events:sections.laterInMonth', { month })
    : month;
}
