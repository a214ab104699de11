import { formatDistance } from './distance';

it.each([
  [80, '260\u00a0ft'],
  [1287, '0.8\u00a0mi'],
  [601_900, '374\u00a0mi'],
])('formats %d m as %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
