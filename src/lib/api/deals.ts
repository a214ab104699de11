import { number } from 'superstruct';
import { definePreference } from '../../hooks/usePreference';
import { preferenceChanged } from '../../store/preferencesSlice';
import { api } from './generated/endpoints';

/** How far the server's clock is ahead of the phone's. Stored, so that it outlasts a restart. */
export const serverClockOffsetPreference = definePreference({
  name: 'serverClockOffsetSeconds',
  scope: 'device',
  schema: number(),
  defaultValue: 0,
});

interface RequestLifecycle {
  dispatch(action: ReturnType<typeof preferenceChanged>): unknown;
  queryFulfilled: Promise<{ data: { serverTime: string } }>;
}

async function recordServerClockOffset(
  _args: unknown,
  { dispatch, queryFulfilled }: RequestLifecycle,
) {
  // The request's caller reports a failure.
  const result = await queryFulfilled.catch(() => undefined);
  if (result) {
    const offsetSeconds = Math.round((Date.parse(result.data.serverTime) - Date.now()) / 1000);
    const { name, scope } = serverClockOffsetPreference;
    dispatch(preferenceChanged({ ownerKey: scope, name, value: offsetSeconds }));
  }
}

/** The operations that start a countdown. Each response corrects `useServerNow`. */
export const { useIssueDealCodeMutation, useGetDealUseQuery, useLookUpCodeMutation } =
  api.enhanceEndpoints({
    endpoints: {
      issueDealCode: { onQueryStarted: recordServerClockOffset },
      getDealUse: { onQueryStarted: recordServerClockOffset },
      lookUpCode: { onQueryStarted: recordServerClockOffset },
    },
  });
