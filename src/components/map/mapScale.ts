import { i18n } from '../../i18n/i18n';
import { measureMeters, metersPerMile } from '../../utils/distance';
import { formatNumber } from '../../utils/text';
import { toPosition, type Camera } from './camera';

const feetPerMile = 5280;
/** About 100 m per pixel, where one county fills a phone's screen. */
const closeUpUnitsPerPixel = 0.001;

/** Whether the view may contain no outline, and so needs other points of reference. */
export function isCloseUp(camera: Camera): boolean {
  return camera.unitsPerPixel < closeUpUnitsPerPixel;
}

export function getMetersPerPixel(camera: Camera): number {
  return measureMeters(toPosition({ x: 0, y: 0 }, camera), toPosition({ x: 1, y: 0 }, camera));
}

/** Returns the longest round distance, in miles or feet, that spans at most `maxWidth` pixels. */
export function getScaleBar(metersPerPixel: number, maxWidth: number) {
  const maxMiles = (metersPerPixel * maxWidth) / metersPerMile;
  const maxValue = maxMiles >= 1 ? maxMiles : maxMiles * feetPerMile;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find(factor => factor * magnitude <= maxValue) ?? 1);
  return {
    width: (maxWidth * value) / maxValue,
    label: i18n.t(maxMiles >= 1 ? 'units.miles' : 'units.feet', { value: formatNumber(value) }),
  };
}
