import type { LatLng, Region } from 'react-native-maps';
import type { Position } from '../../utils/distance';
import type { MapBounds } from '../../utils/mapBounds';

/** Leaves room for the pins at the edges of the bounds. */
const paddingFactor = 1.5;

export function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPaddedRegion({ north, south, east, west }: MapBounds): Region {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    // MapKit raises an exception for a span that is larger than the globe.
    latitudeDelta: Math.min((north - south) * paddingFactor, 180),
    longitudeDelta: Math.min((east - west) * paddingFactor, 360),
  };
}

export function toBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    north: latitude + latitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
  };
}
