import { api, type SupportRequest } from './generated/endpoints';

/** Lets a detail screen show a request that the app already has while it refetches. */
export function cacheSupportRequest(request: SupportRequest) {
  return api.util.upsertQueryEntries([
    { endpointName: 'getSupportRequest', arg: { id: request.id }, value: request },
  ]);
}

/** Always refetches, because a reply's notification can open a request that is already cached. */
export function useSupportRequest(id: string) {
  const { currentData, error, refetch } = api.useGetSupportRequestQuery(
    { id },
    { refetchOnMountOrArgChange: true },
  );
  return { data: currentData, error, refetch };
}
