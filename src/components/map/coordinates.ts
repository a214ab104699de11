import type { Position } from '../../utils/distance';
import { texasBounds } from '../../utils/mapBounds';

type CoordinatesError = 'unreadable' | 'swapped' | 'outsideTexas';

/** Decimal degrees as Google Maps and Apple Maps copy them: "30.27, -97.74" or "30.27° N, 97.74° W". */
const coordinatesPattern =
  /^\(?\s*([-+]?\d+(?:\.\d+)?)°?\s*([NS])?[\s,;]+([-+]?\d+(?:\.\d+)?)°?\s*([EW])?\s*\)?$/i;

export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function parseCoordinates(text: string): { position?: Position; error?: CoordinatesError } {
  const match = coordinatesPattern.exec(text.trim().replace(/\u2212/g, '-'));
  if (!match) {
    return { error: 'unreadable' };
  }
  const lat = toSignedDegrees(match[1], match[2]);
  const lng = toSignedDegrees(match[3], match[4]);
  if (isWithinTexasBounds({ lat, lng })) {
    return { position: { lat, lng } };
  }
  return { error: isWithinTexasBounds({ lat: lng, lng: lat }) ? 'swapped' : 'outsideTexas' };
}

function toSignedDegrees(degrees: string, hemisphere = ''): number {
  return /[SW]/i.test(hemisphere) ? -Math.abs(Number(degrees)) : Number(degrees);
}

function isWithinTexasBounds({ lat, lng }: Position): boolean {
  const { north, south, east, west } = texasBounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
