import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../lib/api/generated/endpoints';

interface SessionState {
  /** `expired` is signed out by the server, which the sign-in screen explains. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  /** The user as of sign-in. `useCurrentUser` has the latest values. */
  user: User | null;
}

const initialState: SessionState = { status: 'restoring', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: user }: PayloadAction<User>): SessionState => ({
      status: 'signedIn',
      user,
    }),
    sessionEnded: (
      _state,
      { payload: status }: PayloadAction<'signedOut' | 'expired'>,
    ): SessionState => ({ status, user: null }),
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectUserId: state => state.user?.id,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectUserId } = sessionSlice.selectors;
