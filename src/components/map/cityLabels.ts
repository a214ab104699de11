import { doBoxesOverlap, type Box } from './boxes';
import { isWithinSize, toPixelOffset, type Camera, type Size } from './camera';
import type { City } from './texasGeometry';

type CityLabel = Box & { name: string };

const labelHeight = 16;
const characterWidth = 7.5;
const minLabelGap = 22;
const pixelsPerCandidate = 14_000;
/** Tried in order, so that a pin on a city moves its label below or above the pin. */
const verticalShifts = [0, 16, -16, 32, -32];

/** Labels the first of `cities` that fit in the view, clear of `obstacles` and of each other. */
export function layOutCityLabels(
  cities: City[],
  camera: Camera,
  size: Size,
  obstacles: Box[],
): CityLabel[] {
  const candidates = cities
    .filter(({ point }) => isWithinSize(toPixelOffset(point, camera), size))
    .slice(0, Math.ceil((size.width * size.height) / pixelsPerCandidate));
  const labels: CityLabel[] = [];

  function isBoxFree(box: Box) {
    return (
      isWithinSize(box, { width: size.width - box.width, height: size.height - box.height }) &&
      !obstacles.some(obstacle => doBoxesOverlap(box, obstacle)) &&
      !labels.some(label => doBoxesOverlap(box, label, minLabelGap))
    );
  }

  for (const { name, point } of candidates) {
    const { x, y } = toPixelOffset(point, camera);
    const width = (name.length + 1) * characterWidth;
    const label = verticalShifts
      .map(shift => ({ name, x, y: y + shift, width, height: labelHeight }))
      .find(isBoxFree);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
