import { entriesErased, selectEntriesById } from '../store/checkInQueueSlice';
import type { AppThunk } from '../store/store';
import { releasePhoto, restoreCheckInQueue } from './checkInQueue';
import { cancelQueueReminder } from './queueReminder';
import { removeStoredQueue } from './queueStorage';

/** Removes a deleted account's entries, photos and reminders from the phone. It never rejects. */
export function eraseCheckInQueue(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { reportError } = services.crashReports;
    await dispatch(restoreCheckInQueue(userId)).catch(reportError);
    const entries = Object.values(selectEntriesById(getState())).filter(
      entry => entry.ownerId === userId,
    );
    dispatch(entriesErased(entries));
    await removeStoredQueue(services.keyValueStorage, userId).catch(reportError);
    for (const entry of entries) {
      await cancelQueueReminder(services, entry);
      await dispatch(releasePhoto(entry));
    }
  };
}
