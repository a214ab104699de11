import { api, type Session } from '../lib/api/generated/endpoints';
import { eraseQueryCache, restoreQueryCache } from '../offline/queryCache';
import { sessionEnded, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

/** Signs in from the keychain and the stored cache, without a request. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, services }) => {
    const session = await apiClient.restoreSession().catch(services.crashReports.reportError);
    if (!session) {
      dispatch(sessionEnded('signedOut'));
      return;
    }
    await dispatch(restoreQueryCache(session.user.id));
    dispatch(sessionStarted(session.user));
  };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.startSession(session);
    dispatch(api.util.resetApiState());
    dispatch(sessionStarted(session.user));
  };
}

/** Removes the tokens and the cache from the phone. Queued check-ins stay for their owner. */
export function endSession(status: 'signedOut' | 'expired'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(sessionEnded(status));
    await Promise.all([apiClient.clearSession(), dispatch(eraseQueryCache())]);
    dispatch(api.util.resetApiState());
  };
}

/** Ends the session at once and revokes it on the server without waiting for the answer. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { apiClient }) => {
    const refreshToken = apiClient.getSession()?.refreshToken;
    apiClient.sendRequest({ url: '/auth/logout', method: 'POST', body: { refreshToken } });
    return dispatch(endSession('signedOut'));
  };
}
