import haversineDistance from 'haversine-distance';
import { i18n } from '../i18n/i18n';
import { formatNumber } from './text';

export interface Position {
  lat: number;
  lng: number;
}

export const metersPerMile = 1609.344;
const metersPerFoot = 0.3048;
const maxDistanceInFeet = 1000;

export function measureMeters(from: Position, to: Position): number {
  return haversineDistance(from, to);
}

/** Formats as "260 ft", "0.8 mi" or "374 mi". */
export function formatDistance(meters: number): string {
  const feet = Math.round(meters / metersPerFoot / 10) * 10;
  if (feet < maxDistanceInFeet) {
    return i18n.t('units.feet', { value: feet });
  }
  return formatMiles(meters);
}

export function formatMiles(meters: number): string {
  const miles = meters / metersPerMile;
  return i18n.t('units.miles', {
    value: miles < 99.95 ? miles.toFixed(1) : formatNumber(Math.round(miles)),
  });
}
