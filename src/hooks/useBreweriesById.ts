import { createSelector } from '@reduxjs/toolkit';
import { api, type Brewery } from '../lib/api/generated/endpoints';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

const selectDirectoryResult = api.endpoints.listBreweries.select();

const selectBreweriesById = createSelector(
  (state: RootState) => selectDirectoryResult(state).data?.items,
  (breweries = []) => new Map(breweries.map(brewery => [brewery.id, brewery])),
);

/** The active members, in name order. It is empty until the directory has loaded. */
export function useBreweriesById(): ReadonlyMap<string, Brewery> {
  return useAppSelector(selectBreweriesById);
}
