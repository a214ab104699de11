import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { findAlongCorridor } from '../../utils/corridor';
import { metersPerMile } from '../../utils/distance';
import type { Locality } from '../../utils/localities';

export const corridorWidthsMiles = [5, 15, 30];
const defaultWidthMiles = 15;

export const tripEndpointNames = ['start', 'destination'] as const;
export type TripEndpointName = (typeof tripEndpointNames)[number];

interface TripEndpoint extends Locality {
  isDevicePosition?: boolean;
}

/** A trip's endpoints, width and breweries. It starts from Discover's origin unless changed. */
export function useTripPlan(breweries: Brewery[] | undefined) {
  const { t } = useTranslation('discover');
  const { locality, devicePosition } = useSearchOrigin();
  const [endpoints, setEndpoints] = useState<Partial<Record<TripEndpointName, TripEndpoint>>>({});
  const [widthMiles, setWidthMiles] = useState(defaultWidthMiles);
  const deviceEndpoint = useMemo<TripEndpoint | undefined>(
    () =>
      devicePosition && { ...devicePosition, name: t('trip.myLocation'), isDevicePosition: true },
    [devicePosition, t],
  );
  const start: TripEndpoint | undefined = endpoints.start ?? locality ?? deviceEndpoint;
  const { destination } = endpoints;

  const stops = useMemo(() => {
    if (!breweries || !start || !destination) {
      return [];
    }
    const corridorStops = findAlongCorridor(
      breweries,
      start,
      destination,
      widthMiles * metersPerMile,
    );
    return corridorStops.map(stop => ({ ...stop, id: stop.item.id }));
  }, [breweries, start, destination, widthMiles]);

  function setEndpoint(name: TripEndpointName, endpoint: TripEndpoint) {
    setEndpoints({ ...endpoints, [name]: endpoint });
  }

  return { start, destination, deviceEndpoint, widthMiles, stops, setEndpoint, setWidthMiles };
}

export type TripPlan = ReturnType<typeof useTripPlan>;
