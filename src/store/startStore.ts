import { api } from '../lib/api/generated/endpoints';
import { persistPreferences, restorePreferences } from '../offline/preferenceStorage';
import { persistQueryCache } from '../offline/queryCache';
import type { DeviceServices } from '../services/DeviceServices';
import type { Unsubscribe } from '../utils/emitter';
import { foregroundChanged, networkStatusChanged, selectHasNetwork } from './connectivitySlice';
import { endSession, restoreSession } from './sessionThunks';
import type { AppStore, AppThunk } from './store';

/** Restores the stored state and connects the store to the phone. */
export function startStore(store: AppStore, services: DeviceServices): Unsubscribe {
  const subscriptions = [
    ...store.dispatch(subscribeToDevice()),
    persistPreferences(store, services),
    persistQueryCache(store, services),
  ];
  store.dispatch(restorePreferences()).then(() => store.dispatch(restoreSession()));
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    store.dispatch(api.util.resetApiState());
  };
}

function subscribeToDevice(): AppThunk<Unsubscribe[]> {
  const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;
  return (dispatch, getState, { apiClient, services }) => [
    apiClient.sessionExpired.subscribe(() => dispatch(endSession('expired'))),
    services.network.subscribeToStatus(hasNetwork => {
      if (hasNetwork !== selectHasNetwork(getState())) {
        dispatch(networkStatusChanged(hasNetwork));
        dispatch(hasNetwork ? onOnline() : onOffline());
      }
    }),
    services.subscribeToForeground(isForeground => {
      dispatch(foregroundChanged(isForeground));
      dispatch(isForeground ? onFocus() : onFocusLost());
    }),
  ];
}
