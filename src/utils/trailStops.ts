import { constraints } from '../lib/api/generated/constraints';
import type { Brewery, TrailStop } from '../lib/api/generated/endpoints';

export const maxStopCount = constraints.TrailBreweryIds.maxItems;
export const maxTrailCount = constraints.TrailList.items.maxItems;

export function toTrailStop({ id, name, city, lat, lng }: Brewery): TrailStop {
  return { breweryId: id, name, city, lat, lng, isFormerMember: false };
}

export function omitStop(stops: TrailStop[], breweryId: string): TrailStop[] {
  return stops.filter(stop => stop.breweryId !== breweryId);
}

/** Appends by default. A stop that is already present is moved, never repeated. */
export function insertStop(stops: TrailStop[], stop: TrailStop, index = stops.length): TrailStop[] {
  const otherStops = omitStop(stops, stop.breweryId);
  return [...otherStops.slice(0, index), stop, ...otherStops.slice(index)];
}

/** Sorts `stops` as in `earlierStops`. Stops that were added since come last. */
export function restoreStopOrder(stops: TrailStop[], earlierStops: TrailStop[]): TrailStop[] {
  const orderedIds = [...earlierStops, ...stops].map(stop => stop.breweryId);
  return [...stops].sort(
    (first, second) => orderedIds.indexOf(first.breweryId) - orderedIds.indexOf(second.breweryId),
  );
}
