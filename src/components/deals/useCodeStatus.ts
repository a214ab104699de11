import { useEffect } from 'react';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useServerNow } from '../../hooks/useServerNow';
import { useGetDealUseQuery } from '../../lib/api/deals';
import { api, type DealUse } from '../../lib/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { countdownIntervalMs } from '../../utils/countdown';

/** Follows a code until the server reports it confirmed or expired. */
export function useCodeStatus({ id, expiresAt }: DealUse) {
  const dispatch = useAppDispatch();
  const pollingIntervalMs = usePollingInterval();
  const serverStatus =
    api.endpoints.getDealUse.useQueryState({ id }).currentData?.status ?? 'issued';
  useGetDealUseQuery(
    { id },
    {
      pollingInterval: serverStatus === 'issued' ? pollingIntervalMs : 0,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
    },
  );

  // A change that polling found has not reached the list of deals.
  useEffect(() => {
    if (serverStatus !== 'issued') {
      dispatch(api.util.invalidateTags(['deals']));
    }
  }, [dispatch, serverStatus]);

  const remainingMs = Date.parse(expiresAt) - useServerNow(countdownIntervalMs);
  const status = serverStatus === 'issued' && remainingMs <= 0 ? 'expired' : serverStatus;
  return { status, remainingMs };
}
