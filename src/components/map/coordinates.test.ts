import { parseCoordinates } from './coordinates';

it.each([
  '30.2672, -97.7431',
  ' 30.2672,-97.7431\n',
  '(30.2672, -97.7431)',
  '30.2672 −97.7431',
  '30.2672° N, 97.7431° W',
])('parses %j', text => {
  expect(parseCoordinates(text)).toEqual({ position: { lat: 30.2672, lng: -97.7431 } });
});

it.each([
  ['', 'unreadable'],
  ['30.2672', 'unreadable'],
  ['30,2672, -97,7431', 'unreadable'],
  ['-97.7431, 30.2672', 'swapped'],
  ['30.2672, 97.7431', 'outsideTexas'],
])('rejects %j as %s', (text, expectedError) => {
  expect(parseCoordinates(text)).toEqual({ error: expectedError });
});
