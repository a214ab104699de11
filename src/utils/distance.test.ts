import { formatDistance } from './distance';

it.each([
  [80, '260 ft'],
  [1287, '0.8 mi'],
  [601_900, '374 mi'],
])('formats %d m as %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
