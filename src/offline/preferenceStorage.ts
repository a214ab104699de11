import { literal, record, string, type, unknown } from 'superstruct';
import type { DeviceServices } from '../services/DeviceServices';
import { preferencesRestored } from '../store/preferencesSlice';
import type { AppStore, AppThunk } from '../store/store';
import type { Unsubscribe } from '../utils/emitter';
import { parseJson } from '../utils/parseJson';

const storageKey = 'preferences';
const formatVersion = 1;
const storedSchema = type({
  version: literal(formatVersion),
  preferences: record(string(), record(string(), unknown())),
});

export function restorePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const stored = parseJson(
      await services.keyValueStorage.getItem(storageKey).catch(() => null),
      storedSchema,
    );
    if (stored) {
      dispatch(preferencesRestored(stored.preferences));
    }
  };
}

export function persistPreferences(
  store: AppStore,
  { keyValueStorage, crashReports }: DeviceServices,
): Unsubscribe {
  let savedPreferences = store.getState().preferences;
  return store.subscribe(() => {
    const { preferences } = store.getState();
    if (preferences !== savedPreferences) {
      savedPreferences = preferences;
      keyValueStorage
        .setItem(storageKey, JSON.stringify({ version: formatVersion, preferences }))
        .catch(crashReports.reportError);
    }
  });
}
