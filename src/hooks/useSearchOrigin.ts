import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { boolean, nullable, number, string, type } from 'superstruct';
import { measureMeters, type Position } from '../utils/distance';
import type { Locality } from '../utils/localities';
import { useDevicePosition } from './useDevicePosition';
import { definePreference, usePreference } from './usePreference';

type LocationStatus = 'locating' | 'available' | 'requestable' | 'denied' | 'unavailable';

/** Smaller movements are GPS noise, and would sort the list again every second. */
const minOriginChangeMeters = 25;

/** The last city or ZIP. Unless `isSelected`, it applies only while location is not available. */
const localityPreference = definePreference({
  name: 'searchLocality',
  scope: 'user',
  schema: nullable(
    type({
      locality: type({ name: string(), lat: number(), lng: number() }),
      isSelected: boolean(),
    }),
  ),
  defaultValue: null,
});

function getLocationStatus({
  permission,
  failure,
  fix,
}: ReturnType<typeof useDevicePosition>): LocationStatus {
  if (permission === 'requestable') {
    return 'requestable';
  }
  if (permission === 'blocked' || failure === 'denied') {
    return 'denied';
  }
  if (permission === 'unavailable' || failure === 'unavailable') {
    return 'unavailable';
  }
  if (fix) {
    return 'available';
  }
  return failure === 'timeout' ? 'unavailable' : 'locating';
}

function useStablePosition(position: Position | undefined): Position | undefined {
  const [stablePosition, setStablePosition] = useState(position);
  if (!position) {
    return undefined;
  }
  if (stablePosition && measureMeters(stablePosition, position) < minOriginChangeMeters) {
    return stablePosition;
  }
  setStablePosition(position);
  return position;
}

/**
 * The position that lists are sorted from: the selected city or ZIP, else the device's position,
 * else the remembered city or ZIP. It watches the device only while the calling screen is focused.
 */
export function useSearchOrigin() {
  const device = useDevicePosition(useIsFocused());
  const [stored, setStored] = usePreference(localityPreference);
  const locationStatus = getLocationStatus(device);
  const fix = locationStatus === 'available' ? device.fix : undefined;
  const devicePosition = useStablePosition(fix);
  const canLocate = locationStatus === 'available' || locationStatus === 'locating';
  const locality: Locality | undefined =
    stored && (stored.isSelected || !canLocate) ? stored.locality : undefined;
  const position: Position | undefined = locality ?? devicePosition;

  return {
    position,
    /** Set when `position` is a city or ZIP. */
    locality,
    devicePosition,
    /** The exact position. It is absent once the watch has failed, because it may be old. */
    fix: device.failure ? undefined : fix,
    locationStatus,
    requestPermission: device.requestPermission,
    restartWatch: device.restartWatch,
    selectLocality: (selected: Locality) => setStored({ locality: selected, isSelected: true }),
    selectDevicePosition: () => setStored(stored && { ...stored, isSelected: false }),
  };
}

export type SearchOrigin = ReturnType<typeof useSearchOrigin>;
