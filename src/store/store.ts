import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { ApiClient } from '../lib/api/ApiClient';
import { api } from '../lib/api/generated/endpoints';
import type { DeviceServices } from '../services/DeviceServices';
import { checkInQueueSlice } from './checkInQueueSlice';
import { connectivitySlice } from './connectivitySlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { trailEditsSlice } from './trailEditsSlice';

interface ThunkDependencies {
  services: DeviceServices;
  apiClient: ApiClient;
}

const rootReducer = combineSlices(
  api,
  checkInQueueSlice,
  connectivitySlice,
  preferencesSlice,
  sessionSlice,
  trailEditsSlice,
);

export function createAppStore(services: DeviceServices) {
  const extraArgument: ThunkDependencies = { services, apiClient: new ApiClient(services) };
  return configureStore({
    reducer: rootReducer,
    // The development checks would walk the whole brewery directory on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, and none comes while the app is in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
