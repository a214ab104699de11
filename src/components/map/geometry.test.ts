import { getBoundsOf, texasBounds } from '../../utils/mapBounds';
import { fitCamera, getVisibleBounds, panCamera, toPosition, zoomCamera } from './camera';
import { layOutCityLabels } from './cityLabels';
import { findScaleBarBox } from './MapControls';
import { getScaleBar } from './mapScale';
import { buildPathData } from './svgPath';
import { getTexasGeometry } from './texasGeometry';

const size = { width: 400, height: 600 };
const stateCamera = fitCamera(texasBounds, size, 0);
const streetCamera = fitCamera(getBoundsOf([{ lat: 30.2626, lng: -97.7276 }], 450), size, 0);

it('fits the limiting dimension of the bounds', () => {
  const { west, east, north } = getVisibleBounds(stateCamera, size);

  expect([west, east]).toEqual([expect.closeTo(-106.65), expect.closeTo(-93.51)]);
  expect(north).toBeGreaterThan(36.5);
});

it('keeps the focal point fixed while zooming', () => {
  const focalOffset = { x: 80, y: -120 };
  const { lat, lng } = toPosition(focalOffset, stateCamera);

  expect(toPosition(focalOffset, zoomCamera(stateCamera, 3, focalOffset))).toEqual({
    lat: expect.closeTo(lat, 8),
    lng: expect.closeTo(lng, 8),
  });
});

it('stops panning at the edge of Texas', () => {
  expect(panCamera(stateCamera, { x: 5000, y: 0 }).x).toBe(-106.65);
});

it('draws a street-level view from a few vertices', () => {
  const pathData = buildPathData(getTexasGeometry().stateRings, streetCamera, size);

  expect(pathData.split('L').length).toBeGreaterThan(3);
  expect(pathData.split('L').length).toBeLessThan(20);
});

it('keeps a segment that crosses the view with both ends outside it', () => {
  const line = [-900, -800, -700, 700].map(x => ({ x, y: 0 }));

  expect(buildPathData([line], { x: 0, y: 0, unitsPerPixel: 1 }, size)).toBe(
    'M-900 0L-700 0L700 0',
  );
});

it.each([
  [1, '200\u00a0ft'],
  [20, '2,000\u00a0ft'],
  [23, '1\u00a0mi'],
  [3000, '100\u00a0mi'],
])('labels the scale bar at %d m per pixel as %s', (metersPerPixel, expectedLabel) => {
  expect(getScaleBar(metersPerPixel, 72).label).toBe(expectedLabel);
});

it('labels the largest cities in the state view', () => {
  const labels = layOutCityLabels(getTexasGeometry().cities, stateCamera, size, []);

  expect(labels.map(label => label.name)).toEqual(
    expect.arrayContaining(['Houston', 'Dallas', 'San Antonio', 'Amarillo']),
  );
});

it('moves a label below the pin that covers its city', () => {
  const cities = [{ name: 'Austin', point: stateCamera }];
  const pinBox = { x: 0, y: 0, width: 40, height: 40 };

  expect(layOutCityLabels(cities, stateCamera, size, [pinBox])).toMatchObject([{ x: 0, y: 32 }]);
});

describe('with a pin in the top left corner', () => {
  const pinBoxes = [{ x: -168, y: -268, width: 32, height: 32 }];

  it('moves the scale bar of a static map to the bottom', () => {
    expect(findScaleBarBox(size, pinBoxes, false)).toMatchObject({ x: -152, y: 277 });
  });

  it('hides the scale bar of an interactive map', () => {
    expect(findScaleBarBox(size, pinBoxes, true)).toBeUndefined();
  });
});
