import type { MapBounds } from '../../utils/mapBounds';
import { doBoxesOverlap } from './boxes';
import { fitCamera, projectPosition, toPixelOffset, type Camera, type Size } from './camera';
import { getZoomButtonsBox } from './MapControls';

const paddingPixels = 32;
const pinRadiusPixels = 20;

/** Fits `bounds` in the map, and leaves room for the zoom buttons if they could cover a pin. */
export function getFocusCamera(bounds: MapBounds, size: Size, hasZoomButtons: boolean): Camera {
  const camera = fitCamera(bounds, size, paddingPixels);
  const southEast = toPixelOffset(projectPosition({ lat: bounds.south, lng: bounds.east }), camera);
  const boundsBox = { x: 0, y: 0, width: 2 * southEast.x, height: 2 * southEast.y };
  const buttonsBox = getZoomButtonsBox(size);
  if (!hasZoomButtons || !doBoxesOverlap(boundsBox, buttonsBox, pinRadiusPixels)) {
    return camera;
  }
  // Both sides narrow, so that the bounds stay centered.
  return fitCamera(bounds, { ...size, width: size.width - 2 * buttonsBox.width }, paddingPixels);
}
