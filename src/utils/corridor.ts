import { measureMeters, type Position } from './distance';

export interface CorridorStop<Item> {
  item: Item;
  /** From the start to the nearest point of the line. */
  progressMeters: number;
  /** From that point to the item. */
  offsetMeters: number;
}

/** Returns the projection of `position` on the line: 0 at `start`, 1 at `end`, and unbounded. */
function projectOnLine(position: Position, start: Position, end: Position): number {
  const lngScale = Math.cos((position.lat * Math.PI) / 180);
  const line = { x: (end.lng - start.lng) * lngScale, y: end.lat - start.lat };
  const point = { x: (position.lng - start.lng) * lngScale, y: position.lat - start.lat };
  const squaredLength = line.x ** 2 + line.y ** 2;
  return squaredLength === 0 ? 0 : (point.x * line.x + point.y * line.y) / squaredLength;
}

/** Returns the items within `maxOffsetMeters` of the straight line, in travel order. */
export function findAlongCorridor<Item extends Position>(
  items: Item[],
  start: Position,
  end: Position,
  maxOffsetMeters: number,
): CorridorStop<Item>[] {
  const lengthMeters = measureMeters(start, end);
  return items
    .map(item => {
      const projection = projectOnLine(item, start, end);
      const fraction = Math.min(Math.max(projection, 0), 1);
      const offsetMeters = measureMeters(item, {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      });
      return { item, projection, progressMeters: lengthMeters * fraction, offsetMeters };
    })
    .filter(stop => stop.offsetMeters <= maxOffsetMeters)
    .sort(
      (first, second) =>
        first.projection - second.projection || first.offsetMeters - second.offsetMeters,
    );
}
