// Stores the results of the `x-offline` operations, one storage key each.
import { literal, number, string, type } from 'superstruct';
import { api } from '../lib/api/generated/endpoints';
import { offlineQueries } from '../lib/api/generated/offlineQueries';
import type { DeviceServices } from '../services/DeviceServices';
import { selectUserId } from '../store/sessionSlice';
import type { AppStore, AppThunk } from '../store/store';
import type { Unsubscribe } from '../utils/emitter';
import { hashText } from '../utils/hashText';
import { parseJson } from '../utils/parseJson';

/** Increment it when the app cannot render a result that an earlier release stored. */
const formatVersion = 1;
const storedSchema = type({
  version: literal(formatVersion),
  ownerId: string(),
  checksum: number(),
  dataJson: string(),
});

// TypeScript cannot call a union of endpoints. They are typed as one, and their data stays opaque.
const queries = offlineQueries.map(({ endpointName, hasParameters }) => ({
  endpointName: endpointName as 'getMe',
  arg: (hasParameters ? {} : undefined) as void,
  storageKey: `queryCache/${endpointName}`,
}));

/** Loads the entries that belong to `userId`. An unreadable or corrupt entry is skipped. */
export function restoreQueryCache(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const entries = await Promise.all(
      queries.map(async ({ endpointName, arg, storageKey }) => {
        const stored = parseJson(
          await services.keyValueStorage.getItem(storageKey).catch(() => null),
          storedSchema,
        );
        if (stored?.ownerId !== userId || stored.checksum !== hashText(stored.dataJson)) {
          return [];
        }
        return [{ endpointName, arg, value: JSON.parse(stored.dataJson) }];
      }),
    );
    dispatch(api.util.upsertQueryEntries(entries.flat()));
  };
}

export function eraseQueryCache(): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { services }) =>
    Promise.all(
      queries.map(({ storageKey }) => services.keyValueStorage.removeItem(storageKey)),
    ).catch(services.crashReports.reportError);
}

/** Writes each result when it changes. Results restored before sign-in are not written again. */
export function persistQueryCache(
  store: AppStore,
  { keyValueStorage, crashReports }: DeviceServices,
): Unsubscribe {
  const watchedQueries = queries.map(({ endpointName, arg, storageKey }) => ({
    storageKey,
    selectResult: api.endpoints[endpointName].select(arg),
    previousData: undefined as unknown,
  }));
  return store.subscribe(() => {
    const ownerId = selectUserId(store.getState());
    for (const query of watchedQueries) {
      const { data } = query.selectResult(store.getState());
      if (ownerId && data && data !== query.previousData) {
        const dataJson = JSON.stringify(data);
        const stored = { version: formatVersion, ownerId, checksum: hashText(dataJson), dataJson };
        keyValueStorage
          .setItem(query.storageKey, JSON.stringify(stored))
          .catch(crashReports.reportError);
      }
      query.previousData = data;
    }
  });
}

/** Fetches every offline query and keeps it fresh, whether or not its screen is ever opened. */
export function subscribeToOfflineQueries(): AppThunk<Unsubscribe> {
  return dispatch => {
    const subscriptions = queries.map(({ endpointName, arg }) =>
      dispatch(api.endpoints[endpointName].initiate(arg, { forceRefetch: true })),
    );
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  };
}
