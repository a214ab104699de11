import type { AppThunk } from '../../store/store';
import { api, type PrizeOrder } from './generated/endpoints';

/** Puts a mutation's result in the offline list, so a pickup code survives a failed refetch. */
export function cacheOwnOrder(order: PrizeOrder): AppThunk<void> {
  return (dispatch, getState) => {
    const cachedOrders = api.endpoints.listOrders.select()(getState()).data?.items ?? [];
    const items = [order, ...cachedOrders.filter(cachedOrder => cachedOrder.id !== order.id)];
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'listOrders', arg: undefined, value: { items } },
      ]),
    );
    // The upsert supersedes a request that is in flight.
    dispatch(api.util.invalidateTags(['orders']));
  };
}
