import { useEffect } from 'react';
import { useServerNow } from '../../hooks/useServerNow';
import { useGetDealUseQuery } from '../../lib/api/deals';
import { api, type DealUse } from '../../lib/api/generated/endpoints';
import { selectIsSocketReady } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { countdownIntervalMs } from '../../utils/countdown';

const fastPollIntervalMs = 3000;
/** A ready socket delivers nothing while the server's Redis is down, so polling never stops. */
const slowPollIntervalMs = 15_000;

/** Follows a code until the server reports it confirmed or expired. */
export function useCodeStatus({ id, expiresAt }: DealUse) {
  const dispatch = useAppDispatch();
  const isSocketReady = useAppSelector(selectIsSocketReady);
  const serverStatus =
    api.endpoints.getDealUse.useQueryState({ id }).currentData?.status ?? 'issued';
  const pollIntervalMs = isSocketReady ? slowPollIntervalMs : fastPollIntervalMs;
  useGetDealUseQuery(
    { id },
    {
      pollingInterval: serverStatus === 'issued' ? pollIntervalMs : 0,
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
