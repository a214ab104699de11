import { createSelector } from '@reduxjs/toolkit';
import { api } from '../lib/api/generated/endpoints';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

type SelectListResult = (state: RootState) => { data?: { items: { breweryId: string }[] } };

function createBreweryIdsSelector(selectResult: SelectListResult) {
  return createSelector(
    (state: RootState) => selectResult(state).data?.items,
    (items = []) => new Set(items.map(item => item.breweryId)),
  );
}

const selectSavedBreweryIds = createBreweryIdsSelector(api.endpoints.listSavedBreweries.select());
const selectDealBreweryIds = createBreweryIdsSelector(api.endpoints.listDeals.select());

export function useSavedBreweryIds(): ReadonlySet<string> {
  return useAppSelector(selectSavedBreweryIds);
}

/** The breweries with an active deal. */
export function useDealBreweryIds(): ReadonlySet<string> {
  return useAppSelector(selectDealBreweryIds);
}
