import fc from 'fast-check';
import { measureRouteMeters, shortenRoute } from './route';

const routeArbitrary = fc.array(
  fc.record({
    lat: fc.integer({ min: 2600, max: 3650 }).map(hundredths => hundredths / 100),
    lng: fc.integer({ min: -10660, max: -9350 }).map(hundredths => hundredths / 100),
  }),
  { maxLength: 50, size: 'max' },
);

function checkRoutes(assertProperty) {
  fc.assert(
    fc.property(routeArbitrary, stops => assertProperty(stops, shortenRoute(stops))),
    { seed: 1836, numRuns: 30 },
  );
}

const buildStops = latitudes => latitudes.map(lat => ({ lat, lng: -97 }));

it('sums the legs of a route', () => {
  expect(measureRouteMeters(buildStops([30, 31, 30])) / 1000).toBeCloseTo(222.5, 0);
});

it('orders stops on one meridian outward from the first', () => {
  expect(shortenRoute(buildStops([30, 33, 31, 34, 32]))).toEqual(buildStops([30, 31, 32, 33, 34]));
});

it('keeps the order of stops at one address', () => {
  const stops = buildStops([30, 31, 31]).map((stop, index) => ({ ...stop, index }));

  expect(shortenRoute(stops)).toEqual(stops);
});

it('never lengthens a route', () => {
  checkRoutes((stops, shortened) => {
    expect(measureRouteMeters(shortened)).toBeLessThanOrEqual(measureRouteMeters(stops));
  });
});

it('keeps the first stop first', () => {
  checkRoutes((stops, shortened) => {
    expect(shortened[0]).toBe(stops[0]);
  });
});

it('visits every stop once', () => {
  checkRoutes((stops, shortened) => {
    expect(shortened).toHaveLength(stops.length);
    expect(stops.filter(stop => !shortened.includes(stop))).toEqual([]);
  });
});

it('finds nothing more to shorten in its own result', () => {
  checkRoutes((_stops, shortened) => {
    expect(shortenRoute(shortened)).toEqual(shortened);
  });
});
