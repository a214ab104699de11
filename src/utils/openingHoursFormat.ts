import { i18n } from '../i18n/i18n';
import type { Brewery, HoursRange } from '../lib/api/generated/endpoints';
import { appendZoneName, formatTimeOfDay } from './dateFormat';
import {
  getMinuteOfWeek,
  getOpenStatus,
  getWeekday,
  minutesPerDay,
  parseMinuteOfDay,
  type OpenStatus,
} from './openingHours';

export type BreweryHours = Pick<Brewery, 'hours' | 'timeZone'>;

function formatClockTime(minutes: number): string {
  return formatTimeOfDay({ hour: Math.floor(minutes / 60) % 24, minute: minutes % 60 });
}

function formatClosingTime(minutes: number): string {
  const isMidnight = minutes % minutesPerDay === 0;
  return isMidnight ? i18n.t('brewery:hours.midnight') : formatClockTime(minutes);
}

function formatWeekdayTime(minuteOfWeek: number): string {
  const weekday = i18n.t(`brewery:shortWeekdays.${getWeekday(minuteOfWeek)}`);
  return `${weekday} ${formatClockTime(minuteOfWeek)}`;
}

/** Formats as "4 PM – midnight". */
export function formatHoursRange({ open, close }: HoursRange): string {
  if (open === '00:00' && close === '00:00') {
    return i18n.t('brewery:status.alwaysOpen');
  }
  return i18n.t('brewery:hours.range', {
    open: formatClockTime(parseMinuteOfDay(open)),
    close: formatClosingTime(parseMinuteOfDay(close)),
  });
}

/** `label` followed by `suffix` reads "Open until 10 PM" or "Closed · opens Fri 4 PM". */
export function describeOpenStatus(
  { hours, timeZone }: BreweryHours,
  nowMs: number,
): { kind: OpenStatus['kind']; label: string; suffix: string } {
  const minuteOfWeek = getMinuteOfWeek(nowMs, timeZone);
  const status = getOpenStatus(hours, minuteOfWeek);
  const description = { kind: status.kind, label: i18n.t(`brewery:status.${status.kind}`) };

  let timeText: string;
  if (status.kind === 'open' || status.kind === 'closingSoon') {
    const isWithinOneDay = status.closesAt - minuteOfWeek <= minutesPerDay;
    timeText = isWithinOneDay
      ? formatClosingTime(status.closesAt)
      : formatWeekdayTime(status.closesAt);
  } else if (status.kind === 'closed') {
    const isToday =
      Math.floor(status.opensAt / minutesPerDay) === Math.floor(minuteOfWeek / minutesPerDay);
    timeText = isToday ? formatClockTime(status.opensAt) : formatWeekdayTime(status.opensAt);
  } else {
    return { ...description, suffix: '' };
  }
  const time = appendZoneName(timeText, nowMs, timeZone);
  return { ...description, suffix: i18n.t(`brewery:statusSuffix.${status.kind}`, { time }) };
}
