import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Values by name, under a user's ID or under `device`. `usePreference` validates each on reading. */
export type PreferencesState = Record<string, Record<string, unknown> | undefined>;

const initialState: PreferencesState = {};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (_state, { payload }: PayloadAction<PreferencesState>) => payload,
    preferenceChanged(
      state,
      { payload }: PayloadAction<{ ownerKey: string; name: string; value: unknown }>,
    ) {
      state[payload.ownerKey] = { ...state[payload.ownerKey], [payload.name]: payload.value };
    },
    userPreferencesErased(state, { payload: userId }: PayloadAction<string>) {
      delete state[userId];
    },
  },
});

export const { preferencesRestored, preferenceChanged, userPreferencesErased } =
  preferencesSlice.actions;
