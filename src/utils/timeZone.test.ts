import { fromWallClock, getOffsetMinutes, toWallClock } from './timeZone';

it('reads midnight as hour 0', () => {
  expect(toWallClock('2027-01-09T06:00:00Z', 'America/Chicago')).toEqual({
    year: 2027,
    month: 1,
    day: 9,
    hour: 0,
    minute: 0,
  });
});

it('gives a new offset in the minute when clocks go forward', () => {
  const offsets = ['2027-03-14T07:59:59Z', '2027-03-14T08:00:00Z'].map(instant =>
    getOffsetMinutes(instant, 'America/Chicago'),
  );

  expect(offsets).toEqual([-360, -300]);
});

it.each([
  ['in El Paso', { month: 1, day: 9, hour: 18 }, 'America/Denver', '2027-01-10T01:00:00.000Z'],
  [
    'after clocks go forward',
    { month: 3, day: 14, hour: 3 },
    'America/Chicago',
    '2027-03-14T08:00:00.000Z',
  ],
  [
    'after clocks go back',
    { month: 11, day: 7, hour: 3 },
    'America/Chicago',
    '2027-11-07T09:00:00.000Z',
  ],
])('finds the instant of a wall clock time %s', (_name, time, timeZone, expectedInstant) => {
  expect(fromWallClock({ year: 2027, minute: 0, ...time }, timeZone).toISOString()).toBe(
    expectedInstant,
  );
});
