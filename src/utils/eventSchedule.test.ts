import { formatShortSchedule, getSectionTitle } from './eventSchedule';

const wednesdayNoon = Date.parse('2027-01-13T12:00-06:00');

it.each([
  ['2027-01-16T17:00-06:00', '2027-01-16T22:00-06:00', 'America/Chicago', 'Sat 5–10\u00a0PM'],
  [
    '2027-01-16T11:30-06:00',
    '2027-01-16T16:00-06:00',
    'America/Chicago',
    'Sat 11:30\u00a0AM–4\u00a0PM',
  ],
  [
    '2027-01-16T10:00-06:00',
    '2027-01-17T01:00-06:00',
    'America/Chicago',
    'Sat 10\u00a0AM–1\u00a0AM',
  ],
  ['2027-01-16T12:00-06:00', '2027-01-17T18:00-06:00', 'America/Chicago', 'Sat to Sun, Jan 17'],
  ['2027-01-21T23:00-07:00', '2027-01-21T23:45-07:00', 'America/Denver', 'Thu 11–11:45\u00a0PM MT'],
  [
    '2027-03-13T21:00-06:00',
    '2027-03-14T03:00-05:00',
    'America/Chicago',
    'Sat 9\u00a0PM–3\u00a0AM',
  ],
  [
    '2027-11-06T21:00-05:00',
    '2027-11-07T03:00-06:00',
    'America/Chicago',
    'Sat 9\u00a0PM–3\u00a0AM',
  ],
] as const)('formats %s to %s in %s as "%s"', (startsAt, endsAt, timeZone, expectedText) => {
  expect(formatShortSchedule({ startsAt, endsAt, timeZone })).toBe(expectedText);
});

it.each([
  ['2027-01-13T11:00-06:00', 'America/Chicago', 'Happening now'],
  ['2027-01-13T23:30-07:00', 'America/Denver', 'Today'],
  ['2027-01-14T18:00-06:00', 'America/Chicago', 'This week'],
  ['2027-01-15T18:00-06:00', 'America/Chicago', 'This weekend'],
  ['2027-01-17T23:00-06:00', 'America/Chicago', 'This weekend'],
  ['2027-01-18T00:00-06:00', 'America/Chicago', 'Later in January'],
  ['2027-02-01T18:00-06:00', 'America/Chicago', 'February'],
  ['2028-01-20T18:00-06:00', 'America/Chicago', 'January 2028'],
] as const)('lists a start at %s in %s under "%s"', (startsAt, timeZone, expectedTitle) => {
  const schedule = { startsAt, endsAt: '2029-01-01T00:00Z', timeZone };

  expect(getSectionTitle(schedule, wednesdayNoon)).toBe(expectedTitle);
});
