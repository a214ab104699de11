import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { serverReachabilityChanged } from '../../store/connectivitySlice';
import type { ApiClient } from './ApiClient';
import { isConnectionError, type ApiError } from './apiError';
import { notModifiedStatus, type ApiRequest } from './httpClient';

const staleAfterSeconds = 30;
const keepUnusedDataSeconds = 30 * 60;

interface CacheState {
  api: { queries: Record<string, { data?: { etag?: string } | null } | undefined> };
}

/** Revalidates a cached result that has an `etag` property. */
const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra, dispatch, getState, queryCacheKey = '' },
) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  const cachedData = (getState() as CacheState).api.queries[queryCacheKey]?.data;
  const headers = cachedData?.etag ? { 'If-None-Match': cachedData.etag } : undefined;

  const result = await apiClient.sendRequest({ ...request, headers });
  dispatch(serverReachabilityChanged(!result.error || !isConnectionError(result.error)));
  if (result.error) {
    return { error: result.error };
  }
  return { data: result.status === notModifiedStatus ? cachedData : result.data };
};

/** The generated endpoints are injected into this. Import `api` from generated/endpoints. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  keepUnusedDataFor: keepUnusedDataSeconds,
  refetchOnMountOrArgChange: staleAfterSeconds,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
