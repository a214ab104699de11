import { createSelector } from '@reduxjs/toolkit';
import { api, type Stamp } from '../lib/api/generated/endpoints';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

const selectPassportResult = api.endpoints.getPassport.select();

const selectStampsByBreweryId = createSelector(
  (state: RootState) => selectPassportResult(state).data?.stamps,
  (stamps = []) => new Map(stamps.map(stamp => [stamp.breweryId, stamp])),
);

export function useStampsByBreweryId(): ReadonlyMap<string, Stamp> {
  return useAppSelector(selectStampsByBreweryId);
}
