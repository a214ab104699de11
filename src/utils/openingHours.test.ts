import type { TimeZone, WeeklyHours } from '../lib/api/generated/endpoints';
import { getMinuteOfWeek, isOpenAt, weekdays } from './openingHours';
import { describeOpenStatus, formatHoursRange } from './openingHoursFormat';

const lateRange = { open: '16:00', close: '02:00' };
const dayRange = { open: '12:00', close: '22:00' };

/** Returns the text with plain spaces. The phone is in Central time. */
function getStatusText(
  hours: WeeklyHours | undefined,
  instant: string,
  timeZone: TimeZone = 'America/Chicago',
) {
  const { label, suffix } = describeOpenStatus({ hours, timeZone }, Date.parse(instant));
  return (label + suffix).replace(/\s/g, ' ');
}

describe('Friday hours that end at 2 AM', () => {
  it.each([
    ['2027-01-15T15:59-06:00', 'Closed · opens 4 PM'],
    ['2027-01-15T16:00-06:00', 'Open until 2 AM'],
    ['2027-01-16T00:30-06:00', 'Open until 2 AM'],
    ['2027-01-16T01:59-06:00', 'Closes soon · 2 AM'],
    ['2027-01-16T02:00-06:00', 'Closed · opens Fri 4 PM'],
    ['2027-01-15T01:00-06:00', 'Closed · opens 4 PM'],
  ])('at %s read "%s"', (instant, expectedText) => {
    expect(getStatusText({ fri: [lateRange] }, instant)).toBe(expectedText);
  });
});

describe('clock changes', () => {
  const hours = { sat: [lateRange], sun: [dayRange] };

  it.each([
    ['2027-03-14T01:59-06:00', 'Closes soon · 2 AM'],
    ['2027-03-14T03:00-05:00', 'Closed · opens 12 PM'],
    ['2027-03-14T11:59-05:00', 'Closed · opens 12 PM'],
    ['2027-03-14T12:00-05:00', 'Open until 10 PM'],
  ])('when clocks go forward, %s reads "%s"', (instant, expectedText) => {
    expect(getStatusText(hours, instant)).toBe(expectedText);
  });

  it.each([
    ['2027-11-07T01:30-06:00', 'Closes soon · 2 AM'],
    ['2027-11-07T02:00-06:00', 'Closed · opens 12 PM'],
    ['2027-11-07T11:59-06:00', 'Closed · opens 12 PM'],
    ['2027-11-07T12:00-06:00', 'Open until 10 PM'],
  ])('when clocks go back, %s reads "%s"', (instant, expectedText) => {
    expect(getStatusText(hours, instant)).toBe(expectedText);
  });
});

it('uses and names Mountain time for El Paso on a phone in Central time', () => {
  expect(getStatusText({ wed: [dayRange] }, '2027-01-13T22:30-06:00', 'America/Denver')).toBe(
    'Closes soon · 10 PM MT',
  );
});

it('evaluates one instant separately for each zone', () => {
  const nowMs = Date.parse('2027-01-13T12:30-06:00');

  expect(isOpenAt({ wed: [dayRange] }, getMinuteOfWeek(nowMs, 'America/Chicago'))).toBe(true);
  expect(isOpenAt({ wed: [dayRange] }, getMinuteOfWeek(nowMs, 'America/Denver'))).toBe(false);
});

it.each([
  ['2027-01-10T15:59-06:00', false],
  ['2027-01-10T16:00-06:00', true],
  ['2027-01-11T01:59-06:00', true],
  ['2027-01-11T02:00-06:00', false],
])('evaluates Sunday’s overnight range at %s as isOpen=%s', (instant, expectedIsOpen) => {
  const minuteOfWeek = getMinuteOfWeek(Date.parse(instant), 'America/Chicago');

  expect(isOpenAt({ sun: [lateRange] }, minuteOfWeek)).toBe(expectedIsOpen);
});

it('continues Sunday’s hours into Monday', () => {
  expect(getStatusText({ sun: [lateRange] }, '2027-01-11T00:30-06:00')).toBe('Open until 2 AM');
});

it('is closed between two ranges of one day', () => {
  const hours = {
    wed: [
      { open: '11:00', close: '14:00' },
      { open: '17:30', close: '22:00' },
    ],
  };

  expect(getStatusText(hours, '2027-01-13T15:00-06:00')).toBe('Closed · opens 5:30 PM');
});

it('joins ranges that touch', () => {
  const hours = {
    wed: [{ open: '16:00', close: '00:00' }],
    thu: [{ open: '00:00', close: '03:00' }],
  };

  expect(getStatusText(hours, '2027-01-13T23:30-06:00')).toBe('Open until 3 AM');
});

it('names the weekday when the next opening is a week away', () => {
  expect(getStatusText({ wed: [dayRange] }, '2027-01-13T23:00-06:00')).toBe(
    'Closed · opens Wed 12 PM',
  );
});

it('has no closing time when every day is open for 24 hours', () => {
  const hours = Object.fromEntries(weekdays.map(day => [day, [{ open: '00:00', close: '00:00' }]]));

  expect(getStatusText(hours, '2027-01-13T23:30-06:00')).toBe('Open 24 hours');
});

it.each([undefined, {}])('reads hours=%j as not listed', hours => {
  expect(getStatusText(hours, '2027-01-13T12:00-06:00')).toBe('Hours not listed');
});

it('reads listed days without ranges as closed', () => {
  expect(getStatusText({ wed: [] }, '2027-01-13T12:00-06:00')).toBe('Closed');
});

it('formats a range that ends at midnight', () => {
  expect(formatHoursRange({ open: '11:30', close: '00:00' })).toBe('11:30\u00a0AM – midnight');
});
