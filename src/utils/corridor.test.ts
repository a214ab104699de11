import { findAlongCorridor } from './corridor';
import { metersPerMile, type Position } from './distance';

const austin = { name: 'Austin', lat: 30.267, lng: -97.743 };
const dallas = { name: 'Dallas', lat: 32.777, lng: -96.797 };
const waco = { name: 'Waco', lat: 31.549, lng: -97.147 };
const towns = [
  waco,
  { name: 'Houston', lat: 29.76, lng: -95.37 },
  { name: 'Georgetown', lat: 30.633, lng: -97.677 },
  { name: 'San Marcos', lat: 29.883, lng: -97.941 },
];

function listTownNames(start: Position, end: Position, widthMiles: number) {
  return findAlongCorridor(towns, start, end, widthMiles * metersPerMile).map(
    stop => stop.item.name,
  );
}

it.each([
  [5, ['Georgetown']],
  [15, ['Georgetown', 'Waco']],
  [30, ['San Marcos', 'Georgetown', 'Waco']],
])('lists the items within %d miles in travel order', (widthMiles, expectedNames) => {
  expect(listTownNames(austin, dallas, widthMiles)).toEqual(expectedNames);
});

it('reverses the order for the return trip', () => {
  expect(listTownNames(dallas, austin, 15)).toEqual(['Waco', 'Georgetown']);
});

it('searches a circle when the endpoints are equal', () => {
  expect(listTownNames(waco, waco, 5)).toEqual(['Waco']);
});

it('measures the progress along the line and the offset from it', () => {
  const [stop] = findAlongCorridor(
    [{ lat: 30.5, lng: -97.9 }],
    { lat: 30, lng: -98 },
    { lat: 31, lng: -98 },
    20_000,
  );

  expect(Math.round(stop.progressMeters / 1000)).toBe(56);
  expect(Math.round(stop.offsetMeters / 1000)).toBe(10);
});
