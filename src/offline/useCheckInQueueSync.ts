import { useCallback, useRef } from 'react';
import { isConnectionError, type ApiError } from '../lib/api/apiError';
import { selectEntriesWithUnsentPhoto, selectPendingEntries } from '../store/checkInQueueSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/sessionSlice';
import type { AppThunk, RootState } from '../store/store';
import { restoreCheckInQueue } from './checkInQueue';
import type { QueueEntry } from './queueEntry';
import { sendCheckIn } from './sendCheckIn';
import { sendPhoto } from './sendPhoto';
import { useQueueAnnouncements } from './useQueueAnnouncements';
import { useRetryLoop } from './useRetryLoop';

const maxCheckInDelayMs = 60_000;
const maxPhotoDelayMs = 10 * 60_000;

type Attempt = AppThunk<Promise<ApiError | undefined>>;

/**
 * Sends the entries in order and resolves to the last error. Only an error that would affect every
 * entry ends the flush, so one entry that keeps failing cannot make the others expire.
 */
function flushEntries(
  selectEntries: (state: RootState) => QueueEntry[],
  sendEntry: (entry: QueueEntry) => Attempt,
): Attempt {
  return async (dispatch, getState) => {
    let lastError: ApiError | undefined;
    for (const entry of selectEntries(getState())) {
      const error = await dispatch(sendEntry(entry));
      if (error && (isConnectionError(error) || error.retryAfterSeconds)) {
        return error;
      }
      lastError = error ?? lastError;
    }
    return lastError;
  };
}

function joinIds(entries: QueueEntry[]): string {
  return entries.map(entry => entry.id).join();
}

/** Loads and sends the signed-in user's queue. Photos have their own loop and delay no check-in. */
export function useCheckInQueueSync() {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId) ?? '';
  const pendingIds = useAppSelector(state => joinIds(selectPendingEntries(state)));
  const unsentPhotoIds = useAppSelector(state => joinIds(selectEntriesWithUnsentPhoto(state)));
  const { announceResult, announceDroppedPhoto } = useQueueAnnouncements();

  const restoredUserId = useRef<string>(undefined);
  const restoreQueue = useCallback(async () => {
    if (restoredUserId.current !== userId) {
      await dispatch(restoreCheckInQueue(userId));
      restoredUserId.current = userId;
    }
  }, [dispatch, userId]);
  const flushCheckIns = useCallback(
    () => dispatch(flushEntries(selectPendingEntries, entry => sendCheckIn(entry, announceResult))),
    [dispatch, announceResult],
  );
  const flushPhotos = useCallback(
    () =>
      dispatch(
        flushEntries(selectEntriesWithUnsentPhoto, entry => sendPhoto(entry, announceDroppedPhoto)),
      ),
    [dispatch, announceDroppedPhoto],
  );

  useRetryLoop(restoreQueue, userId, maxCheckInDelayMs);
  useRetryLoop(flushCheckIns, pendingIds, maxCheckInDelayMs);
  useRetryLoop(flushPhotos, unsentPhotoIds, maxPhotoDelayMs);
}
