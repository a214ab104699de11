import { api, type CheckInRules } from '../lib/api/generated/endpoints';
import { useAppSelector } from '../store/hooks';

const selectDirectoryResult = api.endpoints.listBreweries.select();

/** Undefined until the directory has loaded. */
export function useCheckInRules(): CheckInRules | undefined {
  return useAppSelector(state => selectDirectoryResult(state).data?.checkInRules);
}
