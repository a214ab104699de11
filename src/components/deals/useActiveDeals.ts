import { useMemo } from 'react';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useServerNow } from '../../hooks/useServerNow';
import {
  useListDealsQuery,
  type ActiveDeal,
  type Brewery,
} from '../../lib/api/generated/endpoints';

export interface BreweryDeal extends ActiveDeal {
  brewery: Brewery;
}

const expiryCheckIntervalMs = 15_000;

/** The deals with their breweries, without the deals and codes that have ended since they loaded. */
export function useActiveDeals() {
  const query = useListDealsQuery();
  const breweriesById = useBreweriesById();
  const now = useServerNow(expiryCheckIntervalMs);
  const deals = useMemo(
    () =>
      (query.data?.items ?? []).flatMap<BreweryDeal>(({ liveUse, ...deal }) => {
        const brewery = breweriesById.get(deal.breweryId);
        if (!brewery || Date.parse(deal.endsAt) <= now) {
          return [];
        }
        const isCodeLive = liveUse && Date.parse(liveUse.expiresAt) > now;
        return { ...deal, brewery, liveUse: isCodeLive ? liveUse : undefined };
      }),
    [query.data, breweriesById, now],
  );
  return { query, deals };
}
