// Hours are wall clock times, so they are compared as minutes since Monday 00:00 in the brewery's
// zone. A clock change then needs no special case.
import type { TimeZone, WeeklyHours } from '../lib/api/generated/endpoints';
import { getOffsetMinutes, millisecondsPerMinute } from './timeZone';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

export const minutesPerDay = 24 * 60;
const minutesPerWeek = weekdays.length * minutesPerDay;
const closingSoonMinutes = 60;

/** `opensAt` and `closesAt` are minutes of the week, and may continue into the next week. */
export type OpenStatus =
  | { kind: 'unknown' | 'alwaysOpen' | 'alwaysClosed' }
  | { kind: 'open' | 'closingSoon'; closesAt: number }
  | { kind: 'closed'; opensAt: number };

interface Interval {
  start: number;
  end: number;
}

const firstMondayEpochMinute = Date.UTC(1970, 0, 5) / millisecondsPerMinute;

export function getMinuteOfWeek(nowMs: number, timeZone: TimeZone): number {
  const localMinute = Math.floor(nowMs / millisecondsPerMinute) + getOffsetMinutes(nowMs, timeZone);
  return countMinutesBetween(firstMondayEpochMinute, localMinute);
}

export function getWeekday(minuteOfWeek: number): Weekday {
  return weekdays[Math.floor(minuteOfWeek / minutesPerDay) % weekdays.length];
}

/** Converts "HH:MM" to minutes since midnight. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function hasListedHours(hours: WeeklyHours | undefined): hours is WeeklyHours {
  return weekdays.some(weekday => hours?.[weekday] !== undefined);
}

function listDayIntervals(hours: WeeklyHours, weekday: Weekday): Interval[] {
  const dayStart = weekdays.indexOf(weekday) * minutesPerDay;
  return (hours[weekday] ?? []).map(({ open, close }) => ({
    start: dayStart + parseMinuteOfDay(open),
    end: dayStart + parseMinuteOfDay(close) + (close <= open ? minutesPerDay : 0),
  }));
}

/** Counts forward from one minute of the week to the next occurrence of another. */
function countMinutesBetween(from: number, to: number): number {
  return (((to - from) % minutesPerWeek) + minutesPerWeek) % minutesPerWeek;
}

/** Returns 0 when no interval contains `minuteOfWeek`. */
function countRemainingMinutes(intervals: Interval[], minuteOfWeek: number): number {
  let remainingMinutes = 0;
  for (const { start, end } of intervals) {
    const elapsedMinutes = countMinutesBetween(start, minuteOfWeek);
    remainingMinutes = Math.max(remainingMinutes, end - start - elapsedMinutes);
  }
  return remainingMinutes;
}

/** A range lasts at most a day, so only those that start that day or the day before can match. */
export function isOpenAt(hours: WeeklyHours | undefined, minuteOfWeek: number): boolean {
  const days = [
    getWeekday(minuteOfWeek),
    getWeekday(minuteOfWeek + minutesPerWeek - minutesPerDay),
  ];
  return (
    hours !== undefined &&
    days.some(day => countRemainingMinutes(listDayIntervals(hours, day), minuteOfWeek) > 0)
  );
}

export function getOpenStatus(hours: WeeklyHours | undefined, minuteOfWeek: number): OpenStatus {
  if (!hasListedHours(hours)) {
    return { kind: 'unknown' };
  }
  const intervals = weekdays.flatMap(weekday => listDayIntervals(hours, weekday));
  if (intervals.length === 0) {
    return { kind: 'alwaysClosed' };
  }
  if (countRemainingMinutes(intervals, minuteOfWeek) === 0) {
    const delays = intervals.map(({ start }) => countMinutesBetween(minuteOfWeek, start));
    return { kind: 'closed', opensAt: minuteOfWeek + Math.min(...delays) };
  }

  // Ranges that touch or overlap are one opening.
  let closesAt = minuteOfWeek;
  while (closesAt < minuteOfWeek + minutesPerWeek) {
    const remainingMinutes = countRemainingMinutes(intervals, closesAt);
    if (remainingMinutes === 0) {
      const isClosingSoon = closesAt - minuteOfWeek <= closingSoonMinutes;
      return { kind: isClosingSoon ? 'closingSoon' : 'open', closesAt };
    }
    closesAt += remainingMinutes;
  }
  return { kind: 'alwaysOpen' };
}
