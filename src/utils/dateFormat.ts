import { i18n } from '../i18n/i18n';
import type { TimeZone } from '../lib/api/generated/endpoints';
import { getOffsetMinutes, toUtcDate, toWallClock, type Instant } from './timeZone';

const dateStyles = {
  /** Jan 9, 2027 */
  full: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 9 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Sat, Jan 9 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Sat */
  weekday: { weekday: 'short' },
  /** Jan */
  shortMonth: { month: 'short' },
  /** January */
  month: { month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof dateStyles;

const formatsByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Every function here uses the phone's zone when `timeZone` is omitted. */
export function formatDate(
  instant: Instant,
  style: DateStyle = 'full',
  timeZone?: TimeZone,
): string {
  formatsByStyle[style] ??= new Intl.DateTimeFormat('en-US', {
    ...dateStyles[style],
    timeZone: 'UTC',
  });
  return formatsByStyle[style].format(toUtcDate(toWallClock(instant, timeZone)));
}

/** Formats as "5 PM" or "5:30 PM". */
export function formatTimeOfDay({ hour, minute }: { hour: number; minute: number }): string {
  const minutesText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return i18n.t(hour < 12 ? 'time.am' : 'time.pm', { time: `${hour % 12 || 12}${minutesText}` });
}

/** Appends the zone's name, as in "6 PM MT", when its clocks differ from the phone's at `instant`. */
export function appendZoneName(text: string, instant: Instant, timeZone?: TimeZone): string {
  if (!timeZone || getOffsetMinutes(instant, timeZone) === getOffsetMinutes(instant)) {
    return text;
  }
  return `${text} ${i18n.t(`time.zones.${timeZone}`)}`;
}

export function formatTime(instant: Instant, timeZone?: TimeZone): string {
  return appendZoneName(formatTimeOfDay(toWallClock(instant, timeZone)), instant, timeZone);
}

/** Formats as "Sat, Jan 9 at 5 PM". */
export function formatDateTime(instant: Instant, timeZone?: TimeZone): string {
  return i18n.t('time.dateAtTime', {
    date: formatDate(instant, 'weekdayMonthDay', timeZone),
    time: formatTime(instant, timeZone),
  });
}
