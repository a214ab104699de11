import { syncEventReminders } from '../components/events/eventReminders';
import { isOutcomeUnknown } from '../lib/api/apiError';
import { api } from '../lib/api/generated/endpoints';
import { eraseCheckInQueue } from '../offline/eraseCheckInQueue';
import { userPreferencesErased } from './preferencesSlice';
import { selectSessionStatus } from './sessionSlice';
import { endSession } from './sessionThunks';
import type { AppThunk } from './store';

/** Deletes the signed-in account on the server, and then everything that the phone holds for it. */
export function deleteAccount(userId: string, password: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(requestDeletion(password));
    await dispatch(eraseCheckInQueue(userId));
    // With no events, every event reminder is canceled. Other accounts' check-in reminders remain.
    await syncEventReminders(services.push, []).catch(services.crashReports.reportError);
    await dispatch(endSession('signedOut'));
    dispatch(userPreferencesErased(userId));
  };
}

function requestDeletion(password: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const { error } = await dispatch(api.endpoints.deleteMe.initiate({ body: { password } }));
    if (!error) {
      return;
    }
    // After a lost response, a session that no longer exists shows that the deletion went through.
    if (isOutcomeUnknown(error)) {
      await apiClient.refreshTokens();
      if (selectSessionStatus(getState()) === 'expired') {
        return;
      }
    }
    throw error;
  };
}
