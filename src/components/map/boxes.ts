import type { MapPin } from '../../services/nativeViews';
import { projectPosition, toPixelOffset, type Camera, type Point, type Size } from './camera';
import { getPinDiameter } from './MapPinView';

/** A rectangle in pixels, given by the offset of its center from the center of the map. */
export type Box = Point & Size;

export function doBoxesOverlap(first: Box, second: Box, gap = 0): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap
  );
}

export function getPinBox(pin: MapPin, camera: Camera): Box {
  const diameter = getPinDiameter(pin);
  return {
    ...toPixelOffset(projectPosition(pin.position), camera),
    width: diameter,
    height: diameter,
  };
}
