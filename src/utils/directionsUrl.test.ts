import { buildDirectionsUrl } from './directionsUrl';

const destination = { name: '(512) Brewing & Co', lat: 30.22, lng: -97.77 };

it.each([
  ['ios', 'https://maps.apple.com/?daddr=30.22,-97.77'],
  ['android', 'geo:30.22,-97.77?q=30.22,-97.77(512%20Brewing%20%26%20Co)'],
])('builds the directions link for %s', (platform, expectedUrl) => {
  expect(buildDirectionsUrl(destination, platform)).toBe(expectedUrl);
});
