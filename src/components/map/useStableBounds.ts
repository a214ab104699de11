import { useMemo } from 'react';
import type { MapBounds } from '../../utils/mapBounds';

/** Keeps the identity of equal bounds, so that a map moves only when their values change. */
export function useStableBounds({ north, south, east, west }: MapBounds): MapBounds {
  return useMemo(() => ({ north, south, east, west }), [north, south, east, west]);
}
