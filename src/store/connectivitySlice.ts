import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    hasNetwork: true,
    isServerReachable: true,
    isForeground: true,
    isSocketReady: false,
  },
  reducers: {
    networkStatusChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
      state.hasNetwork = hasNetwork;
    },
    serverReachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isReachable;
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
    socketStatusChanged(state, { payload: isReady }: PayloadAction<boolean>) {
      state.isSocketReady = isReady;
    },
  },
  selectors: {
    /** What the phone reports. Use it to decide whether an action can be attempted. */
    selectHasNetwork: state => state.hasNetwork,
    /** Also true when the last request got no answer. Use it only to inform. */
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
    selectIsForeground: state => state.isForeground,
    /** While it is false, a screen that waits for a change must poll. */
    selectIsSocketReady: state => state.isSocketReady,
  },
});

export const {
  networkStatusChanged,
  serverReachabilityChanged,
  foregroundChanged,
  socketStatusChanged,
} = connectivitySlice.actions;
export const { selectHasNetwork, selectIsOffline, selectIsForeground, selectIsSocketReady } =
  connectivitySlice.selectors;
