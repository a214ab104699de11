import type { Position } from './distance';

export interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const texasBounds: MapBounds = { north: 36.5, south: 25.84, east: -93.51, west: -106.65 };

const metersPerDegree = 111_195;

/** Returns bounds that contain `positions` and span at least `minSpanMeters`; Texas for none. */
export function getBoundsOf(positions: Position[], minSpanMeters = 1000): MapBounds {
  if (positions.length === 0) {
    return { ...texasBounds };
  }
  const minSpanDegrees = minSpanMeters / metersPerDegree;
  const [south, north] = getRange(
    positions.map(position => position.lat),
    minSpanDegrees,
  );
  const [west, east] = getRange(
    positions.map(position => position.lng),
    minSpanDegrees,
  );
  return { north, south, east, west };
}

function getRange(values: number[], minSpan: number): [number, number] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const padding = Math.max(0, minSpan - (maximum - minimum)) / 2;
  return [minimum - padding, maximum + padding];
}
