/** A date and time without a zone. `month` is 1 to 12. */
export interface WallClockTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/** An ISO 8601 string, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

export const millisecondsPerMinute = 60_000;

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatsByZone.set(timeZone, format);
  }
  return format;
}

/** Returns the time on a clock in `timeZone`, or in the phone's zone when it is omitted. */
export function toWallClock(instant: Instant, timeZone?: string): WallClockTime {
  const date = new Date(instant);
  if (!timeZone) {
    return {
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
    };
  }
  // The text is parsed because Hermes's formatToParts is unreliable on iOS.
  const digitGroups = getNumericFormat(timeZone).format(date).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = digitGroups.map(Number);
  // With hour12 off, en-US writes midnight as 24.
  return { year, month, day, hour: hour % 24, minute };
}

/** Returns the instant at which a clock in `timeZone` shows `time`. */
export function fromWallClock(time: WallClockTime, timeZone: string): Date {
  const utcTime = toUtcDate(time).getTime();
  // The second pass corrects an estimate on the other side of a clock change.
  const estimate = utcTime - getOffsetMinutes(utcTime, timeZone) * millisecondsPerMinute;
  return new Date(utcTime - getOffsetMinutes(estimate, timeZone) * millisecondsPerMinute);
}

/** Returns a Date whose UTC fields are `time`, for calendar arithmetic and formatting. */
export function toUtcDate({ year, month, day, hour, minute }: WallClockTime): Date {
  return new Date(Date.UTC(year, month - 1, day, hour, minute));
}

const latestOffsetsByZone = new Map<string, { utcMinutes: number; offsetMinutes: number }>();

/** Keeps each zone's latest result, because a list asks about the same minute for every row. */
export function getOffsetMinutes(instant: Instant, timeZone?: string): number {
  const date = new Date(instant);
  if (!timeZone) {
    return -date.getTimezoneOffset();
  }
  const utcMinutes = Math.floor(date.getTime() / millisecondsPerMinute);
  const latestOffset = latestOffsetsByZone.get(timeZone);
  if (latestOffset?.utcMinutes === utcMinutes) {
    return latestOffset.offsetMinutes;
  }
  const localMinutes = toUtcDate(toWallClock(date, timeZone)).getTime() / millisecondsPerMinute;
  const offsetMinutes = localMinutes - utcMinutes;
  latestOffsetsByZone.set(timeZone, { utcMinutes, offsetMinutes });
  return offsetMinutes;
}
