import { texasBounds } from '../../utils/mapBounds';
import { projectPosition, toPixelOffset, type Size } from './camera';
import { getFocusCamera } from './focusCamera';

function getEastMargin(size: Size, hasZoomButtons: boolean) {
  const camera = getFocusCamera(texasBounds, size, hasZoomButtons);
  const northEast = projectPosition({ lat: texasBounds.north, lng: texasBounds.east });
  return size.width / 2 - toPixelOffset(northEast, camera).x;
}

it('keeps the bounds beside the zoom buttons of a small map', () => {
  expect(getEastMargin({ width: 288, height: 320 }, true)).toBeCloseTo(76);
});

it('uses the whole width when the bounds pass below the zoom buttons', () => {
  expect(getEastMargin({ width: 288, height: 600 }, true)).toBeCloseTo(32);
});

it('uses the whole width of a map without zoom buttons', () => {
  expect(getEastMargin({ width: 288, height: 320 }, false)).toBeCloseTo(32);
});
